"""The composition root: the objects that one worker process shares between its requests."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, aclosing, asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from earshot.auth.pending import PendingConnections
from earshot.auth.repository import DeviceRepository
from earshot.auth.sessions import SessionService
from earshot.auth.sign_in import SignInService
from earshot.auth.srp import SrpPool
from earshot.auth.tokens import TokenCodec
from earshot.avatars.cache import AvatarCache
from earshot.database import create_database_engine
from earshot.keyring import Keyring
from earshot.leases.manager import LeaseManager
from earshot.leases.repository import LeaseRepository
from earshot.limits.limiter import RateLimiter
from earshot.limits.repository import RateCounterRepository
from earshot.settings import Settings
from earshot.telegram.client import ClientFactory
from earshot.telegram.connector import TelegramConnector


@dataclass(frozen=True)
class Services:
    settings: Settings
    engine: AsyncEngine
    rate_limiter: RateLimiter
    leases: LeaseManager
    avatars: AvatarCache
    sign_in: SignInService
    sessions: SessionService


@asynccontextmanager
async def open_services(
    settings: Settings, create_client: ClientFactory
) -> AsyncIterator[Services]:
    async with AsyncExitStack() as stack:
        engine = create_database_engine(settings.database_url)
        stack.push_async_callback(engine.dispose)
        lease_engine = create_database_engine(settings.database_url)
        stack.push_async_callback(lease_engine.dispose)

        leases = LeaseManager(LeaseRepository(engine), LeaseRepository(lease_engine), settings)
        await stack.enter_async_context(leases.run())
        connector = TelegramConnector(create_client, leases, settings.telegram_timeout_seconds)
        pending = PendingConnections(connector, settings.sign_in_lifetime_seconds)
        await stack.enter_async_context(aclosing(pending))
        srp = await stack.enter_async_context(aclosing(SrpPool()))

        keyring = Keyring(settings.token_keys)
        tokens = TokenCodec(keyring)
        devices = DeviceRepository(engine)
        rate_limiter = RateLimiter(RateCounterRepository(engine), keyring)
        avatars = AvatarCache(settings.avatar_directory, keyring)
        yield Services(
            settings=settings,
            engine=engine,
            rate_limiter=rate_limiter,
            leases=leases,
            avatars=avatars,
            sign_in=SignInService(settings, tokens, devices, rate_limiter, pending, srp),
            sessions=SessionService(settings, tokens, devices, rate_limiter, connector, avatars),
        )
