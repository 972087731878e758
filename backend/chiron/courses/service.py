from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.text import normalize_text
from chiron.courses.models import Course
from chiron.courses.schemas import CourseDefinition, CourseResponse
from chiron.progress.items import course_items

SELECT_COURSES_WITH_PROGRESS = (
    select(
        Course.id,
        Course.title,
        Course.term,
        func.count(course_items.c.completed_at).label("completed_item_count"),
        func.count(course_items.c.id).label("total_item_count"),
    )
    .outerjoin(course_items, course_items.c.course_id == Course.id)
    .group_by(Course.id)
    .order_by(Course.normalized_title)
)


async def list_courses_with_progress(session: AsyncSession) -> list[CourseResponse]:
    rows = await session.execute(SELECT_COURSES_WITH_PROGRESS)
    return [CourseResponse.model_validate(row) for row in rows]


async def list_courses(session: AsyncSession) -> Sequence[Course]:
    return (await session.scalars(select(Course).order_by(Course.normalized_title))).all()


async def save_course(
    session: AsyncSession, *, institution_id: UUID, course_id: UUID, definition: CourseDefinition
) -> Course:
    """Create or replace the course. An id that another institution uses is a unique violation."""
    return await session.merge(
        Course(
            id=course_id,
            institution_id=institution_id,
            normalized_title=normalize_text(definition.title),
            **definition.model_dump(),
        )
    )
