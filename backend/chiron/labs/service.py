"""A student's labs. Row policies restrict every statement here to what the student may see."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.student import Student
from chiron.core.clock import clamp_to_present
from chiron.core.database import get_record
from chiron.courses.models import Course
from chiron.labs.catalogue import briefing_item_count
from chiron.labs.models import BriefingItem, CatalogueLab, Lab, LabCompletion
from chiron.labs.schemas import BriefingItemResponse, BriefingResponse, LabResponse
from chiron.progress.activity import record_activity

SELECT_LABS = (
    select(
        Lab.id,
        Lab.course_id,
        Course.title.label("course_title"),
        Lab.title,
        Lab.due_at,
        briefing_item_count,
        CatalogueLab.briefing_version,
        LabCompletion.briefing_viewed_at,
        LabCompletion.completed_at,
    )
    .join(Course, Course.id == Lab.course_id)
    .join(CatalogueLab, CatalogueLab.id == Lab.catalogue_lab_id)
    .outerjoin(LabCompletion, LabCompletion.lab_id == Lab.id)
    .order_by(Lab.due_at.nulls_last(), Lab.normalized_title, Lab.id)
)


async def list_labs(session: AsyncSession, *, course_id: UUID | None = None) -> list[LabResponse]:
    statement = SELECT_LABS
    if course_id is not None:
        await get_record(session, Course, course_id)
        statement = statement.where(Lab.course_id == course_id)
    return [LabResponse.model_validate(row) for row in await session.execute(statement)]


async def get_briefing(session: AsyncSession, *, lab_id: UUID) -> BriefingResponse:
    lab = await get_record(session, Lab, lab_id)
    # The version is read first: if a sync commits before the items are read, the app refetches.
    catalogue_lab = await get_record(session, CatalogueLab, lab.catalogue_lab_id)
    items = await session.scalars(
        select(BriefingItem)
        .where(BriefingItem.catalogue_lab_id == catalogue_lab.id)
        .order_by(BriefingItem.index)
    )
    return BriefingResponse(
        version=catalogue_lab.briefing_version,
        items=[BriefingItemResponse.model_validate(item) for item in items],
    )


async def record_briefing_view(
    session: AsyncSession, *, student: Student, lab_id: UUID, viewed_at: datetime
) -> None:
    """Keep the latest view, and count each view as activity on the day of `viewed_at`."""
    await get_record(session, Lab, lab_id)
    viewed_at = clamp_to_present(viewed_at)
    await session.execute(
        insert(LabCompletion)
        .values(user_id=student.id, lab_id=lab_id, briefing_viewed_at=viewed_at)
        .on_conflict_do_update(
            index_elements=[LabCompletion.user_id, LabCompletion.lab_id],
            set_={"briefing_viewed_at": func.greatest(LabCompletion.briefing_viewed_at, viewed_at)},
        )
    )
    await record_activity(session, student=student, item_id=lab_id, occurred_at=viewed_at)


async def save_completion(
    session: AsyncSession,
    *,
    student: Student,
    lab_id: UUID,
    is_completed: bool,
    changed_at: datetime,
) -> None:
    """Complete the lab or undo that, unless a change made after `changed_at` is stored."""
    await get_record(session, Lab, lab_id)
    changed_at = clamp_to_present(changed_at)
    columns = {
        "completed_at": changed_at if is_completed else None,
        "completion_changed_at": changed_at,
    }
    await session.execute(
        insert(LabCompletion)
        .values(user_id=student.id, lab_id=lab_id, **columns)
        .on_conflict_do_update(
            index_elements=[LabCompletion.user_id, LabCompletion.lab_id],
            set_=columns,
            where=LabCompletion.completion_changed_at.is_(None)
            | (LabCompletion.completion_changed_at <= changed_at),
        )
    )
