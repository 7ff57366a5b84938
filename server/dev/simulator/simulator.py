"""The simulator's accounts and auth keys, and its request dispatch."""

import asyncio
import secrets
import struct
from collections.abc import Callable
from functools import partial
from typing import Any

from telethon import TelegramClient
from telethon.crypto import AuthKey
from telethon.extensions import BinaryReader
from telethon.sessions import StringSession
from telethon.tl import functions

from dev.simulator.account import Account
from dev.simulator.content import HOME_DC_ID
from dev.simulator.errors import SimulatedRpcError
from dev.simulator.fixtures import ACCOUNT_FIXTURES, build_account
from dev.simulator.handlers import HANDLERS
from dev.simulator.handlers.sign_in import DC_ADDRESS, DC_PORT
from dev.simulator.phone_numbers import generate_phone_numbers
from dev.simulator.sender import AUTH_KEY_SIZE, Endpoint, attach_simulator
from dev.simulator.session import Connection, Session

_WRAPPER_TYPES = (
    functions.InvokeWithLayerRequest,
    functions.InvokeWithoutUpdatesRequest,
    functions.InitConnectionRequest,
)
_VECTOR_ID, _TRUE_ID, _FALSE_ID = 0x1CB5C415, 0x997275B5, 0xBC799737
_FIXTURES_BY_PHONE = {fixture.phone: fixture for fixture in ACCOUNT_FIXTURES.values()}


class Simulator:
    def __init__(self) -> None:
        self.accounts: dict[str, Account] = {}
        self._sessions: dict[bytes, Session] = {}
        self._phone_numbers = generate_phone_numbers()

    def find_account(self, phone: str) -> Account | None:
        """Return the account of the E.164 number `phone`. Fixture accounts load on first use."""
        if phone not in self.accounts and (fixture := _FIXTURES_BY_PHONE.get(phone)):
            self.accounts[phone] = build_account(fixture, phone, fixture.user_id)
        return self.accounts.get(phone)

    def get_account(self, phone: str) -> Account:
        account = self.find_account(phone)
        if account is None:
            raise KeyError(f"no account has the phone number {phone}")
        return account

    def create_account(self, fixture_name: str = "default") -> Account:
        """Return an isolated copy of a fixture account, with its own number and user id."""
        fixture = ACCOUNT_FIXTURES[fixture_name]
        phone = next(self._phone_numbers)
        account = self.accounts[phone] = build_account(fixture, phone, user_id=int(phone))
        return account

    def get_session(self, auth_key: bytes) -> Session:
        return self._sessions.setdefault(auth_key, Session(auth_key))

    def create_session(self, account: Account) -> str:
        """Sign in to `account` with no requests, and return the `StringSession` text."""
        auth_key = secrets.token_bytes(AUTH_KEY_SIZE)
        self.get_session(auth_key).authorize(account)
        string_session: Any = StringSession()
        string_session.set_dc(HOME_DC_ID, DC_ADDRESS, DC_PORT)
        string_session.auth_key = AuthKey(auth_key)
        return str(string_session.save())

    def attach(self, client: TelegramClient) -> TelegramClient:
        """Route all traffic of `client` to this simulator, in process."""
        return attach_simulator(client, self._open_local_transport)

    def accept_connection(self, auth_key: bytes, dc_id: int, client: Endpoint) -> Endpoint:
        connection = Connection(self.get_session(auth_key), dc_id, client.send_packet, client.close)
        connection.session.connections.append(connection)
        return Endpoint(partial(self._receive_packet, connection), connection.close)

    async def _open_local_transport(
        self, auth_key: bytes, dc_id: int, client: Endpoint
    ) -> Endpoint:
        # Packets reach the client on a later iteration of its event loop, as from a socket.
        schedule: Callable[..., Any] = asyncio.get_running_loop().call_soon_threadsafe
        deferred = Endpoint(partial(schedule, client.send_packet), partial(schedule, client.close))
        return self.accept_connection(auth_key, dc_id, deferred)

    def _receive_packet(self, connection: Connection, request_id: int, payload: bytes) -> None:
        request = BinaryReader(payload).tgread_object()
        connection.receives_updates = True
        while isinstance(request, _WRAPPER_TYPES):
            if isinstance(request, functions.InvokeWithoutUpdatesRequest):
                connection.receives_updates = False
            request = request.query
        try:
            response = self._execute_request(connection, request)
        except SimulatedRpcError as error:
            response = error.build_response()
        send_response = partial(connection.send_packet, request_id, _serialize_response(response))
        account = connection.session.account
        if account and type(request) in account.held_responses:
            account.held_responses[type(request)].append(send_response)
        else:
            send_response()

    def _execute_request(self, connection: Connection, request: Any) -> Any:
        session = connection.session
        if isinstance(request, functions.auth.SendCodeRequest):
            session.account = self.find_account("+" + request.phone_number.removeprefix("+"))
        if session.is_authorized and len(session.connections) > 1:
            session.get_authorized_account().duplicated_key_count += 1
            session.revoke("AUTH_KEY_UNREGISTERED")
            raise SimulatedRpcError("AUTH_KEY_DUPLICATED")
        if session.account:
            session.account.record_request(request)
        if type(request) not in HANDLERS:
            raise NotImplementedError(f"the simulator has no handler for {type(request).__name__}")
        return HANDLERS[type(request)](connection, request)


def _serialize_response(response: Any) -> bytes:
    if isinstance(response, bool):
        return struct.pack("<I", _TRUE_ID if response else _FALSE_ID)
    if isinstance(response, list):
        return struct.pack("<Ii", _VECTOR_ID, len(response)) + b"".join(map(bytes, response))
    return bytes(response)
