"""The Alembic migrations, which ship inside the package."""

from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    """Apply every pending migration."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "earshot:migrations")
    command.upgrade(config, "head")
