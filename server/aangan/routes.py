"""The HTTP interface, without the services behind it."""

from fastapi import FastAPI
from starlette.types import Lifespan

from aangan import __version__
from aangan.account.deletion_router import router as deletion_router
from aangan.account.profile_router import router as profile_router
from aangan.account.sign_in_router import router as sign_in_router
from aangan.association.router import router as association_router
from aangan.chat.router import router as chat_router
from aangan.chat.socket_router import router as socket_router
from aangan.core.error_handlers import register_error_handlers
from aangan.facilities.post_router import router as facility_post_router
from aangan.facilities.router import router as facility_router
from aangan.families.router import router as family_router
from aangan.matrimony.router import router as matrimony_router
from aangan.member_imports.router import router as member_import_router
from aangan.members.place_router import router as place_router
from aangan.members.router import router as member_router
from aangan.moderation.audit_router import router as audit_router
from aangan.moderation.block_router import router as block_router
from aangan.moderation.gotra_router import router as admin_gotra_router
from aangan.moderation.member_router import router as admin_member_router
from aangan.moderation.report_router import router as report_router
from aangan.moderation.summary_router import router as admin_summary_router
from aangan.nearby.router import router as nearby_router
from aangan.news.router import router as news_router
from aangan.notifications.router import router as notification_router
from aangan.photos.router import router as photo_router
from aangan.professionals.router import router as professional_router

# Routes are tried in order. /members/nearby must precede /members/{member_id}; the others are
# sorted by how often they are called.
ROUTERS = (
    nearby_router,
    member_router,
    photo_router,
    news_router,
    notification_router,
    chat_router,
    profile_router,
    association_router,
    facility_router,
    facility_post_router,
    professional_router,
    matrimony_router,
    family_router,
    place_router,
    socket_router,
    block_router,
    sign_in_router,
    report_router,
    admin_summary_router,
    admin_member_router,
    admin_gotra_router,
    audit_router,
    member_import_router,
    deletion_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(title="Aangan", version=__version__, lifespan=lifespan, openapi_url=None)
    register_error_handlers(app)
    # A flat list is matched about three times faster than the nested routers of include_router.
    app.routes.extend(route for router in ROUTERS for route in router.routes)
    return app
