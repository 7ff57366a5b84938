"""The production application, with a stand-in for Telegram handed in."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import APIRouter, FastAPI
from telethon import TelegramClient

from dev import routes
from dev.simulator import Simulator, attach_simulator
from dev.simulator.tcp import create_tcp_transport
from dev.snapshot import restore_snapshot, save_snapshot
from earshot.app import create_app
from earshot.settings import Settings
from earshot.telegram.client import build_client


def create_simulated_app(settings: Settings, snapshot_path: Path) -> FastAPI:
    """Return an application that holds its own simulator and serves the /dev routes."""
    simulator = Simulator()

    @asynccontextmanager
    async def persist_sessions(_app: FastAPI) -> AsyncIterator[None]:
        restore_snapshot(simulator, snapshot_path)
        yield
        save_snapshot(simulator, snapshot_path)

    app = create_local_simulator_app(settings, simulator)
    app.state.simulator = simulator
    app.include_router(routes.router)
    app.include_router(APIRouter(lifespan=persist_sessions))
    return app


def create_local_simulator_app(settings: Settings, simulator: Simulator) -> FastAPI:
    """Return an application that uses a simulator in this process."""
    return _create_attached_app(settings, simulator.attach)


def create_shared_simulator_app(settings: Settings, simulator_port: int) -> FastAPI:
    """Return an application that uses the simulator of another process."""
    open_transport = create_tcp_transport(simulator_port)
    return _create_attached_app(settings, lambda client: attach_simulator(client, open_transport))


def _create_attached_app(
    settings: Settings, attach_client: Callable[[TelegramClient], TelegramClient]
) -> FastAPI:
    return create_app(
        settings,
        lambda session, transport_type: attach_client(
            build_client(session, transport_type, settings)
        ),
    )
