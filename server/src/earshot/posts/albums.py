"""An album is several messages with one `grouped_id`.

Its size is unknown, and its members can arrive late, interleave with other messages, or span
two pages of history.
"""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

MAX_ALBUM_SIZE = 10
# An album whose last member is this many messages back is complete, whatever the dates say.
MAX_INTERLEAVED_MESSAGES = 20


def group_albums(messages: Sequence[Any]) -> list[list[Any]]:
    """Return the messages of each post, in the order of their first members."""
    groups: dict[tuple[str, int], list[Any]] = {}
    for message in messages:
        key = ("album", message.grouped_id) if message.grouped_id else ("message", message.id)
        groups.setdefault(key, []).append(message)
    return list(groups.values())


def split_complete_runs(
    messages: Sequence[Any], known_until: datetime, delay: timedelta
) -> list[Sequence[Any]]:
    """Split `messages` wherever a cursor can stand without dividing an album.

    The runs stop before an album that could still grow: one whose last member was sent within
    `delay` of `known_until`, the time up to which all messages are known.
    """
    sizes = Counter(message.grouped_id for message in messages)
    last_indexes = {m.grouped_id: index for index, m in enumerate(messages) if m.grouped_id}
    for album_id, index in last_indexes.items():
        if (
            sizes[album_id] < MAX_ALBUM_SIZE
            and len(messages) - index <= MAX_INTERLEAVED_MESSAGES
            and abs(known_until - messages[index].date) < delay
        ):
            last_indexes[album_id] = len(messages)

    runs = []
    start = end = 0
    for index, message in enumerate(messages):
        end = max(end, last_indexes.get(message.grouped_id, index))
        if index == end:
            runs.append(messages[start : end + 1])
            start = end + 1
    return runs
