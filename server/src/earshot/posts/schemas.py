from datetime import datetime
from typing import Literal

from pydantic import Field

from earshot.schemas import ChatId, MessageId, Schema

EntityType = Literal[
    "url", "textUrl", "email", "mention", "hashtag", "code", "pre", "spoiler", "customEmoji"
]
MediaKind = Literal["photo", "video", "voice", "audio", "file", "poll", "checklist", "other"]


class TextEntity(Schema):
    """A range of a post's text, in UTF-16 code units."""

    type: EntityType
    offset: int
    length: int
    url: str | None


class Post(Schema):
    """A message, or all the messages of an album."""

    chat_id: ChatId
    message_id: MessageId = Field(description="The first album member: the reaction target.")
    last_message_id: MessageId
    sender: str
    sent_at: datetime
    expires_at: datetime | None
    text: str
    entities: list[TextEntity]
    media: MediaKind | None
    file_name: str | None
    forwarded_from: str | None
    is_protected: bool
    has_own_thumbs_up: bool
