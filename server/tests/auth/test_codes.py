from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from aangan.auth.models import OneTimeCode
from aangan.core.records import count_records
from aangan.jobs import delete_expired_data
from tests.support.community import get_error, get_field_errors, parse_success

PHONE = "9000000012"


def request_code(client, phone=PHONE, **fields):
    return client.post("/auth/otp", json={"phone": phone, **fields})


def verify_code(client, code, phone=PHONE):
    return client.post("/auth/verify", json={"phone": phone, "code": code})


@pytest.fixture
def code(clock, client, sms_sender):
    request_code(client)
    return sms_sender.get_last_code()


@pytest.fixture
def incorrect_code(code):
    return "111111" if code == "000000" else "000000"


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("+91 90000 00012", PHONE),
        ("090000-00012", PHONE),
        ("919000000012", PHONE),
        ("९०००० ०००१२", PHONE),
        ("\u202a+91 (90000) 00012\u202c", PHONE),
        ("9160912345", "9160912345"),
    ],
)
def test_phone_is_normalized(client, sms_sender, typed_phone, expected_phone):
    request_code(client, typed_phone)
    assert sms_sender.messages[0][0] == expected_phone


@pytest.mark.parametrize("phone", ["", "900000001", "5000000012", "+1 9000000012", "90000o0012"])
def test_malformed_phone_is_refused(client, phone):
    assert get_field_errors(request_code(client, phone)) == {"phone": "phone_invalid"}


def test_sms_is_in_the_requested_language(client, sms_sender):
    request_code(client, language="hi")
    assert "आँगन" in sms_sender.messages[0][1]


def test_response_is_identical_for_a_registered_phone(client, viewer):
    registered, unregistered = request_code(client, viewer.phone), request_code(client)
    assert (registered.status_code, registered.text) == (
        unregistered.status_code,
        unregistered.text,
    )


def test_new_account_has_null_status(client, code):
    assert parse_success(verify_code(client, code))["status"] is None


def test_token_authenticates_the_existing_member(client, community, code):
    member = community.create_member(phone=PHONE)
    token = verify_code(client, code).json()["token"]
    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["id"] == member.id


def test_code_may_have_devanagari_digits_and_spaces(client, code):
    typed_code = " ".join(code.translate(str.maketrans("0123456789", "०१२३४५६७८९")))
    assert verify_code(client, typed_code).status_code == 200


def test_code_is_stored_as_a_bcrypt_hash(services, code):
    with services.database.begin_read() as session:
        assert session.get(OneTimeCode, 1).code_hash.startswith(b"$2b$")


def test_incorrect_code_reports_remaining_attempts(client, incorrect_code):
    body = verify_code(client, incorrect_code).json()
    assert (body["code"], body["remainingAttemptCount"]) == ("code_incorrect", 4)


def test_sixth_attempt_is_refused_even_with_the_correct_code(client, code, incorrect_code):
    for _ in range(5):
        verify_code(client, incorrect_code)
    assert get_error(verify_code(client, code)) == (400, "code_attempts_exhausted")


def test_code_is_single_use_under_concurrency(client, code):
    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(lambda _: verify_code(client, code).status_code, range(4))
    assert sorted(status_codes) == [200, 400, 400, 400]


def test_code_expires_after_ten_minutes(client, clock, code):
    clock.shift(timedelta(minutes=10))
    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_suspended_member_cannot_sign_in(client, community, code):
    community.create_member(status="suspended", phone=PHONE)
    assert get_error(verify_code(client, code)) == (403, "account_suspended")


def test_early_resend_reports_the_remaining_wait(client, clock, code):
    clock.shift(6)
    response = request_code(client)
    assert (response.status_code, response.headers["Retry-After"]) == (429, "24")


@pytest.mark.parametrize(("interval_seconds", "expected_count"), [(31, 5), (3600, 10)])
def test_codes_per_phone_are_limited(clock, client, sms_sender, interval_seconds, expected_count):
    for _ in range(12):
        request_code(client)
        clock.shift(interval_seconds)
    assert len(sms_sender.messages) == expected_count


def test_codes_per_address_are_limited(client, sms_sender):
    for index in range(301):
        request_code(client, str(9200000000 + index))
    assert len(sms_sender.messages) == 300


def test_daily_total_is_limited(client, settings, code):
    settings.sms_daily_limit = 1
    assert get_error(request_code(client, "9000000013")) == (429, "rate_limited")


def test_gateway_failure_is_reported(client, sms_sender):
    sms_sender.is_available = False
    assert get_error(request_code(client)) == (503, "sms_unavailable")


def test_gateway_failure_allows_an_immediate_retry(client, sms_sender):
    sms_sender.is_available = False
    request_code(client)
    sms_sender.is_available = True
    assert request_code(client).is_success


def test_cleanup_deletes_code_rows_after_a_day(services, clock, code):
    clock.shift(timedelta(hours=25))
    delete_expired_data(services)
    with services.database.begin_read() as session:
        assert count_records(session, OneTimeCode) == 0
