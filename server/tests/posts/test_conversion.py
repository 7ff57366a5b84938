from datetime import UTC, datetime

import pytest
from telethon import types

from dev.simulator.content import build_photo, build_poll, build_video
from tests.support.sockets import get_entity_texts, get_texts

SENT_AT = datetime(2026, 1, 1, 8, 30, tzinfo=UTC)
VIDEO = types.DocumentAttributeVideo(30, 1280, 720)
FILE_NAME = types.DocumentAttributeFilename("report.pdf")


def build_document(*attributes):
    media = build_video()
    media.document.attributes = list(attributes)
    return media


def build_link_preview():
    url = "https://example.org/watch"
    page = types.WebPage(1, url, url, 0, photo=build_photo().photo, document=build_video().document)
    return types.MessageMediaWebPage(page)


async def test_text_message_becomes_a_post(socket, channel):
    channel.publish("Good morning", date=SENT_AT)

    assert await socket.fetch_posts(channel) == [
        {
            "chatId": channel.chat_id,
            "messageId": 1,
            "lastMessageId": 1,
            "sender": "Morning News",
            "sentAt": "2026-01-01T08:30:00Z",
            "expiresAt": None,
            "text": "Good morning",
            "entities": [],
            "media": None,
            "fileName": None,
            "forwardedFrom": None,
            "isProtected": False,
            "hasOwnThumbsUp": False,
        }
    ]


async def test_entity_after_emoji_covers_exactly_its_utf16_range(socket, channel):
    channel.publish("😀😀 请看 example.org 谢谢", entities=[types.MessageEntityUrl(8, 11)])

    [post] = await socket.fetch_posts(channel)

    assert get_entity_texts(post) == [("url", "example.org")]


async def test_text_has_no_markup_and_a_hidden_url_stays_in_its_entity(socket, channel):
    entities = [
        types.MessageEntityBold(0, 4),
        types.MessageEntityTextUrl(5, 4, "https://a.example"),
    ]
    channel.publish("Read this", entities=entities)

    [post] = await socket.fetch_posts(channel)

    assert post["text"] == "Read this"
    assert post["entities"] == [
        {"type": "textUrl", "offset": 5, "length": 4, "url": "https://a.example"}
    ]


async def test_sender_is_the_signature_or_the_users_name(socket, any_chat):
    any_chat.publish("Hello", sender="Mai")

    assert (await socket.fetch_posts(any_chat))[0]["sender"] == "Mai"


@pytest.mark.parametrize(
    "fields",
    [{}, {"from_id": types.PeerUser(404)}, {"sender": "🔥🔥"}, {"sender": "-=*=-"}],
    ids=["anonymous", "unknown user", "emoji", "symbols"],
)
async def test_chat_title_replaces_a_sender_without_a_speakable_name(socket, group, fields):
    group.publish("Hello", **fields)

    assert (await socket.fetch_posts(group))[0]["sender"] == "Book Circle"


@pytest.mark.parametrize(
    ("media", "kind", "file_name"),
    [
        (build_photo(), "photo", None),
        (build_document(VIDEO, FILE_NAME), "video", None),
        (build_document(types.DocumentAttributeAudio(5, voice=True)), "voice", None),
        (build_document(types.DocumentAttributeAudio(5)), "audio", None),
        (build_document(FILE_NAME), "file", "report.pdf"),
        (
            build_document(VIDEO, types.DocumentAttributeSticker("", types.InputStickerSetEmpty())),
            "other",
            None,
        ),
        (types.MessageMediaDocument(), "file", None),
        (types.MessageMediaUnsupported(), "other", None),
        (build_link_preview(), None, None),
    ],
)
async def test_media_is_classified_by_its_type(socket, channel, media, kind, file_name):
    channel.publish("Caption", media=media)

    [post] = await socket.fetch_posts(channel)

    assert (post["media"], post["fileName"], post["text"]) == (kind, file_name, "Caption")


async def test_poll_is_its_question_and_one_option_a_line(socket, channel):
    channel.publish("", media=build_poll("Run on Sunday?", ["Yes", "No"]))

    [post] = await socket.fetch_posts(channel)

    assert (post["media"], post["text"]) == ("poll", "Run on Sunday?\nYes\nNo")


async def test_checklist_is_its_title_and_one_item_a_line(socket, channel):
    title, item = (types.TextWithEntities(text, []) for text in ("To bring", "Water"))
    channel.publish(
        "", media=types.MessageMediaToDo(types.TodoList(title, [types.TodoItem(1, item)]))
    )

    [post] = await socket.fetch_posts(channel)

    assert (post["media"], post["text"]) == ("checklist", "To bring\nWater")


async def test_forward_names_a_hidden_origin(socket, channel):
    channel.publish("News", fwd_from=types.MessageFwdHeader(SENT_AT, from_name="Wire Desk"))

    assert (await socket.fetch_posts(channel))[0]["forwardedFrom"] == "Wire Desk"


async def test_forward_names_an_origin_chat(socket, channel):
    channel.publish("News", fwd_from=types.MessageFwdHeader(SENT_AT, from_id=channel.peer))

    assert (await socket.fetch_posts(channel))[0]["forwardedFrom"] == "Morning News"


async def test_auto_deleted_post_has_its_expiry_time(socket, channel):
    channel.publish("For a day", date=SENT_AT, ttl_period=86_400)

    assert (await socket.fetch_posts(channel))[0]["expiresAt"] == "2026-01-02T08:30:00Z"


async def test_self_destructing_media_is_dropped(socket, group):
    group.publish("Once", media=types.MessageMediaPhoto(photo=build_photo().photo, ttl_seconds=5))

    assert await socket.fetch_posts(group) == []


async def test_post_of_a_protected_chat_is_protected(socket, any_chat):
    any_chat.is_protected = True
    any_chat.publish("Members only")

    assert (await socket.fetch_posts(any_chat))[0]["isProtected"] is True


async def test_restricted_message_is_dropped_on_its_platforms_only(socket, channel):
    for platform in ("all", "android", "ios-android", "ios"):
        reasons = [types.RestrictionReason(platform, "terms", "Not available")]
        channel.publish(platform, restriction_reason=reasons)

    assert get_texts(await socket.fetch_posts(channel)) == ["ios"]


@pytest.mark.parametrize(("reactions", "expected"), [(["👍"], True), (["❤"], False)])
async def test_post_says_whether_it_has_the_users_thumbs_up(socket, channel, reactions, expected):
    channel.publish("News").own_reactions = reactions

    assert (await socket.fetch_posts(channel))[0]["hasOwnThumbsUp"] is expected


async def test_message_whose_media_is_marked_sensitive_is_still_a_post(socket, channel):
    reasons = [types.RestrictionReason("all", "sensitive", "")]
    channel.publish("Report from the front", restriction_reason=reasons)

    assert get_texts(await socket.fetch_posts(channel)) == ["Report from the front"]
