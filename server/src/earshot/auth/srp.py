"""Computes two-step password proofs in other processes.

The big-integer arithmetic holds the GIL, so even a thread would stall the event loop.
"""

import asyncio
import multiprocessing
import os
import signal
import threading
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool

from telethon import types
from telethon.password import compute_check

from earshot.errors import ApiError, ErrorCode

PROCESS_COUNT = 2


class SrpPool:
    """The processes start on first use."""

    def __init__(self) -> None:
        self._executor = _create_executor()

    async def compute_proof(
        self, parameters: types.account.Password, password: str
    ) -> types.InputCheckPasswordSRP:
        executor = self._executor
        try:
            proof: types.InputCheckPasswordSRP = await asyncio.wrap_future(
                executor.submit(compute_check, parameters, password)
            )
        except BrokenProcessPool:
            if executor is self._executor:
                self._executor = _create_executor()
            raise ApiError(ErrorCode.SERVER_UNAVAILABLE, retry_after=1) from None
        return proof

    async def aclose(self) -> None:
        await asyncio.to_thread(self._executor.shutdown, cancel_futures=True)


def _create_executor() -> ProcessPoolExecutor:
    # A forked process would inherit the Telegram sockets and keep them open.
    context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(PROCESS_COUNT, context, _initialize_process)


def _initialize_process() -> None:
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
