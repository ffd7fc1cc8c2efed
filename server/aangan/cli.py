"""The production entry point."""

import sys
from contextlib import closing

import typer
from pydantic_core import PydanticCustomError

from aangan.app import create_app
from aangan.core.database import Database
from aangan.core.errors import ApiError
from aangan.core.http_server import run_server
from aangan.core.phone_numbers import parse_mobile_phone
from aangan.core.push import PushWebhookSettings, WebhookPushSender
from aangan.core.settings import ConfigurationError, Settings, StorageSettings, load_settings
from aangan.core.sms import HttpSmsSender, SmsGatewaySettings
from aangan.migrations import migrate_database
from aangan.moderation.membership import grant_administrator

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


class ProductionSettings(Settings, SmsGatewaySettings, PushWebhookSettings):
    pass


@cli.command("migrate")
def apply_migrations() -> None:
    """Create the database or upgrade it to this version."""
    migrate_database(load_settings(StorageSettings).database_path)
    typer.echo("Database is up to date.")


@cli.command("serve")
def serve_api(port: int = 8000, host: str = "127.0.0.1") -> None:
    """Run the server."""
    settings = load_settings(ProductionSettings)
    push_sender = (
        WebhookPushSender(settings.push_webhook_url) if settings.push_webhook_url else None
    )
    run_server(create_app(settings, HttpSmsSender(settings), push_sender), host, port)


@cli.command("grant-admin")
def grant_admin(phone: str) -> None:
    """Activate the registered member with PHONE and make them an administrator."""
    try:
        phone = parse_mobile_phone(phone)
    except PydanticCustomError as error:
        raise typer.BadParameter(error.message(), param_hint="PHONE") from None
    database = Database(load_settings(StorageSettings).database_path)
    with closing(database), database.begin_write() as session:
        member = grant_administrator(session, phone)
    typer.echo(f"{member.name} is an administrator.")


def run_cli() -> None:
    try:
        cli()
    except (ConfigurationError, ApiError) as error:
        sys.exit(str(error))
