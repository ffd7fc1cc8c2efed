"""Lists as statement parameters."""

from sqlalchemy import Integer, TableValuedAlias, bindparam, column, func


def expand_json_array(parameter_name: str) -> TableValuedAlias:
    """Return a table of the indexes (`key`) and items (`value`) of a JSON array parameter.

    Unlike an expanding parameter, a JSON array keeps the SQL text constant.
    """
    return func.json_each(bindparam(parameter_name)).table_valued(column("key", Integer), "value")
