import datetime
from uuid import UUID

from sqlalchemy import Computed
from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, map_parent_key


class ActivityDay(Base):
    __tablename__ = "activity_days"

    user_id: Mapped[UUID] = map_parent_key("users", primary_key=True)
    # In the device's time zone.
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    # The slides, labs, attempts and questions counted so far: a repeated request adds nothing.
    item_ids: Mapped[list[UUID]]
    items: Mapped[int] = mapped_column(Computed("cardinality(item_ids)", persisted=True))
