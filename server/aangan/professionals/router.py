from typing import Annotated

from fastapi import Query
from sqlalchemy import delete

from aangan.core.pagination import Page
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import ActiveMember
from aangan.professionals import service
from aangan.professionals.models import ProfessionalProfile
from aangan.professionals.schemas import Professional, ProfessionalDetails, ProfessionalListRequest

router = create_router("professionals")


@router.get("/professionals")
async def search_professionals(
    request: Annotated[ProfessionalListRequest, Query()],
    viewer: ActiveMember,
    services: AppServices,
) -> Page[Professional]:
    with services.database.begin_read() as session:
        return service.search_professionals(session, viewer.id, request)


@router.get("/professionals/{member_id}")
async def get_professional(
    member_id: Id, viewer: ActiveMember, services: AppServices
) -> Professional:
    with services.database.begin_read() as session:
        return service.get_professional(session, viewer.id, member_id)


@router.put("/me/professional-profile")
def save_professional_profile(
    body: ProfessionalDetails, viewer: ActiveMember, services: AppServices
) -> Professional:
    with services.database.begin_write() as session:
        service.save_professional(session, viewer.id, body)
        return service.get_professional(session, viewer.id, viewer.id)


@router.delete("/me/professional-profile", status_code=204)
def delete_professional_profile(viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        session.execute(
            delete(ProfessionalProfile).where(ProfessionalProfile.member_id == viewer.id)
        )
