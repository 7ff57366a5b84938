"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

from earshot.migrations import upgrade_database

SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost/earshot"


def execute_sql(database_url, statement, parameters=None):
    """Run one statement, and return its rows."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description is not None else []


def get_database_url(name):
    return make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_test_database():
    """Yield the address of a new, migrated database, and drop it afterwards."""
    name = f"earshot_test_{uuid4().hex}"
    execute_sql(get_database_url("postgres"), f"CREATE DATABASE {name}")
    try:
        upgrade_database(get_database_url(name))
        yield get_database_url(name)
    finally:
        execute_sql(get_database_url("postgres"), f"DROP DATABASE {name} WITH (FORCE)")
