"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from earshot import __version__
from earshot.auth import endpoints as auth_endpoints
from earshot.dependencies import ServicesDep
from earshot.feedback import endpoints as feedback_endpoints
from earshot.http_errors import install_error_handlers
from earshot.operations import health
from earshot.operations.metrics import MetricsMiddleware
from earshot.schemas import ErrorResponse, ServerInfo
from earshot.services import open_services
from earshot.settings import Settings
from earshot.stream import endpoints as stream_endpoints
from earshot.telegram.client import ClientFactory

router = APIRouter(
    prefix="/v1", responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}}
)


@router.get("/info")
async def get_server_info(services: ServicesDep) -> ServerInfo:
    return ServerInfo(version=__version__, is_feedback_enabled=services.settings.is_mail_enabled)


router.include_router(auth_endpoints.router)
router.include_router(feedback_endpoints.router)
router.include_router(stream_endpoints.router)


def create_app(settings: Settings, create_client: ClientFactory) -> FastAPI:
    """`create_client` builds the Telethon client of each connection to Telegram."""

    @asynccontextmanager
    async def run_services(app: FastAPI) -> AsyncIterator[None]:
        async with open_services(settings, create_client) as services:
            app.state.services = services
            yield

    return create_api(run_services)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and middleware, which need no settings."""
    app = FastAPI(
        title="Earshot",
        # The protocol's version, as in /v1. A release that keeps the protocol keeps the document.
        version="1",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The document lives in the repository; see earshot.openapi.
        openapi_url=None,
        # Telemetry logs would carry rejected input and exception messages.
        telemetry={"logs": False},
    )
    install_error_handlers(app)
    app.add_middleware(MetricsMiddleware)
    app.include_router(router)
    app.include_router(health.router)
    return app
