from collections.abc import Callable, Collection
from datetime import timedelta
from typing import Any, cast
from uuid import UUID

from psycopg import AsyncConnection
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Interval,
    any_,
    bindparam,
    delete,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from earshot.errors import ErrorCode
from earshot.leases.models import LeaseRecord

REVOCATION_CHANNEL = "lease_revocations"

# Built once: building it costs as much CPU as running it, and every connection runs it.
_ACQUIRED_VALUES: dict[str, Any] = {
    "holder_id": bindparam("holder", type_=BigInteger),
    "expires_at": func.now() + bindparam("duration", type_=Interval),
    "revocation_reason": None,
}
_ACQUIRE = (
    insert(LeaseRecord)
    .values(device_id=bindparam("device"), **_ACQUIRED_VALUES)
    .on_conflict_do_update(
        index_elements=[LeaseRecord.device_id],
        set_=_ACQUIRED_VALUES,
        where=LeaseRecord.expires_at <= func.now(),
    )
    .returning(LeaseRecord.holder_id)
)


class LeaseRepository:
    def __init__(self, engine: AsyncEngine) -> None:
        # A process that froze inside a transaction would keep its leases' rows locked.
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    async def try_acquire(self, device_id: UUID, holder_id: int, duration: timedelta) -> bool:
        parameters = {"device": device_id, "holder": holder_id, "duration": duration}
        async with self._engine.connect() as connection:
            return await connection.scalar(_ACQUIRE, parameters) is not None

    async def request_revocation(self, device_id: UUID, reason: ErrorCode) -> None:
        """Notify the holder. One that misses the notification learns of it when it renews."""
        async with self._engine.connect() as connection:
            holder_id = await connection.scalar(
                update(LeaseRecord)
                .where(LeaseRecord.device_id == device_id)
                .values(revocation_reason=reason.value)
                .returning(LeaseRecord.holder_id)
            )
            if holder_id is not None:
                payload = f"{holder_id} {reason.value}"
                await connection.execute(select(func.pg_notify(REVOCATION_CHANNEL, payload)))

    async def renew(
        self, holder_ids: Collection[int], duration: timedelta
    ) -> dict[int, str | None]:
        """Return the revocation reason, or None, of each holder whose lease was renewed."""
        statement = (
            update(LeaseRecord)
            .where(_match_holders(holder_ids), LeaseRecord.expires_at > func.now())
            .values(expires_at=func.now() + duration)
            .returning(LeaseRecord.holder_id, LeaseRecord.revocation_reason)
        )
        async with self._engine.connect() as connection:
            return {row[0]: row[1] for row in await connection.execute(statement)}

    async def release(self, holder_ids: Collection[int]) -> None:
        async with self._engine.connect() as connection:
            await connection.execute(delete(LeaseRecord).where(_match_holders(holder_ids)))

    async def listen_for_revocations(self, handle: Callable[[int, ErrorCode], None]) -> None:
        """Call `handle(holder_id, reason)` for each notification, until the connection fails."""
        async with self._engine.connect() as connection:
            pooled = await connection.get_raw_connection()
            driver = cast(AsyncConnection[Any], pooled.driver_connection)
            try:
                await driver.execute(f"LISTEN {REVOCATION_CHANNEL}")
                async for notification in driver.notifies():
                    holder_id, reason = notification.payload.split()
                    handle(int(holder_id), ErrorCode(reason))
            finally:
                await connection.invalidate()


def _match_holders(holder_ids: Collection[int]) -> ColumnElement[bool]:
    return LeaseRecord.holder_id == any_(literal(list(holder_ids), ARRAY(BigInteger)))
