"""One account's copy of a group or channel."""

from __future__ import annotations

import bisect
import hashlib
import zlib
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import TYPE_CHECKING, Any, Literal

from telethon import utils
from telethon.tl import types

from dev.simulator.content import HOME_DC_ID
from dev.simulator.session import Session
from dev.simulator.update_log import UpdateLog

if TYPE_CHECKING:
    from dev.simulator.account import Account

ChatType = Literal["channel", "supergroup", "basicGroup"]
CREATION_DATE = datetime(2020, 1, 1, tzinfo=UTC)


@dataclass(slots=True)
class StoredMessage:
    """`fields` holds further keyword arguments of `types.Message`."""

    id: int
    date: datetime
    text: str
    sender: str | None = None
    fields: dict[str, Any] = field(default_factory=dict)
    own_reactions: list[str] = field(default_factory=list)
    # What messages.getRichMessage returns when the `rich_message` field is only a part.
    whole_rich_message: types.RichMessage | None = None


def get_sender_id(sender: str) -> int:
    return zlib.crc32(sender.encode())


def build_senders(messages: list[StoredMessage]) -> list[Any]:
    names = {message.sender for message in messages if message.sender}
    return [types.User(get_sender_id(name), access_hash=1, first_name=name) for name in names]


@dataclass(eq=False)
class Chat:
    """`chat_id` is a marked id. `entity_fields` overrides arguments of the TL chat or channel."""

    account: Account
    chat_id: int
    title: str
    type: ChatType
    read_inbox_max_id: int = 0
    allows_reactions: bool = True
    has_min_reactions: bool = False
    is_protected: bool = False
    is_accessible: bool = True
    avatar: bytes | None = None
    sponsored_message: types.SponsoredMessage | None = None
    migrated_to: Chat | None = None
    entity_fields: dict[str, Any] = field(default_factory=dict)
    messages: list[StoredMessage] = field(default_factory=list)
    last_message_id: int = 0

    def __post_init__(self) -> None:
        self.is_channel = self.type != "basicGroup"
        self.peer = utils.get_peer(self.chat_id)
        self.bare_id: int = utils.resolve_id(self.chat_id)[0]
        # A channel has its own pts sequence; basic groups share the account's.
        self.update_log: UpdateLog = UpdateLog() if self.is_channel else self.account.update_log

    @property
    def photo_id(self) -> int | None:
        return zlib.crc32(self.avatar) if self.avatar else None

    @property
    def unread_count(self) -> int:
        return len(self.messages) - self.count_messages_up_to(self.read_inbox_max_id)

    def count_messages_up_to(self, message_id: int) -> int:
        return bisect.bisect_right(self.messages, message_id, key=lambda message: message.id)

    def get_message(self, message_id: int) -> StoredMessage | None:
        index = self.count_messages_up_to(message_id) - 1
        is_found = index >= 0 and self.messages[index].id == message_id
        return self.messages[index] if is_found else None

    def get_access_hash(self, session: Session) -> int:
        """Return a hash that is valid for `session` only."""
        digest = hashlib.sha256(session.auth_key + str(self.chat_id).encode()).digest()
        return int.from_bytes(digest[:8], signed=True)

    def publish(
        self, text: str, sender: str | None = None, date: datetime | None = None, **fields: Any
    ) -> StoredMessage:
        """Append a message and push it. The `action` field makes it a service message."""
        self.last_message_id = 1 + (
            self.last_message_id if self.is_channel else self.account.get_last_group_message_id()
        )
        message = StoredMessage(
            self.last_message_id, date or datetime.now(UTC), text, sender, fields
        )
        self.messages.append(message)
        update_type = types.UpdateNewChannelMessage if self.is_channel else types.UpdateNewMessage
        self._emit_update(update_type, [message], message=self.build_message(message))
        return message

    def edit(self, message_id: int, text: str) -> None:
        message = self.get_message(message_id)
        if message is None:
            raise KeyError(f"chat {self.chat_id} has no message {message_id}")
        message.text = text
        message.fields |= {"edit_date": datetime.now(UTC), "entities": None}
        update_type = types.UpdateEditChannelMessage if self.is_channel else types.UpdateEditMessage
        self._emit_update(update_type, [message], message=self.build_message(message))

    def delete(self, *message_ids: int) -> None:
        self.messages = [message for message in self.messages if message.id not in message_ids]
        if self.is_channel:
            self._emit_update(
                types.UpdateDeleteChannelMessages,
                [],
                channel_id=self.bare_id,
                messages=list(message_ids),
            )
        else:
            self._emit_update(types.UpdateDeleteMessages, [], messages=list(message_ids))

    def mark_read(self, max_id: int) -> None:
        """Advance the read marker as another of the user's devices would."""
        self.read_inbox_max_id = max(self.read_inbox_max_id, max_id)
        marker = {"max_id": self.read_inbox_max_id, "still_unread_count": self.unread_count}
        if self.is_channel:
            update = types.UpdateReadChannelInbox(self.bare_id, pts=self.update_log.pts, **marker)
            self.account.push_update(self, update, [])
        else:
            self._emit_update(types.UpdateReadHistoryInbox, [], peer=self.peer, **marker)

    def _emit_update(
        self, update_type: Any, stored_messages: list[StoredMessage], **arguments: Any
    ) -> None:
        update = update_type(pts=self.update_log.pts + 1, pts_count=1, **arguments)
        self.update_log.append(update)
        self.account.push_update(self, update, build_senders(stored_messages))

    def build_entity(self, session: Session) -> Any:
        arguments: dict[str, Any] = {
            "id": self.bare_id,
            "title": self.title,
            "photo": types.ChatPhoto(self.photo_id, HOME_DC_ID)
            if self.photo_id
            else types.ChatPhotoEmpty(),
            "date": CREATION_DATE,
            "noforwards": self.is_protected,
        }
        if not self.is_channel:
            if not self.is_accessible:
                return types.ChatForbidden(self.bare_id, self.title)
            if supergroup := self.migrated_to:
                channel = types.InputChannel(
                    supergroup.bare_id, supergroup.get_access_hash(session)
                )
                arguments |= {"deactivated": True, "migrated_to": channel}
            return types.Chat(participants_count=8, version=1, **arguments | self.entity_fields)
        access_hash = self.get_access_hash(session)
        if not self.is_accessible:
            return types.ChannelForbidden(self.bare_id, access_hash, self.title)
        arguments |= {"broadcast": self.type == "channel", "megagroup": self.type == "supergroup"}
        return types.Channel(access_hash=access_hash, **arguments | self.entity_fields)

    def build_dialog(self) -> types.Dialog:
        return types.Dialog(
            peer=self.peer,
            top_message=self.messages[-1].id if self.messages else 0,
            read_inbox_max_id=self.read_inbox_max_id,
            read_outbox_max_id=0,
            unread_count=self.unread_count,
            unread_mentions_count=0,
            unread_reactions_count=0,
            unread_poll_votes_count=0,
            notify_settings=types.PeerNotifySettings(),
            pts=self.update_log.pts if self.is_channel else None,
        )

    def build_message(self, message: StoredMessage) -> Any:
        arguments: dict[str, Any] = {"id": message.id, "peer_id": self.peer, "date": message.date}
        if self.type == "channel":
            arguments |= {"post": True, "post_author": message.sender}
        elif message.sender:
            arguments["from_id"] = types.PeerUser(get_sender_id(message.sender))
        if message.own_reactions:
            arguments["reactions"] = build_reactions(message, is_min=self.has_min_reactions)
        if "action" in message.fields:
            return types.MessageService(**arguments | message.fields)
        return types.Message(message=message.text, **arguments | message.fields)


def build_reactions(message: StoredMessage, *, is_min: bool) -> types.MessageReactions:
    """A `min` object does not say which reactions are the user's own."""
    results = [
        types.ReactionCount(types.ReactionEmoji(emoji), 1, chosen_order=None if is_min else index)
        for index, emoji in enumerate(message.own_reactions)
    ]
    return types.MessageReactions(results, min=is_min)
