"""Message history and read markers."""

import bisect
from typing import Any

from telethon.tl import functions, types

from dev.simulator.chat import Chat, StoredMessage, build_senders
from dev.simulator.errors import SimulatedRpcError
from dev.simulator.handlers.peers import build_entities, resolve_chat
from dev.simulator.session import Connection

_MAX_PAGE_SIZE = 100


def _build_page(connection: Connection, chat: Chat, messages: list[StoredMessage]) -> Any:
    fields: dict[str, Any] = {
        "count": len(chat.messages),
        "messages": [chat.build_message(message) for message in messages],
        "topics": [],
        "chats": build_entities(connection, [chat]),
        "users": build_senders(messages),
    }
    if chat.is_channel:
        return types.messages.ChannelMessages(pts=chat.update_log.pts, **fields)
    return types.messages.MessagesSlice(**fields)


def _count_messages_before_offset(chat: Chat, request: Any) -> int:
    if request.offset_id:
        return chat.count_messages_up_to(request.offset_id - 1)
    if request.offset_date and request.offset_date.timestamp():
        return bisect.bisect_left(
            chat.messages, request.offset_date, key=lambda message: message.date
        )
    return len(chat.messages)


def get_history(connection: Connection, request: Any) -> Any:
    """Return a window of the history, newest first: https://core.telegram.org/api/offsets."""
    chat = resolve_chat(connection, request.peer)
    end_index = _count_messages_before_offset(chat, request) - request.add_offset
    start_index = end_index - min(request.limit, _MAX_PAGE_SIZE)
    window = [
        message
        for message in chat.messages[max(start_index, 0) : max(end_index, 0)]
        if message.id > request.min_id and (not request.max_id or message.id < request.max_id)
    ]
    # A short page keeps the messages that are nearest to the offset.
    page_size = chat.account.max_page_size
    window = window[:page_size] if request.add_offset < 0 else window[-page_size:]
    return _build_page(connection, chat, window[::-1])


def get_channel_messages(connection: Connection, request: Any) -> Any:
    chat = resolve_chat(connection, request.channel)
    messages = {reference.id: chat.get_message(reference.id) for reference in request.id}
    page = _build_page(connection, chat, [message for message in messages.values() if message])
    found = {message.id: message for message in page.messages}
    page.messages = [
        found.get(message_id) or types.MessageEmpty(message_id, chat.peer)
        for message_id in messages
    ]
    return page


def get_group_messages(connection: Connection, request: Any) -> types.messages.Messages:
    groups = connection.session.get_authorized_account().get_basic_groups()
    matches = [
        (group, message)
        for group in groups
        for reference in request.id
        if (message := group.get_message(reference.id))
    ]
    found = {message.id: group.build_message(message) for group, message in matches}
    return types.messages.Messages(
        messages=[
            found.get(reference.id) or types.MessageEmpty(reference.id, None)
            for reference in request.id
        ],
        topics=[],
        chats=build_entities(connection, [group for group, _ in matches]),
        users=build_senders([message for _, message in matches]),
    )


def get_rich_message(connection: Connection, request: Any) -> Any:
    chat = resolve_chat(connection, request.peer)
    message = chat.get_message(request.id)
    if message is None or message.whole_rich_message is None:
        raise SimulatedRpcError("MESSAGE_ID_INVALID")
    page = _build_page(connection, chat, [message])
    page.messages[0].rich_message = message.whole_rich_message
    return page


def _advance_read_marker(chat: Chat, max_id: int) -> None:
    """A `max_id` of 0 means no upper bound."""
    chat.read_inbox_max_id = max(chat.read_inbox_max_id, max_id or chat.last_message_id)


def read_channel_history(connection: Connection, request: Any) -> bool:
    _advance_read_marker(resolve_chat(connection, request.channel), request.max_id)
    return True


def read_group_history(connection: Connection, request: Any) -> types.messages.AffectedMessages:
    chat = resolve_chat(connection, request.peer)
    _advance_read_marker(chat, request.max_id)
    return types.messages.AffectedMessages(chat.update_log.pts, pts_count=0)


HANDLERS = {
    functions.messages.GetHistoryRequest: get_history,
    functions.channels.GetMessagesRequest: get_channel_messages,
    functions.messages.GetMessagesRequest: get_group_messages,
    functions.messages.GetRichMessageRequest: get_rich_message,
    functions.channels.ReadHistoryRequest: read_channel_history,
    functions.messages.ReadHistoryRequest: read_group_history,
}
