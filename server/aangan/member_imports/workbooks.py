"""The template and the export, both of which can be imported again."""

from collections.abc import Iterable, Sequence
from io import BytesIO
from itertools import chain
from typing import Any

from aangan.core.rows import AnyRow
from aangan.gazetteer.places import get_state_names

TITLES_BY_FIELD = {
    "name": "Name",
    "phone": "Mobile",
    "gender": "Gender",
    "dob": "Date of birth",
    "father_name": "Father's name",
    "gotra": "Gotra",
    "city": "City",
    "state": "State",
}
COLUMN_WIDTH = 22


def write_workbook(titles: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    # Imported on first use, since it adds 5 MB to a server that seldom writes a workbook.
    from openpyxl import Workbook
    from openpyxl.cell import WriteOnlyCell
    from openpyxl.utils import get_column_letter

    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet("Members")
    for index in range(len(titles)):
        worksheet.column_dimensions[get_column_letter(index + 1)].width = COLUMN_WIDTH

    def create_text_cell(value: object) -> Any:
        cell = WriteOnlyCell(worksheet, str(value))
        # openpyxl would store text that starts with = as a formula.
        cell.data_type = "s"
        cell.number_format = "@"
        return cell

    for row in chain([titles], rows):
        worksheet.append([None if value is None else create_text_cell(value) for value in row])
    output_buffer = BytesIO()
    workbook.save(output_buffer)
    return output_buffer.getvalue()


def write_template() -> bytes:
    return write_workbook(list(TITLES_BY_FIELD.values()), [])


def format_export_row(row: AnyRow) -> list[object]:
    values = {**row._asdict(), "state": row.state and get_state_names()[row.state].en}
    return [
        *(values[field_name] for field_name in TITLES_BY_FIELD),
        "Yes" if row.has_joined else "No",
    ]


def write_export(rows: Sequence[AnyRow]) -> bytes:
    return write_workbook([*TITLES_BY_FIELD.values(), "Joined"], map(format_export_row, rows))
