from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import Base


class RateCounter(Base):
    """The number of uses in a fixed window. `key` is a keyed hash of the scope and its subject."""

    __tablename__ = "rate_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
