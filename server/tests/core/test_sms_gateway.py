from urllib.parse import parse_qs, urlsplit

import pytest

from aangan.core.sms import HttpSmsSender, SmsGatewaySettings, SmsUnavailableError


def send_sms(gateway, message="123456", **options):
    url = gateway.url + "/send?to=91{phone}&text={message}"
    sender = HttpSmsSender(SmsGatewaySettings(sms_gateway_url=url, **options))
    sender.send_sms("9000000012", message)


def test_message_is_url_encoded(gateway):
    send_sms(gateway, "कोड 1&to=2 #{phone}")
    query = parse_qs(urlsplit(gateway.requests[0].path).query)
    assert query == {"to": ["919000000012"], "text": ["कोड 1&to=2 #{phone}"]}


def test_method_is_configurable(gateway):
    send_sms(gateway, sms_gateway_method="POST")
    assert gateway.requests[0].method == "POST"


def test_auth_header_is_sent(gateway):
    send_sms(gateway, sms_gateway_auth_header="X-Api-Key: a:b")
    assert gateway.requests[0].headers["X-Api-Key"] == "a:b"


def test_error_status_raises(gateway):
    gateway.status_code = 500
    with pytest.raises(SmsUnavailableError, match="status 500"):
        send_sms(gateway)


def test_timeout_raises(gateway):
    gateway.response_event.clear()
    with pytest.raises(SmsUnavailableError, match="Timeout"):
        send_sms(gateway, sms_gateway_timeout_seconds=0.05)
