"""The Prometheus metrics of one process. Labels come from fixed sets, never from user input."""

import time

from prometheus_client import Counter, Gauge, Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

HTTP_REQUEST_SECONDS = Histogram(
    "earshot_http_request_seconds", "Duration of HTTP requests.", ["route", "status"]
)
OPEN_SOCKETS = Gauge("earshot_open_sockets", "Open WebSocket connections.")
SENT_FRAMES = Counter("earshot_sent_frames", "Frames sent to phones.", ["type"])
TELEGRAM_REQUEST_SECONDS = Histogram(
    "earshot_telegram_request_seconds", "Duration of Telegram requests.", ["request"]
)
LOG_EVENTS = Counter("earshot_log_events", "Earshot's own log events.", ["event", "error"])


def get_route_name(scope: Scope) -> str:
    """Return the name of the endpoint. Unlike the path, it holds no user input."""
    return str(scope["route"].name) if "route" in scope else "unmatched"


class MetricsMiddleware:
    """Measures HTTP requests and counts open sockets."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self._measure_request(scope, receive, send)
        elif scope["type"] == "websocket":
            with OPEN_SOCKETS.track_inprogress():
                await self._app(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    async def _measure_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        status = 500
        start_time = time.perf_counter()

        async def record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, record_status)
        finally:
            duration = time.perf_counter() - start_time
            HTTP_REQUEST_SECONDS.labels(get_route_name(scope), status).observe(duration)
