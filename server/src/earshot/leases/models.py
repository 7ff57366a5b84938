from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import Base


class LeaseRecord(Base):
    """The exclusive right to connect a device to Telegram until `expires_at`."""

    __tablename__ = "leases"

    # Not a foreign key: sign-out takes the lease of a device that is already deleted.
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    holder_id: Mapped[int] = mapped_column(BigInteger, unique=True)
    expires_at: Mapped[datetime]
    # The ErrorCode that the holder reports to its phone; set while another process waits.
    revocation_reason: Mapped[str | None]
