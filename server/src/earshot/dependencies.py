"""FastAPI dependencies that several routers share."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from earshot.auth.tokens import SessionClaims
from earshot.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_session_claims(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    services: ServicesDep,
) -> SessionClaims:
    return await services.sessions.authenticate(credentials.credentials)


# Requires the bearer session token of a signed-in device.
SessionDep = Annotated[SessionClaims, Depends(get_session_claims)]
