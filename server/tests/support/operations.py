"""The operations of the OpenAPI file, with a valid request for each."""

import json
from pathlib import Path

from tests.support.community import encode_image

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
EXAMPLES_BY_FIELD = {
    **dict.fromkeys(
        ["memberId", "targetId", "targetGotraId", "lastReadId", "fromProfile", "toProfile"], "1"
    ),
    **dict.fromkeys(["phone", "contactPhone"], "9000000012"),
    "code": "123456",
    "dob": "1990-01-01",
    "state": "IN-RJ",
    "heightCm": 170,
    "lat": 8.53,
    "lng": 76.94,
}


def resolve_schema(schema):
    return (
        DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        if "$ref" in schema
        else schema
    )


def create_example(field_name, schema):
    schema = resolve_schema(schema)
    return (
        EXAMPLES_BY_FIELD.get(field_name) or schema.get("const") or schema.get("enum", ["text"])[0]
    )


def get_body_schema(operation_name):
    content = OPERATIONS[operation_name].get("requestBody", {}).get("content", {})
    return resolve_schema(next(iter(content.values()))["schema"]) if content else {"properties": {}}


def list_parameters(operation_name, location):
    return [
        parameter
        for parameter in OPERATIONS[operation_name].get("parameters", [])
        if parameter["in"] == location
    ]


def send_example(caller, operation_name, ids, query=(), body=()):
    """Send the operation's valid request, with the given values replaced."""
    method, path = operation_name.split()
    required_query = {
        parameter["name"]: EXAMPLES_BY_FIELD[parameter["name"]]
        for parameter in list_parameters(operation_name, "query")
        if parameter["required"]
    }
    options = {"params": required_query | dict(query), "headers": dict(caller.headers)}
    schema = get_body_schema(operation_name)
    if "file" in schema["properties"] and not body:
        options["files"] = {"file": encode_image() if path == "/media" else b"name,phone"}
    elif schema["properties"]:
        required_body = {
            name: create_example(name, schema["properties"][name])
            for name in schema.get("required", [])
        }
        options["content"] = json.dumps(required_body | dict(body))
        options["headers"]["Content-Type"] = "application/json"
    return caller.client.request(method, path.format(**ids), **options)
