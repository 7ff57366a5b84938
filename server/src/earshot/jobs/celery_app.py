"""The Celery application: its broker, tasks and schedule. Tasks take ids and are idempotent."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

import structlog
from celery import Celery
from sqlalchemy.ext.asyncio import AsyncEngine

from earshot.database import CONNECT_TIMEOUT_SECONDS, create_database_engine
from earshot.feedback.delivery import deliver_mail
from earshot.feedback.repository import claim_due_mails
from earshot.jobs.purges import purge_avatars, purge_rows
from earshot.settings import JobSettings

ResultT = TypeVar("ResultT")

_PURGE_INTERVAL = timedelta(minutes=10)

logger = structlog.get_logger()


def _get_broker_options(settings: JobSettings) -> dict[str, Any]:
    transport_options: dict[str, Any] = {
        "visibility_timeout": settings.job_visibility_timeout_seconds
    }
    if settings.celery_broker_url is None:
        transport_options |= {
            "conn_string": settings.database_url,
            # A migration installs the schema.
            "init_extension": False,
            "pool_timeout": CONNECT_TIMEOUT_SECONDS,
            "pool_size": 4,
        }
    return {
        # conn_string overrides the host of a PGMQ address.
        "broker_url": settings.celery_broker_url or "pgmq://localhost",
        "broker_transport_options": transport_options,
        "broker_connection_max_retries": None,
    }


def create_celery_app(settings: JobSettings) -> Celery:
    app = Celery("earshot", set_as_current=False)
    app.conf.update(
        **_get_broker_options(settings),
        task_default_queue="earshot",
        task_acks_late=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )

    def run_with_engine(operation: Callable[[AsyncEngine], Awaitable[ResultT]]) -> ResultT:
        async def run_operation() -> ResultT:
            # An engine is bound to one event loop, and each task has its own.
            engine = create_database_engine(settings.database_url)
            try:
                return await operation(engine)
            finally:
                await engine.dispose()

        return asyncio.run(run_operation())

    @app.task(name="mail.deliver", shared=False)
    def deliver_stored_mail(mail_id: str) -> None:
        run_with_engine(lambda engine: deliver_mail(engine, settings, UUID(mail_id)))

    @app.task(name="mail.dispatch", shared=False)
    def dispatch_due_mails() -> None:
        retry_delay = timedelta(seconds=settings.mail_retry_seconds)
        for mail_id in run_with_engine(lambda engine: claim_due_mails(engine, retry_delay)):
            deliver_stored_mail.delay(str(mail_id))

    @app.task(name="purge", shared=False)
    def purge_expired_data() -> None:
        row_counts = run_with_engine(purge_rows)
        logger.info(
            "purge.finished", avatars=purge_avatars(settings.avatar_directory), **row_counts
        )

    schedule: dict[str, Any] = {"purge": _PURGE_INTERVAL}
    if settings.is_mail_enabled:
        schedule["mail.dispatch"] = settings.mail_poll_interval_seconds
    app.conf.beat_schedule = {
        name: {"task": name, "schedule": interval} for name, interval in schedule.items()
    }
    return app
