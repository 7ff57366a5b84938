"""The cryptographic keys that derive from the TOKEN_KEYS setting."""

import hmac
from base64 import urlsafe_b64encode
from collections.abc import Sequence

import jwt
from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

SIGNING_ALGORITHM = "HS256"


class ServerKey:
    """One entry of TOKEN_KEYS, expanded into an independent key for each purpose."""

    def __init__(self, secret: SecretStr) -> None:
        self.id = _derive_key(secret, "id")[:8].hex()
        self.signing_key = jwt.Key.load(_derive_key(secret, "signing"), SIGNING_ALGORITHM)
        self.hashing_key = _derive_key(secret, "hashing")
        self.cipher = Fernet(urlsafe_b64encode(_derive_key(secret, "encryption")))


class Keyring:
    def __init__(self, secrets: Sequence[SecretStr]) -> None:
        keys = [ServerKey(secret) for secret in secrets]
        self.current = keys[0]
        self.keys_by_id = {key.id: key for key in keys}

    def compute_hash(self, scope: str, subject: object) -> str:
        """Return a keyed hash, which can be stored in place of a phone number or an address."""
        return hmac.digest(self.current.hashing_key, f"{scope}:{subject}".encode(), "sha256").hex()


def _derive_key(secret: SecretStr, purpose: str) -> bytes:
    derivation = HKDF(SHA256(), length=32, salt=None, info=f"earshot {purpose}".encode())
    return derivation.derive(secret.get_secret_value().encode())
