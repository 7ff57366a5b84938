"""Rate limits that all workers share."""

from datetime import timedelta
from math import ceil

from earshot.errors import ApiError, ErrorCode
from earshot.keyring import Keyring
from earshot.limits.repository import RateCounterRepository

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600


class RateLimiter:
    """`scope` names a limit, and `subject` is what it applies to; only their hash is stored."""

    def __init__(self, counters: RateCounterRepository, keyring: Keyring) -> None:
        self._counters = counters
        self._keyring = keyring

    async def consume(self, scope: str, subject: object, limit: int, window_seconds: float) -> None:
        """Count one use, and raise RATE_LIMITED if the window already holds `limit`."""
        count, remaining_time = await self._counters.increment(
            self._keyring.compute_hash(scope, subject), timedelta(seconds=window_seconds)
        )
        if count > limit:
            raise ApiError(ErrorCode.RATE_LIMITED, ceil(remaining_time.total_seconds()))

    async def record_flood_wait(self, scope: str, subject: object, seconds: int) -> None:
        key = self._keyring.compute_hash(scope, subject)
        await self._counters.extend(key, timedelta(seconds=seconds))

    async def check_flood_wait(self, scope: str, subject: object) -> None:
        """Raise FLOOD_WAIT until a recorded wait has passed."""
        key = self._keyring.compute_hash(scope, subject)
        if remaining_time := await self._counters.get_remaining_time(key):
            raise ApiError(ErrorCode.FLOOD_WAIT, ceil(remaining_time.total_seconds()))
