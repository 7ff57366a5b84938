from telethon import types
from telethon.tl.types import TextPlain

from tests.support.sockets import get_entity_texts


def build_rich_message(*blocks, part=False):
    return types.RichMessage(list(blocks), photos=[], documents=[], part=part)


def build_paragraph(*texts):
    return types.PageBlockParagraph(types.TextConcat(list(texts)))


def build_row(*texts):
    return types.PageTableRow([types.PageTableCell(text=TextPlain(text)) for text in texts])


async def fetch_rich_post(socket, chat, *blocks):
    chat.publish("", rich_message=build_rich_message(*blocks))
    [post] = await socket.fetch_posts(chat)
    return post


async def test_each_block_is_a_line(socket, channel):
    post = await fetch_rich_post(
        socket,
        channel,
        types.PageBlockHeading1(TextPlain("Budget")),
        build_paragraph(TextPlain("It was "), types.TextBold(TextPlain("pass")), TextPlain("ed.")),
        types.PageBlockDivider(),
        types.PageBlockList(
            [types.PageListItemText(TextPlain(text)) for text in ("Roads", "Parks")]
        ),
        types.PageBlockDetails([build_paragraph(TextPlain("By 7 to 2."))], TextPlain("The vote")),
        types.PageBlockPhoto(1, types.PageCaption(TextPlain("The hall"), types.TextEmpty())),
    )

    assert post["text"].splitlines() == [
        "Budget",
        "It was passed.",
        "Roads",
        "Parks",
        "The vote",
        "By 7 to 2.",
        "The hall",
    ]


async def test_table_row_is_a_line_of_cells(socket, channel):
    rows = [build_row("City", "High"), build_row("Hanoi", "31")]

    post = await fetch_rich_post(socket, channel, types.PageBlockTable(TextPlain("Weather"), rows))

    assert post["text"] == "Weather\nCity, High\nHanoi, 31"


async def test_inline_nodes_and_code_blocks_become_entities(socket, channel):
    post = await fetch_rich_post(
        socket,
        channel,
        types.PageBlockHeading1(TextPlain("🚀 Release")),
        build_paragraph(
            types.TextUrl(TextPlain("Notes"), "https://example.org/notes", 0),
            TextPlain(" at "),
            types.TextAutoUrl(TextPlain("example.org")),
        ),
        types.PageBlockPreformatted(TextPlain("make all"), "sh"),
    )

    assert get_entity_texts(post) == [
        ("textUrl", "Notes"),
        ("url", "example.org"),
        ("pre", "make all"),
    ]


async def test_long_rich_post_is_not_truncated(socket, channel):
    paragraphs = [f"Paragraph {index} of a long article about the harbour." for index in range(150)]

    post = await fetch_rich_post(
        socket, channel, *(build_paragraph(TextPlain(p)) for p in paragraphs)
    )

    assert post["text"] == "\n".join(paragraphs)


async def test_rest_of_a_partial_rich_message_is_fetched(socket, channel):
    start, end = build_paragraph(TextPlain("Start")), build_paragraph(TextPlain("End"))
    message = channel.publish("", rich_message=build_rich_message(start, part=True))
    message.whole_rich_message = build_rich_message(start, end)

    assert (await socket.fetch_posts(channel))[0]["text"] == "Start\nEnd"


async def test_first_part_is_sent_when_telegram_refuses_the_rest(socket, channel):
    start = build_paragraph(TextPlain("Start"))
    channel.publish("", rich_message=build_rich_message(start, part=True))

    assert (await socket.fetch_posts(channel))[0]["text"] == "Start"
