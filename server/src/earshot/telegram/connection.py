"""A connected Telethon client."""

import asyncio
from collections.abc import Awaitable, Callable
from math import ceil
from time import monotonic
from typing import Any, cast

from telethon import TelegramClient, events, types
from telethon.sessions import StringSession
from telethon.tl.tlobject import TLObject, TLRequest

from earshot.errors import ErrorCode
from earshot.operations.metrics import TELEGRAM_REQUEST_SECONDS
from earshot.telegram.errors import TELETHON_ERRORS, TelegramError, translate_error


class TelegramConnection:
    """Every method has a timeout, and raises TelegramError in place of Telethon's exceptions."""

    def __init__(self, client: TelegramClient, timeout_seconds: float) -> None:
        self._client = client
        self._timeout_seconds = timeout_seconds
        self._download_retry_time = 0.0

    @property
    def is_connected(self) -> bool:
        return bool(self._client.is_connected())

    async def connect(self) -> None:
        await _await_reply(self._client.connect(), self._timeout_seconds)

    async def invoke(self, request: TLRequest) -> Any:
        with TELEGRAM_REQUEST_SECONDS.labels(type(request).__name__).time():
            return await _await_reply(self._client(request), self._timeout_seconds)

    async def invoke_without_replay(self, request: TLRequest) -> Any:
        """Disconnect if there is no reply: Telethon would resend `request` minutes later."""
        try:
            return await self.invoke(request)
        except TelegramError as error:
            if error.code is ErrorCode.TELEGRAM_UNAVAILABLE and error.rpc_name is None:
                await self._client.disconnect()
            raise

    async def download_photo(self, location: types.InputPeerPhotoFileLocation) -> bytes:
        """Download from the photo's data centre, which can need another connection and key."""
        # Telethon leaks that connection each time a flood wait refuses to authorize it.
        if (remaining_seconds := self._download_retry_time - monotonic()) > 0:
            raise TelegramError(ErrorCode.FLOOD_WAIT, ceil(remaining_seconds))
        download = self._client.download_file(location)
        try:
            content: bytes = await _await_reply(download, self._timeout_seconds)
        except TelegramError as error:
            if error.retry_after:
                self._download_retry_time = monotonic() + error.retry_after
            # An error about the other key says nothing about the session's.
            if error.code is ErrorCode.SESSION_REVOKED:
                raise TelegramError(ErrorCode.TELEGRAM_UNAVAILABLE) from None
            raise
        return content

    async def raise_on_disconnect(self) -> None:
        """Wait until Telethon stops reconnecting."""
        await _await_reply(self._client.disconnected, timeout_seconds=None)
        raise TelegramError(ErrorCode.TELEGRAM_UNAVAILABLE)

    def add_update_handler(self, handle: Callable[[TLObject], Awaitable[None]]) -> None:
        self._client.add_event_handler(handle, events.Raw())

    def export_session(self) -> str:
        """Return the data centre and the auth key, which give full access to the account."""
        return str(cast(StringSession, self._client.session).save())


async def _await_reply(reply: Awaitable[Any], timeout_seconds: float | None) -> Any:
    try:
        async with asyncio.timeout(timeout_seconds):
            return await reply
    except TELETHON_ERRORS as error:
        raise translate_error(error) from None
    except asyncio.CancelledError:
        # A disconnection cancels the futures of pending requests, but not the tasks that wait.
        task = asyncio.current_task()
        if task is None or task.cancelling():
            raise
        raise TelegramError(ErrorCode.TELEGRAM_UNAVAILABLE) from None
