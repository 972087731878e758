"""Scores attempts, and closes those that the app never submitted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.models import AnswerKey, Assessment, Attempt, AttemptAnswer, Question
from chiron.assessments.timing import IS_OVERDUE

EARNED_POINTS = (
    select(func.coalesce(func.sum(Question.points), 0))
    .join_from(AttemptAnswer, Question)
    .join(AnswerKey, AnswerKey.question_id == Question.id)
    .where(
        AttemptAnswer.attempt_id == Attempt.id,
        AttemptAnswer.chosen_index == AnswerKey.correct_index,
    )
    .scalar_subquery()
)
IS_LISTED = Attempt.id == any_(bindparam("attempt_ids", type_=ARRAY(Uuid)))
# RETURNING refreshes the attempts that the session has already loaded.
UPDATE_SCORES = (
    update(Attempt)
    .where(IS_LISTED, Attempt.assessment_id == Assessment.id)
    .values(score=EARNED_POINTS, max_score=Assessment.max_score)
    .returning(Attempt)
    .execution_options(synchronize_session=False, populate_existing=True)
)
CLOSE_AT_DEADLINE = (
    update(Attempt)
    .where(IS_LISTED)
    .values(state="auto_submitted", submitted_at=Attempt.deadline_at, is_closed_by_server=True)
    .execution_options(synchronize_session=False)
)


async def score_attempts(session: AsyncSession, *, attempt_ids: Sequence[UUID]) -> None:
    """Call this after closing the attempts: until then a row policy hides the answer keys."""
    await session.execute(UPDATE_SCORES, {"attempt_ids": list(attempt_ids)})


async def lock_attempts(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    """Lock the matching attempts of visible assessments, in id order to avoid deadlocks."""
    attempt_ids = await session.scalars(
        select(Attempt.id)
        .join(Assessment)
        .where(*conditions)
        .order_by(Attempt.id)
        .with_for_update(of=Attempt)
    )
    return attempt_ids.all()


async def close_overdue_attempts(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Auto-submit and score the attempts that meet `conditions` and are past their grace period."""
    attempt_ids = await lock_attempts(session, IS_OVERDUE, *conditions)
    if attempt_ids:
        await session.execute(CLOSE_AT_DEADLINE, {"attempt_ids": attempt_ids})
        await score_attempts(session, attempt_ids=attempt_ids)
