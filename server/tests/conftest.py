"""Tests share one database, simulator and server, and stay apart by using their own accounts."""

from contextlib import AsyncExitStack

import pytest

from dev.simulator import Simulator
from earshot.database import create_database_engine
from earshot.settings import Settings
from tests.support.database import create_test_database
from tests.support.servers import run_server
from tests.support.smtp import Mailbox

NO_LIMIT = 1_000_000


@pytest.fixture(scope="session")
def database_url():
    with create_test_database() as url:
        yield url


@pytest.fixture(scope="session")
def build_settings(database_url, tmp_path_factory):
    defaults = {
        "database_url": database_url,
        "telegram_api_id": 1,
        "telegram_api_hash": "simulator",
        "token_keys": ["a token key that only the tests use"],
        "avatar_directory": tmp_path_factory.mktemp("avatars"),
        "hourly_codes_per_address": NO_LIMIT,
        "hourly_codes_per_phone": NO_LIMIT,
        "frames_per_second": NO_LIMIT,
        "poll_interval_seconds": NO_LIMIT,
        "reaction_interval_seconds": 0,
    }
    return lambda **overrides: Settings(**defaults | overrides)


@pytest.fixture(scope="session")
def simulator():
    return Simulator()


@pytest.fixture(scope="session")
async def shared_server(build_settings, simulator):
    async with run_server(build_settings(), simulator) as server:
        yield server


@pytest.fixture
async def server(shared_server):
    yield shared_server
    shared_server.abort_sockets()


@pytest.fixture
async def start_server(build_settings, simulator):
    """Start another worker on the same database, with the given settings changed."""
    async with AsyncExitStack() as stack:
        yield lambda **overrides: stack.enter_async_context(
            run_server(build_settings(**overrides), simulator)
        )


@pytest.fixture
def account(simulator):
    """A new account with no chats."""
    return simulator.create_account("noChats")


@pytest.fixture
def channel(account):
    return account.add_chat("Morning News")


@pytest.fixture
def group(account):
    return account.add_chat("Book Circle", "basicGroup")


@pytest.fixture(params=["channel", "supergroup", "basicGroup"])
def any_chat(request, account):
    return account.add_chat("Any Chat", request.param)


@pytest.fixture
async def socket(server, account):
    """An authenticated socket of `account`."""
    return await server.connect(account)


@pytest.fixture
async def mailbox():
    mailbox = Mailbox()
    await mailbox.start()
    yield mailbox
    mailbox.stop()


@pytest.fixture
def own_database_url():
    """A migrated database that no other test uses."""
    with create_test_database() as url:
        yield url


@pytest.fixture
async def own_engine(own_database_url):
    engine = create_database_engine(own_database_url)
    yield engine
    await engine.dispose()
