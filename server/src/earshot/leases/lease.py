import asyncio
from collections.abc import Callable

from earshot.errors import ErrorCode


class Lease:
    """A lease that this process holds. It revokes itself at its deadline, in event loop time."""

    __slots__ = ("_on_revoke", "_timer", "holder_id", "revocation_reason")

    def __init__(self, holder_id: int, deadline: float, on_revoke: Callable[[], None]) -> None:
        self.holder_id = holder_id
        self.revocation_reason: ErrorCode | None = None
        self._on_revoke = on_revoke
        self._timer = self._start_timer(deadline)

    def extend(self, deadline: float) -> None:
        self._timer.cancel()
        self._timer = self._start_timer(deadline)

    def revoke(self, reason: ErrorCode) -> None:
        if self.revocation_reason is None:
            self.revocation_reason = reason
            self._on_revoke()

    def close(self) -> None:
        self._timer.cancel()

    def _start_timer(self, deadline: float) -> asyncio.TimerHandle:
        loop = asyncio.get_running_loop()
        return loop.call_at(deadline, self.revoke, ErrorCode.SERVER_UNAVAILABLE)
