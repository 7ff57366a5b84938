import asyncio

import pytest

from earshot.errors import ApiError
from earshot.limits.admission import MAX_ADMITTED_COUNT, AdmissionQueue


async def test_a_burst_is_admitted_in_order_and_a_few_at_a_time():
    queue = AdmissionQueue()
    active, order, counts = set(), [], []

    async def connect(index):
        async with queue.admit():
            active.add(index)
            order.append(index)
            await asyncio.sleep(0)
            counts.append(len(active))
            active.remove(index)

    await asyncio.gather(*map(connect, range(50)))

    assert (order, max(counts)) == (list(range(50)), MAX_ADMITTED_COUNT)


async def test_a_connection_past_the_timeout_is_told_to_retry():
    queue = AdmissionQueue(timeout_seconds=0)

    with pytest.raises(ApiError, match="serverUnavailable"):
        async with queue.admit():
            await asyncio.Event().wait()
