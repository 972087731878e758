from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.lessons.authoring import map_slide_indexes
from tests.lessons.factories import (
    build_lesson_body,
    build_slide_body,
    create_lesson,
    create_progress,
    get_slide_id,
)

slide_id_lists = st.lists(st.integers(0, 12), min_size=1, unique=True)


@pytest.fixture
def replace_slides(admin_client, course, lesson, image_key):
    """Takes the slides by their original index. An index above 2 is a new slide."""

    async def put_lesson(indexes):
        slide_ids = [str(get_slide_id(lesson, index)) for index in indexes]
        slides = [build_slide_body(image_key, id=slide_id) for slide_id in slide_ids]
        body = build_lesson_body(course, slides)
        (await admin_client.put(f"/admin/lessons/{lesson.id}", json=body)).raise_for_status()

    return put_lesson


@pytest.mark.parametrize(
    ("saved_index", "new_slides", "expected_index"),
    [
        pytest.param(1, [0, 1, 2], 1, id="unchanged"),
        pytest.param(1, [7, 0, 1, 2], 2, id="slide inserted before"),
        pytest.param(2, [2, 1, 0], 0, id="reordered"),
        pytest.param(1, [1, 2], 0, id="earlier slide removed"),
        pytest.param(1, [0, 2], 1, id="current slide removed"),
        pytest.param(1, [2, 7, 8], 0, id="current and earlier slides removed"),
        pytest.param(1, [0, 7, 2], 1, id="current slide replaced"),
        pytest.param(2, [0], 0, id="last slides removed"),
        pytest.param(1, [7, 8, 9], 1, id="all slides replaced"),
    ],
)
async def test_edit_keeps_the_students_position(
    client, user, lesson, replace_slides, saved_index, new_slides, expected_index
):
    await create_progress(user, lesson, last_slide_index=saved_index)

    await replace_slides(new_slides)

    assert (await client.get(f"/lessons/{lesson.id}")).json()["lastSlideIndex"] == expected_index


@pytest.mark.parametrize("new_slides", [[0], [0, 1, 2, 7]])
async def test_edit_keeps_completion(client, user, lesson, replace_slides, new_slides):
    completed_at = datetime(2027, 1, 4, tzinfo=UTC)
    await create_progress(user, lesson, last_slide_index=2, completed_at=completed_at)

    await replace_slides(new_slides)

    response = await client.get(f"/lessons/{lesson.id}")
    assert response.json()["completedAt"] == "2027-01-04T00:00:00Z"


async def test_edit_does_not_change_progress_in_another_lesson(
    client, user, course, replace_slides
):
    other_lesson = await create_lesson(course)
    await create_progress(user, other_lesson, last_slide_index=2)

    await replace_slides([0])

    assert (await client.get(f"/lessons/{other_lesson.id}")).json()["lastSlideIndex"] == 2


@given(slide_id_lists, slide_id_lists)
def test_every_old_index_maps_to_an_existing_slide(old_ids, new_ids):
    new_indexes = map_slide_indexes(old_ids, new_ids)

    assert set(new_indexes) == set(range(len(old_ids)))
    assert set(new_indexes.values()) <= set(range(len(new_ids)))
