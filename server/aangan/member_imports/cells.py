"""Conversion of a cell's text to a field value. Each parser raises `CellError`."""

import re
from functools import cache, lru_cache

from pydantic import TypeAdapter, ValidationError

from aangan.core.phone_numbers import parse_mobile_phone
from aangan.core.schemas import Name
from aangan.gazetteer.places import get_state_names
from aangan.member_imports.schemas import RowProblem
from aangan.members.models import Gender
from aangan.text_matching.normalization import normalize_text, split_words
from aangan.text_matching.phrases import compute_phrase_key

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"(\d)(?:[.,](\d+))?e\+?(\d\d?)", re.IGNORECASE)
ZERO_FRACTION_PATTERN = re.compile(r"[.,]00?$")
GENDER_SPELLINGS = {
    Gender.MALE: "m male man purush पुरुष पुरूष पु",
    Gender.FEMALE: "f female woman mahila महिला स्त्री",
    Gender.OTHER: "o other अन्य",
}
GENDERS_BY_WORD = {
    word: gender for gender, words in GENDER_SPELLINGS.items() for word in split_words(words)
}
OTHER_STATE_NAMES = {
    "IN-DL": ("New Delhi", "NCT of Delhi", "नई दिल्ली"),
    "IN-JK": ("J&K", "जम्मू कश्मीर"),
    "IN-MP": ("म.प्र.",),
    "IN-OD": ("Orissa", "उड़ीसा"),
    "IN-PY": ("Pondicherry",),
    "IN-RJ": ("Raj", "राज"),
    "IN-UK": ("Uttaranchal",),
    "IN-UP": ("उ.प्र.",),
}
NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)


class CellError(ValueError):
    def __init__(self, problem: RowProblem) -> None:
        super().__init__(problem)
        self.problem = problem


def format_cell(cell: object) -> str:
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    return "" if cell is None else " ".join(str(cell).split())


def parse_name_cell(text: str) -> str:
    try:
        return NAME_ADAPTER.validate_python(text)
    except ValidationError:
        raise CellError(RowProblem.TEXT_INVALID) from None


def parse_phone_cell(text: str) -> str:
    if match := SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        text = match[1] + (match[2] or "")
        if len(text) != int(match[3]) + 1:
            raise CellError(RowProblem.PHONE_TRUNCATED)
    # Spreadsheets mark text with a leading apostrophe or as ="text", and format numbers.
    plain_text = ZERO_FRACTION_PATTERN.sub("", text.strip("'=\"")).replace(",", "")
    try:
        return parse_mobile_phone(plain_text)
    except ValueError:
        raise CellError(RowProblem.PHONE_INVALID) from None


def parse_gender_cell(text: str) -> Gender:
    if gender := GENDERS_BY_WORD.get(normalize_text(text)):
        return gender
    raise CellError(RowProblem.GENDER_INVALID)


def compute_state_key(text: str) -> str:
    return compute_phrase_key(
        [word for word in split_words(text) if word not in ("and", "और", "in")]
    )


@cache
def get_states_by_key() -> dict[str, str]:
    return {
        compute_state_key(name): code
        for code, names in get_state_names().items()
        for name in (code, names.en, names.hi, *OTHER_STATE_NAMES.get(code, ()))
        if name
    }


@lru_cache(maxsize=256)
def parse_state_cell(text: str) -> str:
    if state := get_states_by_key().get(compute_state_key(text)):
        return state
    raise CellError(RowProblem.STATE_INVALID)
