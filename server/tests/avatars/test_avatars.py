from base64 import b64encode
from unittest.mock import AsyncMock, Mock

import pytest
from telethon import errors, functions, types

from earshot.telegram.connection import TelegramConnection
from earshot.telegram.errors import TelegramError
from tests.support.sockets import build_refusal
from tests.support.waiting import TIMEOUT_SECONDS

JPEG = b"\xff\xd8\xff an avatar"
RESULT = {"type": "avatar.result", "jpegBase64": b64encode(JPEG).decode()}


@pytest.fixture
def chat(account):
    return account.add_chat("Members", avatar=JPEG)


async def get_avatar(socket, source, photo_id):
    return await socket.request("avatar.get", source=source, photoId=str(photo_id))


async def test_avatar_is_downloaded_once_for_all_connections(server, socket, account, chat):
    first = await get_avatar(socket, socket.get_ref(chat), chat.photo_id)
    later_socket = await server.connect(account, socket.token)
    second = await get_avatar(later_socket, socket.get_ref(chat), chat.photo_id)

    assert first == second == RESULT
    assert len(account.get_requests(functions.upload.GetFileRequest)) == 1


async def test_replaced_photo_has_no_avatar(socket, chat):
    assert (await get_avatar(socket, socket.get_ref(chat), -1))["jpegBase64"] is None


async def test_account_cannot_read_the_cached_avatar_of_another(server, simulator, socket, chat):
    await get_avatar(socket, socket.get_ref(chat), chat.photo_id)
    other_socket = await server.connect(simulator.create_account("noChats"))

    reply = await get_avatar(other_socket, socket.get_ref(chat), chat.photo_id)

    assert reply == build_refusal("sourceUnavailable")


async def test_sign_out_deletes_the_accounts_avatars(start_server, account, chat, tmp_path):
    socket = await (await start_server(avatar_directory=tmp_path)).connect(account)
    await get_avatar(socket, socket.get_ref(chat), chat.photo_id)
    [path] = tmp_path.glob("*/*.jpg")

    await socket.request("signout", token=socket.token)

    assert not path.parent.exists()


async def test_avatar_is_served_when_the_cache_cannot_be_written(
    start_server, account, chat, tmp_path
):
    (tmp_path / "file").touch()
    socket = await (await start_server(avatar_directory=tmp_path / "file")).connect(account)

    assert await get_avatar(socket, socket.get_ref(chat), chat.photo_id) == RESULT


async def test_key_error_from_the_media_data_centre_signs_nobody_out(socket, account, chat):
    account.inject_error(functions.upload.GetFileRequest, "AUTH_KEY_UNREGISTERED")

    first, second = [
        await get_avatar(socket, socket.get_ref(chat), chat.photo_id) for _ in range(2)
    ]

    assert [first, second] == [build_refusal("telegramUnavailable"), RESULT]


async def test_no_download_starts_during_a_flood_wait():
    download_file = AsyncMock(side_effect=errors.FloodWaitError(request=None, capture=600))
    telegram = TelegramConnection(Mock(download_file=download_file), TIMEOUT_SECONDS)
    location = types.InputPeerPhotoFileLocation(types.InputPeerChat(1), photo_id=1)

    for _ in range(2):
        with pytest.raises(TelegramError, match="floodWait"):
            await telegram.download_photo(location)

    assert download_file.call_count == 1
