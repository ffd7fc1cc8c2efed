from typing import Annotated, Literal

from fastapi import Query, Response, UploadFile

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.pagination import Page
from aangan.core.records import get_record
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.member_imports import listing
from aangan.member_imports.importing import import_member_file
from aangan.member_imports.listing import IMPORTED_STATEMENT
from aangan.member_imports.matching import find_prefill
from aangan.member_imports.models import ImportedMember
from aangan.member_imports.schemas import (
    ImportedListRequest,
    ImportedMemberItem,
    ImportResult,
    PrefillRequest,
    PrefillResult,
)
from aangan.member_imports.workbooks import write_export, write_template
from aangan.members.access import Administrator, SignedInAccount

router = create_router("member_imports")


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@router.post("/admin/member-imports")
def import_members(
    file: UploadFile,
    viewer: Administrator,
    services: AppServices,
    dry_run: Annotated[bool | Literal[""], Query(alias="dryRun")] = False,
) -> ImportResult:
    """`dryRun` without a value counts as true."""
    return import_member_file(
        services.database, viewer.id, file.file.read(), is_dry_run=dry_run is not False
    )


@router.get("/admin/member-imports/template", response_class=WorkbookResponse)
def download_import_template(_viewer: Administrator) -> WorkbookResponse:
    return WorkbookResponse(write_template())


@router.get("/admin/imported-members")
def list_imported_members(
    request: Annotated[ImportedListRequest, Query()], _viewer: Administrator, services: AppServices
) -> Page[ImportedMemberItem]:
    with services.database.begin_read() as session:
        return listing.list_imported_members(session, request)


@router.get("/admin/imported-members/export", response_class=WorkbookResponse)
def export_imported_members(viewer: Administrator, services: AppServices) -> WorkbookResponse:
    with services.database.begin_write() as session:
        record_action(session, AuditAction.LIST_EXPORTED, viewer.id)
    with services.database.begin_read() as session:
        rows = session.execute(IMPORTED_STATEMENT.order_by(ImportedMember.sort_name)).all()
    return WorkbookResponse(write_export(rows))


@router.delete("/admin/imported-members/{row_id}", status_code=204)
def delete_imported_member(row_id: Id, viewer: Administrator, services: AppServices) -> None:
    with services.database.begin_write() as session:
        session.delete(get_record(session, ImportedMember, row_id))
        record_action(session, AuditAction.LIST_ROW_DELETED, viewer.id)


@router.post("/me/prefill")
def request_prefill(
    body: PrefillRequest, viewer: SignedInAccount, services: AppServices
) -> PrefillResult:
    with services.database.begin_write() as session:
        return PrefillResult(match=find_prefill(session, viewer.id, body.name))
