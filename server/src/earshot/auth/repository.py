from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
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

    async def is_signed_in(self, device_id: UUID) -> bool:
        return await self._has_row(_match_device(device_id) & Device.is_signed_in)

    async def can_continue_sign_in(self, device_id: UUID) -> bool:
        """True until the first `auth`, so that the last step can be repeated after a lost reply."""
        return await self._has_row(_match_device(device_id) & ~Device.has_connected)

    async def complete_sign_in(self, device_id: UUID, lifetime: timedelta) -> None:
        """Record a sign-in that Telegram has accepted, even if the pending row has just expired."""
        values = {"is_signed_in": True, "expires_at": func.now() + lifetime}
        async with self._engine.begin() as connection:
            await connection.execute(
                insert(Device)
                .values(id=device_id, **values)
                .on_conflict_do_update(index_elements=[Device.id], set_=values)
            )

    async def renew(self, device_id: UUID, lifetime: timedelta) -> bool:
        """Extend a signed-in device's lifetime. Return False if there is no such device."""
        async with self._engine.begin() as connection:
            result = await connection.execute(
                update(Device)
                .where(_match_device(device_id), Device.is_signed_in)
                .values(expires_at=func.now() + lifetime, has_connected=True)
            )
            return result.rowcount == 1

    async def delete(self, device_id: UUID, *, is_signed_in: bool) -> None:
        async with self._engine.begin() as connection:
            await connection.execute(
                delete(Device).where(_match_device(device_id), Device.is_signed_in == is_signed_in)
            )

    async def _has_row(self, condition: ColumnElement[bool]) -> bool:
        async with self._engine.begin() as connection:
            return bool(await connection.scalar(select(exists().where(condition))))


def _match_device(device_id: UUID) -> ColumnElement[bool]:
    return (Device.id == device_id) & (Device.expires_at > func.now())
