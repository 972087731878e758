"""Saves and submits answers.

Every write holds the attempt's row lock, so an answer that races a submission is either scored or
refused. `arrived_at` is when the request reached the server, before any wait for the database.
The statements are built once, because an exam runs them thousands of times a minute.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.student import Student
from chiron.assessments.attempts import IS_ANSWER_OF_ATTEMPT, build_attempt_response
from chiron.assessments.errors import AttemptClosedError
from chiron.assessments.models import Assessment, Attempt, AttemptAnswer, Question
from chiron.assessments.schemas import (
    AnswerResponse,
    AnswerSet,
    AttemptResponse,
    SavedAnswersResponse,
    Submission,
)
from chiron.assessments.scoring import score_attempts
from chiron.assessments.timing import is_past_deadline, is_past_grace_period
from chiron.core.errors import InvalidRequestError, NotFoundError
from chiron.progress.activity import record_activity

LOCK_ATTEMPT = (
    select(Attempt, Assessment)
    .join(Assessment)
    .where(Attempt.id == bindparam("attempt_id"))
    .with_for_update(of=Attempt)
)
SELECT_ANSWERS = (
    select(
        Question.id,
        func.cardinality(Question.options).label("option_count"),
        AttemptAnswer.question_id,
        AttemptAnswer.chosen_index,
        AttemptAnswer.flagged,
    )
    .outerjoin_from(Question, AttemptAnswer, IS_ANSWER_OF_ATTEMPT)
    .where(Question.assessment_id == bindparam("assessment_id"))
)
INSERT_ANSWER = insert(AttemptAnswer).execution_options(render_nulls=True)
UPSERT_ANSWER = INSERT_ANSWER.on_conflict_do_update(
    index_elements=[AttemptAnswer.attempt_id, AttemptAnswer.question_id],
    set_={
        "chosen_index": INSERT_ANSWER.excluded.chosen_index,
        "flagged": INSERT_ANSWER.excluded.flagged,
    },
)


@dataclass(frozen=True)
class LockedAttempt:
    attempt: Attempt
    assessment: Assessment
    # Both are keyed by question id.
    option_counts: dict[UUID, int]
    answers: dict[UUID, AnswerResponse]


async def save_answers(
    session: AsyncSession, *, attempt_id: UUID, answer_set: AnswerSet, arrived_at: datetime
) -> SavedAnswersResponse:
    locked = await _lock_attempt(session, attempt_id)
    await _store_answers(session, locked, answer_set, arrived_at)
    if locked.attempt.is_closed_by_server:
        await score_attempts(session, attempt_ids=[attempt_id])
    return SavedAnswersResponse(
        state=locked.attempt.state,
        deadline_at=locked.attempt.deadline_at,
        revision=locked.attempt.revision,
        answers=list(locked.answers.values()),
    )


async def submit_attempt(
    session: AsyncSession,
    *,
    student: Student,
    attempt_id: UUID,
    submission: Submission,
    arrived_at: datetime,
) -> AttemptResponse:
    locked = await _lock_attempt(session, attempt_id)
    attempt = locked.attempt
    if not _is_repeated_submission(locked, submission):
        await _store_answers(session, locked, submission, arrived_at)
        # A countdown that ends early, after an extension or on a wrong clock, closes nothing.
        if not submission.is_automatic or is_past_deadline(attempt, arrived_at):
            attempt.state = "auto_submitted" if submission.is_automatic else "submitted"
            attempt.submitted_at = arrived_at
            attempt.is_closed_by_server = False
            await score_attempts(session, attempt_ids=[attempt_id])
            await record_activity(
                session, student=student, item_id=attempt_id, occurred_at=arrived_at
            )
    return await build_attempt_response(session, attempt=attempt, assessment=locked.assessment)


async def _lock_attempt(session: AsyncSession, attempt_id: UUID) -> LockedAttempt:
    records = (await session.execute(LOCK_ATTEMPT, {"attempt_id": attempt_id})).one_or_none()
    if records is None:
        raise NotFoundError(f"Attempt {attempt_id} was not found.")
    attempt, assessment = records
    parameters = {"attempt_id": attempt_id, "assessment_id": assessment.id}
    rows = (await session.execute(SELECT_ANSWERS, parameters)).all()
    return LockedAttempt(
        attempt=attempt,
        assessment=assessment,
        option_counts={row.id: row.option_count for row in rows},
        answers={row.id: AnswerResponse.model_validate(row) for row in rows if row.question_id},
    )


async def _store_answers(
    session: AsyncSession, locked: LockedAttempt, answer_set: AnswerSet, arrived_at: datetime
) -> None:
    attempt = locked.attempt
    if not await _is_writable(session, attempt, arrived_at):
        raise AttemptClosedError(
            f"Attempt {attempt.id} is submitted or past its grace period.",
            late_answer_count=_count_unsaved_choices(locked, answer_set),
        )
    _validate_answers(locked, answer_set)
    if answer_set.revision <= attempt.revision:
        return
    attempt.revision = answer_set.revision
    changed_answers = [
        answer
        for answer in map(AnswerResponse.model_validate, answer_set.answers)
        if answer != locked.answers.get(answer.question_id)
    ]
    if changed_answers:
        rows = [{"attempt_id": attempt.id, **dict(answer)} for answer in changed_answers]
        await session.execute(UPSERT_ANSWER, rows)
        locked.answers.update({answer.question_id: answer for answer in changed_answers})


async def _is_writable(session: AsyncSession, attempt: Attempt, arrived_at: datetime) -> bool:
    if is_past_grace_period(attempt, arrived_at):
        return False
    if not attempt.is_closed_by_server:
        return attempt.state == "in_progress"
    # The request arrived in time, and the server closed the attempt while it waited. It still
    # counts, unless a retake has since hidden the answer keys that rescoring needs.
    has_retake = exists().where(
        Attempt.assessment_id == attempt.assessment_id, Attempt.state == "in_progress"
    )
    return not await session.scalar(select(has_retake))


def _is_repeated_submission(locked: LockedAttempt, submission: Submission) -> bool:
    attempt = locked.attempt
    is_submitted_by_app = attempt.state != "in_progress" and not attempt.is_closed_by_server
    return is_submitted_by_app and _count_unsaved_choices(locked, submission) == 0


def _count_unsaved_choices(locked: LockedAttempt, answer_set: AnswerSet) -> int:
    if answer_set.revision <= locked.attempt.revision:
        return 0
    saved_choices = {key: answer.chosen_index for key, answer in locked.answers.items()}
    return sum(
        answer.chosen_index != saved_choices.get(answer.question_id)
        for answer in answer_set.answers
    )


def _validate_answers(locked: LockedAttempt, answer_set: AnswerSet) -> None:
    for answer in answer_set.answers:
        option_count = locked.option_counts.get(answer.question_id)
        if option_count is None:
            raise InvalidRequestError(f"Question {answer.question_id} is not in this assessment.")
        if answer.chosen_index is not None and answer.chosen_index >= option_count:
            raise InvalidRequestError(
                f"chosenIndex {answer.chosen_index} is out of range for question "
                f"{answer.question_id}, which has {option_count} options."
            )
