"""Record operations that many services need."""

from collections.abc import Mapping
from typing import Any, TypeVar

from sqlalchemy import ColumnExpressionArgument, ScalarSelect, exists, func, select
from sqlalchemy.orm import Session

from aangan.core.errors import NotFoundError
from aangan.core.models import Base

ModelType = TypeVar("ModelType", bound=Base)


def get_record(session: Session, model: type[ModelType], record_id: int) -> ModelType:
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(f"{model.__tablename__} has no row with id {record_id}")
    return record


def select_count(
    model: type[Base], *conditions: ColumnExpressionArgument[bool]
) -> ScalarSelect[int]:
    return select(func.count()).select_from(model).where(*conditions).scalar_subquery()


def count_records(
    session: Session, model: type[Base], *conditions: ColumnExpressionArgument[bool]
) -> int:
    return session.execute(select(select_count(model, *conditions))).scalar_one()


def has_record(session: Session, *conditions: ColumnExpressionArgument[bool]) -> bool:
    return session.execute(select(exists().where(*conditions))).scalar_one()


def set_attributes(record: Base, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
