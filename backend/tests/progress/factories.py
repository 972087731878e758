from datetime import UTC, datetime

from chiron.assessments.models import Assessment, Attempt
from tests.factories import insert_record
from tests.labs.factories import create_completion, create_lab
from tests.lessons.factories import create_lesson, create_progress

# A Wednesday. The institution is in Europe/Athens, which is then UTC+2.
NOW = datetime(2027, 1, 13, 9, 41, tzinfo=UTC)


async def create_assessment(course, title="Vital signs check", **columns):
    defaults = {"course_id": course.id, "title": title, "max_attempts": 2, "status": "published"}
    return await insert_record(Assessment, **defaults | columns)


async def create_attempt(user, assessment, **columns):
    defaults = {"state": "submitted", "started_at": NOW, "max_score": 1}
    return await insert_record(
        Attempt, user_id=user.id, assessment_id=assessment.id, **defaults | columns
    )


async def create_completed_lab(user, course, completed_at, **lab_columns):
    await create_completion(
        user, await create_lab(course, **lab_columns), completed_at=completed_at
    )


async def create_completed_lesson(user, course, completed_at):
    await create_progress(user, await create_lesson(course), completed_at=completed_at)


async def create_completed_assessment(user, course, completed_at):
    await create_attempt(user, await create_assessment(course), submitted_at=completed_at)
