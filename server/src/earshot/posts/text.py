"""Assembles a post's text and its entities."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any

from telethon import types

from earshot.posts.schemas import EntityType, TextEntity

# The other entities, such as bold, do not change how text is spoken.
ENTITY_TYPES: dict[type, EntityType] = {
    types.MessageEntityUrl: "url",
    types.MessageEntityTextUrl: "textUrl",
    types.MessageEntityEmail: "email",
    types.MessageEntityMention: "mention",
    types.MessageEntityHashtag: "hashtag",
    types.MessageEntityCode: "code",
    types.MessageEntityPre: "pre",
    types.MessageEntitySpoiler: "spoiler",
    types.MessageEntityCustomEmoji: "customEmoji",
}
# From the weakest to the strongest.
SEPARATORS = ("", ", ", "\n", "\n\n")


class TextBuilder:
    """Concatenates text, and keeps entity offsets in UTF-16 code units."""

    def __init__(self) -> None:
        self._parts: list[str] = []
        self._entities: list[TextEntity] = []
        self._length = 0
        self._separator = ""

    def get_text(self) -> str:
        return "".join(self._parts)

    def get_entities(self) -> list[TextEntity]:
        return sorted(self._entities, key=lambda entity: entity.offset)

    def separate(self, separator: str) -> None:
        """Put `separator` between the text so far and the next, unless a stronger one is set."""
        if self._parts:
            self._separator = max(self._separator, separator, key=SEPARATORS.index)

    def append(self, text: str, telegram_entities: Iterable[Any] | None = None) -> None:
        if not text:
            return
        start = self._get_next_offset()
        self._parts += (self._separator, text)
        self._length = start + len(text.encode("utf-16-le")) // 2
        self._separator = ""
        for entity in telegram_entities or ():
            if entity_type := ENTITY_TYPES.get(type(entity)):
                url = getattr(entity, "url", None)
                self._add_entity(entity_type, start + entity.offset, entity.length, url)

    @contextmanager
    def mark(self, entity_type: EntityType | None, url: str | None = None) -> Iterator[None]:
        """Cover the text that the block appends with an entity, unless `entity_type` is None."""
        start = self._get_next_offset()
        yield
        if entity_type and self._length > start:
            self._add_entity(entity_type, start, self._length - start, url)

    def _get_next_offset(self) -> int:
        return self._length + len(self._separator)

    def _add_entity(
        self, entity_type: EntityType, offset: int, length: int, url: str | None
    ) -> None:
        self._entities.append(TextEntity(type=entity_type, offset=offset, length=length, url=url))
