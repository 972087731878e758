from uuid import UUID

from sqlalchemy import ARRAY, TableValuedAlias, Text, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.deletion import hash_email
from chiron.accounts.models import NOT_DELETED, DeletedAccount, User
from chiron.courses.models import Course, Enrolment
from chiron.notifications.outbox import queue_notifications
from chiron.rosters.schemas import EnrolledStudentResponse, RosterEntry, RosterImportResponse


async def import_roster(
    session: AsyncSession, *, course: Course, entries: list[RosterEntry]
) -> RosterImportResponse:
    """Invite the new students of `entries` and enrol all of them, except deleted accounts."""
    deleted_hashes = set(await session.scalars(select(DeletedAccount.email_hash)))
    names_by_email = {
        entry.email: entry.name
        for entry in entries
        if hash_email(entry.email) not in deleted_hashes
    }
    # Two array parameters, whatever the number of rows.
    roster = (
        func.unnest(
            literal(list(names_by_email), ARRAY(Text)),
            literal(list(names_by_email.values()), ARRAY(Text)),
        )
        .table_valued("email", "name")
        .render_derived()
    )
    invited_ids = await create_users(session, institution_id=course.institution_id, roster=roster)
    await rename_users(session, roster=roster)
    enrolled_ids = await enrol_users(session, course_id=course.id, roster=roster)
    await queue_notifications(session, kind="invitation", user_ids=invited_ids)
    return RosterImportResponse(
        student_count=len(entries),
        invited_count=len(invited_ids),
        enrolled_count=len(enrolled_ids),
        skipped_deleted_emails=[
            entry.email for entry in entries if entry.email not in names_by_email
        ],
    )


async def create_users(
    session: AsyncSession, *, institution_id: UUID, roster: TableValuedAlias
) -> list[UUID]:
    """Return the ids of the users that did not exist."""
    rows = select(func.gen_random_uuid(), literal(institution_id), roster.c.email, roster.c.name)
    # Ordered, so that parallel imports of overlapping rosters do not deadlock.
    statement = insert(User).from_select(
        ["id", "institution_id", "email", "display_name"], rows.order_by(roster.c.email)
    )
    return list(await session.scalars(statement.on_conflict_do_nothing().returning(User.id)))


async def rename_users(session: AsyncSession, *, roster: TableValuedAlias) -> None:
    await session.execute(
        update(User)
        .where(User.email == roster.c.email, User.display_name != roster.c.name, NOT_DELETED)
        .values(display_name=roster.c.name)
    )


async def enrol_users(
    session: AsyncSession, *, course_id: UUID, roster: TableValuedAlias
) -> list[UUID]:
    """Return the ids of the users that were not enrolled."""
    rows = select(literal(course_id), User.id).where(User.email == roster.c.email, NOT_DELETED)
    statement = insert(Enrolment).from_select(["course_id", "user_id"], rows.order_by(User.id))
    return list(
        await session.scalars(statement.on_conflict_do_nothing().returning(Enrolment.user_id))
    )


async def invite_student(
    session: AsyncSession, *, course: Course, entry: RosterEntry
) -> RosterImportResponse:
    """Invite one student. One who deleted their account gets a new, empty one."""
    await session.execute(
        delete(DeletedAccount).where(DeletedAccount.email_hash == hash_email(entry.email))
    )
    return await import_roster(session, course=course, entries=[entry])


async def list_students(session: AsyncSession, *, course: Course) -> list[EnrolledStudentResponse]:
    rows = await session.execute(
        select(
            User.id,
            User.display_name.label("name"),
            User.email,
            Enrolment.enrolled_at,
            User.auth_subject.is_not(None).label("has_signed_in"),
        )
        .join(Enrolment)
        .where(Enrolment.course_id == course.id, NOT_DELETED)
        .order_by(User.email)
    )
    return [EnrolledStudentResponse.model_validate(row) for row in rows]


async def remove_enrolment(session: AsyncSession, *, course: Course, user_id: UUID) -> None:
    await session.execute(delete(Enrolment).filter_by(course_id=course.id, user_id=user_id))
