"""Storing of parsed rows."""

import time
from collections import Counter
from itertools import islice

from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.auth.models import Account
from aangan.core.database import Database
from aangan.member_imports.listing import list_word_prefixes
from aangan.member_imports.matching import link_imported_rows
from aangan.member_imports.models import ImportedMember
from aangan.member_imports.parsing import CELL_PARSERS, RowKey, RowValues, parse_member_file
from aangan.member_imports.schemas import ImportedRow, ImportResult
from aangan.text_matching.honorifics import compute_sort_key
from aangan.text_matching.normalization import normalize_text

# Each batch is one transaction, so other writes wait for one batch at most.
IMPORT_BATCH_SIZE = 250
PREVIEW_ROW_COUNT = 50
MAX_REPORTED_ERROR_COUNT = 1000


def add_derived_values(values: RowValues) -> RowValues:
    name = values["name"]
    return {
        **dict.fromkeys(CELL_PARSERS),
        **values,
        "normalized_name": normalize_text(name),
        "sort_name": compute_sort_key(name),
        "search_terms": "".join(list_word_prefixes(f"{name} {values.get('city') or ''}")),
    }


def import_batch(session: Session, rows: dict[RowKey, RowValues], is_dry_run: bool) -> Counter[str]:
    """A blank cell keeps the stored value, so a file with fewer columns erases nothing."""
    phones = {phone for phone, _ in rows}
    stored_rows = {
        (row.phone, row.normalized_name): row._asdict()
        for row in session.execute(
            select(ImportedMember.__table__).where(ImportedMember.phone.in_(phones))
        )
    }
    new_rows = [values for key, values in rows.items() if key not in stored_rows]
    changed_rows = [
        stored_rows[key] | values
        for key, values in rows.items()
        if key in stored_rows and not values.items() <= stored_rows[key].items()
    ]
    if not is_dry_run:
        if new_rows:
            session.connection().execute(
                insert(ImportedMember), list(map(add_derived_values, new_rows))
            )
        session.execute(update(ImportedMember), list(map(add_derived_values, changed_rows)))
        link_imported_rows(session, Account.phone.in_(phones))
    return Counter(created=len(new_rows), updated=len(changed_rows))


def import_member_file(
    database: Database, actor_id: int, content: bytes, is_dry_run: bool
) -> ImportResult:
    parsed_file = parse_member_file(content)
    if not is_dry_run:
        with database.begin_write() as session:
            record_action(session, AuditAction.LIST_IMPORTED, actor_id)
    counts: Counter[str] = Counter()
    remaining_rows = iter(parsed_file.rows.items())
    while batch := dict(islice(remaining_rows, IMPORT_BATCH_SIZE)):
        with database.begin_read() if is_dry_run else database.begin_write() as session:
            counts += import_batch(session, batch, is_dry_run)
        # Python's lock is not fair; without a pause, this thread could take it again at once.
        time.sleep(0.002)
    return ImportResult(
        created_count=counts["created"],
        updated_count=counts["updated"],
        unchanged_count=len(parsed_file.rows) - counts.total(),
        skipped_count=len(parsed_file.errors),
        row_errors=parsed_file.errors[:MAX_REPORTED_ERROR_COUNT],
        preview_rows=[
            ImportedRow(**values) for values in islice(parsed_file.rows.values(), PREVIEW_ROW_COUNT)
        ],
        ignored_columns=parsed_file.ignored_columns,
        ignored_sheets=parsed_file.ignored_sheets,
    )
