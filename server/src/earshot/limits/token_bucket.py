from time import monotonic


class TokenBucket:
    """An in-memory limit of `rate` uses a second, in bursts of up to `capacity`."""

    def __init__(self, rate: float, capacity: int) -> None:
        self._rate = rate
        self._capacity = capacity
        self._token_count = float(capacity)
        self._refilled_at = monotonic()

    def try_consume(self) -> bool:
        now = monotonic()
        refill = (now - self._refilled_at) * self._rate
        self._token_count = min(self._token_count + refill, self._capacity)
        self._refilled_at = now
        if self._token_count < 1:
            return False
        self._token_count -= 1
        return True
