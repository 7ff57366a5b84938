"""Sends the phone what is new in the sources that it watches."""

import asyncio
from collections.abc import Callable, Iterator, Sequence, Set
from contextlib import contextmanager, suppress
from functools import partial
from time import monotonic
from typing import Any

import structlog

from earshot.errors import ErrorCode
from earshot.limits.sizes import MAX_PUSH_BURST
from earshot.limits.token_bucket import TokenBucket
from earshot.posts.reader import Position, PostReader
from earshot.settings import Settings
from earshot.sources.schemas import SourceRef, SourceStatus
from earshot.sources.statuses import build_unavailable_status, fetch_statuses
from earshot.stream.client_frames import SourceCursor
from earshot.stream.server_frames import (
    PostBatchFrame,
    PostDeletedFrame,
    PostEditedFrame,
    PostNewFrame,
    SourceStatusFrame,
)
from earshot.stream.transport import FrameTransport
from earshot.stream.updates import record_update
from earshot.stream.watched_source import WatchedSource
from earshot.telegram.errors import TelegramError

PageFrameFactory = Callable[..., PostBatchFrame | PostNewFrame]

RECOVERABLE_CODES = frozenset(ErrorCode) - {ErrorCode.SESSION_REVOKED}
# Telegram can refuse one source with these indefinitely, which must not block the later sources.
SOURCE_SPECIFIC_CODES = frozenset({ErrorCode.INVALID_REQUEST, ErrorCode.ACCOUNT_FROZEN})

logger = structlog.get_logger()


class SourceWatcher:
    """Updates and polls only set flags, so a slow phone delays frames without queueing them."""

    def __init__(self, reader: PostReader, transport: FrameTransport, settings: Settings) -> None:
        self._reader = reader
        self._transport = transport
        self._poll_interval_seconds = settings.poll_interval_seconds
        self._push_interval_seconds = settings.push_interval_seconds
        # A request for each message of a high-traffic chat would cause a flood wait.
        self._push_budget = TokenBucket(1 / settings.push_interval_seconds, MAX_PUSH_BURST)
        self._sources: dict[int, WatchedSource] = {}
        self._has_changes = asyncio.Event()
        # Keeps a source's pages in cursor order, between replies and pushes.
        self._lock = asyncio.Lock()
        reader.telegram.add_update_handler(self._handle_update)

    async def watch(self, request_id: int, cursors: Sequence[SourceCursor]) -> list[SourceStatus]:
        """Replace the watched sources, send their backlog, and return their statuses."""
        async with self._lock:
            self._sources = {cursor.chat_id: self._prepare_source(cursor) for cursor in cursors}
            self._mark_statuses_stale()
            await self._refresh_statuses()
            create_frame = partial(PostBatchFrame, type="post.batch", id=request_id)
            for source in self._sources.values():
                with _defer_to_next_poll(SOURCE_SPECIFIC_CODES):
                    await self._send_new_posts(source, create_frame)
            for source in self._sources.values():
                source.sent_status = source.status
            return [source.status for source in self._sources.values() if source.status]

    async def push_forever(self) -> None:
        loop = asyncio.get_running_loop()
        next_poll_time = loop.time() + self._poll_interval_seconds
        while True:
            deadline = next_poll_time
            if any(source.needs_fetch for source in self._sources.values()):
                deadline = min(deadline, loop.time() + self._push_interval_seconds)
            with suppress(TimeoutError):
                async with asyncio.timeout_at(deadline):
                    await self._has_changes.wait()
            async with self._lock:
                self._has_changes.clear()
                if loop.time() >= next_poll_time:
                    next_poll_time = loop.time() + self._poll_interval_seconds
                    self._mark_statuses_stale()
                await self._push_changes()

    def _prepare_source(self, cursor: SourceCursor) -> WatchedSource:
        ref = SourceRef(chat_id=cursor.chat_id, access_hash=cursor.access_hash)
        source = self._sources.get(cursor.chat_id)
        if source is None or source.ref != ref:
            source = WatchedSource(ref, Position(cursor.cursor))
        elif source.position.cursor != cursor.cursor:
            source.position = Position(cursor.cursor)
        source.credit = cursor.limit
        return source

    async def _handle_update(self, update: Any) -> None:
        if record_update(self._sources, update):
            self._has_changes.set()

    def _mark_statuses_stale(self) -> None:
        # An unavailable source would fail each batch. Only an update makes it stale again.
        for source in self._sources.values():
            source.is_status_stale |= not source.is_unavailable

    async def _refresh_statuses(self) -> None:
        sources = [source for source in self._sources.values() if source.is_status_stale]
        for source in sources:
            source.is_status_stale = False
        refs = [source.ref for source in sources]
        try:
            statuses = await fetch_statuses(self._reader.telegram, refs, self._reader.platform)
        except TelegramError:
            # The next poll marks only the available sources as stale again.
            for source in sources:
                source.is_status_stale |= source.is_unavailable
            raise
        for source, status in zip(sources, statuses, strict=True):
            source.record_status(status)

    async def _push_changes(self) -> None:
        with _defer_to_next_poll():
            await self._refresh_statuses()
        due_sources = [source for source in self._sources.values() if source.needs_fetch]
        for source in sorted(due_sources, key=lambda source: source.pushed_at):
            if not self._push_budget.try_consume():
                break
            source.pushed_at = monotonic()
            with _defer_to_next_poll():
                await self._send_new_posts(source, partial(PostNewFrame, type="post.new"))
            with _defer_to_next_poll():
                await self._push_edits(source)
        for source in self._sources.values():
            if source.deleted_ids:
                await self._push_deletions(source)
            if source.status is not source.sent_status:
                await self._push_status(source)

    async def _send_new_posts(self, source: WatchedSource, create_frame: PageFrameFactory) -> None:
        has_more = source.has_new_messages and source.top_message_id > source.position.cursor
        source.has_new_messages = False
        first_cursor = source.position.cursor
        while has_more and source.credit > 0 and not source.is_unavailable:
            start = source.position
            try:
                page = await self._reader.read_page(
                    source.ref, start, source.top_message_id, source.credit
                )
            except TelegramError as error:
                if error.code is not ErrorCode.SOURCE_UNAVAILABLE:
                    raise
                source.record_status(build_unavailable_status(source.ref.chat_id))
                return
            source.position = page.end
            source.credit -= len(page.posts)
            has_more = page.has_more
            # An empty page is sent only to end a series whose previous page had `has_more`.
            if page.end.cursor > first_cursor:
                await self._transport.send(
                    create_frame(
                        chat_id=source.ref.chat_id,
                        after_cursor=start.cursor,
                        cursor=page.end.cursor,
                        posts=page.posts,
                        has_more=has_more,
                    )
                )
            if page.has_incomplete_album:
                delay = self._reader.album_delay.total_seconds()
                asyncio.get_running_loop().call_later(delay, self._recheck_source, source)

    def _recheck_source(self, source: WatchedSource) -> None:
        source.has_new_messages = True
        self._has_changes.set()

    async def _push_deletions(self, source: WatchedSource) -> None:
        message_ids = sorted(source.select_sent_ids(source.deleted_ids))
        source.deleted_ids = frozenset()
        if message_ids:
            await self._transport.send(
                PostDeletedFrame(
                    type="post.deleted", chat_id=source.ref.chat_id, message_ids=message_ids
                )
            )

    async def _push_edits(self, source: WatchedSource) -> None:
        message_ids = source.select_sent_ids(source.edited_ids)
        source.edited_ids = frozenset()
        for post in await self._reader.get_containing_posts(source.ref, message_ids):
            await self._transport.send(PostEditedFrame(type="post.edited", post=post))

    async def _push_status(self, source: WatchedSource) -> None:
        status, previous_status = source.status, source.sent_status
        source.sent_status = status
        if status and status != previous_status:
            await self._transport.send(SourceStatusFrame(type="source.status", status=status))


@contextmanager
def _defer_to_next_poll(codes: Set[ErrorCode] = RECOVERABLE_CODES) -> Iterator[None]:
    """Ignore a failure in `codes`: the next poll finds the same posts, and a changed revision."""
    try:
        yield
    except TelegramError as error:
        if error.code not in codes:
            raise
        logger.info("stream.push_deferred", error=error.code.value, rpc_name=error.rpc_name)
