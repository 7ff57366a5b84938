"""Construction of Telethon clients."""

from collections.abc import Callable

from telethon import TelegramClient
from telethon.network import Connection
from telethon.sessions import StringSession

from earshot import __version__
from earshot.settings import Settings

ClientFactory = Callable[[StringSession, type[Connection]], TelegramClient]


class KeyOnlySession(StringSession):
    """A session without Telethon's unbounded record of every user and chat that it has seen.

    Every request carries its own access hash, so nothing reads that record.
    """

    def process_entities(self, tlo: object) -> None:
        pass


def build_client(
    session: StringSession, transport_type: type[Connection], settings: Settings
) -> TelegramClient:
    return TelegramClient(
        session,
        settings.telegram_api_id,
        settings.telegram_api_hash.get_secret_value(),
        connection=transport_type,
        # Telegram shows these in the user's list of devices. They must be truthful and stable.
        device_model="Earshot",
        system_version="Server",
        app_version=__version__,
        # A flood wait is reported to the phone instead of being slept through.
        flood_sleep_threshold=0,
        # A move to another data centre uses one attempt, so 0 would break sign-in.
        request_retries=2,
        raise_last_call_error=True,
        sequential_updates=True,
    )
