from time import monotonic

BURST_SECONDS = 2


class TokenBucket:
    """An in-memory limit of `rate` uses a second, with bursts of twice that."""

    def __init__(self, rate: int) -> None:
        self._rate = rate
        self._token_count = float(rate * BURST_SECONDS)
        self._refilled_at = monotonic()

    def try_consume(self) -> bool:
        now = monotonic()
        refill = (now - self._refilled_at) * self._rate
        self._token_count = min(self._token_count + refill, self._rate * BURST_SECONDS)
        self._refilled_at = now
        if self._token_count < 1:
            return False
        self._token_count -= 1
        return True
