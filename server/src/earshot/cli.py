"""The `earshot` command: the production entry point."""

import argparse
import sys
from functools import partial

from prometheus_client import start_http_server
from sqlalchemy.exc import OperationalError

from earshot import __version__
from earshot.app import create_app
from earshot.jobs.worker import run_worker
from earshot.migrations import upgrade_database
from earshot.operations.environment import load_settings
from earshot.operations.http_server import run_http_server
from earshot.settings import DatabaseSettings, JobSettings, Settings
from earshot.telegram.client import build_client


def migrate_database(_arguments: argparse.Namespace) -> None:
    try:
        upgrade_database(load_settings(DatabaseSettings).database_url)
    except OperationalError as error:
        sys.exit(f"earshot: cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}")


def serve_api(arguments: argparse.Namespace) -> None:
    settings = load_settings(Settings)
    if arguments.metrics_port is not None:
        start_http_server(arguments.metrics_port, arguments.metrics_host)
    app = create_app(settings, partial(build_client, settings=settings))
    run_http_server(app, settings, arguments.host, arguments.port)


def run_jobs(_arguments: argparse.Namespace) -> None:
    run_worker(load_settings(JobSettings))


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="earshot", description="The Earshot server. Settings come from the environment."
    )
    parser.add_argument("--version", action="version", version=__version__)
    commands = parser.add_subparsers(required=True, metavar="COMMAND")

    migrate = commands.add_parser("migrate", help="apply pending database migrations")
    migrate.set_defaults(run=migrate_database)

    serve = commands.add_parser("serve", help="serve the HTTP API and the socket")
    serve.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    serve.add_argument("--metrics-host", default="127.0.0.1", help="default: %(default)s")
    serve.add_argument("--metrics-port", type=int, help="serve Prometheus metrics on this port")
    serve.set_defaults(run=serve_api)

    worker = commands.add_parser("worker", help="deliver mail and purge expired data")
    worker.set_defaults(run=run_jobs)
    return parser


def main() -> None:
    arguments = create_parser().parse_args()
    arguments.run(arguments)
