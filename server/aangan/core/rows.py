"""Execution of column selects."""

from collections import namedtuple
from collections.abc import Callable, Iterable
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import QueryableAttribute, Session

from aangan.core.errors import NotFoundError

# A named tuple with the columns of its statement.
AnyRow = Any
AnySelect = Select[*tuple[Any, ...]]
AnyColumn = ColumnElement[Any] | QueryableAttribute[Any]


@cache
def get_row_factory(column_names: tuple[str, ...]) -> Callable[[Iterable[Any]], AnyRow]:
    return namedtuple("Row", column_names, rename=True)._make  # type: ignore[attr-defined, no-any-return]


def fetch_rows(session: Session, statement: AnySelect, **parameters: Any) -> list[AnyRow]:
    """Bypasses the ORM's result processing, which column selects do not need.

    The attributes of a named tuple are eight times faster to read than those of a SQLAlchemy `Row`.
    """
    session.flush()
    result = session.connection().execute(statement, parameters)
    return list(map(get_row_factory(tuple(result.keys())), result.all()))


def fetch_row(session: Session, statement: AnySelect, **parameters: Any) -> AnyRow:
    """Return the first row, or raise `NotFoundError`."""
    rows = fetch_rows(session, statement, **parameters)
    if not rows:
        raise NotFoundError(f"no visible record for {parameters}")
    return rows[0]


def fetch_count(session: Session, statement: AnySelect, **parameters: Any) -> int:
    return int(fetch_row(session, statement, **parameters)[0])
