"""Runs the server with stand-ins and the demo community."""

import logging
import secrets
from pathlib import Path

import typer
from pydantic import SecretStr

from aangan.app import create_app
from aangan.core.http_server import run_server
from aangan.core.settings import Settings
from aangan.migrations.commands import migrate_database
from dev.browser_bridge import add_browser_bridge
from dev.demo import load_demo_data
from dev.demo.logins import format_test_logins
from dev.senders import ConsoleSmsSender, RecordingPushSender


def get_or_create_secret(data_directory: Path) -> SecretStr:
    secret_path = data_directory / "secret_key"
    if not secret_path.exists():
        secret_path.write_text(secrets.token_hex(32))
    return SecretStr(secret_path.read_text())


def serve_demo(
    port: int = 8000,
    host: str = "0.0.0.0",
    data_directory: Path = Path(__file__).parent / "data",
) -> None:
    """The default host accepts phones on the same network."""
    data_directory.mkdir(exist_ok=True)
    settings = Settings(
        data_directory=data_directory,
        secret_key=get_or_create_secret(data_directory),
        association_name="Shri Marudhar Agrawal Sabha",
        contact_phone="9000000000",
    )
    migrate_database(settings.database_path)
    app = create_app(settings, ConsoleSmsSender(), RecordingPushSender())
    load_demo_data(app.state.services)
    print(format_test_logins(), flush=True)
    # Request lines would scroll the codes and Expo's QR code out of the terminal.
    logging.getLogger("aangan.requests").setLevel(logging.WARNING)
    run_server(add_browser_bridge(app), host, port)


typer.run(serve_demo)
