"""The table of undelivered mail."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from earshot.feedback.models import Mail

_MAX_RETRY_DELAY = timedelta(hours=1)
_CLAIM_SIZE = 100


async def add_mail(
    engine: AsyncEngine, subject: str, body: str, reply_to: str | None = None
) -> None:
    async with engine.begin() as connection:
        await connection.execute(insert(Mail).values(subject=subject, body=body, reply_to=reply_to))


async def claim_due_mails(engine: AsyncEngine, min_retry_delay: timedelta) -> list[UUID]:
    """Return the ids that are due, and schedule their next attempt in case this one fails.

    The delay equals the mail's age, so it doubles with each attempt.
    """
    due_ids = (
        select(Mail.id)
        .where(Mail.next_attempt_at <= func.now())
        .order_by(Mail.next_attempt_at)
        .limit(_CLAIM_SIZE)
        .with_for_update(skip_locked=True)
    )
    age = func.now() - Mail.created_at
    retry_delay = func.greatest(min_retry_delay, func.least(age, _MAX_RETRY_DELAY))
    async with engine.begin() as connection:
        mail_ids = await connection.scalars(
            update(Mail)
            .where(Mail.id.in_(due_ids))
            .values(next_attempt_at=func.now() + retry_delay)
            .returning(Mail.id)
        )
        return list(mail_ids)


@asynccontextmanager
async def consume_mail(engine: AsyncEngine, mail_id: UUID) -> AsyncIterator[Mail | None]:
    """Lock a mail, and delete it if the block succeeds.

    Yields None when the mail is already delivered, or another worker holds it.
    """
    async with AsyncSession(engine) as session, session.begin():
        mail = await session.get(Mail, mail_id, with_for_update={"skip_locked": True})
        yield mail
        if mail:
            await session.delete(mail)
