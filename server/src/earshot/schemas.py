"""The base model and the field types of the protocol."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from earshot.errors import ErrorCode

INT32_MAX = 2**31 - 1

# A JavaScript number cannot hold an int64, so it travels as a decimal string.
Int64 = Annotated[
    int,
    Field(ge=-(2**63), lt=2**63),
    PlainSerializer(str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^-?[0-9]{1,19}$"}),
]
# A marked id: -id for a basic group, -(10^12 + id) for a channel. Private chats are positive.
ChatId = Annotated[int, Field(ge=-4 * 10**12, le=-1)]
MessageId = Annotated[int, Field(ge=1, le=INT32_MAX)]
# History is requested from cursor + 1, which must fit an int32.
Cursor = Annotated[int, Field(ge=0, le=INT32_MAX - 1)]
Token = Annotated[str, Field(min_length=1, max_length=4096)]


class Schema(BaseModel):
    """An immutable model with camelCase JSON names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        frozen=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(Schema):
    """A refusal. `retryAfter` is in seconds."""

    error: ErrorCode
    retry_after: int | SkipJsonSchema[None] = Field(
        default_factory=lambda: None, exclude_if=lambda value: value is None
    )


class ServerInfo(Schema):
    version: str
    is_feedback_enabled: bool
