"""Each factory commits one valid record. Keyword arguments override its columns."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from sqlalchemy import select

from chiron.accounts.models import Institution, User
from chiron.core.database import open_student_transaction, open_system_transaction
from chiron.core.text import normalize_text
from chiron.courses.models import Course, Enrolment
from chiron.media.service import store_media_file


async def insert_record(model, **columns):
    record = model(**columns)
    async with open_system_transaction() as session:
        session.add(record)
    return record


async def update_record(record, **columns):
    async with open_system_transaction() as session:
        session.add(record)
        for name, value in columns.items():
            setattr(record, name, value)


async def list_records(model):
    async with open_system_transaction() as session:
        return (await session.scalars(select(model))).all()


async def list_visible_records(model, user):
    """Return the rows of `model` that SQL under the student role can read."""
    async with open_student_transaction(user.id) as session:
        return (await session.scalars(select(model))).all()


async def create_institution(**columns):
    defaults = {"name": "School of Nursing", "default_locale": "en", "time_zone": "Europe/Athens"}
    return await insert_record(Institution, **defaults | columns)


async def create_course(institution, title="Fundamentals of Nursing", **columns):
    defaults = {
        "institution_id": institution.id,
        "title": title,
        "normalized_title": normalize_text(title),
        "term": "Winter 2027",
        "published_at": datetime(2020, 1, 1, tzinfo=UTC),
    }
    return await insert_record(Course, **defaults | columns)


async def create_user(institution, courses=(), **columns):
    defaults = {
        "institution_id": institution.id,
        "display_name": "Alex Morgan",
        "email": f"{uuid4().hex[:8]}@example.edu",
    }
    user = await insert_record(User, **defaults | columns)
    for course in courses:
        await insert_record(Enrolment, user_id=user.id, course_id=course.id)
    return user


async def create_media_file(institution_id, content=b"content", extension=".png"):
    async with open_system_transaction() as session:
        return await store_media_file(
            session, institution_id=institution_id, source=BytesIO(content), extension=extension
        )
