"""The chat list."""

from typing import Any

from telethon import utils
from telethon.tl import functions, types

from dev.simulator.chat import CREATION_DATE, Chat, build_senders
from dev.simulator.errors import SimulatedRpcError
from dev.simulator.handlers.peers import build_entities, resolve_chat
from dev.simulator.handlers.updates import get_state
from dev.simulator.session import Connection

_MAX_DIALOG_COUNT = 100
_COMMUNITY_ID = 900_001


def _build_min_channels(connection: Connection, chats: list[Chat]) -> list[types.Channel]:
    """Return the channels outside `chats` that their top messages were forwarded from."""
    account = connection.session.get_authorized_account()
    headers = [chat.messages[-1].fields.get("fwd_from") for chat in chats]
    origins = [
        account.chats.get(utils.get_peer_id(header.from_id))
        for header in headers
        if header and isinstance(header.from_id, types.PeerChannel)
    ]
    return [
        types.Channel(
            chat.bare_id, chat.title, types.ChatPhotoEmpty(), CREATION_DATE, min=True, access_hash=1
        )
        for chat in origins
        if chat and chat not in chats
    ]


def _build_dialog_fields(connection: Connection, chats: list[Chat]) -> dict[str, Any]:
    chats_with_messages = [chat for chat in chats if chat.messages]
    return {
        "dialogs": [chat.build_dialog() for chat in chats],
        "messages": [chat.build_message(chat.messages[-1]) for chat in chats_with_messages],
        "chats": build_entities(connection, chats)
        + _build_min_channels(connection, chats_with_messages),
        "users": build_senders([chat.messages[-1] for chat in chats_with_messages]),
    }


def _get_sort_key(chat: Chat) -> tuple[int, int, int]:
    if not chat.messages:
        return int(CREATION_DATE.timestamp()), 0, chat.chat_id
    return int(chat.messages[-1].date.timestamp()), chat.messages[-1].id, chat.chat_id


def get_dialogs(connection: Connection, request: Any) -> Any:
    account = connection.session.get_authorized_account()
    chats = sorted(account.chats.values(), key=_get_sort_key, reverse=True)
    is_first_page = isinstance(request.offset_peer, types.InputPeerEmpty)
    if not is_first_page:
        offset = (
            int(request.offset_date.timestamp()),
            request.offset_id,
            utils.get_peer_id(request.offset_peer),
        )
        chats = [chat for chat in chats if _get_sort_key(chat) < offset]
    page = chats[: min(request.limit, _MAX_DIALOG_COUNT)]
    fields = _build_dialog_fields(connection, page)
    if is_first_page and account.has_community:
        fields["dialogs"].insert(
            0, types.DialogCommunity(_COMMUNITY_ID, types.PeerNotifySettings())
        )
        fields["chats"].append(
            types.Community(
                _COMMUNITY_ID, "Newsroom", types.ChatPhotoEmpty(), CREATION_DATE, access_hash=1
            )
        )
    if len(page) == len(account.chats):
        return types.messages.Dialogs(**fields)
    return types.messages.DialogsSlice(len(account.chats), **fields)


def get_peer_dialogs(connection: Connection, request: Any) -> types.messages.PeerDialogs:
    """One inaccessible peer fails the whole request."""
    if not 1 <= len(request.peers) <= _MAX_DIALOG_COUNT:
        raise SimulatedRpcError("PEER_ID_INVALID")
    chats = [resolve_chat(connection, dialog_peer.peer) for dialog_peer in request.peers]
    return types.messages.PeerDialogs(
        state=get_state(connection, request), **_build_dialog_fields(connection, chats)
    )


HANDLERS = {
    functions.messages.GetDialogsRequest: get_dialogs,
    functions.messages.GetPeerDialogsRequest: get_peer_dialogs,
}
