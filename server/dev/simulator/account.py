"""A Telegram account: its chats, its sessions and the faults that a test gives it."""

from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any

from telethon import utils
from telethon.tl import TLRequest, types

from dev.simulator.chat import Chat, ChatType
from dev.simulator.errors import SimulatedRpcError
from dev.simulator.session import PUSH_ID, Connection, Session
from dev.simulator.update_log import UpdateLog

_REQUEST_LOG_SIZE = 10_000
_FIRST_ADDED_CHAT_ID = 500_001


@dataclass(eq=False)
class Account:
    phone: str
    user_id: int
    first_name: str
    password: str | None = None
    password_hint: str | None = None
    sign_in_error: str | None = None
    sent_code_type: Any = field(default_factory=lambda: types.auth.SentCodeTypeApp(length=5))
    has_community: bool = False
    is_premium: bool = False
    is_push_enabled: bool = True
    max_page_size: int = 100

    chats: dict[int, Chat] = field(default_factory=dict)
    sessions: list[Session] = field(default_factory=list)
    update_log: UpdateLog = field(default_factory=UpdateLog)
    sponsored_views: list[bytes] = field(default_factory=list)
    sponsored_clicks: list[bytes] = field(default_factory=list)
    duplicated_key_count: int = 0
    request_log: deque[TLRequest] = field(default_factory=lambda: deque(maxlen=_REQUEST_LOG_SIZE))
    injected_errors: dict[type, list[str]] = field(default_factory=dict)
    held_responses: dict[type, list[Callable[[], None]]] = field(default_factory=dict)

    @property
    def connections(self) -> list[Connection]:
        return [connection for session in self.sessions for connection in session.connections]

    @property
    def connection_count(self) -> int:
        return len(self.connections)

    def add_chat(
        self, title: str, chat_type: ChatType = "channel", chat_id: int | None = None, **fields: Any
    ) -> Chat:
        if chat_id is None:
            peer_type = types.PeerChat if chat_type == "basicGroup" else types.PeerChannel
            chat_id = utils.get_peer_id(peer_type(_FIRST_ADDED_CHAT_ID + len(self.chats)))
        chat = self.chats[chat_id] = Chat(self, chat_id, title, chat_type, **fields)
        return chat

    def migrate_group(self, group: Chat) -> Chat:
        """Turn the basic group `group` into a supergroup, which is returned."""
        supergroup = self.add_chat(group.title, "supergroup")
        group.migrated_to = supergroup
        group.publish("", action=types.MessageActionChatMigrateTo(supergroup.bare_id))
        supergroup.publish(
            "", action=types.MessageActionChannelMigrateFrom(group.title, group.bare_id)
        )
        return supergroup

    def get_basic_groups(self) -> list[Chat]:
        return [chat for chat in self.chats.values() if not chat.is_channel]

    def get_last_group_message_id(self) -> int:
        """Basic groups share one sequence of message ids."""
        return max(group.last_message_id for group in self.get_basic_groups())

    def push_update(self, chat: Chat, update: Any, users: list[Any]) -> None:
        if not self.is_push_enabled:
            return
        for connection in self.connections:
            if connection.receives_updates:
                chats = [chat.build_entity(connection.session)]
                updates = types.Updates([update], users, chats, datetime.now(UTC), seq=0)
                connection.send_packet(PUSH_ID, bytes(updates))

    def revoke_sessions(self) -> None:
        """End every session, as "Terminate all other sessions" in Telegram does."""
        for session in list(self.sessions):
            session.revoke("SESSION_REVOKED")

    def drop_connections(self) -> None:
        for connection in self.connections:
            connection.close()

    def inject_error(self, request_type: type, error_name: str, count: int = 1) -> None:
        """Fail the next `count` requests of `request_type` with the RPC error `error_name`."""
        self.injected_errors.setdefault(request_type, []).extend([error_name] * count)

    @contextmanager
    def hold_responses(self, request_type: type) -> Iterator[None]:
        """Execute requests of `request_type`, but send their responses only on exit."""
        self.held_responses[request_type] = []
        try:
            yield
        finally:
            for send_response in self.held_responses.pop(request_type):
                send_response()

    def record_request(self, request: TLRequest) -> None:
        """Log `request`, and raise the error that was injected for it, if any."""
        self.request_log.append(request)
        if error_names := self.injected_errors.get(type(request)):
            raise SimulatedRpcError(error_names.pop(0))

    def get_requests(self, request_type: type = TLRequest) -> list[Any]:
        return [request for request in self.request_log if isinstance(request, request_type)]

    def build_user(self) -> types.User:
        return types.User(
            self.user_id,
            is_self=True,
            access_hash=1,
            first_name=self.first_name,
            phone=self.phone.removeprefix("+"),
            premium=self.is_premium,
        )
