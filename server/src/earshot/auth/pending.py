"""Keeps a device connected to Telegram between the steps of its sign-in.

Telegram may not accept a code on a new connection. So a step reconnects from the session in its
token only when it reaches another worker, or the connection was lost.
"""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from earshot.errors import ApiError, ErrorCode, to_api_error
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.connector import TelegramConnector


@dataclass(frozen=True)
class _PendingConnection:
    task: asyncio.Task[None]
    outcome: asyncio.Future[TelegramConnection | ApiError]


class PendingConnections:
    def __init__(self, connector: TelegramConnector, lifetime_seconds: float) -> None:
        self._connector = connector
        self._lifetime_seconds = lifetime_seconds
        self._connections: dict[UUID, _PendingConnection] = {}

    async def get_connection(self, device_id: UUID, telegram_session: str) -> TelegramConnection:
        if device_id in self._connections:
            connection = await self._wait_until_connected(device_id)
            if connection.is_connected:
                return connection
            await self.close(device_id)
        if device_id not in self._connections:
            outcome = asyncio.get_running_loop().create_future()
            task = asyncio.create_task(self._hold_connection(device_id, telegram_session, outcome))
            self._connections[device_id] = _PendingConnection(task, outcome)
            task.add_done_callback(lambda _: self._remove_connection(device_id))
        return await self._wait_until_connected(device_id)

    async def close(self, device_id: UUID) -> None:
        if pending := self._connections.get(device_id):
            # A second cancellation would interrupt the disconnection.
            if not pending.task.cancelling():
                pending.task.cancel()
            await asyncio.wait([pending.task])

    async def aclose(self) -> None:
        await asyncio.gather(*(self.close(device_id) for device_id in self._connections))

    async def _wait_until_connected(self, device_id: UUID) -> TelegramConnection:
        outcome = await asyncio.shield(self._connections[device_id].outcome)
        if isinstance(outcome, ApiError):
            raise outcome
        return outcome

    async def _hold_connection(
        self,
        device_id: UUID,
        telegram_session: str,
        outcome: asyncio.Future[TelegramConnection | ApiError],
    ) -> None:
        try:
            async with self._connector.connect(device_id, telegram_session) as connection:
                outcome.set_result(connection)
                await asyncio.sleep(self._lifetime_seconds)
        except Exception as error:  # noqa: BLE001 (passed to the waiting request)
            if not outcome.done():
                outcome.set_result(to_api_error(error))

    def _remove_connection(self, device_id: UUID) -> None:
        outcome = self._connections.pop(device_id).outcome
        if not outcome.done():
            outcome.set_result(ApiError(ErrorCode.SIGN_IN_EXPIRED))
