"""Throwaway databases, for tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.environment import DEFAULT_DATABASE_URL


def connect_to_maintenance_database() -> psycopg.Connection:
    """Connect to the `postgres` database of the server that DATABASE_URL names."""
    return psycopg.connect(_get_server_url(), dbname="postgres", autocommit=True)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of an empty database, and drop it afterwards."""
    name = f"earshot_{uuid4().hex}"
    with connect_to_maintenance_database() as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            url = make_url(_get_server_url()).set(database=name)
            yield url.render_as_string(hide_password=False)
        finally:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def _get_server_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
