"""The Telegram requests of a sign-in."""

import unicodedata
from typing import Any

from telethon import functions, types

from earshot.auth.accounts import fetch_own_user
from earshot.auth.schemas import CodeDelivery
from earshot.auth.srp import SrpPool
from earshot.auth.tokens import CodeClaims
from earshot.errors import ApiError, ErrorCode
from earshot.settings import Settings
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.errors import TelegramError

DELIVERY_BY_TYPE: dict[type, CodeDelivery] = {
    types.auth.SentCodeTypeApp: "app",
    types.auth.SentCodeTypeEmailCode: "email",
    types.auth.SentCodeTypeFragmentSms: "fragment",
}
STALE_SRP_ERRORS = {"SRP_ID_INVALID", "SRP_PASSWORD_CHANGED"}


def normalize_code(text: str) -> str:
    """Return a numeric code as ASCII digits without separators, and a word code trimmed."""
    code = text.strip()
    if not any(character.isalpha() for character in code):
        code = "".join(str(unicodedata.decimal(digit)) for digit in code if digit.isdecimal())
    if not code:
        raise ApiError(ErrorCode.CODE_INVALID)
    return code


async def send_code(
    telegram: TelegramConnection, phone: str, settings: Settings
) -> types.auth.SentCode:
    request = functions.auth.SendCodeRequest(
        phone.removeprefix("+"),
        settings.telegram_api_id,
        settings.telegram_api_hash.get_secret_value(),
        types.CodeSettings(),
    )
    return _require_sent_code(await telegram.invoke(request))


async def resend_code(telegram: TelegramConnection, claims: CodeClaims) -> types.auth.SentCode:
    phone = claims.phone.removeprefix("+")
    request = functions.auth.ResendCodeRequest(phone, claims.phone_code_hash)
    return _require_sent_code(await telegram.invoke(request))


async def check_code(
    telegram: TelegramConnection, claims: CodeClaims, code: str
) -> types.User | None:
    """Return the user, or None if the account also needs its password."""
    request = functions.auth.SignInRequest(claims.phone.removeprefix("+"), claims.phone_code_hash)
    if claims.is_email_code:
        request.email_verification = types.EmailVerificationCode(code)
    else:
        request.phone_code = code
    try:
        return _require_user(await telegram.invoke(request))
    except TelegramError as error:
        if error.rpc_name == "SESSION_PASSWORD_NEEDED":
            return None
        return await _recover_authorization(telegram, error)


async def get_password_hint(telegram: TelegramConnection) -> str | None:
    parameters = await telegram.invoke(functions.account.GetPasswordRequest())
    return parameters.hint or None


async def check_password(telegram: TelegramConnection, srp: SrpPool, password: str) -> types.User:
    try:
        return await _send_password_proof(telegram, srp, password)
    except TelegramError as error:
        if error.rpc_name not in STALE_SRP_ERRORS:
            return await _recover_authorization(telegram, error)
    return await _send_password_proof(telegram, srp, password)


async def _recover_authorization(telegram: TelegramConnection, error: TelegramError) -> types.User:
    """Return the user if an attempt whose reply was lost has signed the key in, or raise `error`.

    Telegram does not document how it answers a repeated step, so any failure is checked.
    """
    try:
        return await fetch_own_user(telegram)
    except TelegramError:
        raise error from None


async def _send_password_proof(
    telegram: TelegramConnection, srp: SrpPool, password: str
) -> types.User:
    parameters = await telegram.invoke(functions.account.GetPasswordRequest())
    if not parameters.has_password:
        raise ApiError(ErrorCode.SIGN_IN_EXPIRED)
    proof = await srp.compute_proof(parameters, password)
    return _require_user(await telegram.invoke(functions.auth.CheckPasswordRequest(proof)))


def _require_sent_code(reply: Any) -> types.auth.SentCode:
    # The other replies, such as a demand for payment, are documented for official apps only.
    if not isinstance(reply, types.auth.SentCode):
        raise ApiError(ErrorCode.TELEGRAM_UNAVAILABLE)
    if isinstance(reply.type, types.auth.SentCodeTypeSetUpEmailRequired):
        raise ApiError(ErrorCode.EMAIL_SETUP_REQUIRED)
    return reply


def _require_user(reply: Any) -> types.User:
    if isinstance(reply, types.auth.AuthorizationSignUpRequired):
        raise ApiError(ErrorCode.PHONE_UNREGISTERED)
    user: types.User = reply.user
    return user
