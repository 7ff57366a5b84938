from telethon import functions

from earshot.sources.schemas import SourceRef
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.peers import is_channel, to_input_channel, to_input_peer


async def mark_read(telegram: TelegramConnection, source: SourceRef, max_message_id: int) -> None:
    """Mark every message up to `max_message_id` as read, on all of the account's devices."""
    await telegram.invoke(
        functions.channels.ReadHistoryRequest(to_input_channel(source), max_message_id)
        if is_channel(source)
        else functions.messages.ReadHistoryRequest(to_input_peer(source), max_message_id)
    )
