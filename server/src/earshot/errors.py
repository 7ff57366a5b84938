"""The refusals that the HTTP API and the socket share."""

from enum import StrEnum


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
