"""The weekly overview. Row policies restrict every statement here to the student's rows."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.student import Student
from chiron.core.clock import get_current_time
from chiron.courses.models import Course
from chiron.lessons.models import Lesson, LessonProgress, Slide
from chiron.progress.dates import ONE_DAY, count_streak_days, get_day_start, get_week_start
from chiron.progress.items import course_items
from chiron.progress.models import ActivityDay
from chiron.progress.schemas import WeekResponse

CALENDAR_WEEK_COUNT = 5

# Items completed since `week_start`, latest first, then incomplete items due since, earliest first.
SELECT_CURRENT_ITEMS = (
    select(course_items, Course.title.label("course_title"))
    .join(Course, Course.id == course_items.c.course_id)
    .where(
        func.coalesce(course_items.c.completed_at, course_items.c.due_at) >= bindparam("week_start")
    )
    .order_by(
        course_items.c.completed_at.desc().nulls_last(), course_items.c.due_at, course_items.c.title
    )
)

SELECT_ACTIVITY_DATES = select(func.array_agg(ActivityDay.date)).where(ActivityDay.items >= 1)

latest_unfinished_lesson = (
    select(Lesson.id, Lesson.title, LessonProgress.last_slide_index)
    .join(LessonProgress, LessonProgress.lesson_id == Lesson.id)
    .where(LessonProgress.completed_at.is_(None))
    .order_by(LessonProgress.updated_at.desc())
    .limit(1)
    .subquery()
)
SELECT_UNFINISHED_LESSON = (
    select(
        latest_unfinished_lesson.c.id,
        latest_unfinished_lesson.c.title,
        Slide.index.label("slide_index"),
        func.count().over().label("slide_count"),
        Slide.image_key,
    )
    .join_from(latest_unfinished_lesson, Slide, Slide.lesson_id == latest_unfinished_lesson.c.id)
    # The order selects the slide, because a filter would exclude the others from `slide_count`.
    .order_by(func.abs(Slide.index - latest_unfinished_lesson.c.last_slide_index))
    .limit(1)
)


async def get_week(session: AsyncSession, *, student: Student) -> WeekResponse:
    now = get_current_time()
    today = now.astimezone(student.time_zone).date()
    start_date = get_week_start(today)
    next_start_date = get_week_start(today, 1)
    calendar_start_date = get_week_start(today, 1 - CALENDAR_WEEK_COUNT)
    week_start = get_day_start(start_date, student.time_zone)
    week_end = get_day_start(next_start_date, student.time_zone)

    items = (await session.execute(SELECT_CURRENT_ITEMS, {"week_start": week_start})).all()
    activity_dates = set(await session.scalar(SELECT_ACTIVITY_DATES) or [])
    unfinished_lesson = (await session.execute(SELECT_UNFINISHED_LESSON)).first()

    due_items = [item for item in items if item.completed_at is None]
    return WeekResponse(
        today=today,
        start_date=start_date,
        end_date=next_start_date - ONE_DAY,
        labs_due=[item for item in due_items if item.type == "lab" and item.due_at < week_end],
        completed_items=[item for item in items if item.completed_at is not None],
        next_deadline=next((item for item in due_items if item.due_at > now), None),
        streak_day_count=count_streak_days(activity_dates, today=today),
        calendar_start_date=calendar_start_date,
        activity_dates=sorted(day for day in activity_dates if calendar_start_date <= day <= today),
        unfinished_lesson=unfinished_lesson,
    )
