"""The Celery worker and its scheduler, in one process."""

from threading import Thread

import structlog
from celery import signals
from celery.beat import Scheduler, Service

from earshot.jobs.celery_app import create_celery_app
from earshot.operations.logs import configure_logging
from earshot.settings import JobSettings

_THREAD_COUNT = 4

logger = structlog.get_logger()


def run_worker(settings: JobSettings) -> None:
    """Run until SIGTERM or SIGINT. Any number of workers can share a broker."""
    app = create_celery_app(settings)
    # The default scheduler class writes its state to the working directory.
    scheduler = Service(app, scheduler_cls=Scheduler)

    def start_scheduler(**_arguments: object) -> None:
        Thread(target=scheduler.start, name="scheduler", daemon=True).start()
        # The schedule first fires after a full interval, which a short-lived worker never reaches.
        app.send_task("purge")
        logger.info("worker.started", is_mail_enabled=settings.is_mail_enabled)

    # Celery leaves logging alone when this signal has a receiver.
    signals.setup_logging.connect(lambda **_arguments: configure_logging(), weak=False)
    signals.worker_ready.connect(start_scheduler, weak=False)
    app.worker_main(
        [
            "--quiet",
            "worker",
            "--pool=threads",
            f"--concurrency={_THREAD_COUNT}",
            "--without-gossip",
            "--without-heartbeat",
            "--without-mingle",
        ]
    )
