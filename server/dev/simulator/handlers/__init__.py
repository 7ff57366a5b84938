"""One function for each TL request. It takes the connection and the request."""

from collections.abc import Callable
from typing import Any

from dev.simulator.handlers import chats, dialogs, history, reactions, sign_in, updates
from dev.simulator.session import Connection

HANDLERS: dict[type, Callable[[Connection, Any], Any]] = {
    **chats.HANDLERS,
    **dialogs.HANDLERS,
    **history.HANDLERS,
    **reactions.HANDLERS,
    **sign_in.HANDLERS,
    **updates.HANDLERS,
}
