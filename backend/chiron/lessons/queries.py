"""Reads that the student and admin services share. Row policies decide which lessons they see."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.lessons.models import Lesson, Slide

SELECT_LESSON_SUMMARIES = select(
    Lesson.id,
    Lesson.course_id,
    Lesson.title,
    Lesson.status,
    Lesson.order,
    select(func.count()).where(Slide.lesson_id == Lesson.id).label("slide_count"),
    select(func.coalesce(func.sum(Slide.duration_sec), 0))
    .where(Slide.lesson_id == Lesson.id)
    .label("duration_sec"),
).order_by(Lesson.order, Lesson.title, Lesson.id)


async def list_slides(session: AsyncSession, *, lesson_id: UUID) -> Sequence[Slide]:
    statement = select(Slide).where(Slide.lesson_id == lesson_id).order_by(Slide.index)
    return (await session.scalars(statement)).all()
