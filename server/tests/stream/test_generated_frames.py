"""Seeded property tests: no frame causes an internal error, or affects another listener."""

import asyncio
import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from earshot.schemas import INT32_MAX
from tests.support.sockets import ACK, INTERIM_TYPES

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(), values, max_size=3),
    max_leaves=5,
)
MESSAGE_IDS = st.integers(-1, 12) | st.integers(INT32_MAX - 1, INT32_MAX + 1)
INT64_TEXTS = st.integers(-(2**63) - 1, 2**63).map(str)


def build_frame_strategy(known_sources):
    """Frames of each type with plausible and boundary values, and at most one arbitrary field."""
    sources = st.sampled_from(known_sources) | st.fixed_dictionaries(
        {"chatId": st.integers(-4 * 10**12 - 1, 1), "accessHash": st.none() | INT64_TEXTS}
    )
    cursors = st.builds(
        lambda source, cursor, limit: source | {"cursor": cursor, "limit": limit},
        sources,
        MESSAGE_IDS,
        st.integers(-1, 5001),
    )
    random_id = st.binary().map(bytes.hex)
    since = st.datetimes().map(lambda time: f"{time.isoformat()}+07:00")
    fields_by_type = {
        "auth": {"token": st.text(), "platform": st.just("ios")},
        "signout": {"token": st.text()},
        "ping": {},
        "sources.list": {},
        "posts.fetch": {"sources": st.lists(cursors, max_size=4)},
        "posts.get": {"source": sources, "messageIds": st.lists(MESSAGE_IDS, max_size=4)},
        "cursor.find": {"source": sources, "since": since},
        "reaction.send": {"source": sources, "messageId": MESSAGE_IDS},
        "read.mark": {"source": sources, "maxMessageId": MESSAGE_IDS},
        "avatar.get": {"source": sources, "photoId": INT64_TEXTS},
        "sponsored.get": {"source": sources},
        "sponsored.view": {"randomId": random_id},
        "sponsored.click": {"randomId": random_id},
    }

    @st.composite
    def draw_frame(draw):
        frame_type = draw(st.sampled_from(list(fields_by_type)))
        frame = draw(st.fixed_dictionaries(fields_by_type[frame_type]))
        frame |= {"type": frame_type, "id": draw(st.integers(0, 2**53))}
        if draw(st.integers(0, 3)) == 3:
            frame[draw(st.sampled_from(list(frame)))] = draw(JSON_VALUES)
        return json.dumps(frame)

    return draw_frame()


async def receive_answer(socket, data):
    """Send `data`, and return its final reply or its refusal."""
    await socket.websocket.send(data)
    return await socket.receive_matching(
        lambda frame: "id" in frame and frame["type"] not in INTERIM_TYPES
    )


async def check_answers(socket, strategy, example_count):
    loop = asyncio.get_running_loop()

    @settings(
        max_examples=example_count,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(strategy)
    def check_answer(data):
        answer = asyncio.run_coroutine_threadsafe(receive_answer(socket, data), loop).result()
        assert answer.get("error") != "internalError"

    # Hypothesis is synchronous, and the server runs on this loop.
    await asyncio.to_thread(check_answer)


@pytest.fixture
async def other_socket(server, simulator):
    return await server.connect(simulator.create_account("noChats"))


async def test_every_plausible_frame_gets_a_typed_answer(socket, channel, group, other_socket):
    for index in range(10):
        channel.publish(f"Post {index}")
        group.publish(f"Message {index}")
    strategy = build_frame_strategy([socket.get_ref(channel), socket.get_ref(group)])

    await check_answers(socket, strategy, example_count=600)

    assert await other_socket.request("ping") == ACK


async def test_arbitrary_data_gets_a_typed_answer(socket, other_socket):
    strategy = st.text() | st.binary() | JSON_VALUES.map(json.dumps)

    await check_answers(socket, strategy, example_count=200)

    assert await other_socket.request("ping") == ACK
