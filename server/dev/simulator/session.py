"""Auth keys and the connections that use them."""

from __future__ import annotations

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import TYPE_CHECKING

from dev.simulator.errors import SimulatedRpcError
from dev.simulator.srp import SrpChallenge

if TYPE_CHECKING:
    from dev.simulator.account import Account

# The request id of a packet that answers no request: an update.
PUSH_ID = 0


@dataclass(eq=False)
class Session:
    """What Telegram knows about one auth key. `account` is set from `auth.sendCode` on."""

    auth_key: bytes
    account: Account | None = None
    is_authorized: bool = False
    phone_code_hash: str | None = None
    is_awaiting_password: bool = False
    srp_challenge: SrpChallenge | None = None
    unauthorized_error: str = "AUTH_KEY_UNREGISTERED"
    connections: list[Connection] = field(default_factory=list)

    def authorize(self, account: Account) -> None:
        self.account = account
        self.is_authorized = True
        self.phone_code_hash = None
        self.is_awaiting_password = False
        account.sessions.append(self)

    def revoke(self, error_name: str) -> None:
        """Make every later request that needs authorization fail with `error_name`."""
        self.get_authorized_account().sessions.remove(self)
        self.is_authorized = False
        self.unauthorized_error = error_name

    def get_authorized_account(self) -> Account:
        if self.account is None or not self.is_authorized:
            raise SimulatedRpcError(self.unauthorized_error)
        return self.account


@dataclass(eq=False)
class Connection:
    """The simulator's end of one client connection."""

    session: Session
    dc_id: int
    send_packet: Callable[[int, bytes], None]
    close_transport: Callable[[], None]
    receives_updates: bool = False

    def close(self) -> None:
        if self in self.session.connections:
            self.session.connections.remove(self)
            self.close_transport()
