"""Starts and reads attempts. A read first closes what is overdue, in case the worker is down."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import User
from chiron.assessments.errors import (
    AssessmentClosedError,
    AssessmentNotOpenError,
    NoAttemptsLeftError,
)
from chiron.assessments.models import AnswerKey, Assessment, Attempt, AttemptAnswer, Question
from chiron.assessments.schemas import (
    AnswerKeyResponse,
    AnswerResponse,
    AttemptResponse,
    AttemptSummary,
    QuestionResponse,
)
from chiron.assessments.scoring import close_overdue_attempts
from chiron.assessments.timing import compute_deadline, get_availability, is_past_grace_period
from chiron.core.clock import get_current_time
from chiron.core.database import get_record
from chiron.core.errors import NotFoundError

LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
IS_ANSWER_OF_ATTEMPT = (AttemptAnswer.question_id == Question.id) & (
    AttemptAnswer.attempt_id == bindparam("attempt_id")
)
SELECT_QUESTIONS = (
    select(
        Question.id,
        Question.stem,
        Question.options,
        Question.points,
        AnswerKey.correct_index,
        AnswerKey.explanation,
        AttemptAnswer.question_id,
        AttemptAnswer.chosen_index,
        AttemptAnswer.flagged,
    )
    .outerjoin_from(Question, AnswerKey, AnswerKey.question_id == Question.id)
    .outerjoin(AttemptAnswer, IS_ANSWER_OF_ATTEMPT)
    .where(Question.assessment_id == bindparam("assessment_id"))
    .order_by(Question.index)
)


async def list_attempts(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Attempt]:
    """Return the attempts of visible assessments that meet `condition`, oldest first."""
    statement = select(Attempt).join(Assessment).where(condition).order_by(Attempt.started_at)
    attempts = (await session.scalars(statement)).all()
    now = get_current_time()
    if any(
        attempt.state == "in_progress" and is_past_grace_period(attempt, now)
        for attempt in attempts
    ):
        await close_overdue_attempts(session, condition)
        # Another transaction may have closed them first.
        return (await session.scalars(statement.execution_options(populate_existing=True))).all()
    return attempts


async def get_attempt(session: AsyncSession, *, attempt_id: UUID) -> AttemptResponse:
    attempts = await list_attempts(session, Attempt.id == attempt_id)
    if not attempts:
        raise NotFoundError(f"Attempt {attempt_id} was not found.")
    assessment = await get_record(session, Assessment, attempts[0].assessment_id)
    return await build_attempt_response(session, attempt=attempts[0], assessment=assessment)


async def start_attempt(
    session: AsyncSession, *, user_id: UUID, assessment_id: UUID, arrived_at: datetime
) -> AttemptResponse:
    """Return the student's attempt in progress, creating it if there is none."""
    # Parallel starts of one student run in turn, so that each sees the attempt of the last.
    await session.execute(LOCK_USER, {"user_id": user_id})
    assessment = await get_record(session, Assessment, assessment_id)
    attempts = await list_attempts(session, Attempt.assessment_id == assessment_id)
    attempt = next((attempt for attempt in attempts if attempt.state == "in_progress"), None)
    if attempt is None:
        _require_startable(assessment, attempt_count=len(attempts), arrived_at=arrived_at)
        attempt = Attempt(
            user_id=user_id,
            assessment_id=assessment_id,
            state="in_progress",
            started_at=arrived_at,
            deadline_at=compute_deadline(assessment, arrived_at),
            max_score=assessment.max_score,
        )
        session.add(attempt)
        await session.flush()
    return await build_attempt_response(session, attempt=attempt, assessment=assessment)


def _require_startable(assessment: Assessment, *, attempt_count: int, arrived_at: datetime) -> None:
    availability = get_availability(assessment, arrived_at)
    if availability == "not_open":
        raise AssessmentNotOpenError(f"The assessment opens at {assessment.opens_at}.")
    if availability == "closed":
        raise AssessmentClosedError(f"The assessment closed at {assessment.closes_at}.")
    if attempt_count >= assessment.max_attempts:
        raise NoAttemptsLeftError(f"maxAttempts ({assessment.max_attempts}) is reached.")


async def build_attempt_response(
    session: AsyncSession, *, attempt: Attempt, assessment: Assessment
) -> AttemptResponse:
    """The row policy on answer_keys decides whether the questions carry their keys."""
    parameters = {"attempt_id": attempt.id, "assessment_id": assessment.id}
    rows = (await session.execute(SELECT_QUESTIONS, parameters)).all()
    questions = [
        QuestionResponse(
            id=row.id,
            stem=row.stem,
            options=row.options,
            points=row.points,
            answer_key=None if row.correct_index is None else AnswerKeyResponse.model_validate(row),
        )
        for row in rows
    ]
    return AttemptResponse(
        **dict(AttemptSummary.model_validate(attempt)),
        assessment_id=assessment.id,
        course_id=assessment.course_id,
        title=assessment.title,
        is_timed=assessment.time_limit_min is not None,
        revision=attempt.revision,
        questions=questions,
        answers=[AnswerResponse.model_validate(row) for row in rows if row.question_id],
    )
