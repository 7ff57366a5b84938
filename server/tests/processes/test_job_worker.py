import signal

import pytest

from earshot.feedback.repository import add_mail
from tests.support.database import execute_sql
from tests.support.outages import interrupt_database
from tests.support.waiting import wait_until


@pytest.fixture
def start_job_worker(start_command, mailbox):
    async def start(**settings):
        worker = await start_command(
            "worker", mail_poll_interval_seconds=0.5, **mailbox.settings, **settings
        )
        await worker.wait_for_output("purge.finished")
        return worker

    return start


async def test_a_worker_killed_during_a_task_loses_no_mail(start_job_worker, own_engine, mailbox):
    # With a retry delay of an hour, only the broker's redelivery can pass this test.
    settings = {"job_visibility_timeout_seconds": 2, "mail_retry_seconds": 3600}
    await add_mail(own_engine, "Subject", "Body")
    mailbox.is_stalled = True
    worker = await start_job_worker(**settings)
    await wait_until(lambda: mailbox.stalled_count)

    await worker.stop(signal.SIGKILL)
    mailbox.is_stalled = False
    await start_job_worker(**settings)
    await wait_until(lambda: mailbox.messages)

    assert [message["Subject"] for message in mailbox.messages] == ["Subject"]


async def test_mail_is_retried_after_an_smtp_outage(start_job_worker, own_engine, mailbox):
    mailbox.stop()
    await add_mail(own_engine, "Subject", "A private remark")
    worker = await start_job_worker(mail_retry_seconds=1)
    await worker.wait_for_output("mail.deferred")

    await mailbox.start()
    await worker.wait_for_output("mail.delivered")

    assert len(mailbox.messages) == 1
    assert "private remark" not in worker.log_path.read_text()


async def test_the_worker_resumes_after_a_database_outage(
    start_job_worker, own_database_url, own_engine, mailbox
):
    worker = await start_job_worker(job_visibility_timeout_seconds=2)

    with interrupt_database(own_database_url):
        await worker.wait_for_output('"logger": "celery.')
    await add_mail(own_engine, "Subject", "Body")
    await wait_until(lambda: mailbox.messages)

    assert len(mailbox.messages) == 1


async def test_the_worker_purges_at_start(start_job_worker, own_database_url):
    execute_sql(own_database_url, "INSERT INTO devices VALUES (gen_random_uuid(), true, now())")

    await start_job_worker()

    assert execute_sql(own_database_url, "SELECT * FROM devices") == []


async def test_the_worker_stops_on_sigterm(start_job_worker):
    worker = await start_job_worker()

    assert await worker.stop() == 0
