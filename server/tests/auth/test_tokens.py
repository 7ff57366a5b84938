from base64 import urlsafe_b64decode
from datetime import timedelta

import jwt
import pytest

from dev.simulator import LOGIN_CODE
from tests.support.sockets import build_refusal

OLD_KEY = "the key that was in use before the rotation"
NEW_KEY = "the key that is in use after the rotation"
FOREIGN_KEY = jwt.Key.load("a key that the server has never been given", "HS256")


@pytest.fixture
async def token(server, account):
    return await server.sign_in(account)


def reencode(token, key, algorithm):
    payload = jwt.decode(token, options={"verify_signature": False})
    headers = {"kid": jwt.get_unverified_header(token)["kid"]}
    return jwt.encode(payload, key, algorithm, headers=headers)


@pytest.mark.parametrize(
    "corrupt",
    [
        pytest.param(lambda token: reencode(token, FOREIGN_KEY, "HS256"), id="forged"),
        pytest.param(lambda token: reencode(token, None, "none"), id="unsigned"),
        pytest.param(lambda token: token[:-8], id="truncated"),
        pytest.param(lambda token: jwt.encode({}, FOREIGN_KEY, "HS256"), id="no key id"),
        pytest.param(lambda token: "không phải token", id="not a JWT"),
    ],
)
async def test_inauthentic_token_is_refused(server, token, corrupt):
    assert await server.authenticate(corrupt(token)) == build_refusal("tokenInvalid")


async def test_expired_token_is_refused(server, token):
    expired_token = server.reissue_token(token, timedelta(seconds=-1))

    assert await server.authenticate(expired_token) == build_refusal("sessionExpired")


async def test_sign_in_token_does_not_open_a_socket(server, account):
    reply = await server.authenticate(await server.request_code(account))

    assert reply == build_refusal("tokenInvalid")


async def test_session_token_is_not_a_sign_in_token(server, token):
    reply = await server.post_step("code", signInToken=token, code=LOGIN_CODE)

    assert reply == {"error": "tokenInvalid"}


async def test_code_token_cannot_skip_to_the_password_step(server, account):
    token = await server.request_code(account)

    reply = await server.post_step("password", signInToken=token, password="correct horse")

    assert reply == {"error": "tokenInvalid"}


async def test_auth_renews_the_token(server, token):
    old_token = server.reissue_token(token, timedelta(hours=1))

    renewed_token = (await server.authenticate(old_token))["sessionToken"]

    old, renewed = (
        jwt.decode(text, options={"verify_signature": False}) for text in (old_token, renewed_token)
    )
    assert renewed["exp"] - old["exp"] > timedelta(days=179).total_seconds()


async def test_token_does_not_disclose_its_claims(server, account, token):
    claims = server.decode_token(token)
    payload = urlsafe_b64decode(token.split(".")[1] + "==").decode()

    assert claims.telegram_session not in payload
    assert str(account.user_id) not in payload


async def test_key_rotation_signs_nobody_out(start_server, account):
    token = await (await start_server(token_keys=[OLD_KEY])).sign_in(account)

    during = await (await start_server(token_keys=[NEW_KEY, OLD_KEY])).authenticate(token)
    after = await (await start_server(token_keys=[NEW_KEY])).authenticate(during["sessionToken"])

    assert after["type"] == "auth.result"


async def test_token_under_a_removed_key_is_refused(start_server, token):
    server = await start_server(token_keys=[NEW_KEY])

    assert await server.authenticate(token) == build_refusal("tokenInvalid")
