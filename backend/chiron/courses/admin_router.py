from uuid import UUID

from fastapi import APIRouter

from chiron.auth.dependencies import AdminSession, CurrentInstitution
from chiron.courses import service
from chiron.courses.schemas import AdminCourseResponse, CourseDefinition

router = APIRouter()


@router.get("/courses")
async def list_courses(session: AdminSession) -> list[AdminCourseResponse]:
    courses = await service.list_courses(session)
    return [AdminCourseResponse.model_validate(course) for course in courses]


@router.put("/courses/{course_id}")
async def save_course(
    course_id: UUID,
    definition: CourseDefinition,
    session: AdminSession,
    institution: CurrentInstitution,
) -> AdminCourseResponse:
    course = await service.save_course(
        session, institution_id=institution.id, course_id=course_id, definition=definition
    )
    return AdminCourseResponse.model_validate(course)
