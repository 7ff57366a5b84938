"""Keeps young collections short and full ones rare: each stalls every socket of the process."""

import gc

CLIENTS_PER_FULL_COLLECTION = 2000


def tune_garbage_collector() -> None:
    """Collect the young generations often, and leave full collections to `ClientCollector`.

    A young collection scans the timers and futures that listeners created since the last one.
    """
    gc.freeze()
    gc.set_threshold(1000, 1, 10_000)


class ClientCollector:
    """A Telethon client has reference cycles, so only a full collection frees an old one."""

    def __init__(self) -> None:
        self._discarded_count = 0

    def record_discarded_client(self) -> None:
        self._discarded_count += 1
        if self._discarded_count % CLIENTS_PER_FULL_COLLECTION == 0:
            gc.collect()
