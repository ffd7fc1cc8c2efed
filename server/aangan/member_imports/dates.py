"""Dates of birth as spreadsheets hold them. Numeric dates are day first."""

import re
from datetime import date, timedelta
from typing import Literal

from aangan.core.dates import get_date_in_india
from aangan.core.schemas import require_supported_year
from aangan.member_imports.cells import CellError
from aangan.member_imports.schemas import RowProblem
from aangan.text_matching.normalization import normalize_text, split_words

MONTH_NAMES = """
    january/jan/जनवरी february/feb/फरवरी/फ़रवरी march/mar/मार्च april/apr/अप्रैल may/मई june/jun/जून
    july/jul/जुलाई august/aug/अगस्त september/sep/sept/सितंबर/सितम्बर october/oct/अक्टूबर/अक्तूबर
    november/nov/नवंबर/नवम्बर december/dec/दिसंबर/दिसम्बर
"""
MONTHS_BY_WORD = {
    word: month
    for month, names in enumerate(MONTH_NAMES.split(), start=1)
    for word in split_words(names)
}
# A weekday, a time without a zone offset, and ordinal suffixes.
IGNORED_PATTERN = re.compile(
    r"^[a-z]+day\b|[ T]\d\d?:[\d:.]+ ?([ap]m|z)?$|(?<=\d)(st|nd|rd|th)\b", re.IGNORECASE
)
DATE_PART_PATTERN = re.compile(r"[0-9]+|[^0-9 ]+")
EXCEL_EPOCH = date(1899, 12, 30)


def split_date(text: str) -> list[str]:
    return DATE_PART_PATTERN.findall(normalize_text(IGNORED_PATTERN.sub("", text[:60])))


def detect_date_order(text: str) -> Literal["day_first", "month_first"] | None:
    """Return the order of a numeric date that is possible in only one of them."""
    parts = split_date(text)
    if len(parts) != 3 or not all(part.isdigit() and int(part) <= 31 for part in parts[:2]):
        return None
    first, second = int(parts[0]), int(parts[1])
    if first > 12 >= second:
        return "day_first"
    return "month_first" if second > 12 >= first else None


def expand_year(year_text: str) -> int:
    """A two-digit year is the latest such year that is not in the future."""
    current_year = get_date_in_india().year
    year = int(year_text)
    return current_year - (current_year - year) % 100 if len(year_text) == 2 else year


def build_date(parts: list[str]) -> date:
    # A date cell that lost its format shows its day count. Four digits would be a year alone.
    if len(parts) == 1 and len(parts[0]) == 5:
        return EXCEL_EPOCH + timedelta(days=int(parts[0]))
    day, month, year = parts
    if day in MONTHS_BY_WORD:
        day, month = month, day
    elif len(day) == 4:
        day, year = year, day
    return date(expand_year(year), MONTHS_BY_WORD.get(month) or int(month), int(day))


def parse_date_cell(text: str) -> date:
    try:
        dob = require_supported_year(build_date(split_date(text)))
    except (ValueError, OverflowError):
        raise CellError(RowProblem.DATE_INVALID) from None
    if dob > get_date_in_india():
        raise CellError(RowProblem.DATE_INVALID)
    return dob
