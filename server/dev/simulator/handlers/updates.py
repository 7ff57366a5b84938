"""Update state and gap recovery."""

from datetime import UTC, datetime
from typing import Any

from telethon.tl import functions, types

from dev.simulator.chat import Chat, build_senders
from dev.simulator.handlers.peers import build_entities, resolve_chat
from dev.simulator.session import Connection

_NEW_MESSAGE_TYPES = (types.UpdateNewMessage, types.UpdateNewChannelMessage)


def get_state(connection: Connection, _request: Any) -> types.updates.State:
    pts = connection.session.get_authorized_account().update_log.pts
    return types.updates.State(pts, qts=0, date=datetime.now(UTC), seq=0, unread_count=0)


def _build_difference_fields(
    connection: Connection, chats: list[Chat], updates: list[Any]
) -> dict[str, Any]:
    recent_messages = [message for chat in chats for message in chat.messages[-len(updates) :]]
    return {
        "new_messages": [
            update.message for update in updates if isinstance(update, _NEW_MESSAGE_TYPES)
        ],
        "other_updates": [
            update for update in updates if not isinstance(update, _NEW_MESSAGE_TYPES)
        ],
        "chats": build_entities(connection, chats),
        "users": build_senders(recent_messages),
    }


def get_difference(connection: Connection, request: Any) -> Any:
    account = connection.session.get_authorized_account()
    updates = account.update_log.get_updates_after(request.pts)
    if not updates:
        return types.updates.DifferenceEmpty(datetime.now(UTC), seq=0)
    return types.updates.Difference(
        new_encrypted_messages=[],
        state=get_state(connection, request),
        **_build_difference_fields(connection, account.get_basic_groups(), updates),
    )


def get_channel_difference(connection: Connection, request: Any) -> Any:
    chat = resolve_chat(connection, request.channel)
    updates = chat.update_log.get_updates_after(request.pts)
    if not updates:
        return types.updates.ChannelDifferenceEmpty(chat.update_log.pts, final=True)
    return types.updates.ChannelDifference(
        chat.update_log.pts, final=True, **_build_difference_fields(connection, [chat], updates)
    )


HANDLERS = {
    functions.updates.GetStateRequest: get_state,
    functions.updates.GetDifferenceRequest: get_difference,
    functions.updates.GetChannelDifferenceRequest: get_channel_difference,
}
