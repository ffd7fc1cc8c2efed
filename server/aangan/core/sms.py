"""The SMS interface and its HTTP gateway implementation."""

from typing import Annotated, Literal, Protocol
from urllib.parse import quote

import httpx2
from pydantic import PositiveFloat, StringConstraints

from aangan.core.errors import ApiError
from aangan.core.settings import EnvironmentSettings, SecureUrl, require_placeholders

HeaderLine = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+: *[!-~][ -~]*$")]


class SmsUnavailableError(ApiError):
    status_code = 503
    code = "sms_unavailable"


class SmsSender(Protocol):
    def send_sms(self, phone: str, message: str) -> None:
        """Send `message` to the 10-digit `phone`, or raise `SmsUnavailableError`."""


class SmsGatewaySettings(EnvironmentSettings):
    sms_gateway_url: Annotated[SecureUrl, require_placeholders("{phone}", "{message}")]
    sms_gateway_method: Literal["GET", "POST"] = "GET"
    sms_gateway_auth_header: HeaderLine | None = None
    sms_gateway_timeout_seconds: PositiveFloat = 10


class HttpSmsSender:
    def __init__(self, settings: SmsGatewaySettings) -> None:
        self._settings = settings
        self._client = httpx2.Client(timeout=settings.sms_gateway_timeout_seconds)
        if settings.sms_gateway_auth_header:
            header_name, header_value = settings.sms_gateway_auth_header.split(":", 1)
            self._client.headers[header_name] = header_value.strip()

    def send_sms(self, phone: str, message: str) -> None:
        url = self._settings.sms_gateway_url.replace("{phone}", phone).replace(
            "{message}", quote(message, safe="")
        )
        try:
            response = self._client.request(self._settings.sms_gateway_method, url)
        except httpx2.HTTPError as error:
            # The cause is dropped because its text can contain the URL, with phone and code.
            raise SmsUnavailableError(f"SMS gateway failed: {type(error).__name__}") from None
        if not response.is_success:
            raise SmsUnavailableError(f"SMS gateway returned status {response.status_code}")
