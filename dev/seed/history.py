from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID

from chiron.auth.dependencies import Caller
from chiron.lessons.schemas import SlideProgress
from chiron.lessons.service import get_lesson, save_progress
from dev.seed.context import SeedContext, derive_id

START_TIME = time(8)
# The lesson completed last, then the unfinished one, which is in the student's language.
RECENT_LESSON_SLUGS_BY_EMAIL = {
    "alex@example.edu": ("heart-function", "vital-signs"),
    "eleni@example.edu": ("vital-signs", "heart-function"),
}


class StudySession(NamedTuple):
    day_offset: int
    lesson_slug: str
    finished_slides: slice


def list_study_sessions(email: str, today: date) -> list[StudySession]:
    """Complete four lessons in four different weeks, and leave a fifth at slide 3."""
    completed_slug, unfinished_slug = RECENT_LESSON_SLUGS_BY_EMAIL[email]
    # Yesterday, unless that is in the previous week.
    current_week_offset = -min(today.weekday(), 1)
    return [
        StudySession(-30, "infection-prevention", slice(0, 3)),
        StudySession(-29, "infection-prevention", slice(3, None)),
        StudySession(-19, "heart-anatomy", slice(0, 2)),
        StudySession(-17, "heart-anatomy", slice(2, None)),
        StudySession(-9, "how-drugs-move", slice(0, None)),
        StudySession(-3, completed_slug, slice(0, 2)),
        StudySession(-2, unfinished_slug, slice(0, 1)),
        StudySession(-1, unfinished_slug, slice(1, 2)),
        StudySession(current_week_offset, completed_slug, slice(2, None)),
    ]


async def save_study_session(student_id: UUID, study_session: StudySession, today: date) -> None:
    day = today + timedelta(days=study_session.day_offset)
    occurred_at = datetime.combine(day, START_TIME).astimezone()
    async with Caller(student_id).open_transaction() as (session, student):
        lesson = await get_lesson(session, lesson_id=derive_id("lesson", study_session.lesson_slug))
        for slide in lesson.slides[study_session.finished_slides]:
            occurred_at += timedelta(seconds=slide.duration_sec)
            progress = SlideProgress(slide_id=slide.id, is_finished=True, occurred_at=occurred_at)
            await save_progress(session, student=student, lesson_id=lesson.id, progress=progress)


async def seed_history(context: SeedContext) -> None:
    """Give the demo students past weeks of progress."""
    for email, student_id in context.student_ids.items():
        for study_session in list_study_sessions(email, context.today):
            await save_study_session(student_id, study_session, context.today)
