"""Reads the posts of an account's sources."""

from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from earshot.posts.albums import MAX_ALBUM_SIZE, split_complete_runs
from earshot.posts.conversion import build_posts
from earshot.posts.messages import (
    MessageBatch,
    complete_rich_messages,
    fetch_history,
    fetch_messages,
)
from earshot.posts.schemas import Post
from earshot.sources.schemas import Platform, SourceRef
from earshot.telegram.connection import TelegramConnection


@dataclass(frozen=True, slots=True)
class Position:
    """A cursor, and the last album before it."""

    cursor: int
    album_id: int | None = None


@dataclass(frozen=True, slots=True)
class HistoryPage:
    posts: list[Post]
    end: Position
    has_more: bool
    # An album follows the page, and is withheld because more of its members may arrive.
    has_incomplete_album: bool


@dataclass(frozen=True, slots=True)
class PostReader:
    telegram: TelegramConnection
    platform: Platform
    album_delay: timedelta

    async def get_posts(self, source: SourceRef, message_ids: Iterable[int]) -> list[Post]:
        batch = await fetch_messages(self.telegram, source, message_ids)
        await complete_rich_messages(self.telegram, source, batch.messages)
        return build_posts(batch.messages, batch.entities, self.platform)

    async def get_containing_posts(self, source: SourceRef, message_ids: Set[int]) -> list[Post]:
        """Return the whole post of each message, with the other members of its album."""
        offsets = range(1 - MAX_ALBUM_SIZE, MAX_ALBUM_SIZE)
        nearby_ids = {
            max(message_id + offset, 1) for message_id in message_ids for offset in offsets
        }
        return [
            post
            for post in await self.get_posts(source, nearby_ids)
            if not message_ids.isdisjoint(range(post.message_id, post.last_message_id + 1))
        ]

    async def read_page(
        self, source: SourceRef, start: Position, top_message_id: int, limit: int
    ) -> HistoryPage:
        """Return the posts after `start`: at most `limit`, unless the last ones interleave."""
        batch, runs, is_at_end = await self._fetch_runs(source, start.cursor, top_message_id)
        posts: list[Post] = []
        end = start
        run_count = 0
        for run in runs:
            if len(posts) >= limit:
                break
            # A member that arrives after its album was sent matters only if it has a caption.
            messages = [m for m in run if m.message or not _is_member(m, start.album_id)]
            await complete_rich_messages(self.telegram, source, messages)
            posts += build_posts(messages, batch.entities, self.platform)
            album_ids = (message.grouped_id for message in reversed(run) if message.grouped_id)
            end = Position(run[-1].id, next(album_ids, end.album_id))
            run_count += 1
        has_more = run_count < len(runs) or not is_at_end
        has_withheld_messages = bool(batch.messages) and end.cursor < batch.messages[-1].id
        return HistoryPage(
            posts, end, has_more, has_incomplete_album=has_withheld_messages and not has_more
        )

    async def _fetch_runs(
        self, source: SourceRef, cursor: int, top_message_id: int
    ) -> tuple[MessageBatch, list[Sequence[Any]], bool]:
        """Fetch until there is a complete run or the history ends; the flag reports the latter."""
        batch = MessageBatch()
        while True:
            page = await fetch_history(self.telegram, source, cursor)
            batch.extend(page)
            is_at_end = not page.messages or page.messages[-1].id >= top_message_id
            known_until = datetime.now(UTC) if is_at_end else page.messages[-1].date
            runs = split_complete_runs(batch.messages, known_until, self.album_delay)
            if runs or is_at_end:
                return batch, runs, is_at_end
            cursor = page.messages[-1].id


def _is_member(message: Any, album_id: int | None) -> bool:
    return album_id is not None and message.grouped_id == album_id
