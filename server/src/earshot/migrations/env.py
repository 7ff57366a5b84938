"""Alembic's entry point. The `alembic` command takes the address from DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import earshot.auth.models
import earshot.feedback.models
import earshot.leases.models
import earshot.limits.models  # noqa: F401 (importing a model adds its table to the metadata)
from earshot.database import Base
from earshot.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Serializes migrations that several hosts start at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
        context.run_migrations()
