from dataclasses import dataclass
from time import monotonic

from telethon import functions, types

from earshot.sources.schemas import SourceRef
from earshot.sponsored.schemas import SponsoredMessage
from earshot.telegram.connection import TelegramConnection
from earshot.telegram.peers import is_channel, to_input_peer

# Telegram's API terms set this duration.
CACHE_SECONDS = 300


@dataclass(frozen=True, slots=True)
class _CacheEntry:
    messages: list[SponsoredMessage]
    expires_at: float


class SponsoredService:
    """The sponsored messages of one connection."""

    def __init__(self, telegram: TelegramConnection) -> None:
        self._telegram = telegram
        self._cache: dict[int, _CacheEntry] = {}

    async def get_messages(self, source: SourceRef) -> list[SponsoredMessage]:
        if not is_channel(source):
            return []
        now = monotonic()
        self._cache = {
            chat_id: entry for chat_id, entry in self._cache.items() if entry.expires_at > now
        }
        if entry := self._cache.get(source.chat_id):
            return entry.messages
        request = functions.messages.GetSponsoredMessagesRequest(to_input_peer(source))
        reply = await self._telegram.invoke(request)
        is_empty = isinstance(reply, types.messages.SponsoredMessagesEmpty)
        messages = [] if is_empty else [_to_schema(message) for message in reply.messages]
        self._cache[source.chat_id] = _CacheEntry(messages, now + CACHE_SECONDS)
        return messages

    async def report_view(self, random_id: str) -> None:
        request = functions.messages.ViewSponsoredMessageRequest(random_id=bytes.fromhex(random_id))
        await self._telegram.invoke(request)

    async def report_click(self, random_id: str) -> None:
        await self._telegram.invoke(
            functions.messages.ClickSponsoredMessageRequest(random_id=bytes.fromhex(random_id))
        )


def _to_schema(message: types.SponsoredMessage) -> SponsoredMessage:
    return SponsoredMessage(
        random_id=message.random_id.hex(),
        title=message.title,
        text=message.message,
        url=message.url,
        button_text=message.button_text,
        is_recommended=bool(message.recommended),
        sponsor_info=message.sponsor_info,
        additional_info=message.additional_info,
    )
