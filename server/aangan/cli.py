"""The production entry point."""

import sys
from contextlib import closing
from pathlib import Path
from typing import Annotated

import typer
from pydantic import IPvAnyNetwork

from aangan.app import create_app
from aangan.backups import restore_backup, write_backup
from aangan.core.database import Database
from aangan.core.errors import ApiError
from aangan.core.file_locks import lock_data_directory
from aangan.core.http_server import run_server
from aangan.core.phone_numbers import parse_mobile_phone
from aangan.core.push import PushWebhookSettings, WebhookPushSender
from aangan.core.settings import ConfigurationError, Settings, StorageSettings, load_settings
from aangan.core.sms import HttpSmsSender, SmsGatewaySettings
from aangan.migrations.revisions import require_current_schema
from aangan.moderation.membership import grant_administrator

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


class ProductionSettings(Settings, SmsGatewaySettings, PushWebhookSettings):
    trusted_proxy: IPvAnyNetwork | None = None


@cli.command("migrate")
def apply_migrations() -> None:
    """Create the database or upgrade it to this version."""
    # Imported here, so that `serve` does not load Alembic.
    from aangan.migrations.commands import migrate_database

    settings = load_settings(StorageSettings)
    with lock_data_directory(settings.data_directory):
        migrate_database(settings.database_path)
    typer.echo("Database is up to date.")


@cli.command("serve")
def serve_api(port: int = 8000, host: str = "127.0.0.1") -> None:
    """Run the server."""
    settings = load_settings(ProductionSettings)
    require_current_schema(settings.database_path)
    push_sender = (
        WebhookPushSender(settings.push_webhook_url) if settings.push_webhook_url else None
    )
    trusted_proxy = str(settings.trusted_proxy) if settings.trusted_proxy else None
    with lock_data_directory(settings.data_directory):
        run_server(
            create_app(settings, HttpSmsSender(settings), push_sender), host, port, trusted_proxy
        )


@cli.command("grant-admin")
def grant_admin(phone: str) -> None:
    """Activate the registered member with PHONE and make them an administrator."""
    try:
        phone = parse_mobile_phone(phone)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="PHONE") from None
    database_path = load_settings(StorageSettings).database_path
    require_current_schema(database_path)
    with closing(Database(database_path)) as database, database.begin_write() as session:
        member = grant_administrator(session, phone)
    typer.echo(f"{member.name} is an administrator.")


@cli.command("backup")
def back_up_data(file: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write the database and photos to FILE. The server may be running."""
    write_backup(load_settings(StorageSettings), file)
    typer.echo(f"Wrote {file}")


@cli.command("restore")
def restore_data(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace the database and photos with those in FILE. The server must be stopped."""
    replaced_directory = restore_backup(load_settings(StorageSettings), file)
    typer.echo(f"Restored {file}. The replaced data is in {replaced_directory}")


def run_cli() -> None:
    try:
        cli()
    except (ConfigurationError, ApiError, OSError) as error:
        sys.exit(str(error))
