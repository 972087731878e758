from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.models import Assessment, Attempt
from chiron.assessments.timing import GRACE_PERIOD
from chiron.core.clock import get_current_time
from chiron.core.errors import ConflictError


class AttemptInProgressError(ConflictError):
    code = "attempt_in_progress"


async def require_no_timed_attempt(session: AsyncSession) -> None:
    """Raise while the student can still save answers to a timed attempt, in any course."""
    attempt_id = await session.scalar(
        select(Attempt.id)
        .join(Assessment)
        .where(
            Attempt.state == "in_progress",
            Attempt.deadline_at >= get_current_time() - GRACE_PERIOD,
            Assessment.time_limit_min.is_not(None),
        )
    )
    if attempt_id is not None:
        raise AttemptInProgressError("The tutor is unavailable during a timed attempt.")
