import json
from functools import partial
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from tests.support.operations import OPERATIONS, get_body_schema, list_parameters, send_example

BAD_TEXTS = [
    "",
    " ",
    "\x00",
    "a\x00b",
    "्",
    "NaN",
    "-1",
    "1e999",
    str(10**30),
    "x" * 6000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31",
    "' OR 1=1 --",
]
BAD_VALUES = [
    *BAD_TEXTS,
    "\ud800",
    None,
    True,
    0,
    -1,
    10**30,
    1e308,
    float("nan"),
    [],
    [None],
    ["\ud800"],
    {"\ud800": 1},
    json.loads("[" * 300 + "]" * 300),
]
JSON_VALUES = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(),
    lambda children: (
        strategies.lists(children) | strategies.dictionaries(strategies.text(), children)
    ),
    max_leaves=5,
)
OPERATIONS_WITH_INPUT = [
    name
    for name, operation in OPERATIONS.items()
    if {"parameters", "requestBody"} & operation.keys()
]


def send_value_in_each_field(world, operation_name, value):
    """Yield each field name with the status of a request that has `value` in that field."""
    send_request = partial(send_example, world.subject, operation_name)
    for name in get_body_schema(operation_name)["properties"]:
        yield name, send_request(world.ids, body={name: value}).status_code
    url_text = str(value).encode(errors="replace").decode()
    for parameter in list_parameters(operation_name, "query"):
        yield (
            parameter["name"],
            send_request(world.ids, query={parameter["name"]: url_text}).status_code,
        )
    for parameter in list_parameters(operation_name, "path"):
        yield (
            parameter["name"],
            send_request(
                world.ids | {parameter["name"]: quote(url_text or " ", safe="")}
            ).status_code,
        )


def list_failing_fields(world, operation_name, value):
    return [
        name
        for name, status in send_value_in_each_field(world, operation_name, value)
        if status >= 500
    ]


@pytest.mark.parametrize("operation_name", OPERATIONS_WITH_INPUT)
def test_known_bad_values_cause_no_server_error(world, operation_name):
    assert [
        (name, ascii(value)[:40])
        for value in BAD_VALUES
        for name in list_failing_fields(world, operation_name, value)
    ] == []


@hypothesis_settings(
    derandomize=True, max_examples=300, deadline=None, suppress_health_check=list(HealthCheck)
)
@given(operation_name=strategies.sampled_from(OPERATIONS_WITH_INPUT), value=JSON_VALUES)
def test_generated_values_cause_no_server_error(world, operation_name, value):
    assert list_failing_fields(world, operation_name, value) == []


@pytest.mark.parametrize("content", [b"", b"{", b"\xff", b"[" * 100_000, b"9" * 5000], ids=len)
def test_malformed_json_is_a_client_error(client, content):
    assert client.post(
        "/auth/otp", content=content, headers={"Content-Type": "application/json"}
    ).is_client_error


def test_oversized_json_is_refused(client):
    assert client.post("/auth/otp", json={"phone": "9" * 300_000}).status_code == 413
