import pytest
import uvicorn
from fastapi import FastAPI
from fastapi.testclient import TestClient

from aangan.auth.dependencies import ClientAddress
from aangan.core.http_server import build_uvicorn_options

FORWARDED_ADDRESS = "203.0.113.7"

app = FastAPI()


@app.get("/")
def get_client_address(address: ClientAddress) -> str:
    return address


@pytest.mark.parametrize(
    ("trusted_proxy", "peer_address", "expected_address"),
    [
        ("127.0.0.1/32", "127.0.0.1", FORWARDED_ADDRESS),
        ("127.0.0.1/32", "198.51.100.1", "198.51.100.1"),
        (None, "127.0.0.1", "127.0.0.1"),
    ],
)
def test_forwarded_address_counts_only_from_the_trusted_proxy(
    trusted_proxy, peer_address, expected_address
):
    config = uvicorn.Config(app, **build_uvicorn_options(trusted_proxy))
    config.load()
    client = TestClient(config.loaded_app, client=(peer_address, 1))
    response = client.get("/", headers={"X-Forwarded-For": FORWARDED_ADDRESS})
    assert response.json() == expected_address
