"""The recent updates of one pts sequence, from which a client recovers a gap."""

from dataclasses import dataclass, field
from typing import Any

_MAX_UPDATE_COUNT = 100


@dataclass(slots=True)
class UpdateLog:
    pts: int = 1
    updates: list[Any] = field(default_factory=list)

    def append(self, update: Any) -> None:
        self.pts = update.pts
        self.updates.append(update)
        del self.updates[:-_MAX_UPDATE_COUNT]

    def get_updates_after(self, pts: int) -> list[Any]:
        return [update for update in self.updates if update.pts > pts]
