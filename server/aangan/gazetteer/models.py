from sqlalchemy.orm import Mapped


class PlaceColumns:
    """Mixin for a table with a city. `service.resolve_city_key` computes `city_key`."""

    city: Mapped[str]
    state: Mapped[str]
    city_key: Mapped[str]
