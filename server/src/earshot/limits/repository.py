from datetime import timedelta

from sqlalchemy import Interval, bindparam, case, func, select, type_coerce
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from earshot.limits.models import RateCounter

REMAINING_TIME = type_coerce(RateCounter.expires_at - func.now(), Interval())

# Built once: building it costs as much CPU as running it, and every connection runs it.
_IS_EXPIRED = RateCounter.expires_at <= func.now()
_WINDOW_END = func.now() + bindparam("window", type_=Interval)
_INCREMENT = (
    insert(RateCounter)
    .values(key=bindparam("counter_key"), count=1, expires_at=_WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateCounter.key],
        set_={
            "count": case((_IS_EXPIRED, 1), else_=RateCounter.count + 1),
            "expires_at": case((_IS_EXPIRED, _WINDOW_END), else_=RateCounter.expires_at),
        },
    )
    .returning(RateCounter.count, REMAINING_TIME)
)


class RateCounterRepository:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    async def increment(self, key: str, window: timedelta) -> tuple[int, timedelta]:
        """Count one use. Return the window's count and its remaining time."""
        parameters = {"counter_key": key, "window": window}
        async with self._engine.connect() as connection:
            count, remaining_time = (await connection.execute(_INCREMENT, parameters)).one()
            return count, remaining_time

    async def extend(self, key: str, duration: timedelta) -> None:
        """Keep the window open for at least `duration`."""
        window_end = func.now() + duration
        statement = (
            insert(RateCounter)
            .values(key=key, count=0, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateCounter.key],
                set_={"expires_at": func.greatest(RateCounter.expires_at, window_end)},
            )
        )
        async with self._engine.connect() as connection:
            await connection.execute(statement)

    async def get_remaining_time(self, key: str) -> timedelta | None:
        statement = select(REMAINING_TIME).where(
            RateCounter.key == key, RateCounter.expires_at > func.now()
        )
        async with self._engine.connect() as connection:
            remaining_time: timedelta | None = await connection.scalar(statement)
            return remaining_time
