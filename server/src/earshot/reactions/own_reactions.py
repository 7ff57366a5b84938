from collections.abc import Iterable
from typing import Any

from telethon import types

THUMBS_UP = types.ReactionEmoji("\N{THUMBS UP SIGN}")


def get_own_reactions(reactions: types.MessageReactions | None) -> list[Any]:
    """Return the account's reactions, oldest first, without a paid one, which takes no slot."""
    chosen = [
        (result.chosen_order, result.reaction)
        for result in (reactions.results if reactions else ())
        if result.chosen_order is not None and not isinstance(result.reaction, types.ReactionPaid)
    ]
    return [reaction for _, reaction in sorted(chosen, key=lambda pair: pair[0])]


def has_thumbs_up(reactions: Iterable[Any]) -> bool:
    return any(getattr(reaction, "emoticon", None) == THUMBS_UP.emoticon for reaction in reactions)
