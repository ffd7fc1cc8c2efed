import pytest
from fastapi.testclient import TestClient

from aangan.app import create_app
from aangan.cli import run_cli
from aangan.core.file_locks import lock_data_directory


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


def test_serve_names_the_command_for_a_missing_database(run_command, settings):
    settings.database_path.unlink()
    assert "python -m aangan migrate" in run_command("serve")


def test_backup_taken_while_serving_restores_data_and_photos(
    run_command, monkeypatch, settings, sms_sender, viewer, tmp_path
):
    photo_url = viewer.patch("/me", photoUrl=viewer.upload_photo()).json()["photoUrl"]
    run_command("backup", tmp_path / "backup.zip")
    restored_settings = settings.model_copy(update={"data_directory": tmp_path / "restored"})
    monkeypatch.setenv("AANGAN_DATA_DIRECTORY", str(restored_settings.data_directory))
    run_command("restore", tmp_path / "backup.zip")
    with TestClient(create_app(restored_settings, sms_sender), headers=viewer.headers) as client:
        for path in ("/me", photo_url):
            assert client.get(path).content == viewer.get(path).content


def test_restore_refuses_a_running_server(run_command, settings, tmp_path):
    run_command("backup", tmp_path / "backup.zip")
    with lock_data_directory(settings.data_directory):
        assert "stop the running server" in run_command("restore", tmp_path / "backup.zip")


def test_damaged_backup_leaves_the_data_unchanged(run_command, settings, tmp_path):
    backup_path = tmp_path / "backup.zip"
    run_command("backup", backup_path)
    backup_path.write_bytes(backup_path.read_bytes()[:-100])
    assert "not a complete backup" in run_command("restore", backup_path)
    assert settings.database_path.exists()
