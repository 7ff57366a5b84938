"""Tells the operator about a fault that only they can correct."""

from contextlib import suppress

import structlog

from earshot.database import DATABASE_ERRORS
from earshot.errors import ApiError, ErrorCode
from earshot.feedback.repository import add_mail
from earshot.limits.limiter import HOUR_SECONDS
from earshot.services import Services
from earshot.telegram.errors import TelegramError

_ALERT_INTERVAL_SECONDS = 6 * HOUR_SECONDS
_SUBJECT = "Earshot: Telegram rejects the server's API credentials"
_BODY = """Telegram answered {rpc_name}, so nobody can sign in.

Compare TELEGRAM_API_ID and TELEGRAM_API_HASH with https://my.telegram.org/apps.
For UPDATE_APP_TO_LOGIN, upgrade Earshot.
"""

logger = structlog.get_logger()


async def alert_if_credentials_rejected(services: Services, error: Exception) -> None:
    """Store one mail an interval, however many requests and workers meet `error`."""
    if not (isinstance(error, TelegramError) and error.code is ErrorCode.SERVER_MISCONFIGURED):
        return
    logger.error("telegram.credentials_rejected", rpc_name=error.rpc_name)
    if services.settings.is_mail_enabled:
        # The caller reports `error` to the phone, whether or not the alert is stored.
        with suppress(ApiError, *DATABASE_ERRORS):
            await services.rate_limiter.consume("alerts", "credentials", 1, _ALERT_INTERVAL_SECONDS)
            await add_mail(services.engine, _SUBJECT, _BODY.format(rpc_name=error.rpc_name))
