"""The daily email that lists what is due within 24 hours."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import NOT_DELETED, Institution, User
from chiron.assessments.models import Assessment
from chiron.core.clock import get_current_time
from chiron.courses.models import Course, Enrolment
from chiron.labs.models import Lab
from chiron.notifications.outbox import queue_notifications
from chiron.notifications.rendering import DueItem
from chiron.progress.items import course_items

REMINDER_HORIZON = timedelta(hours=24)
# Local hours. The later ones let a worker that was down at 17:00 catch up before the night.
REMINDER_HOURS = range(17, 22)


async def queue_reminders(session: AsyncSession) -> None:
    """Queue a reminder for each student of a course with a deadline in the next 24 hours.

    `list_due_items` decides at sending time whether anything is left for that student.
    """
    now = get_current_time()
    course_ids = union(
        select(Lab.course_id).where(Lab.due_at.between(now, now + REMINDER_HORIZON)),
        select(Assessment.course_id).where(
            Assessment.closes_at.between(now, now + REMINDER_HORIZON)
        ),
    )
    institutions = await session.scalars(select(Institution).where(Institution.is_active))
    for institution in institutions.all():
        local_time = now.astimezone(ZoneInfo(institution.time_zone))
        if local_time.hour not in REMINDER_HOURS:
            continue
        user_ids = await session.scalars(
            select(User.id)
            .join(Enrolment)
            .where(
                User.institution_id == institution.id,
                User.reminders_enabled,
                NOT_DELETED,
                Enrolment.course_id.in_(course_ids),
            )
            .distinct()
        )
        await queue_notifications(
            session, kind="reminder", user_ids=user_ids.all(), local_date=local_time.date()
        )


async def list_due_items(session: AsyncSession) -> list[DueItem]:
    """Return the unfinished items that are due soon for the student of `session`."""
    now = get_current_time()
    rows = await session.execute(
        select(course_items.c.title, Course.title, course_items.c.due_at)
        .join(Course, Course.id == course_items.c.course_id)
        .where(
            course_items.c.completed_at.is_(None),
            course_items.c.due_at.between(now, now + REMINDER_HORIZON),
        )
        .order_by(course_items.c.due_at)
    )
    return [DueItem(*row) for row in rows]
