from typing import Literal

ReactionOutcome = Literal["sent", "alreadyPresent", "noFreeSlot", "forbidden", "postDeleted"]
