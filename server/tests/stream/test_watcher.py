"""Pushes for watched sources."""

from datetime import UTC, datetime

import pytest
from telethon import functions, types

from dev.simulator.content import build_photo
from earshot.limits.sizes import MAX_PUSH_BURST
from tests.support.sockets import get_texts
from tests.support.waiting import wait_until

GET_HISTORY = functions.messages.GetHistoryRequest
PAST_DATE = datetime(2026, 1, 1, tzinfo=UTC)


@pytest.fixture
async def polling_socket(start_server, account):
    return await (await start_server(poll_interval_seconds=0.05)).connect(account)


async def test_new_post_is_pushed_with_its_cursors(socket, any_chat):
    first = any_chat.publish("First")
    await socket.watch(any_chat)

    second = any_chat.publish("Second")

    frame = await socket.receive("post.new")
    assert (frame["afterCursor"], frame["cursor"], frame["hasMore"]) == (first.id, second.id, False)
    assert get_texts(frame["posts"]) == ["Second"]


async def test_push_costs_one_telegram_request(socket, account, channel):
    await socket.watch(channel)
    account.request_log.clear()

    channel.publish("News")
    await socket.receive("post.new")

    assert [type(request) for request in account.get_requests()] == [GET_HISTORY]


async def test_burst_of_posts_arrives_once_and_in_order(socket, channel):
    await socket.watch(channel, limit=500)

    expected = [channel.publish(f"Post {index}").text for index in range(250)]

    texts, cursor = [], 0
    while cursor < channel.last_message_id:
        frame = await socket.receive("post.new")
        assert frame["afterCursor"] == cursor
        texts, cursor = texts + get_texts(frame["posts"]), frame["cursor"]
    assert texts == expected


async def exhaust_push_burst(socket, chat):
    for index in range(MAX_PUSH_BURST):
        chat.publish(f"Post {index}")
        await socket.receive("post.new")


async def test_high_traffic_chat_does_not_cost_a_request_for_each_post(
    start_server, account, group
):
    socket = await (await start_server(push_interval_seconds=600)).connect(account)
    await socket.watch(group)
    await exhaust_push_burst(socket, group)

    group.mark_read(group.publish("Deferred").id)
    await socket.receive("source.status")

    assert len(account.get_requests(GET_HISTORY)) == MAX_PUSH_BURST


async def test_deferred_post_is_pushed_without_another_update(start_server, account, channel):
    socket = await (await start_server(push_interval_seconds=1)).connect(account)
    await socket.watch(channel)
    await exhaust_push_burst(socket, channel)

    channel.publish("Deferred")

    assert get_texts((await socket.receive("post.new"))["posts"]) == ["Deferred"]


async def test_source_with_the_oldest_push_is_served_first(socket, account, channel, group):
    await socket.watch(channel, group)
    with account.hold_responses(GET_HISTORY):
        channel.publish("First")
        await wait_until(lambda: account.get_requests(GET_HISTORY))
        channel.publish("Third")
        group.publish("Second")
        await socket.request("sources.list")

    frames = [await socket.receive("post.new") for _ in range(3)]

    assert [get_texts(frame["posts"]) for frame in frames] == [["First"], ["Second"], ["Third"]]


async def test_post_published_during_a_fetch_is_pushed_after_it(socket, account, channel):
    channel.publish("Before")
    source = socket.get_ref(channel) | {"cursor": 0, "limit": 10}
    with account.hold_responses(GET_HISTORY):
        await socket.send("posts.fetch", sources=[source])
        await wait_until(lambda: account.get_requests(GET_HISTORY))
        channel.publish("During")

    assert get_texts((await socket.receive("post.batch"))["posts"]) == ["Before"]
    assert get_texts((await socket.receive("post.new"))["posts"]) == ["During"]


async def test_fetch_replaces_the_watched_sources(socket, channel, group):
    await socket.watch(channel)
    await socket.watch(group)

    channel.publish("No longer watched")
    group.publish("Watched")

    assert get_texts((await socket.receive("post.new"))["posts"]) == ["Watched"]


async def test_pushes_stop_when_the_credit_is_used(socket, channel, group):
    channel.publish("Uses the credit")
    await socket.watch(channel, group, limit=1)

    channel.publish("No room")
    group.publish("Has room")

    assert get_texts((await socket.receive("post.new"))["posts"]) == ["Has room"]


async def test_polling_finds_posts_that_telegram_does_not_push(polling_socket, account, channel):
    account.is_push_enabled = False
    await polling_socket.watch(channel)

    channel.publish("Silent")

    assert get_texts((await polling_socket.receive("post.new"))["posts"]) == ["Silent"]


async def test_polling_sends_nothing_for_unchanged_sources(polling_socket, account, channel):
    await polling_socket.watch(channel)

    await wait_until(
        lambda: len(account.get_requests(functions.messages.GetPeerDialogsRequest)) > 3
    )
    await polling_socket.request("ping")

    assert polling_socket.frames == []


async def test_post_that_has_no_room_is_announced_by_a_status(socket, channel):
    await socket.watch(channel, limit=0)

    message = channel.publish("No room")

    status = (await socket.receive("source.status"))["status"]
    assert (status["topMessageId"], status["unread"]) == (message.id, 1)


async def test_post_is_pushed_by_a_later_poll_after_a_failure(polling_socket, account, channel):
    await polling_socket.watch(channel)
    account.inject_error(GET_HISTORY, "FLOOD_WAIT_1")

    channel.publish("Delayed")

    assert get_texts((await polling_socket.receive("post.new"))["posts"]) == ["Delayed"]


async def test_edit_is_pushed(socket, any_chat):
    message = any_chat.publish("5 injured")
    await socket.watch(any_chat)

    any_chat.edit(message.id, "12 injured")

    post = (await socket.receive("post.edited"))["post"]
    assert (post["messageId"], post["text"]) == (message.id, "12 injured")


async def test_edit_of_an_album_member_pushes_the_whole_album(socket, channel):
    channel.publish("Unrelated")
    members = [
        channel.publish("", date=PAST_DATE, media=build_photo(), grouped_id=7) for _ in range(3)
    ]
    await socket.watch(channel)

    channel.edit(members[1].id, "Caption")

    post = (await socket.receive("post.edited"))["post"]
    assert (post["messageId"], post["lastMessageId"]) == (members[0].id, members[2].id)
    assert post["text"] == "Caption"


async def test_reaction_that_arrives_as_an_edit_pushes_nothing(socket, channel):
    message = channel.publish("Heard already", edit_hide=True)
    await socket.watch(channel)

    channel.edit(message.id, message.text)
    channel.publish("Next")

    assert get_texts((await socket.receive("post.new"))["posts"]) == ["Next"]
    await socket.watch(channel, cursor=channel.last_message_id)
    assert socket.frames == []


async def test_deletion_is_pushed(socket, any_chat):
    message = any_chat.publish("Retracted")
    await socket.watch(any_chat)

    any_chat.delete(message.id)

    frame = await socket.receive("post.deleted")
    assert (frame["chatId"], frame["messageIds"]) == (any_chat.chat_id, [message.id])


async def test_reading_in_telegram_is_pushed_as_a_status(socket, any_chat):
    first = any_chat.publish("Read elsewhere")
    any_chat.publish("Unread")
    await socket.watch(any_chat)

    any_chat.mark_read(first.id)

    status = (await socket.receive("source.status"))["status"]
    assert (status["readMessageId"], status["unread"]) == (first.id, 1)


async def test_migration_to_a_supergroup_is_pushed_as_a_status(socket, account, group):
    await socket.watch(group)

    supergroup = account.migrate_group(group)

    status = (await socket.receive("source.status"))["status"]
    assert (status["isAvailable"], status["migratedTo"]) == (False, socket.get_ref(supergroup))


async def test_source_that_refuses_its_history_becomes_unavailable(socket, account, channel):
    await socket.watch(channel)
    account.inject_error(GET_HISTORY, "CHANNEL_PRIVATE")

    channel.publish("Members only")

    assert (await socket.receive("source.status"))["status"]["isAvailable"] is False


async def test_rejoined_source_becomes_available_after_a_failed_check(
    polling_socket, account, channel
):
    channel.is_accessible = False
    await polling_socket.watch(channel)
    account.inject_error(functions.messages.GetPeerDialogsRequest, "FLOOD_WAIT_1")

    channel.is_accessible = True
    account.push_update(channel, types.UpdateChannel(channel.bare_id), users=[])

    assert (await polling_socket.receive("source.status"))["status"]["isAvailable"] is True
