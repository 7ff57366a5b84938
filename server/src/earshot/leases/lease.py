import asyncio
from collections.abc import Callable
from time import monotonic

from earshot.errors import ErrorCode


class Lease:
    """A lease that this process holds. It revokes itself at its deadline, in `monotonic` time."""

    __slots__ = ("_deadline", "_on_revoke", "_timer", "holder_id", "revocation_reason")

    def __init__(self, holder_id: int, deadline: float, on_revoke: Callable[[], None]) -> None:
        self.holder_id = holder_id
        self.revocation_reason: ErrorCode | None = None
        self._on_revoke = on_revoke
        self._set_deadline(deadline)

    @property
    def is_valid(self) -> bool:
        """Correct even before the timer has run, as in a process that was just resumed."""
        return self.revocation_reason is None and monotonic() < self._deadline

    def extend(self, deadline: float) -> None:
        self._timer.cancel()
        self._set_deadline(deadline)

    def revoke(self, reason: ErrorCode) -> None:
        if self.revocation_reason is None:
            self.revocation_reason = reason
            self._on_revoke()

    def close(self) -> None:
        self._timer.cancel()
        self._deadline = monotonic()

    def _set_deadline(self, deadline: float) -> None:
        self._deadline = deadline
        self._timer: asyncio.TimerHandle = asyncio.get_running_loop().call_later(
            deadline - monotonic(), self.revoke, ErrorCode.SERVER_UNAVAILABLE
        )
