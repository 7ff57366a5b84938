"""Fetches the statuses of many sources in one request."""

from collections.abc import Sequence
from typing import Any

from telethon import functions, types

from earshot.errors import ErrorCode
from earshot.sources.chats import get_migration_target, is_source
from earshot.sources.schemas import Platform, SourceRef, SourceStatus
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.errors import TelegramError
from earshot.telegram.peers import get_marked_id, index_entities, to_input_peer

MAX_PEERS_PER_REQUEST = 100


async def fetch_statuses(
    telegram: TelegramConnection, sources: Sequence[SourceRef], platform: Platform
) -> list[SourceStatus]:
    """Return one status for each of `sources`, in the same order."""
    statuses = []
    for start in range(0, len(sources), MAX_PEERS_PER_REQUEST):
        batch = sources[start : start + MAX_PEERS_PER_REQUEST]
        statuses += await _fetch_batch(telegram, batch, platform)
    return statuses


def build_unavailable_status(chat_id: int, migrated_to: SourceRef | None = None) -> SourceStatus:
    return SourceStatus(
        chat_id=chat_id,
        is_available=False,
        migrated_to=migrated_to,
        unread=0,
        read_message_id=0,
        top_message_id=0,
        revision=None,
    )


async def _fetch_batch(
    telegram: TelegramConnection, sources: Sequence[SourceRef], platform: Platform
) -> list[SourceStatus]:
    request = functions.messages.GetPeerDialogsRequest(
        [types.InputDialogPeer(to_input_peer(source)) for source in sources]
    )
    try:
        reply = await telegram.invoke(request)
    except TelegramError as error:
        if error.code is not ErrorCode.SOURCE_UNAVAILABLE:
            raise
        if len(sources) == 1:
            return [build_unavailable_status(sources[0].chat_id)]
        # One inaccessible peer fails the whole request, so bisect.
        middle = len(sources) // 2
        first_half = await _fetch_batch(telegram, sources[:middle], platform)
        return first_half + await _fetch_batch(telegram, sources[middle:], platform)
    dialogs = {get_marked_id(d.peer): d for d in reply.dialogs if isinstance(d, types.Dialog)}
    chats = index_entities(reply)
    return [
        _to_status(source.chat_id, dialogs.get(source.chat_id), chats.get(source.chat_id), platform)
        for source in sources
    ]


def _to_status(
    chat_id: int, dialog: types.Dialog | None, chat: Any, platform: Platform
) -> SourceStatus:
    if dialog is None or not is_source(chat, platform):
        return build_unavailable_status(chat_id, get_migration_target(chat))
    return SourceStatus(
        chat_id=chat_id,
        is_available=True,
        migrated_to=None,
        unread=dialog.unread_count,
        read_message_id=dialog.read_inbox_max_id,
        top_message_id=dialog.top_message,
        revision=dialog.pts,
    )
