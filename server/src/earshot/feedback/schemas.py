from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from earshot.schemas import Schema

MAX_MESSAGE_LENGTH = 5000


def _replace_null_characters(text: str) -> str:
    """PostgreSQL's text type cannot store U+0000."""
    return text.replace("\0", "\ufffd")


Text = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1),
    AfterValidator(_replace_null_characters),
]


class FeedbackRequest(Schema):
    message: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH, repr=False)]
    reply_to: Annotated[EmailStr | None, Field(repr=False)]
    app_version: Annotated[Text, Field(max_length=64)]
