from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from earshot.auth.models import Device


class DeviceRepository:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine

    async def create_pending(self, device_id: UUID, lifetime: timedelta, max_count: int) -> bool:
        """Add a device that is signing in. Return False if `max_count` already are."""
        async with self._engine.begin() as connection:
            # Serializes the count and the insert across workers.
            await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("devices"))))
            result = await connection.execute(
                select(func.count()).where(~Device.is_signed_in, Device.expires_at > func.now())
            )
            if result.scalar_one() >= max_count:
                return False
            await connection.execute(
                insert(Device).values(
                    id=device_id, is_signed_in=False, expires_at=func.now() + lifetime
                )
            )
            return True

    async def exists(self, device_id: UUID, *, is_signed_in: bool) -> bool:
        async with self._engine.begin() as connection:
            statement = select(exists().where(_match_device(device_id, is_signed_in)))
            return bool(await connection.scalar(statement))

    async def complete_sign_in(self, device_id: UUID, lifetime: timedelta) -> None:
        """Record a sign-in that Telegram has accepted, even if the pending row has just expired."""
        async with self._engine.begin() as connection:
            await connection.execute(delete(Device).where(Device.id == device_id))
            await connection.execute(
                insert(Device).values(
                    id=device_id, is_signed_in=True, expires_at=func.now() + lifetime
                )
            )

    async def renew(self, device_id: UUID, lifetime: timedelta) -> bool:
        """Extend a signed-in device's life. Return False if there is no such device."""
        async with self._engine.begin() as connection:
            result = await connection.execute(
                update(Device)
                .where(_match_device(device_id, is_signed_in=True))
                .values(expires_at=func.now() + lifetime)
            )
            return result.rowcount == 1

    async def delete(self, device_id: UUID, *, is_signed_in: bool) -> None:
        async with self._engine.begin() as connection:
            await connection.execute(delete(Device).where(_match_device(device_id, is_signed_in)))


def _match_device(device_id: UUID, is_signed_in: bool) -> ColumnElement[bool]:
    return (
        (Device.id == device_id)
        & (Device.is_signed_in == is_signed_in)
        & (Device.expires_at > func.now())
    )
