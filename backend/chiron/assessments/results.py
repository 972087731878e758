from collections import defaultdict
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import User
from chiron.assessments.admin_schemas import StudentResultResponse
from chiron.assessments.attempts import list_attempts
from chiron.assessments.models import Assessment, Attempt
from chiron.assessments.schemas import AttemptSummary
from chiron.core.database import get_record
from chiron.courses.models import Enrolment


async def list_results(
    session: AsyncSession, *, assessment_id: UUID
) -> list[StudentResultResponse]:
    """List each student who is enrolled or has an attempt, including those awaiting their purge."""
    assessment = await get_record(session, Assessment, assessment_id)
    attempts_by_user_id = defaultdict(list)
    for attempt in await list_attempts(session, Attempt.assessment_id == assessment_id):
        attempts_by_user_id[attempt.user_id].append(AttemptSummary.model_validate(attempt))
    user_ids = union(
        select(Enrolment.user_id).where(Enrolment.course_id == assessment.course_id),
        select(Attempt.user_id).where(Attempt.assessment_id == assessment_id),
    )
    users = await session.scalars(select(User).where(User.id.in_(user_ids)).order_by(User.email))
    return [_build_result(user, attempts_by_user_id[user.id]) for user in users]


def _build_result(user: User, attempts: list[AttemptSummary]) -> StudentResultResponse:
    scores = [attempt.score for attempt in attempts if attempt.score is not None]
    return StudentResultResponse(
        user_id=user.id,
        name=user.display_name,
        email=user.email,
        deletion_requested_at=user.deletion_requested_at,
        best_score=max(scores, default=None),
        attempts=attempts,
    )
