"""The connection handshake, sign-in and log-out."""

import inspect
import secrets
from datetime import UTC, datetime, timedelta
from typing import Any

from telethon.tl import functions, types

from dev.simulator.account import Account
from dev.simulator.content import HOME_DC_ID
from dev.simulator.errors import SimulatedRpcError
from dev.simulator.fixtures import LOGIN_CODE
from dev.simulator.session import Connection, Session
from dev.simulator.srp import SrpChallenge

# Sessions store an address for their data centre. The simulated sender never dials it.
DC_ADDRESS = "127.0.0.1"
DC_PORT = 443

_UNREGISTERED_ERROR = "PHONE_NUMBER_UNOCCUPIED"
_ZEROED_CONFIG_FIELDS: dict[str, Any] = {
    name: 0
    for name, parameter in inspect.signature(types.Config).parameters.items()
    if parameter.default is parameter.empty
}


def get_config(connection: Connection, _request: Any) -> types.Config:
    now = datetime.now(UTC)
    fields: dict[str, Any] = {
        "date": now,
        "expires": now + timedelta(hours=1),
        "test_mode": False,
        "this_dc": connection.dc_id,
        "dc_options": [types.DcOption(dc_id, DC_ADDRESS, DC_PORT) for dc_id in range(1, 6)],
        "dc_txt_domain_name": "",
        "me_url_prefix": "",
    }
    return types.Config(**_ZEROED_CONFIG_FIELDS | fields)


def get_users(connection: Connection, _request: Any) -> list[types.User]:
    return [connection.session.get_authorized_account().build_user()]


def send_code(connection: Connection, _request: Any) -> types.auth.SentCode:
    if connection.dc_id != HOME_DC_ID:
        raise SimulatedRpcError(f"PHONE_MIGRATE_{HOME_DC_ID}")
    account = connection.session.account
    if account is None:
        raise SimulatedRpcError("PHONE_NUMBER_APP_SIGNUP_FORBIDDEN")
    if account.sign_in_error and account.sign_in_error != _UNREGISTERED_ERROR:
        raise SimulatedRpcError(account.sign_in_error)
    connection.session.phone_code_hash = secrets.token_hex(9)
    return types.auth.SentCode(account.sent_code_type, connection.session.phone_code_hash)


def _get_account_awaiting_code(session: Session, phone_code_hash: str) -> Account:
    if session.account is None or phone_code_hash != session.phone_code_hash:
        raise SimulatedRpcError("PHONE_CODE_EXPIRED")
    return session.account


def resend_code(connection: Connection, request: Any) -> types.auth.SentCode:
    _get_account_awaiting_code(connection.session, request.phone_code_hash)
    return send_code(connection, request)


def sign_in(connection: Connection, request: Any) -> Any:
    session = connection.session
    account = _get_account_awaiting_code(session, request.phone_code_hash)
    code = request.email_verification.code if request.email_verification else request.phone_code
    if code != LOGIN_CODE:
        raise SimulatedRpcError("PHONE_CODE_INVALID" if code else "PHONE_CODE_EMPTY")
    if account.sign_in_error == _UNREGISTERED_ERROR:
        return types.auth.AuthorizationSignUpRequired()
    if account.password:
        session.is_awaiting_password = True
        raise SimulatedRpcError("SESSION_PASSWORD_NEEDED")
    session.authorize(account)
    return types.auth.Authorization(account.build_user())


def _get_account_awaiting_password(session: Session) -> Account:
    if session.account is None or not session.is_awaiting_password:
        raise SimulatedRpcError("AUTH_KEY_UNREGISTERED")
    return session.account


def get_password(connection: Connection, _request: Any) -> types.account.Password:
    account = _get_account_awaiting_password(connection.session)
    challenge = connection.session.srp_challenge = SrpChallenge(account.password or "")
    return challenge.build_parameters(account.password_hint)


def check_password(connection: Connection, request: Any) -> types.auth.Authorization:
    session = connection.session
    account = _get_account_awaiting_password(session)
    challenge, session.srp_challenge = session.srp_challenge, None
    if challenge is None or challenge.srp_id != request.password.srp_id:
        raise SimulatedRpcError("SRP_ID_INVALID")
    if not challenge.verify_proof(request.password):
        raise SimulatedRpcError("PASSWORD_HASH_INVALID")
    session.authorize(account)
    return types.auth.Authorization(account.build_user())


def log_out(connection: Connection, _request: Any) -> types.auth.LoggedOut:
    connection.session.revoke("AUTH_KEY_UNREGISTERED")
    return types.auth.LoggedOut()


HANDLERS = {
    functions.help.GetConfigRequest: get_config,
    functions.users.GetUsersRequest: get_users,
    functions.auth.SendCodeRequest: send_code,
    functions.auth.ResendCodeRequest: resend_code,
    functions.auth.SignInRequest: sign_in,
    functions.account.GetPasswordRequest: get_password,
    functions.auth.CheckPasswordRequest: check_password,
    functions.auth.LogOutRequest: log_out,
}
