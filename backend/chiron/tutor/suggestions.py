"""Opening questions for a new conversation. The app words them."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.clock import get_current_time
from chiron.labs.models import BriefingItem, Lab, LabCompletion
from chiron.lessons.models import Lesson, LessonProgress, Slide
from chiron.progress.items import course_items
from chiron.tutor.schemas import MessageContext, SuggestionResponse


async def list_suggestions(
    session: AsyncSession, *, course_id: UUID | None
) -> list[SuggestionResponse]:
    suggestions = [
        await _suggest_lab(session, course_id),
        await _suggest_lesson(session, course_id),
        await _suggest_deadlines(session, course_id),
    ]
    return [suggestion for suggestion in suggestions if suggestion]


async def _suggest_lab(session: AsyncSession, course_id: UUID | None) -> SuggestionResponse | None:
    """Suggest the next incomplete lab that has a briefing. Labs without a due date come last."""
    statement = (
        select(Lab)
        .outerjoin(LabCompletion, LabCompletion.lab_id == Lab.id)
        .where(
            LabCompletion.completed_at.is_(None),
            or_(Lab.due_at.is_(None), Lab.due_at > get_current_time()),
            exists().where(BriefingItem.catalogue_lab_id == Lab.catalogue_lab_id),
        )
        .order_by(Lab.due_at, Lab.title)
    )
    if course_id is not None:
        statement = statement.where(Lab.course_id == course_id)
    lab = await session.scalar(statement.limit(1))
    if lab is None:
        return None
    context = MessageContext(type="lab", id=lab.id, title=lab.title)
    return SuggestionResponse(type="lab", context=context)


async def _suggest_lesson(
    session: AsyncSession, course_id: UUID | None
) -> SuggestionResponse | None:
    """Suggest the unfinished lesson that was viewed last, or else the first one not started."""
    statement = (
        select(Lesson.id, Lesson.title, Slide.image_key)
        .join(Slide, (Slide.lesson_id == Lesson.id) & (Slide.index == 0))
        .outerjoin(LessonProgress, LessonProgress.lesson_id == Lesson.id)
        .where(LessonProgress.completed_at.is_(None))
        .order_by(LessonProgress.updated_at.desc().nulls_last(), Lesson.order, Lesson.title)
    )
    if course_id is not None:
        statement = statement.where(Lesson.course_id == course_id)
    row = (await session.execute(statement.limit(1))).first()
    if row is None:
        return None
    context = MessageContext(type="lesson", id=row.id, title=row.title, image_key=row.image_key)
    return SuggestionResponse(type="lesson", context=context)


async def _suggest_deadlines(
    session: AsyncSession, course_id: UUID | None
) -> SuggestionResponse | None:
    statement = select(course_items.c.id).where(
        course_items.c.due_at > get_current_time(), course_items.c.completed_at.is_(None)
    )
    if course_id is not None:
        statement = statement.where(course_items.c.course_id == course_id)
    has_deadline = await session.scalar(select(statement.exists()))
    return SuggestionResponse(type="deadlines") if has_deadline else None
