"""Chat details, avatars and sponsored messages."""

from typing import Any

from telethon.tl import functions, types

from dev.simulator.errors import SimulatedRpcError
from dev.simulator.handlers.peers import build_entities, resolve_chat
from dev.simulator.session import Connection


def get_channels(connection: Connection, request: Any) -> types.messages.Chats:
    chats = [resolve_chat(connection, channel) for channel in request.id]
    return types.messages.Chats(build_entities(connection, chats))


def get_groups(connection: Connection, request: Any) -> types.messages.Chats:
    chats = [resolve_chat(connection, types.InputPeerChat(chat_id)) for chat_id in request.id]
    return types.messages.Chats(build_entities(connection, chats))


def get_file(connection: Connection, request: Any) -> types.upload.File:
    chat = resolve_chat(connection, request.location.peer)
    if chat.avatar is None or request.location.photo_id != chat.photo_id:
        raise SimulatedRpcError("FILE_ID_INVALID")
    content = chat.avatar[request.offset : request.offset + request.limit]
    return types.upload.File(types.storage.FileJpeg(), mtime=0, bytes=content)


def get_sponsored_messages(connection: Connection, request: Any) -> Any:
    chat = resolve_chat(connection, request.peer)
    if chat.sponsored_message is None:
        return types.messages.SponsoredMessagesEmpty()
    return types.messages.SponsoredMessages([chat.sponsored_message], [], [])


def view_sponsored_message(connection: Connection, request: Any) -> bool:
    connection.session.get_authorized_account().sponsored_views.append(request.random_id)
    return True


def click_sponsored_message(connection: Connection, request: Any) -> bool:
    connection.session.get_authorized_account().sponsored_clicks.append(request.random_id)
    return True


HANDLERS = {
    functions.channels.GetChannelsRequest: get_channels,
    functions.messages.GetChatsRequest: get_groups,
    functions.upload.GetFileRequest: get_file,
    functions.messages.GetSponsoredMessagesRequest: get_sponsored_messages,
    functions.messages.ViewSponsoredMessageRequest: view_sponsored_message,
    functions.messages.ClickSponsoredMessageRequest: click_sponsored_message,
}
