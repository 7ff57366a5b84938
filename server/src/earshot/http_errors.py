"""Renders every failed HTTP request as an ErrorResponse."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from earshot.database import DATABASE_ERRORS
from earshot.errors import ApiError, ErrorCode, to_api_error
from earshot.feedback.alerts import alert_if_credentials_rejected
from earshot.limits.sizes import MAX_BODY_BYTES
from earshot.operations.metrics import get_route_name
from earshot.schemas import ErrorResponse

# Every other code is a 400.
STATUS_BY_CODE = {
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.TOKEN_INVALID: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SESSION_EXPIRED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SESSION_REVOKED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SIGN_IN_EXPIRED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.PHONE_BANNED: HTTPStatus.FORBIDDEN,
    ErrorCode.PHONE_NOT_ALLOWED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.FEEDBACK_DISABLED: HTTPStatus.NOT_FOUND,
    ErrorCode.SESSION_BUSY: HTTPStatus.CONFLICT,
    ErrorCode.CONNECTION_REPLACED: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.FLOOD_WAIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.TELEGRAM_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.SERVER_MISCONFIGURED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVER_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}
CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}

logger = structlog.get_logger()


def install_error_handlers(app: FastAPI) -> None:
    app.add_middleware(BodyLimitMiddleware)
    for error_type in (ApiError, *DATABASE_ERRORS, Exception):
        app.exception_handler(error_type)(_handle_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)


class BodyLimitMiddleware:
    """Starlette's body limit, which by itself refuses a declared length in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app: ASGIApp = self._app
        if scope["type"] == "http":
            declared_length = int(Headers(scope=scope).get("content-length", 0))
            if declared_length > MAX_BODY_BYTES:
                app = _render_error(ApiError(ErrorCode.REQUEST_TOO_LARGE))
        await app(scope, receive, send)


async def _handle_error(request: Request, error: Exception) -> JSONResponse:
    refusal = to_api_error(error)
    logger.info("request.refused", route=get_route_name(request.scope), error=refusal.code.value)
    await alert_if_credentials_rejected(request.app.state.services, error)
    return _render_error(refusal)


async def _handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return _render_error(ApiError(code), error.status_code, error.headers)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's own response would echo the input, a phone number or a password included.
    return _render_error(ApiError(ErrorCode.INVALID_REQUEST))


def _render_error(
    error: ApiError, status: int | None = None, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    response = JSONResponse(
        ErrorResponse(error=error.code, retry_after=error.retry_after).model_dump(),
        status or STATUS_BY_CODE.get(error.code, HTTPStatus.BAD_REQUEST),
        headers,
    )
    if error.retry_after is not None:
        response.headers["Retry-After"] = str(error.retry_after)
    return response
