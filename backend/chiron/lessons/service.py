"""A student's lessons. Row policies restrict every statement here to what the student may see."""

from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.student import Student
from chiron.core.clock import clamp_to_present
from chiron.core.database import get_record
from chiron.core.errors import NotFoundError
from chiron.courses.models import Course
from chiron.lessons.models import Lesson, LessonProgress, Slide
from chiron.lessons.queries import SELECT_LESSON_SUMMARIES, list_slides
from chiron.lessons.schemas import LessonResponse, LessonSummaryResponse, SlideProgress
from chiron.progress.activity import record_activity

SELECT_LESSONS_WITH_PROGRESS = SELECT_LESSON_SUMMARIES.add_columns(
    LessonProgress.last_slide_index, LessonProgress.completed_at
).outerjoin_from(Lesson, LessonProgress)


async def list_lessons(session: AsyncSession, *, course_id: UUID) -> list[LessonSummaryResponse]:
    await get_record(session, Course, course_id)
    rows = await session.execute(SELECT_LESSONS_WITH_PROGRESS.where(Lesson.course_id == course_id))
    return [LessonSummaryResponse.model_validate(row) for row in rows]


async def get_lesson(session: AsyncSession, *, lesson_id: UUID) -> LessonResponse:
    rows = await session.execute(SELECT_LESSONS_WITH_PROGRESS.where(Lesson.id == lesson_id))
    summary = rows.mappings().first()
    if summary is None:
        raise NotFoundError(f"Lesson {lesson_id} was not found.")
    slides = await list_slides(session, lesson_id=lesson_id)
    # An edit may commit between the two reads, and the app indexes `slides` by `slide_count`.
    return LessonResponse.model_validate({**summary, "slides": slides, "slide_count": len(slides)})


async def save_progress(
    session: AsyncSession, *, student: Student, lesson_id: UUID, progress: SlideProgress
) -> None:
    """Store the latest position and the earliest completion, in whatever order writes arrive."""
    statement = select(Slide.id).where(Slide.lesson_id == lesson_id).order_by(Slide.index)
    slide_ids = (await session.scalars(statement)).all()
    if progress.slide_id not in slide_ids:
        raise NotFoundError(f"Slide {progress.slide_id} was not found in lesson {lesson_id}.")

    occurred_at = clamp_to_present(progress.occurred_at)
    slide_index = slide_ids.index(progress.slide_id)
    next_index = slide_index + 1 if progress.is_finished else slide_index
    upsert = insert(LessonProgress).values(
        user_id=student.id,
        lesson_id=lesson_id,
        last_slide_index=min(next_index, len(slide_ids) - 1),
        updated_at=occurred_at,
        completed_at=occurred_at if next_index == len(slide_ids) else None,
    )
    incoming = upsert.excluded
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[LessonProgress.user_id, LessonProgress.lesson_id],
            set_={
                "last_slide_index": case(
                    (incoming.updated_at >= LessonProgress.updated_at, incoming.last_slide_index),
                    else_=LessonProgress.last_slide_index,
                ),
                "updated_at": func.greatest(LessonProgress.updated_at, incoming.updated_at),
                # LEAST ignores NULL, so no write clears a completion.
                "completed_at": func.least(LessonProgress.completed_at, incoming.completed_at),
            },
        )
    )
    if progress.is_finished:
        await record_activity(
            session, student=student, item_id=progress.slide_id, occurred_at=occurred_at
        )
