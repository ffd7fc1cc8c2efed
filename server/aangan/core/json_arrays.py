"""Lists as statement parameters."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    TableValuedAlias,
    bindparam,
    column,
    func,
    select,
)


def expand_json_array(parameter_name: str) -> TableValuedAlias:
    """Return a table of the indexes (`key`) and items (`value`) of a JSON array parameter.

    Unlike an expanding parameter, a JSON array keeps the SQL text constant.
    """
    return func.json_each(bindparam(parameter_name)).table_valued(column("key", Integer), "value")


def is_in_json_array(
    expression: SQLColumnExpression[Any], parameter_name: str
) -> ColumnElement[bool]:
    return expression.in_(select(expand_json_array(parameter_name).c.value))
