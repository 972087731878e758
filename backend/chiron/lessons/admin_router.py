from uuid import UUID

from fastapi import APIRouter

from chiron.auth.dependencies import AdminSession
from chiron.lessons import authoring
from chiron.lessons.schemas import AdminLessonResponse, AdminLessonSummaryResponse, LessonDefinition

router = APIRouter()


@router.get("/courses/{course_id}/lessons")
async def list_authored_lessons(
    course_id: UUID, session: AdminSession
) -> list[AdminLessonSummaryResponse]:
    """Includes drafts."""
    return await authoring.list_lessons(session, course_id=course_id)


@router.get("/lessons/{lesson_id}")
async def get_authored_lesson(lesson_id: UUID, session: AdminSession) -> AdminLessonResponse:
    return await authoring.get_lesson(session, lesson_id=lesson_id)


@router.put("/lessons/{lesson_id}")
async def save_lesson(
    lesson_id: UUID, definition: LessonDefinition, session: AdminSession
) -> AdminLessonResponse:
    """Creates or replaces a lesson. Students keep their completion and their slide, by its id."""
    await authoring.save_lesson(session, lesson_id=lesson_id, definition=definition)
    return await authoring.get_lesson(session, lesson_id=lesson_id)


@router.post("/lessons/{lesson_id}/publish")
async def publish_lesson(lesson_id: UUID, session: AdminSession) -> AdminLessonResponse:
    await authoring.publish_lesson(session, lesson_id=lesson_id)
    return await authoring.get_lesson(session, lesson_id=lesson_id)
