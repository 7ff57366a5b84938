import asyncio

# Reached only by a failing test.
TIMEOUT_SECONDS = 30


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110 (the condition has no event to wait on)
            await asyncio.sleep(0.01)
