import pytest
from telethon import functions

from tests.support.chats import add_channels

GET_PEER_DIALOGS = functions.messages.GetPeerDialogsRequest
# The requests of Telethon's own `connect`.
HANDSHAKE = [
    functions.help.GetConfigRequest,
    functions.users.GetUsersRequest,
    functions.updates.GetStateRequest,
    functions.updates.GetDifferenceRequest,
]


async def test_status_has_the_read_state_and_the_revision(socket, channel):
    channel.publish("Read")
    channel.publish("Unread")
    channel.read_inbox_max_id = 1

    assert (await socket.watch(channel, limit=0))["statuses"] == [
        {
            "chatId": channel.chat_id,
            "isAvailable": True,
            "migratedTo": None,
            "unread": 1,
            "readMessageId": 1,
            "topMessageId": 2,
            "revision": channel.update_log.pts,
        }
    ]


async def test_50_unchanged_sources_cost_two_requests_from_socket_open(server, account):
    chats = add_channels(account, 50)
    token = await server.sign_in(account)
    account.request_log.clear()

    await (await server.connect(account, token)).watch(*chats, cursor=1)

    assert [type(request) for request in account.get_requests()] == [
        *HANDSHAKE,
        functions.users.GetUsersRequest,
        GET_PEER_DIALOGS,
    ]


async def test_sources_are_checked_a_hundred_at_a_time(socket, account):
    statuses = (await socket.watch(*add_channels(account, 250), cursor=1))["statuses"]

    assert [status["isAvailable"] for status in statuses] == [True] * 250
    assert len(account.get_requests(GET_PEER_DIALOGS)) == 3


async def test_inaccessible_source_does_not_affect_the_others(socket, account):
    chats = add_channels(account, 5)
    chats[3].is_accessible = False

    reply = await socket.watch(*chats)

    assert [status["isAvailable"] for status in reply["statuses"]] == [True] * 3 + [False, True]
    assert len(reply["batches"]) == 4


async def test_inaccessible_source_is_searched_for_only_once(socket, account):
    chats = add_channels(account, 8)
    chats[3].is_accessible = False
    await socket.watch(*chats, cursor=1)
    account.request_log.clear()

    await socket.watch(*chats, cursor=1)

    assert len(account.get_requests()) == 1


@pytest.mark.parametrize("access_hash", ["1", None])
async def test_source_with_a_wrong_access_hash_is_unavailable(socket, channel, access_hash):
    source = {"chatId": channel.chat_id, "accessHash": access_hash, "cursor": 0, "limit": 1}

    reply = await socket.request("posts.fetch", sources=[source])

    assert reply["statuses"][0]["isAvailable"] is False


async def test_source_is_available_again_with_a_corrected_access_hash(socket, channel):
    source = {"chatId": channel.chat_id, "accessHash": "1", "cursor": 0, "limit": 1}
    await socket.request("posts.fetch", sources=[source])

    assert (await socket.watch(channel))["statuses"][0]["isAvailable"] is True


async def test_migrated_group_points_to_its_supergroup(socket, account, group):
    supergroup = account.migrate_group(group)

    [status] = (await socket.watch(group))["statuses"]

    assert (status["isAvailable"], status["migratedTo"]) == (False, socket.get_ref(supergroup))


async def test_no_sources_cost_no_request(socket, account):
    assert (await socket.watch())["statuses"] == []
    assert account.get_requests(GET_PEER_DIALOGS) == []
