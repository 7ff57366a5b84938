import asyncio
import os

import pytest
from telethon import functions, types

from dev.simulator import LOGIN_CODE
from tests.support.database import execute_sql
from tests.support.waiting import wait_until


@pytest.fixture
def password_account(simulator):
    return simulator.create_account("password")


async def test_phone_and_code_sign_in_an_account_without_a_password(server, account):
    reply = await server.submit_code(account)

    assert reply["state"] == "ready"
    assert reply["account"] == {
        "userId": account.user_id,
        "name": account.first_name,
        "maskedPhone": f"+1 ••• ••{account.phone[-2:]}",
    }
    assert (await server.authenticate(reply["sessionToken"]))["account"] == reply["account"]


@pytest.mark.parametrize(
    ("sent_code_type", "expected"),
    [
        (types.auth.SentCodeTypeApp(5), {"delivery": "app", "codeLength": 5}),
        (
            types.auth.SentCodeTypeEmailCode("a**@example.org", 6),
            {"delivery": "email", "codeLength": 6, "emailPattern": "a**@example.org"},
        ),
        (
            types.auth.SentCodeTypeFragmentSms("https://example.org/code", 5),
            {"delivery": "fragment", "fragmentUrl": "https://example.org/code"},
        ),
        (types.auth.SentCodeTypeSmsWord(), {"delivery": "other", "codeLength": None}),
        (types.auth.SentCodeTypeSetUpEmailRequired(), {"error": "emailSetupRequired"}),
    ],
)
async def test_phone_step_says_where_the_code_went(server, account, sent_code_type, expected):
    account.sent_code_type = sent_code_type

    reply = await server.post_step("phone", phone=account.phone)

    assert reply.items() >= expected.items()


async def test_email_code_is_sent_as_an_email_verification(server, account):
    account.sent_code_type = types.auth.SentCodeTypeEmailCode("a**@example.org", 5)

    await server.submit_code(account)

    [request] = account.get_requests(functions.auth.SignInRequest)
    assert (request.email_verification.code, request.phone_code) == (LOGIN_CODE, None)


@pytest.mark.parametrize(
    ("rpc_name", "status", "expected"),
    [
        ("PHONE_NUMBER_INVALID", 400, {"error": "phoneInvalid"}),
        ("PHONE_NUMBER_BANNED", 403, {"error": "phoneBanned"}),
        ("PHONE_NUMBER_APP_SIGNUP_FORBIDDEN", 400, {"error": "phoneUnregistered"}),
        ("PHONE_NUMBER_FLOOD", 429, {"error": "tooManyAttempts"}),
        ("FLOOD_WAIT_30", 429, {"error": "floodWait", "retryAfter": 30}),
        ("API_ID_INVALID", 503, {"error": "serverMisconfigured"}),
    ],
)
async def test_phone_step_reports_telegrams_refusal(server, account, rpc_name, status, expected):
    account.sign_in_error = rpc_name

    response = await server.http.post("/v1/sign-in/phone", json={"phone": account.phone})

    assert (response.status_code, response.json()) == (status, expected)


async def test_refused_phone_step_leaves_no_device_or_lease(start_server, account, database_url):
    server = await start_server()
    account.sign_in_error = "PHONE_NUMBER_BANNED"
    device_ids = execute_sql(database_url, "SELECT id FROM devices ORDER BY id")

    await server.post_step("phone", phone=account.phone)

    assert execute_sql(database_url, "SELECT id FROM devices ORDER BY id") == device_ids
    assert server.services.leases.lease_count == 0


async def test_malformed_phone_is_refused(server):
    assert await server.post_step("phone", phone="+1 555") == {"error": "phoneInvalid"}


async def test_number_without_an_account_is_refused_at_the_code_step(server, simulator):
    reply = await server.submit_code(simulator.create_account("unregistered"))

    assert reply == {"error": "phoneUnregistered"}


async def test_wrong_code_can_be_corrected(server, account):
    token = await server.request_code(account)

    wrong = await server.post_step("code", signInToken=token, code="00000")
    correct = await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    assert wrong == {"error": "codeInvalid"}
    assert correct["state"] == "ready"


@pytest.mark.parametrize("code", [" 123 45\n", "12-345", "１２３４５", "١٢٣٤٥"])
async def test_code_is_accepted_as_people_type_it(server, account, code):
    token = await server.request_code(account)

    assert (await server.post_step("code", signInToken=token, code=code))["state"] == "ready"


async def test_empty_code_never_reaches_telegram(server, account):
    token = await server.request_code(account)

    assert await server.post_step("code", signInToken=token, code=" ") == {"error": "codeInvalid"}
    assert account.get_requests(functions.auth.SignInRequest) == []


async def test_expired_code_ends_the_sign_in(server, account):
    token = await server.request_code(account)
    account.inject_error(functions.auth.SignInRequest, "PHONE_CODE_EXPIRED")

    first = await server.post_step("code", signInToken=token, code=LOGIN_CODE)
    second = await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    assert [first, second] == [{"error": "codeExpired"}, {"error": "signInExpired"}]


async def test_resent_code_signs_in_with_the_new_token(server, account):
    resent = await server.post_step("resend", signInToken=await server.request_code(account))

    reply = await server.post_step("code", signInToken=resent["signInToken"], code=LOGIN_CODE)

    assert reply["state"] == "ready"


async def test_first_code_still_works_when_resending_is_unavailable(server, account):
    token = await server.request_code(account)
    account.inject_error(functions.auth.ResendCodeRequest, "SEND_CODE_UNAVAILABLE")

    resent = await server.post_step("resend", signInToken=token)
    reply = await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    assert resent == {"error": "resendUnavailable"}
    assert reply["state"] == "ready"


async def test_code_step_can_be_repeated_after_a_lost_reply(server, account):
    token = await server.request_code(account)
    await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    reply = await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    assert (await server.authenticate(reply["sessionToken"]))["type"] == "auth.result"
    assert len(account.sessions) == 1


async def test_password_step_can_be_repeated_after_a_lost_reply(server, password_account):
    token = (await server.submit_code(password_account))["signInToken"]
    await server.post_step("password", signInToken=token, password="correct horse")

    reply = await server.post_step("password", signInToken=token, password="correct horse")

    assert (await server.authenticate(reply["sessionToken"]))["type"] == "auth.result"
    assert len(password_account.sessions) == 1


async def test_sign_in_completes_when_telegrams_reply_is_lost(start_server, account):
    server = await start_server(telegram_timeout_seconds=2)

    with account.hold_responses(functions.auth.SignInRequest):
        reply = await server.submit_code(account)

    assert (await server.authenticate(reply["sessionToken"]))["type"] == "auth.result"


async def test_sign_in_token_cannot_be_used_after_the_first_auth(server, account):
    token = await server.request_code(account)
    signed_in = await server.post_step("code", signInToken=token, code=LOGIN_CODE)
    await server.authenticate(signed_in["sessionToken"])

    reply = await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    assert reply == {"error": "signInExpired"}


async def test_code_submitted_twice_at_once_leaves_a_working_session(server, account):
    token = await server.request_code(account)

    replies = await asyncio.gather(
        *(server.post_step("code", signInToken=token, code=LOGIN_CODE) for _ in range(2))
    )

    tokens = [reply["sessionToken"] for reply in replies if "sessionToken" in reply]
    assert {(await server.authenticate(token))["type"] for token in tokens} == {"auth.result"}
    assert len(account.sessions) == 1


async def test_two_step_account_is_asked_for_its_password_with_the_hint(server, password_account):
    reply = await server.submit_code(password_account)

    assert (reply["state"], reply["passwordHint"]) == ("awaitingPassword", "battery staple")


async def test_wrong_password_can_be_corrected(server, password_account):
    token = (await server.submit_code(password_account))["signInToken"]

    wrong = await server.post_step("password", signInToken=token, password="wrong")
    correct = await server.post_step("password", signInToken=token, password="correct horse")

    assert wrong == {"error": "passwordInvalid"}
    assert correct["state"] == "ready"


async def test_stale_password_parameters_are_fetched_again(server, password_account):
    password_account.inject_error(functions.auth.CheckPasswordRequest, "SRP_ID_INVALID")

    token = await server.sign_in(password_account)

    assert (await server.authenticate(token))["type"] == "auth.result"


async def test_code_step_uses_the_connection_of_the_phone_step(server, account):
    await server.submit_code(account)

    assert account.get_requests(functions.users.GetUsersRequest) == []


async def test_code_step_reconnects_after_telegram_drops_the_connection(server, simulator, account):
    token = await server.request_code(account)
    [session] = [s for s in simulator._sessions.values() if s.account is account and s.connections]
    session.connections[0].close()

    reply = await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    assert reply["state"] == "ready"


async def test_abandoned_sign_in_disconnects_and_expires(start_server, account):
    server = await start_server(sign_in_lifetime_seconds=1)
    token = await server.request_code(account)

    await wait_until(lambda: server.services.leases.lease_count == 0)

    reply = await server.post_step("code", signInToken=token, code=LOGIN_CODE)
    assert reply == {"error": "signInExpired"}


async def test_password_step_works_again_after_a_proof_process_dies(start_server, password_account):
    server = await start_server()
    token = (await server.submit_code(password_account))["signInToken"]
    server.services.sign_in.srp._executor.submit(os._exit, 1)
    await wait_until(lambda: server.services.sign_in.srp._executor._broken)

    first, second = [
        await server.post_step("password", signInToken=token, password="correct horse")
        for _ in range(2)
    ]

    assert first == {"error": "serverUnavailable", "retryAfter": 1}
    assert second["state"] == "ready"
