from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

from hypothesis import given, settings
from hypothesis import strategies as st
from telethon import functions, types

from dev.simulator.content import build_photo
from earshot.posts.albums import split_complete_runs
from tests.support.sockets import get_texts
from tests.support.waiting import wait_until

SENT_AT = datetime(2026, 1, 1, tzinfo=UTC)


def publish_member(chat, caption="", album_id=1, date=SENT_AT, **fields):
    return chat.publish(caption, date=date, media=build_photo(), grouped_id=album_id, **fields)


def summarize_posts(posts):
    return [(post["messageId"], post["lastMessageId"], post["text"]) for post in posts]


async def test_album_is_one_post_with_its_caption_once(socket, channel):
    for caption in ("", "Harbour at dawn", "", "Harbour at dawn"):
        publish_member(channel, caption)

    assert summarize_posts(await socket.fetch_posts(channel)) == [(1, 4, "Harbour at dawn")]


async def test_several_captions_are_joined_and_keep_their_entities(socket, channel):
    publish_member(channel, "🌊 Tide")
    publish_member(channel, "See #maps", entities=[types.MessageEntityHashtag(4, 5)])

    [post] = await socket.fetch_posts(channel)

    assert post["text"] == "🌊 Tide\n\nSee #maps"
    assert post["entities"] == [{"type": "hashtag", "offset": 13, "length": 5, "url": None}]


async def test_reaction_target_is_the_first_member_that_still_exists(socket, channel):
    for caption in ("", "", "Caption"):
        publish_member(channel, caption)
    channel.delete(1)

    assert summarize_posts(await socket.fetch_posts(channel)) == [(2, 3, "Caption")]


async def test_interleaved_albums_stay_apart(socket, channel):
    for caption, album_id in [("A", 1), ("B", 2), ("", 1), ("", 2)]:
        publish_member(channel, caption, album_id)

    assert summarize_posts(await socket.fetch_posts(channel)) == [(1, 3, "A"), (2, 4, "B")]


async def test_album_that_spans_two_pages_is_one_post(socket, channel):
    for _ in range(98):
        channel.publish("Text", date=SENT_AT)
    for caption in ("", "", "", "Caption"):
        publish_member(channel, caption)

    assert summarize_posts(await socket.fetch_posts(channel))[98:] == [(99, 102, "Caption")]


async def test_album_that_is_longer_than_a_short_page_is_one_post(socket, account, channel):
    account.max_page_size = 2
    for caption in ("", "", "", "", "Caption"):
        publish_member(channel, caption)

    assert summarize_posts(await socket.fetch_posts(channel)) == [(1, 5, "Caption")]


async def test_limit_does_not_divide_an_album(socket, channel):
    for caption in ("Caption", "", ""):
        publish_member(channel, caption)
    channel.publish("Next")

    [batch] = (await socket.watch(channel, limit=1))["batches"]

    assert (batch["cursor"], batch["hasMore"]) == (3, True)


async def test_members_that_arrive_apart_are_pushed_as_one_post(socket, account, channel):
    await socket.watch(channel)
    publish_member(channel, date=None)
    await wait_until(lambda: account.get_requests(functions.messages.GetHistoryRequest))

    publish_member(channel, "Caption", date=None)

    assert summarize_posts((await socket.receive("post.new"))["posts"]) == [(1, 2, "Caption")]


async def test_member_without_a_caption_is_dropped_after_its_album_was_sent(socket, channel):
    publish_member(channel, "Caption")
    await socket.watch(channel)

    publish_member(channel)

    frame = await socket.receive("post.new")
    assert (frame["posts"], frame["cursor"]) == ([], 2)


async def test_caption_is_not_lost_after_its_album_was_sent(socket, channel):
    publish_member(channel)
    await socket.watch(channel)

    publish_member(channel, "Late caption")

    assert get_texts((await socket.receive("post.new"))["posts"]) == ["Late caption"]


@settings(derandomize=True, database=None, deadline=None)
@given(st.lists(st.sampled_from([None, 1, 2, 3]), max_size=40), st.integers(0, 45))
def test_runs_are_a_prefix_that_divides_no_album(album_ids, elapsed_seconds):
    messages = [
        SimpleNamespace(id=index, grouped_id=album_id, date=SENT_AT + timedelta(seconds=index))
        for index, album_id in enumerate(album_ids)
    ]
    known_until = SENT_AT + timedelta(seconds=elapsed_seconds)

    runs = split_complete_runs(messages, known_until, timedelta(seconds=3))

    prefix = [message for run in runs for message in run]
    assert prefix == messages[: len(prefix)]
    parts = [*runs, messages[len(prefix) :]]
    for album_id in set(album_ids) - {None}:
        assert sum(any(m.grouped_id == album_id for m in part) for part in parts) == 1
