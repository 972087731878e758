"""A student's assessments, each with their attempts."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.attempts import list_attempts
from chiron.assessments.models import Assessment
from chiron.assessments.schemas import AssessmentResponse, AssessmentSummary, AttemptSummary
from chiron.assessments.timing import get_availability
from chiron.core.clock import get_current_time
from chiron.core.database import get_record
from chiron.core.errors import NotFoundError
from chiron.courses.models import Course


async def list_course_assessments(
    session: AsyncSession, *, course_id: UUID
) -> list[AssessmentResponse]:
    await get_record(session, Course, course_id)
    return await _list_assessments(session, Assessment.course_id == course_id)


async def get_assessment(session: AsyncSession, *, assessment_id: UUID) -> AssessmentResponse:
    assessments = await _list_assessments(session, Assessment.id == assessment_id)
    if not assessments:
        raise NotFoundError(f"Assessment {assessment_id} was not found.")
    return assessments[0]


async def _list_assessments(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[AssessmentResponse]:
    rows = await session.execute(
        select(Assessment, Course.title)
        .join(Course)
        .where(condition)
        .order_by(Assessment.closes_at, Assessment.title)
    )
    attempts = await list_attempts(session, condition)
    now = get_current_time()
    return [
        AssessmentResponse(
            **dict(AssessmentSummary.model_validate(assessment)),
            course_title=course_title,
            availability=get_availability(assessment, now),
            attempts=[
                AttemptSummary.model_validate(attempt)
                for attempt in attempts
                if attempt.assessment_id == assessment.id
            ],
            server_time=now,
        )
        for assessment, course_title in rows
    ]
