"""The development server: `python -m dev`."""

import argparse
from functools import partial

from fastapi.middleware.cors import CORSMiddleware

from dev.app import create_shared_simulator_app, create_simulated_app
from dev.environment import (
    STATE_DIRECTORY,
    apply_server_defaults,
    has_telegram_credentials,
    prepare_database,
)
from earshot.app import create_app
from earshot.operations.environment import load_settings
from earshot.operations.http_server import run_http_server
from earshot.settings import Settings
from earshot.telegram.client import build_client

_LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="python -m dev",
        description="Serve Earshot on the Telegram simulator, or on Telegram itself when "
        "TELEGRAM_API_ID and TELEGRAM_API_HASH are set.",
    )
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--simulator-port", type=int, help="share the simulator that listens on this port"
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    is_simulated = arguments.simulator_port is not None or not has_telegram_credentials()
    apply_server_defaults(is_simulated=is_simulated)
    settings = load_settings(Settings)
    prepare_database(settings.database_url)

    if arguments.simulator_port is not None:
        app = create_shared_simulator_app(settings, arguments.simulator_port)
    elif is_simulated:
        app = create_simulated_app(settings, STATE_DIRECTORY / f"sessions-{arguments.port}.json")
    else:
        app = create_app(settings, partial(build_client, settings=settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=_LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    run_http_server(app, settings, arguments.host, arguments.port)


if __name__ == "__main__":
    main()
