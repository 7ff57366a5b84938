"""posts.fetch, posts.get and cursor.find."""

import asyncio
from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest
from telethon import functions, types

from tests.support.sockets import build_refusal, get_texts
from tests.support.waiting import wait_until

START = datetime(2026, 1, 1, tzinfo=UTC)


def publish_posts(chat, count):
    return [chat.publish(f"Post {index}").text for index in range(count)]


async def test_posts_after_the_cursor_arrive_oldest_first(socket, any_chat):
    texts = publish_posts(any_chat, 5)

    posts = await socket.fetch_posts(any_chat, cursor=any_chat.messages[1].id)

    assert get_texts(posts) == texts[2:]


async def test_sources_are_answered_in_request_order(socket, channel, group):
    channel.publish("Channel")
    group.publish("Group")

    reply = await socket.watch(group, channel)

    expected = [group.chat_id, channel.chat_id]
    assert [batch["chatId"] for batch in reply["batches"]] == expected
    assert [status["chatId"] for status in reply["statuses"]] == expected


async def test_pages_form_a_chain_from_the_first_message_to_the_last(socket, channel):
    publish_posts(channel, 250)

    batches = (await socket.watch(channel, limit=1000))["batches"]

    assert [(b["afterCursor"], b["cursor"], b["hasMore"]) for b in batches] == [
        (0, 100, True),
        (100, 200, True),
        (200, 250, False),
    ]


async def test_short_page_is_not_the_end_of_the_history(socket, account, channel):
    account.max_page_size = 99
    texts = publish_posts(channel, 250)

    assert get_texts(await socket.fetch_posts(channel, limit=1000)) == texts


async def test_gaps_in_message_ids_lose_no_post(socket, channel):
    texts = publish_posts(channel, 400)
    channel.delete(*range(1, 151), *range(161, 391))

    assert get_texts(await socket.fetch_posts(channel)) == texts[150:160] + texts[390:]


async def test_pages_end_without_has_more_when_the_top_message_is_gone(socket, account, channel):
    publish_posts(channel, 101)
    with account.hold_responses(functions.messages.GetHistoryRequest):
        watching = asyncio.create_task(socket.watch(channel, limit=1000))
        await wait_until(lambda: account.get_requests(functions.messages.GetHistoryRequest))
        channel.delete(101)

    batches = (await watching)["batches"]

    assert [(batch["cursor"], batch["hasMore"]) for batch in batches] == [(100, True), (100, False)]


async def test_limit_ends_the_last_page_early(socket, channel):
    publish_posts(channel, 10)

    [batch] = (await socket.watch(channel, limit=4))["batches"]

    assert (len(batch["posts"]), batch["cursor"], batch["hasMore"]) == (4, 4, True)


async def test_limit_of_zero_requests_no_history(socket, account, channel):
    channel.publish("Unread")

    reply = await socket.watch(channel, limit=0)

    assert (reply["batches"], reply["statuses"][0]["unread"]) == ([], 1)
    assert account.get_requests(functions.messages.GetHistoryRequest) == []


async def test_cursor_passes_service_messages_and_own_messages(socket, channel):
    channel.publish("", action=types.MessageActionChatEditTitle("Evening News"))
    last = channel.publish("My own words", out=True)

    [batch] = (await socket.watch(channel))["batches"]

    assert (batch["posts"], batch["cursor"], batch["hasMore"]) == ([], last.id, False)


async def test_backlog_of_50000_posts_arrives_as_room_appears(server, simulator):
    account = simulator.create_account("backlog")
    [chat] = account.chats.values()
    socket = await server.connect(account)

    message_ids = [0]
    for _ in range(10):
        posts = await socket.fetch_posts(chat, cursor=message_ids[-1], limit=5000)
        message_ids += [post["messageId"] for post in posts]

    assert {later - earlier for earlier, later in pairwise(message_ids)} == {1}
    assert message_ids[-1] == 50_000
    assert len(account.get_requests(functions.messages.GetHistoryRequest)) == 500


async def test_flood_wait_ends_the_fetch_with_its_duration(socket, account, channel):
    channel.publish("Unread")
    account.inject_error(functions.messages.GetHistoryRequest, "FLOOD_WAIT_25")

    reply = await socket.watch(channel)

    assert reply == build_refusal("floodWait", retryAfter=25, batches=[])


@pytest.mark.parametrize("rpc_name", ["CHAT_ADMIN_REQUIRED", "FROZEN_PARTICIPANT_MISSING"])
async def test_source_that_refuses_its_history_does_not_block_the_others(
    socket, account, channel, group, rpc_name
):
    channel.publish("Refused")
    group.publish("Readable")
    account.inject_error(functions.messages.GetHistoryRequest, rpc_name)

    reply = await socket.watch(channel, group)

    assert [get_texts(batch["posts"]) for batch in reply["batches"]] == [["Readable"]]
    assert reply["type"] == "posts.fetched"


async def test_source_that_refuses_its_status_does_not_block_the_others(
    socket, account, channel, group
):
    account.inject_error(functions.messages.GetPeerDialogsRequest, "CHANNEL_PUBLIC_GROUP_NA", 2)

    reply = await socket.watch(channel, group)

    assert [status["isAvailable"] for status in reply["statuses"]] == [False, True]


async def test_get_leaves_out_deleted_posts(socket, any_chat):
    kept, deleted = any_chat.publish("Kept"), any_chat.publish("Deleted")
    any_chat.delete(deleted.id)

    reply = await socket.request(
        "posts.get", source=socket.get_ref(any_chat), messageIds=[kept.id, deleted.id]
    )

    assert get_texts(reply["posts"]) == ["Kept"]


async def test_get_returns_no_message_of_another_chat(socket, account, group):
    message = account.add_chat("Other", "basicGroup").publish("Not in the group")

    reply = await socket.request("posts.get", source=socket.get_ref(group), messageIds=[message.id])

    assert reply["posts"] == []


async def test_account_cannot_read_the_chat_of_another(server, simulator, socket, channel):
    channel.publish("Private")
    other_socket = await server.connect(simulator.create_account("noChats"))

    reply = await other_socket.request("posts.get", source=socket.get_ref(channel), messageIds=[1])

    assert reply == build_refusal("sourceUnavailable")


@pytest.mark.parametrize(
    ("since", "expected_cursor"),
    [
        ("2026-01-02T12:00:00Z", 2),
        ("2026-01-02T05:00:00+07:00", 1),
        ("1970-01-01T00:00:00Z", 0),
        ("0001-01-01T00:00:00+07:00", 0),
        ("9999-01-01T00:00:00Z", 3),
    ],
)
async def test_found_cursor_is_the_last_message_before_the_time(
    socket, channel, since, expected_cursor
):
    for day in range(3):
        channel.publish("Daily", date=START + timedelta(days=day))

    reply = await socket.request("cursor.find", source=socket.get_ref(channel), since=since)

    assert reply == {"type": "cursor.result", "cursor": expected_cursor}
