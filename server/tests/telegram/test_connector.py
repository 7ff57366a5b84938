"""Telethon's own sender and TCP transport, against a loopback socket that never answers."""

import asyncio
import socket
import time
from collections import defaultdict
from contextlib import suppress
from unittest.mock import Mock
from uuid import uuid4

import pytest
from telethon import functions
from telethon.crypto import AuthKey
from telethon.sessions import StringSession

from earshot.errors import ApiError
from earshot.telegram.client import build_client
from earshot.telegram.connector import TelegramConnector
from tests.support.waiting import TIMEOUT_SECONDS

LEASE_DURATION_SECONDS = 2
CLOSE_TIMEOUT_SECONDS = 1
# More event loop iterations than a request takes to reach the socket.
PIPELINE_DEPTH = 8


def build_session(listener):
    session = StringSession()
    session.set_dc(2, *listener.getsockname())
    session.auth_key = AuthKey(bytes(range(256)))
    return session.save()


def discard_received_bytes(peer):
    with suppress(BlockingIOError):
        while peer.recv(4096):
            pass


@pytest.mark.parametrize("request_count", [0, PIPELINE_DEPTH], ids=["idle", "sending"])
async def test_process_that_resumes_after_its_lease_closes_without_sending(
    start_server, request_count
):
    loop = asyncio.get_running_loop()
    server = await start_server(lease_duration_seconds=LEASE_DURATION_SECONDS)
    clients = []

    def create_client(*arguments):
        clients.append(build_client(*arguments, server.settings))
        return clients[-1]

    async def connect(session):
        connector = TelegramConnector(create_client, server.services.leases, TIMEOUT_SECONDS)
        async with connector.connect(uuid4(), session):
            pytest.fail("the handshake has no reply")

    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setblocking(False)
        connecting = asyncio.create_task(connect(build_session(listener)))
        peer, _ = await loop.sock_accept(listener)
    with peer:
        await loop.sock_recv(peer, 4096)
        for ping_id in range(request_count):
            clients[0]._sender.send(functions.PingRequest(ping_id))
            await asyncio.sleep(0)

        time.sleep(LEASE_DURATION_SECONDS)  # noqa: ASYNC251 (suspends the event loop)
        discard_received_bytes(peer)

        with pytest.raises(ApiError, match="serverUnavailable"):
            await connecting
        assert await asyncio.wait_for(loop.sock_recv(peer, 4096), CLOSE_TIMEOUT_SECONDS) == b""


async def test_transport_cannot_reconnect_after_the_lease_is_released(server, simulator):
    transport_types = []

    def create_client(session, transport_type):
        transport_types.append(transport_type)
        return simulator.attach(build_client(session, transport_type, server.settings))

    connector = TelegramConnector(create_client, server.services.leases, TIMEOUT_SECONDS)
    async with connector.connect(uuid4(), telegram_session=""):
        [transport_type] = transport_types

    with socket.create_server(("127.0.0.1", 0)) as listener:
        transport = transport_type(*listener.getsockname(), 2, loggers=defaultdict(Mock))
        with pytest.raises(ConnectionError, match="lease"):
            await transport.connect()
