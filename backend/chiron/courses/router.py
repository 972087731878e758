from fastapi import APIRouter

from chiron.auth.dependencies import StudentSession
from chiron.courses import service
from chiron.courses.schemas import CourseResponse

router = APIRouter(tags=["courses"])


@router.get("/courses")
async def list_courses(session: StudentSession) -> list[CourseResponse]:
    return await service.list_courses_with_progress(session)
