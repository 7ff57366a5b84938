"""Runs the application under uvicorn, for the production and the development entry points."""

from typing import Any

import structlog
import uvicorn
from fastapi import FastAPI

from earshot import __version__
from earshot.limits.sizes import MAX_FRAME_BYTES
from earshot.operations.garbage_collection import tune_garbage_collector
from earshot.operations.logs import configure_logging
from earshot.settings import Settings

GRACEFUL_SHUTDOWN_SECONDS = 20

logger = structlog.get_logger()


def get_uvicorn_options(settings: Settings) -> dict[str, Any]:
    return {
        "log_config": None,
        # Access logs hold client addresses.
        "access_log": False,
        "server_header": False,
        "forwarded_allow_ips": settings.trusted_proxies,
        # Between MAX_FRAME_BYTES and this size, the phone gets an error frame instead of a close.
        "ws_max_size": 2 * MAX_FRAME_BYTES,
        # Compression keeps zlib state for each socket.
        "ws_per_message_deflate": False,
        "timeout_graceful_shutdown": GRACEFUL_SHUTDOWN_SECONDS,
    }


def run_http_server(app: FastAPI, settings: Settings, host: str, port: int) -> None:
    """Serve until SIGTERM or SIGINT, then drain."""
    configure_logging()
    tune_garbage_collector()
    logger.info("server.starting", version=__version__, host=host, port=port)
    uvicorn.run(app, host=host, port=port, **get_uvicorn_options(settings))
