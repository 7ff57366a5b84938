"""A loopback transport, through which several server processes share one simulator.

Each Telethon connection is one TCP connection, so a killed process loses its connections as it
would with Telegram. A packet is a header and a payload. The first packet carries the data centre
id in place of a request id, and the auth key as its payload.
"""

import asyncio
import struct
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Any

from dev.simulator.sender import Endpoint, OpenTransport
from dev.simulator.simulator import Simulator

_HOST = "127.0.0.1"
_BACKLOG = 1024
# The request id and the payload size.
_HEADER = struct.Struct("<QI")


class _PacketProtocol(asyncio.Protocol):
    """Passes the packets of a TCP connection to `receiver`."""

    def __init__(self, receiver: Endpoint) -> None:
        self.receiver = receiver
        self._buffer = bytearray()

    def connection_made(self, transport: Any) -> None:
        self.transport: asyncio.Transport = transport

    def connection_lost(self, exc: Exception | None) -> None:
        self.receiver.close()

    def data_received(self, data: bytes) -> None:
        self._buffer += data
        while len(self._buffer) >= _HEADER.size:
            request_id, payload_size = _HEADER.unpack_from(self._buffer)
            packet_size = _HEADER.size + payload_size
            if len(self._buffer) < packet_size:
                return
            payload = bytes(self._buffer[_HEADER.size : packet_size])
            del self._buffer[:packet_size]
            self.receiver.send_packet(request_id, payload)

    def send_packet(self, request_id: int, payload: bytes) -> None:
        if not self.transport.is_closing():
            self.transport.write(_HEADER.pack(request_id, len(payload)) + payload)

    def get_remote_endpoint(self) -> Endpoint:
        return Endpoint(self.send_packet, self.transport.close)


class _SimulatorProtocol(_PacketProtocol):
    def __init__(self, accept_connection: Callable[[bytes, int, Endpoint], Endpoint]) -> None:
        super().__init__(Endpoint(self._receive_first_packet, close=lambda: None))
        self._accept_connection = accept_connection

    def _receive_first_packet(self, dc_id: int, auth_key: bytes) -> None:
        self.receiver = self._accept_connection(auth_key, dc_id, self.get_remote_endpoint())


@asynccontextmanager
async def serve_simulator(simulator: Simulator, port: int = 0) -> AsyncIterator[int]:
    """Accept connections to `simulator` on `port` (0 selects a free one), and yield the port."""
    server = await asyncio.get_running_loop().create_server(
        lambda: _SimulatorProtocol(simulator.accept_connection), _HOST, port, backlog=_BACKLOG
    )
    try:
        yield server.sockets[0].getsockname()[1]
    finally:
        server.close()


def create_tcp_transport(port: int) -> OpenTransport:
    """Return the `attach_simulator` argument for a simulator that listens on `port`."""

    async def open_transport(auth_key: bytes, dc_id: int, client: Endpoint) -> Endpoint:
        _, protocol = await asyncio.get_running_loop().create_connection(
            lambda: _PacketProtocol(client), _HOST, port
        )
        protocol.send_packet(dc_id, auth_key)
        return protocol.get_remote_endpoint()

    return open_transport
