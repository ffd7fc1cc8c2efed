"""API errors. The app translates `code`; `message` is for developers."""

import math
from typing import ClassVar

from aangan.core.schemas import ApiModel, Omittable


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: Omittable[dict[str, str]] = None
    retry_after_seconds: Omittable[int] = None
    remaining_attempt_count: Omittable[int] = None


class ApiError(Exception):
    """Every direct subclass is listed in the `ErrorCode` enum of the OpenAPI document."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    field_name: ClassVar[str | None] = None

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=self.code, message=message)
        if self.field_name:
            self.body.field_errors = {self.field_name: self.code}


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class InvalidFieldsError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, field_errors: dict[str, str], message: str) -> None:
        """`field_errors` maps a JSON field name to an error code."""
        super().__init__(message)
        self.body.field_errors = field_errors


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit_name: str, retry_after_seconds: float) -> None:
        super().__init__(f"rate limit exceeded: {limit_name}")
        self.body.retry_after_seconds = max(1, math.ceil(retry_after_seconds))


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
