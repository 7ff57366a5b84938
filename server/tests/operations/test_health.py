import pytest

from tests.support.database import execute_sql
from tests.support.outages import interrupt_database


@pytest.fixture
async def get_status(start_server, own_database_url):
    server = await start_server(database_url=own_database_url)

    async def get(check):
        return (await server.http.get(f"/health/{check}")).status_code

    return get


async def test_a_database_outage_fails_readiness_only(get_status, own_database_url):
    with interrupt_database(own_database_url):
        assert (await get_status("live"), await get_status("ready")) == (200, 503)

    assert await get_status("ready") == 200


@pytest.mark.parametrize(("revision", "expected_status"), [("0001", 503), ("newer", 200)])
async def test_readiness_needs_this_versions_migrations(
    get_status, own_database_url, revision, expected_status
):
    execute_sql(own_database_url, "UPDATE alembic_version SET version_num = %s", [revision])

    assert await get_status("ready") == expected_status
