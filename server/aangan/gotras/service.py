"""Resolution of a typed spelling to one gotra, and regrouping of spellings."""

from collections import defaultdict
from functools import lru_cache
from typing import Any

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlalchemy.orm import Session

from aangan.core.errors import InvalidFieldsError
from aangan.core.records import get_record
from aangan.core.rows import AnyRow
from aangan.core.schemas import LocalizedNames
from aangan.gotras.models import Gotra, GotraColumns, GotraSpelling
from aangan.gotras.schemas import GotraOption
from aangan.text_matching.memory_index import MemoryIndex
from aangan.text_matching.normalization import has_devanagari, normalize_text, split_words
from aangan.text_matching.phonetics import compute_name_keys

GOTRA_WORDS = ("gotra", "गोत्र", "गौत्र")
GOTRA_NAME_COLUMNS = (Gotra.name_en.label("gotra_name_en"), Gotra.name_hi.label("gotra_name_hi"))
# An identical spelling comes first, because it may have been split from its homophones.
CLOSEST_SPELLING_STATEMENT = (
    select(GotraSpelling)
    .where(GotraSpelling.strict_key == bindparam("strict_key"))
    .order_by(GotraSpelling.normalized_text != bindparam("normalized_text"), GotraSpelling.id)
    .limit(1)
)


def compute_spelling_keys(text: str) -> dict[str, str]:
    name = " ".join(word for word in split_words(text) if word not in GOTRA_WORDS)
    # The Sanskrit form of a gotra ends in a.
    strict_key = compute_name_keys(name).strict.removesuffix("a")
    return {"normalized_text": normalize_text(text), "strict_key": strict_key}


def find_gotra_id(session: Session, text: str) -> int | None:
    spelling = session.scalar(CLOSEST_SPELLING_STATEMENT, compute_spelling_keys(text))
    return spelling.gotra_id if spelling else None


def create_gotra(session: Session) -> Gotra:
    gotra = Gotra()
    session.add(gotra)
    session.flush()
    return gotra


def update_gotra_names(session: Session, gotra_id: int) -> None:
    """Keep each name that is still a spelling of the gotra; otherwise take the oldest spelling."""
    gotra = get_record(session, Gotra, gotra_id)
    spellings = session.scalars(
        select(GotraSpelling.text)
        .where(GotraSpelling.gotra_id == gotra_id)
        .order_by(GotraSpelling.id)
    )
    texts = sorted(spellings, key=lambda text: text not in (gotra.name_en, gotra.name_hi))
    gotra.name_en = next((text for text in texts if not has_devanagari(text)), None)
    gotra.name_hi = next((text for text in texts if has_devanagari(text)), None)


def get_or_create_spelling(session: Session, text: str) -> GotraSpelling:
    keys = compute_spelling_keys(text)
    closest_spelling = session.scalar(CLOSEST_SPELLING_STATEMENT, keys)
    if closest_spelling and closest_spelling.normalized_text == keys["normalized_text"]:
        return closest_spelling
    gotra_id = closest_spelling.gotra_id if closest_spelling else create_gotra(session).id
    spelling = GotraSpelling(gotra_id=gotra_id, text=text, **keys)
    session.add(spelling)
    session.flush()
    return spelling


def resolve_gotra(session: Session, record: GotraColumns) -> None:
    """Set the gotra and spelling ids of `record` from its `gotra` text."""
    spelling = get_or_create_spelling(session, record.gotra)
    record.gotra_id = spelling.gotra_id
    record.gotra_spelling_id = spelling.id


def adopt_gotra_name(session: Session, record: GotraColumns) -> None:
    """Name the gotra in the script of `record`, if it has no name there.

    Other members see these names, so `record` must belong to an approved member.
    """
    gotra = get_record(session, Gotra, record.gotra_id)
    if has_devanagari(record.gotra):
        gotra.name_hi = gotra.name_hi or record.gotra
    else:
        gotra.name_en = gotra.name_en or record.gotra


def merge_gotras(session: Session, source_id: int, target_id: int) -> None:
    source, target = get_record(session, Gotra, source_id), get_record(session, Gotra, target_id)
    if source is target:
        raise InvalidFieldsError({"targetGotraId": "invalid"}, "targetGotraId equals the source id")
    session.execute(
        update(GotraSpelling).where(GotraSpelling.gotra_id == source_id).values(gotra_id=target_id)
    )
    session.delete(source)
    update_gotra_names(session, target_id)


def split_spelling(session: Session, spelling_id: int) -> None:
    """Move a spelling, with its members, to a new gotra. A gotra's only spelling stays."""
    spelling = get_record(session, GotraSpelling, spelling_id)
    source_id = spelling.gotra_id
    if session.scalar(select(func.count()).where(GotraSpelling.gotra_id == source_id)) == 1:
        return
    spelling.gotra_id = create_gotra(session).id
    update_gotra_names(session, source_id)
    update_gotra_names(session, spelling.gotra_id)


@lru_cache(maxsize=2)
def build_gotra_index(documents: tuple[tuple[int, tuple[str, ...]], ...]) -> MemoryIndex[int]:
    return MemoryIndex(documents)


def search_gotras(
    session: Session, search_text: str, *conditions: ColumnElement[bool]
) -> list[GotraOption]:
    rows = session.execute(
        select(Gotra.id, Gotra.name_en, Gotra.name_hi, GotraSpelling.text)
        .join(GotraSpelling)
        .where(*conditions)
        .order_by(func.lower(func.coalesce(Gotra.name_en, Gotra.name_hi)))
    )
    options = {}
    spellings: dict[int, tuple[str, ...]] = defaultdict(tuple)
    for gotra_id, name_en, name_hi, text in rows:
        options[gotra_id] = GotraOption(id=gotra_id, names=LocalizedNames(en=name_en, hi=name_hi))
        spellings[gotra_id] += (text,)
    index = build_gotra_index(tuple(spellings.items()))
    return [options[gotra_id] for gotra_id in index.search_items(search_text, len(options))]


def get_gotra_fields(row: AnyRow) -> dict[str, Any]:
    """Return the response fields for a row with `gotra` and `GOTRA_NAME_COLUMNS`."""
    return {"gotra": row.gotra, "gotra_names": {"en": row.gotra_name_en, "hi": row.gotra_name_hi}}
