"""The PostgreSQL engine and the base class of the tables."""

from datetime import datetime
from typing import Any, ClassVar

import psycopg
from sqlalchemy import DateTime, MetaData, exc
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
KEEPALIVE_IDLE_SECONDS = 10
POOL_SIZE = 10
# The exceptions that mean an outage or an exhausted pool, as opposed to a wrong statement.
DATABASE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True)}


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        database_url,
        hide_parameters=True,
        pool_size=POOL_SIZE,
        # An overflow connection is closed after one use, which a burst would pay for repeatedly.
        max_overflow=0,
        pool_pre_ping=True,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Without these, a statement waits for many minutes on an unreachable host.
            "keepalives_idle": KEEPALIVE_IDLE_SECONDS,
            "keepalives_interval": 1,
            "tcp_user_timeout": 2 * KEEPALIVE_IDLE_SECONDS * 1000,
        },
    )
