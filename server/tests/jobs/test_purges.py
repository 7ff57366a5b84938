import os
import time

import pytest

from earshot.jobs.purges import AVATAR_RETENTION, purge_avatars, purge_rows
from tests.support.database import execute_sql

INSERTS = {
    "devices": "INSERT INTO devices VALUES (gen_random_uuid(), false, now() + %s::interval)",
    "leases": "INSERT INTO leases VALUES (gen_random_uuid(), random() * 1e9, now() + %s::interval)",
    "rate_counters": "INSERT INTO rate_counters VALUES (random(), 1, now() + %s::interval)",
    "mails": "INSERT INTO mails (id, subject, body, created_at) "
    "VALUES (gen_random_uuid(), '', '', now() - interval '30 days' + %s::interval)",
}


@pytest.mark.parametrize("table", INSERTS)
async def test_only_expired_rows_are_purged(own_database_url, own_engine, table):
    for remaining_time in ["-1 hour", "1 hour", "2 hours"]:
        execute_sql(own_database_url, INSERTS[table], [remaining_time])

    row_counts = await purge_rows(own_engine)

    assert row_counts[table] == 1
    assert execute_sql(own_database_url, f"SELECT count(*) FROM {table}") == [(2,)]


def test_only_old_avatars_are_purged(tmp_path):
    directory = tmp_path / "account"
    directory.mkdir()
    old_time = time.time() - AVATAR_RETENTION.total_seconds() - 60
    for name in ["new.jpg", "old.jpg", "old.txt"]:
        (directory / name).touch()
        if name.startswith("old"):
            os.utime(directory / name, (old_time, old_time))

    purge_avatars(tmp_path)

    assert sorted(path.name for path in directory.iterdir()) == ["new.jpg", "old.txt"]


def test_a_missing_avatar_directory_is_no_error(tmp_path):
    assert purge_avatars(tmp_path / "missing") == 0
