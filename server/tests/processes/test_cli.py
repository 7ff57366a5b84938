import json

import pytest

from dev.databases import create_temporary_database
from dev.ports import find_free_port
from dev.processes import create_http_client
from tests.support.database import execute_sql

SECRETS = {"telegram_api_id": 1, "telegram_api_hash": "unused", "token_keys": "k" * 32}


async def wait_for_exit(child):
    return await child.process.wait(), child.log_path.read_text()


async def test_serve_refuses_to_start_without_its_secrets(start_command):
    status, output = await wait_for_exit(await start_command("serve", token_keys="too-weak"))

    assert status == 1
    assert [line.split(":")[0].strip() for line in output.splitlines()[1:]] == [
        "TELEGRAM_API_ID",
        "TELEGRAM_API_HASH",
        "TOKEN_KEYS",
    ]
    assert "too-weak" not in output


@pytest.fixture
def start_serve(start_command):
    """Start `earshot serve`, and return the process once it is ready on `port`."""

    async def start(port, *arguments):
        child = await start_command("serve", f"--port={port}", *arguments, **SECRETS)
        await child.wait_until_ready(port)
        return child

    return start


async def test_serve_has_no_dev_routes(start_serve):
    port = find_free_port()
    await start_serve(port)

    async with create_http_client(port) as api:
        assert (await api.post("/dev/accounts", json={})).status_code == 404


async def test_serve_has_metrics_only_on_the_metrics_port(start_serve):
    port, metrics_port = find_free_port(), find_free_port()
    await start_serve(port, f"--metrics-port={metrics_port}")

    async with create_http_client(port) as api, create_http_client(metrics_port) as metrics:
        assert (await api.get("/metrics")).status_code == 404
        assert 'route="check_readiness",status="200"' in (await metrics.get("/metrics")).text


async def test_serve_logs_json_lines_and_no_requests(start_serve):
    child = await start_serve(find_free_port())

    events = [json.loads(line)["event"] for line in child.log_path.read_text().splitlines()]

    assert events == ["server.starting"]


async def test_two_hosts_can_migrate_at_once(start_command):
    with create_temporary_database() as url:
        children = [await start_command("migrate", database_url=url) for _ in range(2)]

        assert [await wait_for_exit(child) for child in children] == [(0, "")] * 2
        assert execute_sql(url, "SELECT * FROM mails") == []


async def test_migrate_reports_an_unusable_database_in_one_line(start_command, own_database_url):
    child = await start_command("migrate", database_url=f"{own_database_url}_missing")

    status, output = await wait_for_exit(child)

    assert (status, len(output.splitlines())) == (1, 1)
    assert "DATABASE_URL" in output
