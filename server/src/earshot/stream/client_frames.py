"""The frames that the phone sends. Each is a request, and its final reply echoes `id`."""

from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, RootModel

from earshot.limits.sizes import (
    MAX_MESSAGE_IDS_PER_REQUEST,
    MAX_POSTS_PER_SOURCE,
    MAX_SOURCES_PER_REQUEST,
)
from earshot.schemas import Cursor, Int64, MessageId, Schema, Token
from earshot.sources.schemas import Platform, SourceRef

RequestId = Annotated[int, Field(ge=0, le=2**53 - 1)]
RandomId = Annotated[str, Field(max_length=2048, pattern="^([0-9a-f]{2})+$")]


class RequestFrame(Schema):
    id: RequestId


class SourceRequestFrame(RequestFrame):
    source: SourceRef


class AuthFrame(RequestFrame):
    type: Literal["auth"]
    token: Token
    platform: Platform


class SourcesListFrame(RequestFrame):
    type: Literal["sources.list"]


class SourceCursor(SourceRef):
    """A source to watch. `limit` is how many posts the phone has room for, pushes included."""

    cursor: Cursor
    limit: Annotated[int, Field(ge=0, le=MAX_POSTS_PER_SOURCE)]


class PostsFetchFrame(RequestFrame):
    type: Literal["posts.fetch"]
    sources: Annotated[list[SourceCursor], Field(max_length=MAX_SOURCES_PER_REQUEST)]


class PostsGetFrame(SourceRequestFrame):
    type: Literal["posts.get"]
    message_ids: Annotated[
        list[MessageId], Field(min_length=1, max_length=MAX_MESSAGE_IDS_PER_REQUEST)
    ]


class CursorFindFrame(SourceRequestFrame):
    type: Literal["cursor.find"]
    since: AwareDatetime


class ReactionSendFrame(SourceRequestFrame):
    type: Literal["reaction.send"]
    message_id: MessageId


class ReadMarkFrame(SourceRequestFrame):
    type: Literal["read.mark"]
    max_message_id: MessageId


class AvatarGetFrame(SourceRequestFrame):
    type: Literal["avatar.get"]
    photo_id: Int64


class SponsoredGetFrame(SourceRequestFrame):
    type: Literal["sponsored.get"]


class SponsoredViewFrame(RequestFrame):
    type: Literal["sponsored.view"]
    random_id: RandomId


class SponsoredClickFrame(RequestFrame):
    type: Literal["sponsored.click"]
    random_id: RandomId


class SignoutFrame(RequestFrame):
    type: Literal["signout"]
    token: Token


class PingFrame(RequestFrame):
    type: Literal["ping"]


AccountRequestFrame = (
    SourcesListFrame
    | PostsFetchFrame
    | PostsGetFrame
    | CursorFindFrame
    | ReactionSendFrame
    | ReadMarkFrame
    | AvatarGetFrame
    | SponsoredGetFrame
    | SponsoredViewFrame
    | SponsoredClickFrame
)
AnyClientFrame = AuthFrame | SignoutFrame | PingFrame | AccountRequestFrame


class ClientFrame(RootModel[AnyClientFrame]):
    """A frame from the phone to /v1/stream."""

    root: AnyClientFrame = Field(discriminator="type")
