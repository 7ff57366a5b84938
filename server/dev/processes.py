"""Runs servers and workers as child processes, for tests and benchmarks."""

import asyncio
import os
import signal
import sys
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[1]

_START_TIMEOUT_SECONDS = 90
_POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ChildProcess:
    process: asyncio.subprocess.Process
    log_path: Path

    async def stop(self, signal_number: int = signal.SIGTERM) -> int:
        """Send a signal and return the exit status."""
        with suppress(ProcessLookupError):
            self.process.send_signal(signal_number)
        return await self.process.wait()

    async def wait_until_ready(self, port: int) -> None:
        """Wait for the readiness check, or raise with the output if the process exits."""
        async with asyncio.timeout(_START_TIMEOUT_SECONDS), create_http_client(port) as client:
            while self.process.returncode is None:
                with suppress(httpx2.TransportError):
                    if (await client.get("/health/ready")).is_success:
                        return
                await asyncio.sleep(_POLL_INTERVAL_SECONDS)
        raise RuntimeError(f"the server exited during start-up:\n{self.log_path.read_text()}")


def create_http_client(port: int) -> httpx2.AsyncClient:
    return httpx2.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False)


@asynccontextmanager
async def run_python(
    arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> AsyncIterator[ChildProcess]:
    """Run Python in the server directory, with its output in `log_path`. Kill it on exit."""
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            *arguments,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
        )
    child = ChildProcess(process, log_path)
    try:
        yield child
    finally:
        await child.stop(signal.SIGKILL)
