"""Deletes what has expired. Nothing depends on a purge for correctness."""

import time
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncEngine

from earshot.auth.models import Device
from earshot.feedback.models import Mail
from earshot.leases.models import LeaseRecord
from earshot.limits.models import RateCounter

AVATAR_RETENTION = timedelta(days=7)
MAIL_RETENTION = timedelta(days=30)


async def purge_rows(engine: AsyncEngine) -> dict[str, int]:
    """Return the number of deleted rows for each table. A pending sign-in is a device."""
    conditions = {
        Device: Device.expires_at < func.now(),
        LeaseRecord: LeaseRecord.expires_at < func.now(),
        RateCounter: RateCounter.expires_at < func.now(),
        Mail: Mail.created_at < func.now() - MAIL_RETENTION,
    }
    row_counts = {}
    for model, condition in conditions.items():
        async with engine.begin() as connection:
            result = await connection.execute(delete(model).where(condition))
            row_counts[model.__tablename__] = result.rowcount
    return row_counts


def purge_avatars(avatar_directory: Path) -> int:
    """Delete old avatar files, and return their number."""
    cutoff_time = time.time() - AVATAR_RETENTION.total_seconds()
    file_count = 0
    for path in avatar_directory.glob("*/*.jpg"):
        # A sign-out or another worker can delete the file first.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_time:
                path.unlink()
                file_count += 1
    return file_count
