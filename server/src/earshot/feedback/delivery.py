"""Sends stored mail over SMTP."""

from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from uuid import UUID

import aiosmtplib
import structlog
from sqlalchemy.ext.asyncio import AsyncEngine

from earshot.feedback.models import Mail
from earshot.feedback.repository import consume_mail
from earshot.settings import JobSettings

_SMTP_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


def _build_message(mail: Mail, settings: JobSettings) -> EmailMessage:
    _, sender_address = parseaddr(settings.mail_from)
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = settings.operator_email
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(mail.created_at)
    # A stable id lets the mailbox merge a repeated delivery.
    message["Message-ID"] = f"<{mail.id}@{sender_address.rpartition('@')[2]}>"
    if mail.reply_to:
        message["Reply-To"] = mail.reply_to
    message.set_content(mail.body, cte="quoted-printable")
    return message


async def deliver_mail(engine: AsyncEngine, settings: JobSettings, mail_id: UUID) -> None:
    """Send a mail, unless it is already sent. After an SMTP failure it stays stored."""
    password = settings.smtp_password
    try:
        async with consume_mail(engine, mail_id) as mail:
            if mail is None:
                return
            await aiosmtplib.send(
                _build_message(mail, settings),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=_SMTP_TIMEOUT_SECONDS,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning(
            "mail.deferred",
            mail_id=mail_id,
            error_type=type(error).__name__,
            smtp_code=getattr(error, "code", None),
        )
    else:
        logger.info("mail.delivered", mail_id=mail_id)
