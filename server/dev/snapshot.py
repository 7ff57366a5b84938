"""Carries the fixture accounts' sessions across a restart of the development server.

Chats return to their fixture content. Message ids continue from where they were, because the
phone's cursors would hide a new message with a reused id.
"""

from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from dev.simulator import Simulator
from dev.simulator.fixtures import ACCOUNT_FIXTURES


class AccountSnapshot(BaseModel):
    phone: str
    auth_keys: list[str]
    last_message_ids: dict[int, int]


_SNAPSHOT = TypeAdapter(list[AccountSnapshot])


def save_snapshot(simulator: Simulator, path: Path) -> None:
    phones = {fixture.phone for fixture in ACCOUNT_FIXTURES.values()}
    snapshots = [
        AccountSnapshot(
            phone=account.phone,
            auth_keys=[session.auth_key.hex() for session in account.sessions],
            last_message_ids={
                chat.chat_id: chat.last_message_id for chat in account.chats.values()
            },
        )
        for account in simulator.accounts.values()
        if account.phone in phones and account.sessions
    ]
    if snapshots:
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(_SNAPSHOT.dump_json(snapshots))


def restore_snapshot(simulator: Simulator, path: Path) -> None:
    """Apply and delete the snapshot, so that after a crash the phone is asked to sign in."""
    if not path.exists():
        return
    content = path.read_bytes()
    path.unlink()
    for snapshot in _SNAPSHOT.validate_json(content):
        account = simulator.get_account(snapshot.phone)
        for auth_key in snapshot.auth_keys:
            simulator.get_session(bytes.fromhex(auth_key)).authorize(account)
        for chat in account.chats.values():
            saved_id = snapshot.last_message_ids.get(chat.chat_id, 0)
            chat.last_message_id = max(chat.last_message_id, saved_id)
