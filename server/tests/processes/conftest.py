"""Real processes, each test with its own database."""

import itertools
from contextlib import AsyncExitStack, aclosing

import pytest

from dev.ports import find_free_port
from dev.processes import run_python
from dev.simulator.tcp import serve_simulator
from tests.support.servers import ServerClient


@pytest.fixture
async def exit_stack(own_database_url):
    """Closes before the database is dropped."""
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_python(exit_stack, own_database_url, tmp_path):
    """Start Python with `arguments`. Keyword arguments are settings."""
    indexes = itertools.count()

    def start(*arguments, **settings):
        defaults = {
            "database_url": own_database_url,
            "avatar_directory": tmp_path / "avatars",
            # An empty variable counts as unset, so the developer's credentials are never used.
            "telegram_api_id": "",
            "telegram_api_hash": "",
            "token_keys": "",
            "celery_broker_url": "",
            "smtp_host": "",
        }
        environment = {name.upper(): str(value) for name, value in (defaults | settings).items()}
        log_path = tmp_path / f"process-{next(indexes)}.log"
        return exit_stack.enter_async_context(run_python(arguments, environment, log_path))

    return start


@pytest.fixture
def start_command(start_python):
    """Start the `earshot` command."""
    program = "from earshot.cli import main; main()"
    return lambda *arguments, **settings: start_python("-c", program, *arguments, **settings)


@pytest.fixture
def start_dev_server(exit_stack, start_python):
    """Start `python -m dev`, and return a client whose `child` is the process."""

    async def start(*arguments, port=None, **settings):
        port = port or find_free_port()
        client = await exit_stack.enter_async_context(aclosing(ServerClient(port)))
        client.child = await start_python("-m", "dev", f"--port={port}", *arguments, **settings)
        await client.child.wait_until_ready(port)
        return client

    return start


@pytest.fixture
async def start_worker(exit_stack, start_dev_server, simulator):
    """Start a server process that shares the test's simulator."""
    port = await exit_stack.enter_async_context(serve_simulator(simulator))
    return lambda **settings: start_dev_server(f"--simulator-port={port}", **settings)
