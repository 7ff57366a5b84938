"""Records Telegram's updates on the watched sources.

Telegram does not guarantee updates, so each is only a trigger for what polling would also find.
"""

from collections.abc import Mapping
from typing import Any

from telethon import types

from earshot.stream.watched_source import WatchedSource
from earshot.telegram.peers import get_marked_id, is_channel


def record_update(sources: Mapping[int, WatchedSource], update: Any) -> bool:
    """Return whether `update` concerns one of `sources`."""
    if isinstance(update, types.UpdateDeleteMessages):
        # This update names no chat. An id belongs to one basic group or private chat only.
        groups = [source for source in sources.values() if not is_channel(source.ref)]
        for group in groups:
            group.deleted_ids |= set(update.messages)
        return bool(groups)

    peer = _get_peer(update)
    source = sources.get(get_marked_id(peer)) if peer else None
    if source is None:
        return False
    match update:
        case types.UpdateNewMessage() | types.UpdateNewChannelMessage():
            _record_new_message(source, update.message.id)
            action = getattr(update.message, "action", None)
            source.is_status_stale |= isinstance(action, types.MessageActionChatMigrateTo)
        case types.UpdateShortChatMessage():
            _record_new_message(source, update.id)
        case types.UpdateEditMessage() | types.UpdateEditChannelMessage():
            _record_edit(source, update.message)
        case types.UpdateDeleteChannelMessages():
            source.deleted_ids |= set(update.messages)
        case types.UpdateReadHistoryInbox() | types.UpdateReadChannelInbox():
            _record_read_marker(source, update.max_id, update.still_unread_count)
        case _:
            source.is_status_stale = True
    return True


def _get_peer(update: Any) -> Any:
    """Return the chat of an update that the watcher uses, and None for any other."""
    match update:
        case (
            types.UpdateNewMessage()
            | types.UpdateNewChannelMessage()
            | types.UpdateEditMessage()
            | types.UpdateEditChannelMessage()
        ):
            return update.message.peer_id
        case (
            types.UpdateDeleteChannelMessages()
            | types.UpdateReadChannelInbox()
            | types.UpdateChannel()
            | types.UpdateChannelTooLong()
        ):
            return types.PeerChannel(update.channel_id)
        case types.UpdateShortChatMessage() | types.UpdateChat():
            return types.PeerChat(update.chat_id)
        case types.UpdateReadHistoryInbox() if update.top_msg_id is None:
            return update.peer
    return None


def _record_new_message(source: WatchedSource, message_id: int) -> None:
    # Without credit, a status announces the first waiting message, and polls count the rest.
    if source.credit <= 0 and source.top_message_id <= source.position.cursor:
        source.is_status_stale = True
    source.record_message(message_id)


def _record_edit(source: WatchedSource, message: Any) -> None:
    # A reaction also arrives as an edit, with `edit_hide` set or with no edit date.
    if message.edit_date and not message.edit_hide:
        source.edited_ids |= {message.id}


def _record_read_marker(source: WatchedSource, max_id: int, unread: int) -> None:
    if source.status and source.status.is_available and max_id >= source.status.read_message_id:
        changes = {"read_message_id": max_id, "unread": unread}
        source.status = source.status.model_copy(update=changes)
