"""Frames over a WebSocket, with the limits on their size and rate."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from starlette.types import Message

from earshot.errors import ApiError, ErrorCode
from earshot.limits.sizes import MAX_FRAME_BYTES
from earshot.limits.token_bucket import TokenBucket
from earshot.operations.metrics import SENT_FRAMES
from earshot.settings import Settings
from earshot.stream.client_frames import AnyClientFrame, ClientFrame, RequestFrame
from earshot.stream.server_frames import AnyServerFrame, ErrorFrame

FRAME_BURST_SECONDS = 2


class SocketClosedError(Exception):
    """The phone disconnected, or stopped reading."""


class FrameTransport:
    def __init__(self, websocket: WebSocket, settings: Settings) -> None:
        self._websocket = websocket
        self._settings = settings
        self._frame_budget = TokenBucket(
            settings.frames_per_second, settings.frames_per_second * FRAME_BURST_SECONDS
        )
        self._next_message: Message | None = None

    async def receive(self) -> AnyClientFrame:
        """Return the next acceptable frame, after refusing any others before it."""
        while True:
            message = self._next_message or await self._receive_message()
            self._next_message = None
            data = message.get("bytes") or (message.get("text") or "").encode()
            try:
                return self._parse_frame(data)
            except ApiError as error:
                await self.send_error(_find_request_id(data), error)
                if error.code is ErrorCode.RATE_LIMITED:
                    # Reading slowly keeps a flood of frames from occupying the event loop.
                    await asyncio.sleep(1 / self._settings.frames_per_second)

    async def prefetch_frame(self) -> None:
        """Wait for the frame that `receive` will return, or raise SocketClosedError."""
        self._next_message = await self._receive_message()

    async def send(self, frame: AnyServerFrame) -> None:
        """Wait while the socket's buffer is full. Nothing is queued for a slow reader."""
        try:
            async with asyncio.timeout(self._settings.send_timeout_seconds):
                await self._websocket.send_text(frame.model_dump_json())
        # Starlette and uvicorn raise RuntimeError for a send on a socket that is closing.
        except (TimeoutError, WebSocketDisconnect, RuntimeError):
            raise SocketClosedError from None
        SENT_FRAMES.labels(frame.type).inc()

    async def send_error(self, request_id: int | None, error: ApiError) -> None:
        await self.send(
            ErrorFrame(type="error", id=request_id, error=error.code, retry_after=error.retry_after)
        )

    async def close(self, request_id: int | None, error: ApiError) -> None:
        """Report why the connection ends, and close it."""
        with suppress(SocketClosedError, TimeoutError, WebSocketDisconnect, RuntimeError):
            await self.send_error(request_id, error)
            async with asyncio.timeout(self._settings.send_timeout_seconds):
                await self._websocket.close()

    async def _receive_message(self) -> Message:
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise SocketClosedError
        return message

    def _parse_frame(self, data: bytes) -> AnyClientFrame:
        if not self._frame_budget.try_consume():
            raise ApiError(ErrorCode.RATE_LIMITED, retry_after=1)
        if len(data) > MAX_FRAME_BYTES:
            raise ApiError(ErrorCode.REQUEST_TOO_LARGE)
        try:
            return ClientFrame.model_validate_json(data).root
        except ValidationError:
            raise ApiError(ErrorCode.INVALID_REQUEST) from None


def _find_request_id(data: bytes) -> int | None:
    try:
        return RequestFrame.model_validate_json(data).id
    except ValidationError:
        return None
