"""Decides which of Telegram's chats are sources."""

from typing import Any

from telethon import types

from earshot.sources.schemas import Platform, SourceRef
from earshot.telegram.peers import get_marked_id, is_restricted


def is_source(entity: Any, platform: Platform) -> bool:
    """True for a group or channel that the account belongs to and that the phone may show."""
    if isinstance(entity, types.Chat):
        return not (entity.left or entity.deactivated or entity.migrated_to)
    if isinstance(entity, types.Channel):
        is_blocked = is_restricted(entity.restriction_reason, platform)
        return not (entity.left or entity.monoforum or is_blocked)
    return False


def get_migration_target(entity: Any) -> SourceRef | None:
    """Return the supergroup that a basic group has become."""
    target = getattr(entity, "migrated_to", None)
    if not isinstance(target, types.InputChannel):
        return None
    chat_id = get_marked_id(types.PeerChannel(target.channel_id))
    return SourceRef(chat_id=chat_id, access_hash=target.access_hash)
