"""Requests for a source's messages."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any

from telethon import functions, types
from telethon.tl.tlobject import TLRequest

from earshot.errors import ErrorCode
from earshot.sources.schemas import SourceRef
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.errors import TelegramError
from earshot.telegram.peers import (
    Entities,
    get_marked_id,
    index_entities,
    is_channel,
    to_input_channel,
    to_input_peer,
)

PAGE_SIZE = 100
# Before Telegram's first message. A date travels as an int32, in which 0 means "no date".
EARLIEST_DATE = datetime(2013, 1, 1, tzinfo=UTC)


@dataclass(slots=True)
class MessageBatch:
    """Messages of one source, oldest first, and the chats and users that they refer to."""

    messages: list[Any] = field(default_factory=list)
    entities: Entities = field(default_factory=dict)

    def extend(self, other: "MessageBatch") -> None:
        self.messages += other.messages
        self.entities |= other.entities


async def fetch_history(
    telegram: TelegramConnection, source: SourceRef, cursor: int
) -> MessageBatch:
    """Return the messages that follow `cursor`. A short page is not the end of the history."""
    request = _build_history_request(source, PAGE_SIZE, offset_id=cursor + 1, add_offset=-PAGE_SIZE)
    batch = await _fetch_batch(telegram, source, request)
    batch.messages = [message for message in batch.messages if message.id > cursor]
    return batch


async def fetch_messages(
    telegram: TelegramConnection, source: SourceRef, message_ids: Iterable[int]
) -> MessageBatch:
    """Return those of `message_ids` that exist in `source`."""
    ids: list[Any] = [types.InputMessageID(message_id) for message_id in sorted(set(message_ids))]
    batch = MessageBatch()
    for start in range(0, len(ids), PAGE_SIZE):
        page_ids = ids[start : start + PAGE_SIZE]
        request = (
            functions.channels.GetMessagesRequest(to_input_channel(source), page_ids)
            if is_channel(source)
            else functions.messages.GetMessagesRequest(page_ids)
        )
        batch.extend(await _fetch_batch(telegram, source, request))
    return batch


async def find_cursor(telegram: TelegramConnection, source: SourceRef, since: datetime) -> int:
    """Return the id of the last message before `since`, or 0."""
    offset_date = max(since, EARLIEST_DATE) if since < datetime.now(UTC) else None
    request = _build_history_request(source, limit=1, offset_date=offset_date)
    batch = await _fetch_batch(telegram, source, request)
    return int(batch.messages[-1].id) if batch.messages else 0


async def complete_rich_messages(
    telegram: TelegramConnection, source: SourceRef, messages: Iterable[Any]
) -> None:
    """Replace each truncated rich message's content with the whole, in place."""
    for message in messages:
        if not (message.rich_message and message.rich_message.part):
            continue
        request = functions.messages.GetRichMessageRequest(to_input_peer(source), message.id)
        try:
            batch = await _fetch_batch(telegram, source, request)
        except TelegramError as error:
            # A permanent refusal must not block the source: the first part is still a post.
            if error.code is ErrorCode.INVALID_REQUEST:
                continue
            raise
        for whole in batch.messages:
            message.rich_message = whole.rich_message or message.rich_message


def _build_history_request(
    source: SourceRef,
    limit: int,
    offset_id: int = 0,
    add_offset: int = 0,
    offset_date: datetime | None = None,
) -> TLRequest:
    return functions.messages.GetHistoryRequest(
        to_input_peer(source), offset_id, offset_date, add_offset, limit, max_id=0, min_id=0, hash=0
    )


async def _fetch_batch(
    telegram: TelegramConnection, source: SourceRef, request: TLRequest
) -> MessageBatch:
    reply = await telegram.invoke(request)
    # Basic groups share their message ids with private chats, which must never reach the phone.
    messages = [
        message
        for message in reply.messages
        if not isinstance(message, types.MessageEmpty)
        and get_marked_id(message.peer_id) == source.chat_id
    ]
    return MessageBatch(sorted(messages, key=lambda message: message.id), index_entities(reply))
