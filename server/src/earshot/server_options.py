"""The uvicorn options that the server's limits depend on."""

from typing import Any

from earshot.limits.sizes import MAX_FRAME_BYTES
from earshot.settings import Settings

GRACEFUL_SHUTDOWN_SECONDS = 20


def get_uvicorn_options(settings: Settings) -> dict[str, Any]:
    return {
        "forwarded_allow_ips": settings.trusted_proxies,
        # Between MAX_FRAME_BYTES and this size, the phone gets an error frame instead of a close.
        "ws_max_size": 2 * MAX_FRAME_BYTES,
        # Compression keeps zlib state for each socket.
        "ws_per_message_deflate": False,
        "timeout_graceful_shutdown": GRACEFUL_SHUTDOWN_SECONDS,
    }
