import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, map_parent_key

NotificationKind = Literal["invitation", "deletion", "reminder"]


class Notification(Base):
    """One email. The primary key limits a student to one of each kind a day."""

    __tablename__ = "notifications"

    user_id: Mapped[UUID] = map_parent_key("users", primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    # None once the email was sent, was refused for good, or had nothing left to say.
    next_attempt_at: Mapped[datetime.datetime | None] = mapped_column(index=True)
