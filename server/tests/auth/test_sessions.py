import gc
import weakref
from datetime import timedelta

import pytest
from telethon import TelegramClient, functions

from tests.support.database import execute_sql
from tests.support.sockets import ACK, build_refusal
from tests.support.waiting import wait_until


async def sign_out(server, token):
    return await (await server.open_socket()).request("signout", token=token)


async def test_sign_out_on_the_authenticated_socket_logs_out_of_telegram(socket, account):
    assert await socket.request("signout", token=socket.token) == ACK
    assert (account.sessions, account.duplicated_key_count) == ([], 0)


async def test_socket_is_unauthenticated_after_its_sign_out(socket):
    await socket.request("signout", token=socket.token)

    assert await socket.request("sources.list") == build_refusal("unauthenticated")


async def test_token_is_refused_after_sign_out(server, socket):
    await socket.request("signout", token=socket.token)

    assert await server.authenticate(socket.token) == build_refusal("sessionRevoked")


async def test_sign_out_closes_the_socket_on_another_worker(start_server, socket, account):
    assert await sign_out(await start_server(), socket.token) == ACK

    assert await socket.receive_close_reason() == "sessionRevoked"
    assert (account.sessions, account.duplicated_key_count) == ([], 0)


async def test_sign_out_can_be_repeated(server, account):
    token = await server.sign_in(account)

    assert [await sign_out(server, token), await sign_out(server, token)] == [ACK, ACK]


async def test_sign_out_accepts_an_expired_token_of_a_purged_device(server, account, database_url):
    token = await server.sign_in(account)
    device_id = server.decode_token(token).device_id
    execute_sql(database_url, "DELETE FROM devices WHERE id = %s", [device_id])

    assert await sign_out(server, server.reissue_token(token, timedelta(days=-1))) == ACK
    assert account.sessions == []


async def test_sign_out_refuses_an_inauthentic_token(socket):
    assert await socket.request("signout", token="a.b.c") == build_refusal("tokenInvalid")


async def test_sign_out_is_not_acknowledged_until_telegram_accepts_it(server, account):
    token = await server.sign_in(account)
    account.inject_error(functions.auth.LogOutRequest, "FLOOD_WAIT_20")

    assert await sign_out(server, token) == build_refusal("floodWait", retryAfter=20)
    assert await sign_out(server, token) == ACK
    assert account.sessions == []


async def test_sign_out_of_an_earlier_device_keeps_the_current_session(server, account):
    earlier_token = await server.sign_in(account)
    socket = await server.connect(account)

    assert await socket.request("signout", token=earlier_token) == ACK

    assert (await socket.request("sources.list"))["type"] == "sources.result"
    assert account.sessions == [socket.telegram_session]


async def test_session_revoked_in_telegram_is_refused_at_auth(server, account):
    token = await server.sign_in(account)
    account.revoke_sessions()

    assert await server.authenticate(token) == build_refusal("sessionRevoked")


@pytest.mark.parametrize("rpc_name", ["SESSION_REVOKED", "AUTH_KEY_DUPLICATED", "USER_DEACTIVATED"])
async def test_revocation_during_a_request_ends_the_device(server, socket, account, rpc_name):
    account.inject_error(functions.messages.GetDialogsRequest, rpc_name)

    assert await socket.request("sources.list") == build_refusal("sessionRevoked")
    assert await socket.receive_close_reason() == "sessionRevoked"
    assert await server.authenticate(socket.token) == build_refusal("sessionRevoked")


async def test_polling_detects_a_revocation(start_server, account, channel):
    socket = await (await start_server(poll_interval_seconds=0.05)).connect(account)
    await socket.watch(channel)

    account.revoke_sessions()

    assert await socket.receive_close_reason() == "sessionRevoked"


async def test_flood_wait_at_auth_does_not_end_the_device(server, account):
    token = await server.sign_in(account)
    account.inject_error(functions.users.GetUsersRequest, "FLOOD_WAIT_40")

    assert await server.authenticate(token) == build_refusal("floodWait", retryAfter=40)
    assert (await server.authenticate(token))["type"] == "auth.result"


async def test_lost_telegram_connection_closes_the_socket(socket, account):
    account.drop_connections()

    assert await socket.receive_close_reason() == "telegramUnavailable"


async def test_closing_the_socket_disconnects_from_telegram(socket, account):
    assert account.connection_count == 1

    await socket.websocket.close()

    await wait_until(lambda: account.connection_count == 0)


async def test_closed_socket_leaves_no_client_in_memory(start_server, account, channel):
    server = await start_server()
    socket = await server.connect(account)
    await socket.watch(channel)
    clients = weakref.WeakSet(
        item
        for item in gc.get_objects()
        if type(item) is TelegramClient
        and item.is_connected()
        and item.session.auth_key.key == socket.telegram_session.auth_key
    )
    assert len(clients) == 1

    await socket.websocket.close()
    await wait_until(lambda: server.services.leases.lease_count == 0)

    gc.collect()
    assert len(clients) == 0
