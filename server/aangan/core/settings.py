"""Configuration, read from `AANGAN_*` environment variables."""

from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, TypeVar
from urllib.parse import urlsplit

from pydantic import AfterValidator, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from aangan.core.phone_numbers import ContactPhone

ENVIRONMENT_PREFIX = "AANGAN_"
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10


class ConfigurationError(Exception):
    """The process cannot start. The message names the setting or command that fixes it."""


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


def validate_secure_url(url: str) -> str:
    url_parts = urlsplit(url)
    is_loopback_http = url_parts.scheme == "http" and is_loopback_host(url_parts.hostname or "")
    if not url_parts.hostname or not (url_parts.scheme == "https" or is_loopback_http):
        raise ValueError("must be an https URL, or an http URL with a loopback host")
    return url


def require_placeholders(*placeholders: str) -> AfterValidator:
    def validate_template(template: str) -> str:
        for placeholder in placeholders:
            if placeholder not in template:
                raise ValueError(f"must contain the placeholder {placeholder}")
        return template

    return AfterValidator(validate_template)


SecureUrl = Annotated[str, AfterValidator(validate_secure_url)]
CodeTemplate = Annotated[str, require_placeholders("{code}")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True)


class StorageSettings(EnvironmentSettings):
    data_directory: Path

    @property
    def database_path(self) -> Path:
        return self.data_directory / "aangan.sqlite3"

    @property
    def media_directory(self) -> Path:
        return self.data_directory / "media"

    @property
    def backup_directory(self) -> Path:
        return self.data_directory / "backups"


class Settings(StorageSettings):
    secret_key: SecretStr
    association_name: str | None = None
    contact_phone: ContactPhone | None = None
    sms_daily_limit: PositiveInt = 2000
    sms_code_text_en: CodeTemplate = "{code} is your Aangan code. Do not share it with anyone."
    sms_code_text_hi: CodeTemplate = "{code} आपका आँगन कोड है। इसे किसी को न बताएँ।"
    sms_approval_text_en: str = "The committee has approved your membership. Welcome to Aangan."
    sms_approval_text_hi: str = "समिति ने आपकी सदस्यता स्वीकार कर ली है। आँगन में आपका स्वागत है।"

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if (
            len(secret) < MIN_SECRET_LENGTH
            or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT
        ):
            raise ValueError(
                f"must have at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Raise `ConfigurationError` with the name, and never the value, of each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        messages = [
            f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise ConfigurationError("\n".join(messages)) from None
