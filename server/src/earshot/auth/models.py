from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, false
from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import Base


class Device(Base):
    """One installation, from the phone step on. Its tokens are valid only while the row exists."""

    __tablename__ = "devices"
    __table_args__ = (Index(None, "is_signed_in", "expires_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    is_signed_in: Mapped[bool]
    expires_at: Mapped[datetime]
    # Set by the first `auth`, which proves that the phone has received its session token.
    has_connected: Mapped[bool] = mapped_column(server_default=false())
