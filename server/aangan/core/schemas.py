"""Base model and field types of request and response bodies."""

import re
import unicodedata
from datetime import UTC, date, datetime
from enum import StrEnum, auto
from typing import Annotated, Any, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_SQLITE_INTEGER = 2**63 - 1
# Control characters other than tab, line feed and carriage return, and lone surrogates.
INVALID_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")
LINE_BREAK_PATTERN = re.compile(r"[\t\r\n]+")
ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
SUPPORTED_YEARS = range(1900, 2200)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class UpdateModel(ApiModel):
    """Body of a PATCH request. Declare each field with the default `OMITTED`."""

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set}


# The key may be absent, while null stays invalid unless the field's type allows it.
OMITTED: Any = Field(default=None)


class Language(StrEnum):
    EN = auto()
    HI = auto()


class LocalizedNames(ApiModel):
    """A name or title in each language in which it is known."""

    en: str | None
    hi: str | None


def clean_multiline_text(value: object) -> object:
    """Trim a string. One that has only invisible characters becomes empty."""
    if not isinstance(value, str):
        return value
    if INVALID_CHARACTER_PATTERN.search(value):
        raise PydanticCustomError("text_invalid", "must not contain control characters")
    is_blank = all(
        character.isspace() or unicodedata.category(character) == "Cf" for character in value
    )
    return "" if is_blank else value.strip()


def clean_single_line_text(value: object) -> object:
    return clean_multiline_text(
        LINE_BREAK_PATTERN.sub(" ", value) if isinstance(value, str) else value
    )


def require_letter(text: str) -> str:
    if not any(character.isalpha() for character in text):
        raise PydanticCustomError("letter_required", "must contain a letter")
    return text


def require_iso_date(value: object) -> object:
    """Reject the timestamps that pydantic would convert to a date through a time zone."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        return value
    raise PydanticCustomError("date_invalid", "must have the format YYYY-MM-DD")


DateType = TypeVar("DateType", date, datetime)


def require_supported_year(value: DateType) -> DateType:
    if value.year not in SUPPORTED_YEARS:
        raise PydanticCustomError("date_invalid", "year must be from 1900 to 2199")
    return value


# In an `Annotated` string type, list these after the length constraints, which then apply to the
# trimmed text.
SINGLE_LINE = BeforeValidator(clean_single_line_text)
MULTILINE = BeforeValidator(clean_multiline_text)

Id = Annotated[
    int,
    Field(ge=1, le=MAX_SQLITE_INTEGER),
    PlainSerializer(str, when_used="json"),
    WithJsonSchema({"type": "string"}),
]
Name = Annotated[
    str, Field(min_length=1, max_length=100), SINGLE_LINE, AfterValidator(require_letter)
]
# Chosen by the app, so that the server can recognize a repeated write.
ClientId = Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
Title = Annotated[str, Field(min_length=1, max_length=120), SINGLE_LINE]
BodyText = Annotated[str, Field(min_length=1, max_length=5000), MULTILINE]
SearchText = Annotated[str, Field(max_length=100), SINGLE_LINE]
CalendarDate = Annotated[
    date, BeforeValidator(require_iso_date), AfterValidator(require_supported_year)
]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(require_supported_year),
    AfterValidator(lambda value: value.astimezone(UTC)),
]

ValueType = TypeVar("ValueType")
# A response field whose key is absent when the value is None.
Omittable = Annotated[ValueType | None, Field(exclude_if=lambda value: value is None)]
