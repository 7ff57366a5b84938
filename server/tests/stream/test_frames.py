"""Malformed frames, and the limits of one socket."""

import json

import pytest
from telethon import functions

from earshot.limits.sizes import MAX_CONCURRENT_REQUESTS, MAX_FRAME_BYTES, MAX_SOURCES_PER_REQUEST
from tests.support.sockets import ACK, build_refusal
from tests.support.waiting import wait_until

GET_DIALOGS = functions.messages.GetDialogsRequest


@pytest.mark.parametrize(
    ("data", "request_id"),
    [
        ("", None),
        ("not JSON", None),
        (b"\xff\x00", None),
        ("[" * 10_000, None),
        ('{"type": "ping"}', None),
        ('{"type": "ping", "id": -1}', None),
        ('{"type": "unknown", "id": 70}', 70),
        ('{"type": "posts.get", "id": 70}', 70),
    ],
    ids=lambda value: str(value)[:30],
)
async def test_malformed_frame_is_refused_and_the_socket_stays_open(socket, data, request_id):
    await socket.websocket.send(data)

    assert await socket.receive("error") == build_refusal("invalidRequest", id=request_id)
    assert await socket.request("ping") == ACK


async def test_private_chat_cannot_be_named_as_a_source(socket):
    source = {"chatId": 777000, "accessHash": "1"}

    reply = await socket.request("posts.get", source=source, messageIds=[1])

    assert reply == build_refusal("invalidRequest")


async def test_request_before_auth_is_refused(server):
    socket = await server.open_socket()

    assert await socket.request("sources.list") == build_refusal("unauthenticated")


async def test_ping_needs_no_auth(server):
    assert await (await server.open_socket()).request("ping") == ACK


async def test_request_sent_right_after_auth_is_answered(server, account):
    socket = await server.open_socket()

    await socket.send("auth", token=await server.sign_in(account), platform="ios")

    assert (await socket.request("sources.list"))["type"] == "sources.result"


async def test_second_auth_is_refused(socket):
    assert await socket.authenticate(socket.token) == build_refusal("invalidRequest")


async def test_failed_auth_closes_the_socket(server):
    socket = await server.open_socket()

    await socket.authenticate("a.b.c")

    await socket.wait_until_closed()
    assert socket.websocket.close_code == 1000


async def test_socket_without_auth_is_closed(start_server):
    socket = await (await start_server(auth_timeout_seconds=0.1)).open_socket()

    assert await socket.receive_close_reason() == "unauthenticated"


async def test_oversized_frame_is_refused(socket):
    reply = await socket.request("ping", padding="x" * MAX_FRAME_BYTES)

    assert reply == build_refusal("requestTooLarge")


async def test_frame_too_large_to_read_closes_the_socket(socket):
    await socket.websocket.send("x" * (2 * MAX_FRAME_BYTES + 1))

    await socket.wait_until_closed()
    assert socket.websocket.close_code in (1006, 1009)


def test_largest_valid_fetch_fits_in_a_frame():
    source = {
        "chatId": -4 * 10**12,
        "accessHash": str(-(2**63)),
        "cursor": 2**31 - 2,
        "limit": 5000,
    }
    frame = {"type": "posts.fetch", "id": 2**53 - 1, "sources": [source] * MAX_SOURCES_PER_REQUEST}

    assert len(json.dumps(frame)) < MAX_FRAME_BYTES


async def test_too_many_sources_are_refused(socket, channel):
    reply = await socket.watch(*[channel] * (MAX_SOURCES_PER_REQUEST + 1))

    assert reply["error"] == "invalidRequest"


async def test_frames_past_the_rate_are_refused(start_server):
    socket = await (await start_server(frames_per_second=1)).open_socket()

    request_ids = [await socket.send("ping") for _ in range(3)]

    replies = [await socket.receive_reply(request_id) for request_id in request_ids]
    assert replies == [ACK, ACK, build_refusal("rateLimited", retryAfter=1)]


async def test_requests_past_the_concurrency_limit_are_refused(socket, account):
    with account.hold_responses(GET_DIALOGS):
        for _ in range(MAX_CONCURRENT_REQUESTS):
            last_id = await socket.send("sources.list")

        assert await socket.request("sources.list") == build_refusal("rateLimited", retryAfter=1)

    assert (await socket.receive_reply(last_id))["type"] == "sources.result"


async def test_slow_request_does_not_delay_another(socket, account, channel):
    with account.hold_responses(GET_DIALOGS):
        await socket.send("sources.list")

        assert (await socket.watch(channel))["type"] == "posts.fetched"


async def test_slow_request_reports_progress(start_server, account):
    socket = await (await start_server(progress_interval_seconds=0.05)).connect(account)
    socket.frames.clear()

    with account.hold_responses(GET_DIALOGS):
        request_id = await socket.send("sources.list")

        assert await socket.receive("progress") == {"type": "progress", "id": request_id}


async def test_request_that_telegram_never_answers_times_out(start_server, account):
    socket = await (await start_server(telegram_timeout_seconds=1)).connect(account)

    with account.hold_responses(GET_DIALOGS):
        assert await socket.request("sources.list") == build_refusal("telegramUnavailable")


async def test_unexpected_failure_affects_only_its_request(socket, monkeypatch):
    async def fail(*_):
        raise KeyError("a programming error")

    monkeypatch.setattr("earshot.stream.requests.list_sources", fail)

    assert await socket.request("sources.list") == build_refusal("internalError")
    assert await socket.request("ping") == ACK


async def test_slow_reader_is_disconnected_instead_of_buffered_for(start_server, account, channel):
    for _ in range(5000):
        channel.publish("long " * 4000)
    socket = await (await start_server(send_timeout_seconds=0.2)).connect(account)
    socket.websocket.transport.pause_reading()

    await socket.send(
        "posts.fetch", sources=[socket.get_ref(channel) | {"cursor": 0, "limit": 5000}]
    )

    await wait_until(lambda: account.connection_count == 0)
    assert len(account.get_requests(functions.messages.GetHistoryRequest)) < 25
