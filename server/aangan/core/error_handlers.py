"""Conversion of exceptions to `ErrorResponse` bodies."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from aangan.core.errors import (
    ApiError,
    BadRequestError,
    InternalError,
    InvalidFieldsError,
    NotFoundError,
)

MAX_REPORTED_FIELD_COUNT = 50


def create_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    retry_after_seconds = error.body.retry_after_seconds
    return JSONResponse(
        error.body.model_dump(mode="json"),
        status_code or error.status_code,
        {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None,
    )


def convert_validation_error(error: RequestValidationError) -> InvalidFieldsError:
    field_errors = {}
    messages = []
    for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        source, *path = detail["loc"]
        has_field_path = path and detail["type"] != "json_invalid"
        field_name = ".".join(map(str, path)) if has_field_path else source
        field_errors[field_name] = detail["type"]
        messages.append(f"{field_name}: {detail['msg']}")
    return InvalidFieldsError(field_errors, "; ".join(messages))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_class = NotFoundError if error.status_code == 404 else BadRequestError
        return create_error_response(error_class(error.detail), error.status_code)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
        return create_error_response(InternalError(f"unhandled {type(error).__name__}"))
