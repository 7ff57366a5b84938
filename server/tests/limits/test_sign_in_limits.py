import secrets

import pytest

from earshot.limits.addresses import get_address_subject
from tests.support.database import execute_sql
from tests.support.sockets import ACK

HOURLY_REFUSAL = {"error": "rateLimited", "retryAfter": pytest.approx(3600, abs=60)}


@pytest.fixture
def start_isolated_server(start_server):
    """Counters are hashed under the token key, so a key of its own isolates a test."""
    token_keys = [secrets.token_hex()]
    return lambda **overrides: start_server(token_keys=token_keys, **overrides)


@pytest.fixture
def request_code(simulator):
    async def request(server, phone=None, address=None):
        phone = phone or simulator.create_account("noChats").phone
        headers = {"X-Forwarded-For": address} if address else None
        reply = await server.post_step("phone", headers, phone=phone)
        return reply.get("state", reply)

    return request


async def test_limit_by_address_is_shared_between_workers(start_isolated_server, request_code):
    first, second = [await start_isolated_server(hourly_codes_per_address=1) for _ in range(2)]

    assert await request_code(first) == "awaitingCode"
    assert await request_code(second) == HOURLY_REFUSAL


async def test_limit_by_number_ignores_its_formatting(start_isolated_server, request_code, account):
    server = await start_isolated_server(hourly_codes_per_phone=1)
    await request_code(server, account.phone)

    assert await request_code(server, " ".join(account.phone)) == HOURLY_REFUSAL
    assert await request_code(server) == "awaitingCode"


async def test_resending_counts_towards_the_limit_by_number(start_isolated_server, account):
    server = await start_isolated_server(hourly_codes_per_phone=1)
    token = await server.request_code(account)

    assert await server.post_step("resend", signInToken=token) == HOURLY_REFUSAL


async def test_limit_ends_with_its_window(start_isolated_server, request_code, database_url):
    server = await start_isolated_server(hourly_codes_per_address=1)
    await request_code(server)

    execute_sql(database_url, "UPDATE rate_counters SET expires_at = now()")

    assert await request_code(server) == "awaitingCode"
    assert await request_code(server) == HOURLY_REFUSAL


async def test_forwarded_address_is_ignored_by_default(start_isolated_server, request_code):
    server = await start_isolated_server(hourly_codes_per_address=1)
    await request_code(server, address="192.0.2.1")

    assert await request_code(server, address="192.0.2.2") == HOURLY_REFUSAL


async def test_forwarded_address_from_a_trusted_proxy_is_counted(
    start_isolated_server, request_code
):
    server = await start_isolated_server(hourly_codes_per_address=1, trusted_proxies=["127.0.0.1"])
    await request_code(server, address="192.0.2.1")

    assert await request_code(server, address="192.0.2.2") == "awaitingCode"
    assert await request_code(server, address="192.0.2.3, 192.0.2.1") == HOURLY_REFUSAL


@pytest.mark.parametrize(
    ("first", "second", "is_same_subject"),
    [
        ("2001:db8::1", "2001:db8::ffff:2", True),
        ("2001:db8::1", "2001:db8:0:1::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
def test_ipv6_addresses_are_counted_by_network(first, second, is_same_subject):
    assert (get_address_subject(first) == get_address_subject(second)) is is_same_subject


async def test_code_guesses_are_limited(start_isolated_server, account):
    server = await start_isolated_server(sign_in_attempts_per_minute=2)
    token = await server.request_code(account)

    replies = [await server.post_step("code", signInToken=token, code="00000") for _ in range(3)]

    assert [reply["error"] for reply in replies] == ["codeInvalid", "codeInvalid", "rateLimited"]


async def test_only_unfinished_sign_ins_count_as_pending(
    start_isolated_server, request_code, account, database_url
):
    execute_sql(database_url, "DELETE FROM devices WHERE NOT is_signed_in")
    server = await start_isolated_server(max_pending_sign_ins=1)
    await server.sign_in(account)

    assert await request_code(server) == "awaitingCode"
    assert await request_code(server) == {"error": "rateLimited", "retryAfter": 60}


async def test_allowlist_admits_only_its_numbers(start_isolated_server, request_code, account):
    server = await start_isolated_server(allowed_phones=[" ".join(account.phone)])

    assert await request_code(server, account.phone) == "awaitingCode"
    assert await request_code(server) == {"error": "phoneNotAllowed"}


async def test_connections_of_a_device_are_limited(start_isolated_server, account):
    server = await start_isolated_server(connections_per_minute=1)
    socket = await server.connect(account)

    assert (await server.authenticate(socket.token))["error"] == "rateLimited"
    assert await socket.request("ping") == ACK
