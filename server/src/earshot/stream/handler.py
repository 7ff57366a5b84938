"""The lifecycle of one socket: unauthenticated, then serving one device's session."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import AsyncExitStack, contextmanager, suppress
from functools import partial

import structlog

from earshot.auth.sessions import Session
from earshot.errors import ApiError, ErrorCode, to_api_error
from earshot.feedback.alerts import alert_if_credentials_rejected
from earshot.limits.sizes import MAX_CONCURRENT_REQUESTS
from earshot.services import Services
from earshot.stream.client_frames import AuthFrame, PingFrame, SignoutFrame
from earshot.stream.requests import RequestDispatcher
from earshot.stream.server_frames import AckFrame, AnyServerFrame, AuthResultFrame, ProgressFrame
from earshot.stream.transport import FrameTransport, SocketClosedError
from earshot.tasks import open_background_tasks

logger = structlog.get_logger()


class StreamHandler:
    def __init__(self, transport: FrameTransport, services: Services) -> None:
        self._transport = transport
        self._services = services
        # The id of an `auth` request that has no reply yet.
        self._auth_request_id: int | None = None

    async def serve(self) -> None:
        try:
            while True:
                sign_out = await self._serve_session(await self._wait_for_auth())
                await self._answer(sign_out.id, partial(self._sign_out, sign_out))
        except SocketClosedError:
            return
        except Exception as error:  # noqa: BLE001 (reported to the phone, and logged if unexpected)
            refusal = to_api_error(error)
            logger.info("stream.closed", error=refusal.code.value)
            await alert_if_credentials_rejected(self._services, error)
            await self._transport.close(self._auth_request_id, refusal)

    async def _wait_for_auth(self) -> AuthFrame:
        loop = asyncio.get_running_loop()
        deadline = loop.time() + self._services.settings.auth_timeout_seconds
        while loop.time() < deadline:
            try:
                async with asyncio.timeout_at(deadline):
                    frame = await self._transport.receive()
            except TimeoutError:
                break
            if isinstance(frame, AuthFrame):
                return frame
            if isinstance(frame, PingFrame):
                await self._transport.send(AckFrame(type="ack", id=frame.id))
            elif isinstance(frame, SignoutFrame):
                await self._answer(frame.id, partial(self._sign_out, frame))
            else:
                await self._transport.send_error(frame.id, ApiError(ErrorCode.UNAUTHENTICATED))
        raise ApiError(ErrorCode.UNAUTHENTICATED)

    async def _serve_session(self, auth: AuthFrame) -> SignoutFrame:
        """Answer requests until the device signs out, and return that request."""
        self._auth_request_id = auth.id
        async with AsyncExitStack() as stack:
            async with open_background_tasks() as tasks:
                # Unless its close is noticed, this socket could replace the phone's newer one.
                tasks.start(self._transport.prefetch_frame())
                with self._report_progress(auth.id):
                    opening = self._services.sessions.open_session(auth.token)
                    session = await stack.enter_async_context(opening)
            self._auth_request_id = None
            await self._transport.send(
                AuthResultFrame(
                    type="auth.result",
                    id=auth.id,
                    session_token=session.renewed_token,
                    account=session.account,
                )
            )
            dispatcher = RequestDispatcher(session, auth.platform, self._transport, self._services)
            return await self._serve_requests(session, dispatcher)

    async def _serve_requests(
        self, session: Session, dispatcher: RequestDispatcher
    ) -> SignoutFrame:
        async with open_background_tasks() as tasks:
            tasks.start(session.telegram.raise_on_disconnect())
            tasks.start(dispatcher.watcher.push_forever())
            permanent_task_count = tasks.count
            while True:
                frame = await self._transport.receive()
                if isinstance(frame, PingFrame):
                    await self._transport.send(AckFrame(type="ack", id=frame.id))
                elif isinstance(frame, AuthFrame):
                    await self._transport.send_error(frame.id, ApiError(ErrorCode.INVALID_REQUEST))
                elif isinstance(frame, SignoutFrame) and self._is_own_token(frame.token, session):
                    return frame
                elif tasks.count - permanent_task_count >= MAX_CONCURRENT_REQUESTS:
                    await self._transport.send_error(frame.id, ApiError(ErrorCode.RATE_LIMITED, 1))
                elif isinstance(frame, SignoutFrame):
                    tasks.start(self._answer(frame.id, partial(self._sign_out, frame)))
                else:
                    tasks.start(self._answer(frame.id, partial(dispatcher.dispatch, frame)))

    def _is_own_token(self, token: str, session: Session) -> bool:
        try:
            claims = self._services.sessions.decode_sign_out_token(token)
        except ApiError:
            return False
        return claims.device_id == session.device_id

    async def _sign_out(self, frame: SignoutFrame) -> AckFrame:
        sessions = self._services.sessions
        await sessions.sign_out(sessions.decode_sign_out_token(frame.token))
        return AckFrame(type="ack", id=frame.id)

    async def _answer(
        self, request_id: int, get_reply: Callable[[], Awaitable[AnyServerFrame]]
    ) -> None:
        """Send the request's final reply, or its refusal."""
        try:
            with self._report_progress(request_id):
                reply = await get_reply()
        except SocketClosedError:
            raise
        except Exception as error:
            refusal = to_api_error(error)
            await self._transport.send_error(request_id, refusal)
            if refusal.code is ErrorCode.SESSION_REVOKED:
                raise
        else:
            await self._transport.send(reply)

    @contextmanager
    def _report_progress(self, request_id: int) -> Iterator[None]:
        """Keep the phone's silence timeout from firing while the block runs."""

        async def send_progress_forever() -> None:
            with suppress(SocketClosedError):
                while True:
                    await asyncio.sleep(self._services.settings.progress_interval_seconds)
                    await self._transport.send(ProgressFrame(type="progress", id=request_id))

        task = asyncio.create_task(send_progress_forever())
        try:
            yield
        finally:
            task.cancel()
