"""Lists the account's sources."""

import asyncio
from typing import Any

from telethon import functions, types, utils

from earshot.sources.chats import get_migration_target, is_source
from earshot.sources.schemas import Platform, SourceInfo
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.errors import TelegramError
from earshot.telegram.peers import Entities, get_marked_id, index_entities

PAGE_SIZE = 100
MAX_FLOOD_WAIT_SECONDS = 60


async def list_sources(telegram: TelegramConnection, platform: Platform) -> list[SourceInfo]:
    """Return the groups and channels, archived ones included, in Telegram's order."""
    dialogs, chats = await _fetch_dialogs(telegram)
    previous_ids = {
        target.chat_id: chat_id
        for chat_id, chat in chats.items()
        if (target := get_migration_target(chat))
    }
    return [
        _to_source_info(dialog, chats[chat_id], previous_ids.get(chat_id))
        for chat_id, dialog in dialogs.items()
        if is_source(chats.get(chat_id), platform)
    ]


async def _fetch_dialogs(telegram: TelegramConnection) -> tuple[dict[int, types.Dialog], Entities]:
    # Telethon's iter_dialogs fails on an account with a Community, whose dialog has no peer.
    dialogs: dict[int, types.Dialog] = {}
    entities: Entities = {}
    reply = await telegram.invoke(
        functions.messages.GetDialogsRequest(None, 0, types.InputPeerEmpty(), PAGE_SIZE, hash=0)
    )
    while True:
        page = {get_marked_id(d.peer): d for d in reply.dialogs if isinstance(d, types.Dialog)}
        has_new_dialogs = not page.keys() <= dialogs.keys()
        dialogs |= page
        # A later page can hold a `min` copy of a listed chat, whose access hash is unusable.
        entities |= {
            chat_id: entity
            for chat_id, entity in index_entities(reply).items()
            if chat_id in page or chat_id not in entities
        }
        is_partial = isinstance(reply, types.messages.DialogsSlice) and has_new_dialogs
        request = _build_next_request(reply, page, entities) if is_partial else None
        if request is None:
            return dialogs, entities
        reply = await _fetch_later_page(telegram, request)


def _build_next_request(
    reply: Any, page: dict[int, types.Dialog], entities: Entities
) -> functions.messages.GetDialogsRequest | None:
    dates = {
        (get_marked_id(message.peer_id), message.id): message.date
        for message in reply.messages
        if not isinstance(message, types.MessageEmpty)
    }
    for chat_id, dialog in reversed(page.items()):
        date = dates.get((chat_id, dialog.top_message))
        if date and chat_id in entities:
            peer = utils.get_input_peer(entities[chat_id], check_hash=False)
            return functions.messages.GetDialogsRequest(
                date, dialog.top_message, peer, PAGE_SIZE, hash=0, exclude_pinned=True
            )
    return None


async def _fetch_later_page(
    telegram: TelegramConnection, request: functions.messages.GetDialogsRequest
) -> Any:
    """Sleep through a short flood wait, because a retry from the first page would hit it again."""
    try:
        return await telegram.invoke(request)
    except TelegramError as error:
        if error.retry_after is None or error.retry_after > MAX_FLOOD_WAIT_SECONDS:
            raise
        await asyncio.sleep(error.retry_after)
    return await telegram.invoke(request)


def _to_source_info(dialog: types.Dialog, chat: Any, previous_id: int | None) -> SourceInfo:
    return SourceInfo(
        chat_id=get_marked_id(chat),
        access_hash=getattr(chat, "access_hash", None),
        title=chat.title,
        kind="channel" if getattr(chat, "broadcast", False) else "group",
        unread=dialog.unread_count,
        read_message_id=dialog.read_inbox_max_id,
        top_message_id=dialog.top_message,
        photo_id=getattr(chat.photo, "photo_id", None),
        is_protected=bool(chat.noforwards),
        migrated_from_chat_id=previous_id,
    )
