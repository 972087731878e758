from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.models import IN_PROGRESS, Assessment, Attempt
from chiron.assessments.timing import GRACE_PERIOD
from chiron.core.clock import get_current_time
from chiron.core.errors import ConflictError

SELECT_TIMED_ATTEMPT = (
    select(Attempt.id)
    .join(Assessment)
    .where(
        IN_PROGRESS,
        Attempt.deadline_at + GRACE_PERIOD >= bindparam("now"),
        Assessment.time_limit_min.is_not(None),
    )
)


class AttemptInProgressError(ConflictError):
    code = "attempt_in_progress"


async def require_no_timed_attempt(session: AsyncSession) -> None:
    """Raise while the student can still save answers to a timed attempt, in any course."""
    if await session.scalar(SELECT_TIMED_ATTEMPT, {"now": get_current_time()}):
        raise AttemptInProgressError("The tutor is unavailable during a timed attempt.")
