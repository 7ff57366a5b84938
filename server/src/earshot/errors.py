"""The refusals that the HTTP API and the socket share."""

from enum import StrEnum

import structlog

from earshot.database import DATABASE_ERRORS

DATABASE_RETRY_SECONDS = 5

logger = structlog.get_logger()


class ErrorCode(StrEnum):
    """Why the server refused a request."""

    INVALID_REQUEST = "invalidRequest"
    REQUEST_TOO_LARGE = "requestTooLarge"
    NOT_FOUND = "notFound"
    RATE_LIMITED = "rateLimited"

    PHONE_INVALID = "phoneInvalid"
    PHONE_BANNED = "phoneBanned"
    PHONE_UNREGISTERED = "phoneUnregistered"
    PHONE_NOT_ALLOWED = "phoneNotAllowed"
    EMAIL_SETUP_REQUIRED = "emailSetupRequired"
    RESEND_UNAVAILABLE = "resendUnavailable"
    CODE_INVALID = "codeInvalid"
    CODE_EXPIRED = "codeExpired"
    PASSWORD_INVALID = "passwordInvalid"  # noqa: S105
    SIGN_IN_EXPIRED = "signInExpired"
    TOO_MANY_ATTEMPTS = "tooManyAttempts"

    UNAUTHENTICATED = "unauthenticated"
    TOKEN_INVALID = "tokenInvalid"  # noqa: S105
    SESSION_EXPIRED = "sessionExpired"
    SESSION_REVOKED = "sessionRevoked"
    SESSION_BUSY = "sessionBusy"
    CONNECTION_REPLACED = "connectionReplaced"

    FLOOD_WAIT = "floodWait"
    ACCOUNT_FROZEN = "accountFrozen"
    SOURCE_UNAVAILABLE = "sourceUnavailable"
    TELEGRAM_UNAVAILABLE = "telegramUnavailable"

    FEEDBACK_DISABLED = "feedbackDisabled"
    SERVER_MISCONFIGURED = "serverMisconfigured"
    SERVER_UNAVAILABLE = "serverUnavailable"
    INTERNAL_ERROR = "internalError"


class ApiError(Exception):
    """A refusal that reaches the phone as `{error, retryAfter?}`; `retry_after` is in seconds."""

    def __init__(self, code: ErrorCode, retry_after: int | None = None) -> None:
        super().__init__(code.value)
        self.code = code
        self.retry_after = retry_after


def to_api_error(error: Exception) -> ApiError:
    """Return the refusal that the phone gets for `error`, and log an unexpected one."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, DATABASE_ERRORS):
        logger.warning("database.unavailable", error_type=type(error).__name__)
        return ApiError(ErrorCode.SERVER_UNAVAILABLE, DATABASE_RETRY_SECONDS)
    logger.error("request.failed", exc_info=error)
    return ApiError(ErrorCode.INTERNAL_ERROR)
