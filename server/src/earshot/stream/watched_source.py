from dataclasses import dataclass

from earshot.posts.reader import Position
from earshot.sources.schemas import SourceRef, SourceStatus


@dataclass(slots=True)
class WatchedSource:
    """What the phone knows of a source, and the changes that it has yet to be told of."""

    ref: SourceRef
    position: Position
    # The number of posts that the phone still has room for.
    credit: int = 0
    status: SourceStatus | None = None
    sent_status: SourceStatus | None = None
    top_message_id: int = 0
    pushed_at: float = 0

    has_new_messages: bool = False
    is_status_stale: bool = False
    edited_ids: frozenset[int] = frozenset()
    deleted_ids: frozenset[int] = frozenset()

    @property
    def is_unavailable(self) -> bool:
        return self.status is not None and not self.status.is_available

    @property
    def needs_fetch(self) -> bool:
        """True if a push is due that takes a request to Telegram."""
        return (self.has_new_messages and self.credit > 0) or bool(self.edited_ids)

    def record_message(self, message_id: int) -> None:
        """Note that `message_id` exists. Only history, never an update, advances the cursor."""
        self.top_message_id = max(self.top_message_id, message_id)
        self.has_new_messages |= message_id > self.position.cursor

    def record_status(self, status: SourceStatus) -> None:
        self.status = status
        self.record_message(status.top_message_id)

    def select_sent_ids(self, message_ids: frozenset[int]) -> set[int]:
        """Return those of `message_ids` that the phone can have."""
        return {message_id for message_id in message_ids if message_id <= self.position.cursor}
