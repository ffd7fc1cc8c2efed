"""Reading of a CSV or XLSX file as rows of cells."""

import csv
import fnmatch
import itertools
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from io import BytesIO, StringIO
from itertools import islice
from typing import Any, NamedTuple
from zipfile import ZipFile

from aangan.core.errors import ApiError
from aangan.member_imports.errors import (
    ImportEncodingError,
    ImportFormatError,
    ImportHeaderMissingError,
    ImportTooLargeError,
)
from aangan.member_imports.headers import MAX_HEADER_ROW_NUMBER, Header, find_header

MAX_IMPORT_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 200
ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t"
SAVE_ADVICE = "save it as .xlsx or CSV UTF-8"


class Sheet(NamedTuple):
    header: Header
    # The rows after the header.
    rows: Iterator[Sequence[object]]
    ignored_sheet_names: list[str]
    is_delimited_text: bool


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportTooLargeError(f"file has more than {MAX_ROW_COUNT} rows")


def read_csv_rows(text: str, delimiter: str, is_strict: bool) -> Iterator[list[str]]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    try:
        yield from reader
    except csv.Error as error:
        raise ImportFormatError(
            f"line {reader.line_num} is not valid CSV ({error}); {SAVE_ADVICE}"
        ) from None


def open_csv(content: bytes) -> Sheet | None:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise ImportEncodingError(f"file is not UTF-8; {SAVE_ADVICE}") from None
    for delimiter in DELIMITERS:
        if header := find_header(read_csv_rows(text, delimiter, is_strict=False)):
            # In strict mode, an unclosed quote is an error instead of absorbing the later rows.
            rows = islice(read_csv_rows(text, delimiter, is_strict=True), header.row_number, None)
            counted_rows, rows_to_parse = itertools.tee(rows)
            check_row_count(sum(islice(filter(None, map(any, counted_rows)), MAX_ROW_COUNT + 1)))
            return Sheet(header, rows_to_parse, [], is_delimited_text=True)
    return None


@contextmanager
def report_invalid_workbook() -> Iterator[None]:
    """openpyxl has no error base class; a damaged file raises whatever its parsers do."""
    try:
        yield
    except ApiError:
        raise
    except Exception as error:
        raise ImportFormatError(
            f"file is not a valid workbook ({type(error).__name__}); {SAVE_ADVICE}"
        ) from None


def check_workbook_size(content: bytes) -> None:
    """Apply the limits before the slow XML parsing starts."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ImportTooLargeError(f"file unpacks to more than {MAX_UNPACKED_BYTES} bytes")
        for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
            row_elements = archive.read(name).split(b"</row>")
            filled_row_count = sum(b"</v>" in row or b"</is>" in row for row in row_elements)
            check_row_count(filled_row_count - MAX_HEADER_ROW_NUMBER)


def read_worksheet_rows(worksheet: Any) -> Iterator[Sequence[object]]:
    with report_invalid_workbook():
        # Some programs store wrong dimensions, which would hide rows.
        worksheet.reset_dimensions()
        yield from worksheet.iter_rows(max_col=MAX_COLUMN_COUNT, max_row=2**20, values_only=True)


def open_workbook(content: bytes) -> Sheet | None:
    # Imported on first use, since it adds 5 MB to a server that seldom reads a workbook.
    from openpyxl import load_workbook

    with report_invalid_workbook():
        check_workbook_size(content)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
    for worksheet in workbook.worksheets:
        rows = read_worksheet_rows(worksheet)
        if header := find_header(rows):
            ignored_names = [
                other.title
                for other in workbook.worksheets
                if other is not worksheet and next(read_worksheet_rows(other), None)
            ]
            return Sheet(header, rows, ignored_names, is_delimited_text=False)
    return None


def open_sheet(content: bytes) -> Sheet:
    if len(content) > MAX_IMPORT_BYTES:
        raise ImportTooLargeError(f"file has more than {MAX_IMPORT_BYTES} bytes")
    if content.startswith(XLS_SIGNATURE):
        raise ImportFormatError(f"file is .xls or password-protected; {SAVE_ADVICE}")
    sheet = open_workbook(content) if content.startswith(ZIP_SIGNATURE) else open_csv(content)
    if sheet is None:
        raise ImportHeaderMissingError(
            f"the first {MAX_HEADER_ROW_NUMBER} rows have no header with name and phone columns"
        )
    return sheet
