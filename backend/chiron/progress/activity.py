from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.student import Student
from chiron.core.clock import clamp_to_present
from chiron.progress.models import ActivityDay

INSERT_ACTIVITY = insert(ActivityDay)
UPSERT_ACTIVITY = INSERT_ACTIVITY.on_conflict_do_update(
    index_elements=[ActivityDay.user_id, ActivityDay.date],
    set_={"item_ids": ActivityDay.item_ids + INSERT_ACTIVITY.excluded.item_ids},
    where=~ActivityDay.item_ids.contains(INSERT_ACTIVITY.excluded.item_ids),
)


async def record_activity(
    session: AsyncSession, *, student: Student, item_id: UUID, occurred_at: datetime | None = None
) -> None:
    """Count `item_id` once on the student's local day of `occurred_at` (default: now)."""
    local_date = clamp_to_present(occurred_at).astimezone(student.time_zone).date()
    row = {"user_id": student.id, "date": local_date, "item_ids": [item_id]}
    await session.execute(UPSERT_ACTIVITY, row)
