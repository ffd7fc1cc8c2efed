import pytest

from aangan.cli import run_cli


@pytest.fixture
def run_command(monkeypatch, settings):
    """Return a function that runs a command and returns its exit code or message."""
    monkeypatch.setenv("AANGAN_DATA_DIRECTORY", str(settings.data_directory))
    monkeypatch.setenv("AANGAN_SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("AANGAN_SMS_GATEWAY_URL", "https://sms.invalid/?to={phone}&text={message}")

    def run_command(*arguments):
        monkeypatch.setattr("sys.argv", ["aangan", *map(str, arguments)])
        with pytest.raises(SystemExit) as exit_info:
            run_cli()
        return exit_info.value.code

    return run_command


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("AANGAN_DATA_DIRECTORY", ""),
        ("AANGAN_SECRET_KEY", ""),
        ("AANGAN_SECRET_KEY", "0123456789abcdef"),
        ("AANGAN_SECRET_KEY", "changeme" * 8),
        ("AANGAN_SMS_GATEWAY_URL", ""),
        ("AANGAN_SMS_GATEWAY_URL", "http://sms.invalid/?to={phone}&text={message}"),
        ("AANGAN_SMS_GATEWAY_URL", "https://sms.invalid/?to={phone}"),
        ("AANGAN_SMS_CODE_TEXT_HI", "no placeholder"),
    ],
)
def test_serve_names_the_invalid_setting(run_command, monkeypatch, variable_name, value):
    monkeypatch.setenv(variable_name, value)
    assert run_command("serve").startswith(variable_name)


def test_grant_admin_activates_an_applicant(run_command, community):
    applicant = community.create_member(status="pending", phone="9000000012")
    run_command("grant-admin", "+91 90000 00012")
    assert applicant.get("/admin/summary").status_code == 200


def test_grant_admin_explains_an_unregistered_phone(run_command):
    assert "complete Profile Setup" in run_command("grant-admin", "9000000012")
