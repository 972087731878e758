from uuid import UUID

from fastapi import APIRouter

from chiron.auth.dependencies import CurrentStudent, StudentSession
from chiron.progress import course_progress, week
from chiron.progress.schemas import CourseProgressResponse, WeekResponse

router = APIRouter(tags=["progress"])


@router.get("/home/week")
async def get_week(session: StudentSession, student: CurrentStudent) -> WeekResponse:
    """The current week, Monday to Sunday, in the zone that `X-Time-Zone` names."""
    return await week.get_week(session, student=student)


@router.get("/courses/{course_id}/progress")
async def get_course_progress(
    course_id: UUID, session: StudentSession, student: CurrentStudent
) -> CourseProgressResponse:
    """The last six weeks and months, oldest first, in the zone that `X-Time-Zone` names."""
    return await course_progress.get_course_progress(session, student=student, course_id=course_id)
