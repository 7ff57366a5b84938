"""Resolves the peers that requests name."""

from typing import Any

from telethon import utils

from dev.simulator.chat import Chat
from dev.simulator.errors import SimulatedRpcError
from dev.simulator.session import Connection


def resolve_chat(connection: Connection, peer: Any) -> Chat:
    """Return the chat of an `InputPeer` or `InputChannel`, after Telegram's access checks."""
    chat = connection.session.get_authorized_account().chats.get(utils.get_peer_id(peer))
    if not hasattr(peer, "channel_id"):
        if chat is None:
            raise SimulatedRpcError("PEER_ID_INVALID")
    elif chat is None or peer.access_hash != chat.get_access_hash(connection.session):
        raise SimulatedRpcError("CHANNEL_INVALID")
    elif not chat.is_accessible:
        raise SimulatedRpcError("CHANNEL_PRIVATE")
    return chat


def build_entities(connection: Connection, chats: list[Chat]) -> list[Any]:
    """Return the entities of `chats`, and of the supergroups that they migrated to."""
    supergroups = [chat.migrated_to for chat in chats if chat.migrated_to]
    return [chat.build_entity(connection.session) for chat in dict.fromkeys(chats + supergroups)]
