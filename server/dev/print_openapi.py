"""Prints the OpenAPI document."""

import json

from aangan.chat.frames import ClientFrame, ServerFrame
from aangan.core.openapi import build_openapi_document
from aangan.routes import create_api

print(json.dumps(build_openapi_document(create_api(), [ClientFrame, ServerFrame]), indent=2))
