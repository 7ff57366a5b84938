"""Sign-in: phone, code, then the two-step password if the account has one."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from telethon import types

from earshot.auth import telegram_steps
from earshot.auth.accounts import to_account
from earshot.auth.pending import PendingConnections
from earshot.auth.phones import normalize_phone
from earshot.auth.repository import DeviceRepository
from earshot.auth.schemas import CodeRequested, PasswordRequired, SignedIn
from earshot.auth.srp import SrpPool
from earshot.auth.tokens import Claims, CodeClaims, PasswordClaims, SessionClaims, TokenCodec
from earshot.errors import ApiError, ErrorCode
from earshot.limits.limiter import HOUR_SECONDS, MINUTE_SECONDS, RateLimiter
from earshot.settings import Settings
from earshot.telegram.connection import TelegramConnection

# After one of these, the user starts again from the phone step.
FINAL_ERRORS = {
    ErrorCode.CODE_EXPIRED,
    ErrorCode.PHONE_BANNED,
    ErrorCode.PHONE_UNREGISTERED,
    ErrorCode.SESSION_REVOKED,
    ErrorCode.SIGN_IN_EXPIRED,
}

logger = structlog.get_logger()


@dataclass(frozen=True)
class SignInService:
    settings: Settings
    tokens: TokenCodec
    devices: DeviceRepository
    rate_limiter: RateLimiter
    connections: PendingConnections
    srp: SrpPool

    async def request_code(self, phone_text: str, address: str) -> CodeRequested:
        try:
            phone = normalize_phone(phone_text)
        except ValueError:
            raise ApiError(ErrorCode.PHONE_INVALID) from None
        await self._authorize_code_request(phone, address)
        device_id = uuid4()
        if not await self.devices.create_pending(
            device_id, self._sign_in_lifetime, self.settings.max_pending_sign_ins
        ):
            raise ApiError(ErrorCode.RATE_LIMITED, MINUTE_SECONDS)
        try:
            telegram = await self.connections.get_connection(device_id, telegram_session="")
            sent_code = await telegram_steps.send_code(telegram, phone, self.settings)
        except Exception:
            await self._discard_sign_in(device_id)
            raise
        return self._describe_code(device_id, telegram, phone, sent_code)

    async def resend_code(self, token: str, address: str) -> CodeRequested:
        claims = self.tokens.decode(token, CodeClaims)
        await self._authorize_code_request(claims.phone, address)
        async with self._continue_sign_in(claims) as telegram:
            sent_code = await telegram_steps.resend_code(telegram, claims)
            return self._describe_code(claims.device_id, telegram, claims.phone, sent_code)

    async def submit_code(self, token: str, code_text: str) -> SignedIn | PasswordRequired:
        claims = self.tokens.decode(token, CodeClaims)
        code = telegram_steps.normalize_code(code_text)
        async with self._continue_sign_in(claims) as telegram:
            if user := await telegram_steps.check_code(telegram, claims, code):
                return await self._complete_sign_in(claims.device_id, telegram, user)
            next_claims = PasswordClaims(
                device_id=claims.device_id, telegram_session=telegram.export_session()
            )
            return PasswordRequired(
                state="awaitingPassword",
                sign_in_token=self.tokens.encode(next_claims, self._sign_in_lifetime),
                password_hint=await telegram_steps.get_password_hint(telegram),
            )

    async def submit_password(self, token: str, password: str) -> SignedIn:
        claims = self.tokens.decode(token, PasswordClaims)
        if not password:
            raise ApiError(ErrorCode.PASSWORD_INVALID)
        async with self._continue_sign_in(claims) as telegram:
            user = await telegram_steps.check_password(telegram, self.srp, password)
            return await self._complete_sign_in(claims.device_id, telegram, user)

    @property
    def _sign_in_lifetime(self) -> timedelta:
        return timedelta(seconds=self.settings.sign_in_lifetime_seconds)

    async def _authorize_code_request(self, phone: str, address: str) -> None:
        settings = self.settings
        # The address is counted first, so that the allowlist cannot be enumerated.
        await self.rate_limiter.consume(
            "codes.address", address, settings.hourly_codes_per_address, HOUR_SECONDS
        )
        if settings.allowed_phones and phone not in settings.allowed_phones:
            raise ApiError(ErrorCode.PHONE_NOT_ALLOWED)
        await self.rate_limiter.consume(
            "codes.phone", phone, settings.hourly_codes_per_phone, HOUR_SECONDS
        )

    @asynccontextmanager
    async def _continue_sign_in(self, claims: Claims) -> AsyncIterator[TelegramConnection]:
        device_id = claims.device_id
        if not await self.devices.can_continue_sign_in(device_id):
            raise ApiError(ErrorCode.SIGN_IN_EXPIRED)
        await self.rate_limiter.consume(
            "sign_in.attempts", device_id, self.settings.sign_in_attempts_per_minute, MINUTE_SECONDS
        )
        try:
            yield await self.connections.get_connection(device_id, claims.telegram_session)
        except ApiError as error:
            if error.code in FINAL_ERRORS:
                await self._discard_sign_in(device_id)
            if error.code is ErrorCode.SESSION_REVOKED:
                raise ApiError(ErrorCode.SIGN_IN_EXPIRED) from None
            raise

    async def _discard_sign_in(self, device_id: UUID) -> None:
        await self.connections.close(device_id)
        await self.devices.delete(device_id, is_signed_in=False)

    def _describe_code(
        self,
        device_id: UUID,
        telegram: TelegramConnection,
        phone: str,
        sent_code: types.auth.SentCode,
    ) -> CodeRequested:
        delivery = telegram_steps.DELIVERY_BY_TYPE.get(type(sent_code.type), "other")
        claims = CodeClaims(
            device_id=device_id,
            # Exported after the request, which can move the client to another data centre.
            telegram_session=telegram.export_session(),
            phone=phone,
            phone_code_hash=sent_code.phone_code_hash,
            is_email_code=delivery == "email",
        )
        logger.info("sign_in.code_requested", device_id=str(device_id), delivery=delivery)
        return CodeRequested(
            state="awaitingCode",
            sign_in_token=self.tokens.encode(claims, self._sign_in_lifetime),
            delivery=delivery,
            code_length=getattr(sent_code.type, "length", None),
            email_pattern=getattr(sent_code.type, "email_pattern", None),
            fragment_url=getattr(sent_code.type, "url", None),
        )

    async def _complete_sign_in(
        self, device_id: UUID, telegram: TelegramConnection, user: types.User
    ) -> SignedIn:
        claims = SessionClaims(
            device_id=device_id, telegram_session=telegram.export_session(), user_id=user.id
        )
        lifetime = timedelta(days=self.settings.session_lifetime_days)
        await self.devices.complete_sign_in(device_id, lifetime)
        await self.connections.close(device_id)
        logger.info("sign_in.completed", device_id=str(device_id))
        return SignedIn(
            state="ready",
            session_token=self.tokens.encode(claims, lifetime),
            account=to_account(user),
        )
