"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import Field, FiniteFloat, TypeAdapter, model_validator
from sqlalchemy import ColumnElement, bindparam, tuple_
from sqlalchemy.orm import Session

from aangan.core.errors import InvalidFieldsError
from aangan.core.rows import AnyColumn, AnyRow, AnySelect, fetch_rows
from aangan.core.schemas import MAX_SQLITE_INTEGER, ApiModel, SearchText, Timestamp

ItemType = TypeVar("ItemType")
Filters = Mapping[str, ColumnElement[bool]]

CURSOR_VALUE_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=0, le=MAX_SQLITE_INTEGER)],
    float: FiniteFloat,
    str: str,
    date: date,
    datetime: Timestamp,
}


class PageRequest(ApiModel):
    cursor: Annotated[str, Field(max_length=2000)] = ""
    limit: Annotated[int, Field(ge=1, le=100)] = 20

    @model_validator(mode="before")
    @classmethod
    def interpret_empty_parameters(cls, parameters: dict[str, Any]) -> dict[str, Any]:
        """A flag without a value is true. Any other empty parameter counts as absent."""
        interpreted = {name: value for name, value in parameters.items() if value != ""}
        for field in cls.model_fields.values():
            if field.annotation is bool and field.alias and parameters.get(field.alias) == "":
                interpreted[field.alias] = True
        return interpreted


class SearchRequest(PageRequest):
    q: SearchText = ""


PageParameters = Annotated[PageRequest, Query()]


class Page(ApiModel, Generic[ItemType]):
    items: list[ItemType]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[AnyRow] = ()
    next_cursor: str | None = None

    def map_rows(self, convert_row: Callable[[AnyRow], ItemType]) -> Page[ItemType]:
        return Page(items=[convert_row(row) for row in self.rows], next_cursor=self.next_cursor)


class CursorCodec:
    """Converts between a tuple of sort values and an opaque cursor."""

    def __init__(self, value_types: Sequence[type]) -> None:
        item_types = tuple(CURSOR_VALUE_TYPES[value_type] for value_type in value_types)
        self._adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[item_types])  # type: ignore[valid-type]

    def encode_cursor(self, values: Sequence[Any]) -> str:
        return urlsafe_b64encode(self._adapter.dump_json(tuple(values))).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self._adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidFieldsError(
                {"cursor": "cursor_invalid"}, "cursor is not a nextCursor value of this list"
            ) from None


class KeysetQuery:
    """A paged statement. Create it at import time, so that SQLAlchemy compiles it once.

    `sort_columns` must identify a row. Their values are readable in the cursor, so they must be
    values that the viewer may see. Each entry of `filters` applies when `fetch_page` receives a
    parameter of the same name that is not None.
    """

    def __init__(
        self,
        statement: AnySelect,
        sort_columns: Sequence[AnyColumn],
        filters: Filters | None = None,
        is_descending: bool = False,
    ) -> None:
        self._filters = filters or {}
        self._cursor_names = [f"cursor_{index}" for index in range(len(sort_columns))]
        self._cursor_codec = CursorCodec([column.type.python_type for column in sort_columns])
        named_columns = list(zip(self._cursor_names, sort_columns, strict=True))
        row_key = tuple_(*sort_columns)
        cursor_key = tuple_(*(bindparam(name, type_=column.type) for name, column in named_columns))
        self._is_after_cursor = row_key < cursor_key if is_descending else row_key > cursor_key
        self._base_statement = (
            statement.add_columns(
                *(column.label(f"{name}_value") for name, column in named_columns)
            )
            .order_by(*(column.desc() if is_descending else column for column in sort_columns))
            .limit(bindparam("row_limit"))
        )
        self._statements: dict[tuple[tuple[str, ...], bool], AnySelect] = {}

    def fetch_page(self, session: Session, page: PageRequest, **parameters: Any) -> RowPage:
        cursor_values = self._cursor_codec.decode_cursor(page.cursor) if page.cursor else ()
        rows = self.fetch_rows(session, cursor_values, page.limit + 1, parameters)
        if len(rows) <= page.limit:
            return RowPage(rows)
        return RowPage(rows[:-1], self._cursor_codec.encode_cursor(self.get_sort_values(rows[-2])))

    def fetch_rows(
        self,
        session: Session,
        cursor_values: Sequence[Any],
        row_limit: int,
        parameters: Mapping[str, Any],
    ) -> Sequence[AnyRow]:
        """Return the rows after `cursor_values`. A `row_limit` of -1 returns all of them."""
        filter_names = tuple(name for name in self._filters if parameters.get(name) is not None)
        statement = self._get_statement(filter_names, has_cursor=bool(cursor_values))
        cursor_parameters = dict(zip(self._cursor_names, cursor_values, strict=False))
        return fetch_rows(
            session, statement, **parameters, **cursor_parameters, row_limit=row_limit
        )

    def get_sort_values(self, row: AnyRow) -> tuple[Any, ...]:
        return tuple(row[-len(self._cursor_names) :])

    def _get_statement(self, filter_names: tuple[str, ...], has_cursor: bool) -> AnySelect:
        if (filter_names, has_cursor) not in self._statements:
            conditions = [self._filters[name] for name in filter_names]
            if has_cursor:
                conditions.append(self._is_after_cursor)
            self._statements[filter_names, has_cursor] = self._base_statement.where(*conditions)
        return self._statements[filter_names, has_cursor]
