"""JSON logs without personal data."""

import logging
import traceback
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.json import JsonFormatter

REQUEST_ID: ContextVar[str | None] = ContextVar("request_id", default=None)


class PrivateJsonFormatter(JsonFormatter):
    def formatException(self, exception_info: Any) -> str:  # noqa: N802
        """Omit the exception's message, which can quote its input."""
        exception_type, _, stack = exception_info
        return "".join(traceback.format_tb(stack)) + str(exception_type.__name__)

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        return {**log_data, "request_id": REQUEST_ID.get()}


def create_log_formatter() -> logging.Formatter:
    return PrivateJsonFormatter("%(levelname)s %(name)s %(message)s", timestamp=True)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    # At INFO, the HTTP client would log the SMS URL, and uvicorn each client's address.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("aangan").setLevel(logging.INFO)
    # APScheduler warns whenever a delivery run outlasts its interval, which is expected.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
