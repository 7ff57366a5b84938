"""Acquires, renews and releases the leases of one process."""

import asyncio
import secrets
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import timedelta
from time import monotonic
from uuid import UUID

import psycopg
import structlog
from sqlalchemy.exc import SQLAlchemyError

from earshot.errors import ApiError, ErrorCode
from earshot.leases.lease import Lease
from earshot.leases.repository import LeaseRepository
from earshot.settings import Settings
from earshot.tasks import open_background_tasks

# Fractions of the lease duration. A holder that cannot renew disconnects at VALIDITY_FRACTION,
# which leaves a margin before another process can take the lease.
RENEWAL_FRACTION = 0.2
VALIDITY_FRACTION = 0.8

FIRST_RETRY_SECONDS = 0.025
MAX_RETRY_SECONDS = 0.5
BUSY_RETRY_AFTER_SECONDS = 2
# Wider than an outage: a database that is read-only during a failover must not end a loop.
MAINTENANCE_ERRORS = (SQLAlchemyError, psycopg.Error, TimeoutError)

logger = structlog.get_logger()


class LeaseManager:
    """One statement renews all leases, and one releases all that have ended since the last.

    `maintenance` needs its own connection pool: otherwise a burst of requests could delay
    renewal until every lease is lost.
    """

    def __init__(
        self, repository: LeaseRepository, maintenance: LeaseRepository, settings: Settings
    ) -> None:
        self._repository = repository
        self._maintenance = maintenance
        self._duration = timedelta(seconds=settings.lease_duration_seconds)
        self._renewal_seconds = settings.lease_duration_seconds * RENEWAL_FRACTION
        self._validity_seconds = settings.lease_duration_seconds * VALIDITY_FRACTION
        self._wait_seconds = settings.lease_wait_seconds
        self._leases: dict[int, Lease] = {}
        self._released_ids: set[int] = set()
        self._has_released = asyncio.Event()
        # A renewal and a release lock the same rows in different orders, and could deadlock.
        self._maintenance_lock = asyncio.Lock()

    @property
    def lease_count(self) -> int:
        return len(self._leases)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with open_background_tasks() as tasks:
            tasks.start(self._renew_forever())
            tasks.start(self._release_forever())
            tasks.start(self._listen_forever())
            yield
        await self._delete_released()

    async def acquire(
        self, device_id: UUID, reason: ErrorCode, on_revoke: Callable[[], None]
    ) -> Lease:
        """Take the lease, after revoking the current holder's with `reason`."""
        holder_id = secrets.randbits(63)
        try:
            deadline = await self._insert_lease(device_id, holder_id, reason)
        except BaseException:
            # The row can exist even so, and would block the device until it expires.
            self._schedule_deletion(holder_id)
            raise
        lease = self._leases[holder_id] = Lease(holder_id, deadline, on_revoke)
        return lease

    def release(self, lease: Lease) -> None:
        """Give up a lease. The caller must have disconnected from Telegram."""
        lease.close()
        del self._leases[lease.holder_id]
        self._schedule_deletion(lease.holder_id)

    async def _insert_lease(self, device_id: UUID, holder_id: int, reason: ErrorCode) -> float:
        """Return the deadline of the new lease."""
        wait_deadline = monotonic() + self._wait_seconds
        delay = FIRST_RETRY_SECONDS
        while (started_at := monotonic()) < wait_deadline:
            if await self._repository.try_acquire(device_id, holder_id, self._duration):
                deadline = started_at + self._validity_seconds
                if monotonic() >= deadline:
                    break
                return deadline
            await self._repository.request_revocation(device_id, reason)
            await asyncio.sleep(delay)
            delay = min(2 * delay, MAX_RETRY_SECONDS)
        raise ApiError(ErrorCode.SESSION_BUSY, BUSY_RETRY_AFTER_SECONDS)

    def _schedule_deletion(self, holder_id: int) -> None:
        self._released_ids.add(holder_id)
        self._has_released.set()

    async def _renew_forever(self) -> None:
        while True:
            await asyncio.sleep(self._renewal_seconds)
            if self._leases:
                async with self._maintain("renew"):
                    await self._renew_all()

    async def _renew_all(self) -> None:
        deadline = monotonic() + self._validity_seconds
        holder_ids = list(self._leases)
        reasons = await self._maintenance.renew(holder_ids, self._duration)
        for holder_id in holder_ids:
            if reason := reasons.get(holder_id, ErrorCode.SERVER_UNAVAILABLE):
                self._revoke(holder_id, ErrorCode(reason))
            elif lease := self._leases.get(holder_id):
                lease.extend(deadline)

    async def _release_forever(self) -> None:
        while True:
            await self._has_released.wait()
            self._has_released.clear()
            await self._delete_released()

    async def _delete_released(self) -> None:
        if holder_ids := set(self._released_ids):
            async with self._maintain("release"):
                await self._maintenance.release(holder_ids)
            # After a failure, the rows expire by themselves.
            self._released_ids -= holder_ids

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._maintenance.listen_for_revocations(self._revoke)
            except MAINTENANCE_ERRORS as error:
                _log_failure("listen", error)
            await asyncio.sleep(self._renewal_seconds)

    def _revoke(self, holder_id: int, reason: ErrorCode) -> None:
        if lease := self._leases.get(holder_id):
            lease.revoke(reason)

    @asynccontextmanager
    async def _maintain(self, operation: str) -> AsyncIterator[None]:
        """Run one statement at a time, and survive its failure."""
        try:
            async with self._maintenance_lock, asyncio.timeout(2 * self._renewal_seconds):
                yield
        except MAINTENANCE_ERRORS as error:
            _log_failure(operation, error)


def _log_failure(operation: str, error: Exception) -> None:
    logger.warning("lease.maintenance_failed", operation=operation, error_type=type(error).__name__)
