"""Reactions and their limits."""

from datetime import UTC, datetime
from typing import Any

from telethon.tl import functions, types

from dev.simulator.chat import Chat, StoredMessage, build_reactions
from dev.simulator.errors import SimulatedRpcError
from dev.simulator.handlers.peers import build_entities, resolve_chat
from dev.simulator.session import Connection

_DEFAULT_REACTION_LIMIT = 1
_PREMIUM_REACTION_LIMIT = 3


def _build_updates(connection: Connection, chat: Chat, messages: list[StoredMessage]) -> Any:
    updates: list[Any] = [
        types.UpdateMessageReactions(chat.peer, message.id, build_reactions(message, is_min=False))
        for message in messages
    ]
    return types.Updates(updates, [], build_entities(connection, [chat]), datetime.now(UTC), seq=0)


def send_reaction(connection: Connection, request: Any) -> Any:
    """The request replaces the user's whole list of reactions on the message."""
    chat = resolve_chat(connection, request.peer)
    message = chat.get_message(request.msg_id)
    emojis = [reaction.emoticon for reaction in request.reaction or []]
    limit = _PREMIUM_REACTION_LIMIT if chat.account.is_premium else _DEFAULT_REACTION_LIMIT
    if message is None:
        raise SimulatedRpcError("MESSAGE_ID_INVALID")
    if album_id := message.fields.get("grouped_id"):
        # An album's reactions are on its first remaining member.
        message = next(m for m in chat.messages if m.fields.get("grouped_id") == album_id)
    if not chat.allows_reactions:
        raise SimulatedRpcError("REACTION_INVALID")
    if len(emojis) > limit:
        raise SimulatedRpcError("REACTIONS_TOO_MANY")
    if emojis == message.own_reactions:
        raise SimulatedRpcError("MESSAGE_NOT_MODIFIED")
    message.own_reactions = emojis
    return _build_updates(connection, chat, [message])


def get_reactions(connection: Connection, request: Any) -> Any:
    chat = resolve_chat(connection, request.peer)
    messages = [message for message in map(chat.get_message, request.id) if message]
    return _build_updates(connection, chat, messages)


HANDLERS = {
    functions.messages.SendReactionRequest: send_reaction,
    functions.messages.GetMessagesReactionsRequest: get_reactions,
}
