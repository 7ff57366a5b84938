from contextlib import contextmanager

from sqlalchemy import make_url

from dev.databases import connect_to_maintenance_database


@contextmanager
def interrupt_database(database_url):
    """Cut every connection to this one database, and refuse new ones until exit."""
    name = make_url(database_url).database
    with connect_to_maintenance_database() as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s", [name]
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
