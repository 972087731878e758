from datetime import UTC, datetime, timedelta

import pytest

from chiron.notifications import tasks
from tests import factories
from tests.labs.factories import create_completion, create_lab

# Monday, 17:00 in Athens.
EVENING = datetime(2027, 1, 11, 15, tzinfo=UTC)
NEXT_MORNING = datetime(2027, 1, 12, 8, tzinfo=UTC)


@pytest.fixture
def run_schedule(time_machine, mail_server, user):
    async def run_tasks_at(moment):
        time_machine.move_to(moment)
        await tasks.queue_reminders()
        await tasks.send_pending_mail()
        return mail_server.messages

    return run_tasks_at


async def test_reminder_lists_only_what_is_due_within_24_hours(run_schedule, course):
    await create_lab(course, title="Blood pressure", due_at=NEXT_MORNING)
    await create_lab(course, title="Later", due_at=EVENING + timedelta(hours=25))
    await create_lab(course, title="Overdue", due_at=EVENING - timedelta(hours=1))

    [message] = await run_schedule(EVENING)

    lines = message.get_body(["plain"]).get_content().splitlines()
    assert [line for line in lines if line.startswith("- ")] == [
        "- Blood pressure (Fundamentals of Nursing): Tuesday, 10:00"
    ]


async def test_student_gets_one_reminder_a_day(run_schedule, course):
    await create_lab(course, due_at=NEXT_MORNING)
    await run_schedule(EVENING)

    assert len(await run_schedule(EVENING + timedelta(hours=1))) == 1


async def test_no_reminder_is_sent_at_night(run_schedule, course):
    await create_lab(course, due_at=NEXT_MORNING)

    assert await run_schedule(EVENING + timedelta(hours=8)) == []


async def test_no_reminder_is_sent_for_a_completed_lab(run_schedule, course, user):
    lab = await create_lab(course, due_at=NEXT_MORNING)
    await create_completion(user, lab, completed_at=EVENING)

    assert await run_schedule(EVENING) == []


async def test_no_reminder_is_sent_for_a_hidden_lab(run_schedule, course):
    await create_lab(course, due_at=NEXT_MORNING, status="hidden")

    assert await run_schedule(EVENING) == []


@pytest.mark.parametrize(
    "columns", [{"reminders_enabled": False}, {"deletion_requested_at": EVENING}]
)
async def test_no_reminder_is_sent_to_a_student_who_opted_out(run_schedule, course, user, columns):
    await create_lab(course, due_at=NEXT_MORNING)
    await factories.update_record(user, **columns)

    assert await run_schedule(EVENING) == []
