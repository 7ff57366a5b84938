"""Flattens a rich message, a tree of blocks and inline nodes, into one line a block."""

from typing import Any

from telethon import types

from earshot.posts.schemas import EntityType
from earshot.posts.text import TextBuilder

# The attributes that hold a node's content, in reading order, across all node types.
CONTENT_ATTRIBUTES = (
    "title",
    "author",
    "text",
    "texts",
    "alt",
    "source",
    "cover",
    "blocks",
    "items",
    "rows",
    "cells",
    "caption",
    "credit",
)
ENTITY_TYPES: dict[type, EntityType] = {
    types.TextAutoUrl: "url",
    types.TextUrl: "textUrl",
    types.TextAutoEmail: "email",
    types.TextMention: "mention",
    types.TextHashtag: "hashtag",
    types.TextFixed: "code",
    types.TextMath: "code",
    types.PageBlockMath: "pre",
    types.PageBlockPreformatted: "pre",
    types.TextSpoiler: "spoiler",
    types.TextCustomEmoji: "customEmoji",
}
RICH_TEXT_TYPE_ID = types.TextPlain.SUBCLASS_OF_ID


def append_rich_content(builder: TextBuilder, node: Any) -> None:
    if isinstance(node, str):
        builder.append(node)
    elif isinstance(node, list):
        for child in node:
            append_rich_content(builder, child)
    elif node is not None:
        separator = _get_separator(node)
        builder.separate(separator)
        with builder.mark(ENTITY_TYPES.get(type(node)), getattr(node, "url", None)):
            for attribute in CONTENT_ATTRIBUTES:
                if content := getattr(node, attribute, None):
                    append_rich_content(builder, content)
                    builder.separate(separator)


def _get_separator(node: Any) -> str:
    if node.SUBCLASS_OF_ID == RICH_TEXT_TYPE_ID:
        return ""
    return ", " if isinstance(node, types.PageTableCell) else "\n"
