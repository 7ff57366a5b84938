"""Uses and ends the session of a signed-in device."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

import structlog
from telethon import functions

from earshot.auth.accounts import fetch_own_user, to_account
from earshot.auth.repository import DeviceRepository
from earshot.auth.schemas import Account
from earshot.auth.tokens import SessionClaims, TokenCodec
from earshot.avatars.cache import AvatarCache
from earshot.errors import ApiError, ErrorCode
from earshot.limits.admission import AdmissionQueue
from earshot.limits.limiter import MINUTE_SECONDS, RateLimiter
from earshot.settings import Settings
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.connector import TelegramConnector
from earshot.telegram.errors import TelegramError

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class Session:
    """A signed-in device while it is connected to Telegram."""

    device_id: UUID
    telegram: TelegramConnection
    account: Account
    is_premium: bool
    renewed_token: str


@dataclass(frozen=True)
class SessionService:
    settings: Settings
    tokens: TokenCodec
    devices: DeviceRepository
    rate_limiter: RateLimiter
    connector: TelegramConnector
    avatars: AvatarCache
    admission: AdmissionQueue = field(default_factory=AdmissionQueue)

    async def authenticate(self, token: str) -> SessionClaims:
        claims = self.tokens.decode(token, SessionClaims)
        if not await self.devices.is_signed_in(claims.device_id):
            raise ApiError(ErrorCode.SESSION_REVOKED)
        return claims

    def decode_sign_out_token(self, token: str) -> SessionClaims:
        """Accept any authentic token: its Telegram session outlives its expiry and its device."""
        return self.tokens.decode(token, SessionClaims, allow_expired=True)

    @asynccontextmanager
    async def open_session(self, token: str) -> AsyncIterator[Session]:
        async with self.admission.admit():
            claims = await self.authenticate(token)
            await self._count_connection(claims)
        lifetime = timedelta(days=self.settings.session_lifetime_days)
        try:
            async with self.connector.connect(
                claims.device_id, claims.telegram_session
            ) as telegram:
                # Under the lease, this also detects a sign-out since `authenticate`.
                if not await self.devices.renew(claims.device_id, lifetime):
                    raise ApiError(ErrorCode.SESSION_REVOKED)
                # Connecting succeeds even with a revoked key; this request does not.
                user = await fetch_own_user(telegram)
                renewed = claims.model_copy(update={"telegram_session": telegram.export_session()})
                logger.info("session.opened", device_id=str(claims.device_id))
                yield Session(
                    device_id=claims.device_id,
                    telegram=telegram,
                    account=to_account(user),
                    is_premium=bool(user.premium),
                    renewed_token=self.tokens.encode(renewed, lifetime),
                )
        except ApiError as error:
            if error.code is ErrorCode.SESSION_REVOKED:
                await self._delete_device(claims)
                logger.info("session.revoked", device_id=str(claims.device_id))
            raise

    async def sign_out(self, claims: SessionClaims) -> None:
        """Refuse the device's tokens, close its socket on any worker, and log out of Telegram."""
        await self._count_connection(claims)
        await self._delete_device(claims)
        try:
            async with self.connector.connect(
                claims.device_id, claims.telegram_session, ErrorCode.SESSION_REVOKED
            ) as telegram:
                await telegram.invoke(functions.auth.LogOutRequest())
        except TelegramError as error:
            if error.code is not ErrorCode.SESSION_REVOKED:
                raise
        except ApiError as error:
            # A concurrent sign-out took the lease, so the log-out is not confirmed yet.
            if error.code is ErrorCode.SESSION_REVOKED:
                raise ApiError(ErrorCode.SESSION_BUSY, retry_after=1) from None
            raise
        logger.info("session.signed_out", device_id=str(claims.device_id))

    async def _count_connection(self, claims: SessionClaims) -> None:
        await self.rate_limiter.consume(
            "connections", claims.device_id, self.settings.connections_per_minute, MINUTE_SECONDS
        )

    async def _delete_device(self, claims: SessionClaims) -> None:
        await self.devices.delete(claims.device_id, is_signed_in=True)
        await self.avatars.clear(claims.user_id)
