"""Loads the accounts and chats in the repository's dev/fixtures directory."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any, Literal

from pydantic import TypeAdapter
from telethon.tl import types

from dev.simulator.account import Account
from dev.simulator.chat import ChatType, StoredMessage
from dev.simulator.content import build_photo, build_poll, build_video
from earshot.schemas import Schema

FIXTURE_DIRECTORY = Path(__file__).parents[3] / "dev" / "fixtures"

_ENTITY_TYPES = {
    "url": types.MessageEntityUrl,
    "textUrl": types.MessageEntityTextUrl,
    "hashtag": types.MessageEntityHashtag,
    "spoiler": types.MessageEntitySpoiler,
}


class EntityFixture(Schema):
    type: Literal["url", "textUrl", "hashtag", "spoiler"]
    offset: int
    length: int
    url: str | None = None


class PollFixture(Schema):
    question: str
    answers: list[str]


class MessageContent(Schema):
    text: str
    sender: str | None = None
    age_minutes: float = 0
    entities: tuple[EntityFixture, ...] = ()
    media: Literal["photo", "video"] | None = None
    grouped_id: int | None = None
    forwarded_from: str | None = None
    poll: PollFixture | None = None
    ttl_seconds: int | None = None

    def get_date(self) -> datetime:
        return datetime.now(UTC) - timedelta(minutes=self.age_minutes)

    def build_fields(self) -> dict[str, Any]:
        """Return the keyword arguments of `types.Message` for this content."""
        fields: dict[str, Any] = {"grouped_id": self.grouped_id, "ttl_period": self.ttl_seconds}
        if self.entities:
            fields["entities"] = [
                _ENTITY_TYPES[entity.type](**entity.model_dump(exclude={"type"}, exclude_none=True))
                for entity in self.entities
            ]
        if self.media:
            fields["media"] = build_photo() if self.media == "photo" else build_video()
        if self.poll:
            fields["media"] = build_poll(self.poll.question, self.poll.answers)
        if self.forwarded_from:
            fields["fwd_from"] = types.MessageFwdHeader(
                self.get_date(), from_name=self.forwarded_from
            )
        return fields


class MessageFixture(MessageContent):
    id: int
    own_reactions: tuple[str, ...] = ()


class SponsoredFixture(Schema):
    title: str
    text: str
    url: str
    button_text: str
    sponsor_info: str


class ChatFixture(Schema):
    chat_id: int
    title: str
    type: ChatType
    read_inbox_max_id: int
    avatar: str | None = None
    reactions_allowed: bool = True
    is_protected: bool = False
    sponsored: SponsoredFixture | None = None
    messages: list[MessageFixture]


class GeneratedChatsFixture(Schema):
    """`{n}` is the number of the chat in `title` and of the message in `text`."""

    chat_count: int
    message_count: int
    first_chat_id: int
    title: str
    text: str


class AccountFixture(Schema):
    name: str
    phone: str
    user_id: int
    first_name: str
    chat_ids: list[int]
    password: str | None = None
    password_hint: str | None = None
    sign_in_error: str | None = None
    has_community: bool = False
    generated: GeneratedChatsFixture | None = None


class AccountsFile(Schema):
    login_code: str
    accounts: list[AccountFixture]


_ACCOUNTS_FILE = AccountsFile.model_validate_json(
    (FIXTURE_DIRECTORY / "accounts.json").read_bytes()
)
CHAT_FIXTURES = TypeAdapter(list[ChatFixture]).validate_json(
    (FIXTURE_DIRECTORY / "chats.json").read_bytes()
)

LOGIN_CODE = _ACCOUNTS_FILE.login_code
ACCOUNT_FIXTURES = {fixture.name: fixture for fixture in _ACCOUNTS_FILE.accounts}


def build_account(fixture: AccountFixture, phone: str, user_id: int) -> Account:
    account = Account(
        phone,
        user_id,
        fixture.first_name,
        password=fixture.password,
        password_hint=fixture.password_hint,
        sign_in_error=fixture.sign_in_error,
        has_community=fixture.has_community,
    )
    for chat in CHAT_FIXTURES:
        if chat.chat_id in fixture.chat_ids:
            _add_fixture_chat(account, chat)
    if fixture.generated:
        _add_generated_chats(account, fixture.generated)
    return account


def _add_fixture_chat(account: Account, fixture: ChatFixture) -> None:
    chat = account.add_chat(
        fixture.title,
        fixture.type,
        fixture.chat_id,
        read_inbox_max_id=fixture.read_inbox_max_id,
        allows_reactions=fixture.reactions_allowed,
        is_protected=fixture.is_protected,
        last_message_id=fixture.messages[-1].id,
    )
    chat.messages = [
        StoredMessage(
            message.id,
            message.get_date(),
            message.text,
            message.sender,
            message.build_fields(),
            list(message.own_reactions),
        )
        for message in fixture.messages
    ]
    if fixture.avatar:
        chat.avatar = (FIXTURE_DIRECTORY / "avatars" / fixture.avatar).read_bytes()
    if sponsored := fixture.sponsored:
        chat.sponsored_message = types.SponsoredMessage(
            random_id=str(fixture.chat_id).encode(),
            url=sponsored.url,
            title=sponsored.title,
            message=sponsored.text,
            button_text=sponsored.button_text,
            sponsor_info=sponsored.sponsor_info,
        )


def _add_generated_chats(account: Account, fixture: GeneratedChatsFixture) -> None:
    first_date = datetime.now(UTC) - timedelta(minutes=fixture.message_count + 1)
    for chat_index in range(fixture.chat_count):
        chat = account.add_chat(
            fixture.title.format(n=chat_index + 1),
            "channel",
            fixture.first_chat_id - chat_index,
            last_message_id=fixture.message_count,
        )
        chat.messages = [
            StoredMessage(
                message_id,
                first_date + timedelta(minutes=message_id),
                fixture.text.format(n=message_id, chat=chat_index + 1),
            )
            for message_id in range(1, fixture.message_count + 1)
        ]
