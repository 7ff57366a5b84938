"""Telegram's chat and user objects."""

from collections.abc import Iterable
from itertools import chain
from typing import Any

from telethon import types, utils

from earshot.sources.schemas import Platform, SourceRef

# Chats and users by marked id.
Entities = dict[int, Any]

ENTITY_TYPES = (types.User, types.Chat, types.Channel)
# This reason does not block content. Clients blur its media, which the phone never shows.
SENSITIVE_REASON = "sensitive"


def is_channel(source: SourceRef) -> bool:
    """True for a supergroup too: the API treats it as a channel."""
    return utils.resolve_id(source.chat_id)[1] is types.PeerChannel


def to_input_peer(source: SourceRef) -> types.InputPeerChannel | types.InputPeerChat:
    bare_id = utils.resolve_id(source.chat_id)[0]
    if is_channel(source):
        return types.InputPeerChannel(bare_id, source.access_hash or 0)
    return types.InputPeerChat(bare_id)


def to_input_channel(source: SourceRef) -> types.InputChannel:
    return types.InputChannel(utils.resolve_id(source.chat_id)[0], source.access_hash or 0)


def get_marked_id(peer: Any) -> int:
    return int(utils.get_peer_id(peer))


def index_entities(reply: Any) -> Entities:
    """Index the accessible chats and users that come with a reply."""
    return {
        get_marked_id(entity): entity
        for entity in chain(reply.chats, reply.users)
        if isinstance(entity, ENTITY_TYPES)
    }


def is_restricted(reasons: Iterable[types.RestrictionReason] | None, platform: Platform) -> bool:
    return any(
        reason.reason != SENSITIVE_REASON and {"all", platform} & set(reason.platform.split("-"))
        for reason in reasons or ()
    )
