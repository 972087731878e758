from uuid import UUID

from fastapi import APIRouter

from chiron.auth.dependencies import CurrentStudent, StudentSession
from chiron.lessons import service
from chiron.lessons.schemas import LessonResponse, LessonSummaryResponse, SlideProgress

router = APIRouter(tags=["lessons"])


@router.get("/courses/{course_id}/lessons")
async def list_lessons(course_id: UUID, session: StudentSession) -> list[LessonSummaryResponse]:
    return await service.list_lessons(session, course_id=course_id)


@router.get("/lessons/{lesson_id}")
async def get_lesson(lesson_id: UUID, session: StudentSession) -> LessonResponse:
    return await service.get_lesson(session, lesson_id=lesson_id)


@router.post("/lessons/{lesson_id}/progress", status_code=204)
async def save_lesson_progress(
    lesson_id: UUID, progress: SlideProgress, session: StudentSession, student: CurrentStudent
) -> None:
    """Moves the student to the slide or, with `isFinished`, past it. Idempotent.

    Finishing a slide counts as activity, and finishing the last one completes the lesson.
    """
    await service.save_progress(session, student=student, lesson_id=lesson_id, progress=progress)
