"""The frames that the server sends: replies, which have an `id`, and pushes, which have none."""

from typing import Literal

from pydantic import Field, RootModel

from earshot.auth.schemas import Account
from earshot.posts.schemas import Post
from earshot.reactions.schemas import ReactionOutcome
from earshot.schemas import ChatId, Cursor, ErrorResponse, MessageId, Schema
from earshot.sources.schemas import SourceInfo, SourceStatus
from earshot.sponsored.schemas import SponsoredMessage


class ReplyFrame(Schema):
    id: int


class AckFrame(ReplyFrame):
    type: Literal["ack"]


class ProgressFrame(ReplyFrame):
    """The request is still running."""

    type: Literal["progress"]


class ErrorFrame(ErrorResponse):
    """A refusal. `id` is null when it concerns the connection, or the frame had no valid id."""

    type: Literal["error"]
    id: int | None


class AuthResultFrame(ReplyFrame):
    type: Literal["auth.result"]
    session_token: str
    account: Account


class SourcesResultFrame(ReplyFrame):
    type: Literal["sources.result"]
    sources: list[SourceInfo]


class PostPage(Schema):
    """The posts whose messages have ids in (`afterCursor`, `cursor`], oldest first."""

    chat_id: ChatId
    after_cursor: Cursor
    cursor: Cursor
    posts: list[Post]
    has_more: bool


class PostBatchFrame(PostPage, ReplyFrame):
    type: Literal["post.batch"]


class PostsFetchedFrame(ReplyFrame):
    type: Literal["posts.fetched"]
    statuses: list[SourceStatus]


class PostsResultFrame(ReplyFrame):
    type: Literal["posts.result"]
    posts: list[Post]


class CursorResultFrame(ReplyFrame):
    type: Literal["cursor.result"]
    cursor: Cursor


class ReactionResultFrame(ReplyFrame):
    type: Literal["reaction.result"]
    outcome: ReactionOutcome


class AvatarResultFrame(ReplyFrame):
    type: Literal["avatar.result"]
    jpeg_base64: str | None


class SponsoredResultFrame(ReplyFrame):
    type: Literal["sponsored.result"]
    messages: list[SponsoredMessage]


class PostNewFrame(PostPage):
    type: Literal["post.new"]


class PostEditedFrame(Schema):
    type: Literal["post.edited"]
    post: Post


class PostDeletedFrame(Schema):
    type: Literal["post.deleted"]
    chat_id: ChatId
    message_ids: list[MessageId]


class SourceStatusFrame(Schema):
    type: Literal["source.status"]
    status: SourceStatus


AnyServerFrame = (
    AckFrame
    | ProgressFrame
    | ErrorFrame
    | AuthResultFrame
    | SourcesResultFrame
    | PostBatchFrame
    | PostsFetchedFrame
    | PostsResultFrame
    | CursorResultFrame
    | ReactionResultFrame
    | AvatarResultFrame
    | SponsoredResultFrame
    | PostNewFrame
    | PostEditedFrame
    | PostDeletedFrame
    | SourceStatusFrame
)


class ServerFrame(RootModel[AnyServerFrame]):
    """A frame from /v1/stream to the phone."""

    root: AnyServerFrame = Field(discriminator="type")
