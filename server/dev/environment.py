"""Development defaults. A variable that is already set in the environment wins."""

import os
import secrets
import sys
from pathlib import Path

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from earshot.database import CONNECT_TIMEOUT_SECONDS
from earshot.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost/earshot"
STATE_DIRECTORY = Path(__file__).parents[1] / ".dev"

_DEFAULTS = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "AVATAR_DIRECTORY": str(STATE_DIRECTORY / "avatars"),
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "MAIL_FROM": "earshot@example.org",
    "OPERATOR_EMAIL": "operator@example.org",
    "MAIL_POLL_INTERVAL_SECONDS": "2",
}
_SIMULATOR_DEFAULTS = {
    "TELEGRAM_API_ID": "1",
    "TELEGRAM_API_HASH": "simulator",
    "TOKEN_KEYS": "development-key-for-simulated-accounts-only",
    # A test suite signs in many times from one address.
    "HOURLY_CODES_PER_ADDRESS": "100000",
    "HOURLY_CODES_PER_PHONE": "1000",
    "CONNECTIONS_PER_MINUTE": "100000",
    "REACTION_INTERVAL_SECONDS": "0.2",
}


def has_telegram_credentials() -> bool:
    return bool(os.environ.get("TELEGRAM_API_ID") and os.environ.get("TELEGRAM_API_HASH"))


def _load_token_key() -> str:
    """Tokens for real accounts need a secret key. It is generated once, and git ignores it."""
    path = STATE_DIRECTORY / "token-key"
    if not path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_urlsafe(32))
    return path.read_text()


def _set_missing_variables(defaults: dict[str, str]) -> None:
    os.environ.update({name: value for name, value in defaults.items() if not os.environ.get(name)})


def apply_job_defaults() -> None:
    _set_missing_variables(_DEFAULTS)


def apply_server_defaults(*, is_simulated: bool) -> None:
    apply_job_defaults()
    _set_missing_variables(
        _SIMULATOR_DEFAULTS if is_simulated else {"TOKEN_KEYS": _load_token_key()}
    )


def _create_database_if_missing(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        name = str(conninfo_to_dict(database_url).get("dbname"))
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            # The server and the worker start together, and both get here.
            connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [name])
            query = "SELECT FROM pg_database WHERE datname = %s"
            if connection.execute(query, [name]).rowcount == 0:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing and migrate it, or exit with one line."""
    try:
        _create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST/earshot "
            f"for a user who can create databases ({reason})"
        )
    upgrade_database(database_url)
