from typing import Annotated, Literal

from pydantic import Field

from earshot.schemas import Schema, Token

CodeDelivery = Literal["app", "email", "fragment", "other"]


class PhoneRequest(Schema):
    phone: Annotated[str, Field(max_length=64, description="E.164 format.", repr=False)]


class ResendRequest(Schema):
    sign_in_token: Token


class CodeRequest(Schema):
    sign_in_token: Token
    code: Annotated[str, Field(max_length=128, repr=False)]


class PasswordRequest(Schema):
    sign_in_token: Token
    password: Annotated[str, Field(max_length=1024, repr=False)]


class Account(Schema):
    user_id: int
    name: str
    masked_phone: str


class CodeRequested(Schema):
    state: Literal["awaitingCode"]
    sign_in_token: str
    delivery: CodeDelivery
    code_length: int | None
    email_pattern: str | None
    fragment_url: str | None


class PasswordRequired(Schema):
    state: Literal["awaitingPassword"]
    sign_in_token: str
    password_hint: str | None


class SignedIn(Schema):
    state: Literal["ready"]
    session_token: str
    account: Account
