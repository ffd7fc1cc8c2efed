"""A demo member list, of which some people have joined."""

from sqlalchemy import select

from aangan.auth.models import Account
from aangan.member_imports.importing import import_batch
from aangan.member_imports.parsing import CELL_PARSERS
from aangan.members.models import Member
from aangan.text_matching.normalization import normalize_text
from dev.demo.context import DemoContext
from dev.demo.members import generate_profile_fields


def create_imported_list(context: DemoContext) -> None:
    registered_rows = context.session.execute(
        select(Member.name, Member.city, Account.phone).join(Account).where(Member.id % 2 == 0)
    )
    rows = [row._asdict() for row in registered_rows]
    for index in range(60):
        fields = generate_profile_fields(context.random) | {"phone": str(9000020000 + index)}
        rows.append({field_name: fields[field_name] for field_name in CELL_PARSERS})
    import_batch(
        context.session,
        {(row["phone"], normalize_text(row["name"])): row for row in rows},
        is_dry_run=False,
    )
