"""Process-wide objects that handlers and jobs share."""

from dataclasses import dataclass, field
from typing import Annotated, cast

from fastapi import Depends
from starlette.requests import HTTPConnection

from aangan.core.database import Database
from aangan.core.push import PushSender
from aangan.core.rate_limits import RateLimiter
from aangan.core.settings import Settings
from aangan.core.sms import SmsSender
from aangan.core.sockets import SocketRegistry


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    sms_sender: SmsSender
    push_sender: PushSender | None
    rate_limiter: RateLimiter = field(default_factory=RateLimiter)
    sockets: SocketRegistry = field(default_factory=SocketRegistry)


# Declared async because each sync dependency costs a thread pool round trip.
async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


AppServices = Annotated[Services, Depends(get_services)]
