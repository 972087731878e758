from datetime import UTC, datetime, timedelta

import pytest

from tests.assessments import factories


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 13, 9, 0, tzinfo=UTC), tick=False)


@pytest.fixture
async def assessment(admin_client, course):
    return await factories.create_assessment(admin_client, course)


@pytest.fixture
async def attempt(client, assessment):
    return await factories.start_attempt(client, assessment)


@pytest.fixture
def move_past_deadline(time_machine):
    def move_clock(attempt, *, seconds):
        deadline = datetime.fromisoformat(attempt["deadlineAt"])
        time_machine.move_to(deadline + timedelta(seconds=seconds))

    return move_clock
