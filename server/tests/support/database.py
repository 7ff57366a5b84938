from contextlib import contextmanager

import psycopg

from dev.databases import create_temporary_database
from earshot.migrations import upgrade_database


def execute_sql(database_url, statement, parameters=None):
    """Run one statement, and return its rows."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description is not None else []


@contextmanager
def create_test_database():
    """Yield the address of a new, migrated database, and drop it afterwards."""
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield database_url
