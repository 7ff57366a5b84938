"""Classifies a message's media."""

from typing import Any

from telethon import types

from earshot.posts.schemas import MediaKind

KIND_BY_TYPE: dict[type, MediaKind | None] = {
    type(None): None,
    types.MessageMediaEmpty: None,
    # A link preview is part of an ordinary text post.
    types.MessageMediaWebPage: None,
    types.MessageMediaPhoto: "photo",
    types.MessageMediaPoll: "poll",
    types.MessageMediaToDo: "checklist",
}


def get_media_kind(media: Any) -> MediaKind | None:
    if not isinstance(media, types.MessageMediaDocument):
        return KIND_BY_TYPE.get(type(media), "other")
    attributes = _index_attributes(media)
    # An animated sticker has a video attribute too.
    if types.DocumentAttributeSticker in attributes:
        return "other"
    if attributes.keys() & {types.DocumentAttributeVideo, types.DocumentAttributeAnimated}:
        return "video"
    if audio := attributes.get(types.DocumentAttributeAudio):
        return "voice" if audio.voice else "audio"
    return "file"


def get_file_name(media: Any) -> str | None:
    """Return the name of a file or an audio track. A video's name is a camera's, and useless."""
    if get_media_kind(media) not in ("file", "audio"):
        return None
    attribute = _index_attributes(media).get(types.DocumentAttributeFilename)
    return attribute.file_name if attribute else None


def get_media_lines(media: Any) -> list[Any]:
    """Return a poll's question and options, or a checklist's title and items."""
    if isinstance(media, types.MessageMediaPoll):
        return [media.poll.question, *(answer.text for answer in media.poll.answers)]
    if isinstance(media, types.MessageMediaToDo):
        return [media.todo.title, *(item.title for item in media.todo.list)]
    return []


def _index_attributes(media: types.MessageMediaDocument) -> dict[type, Any]:
    return {type(attribute): attribute for attribute in getattr(media.document, "attributes", ())}
