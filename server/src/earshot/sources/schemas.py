from typing import Literal

from pydantic import Field

from earshot.schemas import ChatId, Int64, Schema

Platform = Literal["android", "ios"]
SourceKind = Literal["group", "channel"]


class SourceRef(Schema):
    """Identifies a source. `accessHash` is null for a basic group and valid for one sign-in."""

    chat_id: ChatId
    access_hash: Int64 | None


class SourceInfo(SourceRef):
    """A group or channel of the account."""

    title: str
    kind: SourceKind
    unread: int
    read_message_id: int
    top_message_id: int
    photo_id: Int64 | None
    is_protected: bool
    migrated_from_chat_id: ChatId | None


class SourceStatus(Schema):
    """The state of a watched source. The numbers are 0 while it is unavailable."""

    chat_id: ChatId
    is_available: bool
    migrated_to: SourceRef | None
    unread: int
    read_message_id: int
    top_message_id: int
    revision: int | None = Field(
        description="Changes with each new, edited or deleted message; null for a basic group."
    )
