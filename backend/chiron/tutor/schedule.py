"""The labs and assessments that the tutor knows about, with dates in the student's time zone."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Executable, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.models import Assessment, Attempt
from chiron.core.clock import get_current_time
from chiron.courses.models import Course
from chiron.labs.models import Lab, LabCompletion
from chiron.tutor.course_filter import build_course_condition

MAX_ENTRY_COUNT = 10
# Older overdue labs would displace the upcoming ones.
MAX_OVERDUE_AGE = timedelta(days=7)
TIME_FORMAT = "%A %Y-%m-%d %H:%M"

ScheduleEntry = dict[str, str | int | None]

SELECT_INCOMPLETE_LABS = (
    select(Lab.title, Course.title.label("course"), Lab.due_at)
    .join_from(Lab, Course)
    .outerjoin(LabCompletion, LabCompletion.lab_id == Lab.id)
    .where(
        build_course_condition(Course.id),
        LabCompletion.completed_at.is_(None),
        or_(Lab.due_at.is_(None), Lab.due_at + MAX_OVERDUE_AGE > bindparam("now")),
    )
    .order_by(Lab.due_at, Lab.title)
    .limit(MAX_ENTRY_COUNT)
)

is_closed = (Assessment.closes_at < bindparam("now")).is_(True)
SELECT_ASSESSMENTS = (
    select(
        Assessment.title,
        Course.title.label("course"),
        Assessment.opens_at,
        Assessment.closes_at,
        Assessment.time_limit_min,
        Assessment.max_attempts,
        select(func.count()).where(Attempt.assessment_id == Assessment.id).label("attempts_used"),
    )
    .join_from(Assessment, Course)
    .where(build_course_condition(Course.id))
    .order_by(is_closed, Assessment.closes_at, Assessment.title)
    .limit(MAX_ENTRY_COUNT)
)


@dataclass(frozen=True)
class Schedule:
    current_time: str
    labs: list[ScheduleEntry]
    assessments: list[ScheduleEntry]


async def load_schedule(
    session: AsyncSession, *, course_id: UUID | None, time_zone: ZoneInfo
) -> Schedule:
    """Return the schedule of `course_id`, or of every enrolled course if it is None."""
    now = get_current_time()

    def format_time(value: datetime) -> str:
        return value.astimezone(time_zone).strftime(TIME_FORMAT)

    async def load_entries(statement: Executable) -> list[ScheduleEntry]:
        result = await session.execute(statement, {"course_id": course_id, "now": now})
        return [
            {
                name: format_time(value) if isinstance(value, datetime) else value
                for name, value in row.items()
            }
            for row in result.mappings()
        ]

    return Schedule(
        current_time=format_time(now),
        labs=await load_entries(SELECT_INCOMPLETE_LABS),
        assessments=await load_entries(SELECT_ASSESSMENTS),
    )
