from collections.abc import Callable
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.student import Student
from chiron.core.clock import get_current_time
from chiron.core.errors import NotFoundError
from chiron.courses.models import Course
from chiron.courses.service import SELECT_COURSES_WITH_PROGRESS
from chiron.progress.dates import get_month_start, get_week_start
from chiron.progress.items import course_items
from chiron.progress.schemas import CourseProgressResponse, ProgressBucket

BUCKET_COUNT = 6

SELECT_COURSE_PROGRESS = SELECT_COURSES_WITH_PROGRESS.add_columns(
    func.array_remove(func.array_agg(course_items.c.completed_at), None).label("completion_times")
).where(Course.id == bindparam("course_id"))


async def get_course_progress(
    session: AsyncSession, *, student: Student, course_id: UUID
) -> CourseProgressResponse:
    course = (await session.execute(SELECT_COURSE_PROGRESS, {"course_id": course_id})).first()
    if course is None:
        raise NotFoundError(f"Course {course_id} was not found.")

    today = get_current_time().astimezone(student.time_zone).date()
    completion_dates = [
        time.astimezone(student.time_zone).date() for time in course.completion_times
    ]
    return CourseProgressResponse(
        **course._mapping,
        weeks=_build_buckets(completion_dates, today=today, get_start_date=get_week_start),
        months=_build_buckets(completion_dates, today=today, get_start_date=get_month_start),
    )


def _build_buckets(
    completion_dates: list[date], *, today: date, get_start_date: Callable[[date, int], date]
) -> list[ProgressBucket]:
    """Return the buckets up to the one that holds `today`, oldest first."""
    buckets = []
    for offset in range(1 - BUCKET_COUNT, 1):
        next_start_date = get_start_date(today, offset + 1)
        buckets.append(
            ProgressBucket(
                start_date=get_start_date(today, offset),
                completed_item_count=sum(day < next_start_date for day in completion_dates),
            )
        )
    return buckets
