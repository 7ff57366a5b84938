"""The server side of Telegram's two-step verification: https://core.telegram.org/api/srp."""

import secrets
from functools import cache

from telethon.password import big_num_for_hash, compute_digest, sha256, xor
from telethon.tl import types

# Telegram's standard prime. Telethon runs a very slow primality test on any other.
_PRIME_BYTES = bytes.fromhex(
    "c71caeb9c6b1c9048e6c522f70f13f73980d40238e3e21c14934d037563d930f"
    "48198a0aa7c14058229493d22530f4dbfa336f6e0ac925139543aed44cce7c37"
    "20fd51f69458705ac68cd4fe6b6b13abdc9746512969328454f18faf8c595f64"
    "2477fe96bb2a941d5bcd1d4ac8cc49880708fa9b378e3c4f3a9060bee67cf9a4"
    "a4a695811051907e162753b56b0f6b410dba74d8a84b2a14b3144e0ef1284754"
    "fd17ed950d5965b4b9dd46582db1178d169c6bc465b0d6ff9ca3928fef5b9ae4"
    "e418fc15e83ebea0f87fa9ff5eed70050ded2849f47bf959d956850ce929851f"
    "0d8115f635b105ee2e4e15d04b2454bf6f4fadf034b10403119cd8e3b92fcc5b"
)
_PRIME = int.from_bytes(_PRIME_BYTES)
_GENERATOR = 3
_GENERATOR_BYTES = big_num_for_hash(_GENERATOR)

ALGORITHM = types.PasswordKdfAlgoSHA256SHA256PBKDF2HMACSHA512iter100000SHA256ModPow(
    salt1=b"simulator-salt-1", salt2=b"simulator-salt-2", g=_GENERATOR, p=_PRIME_BYTES
)


@cache
def _compute_verifier(password: str) -> int:
    return int.from_bytes(compute_digest(ALGORITHM, password))


class SrpChallenge:
    """One `account.getPassword` exchange."""

    def __init__(self, password: str) -> None:
        self.srp_id = secrets.randbits(63)
        self._verifier = _compute_verifier(password)
        self._secret = secrets.randbits(256)
        multiplier = int.from_bytes(sha256(_PRIME_BYTES, _GENERATOR_BYTES))
        self.public_value = big_num_for_hash(
            (multiplier * self._verifier + pow(_GENERATOR, self._secret, _PRIME)) % _PRIME
        )

    def build_parameters(self, hint: str | None) -> types.account.Password:
        return types.account.Password(
            new_algo=ALGORITHM,
            new_secure_algo=types.SecurePasswordKdfAlgoUnknown(),
            secure_random=b"",
            has_password=True,
            current_algo=ALGORITHM,
            srp_B=self.public_value,
            srp_id=self.srp_id,
            hint=hint,
        )

    def verify_proof(self, proof: types.InputCheckPasswordSRP) -> bool:
        scrambler = int.from_bytes(sha256(proof.A, self.public_value))
        base = int.from_bytes(proof.A) * pow(self._verifier, scrambler, _PRIME)
        session_key = sha256(big_num_for_hash(pow(base, self._secret, _PRIME)))
        expected_proof = sha256(
            xor(sha256(_PRIME_BYTES), sha256(_GENERATOR_BYTES)),
            sha256(ALGORITHM.salt1),
            sha256(ALGORITHM.salt2),
            proof.A,
            self.public_value,
            session_key,
        )
        return secrets.compare_digest(proof.M1, expected_proof)
