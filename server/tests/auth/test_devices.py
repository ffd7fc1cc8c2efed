from datetime import timedelta

import jwt

from tests.support.community import get_error


def test_request_without_a_token_is_unauthenticated(client):
    assert get_error(client.get("/me")) == (401, "unauthenticated")


def test_token_with_another_signature_is_unauthenticated(viewer):
    token = viewer.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    viewer.headers["Authorization"] = f"Bearer {jwt.encode(claims, 'x' * 64)}"
    assert get_error(viewer.get("/me")) == (401, "unauthenticated")


def test_sign_out_revokes_the_token(viewer):
    viewer.post("/auth/sign-out")
    assert viewer.get("/me").status_code == 401


def test_sign_out_keeps_other_devices(community, viewer):
    other_device = community.create_account(viewer.phone)
    viewer.post("/auth/sign-out")
    assert other_device.get("/me").status_code == 200


def test_device_times_out_after_180_idle_days(clock, viewer):
    clock.shift(timedelta(days=180))
    assert viewer.get("/me").status_code == 401


def test_use_extends_the_idle_timeout(clock, viewer):
    clock.shift(timedelta(days=179))
    viewer.get("/me")
    clock.shift(timedelta(days=179))
    assert viewer.get("/me").status_code == 200
