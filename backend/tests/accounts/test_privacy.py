import re
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event, func, select

from chiron.accounts.deletion import PURGE_DELAY
from chiron.accounts.models import DeletedAccount, User
from chiron.accounts.tasks import purge_deleted_users
from chiron.auth.models import LoginCode
from chiron.core.clock import get_current_time
from chiron.core.database import get_engine, open_system_transaction
from chiron.metadata import metadata
from chiron.notifications.models import Notification
from chiron.tutor.models import Citation, Conversation, Message, QuestionUsage
from tests.assessments.factories import create_assessment, start_attempt, submit_answers
from tests.auth.factories import create_refresh_token
from tests.factories import create_user, insert_record, list_records
from tests.labs.factories import create_completion, create_lab
from tests.lessons.factories import create_lesson, create_progress

# Hashes of secrets, which tell the student nothing.
CREDENTIAL_TABLES = {"login_codes", "sign_ins", "refresh_tokens"}


def holds_personal_data(table):
    parent_tables = {key.column.table for key in table.foreign_keys} - {table}
    has_personal_column = not {"user_id", "email"}.isdisjoint(table.columns.keys())
    return has_personal_column or any(map(holds_personal_data, parent_tables))


PERSONAL_TABLES = {table.name for table in metadata.sorted_tables if holds_personal_data(table)}
INSTITUTION_TABLES = set(metadata.tables) - PERSONAL_TABLES


async def count_rows(table_names):
    async with open_system_transaction() as session:
        return {
            name: await session.scalar(select(func.count()).select_from(metadata.tables[name]))
            for name in table_names
        }


async def create_cited_answer(user):
    conversation = await insert_record(Conversation, user_id=user.id, title="Cuff size")
    answer = await insert_record(
        Message,
        conversation_id=conversation.id,
        user_id=user.id,
        role="assistant",
        status="done",
        text="It covers 80% of the arm. [1]",
        normalized_text="",
        style="concise",
        helpful=True,
    )
    await insert_record(
        Citation,
        message_id=answer.id,
        number=1,
        document_id=uuid4(),
        chunk_ids=[],
        document_title="Vital Signs",
        page=12,
        snippet="The bladder covers 80% of the arm.",
    )
    return answer


@pytest.fixture
async def personal_records(client, admin_client, course, user):
    now = get_current_time()
    answer = await create_cited_answer(user)
    await insert_record(
        QuestionUsage, answer_id=answer.id, user_id=user.id, asked_at=now, expires_at=now
    )
    attempt = await start_attempt(client, await create_assessment(admin_client, course))
    await submit_answers(client, attempt, [2])
    await create_completion(user, await create_lab(course, title="Hand hygiene"), completed_at=now)
    await create_progress(user, await create_lesson(course, title="Vital signs"))
    await create_refresh_token(user)
    await insert_record(Notification, user_id=user.id, kind="invitation", date=now.date())
    await insert_record(
        LoginCode, code_hash="", user_id=user.id, redirect_uri="", code_challenge="", expires_at=now
    )


async def test_fixture_fills_every_personal_table(personal_records):
    row_counts = await count_rows(PERSONAL_TABLES)

    assert [name for name, row_count in row_counts.items() if row_count == 0] == []


async def test_export_reads_every_personal_table(client):
    selected_tables = set()

    def record_tables(statement, **_):
        selected_tables.update(re.findall(r"FROM (\w+)", statement))

    engine = get_engine().sync_engine
    event.listen(engine, "before_cursor_execute", record_tables, named=True)
    await client.get("/me/export")
    event.remove(engine, "before_cursor_execute", record_tables)

    assert PERSONAL_TABLES - selected_tables == CREDENTIAL_TABLES


async def test_export_nests_feedback_and_citations_in_conversations(client, personal_records):
    [conversation] = (await client.get("/me/export")).json()["conversations"]

    [message] = conversation["messages"]
    assert (message["helpful"], message["citations"][0]["page"]) == (True, 12)


async def test_export_nests_answers_in_attempts(client, personal_records):
    [attempt] = (await client.get("/me/export")).json()["attempts"]

    first_answer = attempt["answers"][0]
    assert (first_answer["stem"], first_answer["chosenIndex"]) == ("First stem", 2)


@pytest.mark.parametrize(
    "section", ["conversations", "attempts", "labCompletions", "lessonProgress"]
)
async def test_export_keeps_records_of_a_course_that_the_student_left(
    client, admin_client, course, user, personal_records, section
):
    await admin_client.delete(f"/admin/courses/{course.id}/students/{user.id}")

    assert len((await client.get("/me/export")).json()[section]) == 1


async def test_export_holds_nothing_of_another_student(
    create_student_client, institution, personal_records
):
    other_client = create_student_client(await create_user(institution))

    export = (await other_client.get("/me/export")).json()

    assert [section for section, value in export.items() if value] == ["exportedAt", "profile"]


async def test_deletion_revokes_the_refresh_token(client, anonymous_client, user):
    refresh_token = await create_refresh_token(user)

    await client.delete("/me")

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": refresh_token})
    assert response.status_code == 401


async def test_purge_empties_every_personal_table(client, personal_records, advance_clock):
    await client.delete("/me")
    advance_clock(PURGE_DELAY)

    await purge_deleted_users()

    assert await count_rows(PERSONAL_TABLES) == dict.fromkeys(PERSONAL_TABLES, 0)


async def test_purge_keeps_the_institution_records(client, personal_records, advance_clock):
    await client.delete("/me")
    expected_counts = await count_rows(INSTITUTION_TABLES)
    advance_clock(PURGE_DELAY)

    await purge_deleted_users()

    assert await count_rows(INSTITUTION_TABLES) == expected_counts


async def test_purge_spares_active_and_recently_deleted_accounts(
    client, institution, advance_clock
):
    await create_user(institution)
    await client.delete("/me")
    advance_clock(PURGE_DELAY - timedelta(hours=1))

    await purge_deleted_users()

    assert len(await list_records(User)) == 2


async def test_deleted_account_record_does_not_hold_the_email(client, user):
    await client.delete("/me")

    [record] = await list_records(DeletedAccount)
    assert re.fullmatch("[0-9a-f]{64}", record.email_hash)
