from datetime import UTC, datetime

import pytest

from chiron.progress.models import ActivityDay
from tests.factories import create_course, list_records, update_record
from tests.lessons.factories import create_lesson, get_slide_id

NOW = datetime(2027, 1, 13, 12, tzinfo=UTC)
EARLIER = "2027-01-10T10:00:00Z"
LATER = "2027-01-12T10:00:00Z"


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def save_progress(client, lesson):
    async def post_progress(index, *, is_finished, occurred_at=EARLIER, slide_lesson=lesson):
        body = {
            "slideId": str(get_slide_id(slide_lesson, index)),
            "isFinished": is_finished,
            "occurredAt": occurred_at,
        }
        return await client.post(f"/lessons/{lesson.id}/progress", json=body)

    return post_progress


@pytest.fixture
def read_progress(client, lesson):
    async def get_progress():
        body = (await client.get(f"/lessons/{lesson.id}")).json()
        return body["lastSlideIndex"], body["completedAt"]

    return get_progress


async def count_activity_by_date():
    return {day.date.isoformat(): day.items for day in await list_records(ActivityDay)}


@pytest.mark.parametrize(
    ("index", "is_finished", "expected_progress"),
    [(0, False, (0, None)), (0, True, (1, None)), (1, True, (2, None)), (2, False, (2, None))],
)
async def test_write_sets_the_slide_to_resume_at(
    save_progress, read_progress, index, is_finished, expected_progress
):
    await save_progress(index, is_finished=is_finished)

    assert await read_progress() == expected_progress


async def test_finishing_the_last_slide_completes_the_lesson(save_progress, read_progress):
    await save_progress(2, is_finished=True)

    assert await read_progress() == (2, EARLIER)


async def test_going_back_keeps_completion(save_progress, read_progress):
    await save_progress(2, is_finished=True, occurred_at=EARLIER)

    await save_progress(0, is_finished=False, occurred_at=LATER)

    assert await read_progress() == (0, EARLIER)


async def test_older_write_keeps_position_and_completion(save_progress, read_progress):
    await save_progress(2, is_finished=True, occurred_at=LATER)

    await save_progress(0, is_finished=True, occurred_at=EARLIER)

    assert await read_progress() == (2, LATER)


async def test_completion_that_arrives_after_a_newer_write_counts(save_progress, read_progress):
    await save_progress(1, is_finished=False, occurred_at=LATER)

    await save_progress(2, is_finished=True, occurred_at=EARLIER)

    assert await read_progress() == (1, EARLIER)


async def test_finishing_again_keeps_the_first_completion_time(save_progress, read_progress):
    await save_progress(2, is_finished=True, occurred_at=EARLIER)

    await save_progress(2, is_finished=True, occurred_at=LATER)

    assert await read_progress() == (2, EARLIER)


async def test_future_time_is_clamped_to_the_present(save_progress, read_progress):
    await save_progress(2, is_finished=True, occurred_at="2030-01-01T00:00:00Z")

    assert await read_progress() == (2, "2027-01-13T12:00:00Z")


async def test_finished_slide_counts_on_the_local_day_it_was_finished(client, save_progress):
    client.headers["X-Time-Zone"] = "Europe/Athens"

    await save_progress(0, is_finished=True, occurred_at="2027-01-10T22:30:00Z")

    assert await count_activity_by_date() == {"2027-01-11": 1}


@pytest.mark.parametrize(("second_index", "expected_count"), [(0, 1), (1, 2)])
async def test_each_slide_counts_once_a_day(save_progress, second_index, expected_count):
    await save_progress(0, is_finished=True)

    await save_progress(second_index, is_finished=True)

    assert await count_activity_by_date() == {"2027-01-10": expected_count}


async def test_unfinished_slide_is_not_activity(save_progress):
    await save_progress(0, is_finished=False)

    assert await count_activity_by_date() == {}


async def test_slide_of_another_lesson_returns_404(course, save_progress):
    response = await save_progress(0, is_finished=True, slide_lesson=await create_lesson(course))

    assert response.status_code == 404


async def test_progress_in_a_draft_returns_404(lesson, save_progress):
    await update_record(lesson, status="draft")

    response = await save_progress(0, is_finished=True)

    assert response.status_code == 404


async def test_progress_without_enrolment_returns_404(institution, lesson, save_progress):
    await update_record(lesson, course_id=(await create_course(institution)).id)

    response = await save_progress(0, is_finished=True)

    assert response.status_code == 404
