"""The simulator as its own process: `python -m dev.simulator`.

Servers that start with `python -m dev --simulator-port PORT` share it.
"""

import argparse
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from dev import routes
from dev.simulator import Simulator
from dev.simulator.tcp import serve_simulator


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.simulator")
    parser.add_argument("--port", type=int, default=8100, help="for the servers")
    parser.add_argument("--control-port", type=int, default=8101, help="for the /dev routes")
    arguments = parser.parse_args()

    @asynccontextmanager
    async def accept_servers(app: FastAPI) -> AsyncIterator[None]:
        app.state.simulator = Simulator()
        async with serve_simulator(app.state.simulator, arguments.port):
            yield

    app = FastAPI(lifespan=accept_servers)
    app.include_router(routes.router)
    uvicorn.run(app, port=arguments.control_port)


if __name__ == "__main__":
    main()
