"""Telegram's RPC errors."""

from telethon.tl import types

_CODES_BY_PREFIX = {
    "PHONE_MIGRATE": 303,
    "AUTH_KEY_UNREGISTERED": 401,
    "SESSION_": 401,
    "USER_DEACTIVATED": 401,
    "AUTH_KEY_DUPLICATED": 406,
    "ALLOW_PAYMENT_REQUIRED": 406,
    "FLOOD_WAIT": 420,
    "FROZEN_METHOD_INVALID": 420,
    "INTERNAL": 500,
}


class SimulatedRpcError(Exception):
    """Raised by a handler to answer with the RPC error `name`, such as `FLOOD_WAIT_30`."""

    def __init__(self, name: str) -> None:
        super().__init__(name)
        self.name = name

    def build_response(self) -> types.RpcError:
        codes = (code for prefix, code in _CODES_BY_PREFIX.items() if self.name.startswith(prefix))
        return types.RpcError(next(codes, 400), self.name)
