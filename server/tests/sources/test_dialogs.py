from datetime import UTC, datetime, timedelta

import pytest
from telethon import functions, types

from tests.support.chats import add_channels
from tests.support.sockets import build_refusal, get_texts
from tests.support.waiting import wait_until

GET_DIALOGS = functions.messages.GetDialogsRequest


async def list_sources(socket):
    return (await socket.request("sources.list"))["sources"]


async def test_source_has_its_title_read_state_and_photo(socket, account):
    chat = account.add_chat("Members", avatar=b"jpeg", is_protected=True, read_inbox_max_id=1)
    for text in ("Read", "Unread", "Unread"):
        chat.publish(text)

    assert await list_sources(socket) == [
        {
            **socket.get_ref(chat),
            "title": "Members",
            "kind": "channel",
            "unread": 2,
            "readMessageId": 1,
            "topMessageId": 3,
            "photoId": str(chat.photo_id),
            "isProtected": True,
            "migratedFromChatId": None,
        }
    ]


async def test_only_a_broadcast_channel_has_the_kind_channel(socket, any_chat):
    [source] = await list_sources(socket)

    assert source["kind"] == ("channel" if any_chat.type == "channel" else "group")


async def test_account_without_chats_has_no_sources(socket):
    assert await list_sources(socket) == []


async def test_community_is_left_out(socket, account, channel):
    account.has_community = True

    assert [source["chatId"] for source in await list_sources(socket)] == [channel.chat_id]


@pytest.mark.parametrize(
    "fields",
    [
        {"is_accessible": False},
        {"entity_fields": {"left": True}},
        {"entity_fields": {"monoforum": True}},
    ],
)
async def test_chat_that_cannot_be_listened_to_is_left_out(socket, account, fields):
    account.add_chat("Hidden", **fields)

    assert await list_sources(socket) == []


@pytest.mark.parametrize(("platform", "source_count"), [("ios", 0), ("android", 1)])
async def test_restriction_applies_to_its_platform(server, account, platform, source_count):
    reasons = [types.RestrictionReason("ios", "terms", "Not available")]
    account.add_chat("News", entity_fields={"restricted": True, "restriction_reason": reasons})

    socket = await server.connect(account, platform=platform)

    assert len(await list_sources(socket)) == source_count


async def test_migrated_group_is_listed_once_as_its_supergroup(socket, account, group):
    supergroup = account.migrate_group(group)

    [source] = await list_sources(socket)

    assert (source["chatId"], source["migratedFromChatId"]) == (supergroup.chat_id, group.chat_id)


async def test_thousand_chats_are_listed_once_each(server, simulator):
    account = simulator.create_account("manyChats")

    sources = await list_sources(await server.connect(account))

    assert sorted(source["chatId"] for source in sources) == sorted(account.chats)


async def test_flood_wait_on_the_first_page_is_reported(socket, account):
    account.inject_error(GET_DIALOGS, "FLOOD_WAIT_30")

    assert await socket.request("sources.list") == build_refusal("floodWait", retryAfter=30)


async def test_short_flood_wait_on_a_later_page_does_not_restart_the_list(socket, account):
    add_channels(account, 150)
    with account.hold_responses(GET_DIALOGS):
        request_id = await socket.send("sources.list")
        await wait_until(lambda: account.get_requests(GET_DIALOGS))
        account.inject_error(GET_DIALOGS, "FLOOD_WAIT_1")

    assert len((await socket.receive_reply(request_id))["sources"]) == 150


async def test_listed_access_hash_works_on_a_later_connection(server, socket, account, channel):
    channel.publish("Hello")
    [source] = await list_sources(socket)

    later_socket = await server.connect(account, socket.token)
    reply = await later_socket.request("posts.get", source=source, messageIds=[1])

    assert get_texts(reply["posts"]) == ["Hello"]
    assert len(account.get_requests(GET_DIALOGS)) == 1


async def test_min_copy_of_a_channel_on_a_later_page_does_not_replace_it(socket, account, group):
    past_date = datetime(2026, 1, 1, tzinfo=UTC)
    add_channels(account, 100)
    origin = account.add_chat("Origin")
    origin.publish("On the first page", date=datetime.now(UTC) + timedelta(minutes=1))
    header = types.MessageFwdHeader(past_date, from_id=origin.peer)
    group.publish("On the second page", date=past_date, fwd_from=header)

    [source] = [source for source in await list_sources(socket) if source["title"] == "Origin"]

    assert source["accessHash"] == socket.get_ref(origin)["accessHash"]
