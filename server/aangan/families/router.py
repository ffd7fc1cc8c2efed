from datetime import timedelta

from aangan.core.errors import NotFoundError
from aangan.core.rate_limits import RateLimit
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.families import listing, service
from aangan.families.schemas import (
    FamilyDetails,
    FamilyInvitationCreate,
    FamilyListing,
    OwnFamily,
    RelationUpdate,
    RelativeCreate,
)
from aangan.members.access import ActiveMember

INVITATION_LIMIT = RateLimit("family invitations per day", 50, timedelta(days=1))

router = create_router("families")


@router.get("/members/{member_id}/family")
async def get_member_family(
    member_id: Id, viewer: ActiveMember, services: AppServices
) -> FamilyListing:
    with services.database.begin_read() as session:
        family = listing.get_family_listing(session, viewer.id, member_id)
    if family is None:
        raise NotFoundError(f"member {member_id} has no visible family")
    return family


@router.get("/me/family")
async def get_own_family(viewer: ActiveMember, services: AppServices) -> OwnFamily:
    with services.database.begin_read() as session:
        return listing.get_own_family(session, viewer.id)


@router.put("/me/family", status_code=204)
def save_family(body: FamilyDetails, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        service.save_family(session, viewer.id, body)


@router.delete("/me/family", status_code=204)
def leave_family(viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        service.leave_family(session, viewer.id)


@router.post("/me/family/relatives", status_code=204)
def add_relative(body: RelativeCreate, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        service.add_relative(session, viewer.id, body)


@router.patch("/me/family/people/{person_id}", status_code=204)
def update_relation(
    person_id: Id, body: RelationUpdate, viewer: ActiveMember, services: AppServices
) -> None:
    with services.database.begin_write() as session:
        service.get_managed_person(session, viewer.id, person_id).relation = body.relation


@router.delete("/me/family/people/{person_id}", status_code=204)
def remove_person(person_id: Id, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        session.delete(service.get_managed_person(session, viewer.id, person_id))


@router.post("/family-invitations", status_code=204)
def invite_member(
    body: FamilyInvitationCreate, viewer: ActiveMember, services: AppServices
) -> None:
    services.rate_limiter.consume_quota(INVITATION_LIMIT, viewer.id)
    with services.database.begin_write() as session:
        service.invite_member(session, viewer.id, body)


@router.post("/family-invitations/{invitation_id}/accept", status_code=204)
def accept_invitation(invitation_id: Id, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        service.accept_invitation(session, viewer.id, invitation_id)


@router.delete("/family-invitations/{invitation_id}", status_code=204)
def decline_invitation(invitation_id: Id, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        session.delete(service.get_invitation(session, viewer.id, invitation_id))
