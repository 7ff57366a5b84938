"""The development Celery worker: `python -m dev.worker`. It prints mail instead of sending it."""

import os
import sys
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import apply_job_defaults, prepare_database
from dev.ports import find_free_port
from earshot.jobs.worker import run_worker
from earshot.operations.environment import load_settings
from earshot.settings import JobSettings


class MailPrinter:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        headers = "".join(f"{name}: {value}\n" for name, value in message.items())
        sys.stdout.write(f"{headers}\n{message.get_content()}\n")
        sys.stdout.flush()
        return "250 OK"


def main() -> None:
    if not os.environ.get("SMTP_HOST"):
        smtp_server = Controller(MailPrinter(), hostname="127.0.0.1", port=find_free_port())
        smtp_server.start()
        os.environ["SMTP_PORT"] = str(smtp_server.port)
    apply_job_defaults()
    settings = load_settings(JobSettings)
    prepare_database(settings.database_url)
    run_worker(settings)


if __name__ == "__main__":
    main()
