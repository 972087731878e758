import asyncio
from datetime import UTC, date, datetime
from itertools import permutations

import pytest

from chiron.progress.models import ActivityDay
from tests.factories import list_records
from tests.labs.factories import create_lab

NOW = datetime(2027, 1, 13, 12, tzinfo=UTC)
TIMES = ["2027-01-11T08:00:00Z", "2027-01-11T09:00:00Z", "2027-01-12T10:00:00Z"]
FUTURE_TIME = "2030-01-01T00:00:00Z"


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
async def lab(course):
    return await create_lab(course, items=[("Fit", "Wrap.")])


async def put_completion(client, lab, is_completed, changed_at):
    body = {"isCompleted": is_completed, "changedAt": changed_at}
    (await client.put(f"/labs/{lab.id}/completion", json=body)).raise_for_status()


async def put_view(client, lab, viewed_at, time_zone="UTC"):
    response = await client.put(
        f"/labs/{lab.id}/briefing-view",
        json={"viewedAt": viewed_at},
        headers={"X-Time-Zone": time_zone},
    )
    response.raise_for_status()


async def get_listed_lab(client):
    return (await client.get("/labs")).json()[0]


async def test_completion_keeps_the_time_it_was_made(client, lab):
    await put_completion(client, lab, True, TIMES[0])

    assert (await get_listed_lab(client))["completedAt"] == TIMES[0]


async def test_concurrent_repeats_of_a_completion_all_succeed(client, lab):
    await asyncio.gather(*(put_completion(client, lab, True, TIMES[0]) for _ in range(4)))

    assert (await get_listed_lab(client))["completedAt"] == TIMES[0]


async def test_completion_can_be_undone(client, lab):
    await put_completion(client, lab, True, TIMES[0])

    await put_completion(client, lab, False, TIMES[1])

    assert (await get_listed_lab(client))["completedAt"] is None


async def test_older_completion_does_not_replace_a_newer_undo(client, lab):
    await put_completion(client, lab, False, TIMES[1])

    await put_completion(client, lab, True, TIMES[0])

    assert (await get_listed_lab(client))["completedAt"] is None


@pytest.mark.parametrize(
    "changes", list(permutations([(True, TIMES[0]), (False, TIMES[1]), (True, TIMES[2])]))
)
async def test_newest_change_wins_in_any_arrival_order(client, lab, changes):
    for is_completed, changed_at in changes:
        await put_completion(client, lab, is_completed, changed_at)

    assert (await get_listed_lab(client))["completedAt"] == TIMES[2]


async def test_completion_from_a_fast_clock_is_capped_at_now(client, lab):
    await put_completion(client, lab, True, FUTURE_TIME)

    assert (await get_listed_lab(client))["completedAt"] == "2027-01-13T12:00:00Z"


async def test_view_and_completion_do_not_replace_each_other(client, lab):
    await put_view(client, lab, TIMES[1])
    await put_completion(client, lab, True, TIMES[0])
    await put_view(client, lab, TIMES[2])

    listed_lab = await get_listed_lab(client)
    assert (listed_lab["completedAt"], listed_lab["briefingViewedAt"]) == (TIMES[0], TIMES[2])


async def test_older_view_does_not_replace_a_newer_one(client, lab):
    await put_view(client, lab, TIMES[2])

    await put_view(client, lab, TIMES[0])

    assert (await get_listed_lab(client))["briefingViewedAt"] == TIMES[2]


async def test_view_from_a_fast_clock_is_capped_at_now(client, lab):
    await put_view(client, lab, FUTURE_TIME)

    assert (await get_listed_lab(client))["briefingViewedAt"] == "2027-01-13T12:00:00Z"


async def test_view_is_activity_on_the_local_day_it_was_made(client, lab):
    await put_view(client, lab, "2027-01-10T22:30:00Z", time_zone="Europe/Athens")

    assert [day.date for day in await list_records(ActivityDay)] == [date(2027, 1, 11)]


async def test_repeated_view_is_one_activity(client, lab):
    await put_view(client, lab, TIMES[0])

    await put_view(client, lab, TIMES[0])

    assert [day.item_ids for day in await list_records(ActivityDay)] == [[lab.id]]


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"isCompleted": True},
        {"isCompleted": "yes", "changedAt": TIMES[0]},
        {"isCompleted": True, "changedAt": "2027-01-11T08:00:00"},
        {"isCompleted": True, "changedAt": "0001-01-01T00:00:00Z"},
    ],
)
async def test_invalid_completion_returns_422(client, lab, body):
    assert (await client.put(f"/labs/{lab.id}/completion", json=body)).status_code == 422
