"""Configuration. Each field is read from the environment variable of its name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    NonNegativeFloat,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from earshot.auth.phones import normalize_phone


def _split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparated = BeforeValidator(_split_commas)
TokenKey = Annotated[SecretStr, Field(min_length=32)]
Phone = Annotated[str, AfterValidator(normalize_phone)]


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class JobSettings(DatabaseSettings):
    """The part of the settings that the Celery worker needs. It holds no key to an account."""

    avatar_directory: Path = Field(default_factory=lambda: Path.home() / ".cache/earshot/avatars")
    # The default is the PGMQ transport on DATABASE_URL.
    celery_broker_url: str | None = Field(None, repr=False)
    # The broker delivers a task again when no worker has acknowledged it within this time.
    job_visibility_timeout_seconds: PositiveInt = 300
    mail_poll_interval_seconds: PositiveFloat = 10
    mail_retry_seconds: PositiveFloat = 60

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = ""
    operator_email: str = ""

    @property
    def is_mail_enabled(self) -> bool:
        return self.smtp_host is not None

    @model_validator(mode="after")
    def check_mail_addresses(self) -> Self:
        if self.is_mail_enabled and not ("@" in self.mail_from and "@" in self.operator_email):
            raise ValueError("SMTP_HOST requires mail addresses in MAIL_FROM and OPERATOR_EMAIL")
        return self


class Settings(JobSettings):
    telegram_api_id: PositiveInt
    telegram_api_hash: SecretStr
    # The first key protects new tokens. Tokens issued under the other keys stay valid.
    token_keys: Annotated[list[TokenKey], NoDecode, CommaSeparated, Field(min_length=1)]

    # When the list is not empty, only these numbers can sign in.
    allowed_phones: Annotated[list[Phone], NoDecode, CommaSeparated] = Field([], repr=False)
    # The proxy addresses and networks whose X-Forwarded-For header is trusted.
    trusted_proxies: Annotated[list[str], NoDecode, CommaSeparated] = []

    session_lifetime_days: PositiveInt = 180
    sign_in_lifetime_seconds: PositiveInt = 900

    hourly_codes_per_address: PositiveInt = 20
    hourly_codes_per_phone: PositiveInt = 5
    sign_in_attempts_per_minute: PositiveInt = 10
    max_pending_sign_ins: PositiveInt = 500
    connections_per_minute: PositiveInt = 60
    frames_per_second: PositiveInt = 30
    reaction_interval_seconds: NonNegativeFloat = 5

    auth_timeout_seconds: PositiveFloat = 10
    send_timeout_seconds: PositiveFloat = 30
    progress_interval_seconds: PositiveFloat = 3
    telegram_timeout_seconds: PositiveFloat = 15
    poll_interval_seconds: PositiveFloat = 45
    push_interval_seconds: PositiveFloat = 2
    album_delay_seconds: PositiveFloat = 3
    lease_duration_seconds: PositiveFloat = 15
    lease_wait_seconds: PositiveFloat = 6
