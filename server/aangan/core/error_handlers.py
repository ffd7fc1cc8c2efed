"""Conversion of exceptions to `ErrorResponse` bodies."""

import errno
import logging
import sqlite3
from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from aangan.core.errors import (
    ApiError,
    BadRequestError,
    InternalError,
    InvalidFieldsError,
    NotFoundError,
    StorageFullError,
)

MAX_REPORTED_FIELD_COUNT = 50

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    retry_after_seconds = error.body.retry_after_seconds
    return JSONResponse(
        error.body.model_dump(mode="json"),
        status_code or error.status_code,
        {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None,
    )


def convert_validation_errors(details: Sequence[Any]) -> InvalidFieldsError:
    field_errors = {}
    messages = []
    for detail in details[:MAX_REPORTED_FIELD_COUNT]:
        # The first item is the source, such as "query". For invalid JSON, the rest is an offset.
        path = () if detail["type"] == "json_invalid" else detail["loc"][1:]
        field_name = ".".join(map(str, path)) or "body"
        field_errors[field_name] = detail["type"]
        messages.append(f"{field_name}: {detail['msg']}")
    return InvalidFieldsError(field_errors, "; ".join(messages))


def is_disk_full_error(error: BaseException | None) -> bool:
    if isinstance(error, OperationalError):
        return getattr(error.orig, "sqlite_errorcode", None) == sqlite3.SQLITE_FULL
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


def convert_exception(error: Exception) -> ApiError:
    """Return an `ApiError` unchanged. Log any other exception and hide its text."""
    if isinstance(error, ApiError):
        return error
    logger.error("unhandled exception", exc_info=error)
    if is_disk_full_error(error):
        return StorageFullError("the disk of AANGAN_DATA_DIRECTORY is full")
    return InternalError(f"unhandled {type(error).__name__}")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_class = NotFoundError if error.status_code == 404 else BadRequestError
        return create_error_response(error_class(error.detail), error.status_code)
