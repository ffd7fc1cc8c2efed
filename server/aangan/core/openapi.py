"""The OpenAPI document from which the app's types are generated."""

from typing import Any

from fastapi import FastAPI

from aangan.core.errors import ApiError


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    schemas = document["components"]["schemas"]
    error_codes = sorted(error_class.code for error_class in ApiError.__subclasses__())
    schemas["ErrorCode"] = {"type": "string", "enum": error_codes}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    return document
