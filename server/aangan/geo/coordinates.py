"""Validated coordinate types."""

from typing import Annotated

from pydantic import Field

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


def round_coordinate(coordinate: float) -> float:
    """Round to about 1 km, the precision at which a member's position is used."""
    return round(coordinate, 2)
