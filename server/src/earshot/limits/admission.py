"""Keeps a burst of connections, such as the one after a restart, from exhausting the database pool.

A connection runs several queries. If all of them waited at the pool, most would time out after
partial work and retry, and throughput would collapse. Here they wait once, before any work.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from earshot.database import POOL_SIZE
from earshot.errors import DATABASE_RETRY_SECONDS, ApiError, ErrorCode

# The rest of the pool serves the later queries of connections that are already admitted.
MAX_ADMITTED_COUNT = POOL_SIZE // 3
ADMISSION_TIMEOUT_SECONDS = 60


class AdmissionQueue:
    def __init__(self, timeout_seconds: float = ADMISSION_TIMEOUT_SECONDS) -> None:
        self._semaphore = asyncio.Semaphore(MAX_ADMITTED_COUNT)
        self._timeout_seconds = timeout_seconds

    @asynccontextmanager
    async def admit(self) -> AsyncIterator[None]:
        """Enter in order of arrival, or raise SERVER_UNAVAILABLE after the timeout."""
        try:
            async with asyncio.timeout(self._timeout_seconds), self._semaphore:
                yield
        except TimeoutError:
            raise ApiError(ErrorCode.SERVER_UNAVAILABLE, DATABASE_RETRY_SECONDS) from None
