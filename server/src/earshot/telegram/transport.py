"""The TCP transport of a Telethon client."""

from collections.abc import Callable
from typing import Any

from telethon.network import Connection, ConnectionTcpFull


def create_transport_type(is_lease_valid: Callable[[], bool]) -> type[Connection]:
    """Return a transport that neither connects nor writes without a valid lease.

    Disconnecting takes several event loop iterations, in which a process that was suspended past
    its lease would send its queued requests. And Telethon would keep reconnecting to a media
    data centre after a download that was interrupted before its authorization.
    """

    def require_lease() -> None:
        if not is_lease_valid():
            raise ConnectionError("the device's lease has ended")

    class LeasedTransport(ConnectionTcpFull):
        async def connect(self, *args: Any, **kwargs: Any) -> None:
            require_lease()
            await super().connect(*args, **kwargs)  # type: ignore[no-untyped-call]

        def _send(self, data: bytes) -> None:
            require_lease()
            super()._send(data)  # type: ignore[no-untyped-call]

    return LeasedTransport
