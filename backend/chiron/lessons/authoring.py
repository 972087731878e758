"""An institution's lessons, drafts included. Row policies restrict these to the API key's own."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.database import get_record
from chiron.courses.models import Course
from chiron.lessons.models import Lesson, LessonProgress, Slide
from chiron.lessons.queries import SELECT_LESSON_SUMMARIES, list_slides
from chiron.lessons.schemas import (
    AdminLessonResponse,
    AdminLessonSummaryResponse,
    LessonDefinition,
    SlideDefinition,
)
from chiron.media.service import require_media_files


async def list_lessons(
    session: AsyncSession, *, course_id: UUID
) -> list[AdminLessonSummaryResponse]:
    await get_record(session, Course, course_id)
    rows = await session.execute(SELECT_LESSON_SUMMARIES.where(Lesson.course_id == course_id))
    return [AdminLessonSummaryResponse.model_validate(row) for row in rows]


async def get_lesson(session: AsyncSession, *, lesson_id: UUID) -> AdminLessonResponse:
    await get_record(session, Lesson, lesson_id)
    rows = await session.execute(SELECT_LESSON_SUMMARIES.where(Lesson.id == lesson_id))
    slides = await list_slides(session, lesson_id=lesson_id)
    return AdminLessonResponse.model_validate({**rows.mappings().one(), "slides": slides})


async def save_lesson(
    session: AsyncSession, *, lesson_id: UUID, definition: LessonDefinition
) -> None:
    """Create or replace the lesson.

    Another institution's lesson id, or another lesson's slide id, is a unique violation.
    """
    await get_record(session, Course, definition.course_id)
    image_keys = [slide.image_key for slide in definition.slides]
    narration_keys = [slide.narration_key for slide in definition.slides if slide.narration_key]
    await require_media_files(session, keys=image_keys, media_type="image")
    await require_media_files(session, keys=narration_keys, media_type="audio")

    # The lock keeps two concurrent replacements from mixing their slides.
    await session.get(Lesson, lesson_id, with_for_update={"key_share": True})
    await session.merge(Lesson(id=lesson_id, **definition.model_dump(exclude={"slides"})))
    await _replace_slides(session, lesson_id, definition.slides)


async def publish_lesson(session: AsyncSession, *, lesson_id: UUID) -> None:
    lesson = await get_record(session, Lesson, lesson_id)
    lesson.status = "published"


def map_slide_indexes(old_ids: Sequence[UUID], new_ids: Sequence[UUID]) -> dict[int, int]:
    """Return, for each index of `old_ids`, the index of `new_ids` at which a student resumes.

    A retained slide maps to itself. A removed slide keeps its index, but never passes the next
    retained slide or the end of the lesson.
    """
    new_indexes_by_id = {slide_id: index for index, slide_id in enumerate(new_ids)}
    new_indexes = {}
    upper_bound = len(new_ids) - 1
    for old_index, slide_id in reversed(list(enumerate(old_ids))):
        if slide_id in new_indexes_by_id:
            upper_bound = new_indexes_by_id[slide_id]
            new_indexes[old_index] = upper_bound
        else:
            new_indexes[old_index] = min(old_index, upper_bound)
    return new_indexes


async def _replace_slides(
    session: AsyncSession, lesson_id: UUID, definitions: Sequence[SlideDefinition]
) -> None:
    old_slides = {slide.id: slide for slide in await list_slides(session, lesson_id=lesson_id)}
    new_ids = [definition.id for definition in definitions]
    for removed_id in old_slides.keys() - new_ids:
        await session.delete(old_slides[removed_id])
    for index, definition in enumerate(definitions):
        slide = old_slides.get(definition.id) or Slide(id=definition.id, lesson_id=lesson_id)
        slide.index = index
        slide.image_key = definition.image_key
        slide.narration_key = definition.narration_key
        slide.captions = definition.captions
        slide.duration_sec = definition.duration_sec
        session.add(slide)
    if old_slides:
        await _remap_progress(session, lesson_id, list(old_slides), new_ids)


async def _remap_progress(
    session: AsyncSession, lesson_id: UUID, old_ids: Sequence[UUID], new_ids: Sequence[UUID]
) -> None:
    new_index = case(
        map_slide_indexes(old_ids, new_ids),
        value=LessonProgress.last_slide_index,
        else_=len(new_ids) - 1,
    )
    await session.execute(
        update(LessonProgress)
        .where(LessonProgress.lesson_id == lesson_id, LessonProgress.last_slide_index != new_index)
        .values(last_slide_index=new_index)
        # Synchronizing would read user_id, which the admin role may not.
        .execution_options(synchronize_session=False)
    )
