"""The push interface and its webhook implementation."""

from typing import Annotated, Any, Literal, Protocol

import httpx2
from pydantic import Field

from aangan.core.schemas import SINGLE_LINE, ApiModel
from aangan.core.settings import EnvironmentSettings, SecureUrl

PUSH_TIMEOUT_SECONDS = 10


class PushToken(ApiModel):
    """An FCM token on Android, an APNs token on iOS."""

    token: Annotated[str, Field(min_length=1, max_length=1000), SINGLE_LINE]
    platform: Literal["android", "ios"]


class PushPayload(ApiModel):
    devices: list[PushToken]
    title: str
    body: str
    # The app route that a tap opens.
    link: str


class PushUnavailableError(Exception):
    pass


class PushSender(Protocol):
    """Both methods raise `PushUnavailableError` on failure."""

    def register(self, token: PushToken) -> None: ...

    def send(self, user_id: int, payload: PushPayload) -> None: ...


class PushWebhookSettings(EnvironmentSettings):
    push_webhook_url: SecureUrl | None = None


class WebhookPushSender:
    def __init__(self, webhook_url: str) -> None:
        self._webhook_url = webhook_url
        self._client = httpx2.Client(timeout=PUSH_TIMEOUT_SECONDS)

    def register(self, token: PushToken) -> None:
        self._post_event({"type": "register", **token.model_dump()})

    def send(self, user_id: int, payload: PushPayload) -> None:
        self._post_event({"type": "send", "userId": str(user_id), **payload.model_dump()})

    def _post_event(self, body: dict[str, Any]) -> None:
        try:
            self._client.post(self._webhook_url, json=body).raise_for_status()
        except httpx2.HTTPError as error:
            # The cause is dropped because its text can contain the webhook's secret URL.
            raise PushUnavailableError(f"push webhook failed: {type(error).__name__}") from None
