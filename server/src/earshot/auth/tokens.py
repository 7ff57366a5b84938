"""Tokens: signed JWTs whose claims, the Telegram session included, are encrypted."""

from datetime import UTC, datetime, timedelta
from typing import ClassVar, TypeVar
from uuid import UUID

import jwt
from pydantic import BaseModel, ConfigDict, Field

from earshot.errors import ApiError, ErrorCode
from earshot.keyring import SIGNING_ALGORITHM, Keyring


class Claims(BaseModel):
    model_config = ConfigDict(frozen=True, hide_input_in_errors=True)

    purpose: ClassVar[str]
    expiry_error: ClassVar[ErrorCode] = ErrorCode.SIGN_IN_EXPIRED

    device_id: UUID
    telegram_session: str = Field(repr=False)


class CodeClaims(Claims):
    purpose = "code"

    phone: str = Field(repr=False)
    phone_code_hash: str = Field(repr=False)
    is_email_code: bool


class PasswordClaims(Claims):
    purpose = "password"


class SessionClaims(Claims):
    purpose = "session"
    expiry_error = ErrorCode.SESSION_EXPIRED

    user_id: int


ClaimsT = TypeVar("ClaimsT", bound=Claims)


class TokenCodec:
    def __init__(self, keyring: Keyring) -> None:
        self._keyring = keyring

    def encode(self, claims: Claims, lifetime: timedelta) -> str:
        key = self._keyring.current
        payload = {
            "aud": claims.purpose,
            "exp": datetime.now(UTC) + lifetime,
            "data": key.cipher.encrypt(claims.model_dump_json().encode()).decode(),
        }
        return jwt.encode(payload, key.signing_key, SIGNING_ALGORITHM, headers={"kid": key.id})

    def decode(
        self, token: str, claims_type: type[ClaimsT], *, allow_expired: bool = False
    ) -> ClaimsT:
        try:
            key = self._keyring.keys_by_id[jwt.get_unverified_header(token)["kid"]]
            payload = jwt.decode(
                token,
                key.signing_key,
                [SIGNING_ALGORITHM],
                audience=claims_type.purpose,
                options={"require": ["exp"], "verify_exp": not allow_expired},
            )
        except jwt.ExpiredSignatureError:
            raise ApiError(claims_type.expiry_error) from None
        except (jwt.InvalidTokenError, KeyError):
            raise ApiError(ErrorCode.TOKEN_INVALID) from None
        return claims_type.model_validate_json(key.cipher.decrypt(payload["data"]))
