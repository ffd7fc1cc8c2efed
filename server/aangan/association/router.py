from typing import Literal

from aangan.core.routing import create_router
from aangan.core.schemas import ApiModel
from aangan.core.services import AppServices

router = create_router("association")


class Health(ApiModel):
    status: Literal["ok"]


class Association(ApiModel):
    name: str | None
    contact_phone: str | None


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/association")
async def get_association(services: AppServices) -> Association:
    settings = services.settings
    return Association(name=settings.association_name, contact_phone=settings.contact_phone)
