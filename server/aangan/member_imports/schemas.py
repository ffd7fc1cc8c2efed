from datetime import date
from enum import StrEnum, auto

from pydantic import ConfigDict

from aangan.core.pagination import SearchRequest
from aangan.core.schemas import ApiModel, Id, LocalizedNames, Name, Omittable
from aangan.members.models import Gender


class ImportedRow(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    name: str
    phone: str
    gender: Gender | None = None
    dob: date | None = None
    father_name: str | None = None
    gotra: str | None = None
    city: str | None = None
    state: str | None = None


class RowProblem(StrEnum):
    MISSING = auto()
    TEXT_INVALID = auto()
    PHONE_INVALID = auto()
    PHONE_TRUNCATED = auto()
    GENDER_INVALID = auto()
    DATE_INVALID = auto()
    STATE_INVALID = auto()
    DUPLICATE = auto()
    EXTRA_CELLS = auto()


class RowError(ApiModel):
    row_number: int
    name: str
    field: str
    value: str
    code: RowProblem
    message: str
    duplicate_of_row_number: Omittable[int] = None


class ImportResult(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int
    # At most the first 1,000.
    row_errors: list[RowError]
    preview_rows: list[ImportedRow]
    ignored_columns: list[str]
    ignored_sheets: list[str]


class ImportedMemberItem(ImportedRow):
    id: Id
    has_joined: bool


class ImportedListRequest(SearchRequest):
    has_joined: bool | None = None


class PrefillRequest(ApiModel):
    name: Name


class Prefill(ImportedRow):
    state_names: LocalizedNames | None = None


class PrefillResult(ApiModel):
    match: Prefill | None
