"""Builds posts from messages."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from telethon import types, utils

from earshot.posts.albums import group_albums
from earshot.posts.media import get_file_name, get_media_kind, get_media_lines
from earshot.posts.rich_text import append_rich_content
from earshot.posts.schemas import Post
from earshot.posts.text import TextBuilder
from earshot.reactions.own_reactions import get_own_reactions, has_thumbs_up
from earshot.sources.schemas import Platform
from earshot.telegram.peers import Entities, get_marked_id, is_restricted


def build_posts(messages: Sequence[Any], entities: Entities, platform: Platform) -> list[Post]:
    """Merge albums, and drop the messages that are not for listening to."""
    eligible = [message for message in messages if _is_eligible(message, entities, platform)]
    posts = (_build_post(members, entities) for members in group_albums(eligible))
    return [post for post in posts if post.text or post.media]


def _is_eligible(message: Any, entities: Entities, platform: Platform) -> bool:
    if not isinstance(message, types.Message) or message.out:
        return False
    is_self_destructing = getattr(message.media, "ttl_seconds", None)
    chat = entities.get(get_marked_id(message.peer_id))
    return not (
        is_self_destructing
        or is_restricted(message.restriction_reason, platform)
        or is_restricted(getattr(chat, "restriction_reason", None), platform)
    )


def _build_post(members: Sequence[Any], entities: Entities) -> Post:
    first = members[0]
    chat_id = get_marked_id(first.peer_id)
    chat = entities.get(chat_id)
    text = _build_text(members)
    expiry_times = [m.date + timedelta(seconds=m.ttl_period) for m in members if m.ttl_period]
    return Post(
        chat_id=chat_id,
        message_id=first.id,
        last_message_id=members[-1].id,
        sender=_choose_name(first.post_author, _get_name(first.from_id, entities))
        or utils.get_display_name(chat),
        sent_at=first.date,
        expires_at=min(expiry_times, default=None),
        text=text.get_text(),
        entities=text.get_entities(),
        media=get_media_kind(first.media),
        file_name=get_file_name(first.media),
        forwarded_from=_get_forward_origin(first.fwd_from, entities),
        is_protected=any(getattr(item, "noforwards", False) for item in (chat, *members)),
        has_own_thumbs_up=has_thumbs_up(get_own_reactions(first.reactions)),
    )


def _build_text(members: Sequence[Any]) -> TextBuilder:
    builder = TextBuilder()
    captions = set()
    for message in members:
        builder.separate("\n\n")
        if message.rich_message:
            append_rich_content(builder, message.rich_message.blocks)
        elif message.message not in captions:
            captions.add(message.message)
            builder.append(message.message, message.entities)
        for line in get_media_lines(message.media):
            builder.separate("\n")
            builder.append(line.text, line.entities)
    return builder


def _get_forward_origin(header: Any, entities: Entities) -> str | None:
    if header is None:
        return None
    return _choose_name(_get_name(header.from_id, entities), header.from_name, header.post_author)


def _get_name(peer: Any, entities: Entities) -> str | None:
    return utils.get_display_name(entities.get(get_marked_id(peer))) if peer else None


def _choose_name(*names: str | None) -> str | None:
    """Return the first name that can be spoken: one of only emoji or symbols cannot."""
    return next((name for name in names if name and any(map(str.isalnum, name))), None)
