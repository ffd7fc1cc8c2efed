"""Assembly of the application from its settings and senders."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from aangan.core.body_limits import BodyLimitMiddleware
from aangan.core.database import Database
from aangan.core.push import PushSender
from aangan.core.request_middleware import RequestMiddleware
from aangan.core.services import Services
from aangan.core.settings import Settings
from aangan.core.sms import SmsSender
from aangan.gazetteer.service import get_city_index, group_cities_by_key
from aangan.jobs import create_scheduler
from aangan.media.images import MAX_PHOTO_BYTES
from aangan.member_imports.sheets import MAX_IMPORT_BYTES
from aangan.routes import create_api

UPLOAD_LIMITS = {"/media": MAX_PHOTO_BYTES, "/admin/member-imports": MAX_IMPORT_BYTES}


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    # Built now, so that no request waits for them on the event loop.
    get_city_index()
    for key_name in ("strict", "folded"):
        group_cities_by_key(key_name)
    scheduler = create_scheduler(services)
    scheduler.start()
    yield
    scheduler.shutdown()
    services.database.close()


def create_app(
    settings: Settings, sms_sender: SmsSender, push_sender: PushSender | None = None
) -> FastAPI:
    app = create_api(run_services)
    app.state.services = Services(
        settings, Database(settings.database_path), sms_sender, push_sender
    )
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware, max_file_bytes_by_path=UPLOAD_LIMITS)
    app.add_middleware(RequestMiddleware)
    return app
