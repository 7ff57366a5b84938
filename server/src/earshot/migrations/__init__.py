"""The Alembic migrations, which ship inside the package."""

from functools import cache

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "earshot:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    """Apply every pending migration."""
    config = _create_config()
    config.attributes["database_url"] = database_url
    command.upgrade(config, "head")


@cache
def _get_superseded_revisions() -> set[str | None]:
    scripts = ScriptDirectory.from_config(_create_config()).walk_revisions()
    return {None, *(script.revision for script in scripts if not script.is_head)}


def has_pending_migrations(connection: Connection) -> bool:
    """An unknown revision is a newer one, which this version sees during a rolling upgrade."""
    revision = MigrationContext.configure(connection).get_current_revision()
    return revision in _get_superseded_revisions()
