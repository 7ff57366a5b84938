"""A real uvicorn server on the test's event loop, and a client of a server."""

import asyncio
from contextlib import asynccontextmanager, nullcontext

import uvicorn
import websockets

from dev.app import create_local_simulator_app
from dev.processes import create_http_client
from dev.simulator import LOGIN_CODE
from earshot.auth.tokens import SessionClaims
from earshot.operations.http_server import get_uvicorn_options
from tests.support.sockets import PhoneSocket
from tests.support.waiting import wait_until


class ServerClient:
    """Talks to the server on `port` as phones do."""

    def __init__(self, port):
        self.port = port
        self.http = create_http_client(port)
        self._sockets = []

    async def post_step(self, step, headers=None, **body):
        response = await self.http.post(f"/v1/sign-in/{step}", json=body, headers=headers)
        return response.json()

    async def request_code(self, account):
        """Return the sign-in token of the code step."""
        return (await self.post_step("phone", phone=account.phone))["signInToken"]

    async def submit_code(self, account):
        token = await self.request_code(account)
        return await self.post_step("code", signInToken=token, code=LOGIN_CODE)

    async def sign_in(self, account):
        """Return the session token of a new device."""
        reply = await self.submit_code(account)
        if account.password:
            token = reply["signInToken"]
            reply = await self.post_step("password", signInToken=token, password=account.password)
        return reply["sessionToken"]

    async def open_socket(self):
        url = f"ws://127.0.0.1:{self.port}/v1/stream"
        websocket = await websockets.connect(url, max_size=None, proxy=None)
        self._sockets.append(websocket)
        return PhoneSocket(websocket)

    async def authenticate(self, token):
        """Return the reply to `auth` on a new socket."""
        return await (await self.open_socket()).authenticate(token)

    async def connect(self, account, token=None, platform="android"):
        """Return an authenticated socket of the account's newest device, or of a new one."""
        socket = await self.open_socket()
        socket.token = token or await self.sign_in(account)
        socket.telegram_session = account.sessions[-1]
        reply = await socket.authenticate(socket.token, platform)
        assert reply["type"] == "auth.result", reply
        return socket

    def abort_sockets(self):
        while self._sockets:
            self._sockets.pop().transport.abort()

    async def aclose(self):
        self.abort_sockets()
        await self.http.aclose()


class RunningServer(ServerClient):
    def __init__(self, port, app, server_state):
        super().__init__(port)
        self._server_state = server_state
        self.services = app.state.services
        self.settings = self.services.settings

    @property
    def task_count(self):
        """The number of requests and sockets that the application is still handling."""
        return len(self._server_state.tasks)

    def decode_token(self, token):
        return self.services.sessions.tokens.decode(token, SessionClaims)

    def reissue_token(self, token, lifetime):
        return self.services.sessions.tokens.encode(self.decode_token(token), lifetime)


class _UvicornServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def run_server(settings, simulator):
    app = create_local_simulator_app(settings, simulator)
    options = get_uvicorn_options(settings)
    server = _UvicornServer(uvicorn.Config(app, host="127.0.0.1", port=0, **options))
    serving = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    client = RunningServer(server.servers[0].sockets[0].getsockname()[1], app, server.server_state)
    try:
        yield client
    finally:
        await client.aclose()
        server.should_exit = True
        await serving
