"""Runs the application under uvicorn, for the production and the development entry points."""

import structlog
import uvicorn
from fastapi import FastAPI

from earshot import __version__
from earshot.operations.garbage_collection import tune_garbage_collector
from earshot.operations.logs import configure_logging
from earshot.server_options import get_uvicorn_options
from earshot.settings import Settings

logger = structlog.get_logger()


def run_http_server(app: FastAPI, settings: Settings, host: str, port: int) -> None:
    """Serve until SIGTERM or SIGINT, then drain."""
    configure_logging()
    tune_garbage_collector()
    logger.info("server.starting", version=__version__, host=host, port=port)
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        # Access logs hold client addresses.
        access_log=False,
        server_header=False,
        **get_uvicorn_options(settings),
    )
