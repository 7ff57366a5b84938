"""Probes for a load balancer or an orchestrator."""

import asyncio

from fastapi import APIRouter

from earshot.dependencies import ServicesDep
from earshot.errors import ApiError, ErrorCode
from earshot.migrations import has_pending_migrations

_READINESS_TIMEOUT_SECONDS = 3

router = APIRouter(prefix="/health", include_in_schema=False)


@router.get("/live")
async def check_liveness() -> dict[str, str]:
    """The event loop answers. A database outage is no reason to restart the process."""
    return {"status": "live"}


@router.get("/ready")
async def check_readiness(services: ServicesDep) -> dict[str, str]:
    """The database answers, and has this version's migrations."""
    try:
        async with (
            asyncio.timeout(_READINESS_TIMEOUT_SECONDS),
            services.engine.connect() as connection,
        ):
            is_outdated = await connection.run_sync(has_pending_migrations)
    except TimeoutError:
        raise ApiError(ErrorCode.SERVER_UNAVAILABLE) from None
    if is_outdated:
        raise ApiError(ErrorCode.SERVER_MISCONFIGURED)
    return {"status": "ready"}
