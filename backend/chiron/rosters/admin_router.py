import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from chiron.auth.dependencies import AdminSession
from chiron.core.body_limit import MEGABYTE
from chiron.core.database import get_record, run_after_commit
from chiron.core.errors import PayloadTooLargeError
from chiron.core.tasks import enqueue_task
from chiron.courses.models import Course
from chiron.notifications.tasks import send_pending_mail
from chiron.rosters import service
from chiron.rosters.parser import parse_roster
from chiron.rosters.schemas import EnrolledStudentResponse, RosterEntry, RosterImportResponse

router = APIRouter(prefix="/courses/{course_id}")

MAX_ROSTER_MEGABYTES = 10


async def get_course(course_id: UUID, session: AdminSession) -> Course:
    return await get_record(session, Course, course_id)


PathCourse = Annotated[Course, Depends(get_course)]


@router.post("/roster")
async def import_roster(
    course: PathCourse, file: UploadFile, session: AdminSession
) -> RosterImportResponse:
    """Invites and enrols the students of a CSV file. Nobody is removed."""
    if (file.size or 0) > MAX_ROSTER_MEGABYTES * MEGABYTE:
        raise PayloadTooLargeError(f"The roster exceeds {MAX_ROSTER_MEGABYTES} MB.")
    entries = await asyncio.to_thread(parse_roster, await file.read())
    run_after_commit(session, enqueue_task, send_pending_mail)
    return await service.import_roster(session, course=course, entries=entries)


@router.post("/invitations")
async def invite_student(
    course: PathCourse, entry: RosterEntry, session: AdminSession
) -> RosterImportResponse:
    """Invites and enrols one student, also one who deleted their account."""
    run_after_commit(session, enqueue_task, send_pending_mail)
    return await service.invite_student(session, course=course, entry=entry)


@router.get("/students")
async def list_students(course: PathCourse, session: AdminSession) -> list[EnrolledStudentResponse]:
    return await service.list_students(session, course=course)


@router.delete("/students/{user_id}", status_code=204)
async def remove_enrolment(course: PathCourse, user_id: UUID, session: AdminSession) -> None:
    await service.remove_enrolment(session, course=course, user_id=user_id)
