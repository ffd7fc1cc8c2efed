"""Conversion of a file to valid rows and row errors."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any

from pydantic.alias_generators import to_camel

from aangan.member_imports.cells import (
    CellError,
    format_cell,
    parse_gender_cell,
    parse_name_cell,
    parse_phone_cell,
    parse_state_cell,
)
from aangan.member_imports.dates import detect_date_order, parse_date_cell
from aangan.member_imports.errors import ImportMonthFirstError
from aangan.member_imports.headers import REQUIRED_FIELD_NAMES, Header
from aangan.member_imports.schemas import RowError, RowProblem
from aangan.member_imports.sheets import check_row_count, open_sheet
from aangan.text_matching.normalization import normalize_text

MAX_ECHOED_LENGTH = 100
BLANK_MARKERS = {"", "-", "--", "–", "—", "na", "n/a", "n.a.", "#n/a", "nil", "null"}
CELL_PARSERS: dict[str, Callable[[str], Any]] = {
    "name": parse_name_cell,
    "phone": parse_phone_cell,
    "gender": parse_gender_cell,
    "dob": parse_date_cell,
    "father_name": parse_name_cell,
    "gotra": parse_name_cell,
    "city": parse_name_cell,
    "state": parse_state_cell,
}

# Phone and normalized name.
RowKey = tuple[str, str]
# Values by field name. A blank cell has no entry.
RowValues = dict[str, Any]


@dataclass
class ParsedFile:
    ignored_columns: list[str]
    ignored_sheets: list[str]
    rows: dict[RowKey, RowValues] = field(default_factory=dict)
    row_numbers: dict[RowKey, int] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)

    def add_error(
        self, row_number: int, texts: dict[str, str], field_name: str, problem: RowProblem
    ) -> RowError:
        value = texts.get(field_name, "")[:MAX_ECHOED_LENGTH]
        error = RowError(
            row_number=row_number,
            name=texts.get("name", "")[:MAX_ECHOED_LENGTH],
            field=to_camel(field_name),
            value=value,
            code=problem,
            message=f"row {row_number}: {problem}; {to_camel(field_name)} is {value!r}",
        )
        self.errors.append(error)
        return error

    def add_row(self, row_number: int, texts: dict[str, str]) -> None:
        values = {}
        for field_name, parse_cell in CELL_PARSERS.items():
            try:
                if field_name in texts:
                    values[field_name] = parse_cell(texts[field_name])
                elif field_name in REQUIRED_FIELD_NAMES:
                    raise CellError(RowProblem.MISSING)
            except CellError as error:
                self.add_error(row_number, texts, field_name, error.problem)
                return
        key = (values["phone"], normalize_text(values["name"]))
        if key in self.rows:
            duplicate_error = self.add_error(row_number, texts, "name", RowProblem.DUPLICATE)
            duplicate_error.duplicate_of_row_number = self.row_numbers[key]
        else:
            self.rows[key], self.row_numbers[key] = values, row_number


def extract_texts(header: Header, cells: Sequence[object]) -> dict[str, str]:
    texts = {
        field_name: format_cell(cells[index])
        for field_name, index in header.column_indexes.items()
        if index < len(cells)
    }
    return {
        field_name: text for field_name, text in texts.items() if text.lower() not in BLANK_MARKERS
    }


def parse_member_file(content: bytes) -> ParsedFile:
    sheet = open_sheet(content)
    header = sheet.header
    header_texts = extract_texts(header, header.titles)
    parsed_file = ParsedFile(header.list_ignored_titles(), sheet.ignored_sheet_names)
    row_numbers_by_date_order = defaultdict(list)
    for row_number, cells in enumerate(sheet.rows, start=header.row_number + 1):
        texts = extract_texts(header, cells)
        # A list laid out for printing repeats its header on each page.
        if not texts or texts == header_texts:
            continue
        if sheet.is_delimited_text and any(cells[len(header.titles) :]):
            parsed_file.add_error(row_number, texts, "name", RowProblem.EXTRA_CELLS)
            continue
        parsed_file.add_row(row_number, texts)
        row_numbers_by_date_order[detect_date_order(texts.get("dob", ""))].append(row_number)
        check_row_count(len(parsed_file.rows) + len(parsed_file.errors))

    month_first_rows = row_numbers_by_date_order["month_first"]
    # Among many day-first dates, a rare month-first one is a typing error in its own row.
    if len(month_first_rows) * 10 > len(row_numbers_by_date_order["day_first"]):
        raise ImportMonthFirstError(
            f"dob in row {month_first_rows[0]} is month first; write all dates as day/month/year"
        )
    return parsed_file
