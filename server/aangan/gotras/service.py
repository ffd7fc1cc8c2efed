"""Resolution of a typed spelling to one gotra."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from aangan.core.pagination import AnyRow
from aangan.gotras.models import Gotra, GotraColumns, GotraSpelling
from aangan.text_matching.normalization import has_devanagari, normalize_text

GOTRA_NAME_COLUMNS = (Gotra.name_en.label("gotra_name_en"), Gotra.name_hi.label("gotra_name_hi"))


def find_spelling(session: Session, text: str) -> GotraSpelling | None:
    return session.scalar(
        select(GotraSpelling).where(GotraSpelling.normalized_text == normalize_text(text))
    )


def find_gotra_id(session: Session, text: str) -> int | None:
    spelling = find_spelling(session, text)
    return spelling.gotra_id if spelling else None


def create_spelling(session: Session, text: str) -> GotraSpelling:
    gotra = Gotra(name_hi=text) if has_devanagari(text) else Gotra(name_en=text)
    session.add(gotra)
    session.flush()
    spelling = GotraSpelling(gotra_id=gotra.id, text=text, normalized_text=normalize_text(text))
    session.add(spelling)
    session.flush()
    return spelling


def resolve_gotra(session: Session, record: GotraColumns) -> None:
    """Set the gotra and spelling ids of `record` from its `gotra` text."""
    spelling = find_spelling(session, record.gotra) or create_spelling(session, record.gotra)
    record.gotra_id = spelling.gotra_id
    record.gotra_spelling_id = spelling.id


def get_gotra_fields(row: AnyRow) -> dict[str, Any]:
    """Return the response fields for a row with `gotra` and `GOTRA_NAME_COLUMNS`."""
    return {"gotra": row.gotra, "gotra_names": {"en": row.gotra_name_en, "hi": row.gotra_name_hi}}
