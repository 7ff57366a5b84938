"""The simulator destroys an auth key that two connections use, so these prove the lease."""

import asyncio
import signal

import pytest
from telethon import functions

from dev.simulator import LOGIN_CODE
from tests.support.database import execute_sql
from tests.support.outages import interrupt_database
from tests.support.sockets import ACK, get_texts
from tests.support.waiting import wait_until

# With this lease, a test passes only if the holder releases it.
LONG_LEASE = {"lease_duration_seconds": 3600, "lease_wait_seconds": 20}
SHORT_LEASE = {"lease_duration_seconds": 4, "lease_wait_seconds": 20}
SERVICE_RESTART_CODE = 1012


@pytest.fixture
def start_workers(start_worker):
    return lambda settings: asyncio.gather(start_worker(**settings), start_worker(**settings))


def assert_key_is_intact(account):
    assert (len(account.sessions), account.duplicated_key_count) == (1, 0)


async def test_a_reconnection_to_another_worker_replaces_the_socket(start_workers, account):
    first, second = await start_workers(LONG_LEASE)
    old_socket = await first.connect(account)

    await second.connect(account, old_socket.token)

    assert await old_socket.receive_close_reason() == "connectionReplaced"
    assert_key_is_intact(account)


async def test_simultaneous_connections_never_overlap(start_workers, account):
    workers = await start_workers(LONG_LEASE)
    token = await workers[0].sign_in(account)

    replies = await asyncio.gather(*(worker.authenticate(token) for worker in workers * 5))

    assert "auth.result" in {reply["type"] for reply in replies}
    assert_key_is_intact(account)


async def test_each_sign_in_step_can_reach_another_worker(start_workers, simulator):
    first, second = await start_workers(LONG_LEASE)
    account = simulator.create_account("password")

    token = await first.request_code(account)
    token = (await second.post_step("code", signInToken=token, code=LOGIN_CODE))["signInToken"]
    reply = await first.post_step("password", signInToken=token, password=account.password)
    await second.connect(account, reply["sessionToken"])

    assert_key_is_intact(account)


async def test_sign_out_closes_the_socket_on_another_worker(start_workers, account):
    first, second = await start_workers(LONG_LEASE)
    socket = await first.connect(account)

    reply = await (await second.open_socket()).request("signout", token=socket.token)

    assert (reply, await socket.receive_close_reason()) == (ACK, "sessionRevoked")
    assert (account.sessions, account.duplicated_key_count) == ([], 0)


async def test_another_worker_takes_over_from_a_killed_one(start_workers, account):
    first, second = await start_workers(SHORT_LEASE)
    socket = await first.connect(account)

    await first.child.stop(signal.SIGKILL)
    await second.connect(account, socket.token)

    assert_key_is_intact(account)


async def test_a_worker_suspended_past_its_lease_disconnects_on_resuming(
    start_worker, account, own_database_url
):
    worker = await start_worker(**SHORT_LEASE)
    socket = await worker.connect(account)
    worker.child.process.send_signal(signal.SIGSTOP)
    query = "SELECT FROM leases WHERE expires_at > now()"
    await wait_until(lambda: not execute_sql(own_database_url, query))

    worker.child.process.send_signal(signal.SIGCONT)

    assert await socket.receive_close_reason() == "serverUnavailable"
    assert account.connection_count == 0


async def test_a_rolling_restart_loses_no_key_and_no_post(start_workers, account, channel):
    old_worker, new_worker = await start_workers(LONG_LEASE)
    old_socket = await old_worker.connect(account)

    old_worker.child.process.terminate()
    await old_socket.wait_until_closed()
    channel.publish("During the restart")
    new_socket = await new_worker.connect(account, old_socket.token)

    assert get_texts(await new_socket.fetch_posts(channel)) == ["During the restart"]
    assert_key_is_intact(account)


async def test_a_database_outage_loses_no_key(start_workers, account, own_database_url):
    first, second = await start_workers(SHORT_LEASE)
    socket = await first.connect(account)

    with interrupt_database(own_database_url):
        assert (await second.authenticate(socket.token))["error"] == "serverUnavailable"
        assert await socket.receive_close_reason() == "serverUnavailable"
    await second.connect(account, socket.token)

    assert_key_is_intact(account)


async def test_sigterm_lets_a_running_request_finish(start_worker, account):
    worker = await start_worker()
    socket = await worker.open_socket()

    with account.hold_responses(functions.auth.SendCodeRequest):
        request = asyncio.create_task(worker.post_step("phone", phone=account.phone))
        await wait_until(lambda: account.get_requests(functions.auth.SendCodeRequest))
        worker.child.process.terminate()
        # The close shows that the shutdown has begun.
        await socket.wait_until_closed()

    assert (await request)["state"] == "awaitingCode"


@pytest.fixture
async def stopped_worker(start_worker, simulator, account):
    """A worker that got SIGTERM with a socket and an unfinished sign-in, and that socket."""
    worker = await start_worker(**LONG_LEASE)
    socket = await worker.connect(account)
    await worker.request_code(simulator.create_account("noChats"))
    await worker.child.stop()
    return worker, socket


async def test_sigterm_closes_sockets_with_the_restart_code(stopped_worker):
    _, socket = stopped_worker

    await socket.wait_until_closed()

    assert socket.websocket.close_code == SERVICE_RESTART_CODE


@pytest.mark.usefixtures("stopped_worker")
def test_sigterm_releases_every_lease(own_database_url):
    assert execute_sql(own_database_url, "SELECT * FROM leases") == []


def test_sigterm_logs_no_error(stopped_worker):
    worker, _ = stopped_worker

    assert '"level": "error"' not in worker.child.log_path.read_text()
