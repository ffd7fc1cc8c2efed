"""The OpenAPI document from which the app's types are generated."""

from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel

from aangan.core.errors import ApiError


def build_openapi_document(
    app: FastAPI, socket_models: Sequence[type[BaseModel]]
) -> dict[str, Any]:
    document = app.openapi()
    schemas = document["components"]["schemas"]
    for model in socket_models:
        schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
        for name, definition in {**schema.pop("$defs"), model.__name__: schema}.items():
            schemas.setdefault(name, definition)
    error_codes = sorted(error_class.code for error_class in ApiError.__subclasses__())
    schemas["ErrorCode"] = {"type": "string", "enum": error_codes}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    return document
