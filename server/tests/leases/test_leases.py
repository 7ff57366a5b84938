"""Workers that share an event loop. tests/processes covers separate processes."""

import asyncio
from unittest.mock import Mock
from uuid import uuid4

import pytest
from psycopg import AsyncConnection

from dev.simulator import LOGIN_CODE
from earshot.errors import ErrorCode
from tests.support.database import execute_sql
from tests.support.sockets import ACK, build_refusal
from tests.support.waiting import wait_until

INSERT_LEASE = "INSERT INTO leases VALUES (%s, %s, now() + %s * interval '1 second', NULL)"


@pytest.fixture
async def short_lease_server(start_server):
    return await start_server(lease_duration_seconds=2)


def insert_foreign_lease(server, token, remaining_seconds):
    """Add the lease of a process that no longer responds."""
    device_id = server.decode_token(token).device_id
    holder_id = device_id.int % 2**63
    execute_sql(
        server.settings.database_url, INSERT_LEASE, [device_id, holder_id, remaining_seconds]
    )


def execute_on_lease(server, socket, statement):
    device_id = server.decode_token(socket.token).device_id
    return execute_sql(
        server.settings.database_url, f"{statement} WHERE device_id = %s", [device_id]
    )


async def create_token(server, account):
    token = await server.sign_in(account)
    query = "SELECT FROM leases WHERE device_id = %s"
    device_id = server.decode_token(token).device_id
    await wait_until(lambda: not execute_sql(server.settings.database_url, query, [device_id]))
    return token


@pytest.mark.parametrize("is_same_worker", [True, False])
async def test_new_socket_replaces_the_old_one(
    server, start_server, socket, account, is_same_worker
):
    worker = server if is_same_worker else await start_server()

    await worker.connect(account, socket.token)

    assert await socket.receive_close_reason() == "connectionReplaced"
    assert (account.connection_count, account.duplicated_key_count) == (1, 0)


async def test_simultaneous_sockets_never_overlap_at_telegram(server, start_server, account):
    token = await server.sign_in(account)
    workers = [server, await start_server()] * 4

    replies = await asyncio.gather(*(worker.authenticate(token) for worker in workers))

    assert "auth.result" in [reply["type"] for reply in replies]
    assert (len(account.sessions), account.duplicated_key_count) == (1, 0)


async def test_two_devices_of_one_account_are_connected_together(server, account):
    await server.connect(account)
    await server.connect(account)

    assert account.connection_count == 2


async def test_each_sign_in_step_can_reach_a_different_worker(server, start_server, simulator):
    account = simulator.create_account("password")
    other = await start_server()

    token = await server.request_code(account)
    token = (await other.post_step("code", signInToken=token, code=LOGIN_CODE))["signInToken"]
    reply = await server.post_step("password", signInToken=token, password=account.password)

    assert (await other.authenticate(reply["sessionToken"]))["type"] == "auth.result"
    assert account.duplicated_key_count == 0


async def test_device_is_busy_while_an_unresponsive_holders_lease_lasts(start_server, account):
    server = await start_server(lease_wait_seconds=0.5)
    token = await create_token(server, account)
    insert_foreign_lease(server, token, remaining_seconds=600)

    assert await server.authenticate(token) == build_refusal("sessionBusy", retryAfter=2)
    assert account.connection_count == 0


async def test_expired_lease_is_taken_over(server, account):
    token = await create_token(server, account)
    insert_foreign_lease(server, token, remaining_seconds=0.3)

    assert (await server.authenticate(token))["type"] == "auth.result"


async def test_renewal_keeps_a_connection_past_the_lease_duration(short_lease_server, account):
    socket = await short_lease_server.connect(account)

    await asyncio.sleep(short_lease_server.settings.lease_duration_seconds + 0.2)

    assert await socket.request("ping") == ACK


async def test_holder_that_missed_the_notification_yields_at_renewal(short_lease_server, account):
    socket = await short_lease_server.connect(account)

    statement = "UPDATE leases SET revocation_reason = 'connectionReplaced'"
    execute_on_lease(short_lease_server, socket, statement)

    assert await socket.receive_close_reason() == "connectionReplaced"


async def test_holder_whose_lease_is_gone_disconnects(short_lease_server, account):
    socket = await short_lease_server.connect(account)

    execute_on_lease(short_lease_server, socket, "DELETE FROM leases")

    assert await socket.receive_close_reason() == "serverUnavailable"
    assert account.connection_count == 0


async def test_holder_that_cannot_renew_disconnects(short_lease_server, account, database_url):
    socket = await short_lease_server.connect(account)
    device_id = short_lease_server.decode_token(socket.token).device_id

    async with await AsyncConnection.connect(database_url) as blocker:
        await blocker.execute("SELECT FROM leases WHERE device_id = %s FOR UPDATE", [device_id])

        assert await socket.receive_close_reason() == "serverUnavailable"
        assert account.connection_count == 0


async def test_revoked_token_does_not_disturb_the_lease_holder(server, socket, database_url):
    device_id = server.decode_token(socket.token).device_id
    execute_sql(database_url, "DELETE FROM devices WHERE id = %s", [device_id])

    await server.authenticate(socket.token)

    assert await socket.request("ping") == ACK


async def test_socket_that_closes_during_auth_stops_competing_for_the_lease(start_server, account):
    server = await start_server(lease_wait_seconds=600)
    token = await create_token(server, account)
    insert_foreign_lease(server, token, remaining_seconds=600)
    socket = await server.open_socket()
    socket.token = token
    await socket.send("auth", token=token, platform="android")
    await wait_until(
        lambda: execute_on_lease(server, socket, "SELECT revocation_reason FROM leases")[0][0]
    )

    await socket.websocket.close()

    await wait_until(lambda: server.task_count == 0)
    assert (server.services.leases.lease_count, account.connection_count) == (0, 0)


async def test_cancelled_acquisition_leaves_no_lease(server, monkeypatch):
    leases, device_id = server.services.leases, uuid4()
    try_acquire = leases._repository.try_acquire

    async def acquire_and_cancel(*arguments):
        await try_acquire(*arguments)
        raise asyncio.CancelledError

    with monkeypatch.context() as patch:
        patch.setattr(leases._repository, "try_acquire", acquire_and_cancel)
        with pytest.raises(asyncio.CancelledError):
            await leases.acquire(device_id, ErrorCode.CONNECTION_REPLACED, Mock())

    lease = await leases.acquire(device_id, ErrorCode.CONNECTION_REPLACED, Mock())
    leases.release(lease)
    assert lease.revocation_reason is None
