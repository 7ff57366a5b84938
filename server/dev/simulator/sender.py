"""The client side: a replacement for Telethon's `MTProtoSender` with no encryption or dialling."""

import asyncio
import itertools
import secrets
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from telethon import TelegramClient, errors
from telethon.crypto import AuthKey
from telethon.extensions import BinaryReader
from telethon.network import MTProtoSender
from telethon.tl import types

from dev.simulator.session import PUSH_ID

AUTH_KEY_SIZE = 256
_RPC_ERROR_PREFIX = types.RpcError.CONSTRUCTOR_ID.to_bytes(4, "little")


@dataclass(frozen=True)
class Endpoint:
    """One end of a transport: it takes packets (a request id and TL bytes) until it is closed."""

    send_packet: Callable[[int, bytes], None]
    close: Callable[[], None]


# Takes the auth key, the data centre id and the client's endpoint; returns the simulator's.
OpenTransport = Callable[[bytes, int, Endpoint], Awaitable[Endpoint]]


class _DataCentreAddress:
    """Replaces Telethon's connection class, so that no code path can open a socket to Telegram."""

    def __init__(self, _address: str, _port: int, dc_id: int, **_options: Any) -> None:
        self.dc_id = dc_id


class SimulatedSender:
    def __init__(self, client: TelegramClient, open_transport: OpenTransport) -> None:
        self.auth_key = client._sender.auth_key
        self._updates_queue = client._updates_queue
        self._open_transport = open_transport
        self._transport: Endpoint | None = None
        self._disconnected: asyncio.Future[None] | None = None
        self._request_ids = itertools.count(PUSH_ID + 1)
        self._pending_requests: dict[int, tuple[Any, asyncio.Future[Any]]] = {}

    async def connect(self, address: _DataCentreAddress) -> bool:
        if self._transport:
            return False
        if not self.auth_key:
            self.auth_key = AuthKey(secrets.token_bytes(AUTH_KEY_SIZE))
        disconnected = self._disconnected = asyncio.get_running_loop().create_future()

        def handle_close() -> None:
            if not disconnected.done():
                self._close(ConnectionError("the simulator closed the connection"))

        self._transport = await self._open_transport(
            self.auth_key.key, address.dc_id, Endpoint(self._receive_packet, handle_close)
        )
        return True

    async def disconnect(self) -> None:
        self._close(None)

    def is_connected(self) -> bool:
        return self._transport is not None

    @property
    def disconnected(self) -> asyncio.Future[None]:
        return asyncio.shield(self._disconnected or asyncio.sleep(0))

    def send(self, request: Any, ordered: bool = False) -> Any:
        if self._transport is None:
            raise ConnectionError("Cannot send requests while disconnected")
        if isinstance(request, list):
            return [self.send(item, ordered) for item in request]
        request_id = next(self._request_ids)
        future = asyncio.get_running_loop().create_future()
        self._transport.send_packet(request_id, bytes(request))
        self._pending_requests[request_id] = (request, future)
        return future

    def _transport_connected(self) -> bool:
        return self.is_connected()

    def _keepalive_ping(self, _ping_id: int) -> None:
        """A loopback transport needs no keep-alive."""

    def _receive_packet(self, request_id: int, payload: bytes) -> None:
        reader = BinaryReader(payload)
        if request_id == PUSH_ID:
            self._updates_queue.put_nowait(reader.tgread_object())
            return
        # A response can arrive after a disconnection, or after its caller was cancelled.
        if request_id not in self._pending_requests:
            return
        request, future = self._pending_requests.pop(request_id)
        if future.done():
            return
        if payload.startswith(_RPC_ERROR_PREFIX):
            future.set_exception(errors.rpc_message_to_error(reader.tgread_object(), request))
        else:
            result = request.read_result(reader)
            self._store_own_updates(result)
            future.set_result(result)

    _store_own_updates: Any = MTProtoSender._store_own_updates

    def _close(self, error: Exception | None) -> None:
        """Like the real sender, fail pending requests with `error`, or else cancel them."""
        if self._transport is None or self._disconnected is None:
            return
        transport, self._transport = self._transport, None
        transport.close()
        for _, future in self._pending_requests.values():
            if error and not future.done():
                future.set_exception(error)
            else:
                future.cancel()
        self._pending_requests.clear()
        if error:
            self._disconnected.set_exception(error)
        else:
            self._disconnected.set_result(None)


def attach_simulator(client: TelegramClient, open_transport: OpenTransport) -> TelegramClient:
    """Route all traffic of `client`, which must not be connected yet, through `open_transport`."""
    internals: Any = client
    internals._sender = SimulatedSender(client, open_transport)
    internals._connection = _DataCentreAddress
    return client
