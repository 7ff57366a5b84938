from typing import Annotated

from fastapi import APIRouter, Depends, Request
from pydantic import Field

from earshot.auth.schemas import (
    CodeRequest,
    CodeRequested,
    PasswordRequest,
    PasswordRequired,
    PhoneRequest,
    ResendRequest,
    SignedIn,
)
from earshot.dependencies import ServicesDep
from earshot.limits.addresses import get_address_subject

router = APIRouter(prefix="/sign-in")


async def get_client_address(request: Request) -> str:
    """uvicorn has already replaced the address of a trusted proxy with the forwarded one."""
    return get_address_subject(request.client.host if request.client else "")


AddressDep = Annotated[str, Depends(get_client_address)]


@router.post("/phone")
async def request_code(
    body: PhoneRequest, address: AddressDep, services: ServicesDep
) -> CodeRequested:
    return await services.sign_in.request_code(body.phone, address)


@router.post("/resend")
async def resend_code(
    body: ResendRequest, address: AddressDep, services: ServicesDep
) -> CodeRequested:
    return await services.sign_in.resend_code(body.sign_in_token, address)


@router.post("/code")
async def submit_code(
    body: CodeRequest, services: ServicesDep
) -> Annotated[SignedIn | PasswordRequired, Field(discriminator="state")]:
    return await services.sign_in.submit_code(body.sign_in_token, body.code)


@router.post("/password")
async def submit_password(body: PasswordRequest, services: ServicesDep) -> SignedIn:
    return await services.sign_in.submit_password(body.sign_in_token, body.password)
