"""Runs servers and workers as child processes, for tests and benchmarks."""

import asyncio
import os
import signal
import sys
import time
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[1]

_TIMEOUT_SECONDS = 90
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
        async with create_http_client(port) as client:
            async for _ in self._poll():
                with suppress(httpx2.TransportError):
                    if (await client.get("/health/ready")).is_success:
                        return

    async def wait_for_output(self, text: str) -> None:
        async for _ in self._poll():
            if text in self.log_path.read_text():
                return

    async def _poll(self) -> AsyncIterator[None]:
        """Yield at intervals. Raise, with the output, on a timeout or when the process exits."""
        deadline = time.monotonic() + _TIMEOUT_SECONDS
        while self.process.returncode is None and time.monotonic() < deadline:
            yield
            await asyncio.sleep(_POLL_INTERVAL_SECONDS)
        raise RuntimeError(
            f"the process timed out or exited (status {self.process.returncode}):\n"
            f"{self.log_path.read_text()}"
        )


def create_http_client(port: int) -> httpx2.AsyncClient:
    return httpx2.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False)


@asynccontextmanager
async def run_process(
    command: Sequence[str], environment: Mapping[str, str], log_path: Path, directory: Path
) -> AsyncIterator[ChildProcess]:
    """Run `command` in `directory`, with its output in `log_path`. Kill it on exit."""
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(
            *command,
            cwd=directory,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
        )
    child = ChildProcess(process, log_path)
    try:
        yield child
    finally:
        await child.stop(signal.SIGKILL)


def run_python(
    arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> AbstractAsyncContextManager[ChildProcess]:
    return run_process([sys.executable, *arguments], environment, log_path, SERVER_DIRECTORY)
