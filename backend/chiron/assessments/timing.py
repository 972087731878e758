"""The rules of an assessment's window and of an attempt's deadline."""

from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import DateTime, bindparam, case

from chiron.assessments.models import Assessment, Attempt
from chiron.core.clock import get_current_time

Availability = Literal["not_open", "open", "closed"]

GRACE_PERIOD = timedelta(seconds=30)

# The parameter is evaluated each time that a statement runs.
IS_OVERDUE = (Attempt.state == "in_progress") & (
    Attempt.deadline_at
    < bindparam(
        "overdue_before",
        callable_=lambda: get_current_time() - GRACE_PERIOD,
        type_=DateTime(timezone=True),
    )
)
# Counts an overdue attempt as submitted, so that progress is correct without a write or a worker.
EFFECTIVE_SUBMITTED_AT = case((IS_OVERDUE, Attempt.deadline_at), else_=Attempt.submitted_at)


def get_availability(assessment: Assessment, now: datetime) -> Availability:
    if assessment.opens_at is not None and now < assessment.opens_at:
        return "not_open"
    if assessment.closes_at is not None and now >= assessment.closes_at:
        return "closed"
    return "open"


def compute_deadline(assessment: Assessment, started_at: datetime) -> datetime | None:
    """A timed attempt keeps its full time past `closes_at`; an untimed attempt ends there."""
    if assessment.time_limit_min is None:
        return assessment.closes_at
    return started_at + timedelta(minutes=assessment.time_limit_min)


def is_past_deadline(attempt: Attempt, time: datetime) -> bool:
    return attempt.deadline_at is not None and time >= attempt.deadline_at


def is_past_grace_period(attempt: Attempt, time: datetime) -> bool:
    return attempt.deadline_at is not None and time > attempt.deadline_at + GRACE_PERIOD
