"""The write routes open their own transaction, so that they read the clock before waiting for it.

A route runs only once its whole body has arrived, so a slow upload cannot extend a deadline.
"""

from uuid import UUID

from fastapi import APIRouter

from chiron.assessments import answers, attempts, service
from chiron.assessments.schemas import (
    AnswerSet,
    AssessmentResponse,
    AttemptResponse,
    SavedAnswersResponse,
    Submission,
)
from chiron.auth.dependencies import CurrentCaller, StudentSession
from chiron.core.clock import get_current_time

router = APIRouter(tags=["assessments"])


@router.get("/courses/{course_id}/assessments")
async def list_course_assessments(
    course_id: UUID, session: StudentSession
) -> list[AssessmentResponse]:
    """Ordered by closing time, with those that never close last."""
    return await service.list_course_assessments(session, course_id=course_id)


@router.get("/assessments/{assessment_id}")
async def get_assessment(assessment_id: UUID, session: StudentSession) -> AssessmentResponse:
    return await service.get_assessment(session, assessment_id=assessment_id)


@router.post("/assessments/{assessment_id}/attempts")
async def start_attempt(assessment_id: UUID, caller: CurrentCaller) -> AttemptResponse:
    """Returns the attempt in progress, if there is one.

    409: `assessment_not_open`, `assessment_closed` or `no_attempts_left`.
    """
    arrived_at = get_current_time()
    async with caller.open_transaction() as (session, student):
        return await attempts.start_attempt(
            session, user_id=student.id, assessment_id=assessment_id, arrived_at=arrived_at
        )


@router.get("/attempts/{attempt_id}")
async def get_attempt(attempt_id: UUID, session: StudentSession) -> AttemptResponse:
    return await attempts.get_attempt(session, attempt_id=attempt_id)


@router.put("/attempts/{attempt_id}/answers")
async def save_answers(
    attempt_id: UUID, answer_set: AnswerSet, caller: CurrentCaller
) -> SavedAnswersResponse:
    """Returns the stored set. 409: `attempt_closed`, with `lateAnswerCount`."""
    arrived_at = get_current_time()
    async with caller.open_transaction() as (session, _):
        return await answers.save_answers(
            session, attempt_id=attempt_id, answer_set=answer_set, arrived_at=arrived_at
        )


@router.post("/attempts/{attempt_id}/submit")
async def submit_attempt(
    attempt_id: UUID, submission: Submission, caller: CurrentCaller
) -> AttemptResponse:
    """A repeated submission returns the result. 409: `attempt_closed`, with `lateAnswerCount`."""
    arrived_at = get_current_time()
    async with caller.open_transaction() as (session, student):
        return await answers.submit_attempt(
            session,
            student=student,
            attempt_id=attempt_id,
            submission=submission,
            arrived_at=arrived_at,
        )
