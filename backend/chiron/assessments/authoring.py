"""Creates, replaces and reads back assessments for the admin API."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.admin_schemas import (
    AdminAssessmentResponse,
    AdminAssessmentSummary,
    AdminQuestionResponse,
    AssessmentDefinition,
    QuestionDefinition,
)
from chiron.assessments.attempts import list_attempts
from chiron.assessments.edit_rules import require_compatible_definition
from chiron.assessments.models import AnswerKey, Assessment, Attempt, Question
from chiron.assessments.scoring import lock_attempts, score_attempts
from chiron.assessments.timing import compute_deadline, is_past_deadline
from chiron.core.clock import get_current_time
from chiron.core.database import get_record
from chiron.courses.models import Course


async def list_assessments(
    session: AsyncSession, *, course_id: UUID
) -> list[AdminAssessmentSummary]:
    await get_record(session, Course, course_id)
    assessments = await session.scalars(
        select(Assessment).where(Assessment.course_id == course_id).order_by(Assessment.title)
    )
    return [AdminAssessmentSummary.model_validate(assessment) for assessment in assessments]


async def get_assessment(session: AsyncSession, *, assessment_id: UUID) -> AdminAssessmentResponse:
    assessment = await get_record(session, Assessment, assessment_id)
    rows = await session.execute(
        select(Question.__table__, AnswerKey.correct_index, AnswerKey.explanation)
        .join(AnswerKey, AnswerKey.question_id == Question.id)
        .where(Question.assessment_id == assessment_id)
        .order_by(Question.index)
    )
    return AdminAssessmentResponse(
        **dict(AdminAssessmentSummary.model_validate(assessment)),
        questions=[AdminQuestionResponse.model_validate(row) for row in rows],
    )


async def save_assessment(
    session: AsyncSession, *, assessment_id: UUID, definition: AssessmentDefinition
) -> None:
    """Create or replace it. An id that another institution uses is a unique violation."""
    await get_record(session, Course, definition.course_id)
    attempts = await _lock_assessment(session, assessment_id)
    if attempts:
        stored = await get_assessment(session, assessment_id=assessment_id)
        require_compatible_definition(stored=stored, definition=definition, attempts=attempts)
    assessment = await session.merge(
        Assessment(
            id=assessment_id,
            question_count=len(definition.questions),
            max_score=sum(question.points for question in definition.questions),
            **definition.model_dump(exclude={"questions"}),
        )
    )
    await _save_questions(session, assessment_id, definition.questions, has_attempts=bool(attempts))
    await _update_attempts(session, assessment, attempts)


async def _lock_assessment(session: AsyncSession, assessment_id: UUID) -> Sequence[Attempt]:
    """Block starts, saves and submissions until the commit, and return the attempts."""
    is_own_attempt = Attempt.assessment_id == assessment_id
    # A submission takes its locks in the same order: the attempt, then its foreign key's target.
    await lock_attempts(session, is_own_attempt)
    await session.get(Assessment, assessment_id, with_for_update=True)
    return await list_attempts(session, is_own_attempt)


async def _save_questions(
    session: AsyncSession,
    assessment_id: UUID,
    questions: list[QuestionDefinition],
    *,
    has_attempts: bool,
) -> None:
    question_rows = [
        question.model_dump(include={"id", "stem", "options", "points"})
        | {"assessment_id": assessment_id, "index": index}
        for index, question in enumerate(questions)
    ]
    key_rows = [
        question.model_dump(include={"correct_index", "explanation"})
        | {"assessment_id": assessment_id, "question_id": question.id}
        for question in questions
    ]
    if has_attempts:
        # Deleting a question would cascade to the students' answers.
        await session.execute(update(Question), question_rows)
        await session.execute(update(AnswerKey), key_rows)
        return
    await session.execute(delete(Question).where(Question.assessment_id == assessment_id))
    if questions:
        await session.execute(insert(Question), question_rows)
        await session.execute(insert(AnswerKey), key_rows)


async def _update_attempts(
    session: AsyncSession, assessment: Assessment, attempts: Sequence[Attempt]
) -> None:
    now = get_current_time()
    for attempt in attempts:
        if attempt.state == "in_progress" and not is_past_deadline(attempt, now):
            deadline = compute_deadline(assessment, attempt.started_at)
            # A deadline in the past would deny the student the grace period.
            attempt.deadline_at = deadline and max(deadline, now)
    submitted_ids = [attempt.id for attempt in attempts if attempt.state != "in_progress"]
    await score_attempts(session, attempt_ids=submitted_ids)
