"""Adds a thumbs-up without erasing the user's own reactions."""

from time import monotonic
from typing import Any

from telethon import functions, types

from earshot.auth.sessions import Session
from earshot.limits.limiter import RateLimiter
from earshot.posts.albums import MAX_ALBUM_SIZE, group_albums
from earshot.posts.messages import fetch_messages
from earshot.reactions.own_reactions import THUMBS_UP, get_own_reactions, has_thumbs_up
from earshot.reactions.schemas import ReactionOutcome
from earshot.sources.schemas import SourceRef
from earshot.telegram.errors import TelegramError
from earshot.telegram.peers import to_input_peer

DEFAULT_SLOT_COUNT = 1
PREMIUM_SLOT_COUNT = 3
FORBIDDEN_CACHE_SECONDS = 600
FLOOD_WAIT_SCOPE = "reactions.flood_wait"

CHAT_FORBIDDEN_ERRORS = {
    "CHAT_WRITE_FORBIDDEN",
    "PREMIUM_ACCOUNT_REQUIRED",
    "REACTION_INVALID",
    "USER_BANNED_IN_CHANNEL",
}
OUTCOME_BY_RPC_NAME: dict[str | None, ReactionOutcome] = {
    **dict.fromkeys(CHAT_FORBIDDEN_ERRORS, "forbidden"),
    "CUSTOM_REACTIONS_TOO_MANY": "forbidden",
    "DOCUMENT_INVALID": "forbidden",
    "REACTION_EMPTY": "forbidden",
    "REACTIONS_TOO_MANY": "forbidden",
    "MESSAGE_NOT_MODIFIED": "alreadyPresent",
    "MESSAGE_ID_INVALID": "postDeleted",
    "MSG_ID_INVALID": "postDeleted",
}


class ReactionService:
    """The reactions of one connection. The pace and flood waits apply to the whole account."""

    def __init__(
        self, session: Session, rate_limiter: RateLimiter, interval_seconds: float
    ) -> None:
        self._telegram = session.telegram
        self._user_id = session.account.user_id
        self._slot_count = PREMIUM_SLOT_COUNT if session.is_premium else DEFAULT_SLOT_COUNT
        self._rate_limiter = rate_limiter
        self._interval_seconds = interval_seconds
        self._forbidden_until: dict[int, float] = {}

    async def send_thumbs_up(self, source: SourceRef, message_id: int) -> ReactionOutcome:
        if monotonic() < self._forbidden_until.get(source.chat_id, 0):
            return "forbidden"
        await self._rate_limiter.check_flood_wait(FLOOD_WAIT_SCOPE, self._user_id)
        try:
            return await self._add_thumbs_up(source, message_id)
        except TelegramError as error:
            if error.retry_after:
                await self._rate_limiter.record_flood_wait(
                    FLOOD_WAIT_SCOPE, self._user_id, error.retry_after
                )
            if error.rpc_name in CHAT_FORBIDDEN_ERRORS:
                self._forbidden_until[source.chat_id] = monotonic() + FORBIDDEN_CACHE_SECONDS
            if outcome := OUTCOME_BY_RPC_NAME.get(error.rpc_name):
                return outcome
            raise

    async def _add_thumbs_up(self, source: SourceRef, message_id: int) -> ReactionOutcome:
        # A request replaces the account's whole list of reactions, so read the list first.
        message = await self._find_target(source, message_id)
        if message is None:
            return "postDeleted"
        own_reactions = await self._read_own_reactions(source, message)
        if own_reactions is not None and has_thumbs_up(own_reactions):
            return "alreadyPresent"
        if own_reactions is None or len(own_reactions) >= self._slot_count:
            return "noFreeSlot"
        if self._interval_seconds:
            await self._rate_limiter.consume("reactions", self._user_id, 1, self._interval_seconds)
        await self._telegram.invoke_without_replay(
            functions.messages.SendReactionRequest(
                to_input_peer(source), message.id, reaction=[*own_reactions, THUMBS_UP]
            )
        )
        return "sent"

    async def _find_target(self, source: SourceRef, message_id: int) -> Any:
        """Return the message that holds the post's reactions, or None if it was deleted.

        In an album that is the first member, also when the post starts at a later one.
        """
        message_ids = range(max(message_id - MAX_ALBUM_SIZE + 1, 1), message_id + 1)
        batch = await fetch_messages(self._telegram, source, message_ids)
        groups = group_albums(batch.messages)
        return next((members[0] for members in groups if members[-1].id == message_id), None)

    async def _read_own_reactions(self, source: SourceRef, message: Any) -> list[Any] | None:
        """Return None if Telegram does not disclose them."""
        reactions = message.reactions
        # A `min` object omits which of the reactions are the account's.
        if not (reactions and reactions.min and reactions.results):
            return get_own_reactions(reactions)
        reply = await self._telegram.invoke(
            functions.messages.GetMessagesReactionsRequest(to_input_peer(source), [message.id])
        )
        for update in getattr(reply, "updates", ()):
            if isinstance(update, types.UpdateMessageReactions) and not update.reactions.min:
                return get_own_reactions(update.reactions)
        return None
