"""Runs the `earshot` command of a virtual environment. scripts/check-install calls this."""

import asyncio
import secrets
import sys
from pathlib import Path

from dev.databases import create_temporary_database
from dev.ports import find_free_port
from dev.processes import run_process


async def check_installation(directory: Path, database_url: str) -> None:
    environment = {
        "DATABASE_URL": database_url,
        "AVATAR_DIRECTORY": str(directory / "avatars"),
        "PYTHONPATH": "",
        # Nothing here signs in, so the server never connects to Telegram.
        "TELEGRAM_API_ID": "1",
        "TELEGRAM_API_HASH": "unused",
        "TOKEN_KEYS": secrets.token_urlsafe(32),
    }
    options = (environment, directory / "output.log", directory)
    earshot = str(directory / "bin" / "earshot")

    async with run_process([earshot, "migrate"], *options) as migration:
        if await migration.process.wait() != 0:
            sys.exit(migration.log_path.read_text())
    port = find_free_port()
    async with run_process([earshot, "serve", f"--port={port}"], *options) as server:
        await server.wait_until_ready(port)
    async with run_process([earshot, "worker"], *options) as worker:
        await worker.wait_for_output("purge.finished")


def main() -> None:
    directory = Path(sys.argv[1])
    if paths := [*directory.glob("lib/*/site-packages/dev"), *directory.glob("lib/**/simulator")]:
        sys.exit(f"development code is installed: {paths}")
    with create_temporary_database() as database_url:
        asyncio.run(check_installation(directory, database_url))


if __name__ == "__main__":
    main()
