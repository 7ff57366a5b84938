"""The only way to connect to Telegram: under the device's lease."""

import asyncio
from collections.abc import AsyncIterator, Awaitable
from contextlib import asynccontextmanager
from uuid import UUID

from earshot.errors import ApiError, ErrorCode
from earshot.leases.manager import LeaseManager
from earshot.operations.garbage_collection import ClientCollector
from earshot.telegram.client import ClientFactory, KeyOnlySession
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.transport import create_transport_type


class TelegramConnector:
    def __init__(
        self, create_client: ClientFactory, leases: LeaseManager, timeout_seconds: float
    ) -> None:
        self._create_client = create_client
        self._leases = leases
        self._collector = ClientCollector()
        self._timeout_seconds = timeout_seconds

    @asynccontextmanager
    async def connect(
        self,
        device_id: UUID,
        telegram_session: str,
        revocation_reason: ErrorCode = ErrorCode.CONNECTION_REPLACED,
    ) -> AsyncIterator[TelegramConnection]:
        """Connect, once the previous holder has disconnected with `revocation_reason`.

        Two connections with one auth key destroy it. So when this lease is revoked in turn, the
        client disconnects at once, and the block is cancelled and raises ApiError.
        """
        transport_type = create_transport_type(lambda: lease.is_valid)
        client = self._create_client(KeyOnlySession(telegram_session), transport_type)
        cancel_scope = asyncio.timeout(None)
        disconnection: Awaitable[None] | None = None

        def interrupt() -> None:
            nonlocal disconnection
            if disconnection is None:
                disconnection = client.disconnect()
                cancel_scope.reschedule(asyncio.get_running_loop().time())

        lease = await self._leases.acquire(device_id, revocation_reason, interrupt)
        try:
            async with cancel_scope:
                connection = TelegramConnection(client, self._timeout_seconds)
                await connection.connect()
                yield connection
        except Exception:
            if lease.revocation_reason is None:
                raise
            raise ApiError(lease.revocation_reason) from None
        finally:
            try:
                if disconnection is not None:
                    await disconnection
                # Also after an interruption, which may have come before `connect` had finished.
                disconnection = client.disconnect()
                await disconnection
            finally:
                self._leases.release(lease)
                self._collector.record_discarded_client()
