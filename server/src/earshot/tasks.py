"""asyncio helpers."""

import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from typing import Any


class BackgroundTasks:
    """Tasks that live no longer than the `open_background_tasks` block that owns them."""

    def __init__(self, group: asyncio.TaskGroup) -> None:
        self._group = group
        self._tasks: set[asyncio.Task[None]] = set()

    @property
    def count(self) -> int:
        return len(self._tasks)

    def start(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = self._group.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    def cancel_all(self) -> None:
        for task in self._tasks:
            task.cancel()


@asynccontextmanager
async def open_background_tasks() -> AsyncIterator[BackgroundTasks]:
    """A TaskGroup that cancels its tasks on exit and raises the first exception unwrapped."""
    try:
        async with asyncio.TaskGroup() as group:
            tasks = BackgroundTasks(group)
            yield tasks
            tasks.cancel_all()
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None
