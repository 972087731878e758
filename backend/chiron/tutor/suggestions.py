"""Opening questions for a new conversation. The app words them."""

from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.clock import get_current_time
from chiron.labs.models import BriefingItem, Lab, LabCompletion
from chiron.lessons.models import Lesson, LessonProgress, Slide
from chiron.progress.items import course_items
from chiron.tutor.course_filter import build_course_condition
from chiron.tutor.schemas import MessageContext, SuggestionResponse

# The next incomplete lab that has a briefing. Labs without a due date come last.
SELECT_LAB = (
    select(Lab.id, Lab.title)
    .outerjoin(LabCompletion, LabCompletion.lab_id == Lab.id)
    .where(
        build_course_condition(Lab.course_id),
        LabCompletion.completed_at.is_(None),
        or_(Lab.due_at.is_(None), Lab.due_at > bindparam("now")),
        exists().where(BriefingItem.catalogue_lab_id == Lab.catalogue_lab_id),
    )
    .order_by(Lab.due_at, Lab.title)
    .limit(1)
)

# The unfinished lesson that was viewed last, or else the first one not started.
SELECT_LESSON = (
    select(
        Lesson.id,
        Lesson.title,
        select(Slide.image_key).filter_by(lesson_id=Lesson.id, index=0).label("image_key"),
    )
    .outerjoin(LessonProgress, LessonProgress.lesson_id == Lesson.id)
    .where(build_course_condition(Lesson.course_id), LessonProgress.completed_at.is_(None))
    .order_by(LessonProgress.updated_at.desc().nulls_last(), Lesson.order, Lesson.title)
    .limit(1)
)

SELECT_HAS_DEADLINE = select(
    exists().where(
        build_course_condition(course_items.c.course_id),
        course_items.c.due_at > bindparam("now"),
        course_items.c.completed_at.is_(None),
    )
)


async def list_suggestions(
    session: AsyncSession, *, course_id: UUID | None
) -> list[SuggestionResponse]:
    parameters = {"course_id": course_id, "now": get_current_time()}
    suggestions = []
    for item_type, statement in (("lab", SELECT_LAB), ("lesson", SELECT_LESSON)):
        if item := (await session.execute(statement, parameters)).mappings().first():
            context = MessageContext(type=item_type, **item)
            suggestions.append(SuggestionResponse(type=item_type, context=context))
    if await session.scalar(SELECT_HAS_DEADLINE, parameters):
        suggestions.append(SuggestionResponse(type="deadlines"))
    return suggestions
