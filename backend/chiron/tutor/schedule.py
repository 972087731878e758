"""The labs and assessments that the tutor knows about, with dates in the student's time zone."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.models import Assessment, Attempt
from chiron.core.clock import get_current_time
from chiron.courses.models import Course
from chiron.labs.models import Lab, LabCompletion

MAX_ENTRY_COUNT = 10
# Older overdue labs would displace the upcoming ones.
MAX_OVERDUE_AGE = timedelta(days=7)
TIME_FORMAT = "%A %Y-%m-%d %H:%M"

ScheduleEntry = dict[str, str | int | None]


@dataclass(frozen=True)
class Schedule:
    current_time: str
    labs: list[ScheduleEntry]
    assessments: list[ScheduleEntry]


async def load_schedule(
    session: AsyncSession, *, course_id: UUID | None, time_zone: ZoneInfo
) -> Schedule:
    """Return the schedule of `course_id`, or of every enrolled course if it is None."""

    def format_time(value: datetime) -> str:
        return value.astimezone(time_zone).strftime(TIME_FORMAT)

    async def load_entries(statement: Select[*tuple[Any, ...]]) -> list[ScheduleEntry]:
        if course_id is not None:
            statement = statement.where(Course.id == course_id)
        result = await session.execute(statement.limit(MAX_ENTRY_COUNT))
        return [
            {
                name: format_time(value) if isinstance(value, datetime) else value
                for name, value in row.items()
            }
            for row in result.mappings()
        ]

    now = get_current_time()
    return Schedule(
        current_time=format_time(now),
        labs=await load_entries(_select_incomplete_labs(now)),
        assessments=await load_entries(_select_assessments(now)),
    )


def _select_incomplete_labs(now: datetime) -> Select[*tuple[Any, ...]]:
    return (
        select(Lab.title, Course.title.label("course"), Lab.due_at)
        .join_from(Lab, Course)
        .outerjoin(LabCompletion, LabCompletion.lab_id == Lab.id)
        .where(
            LabCompletion.completed_at.is_(None),
            or_(Lab.due_at.is_(None), Lab.due_at > now - MAX_OVERDUE_AGE),
        )
        .order_by(Lab.due_at, Lab.title)
    )


def _select_assessments(now: datetime) -> Select[*tuple[Any, ...]]:
    attempt_count = select(func.count()).where(Attempt.assessment_id == Assessment.id)
    is_closed = (Assessment.closes_at < now).is_(True)
    return (
        select(
            Assessment.title,
            Course.title.label("course"),
            Assessment.opens_at,
            Assessment.closes_at,
            Assessment.time_limit_min,
            Assessment.max_attempts,
            attempt_count.label("attempts_used"),
        )
        .join_from(Assessment, Course)
        .order_by(is_closed, Assessment.closes_at, Assessment.title)
    )
