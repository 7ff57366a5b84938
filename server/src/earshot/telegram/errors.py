"""Translates Telethon's exceptions into refusals."""

from telethon import errors
from telethon.errors.rpcerrorlist import rpc_errors_dict

from earshot.errors import ApiError, ErrorCode

RPC_NAMES_BY_CODE = {
    ErrorCode.PHONE_INVALID: ["PHONE_NUMBER_INVALID"],
    ErrorCode.PHONE_BANNED: ["PHONE_NUMBER_BANNED"],
    ErrorCode.PHONE_UNREGISTERED: ["PHONE_NUMBER_APP_SIGNUP_FORBIDDEN", "PHONE_NUMBER_UNOCCUPIED"],
    ErrorCode.TOO_MANY_ATTEMPTS: ["PHONE_NUMBER_FLOOD", "PHONE_PASSWORD_FLOOD"],
    ErrorCode.RESEND_UNAVAILABLE: ["SEND_CODE_UNAVAILABLE"],
    ErrorCode.CODE_INVALID: ["PHONE_CODE_INVALID", "PHONE_CODE_EMPTY", "CODE_INVALID"],
    ErrorCode.CODE_EXPIRED: ["PHONE_CODE_EXPIRED", "EMAIL_VERIFY_EXPIRED"],
    ErrorCode.PASSWORD_INVALID: ["PASSWORD_HASH_INVALID"],
    ErrorCode.SIGN_IN_EXPIRED: [
        "AUTH_RESTART",
        "PHONE_PASSWORD_PROTECTED",
        "SIGN_IN_FAILED",
        "SMS_CODE_CREATE_FAILED",
    ],
    ErrorCode.SERVER_MISCONFIGURED: [
        "API_ID_INVALID",
        "API_ID_PUBLISHED_FLOOD",
        "CONNECTION_API_ID_INVALID",
        "UPDATE_APP_TO_LOGIN",
    ],
    ErrorCode.SESSION_REVOKED: [
        "AUTH_KEY_DUPLICATED",
        "AUTH_KEY_INVALID",
        "AUTH_KEY_UNREGISTERED",
        "SESSION_EXPIRED",
        "SESSION_REVOKED",
        "USER_DEACTIVATED",
        "USER_DEACTIVATED_BAN",
    ],
    ErrorCode.ACCOUNT_FROZEN: ["FROZEN_METHOD_INVALID", "FROZEN_PARTICIPANT_MISSING"],
    ErrorCode.SOURCE_UNAVAILABLE: [
        "CHANNEL_BANNED",
        "CHANNEL_INVALID",
        "CHANNEL_PRIVATE",
        "CHANNEL_PUBLIC_GROUP_NA",
        "CHAT_FORBIDDEN",
        "CHAT_ID_INVALID",
        "PEER_ID_INVALID",
    ],
}
CODE_BY_RPC_NAME = {name: code for code, names in RPC_NAMES_BY_CODE.items() for name in names}
# A generated error class has only a generic `message`, such as BAD_REQUEST.
RPC_NAME_BY_TYPE = {error_type: name for name, error_type in rpc_errors_dict.items()}

# Statuses 400, 403 and 406. Despite its name, AuthKeyError is the base class of every 406.
PERMANENT_ERRORS = (errors.BadRequestError, errors.ForbiddenError, errors.AuthKeyError)
# OSError includes TimeoutError and ConnectionError. The last three come from the transport.
TELETHON_ERRORS = (
    errors.RPCError,
    errors.AuthKeyNotFound,
    OSError,
    EOFError,
    errors.InvalidBufferError,
    errors.TypeNotFoundError,
)


class TelegramError(ApiError):
    """A failed Telegram request. `rpc_name` is Telegram's name for the error, if it sent one."""

    def __init__(
        self, code: ErrorCode, retry_after: int | None = None, rpc_name: str | None = None
    ) -> None:
        super().__init__(code, retry_after)
        self.rpc_name = rpc_name


def translate_error(error: Exception) -> TelegramError:
    if isinstance(error, errors.FloodWaitError | errors.FloodPremiumWaitError):
        return TelegramError(ErrorCode.FLOOD_WAIT, max(error.seconds, 1))
    if isinstance(error, errors.AuthKeyNotFound):
        return TelegramError(ErrorCode.SESSION_REVOKED)
    if not isinstance(error, errors.RPCError):
        return TelegramError(ErrorCode.TELEGRAM_UNAVAILABLE)
    rpc_name = RPC_NAME_BY_TYPE.get(type(error), str(error.message))
    # INVALID_REQUEST tells the phone that a retry cannot succeed.
    is_permanent = isinstance(error, PERMANENT_ERRORS)
    default_code = ErrorCode.INVALID_REQUEST if is_permanent else ErrorCode.TELEGRAM_UNAVAILABLE
    return TelegramError(CODE_BY_RPC_NAME.get(rpc_name, default_code), rpc_name=rpc_name)
