from sqlalchemy import ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, PrimaryKey


class Gotra(Base):
    """Each name is the gotra's first spelling in that script."""

    __tablename__ = "gotras"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    name_en: Mapped[str | None]
    name_hi: Mapped[str | None]


class GotraSpelling(Base):
    __tablename__ = "gotra_spellings"
    __table_args__ = (UniqueConstraint("gotra_id", "id"), AUTOINCREMENT)

    id: Mapped[PrimaryKey]
    gotra_id: Mapped[int] = mapped_column(ForeignKey(Gotra.id))
    text: Mapped[str]
    normalized_text: Mapped[str] = mapped_column(unique=True)
    strict_key: Mapped[str] = mapped_column(index=True)


class GotraColumns:
    """Mixin for a table with a gotra. The table also needs `create_gotra_constraint`."""

    gotra: Mapped[str]
    gotra_id: Mapped[int]
    gotra_spelling_id: Mapped[int] = mapped_column(index=True)


def create_gotra_constraint() -> ForeignKeyConstraint:
    """Return the constraint that updates `gotra_id` when a spelling moves to another gotra."""
    return ForeignKeyConstraint(
        ["gotra_id", "gotra_spelling_id"],
        [GotraSpelling.gotra_id, GotraSpelling.id],
        onupdate="CASCADE",
    )
