import asyncio
from uuid import uuid4

import pytest

from tests.lessons.factories import build_lesson_body, build_slide_body, create_lesson, get_slide_id


async def test_created_lesson_reads_back(admin_client, course, image_key, narration_key):
    lesson_id = uuid4()
    slides = [build_slide_body(image_key, narrationKey=key) for key in (narration_key, None)]
    body = build_lesson_body(course, slides, status="draft", order=4)
    await admin_client.put(f"/admin/lessons/{lesson_id}", json=body)

    response = await admin_client.get(f"/admin/lessons/{lesson_id}")

    assert response.json() == body | {
        "id": str(lesson_id),
        "slideCount": 2,
        "durationSec": 30,
        "slides": [slides[0] | {"index": 0}, slides[1] | {"index": 1}],
    }


async def test_list_includes_drafts(admin_client, course):
    await create_lesson(course, status="draft")

    response = await admin_client.get(f"/admin/courses/{course.id}/lessons")

    assert [lesson["status"] for lesson in response.json()] == ["draft"]


async def test_publishing_shows_a_draft_to_students(admin_client, client, course):
    draft = await create_lesson(course, status="draft")

    response = await admin_client.post(f"/admin/lessons/{draft.id}/publish")

    assert response.json()["status"] == "published"
    assert (await client.get(f"/lessons/{draft.id}")).status_code == 200


async def test_replacement_adds_edits_and_removes_slides(admin_client, course, lesson, image_key):
    slides = [
        build_slide_body(image_key, captions="Added"),
        build_slide_body(image_key, id=str(get_slide_id(lesson, 0)), captions="Edited"),
    ]

    response = await admin_client.put(
        f"/admin/lessons/{lesson.id}", json=build_lesson_body(course, slides)
    )

    assert [slide["captions"] for slide in response.json()["slides"]] == ["Added", "Edited"]


async def test_concurrent_replacements_do_not_mix(admin_client, course, lesson, image_key):
    path = f"/admin/lessons/{lesson.id}"
    bodies = [build_lesson_body(course, [build_slide_body(image_key)]) for _ in range(3)]

    await asyncio.gather(*(admin_client.put(path, json=body) for body in bodies))

    assert (await admin_client.get(path)).json()["slideCount"] == 1


@pytest.mark.parametrize(
    "slide_fields",
    [
        {"imageKey": "missing.png"},
        {"narrationKey": "missing.m4a"},
        {"narrationKey": ""},
        {"durationSec": 0},
        {"durationSec": 3601},
        {"captions": "a" * 4001},
        {"captions": "a\0b"},
    ],
)
async def test_invalid_slide_is_refused_and_changes_nothing(
    admin_client, course, lesson, image_key, slide_fields
):
    body = build_lesson_body(course, [build_slide_body(image_key, **slide_fields)])

    response = await admin_client.put(f"/admin/lessons/{lesson.id}", json=body)

    assert response.status_code == 422
    assert (await admin_client.get(f"/admin/lessons/{lesson.id}")).json()["slideCount"] == 3


@pytest.mark.parametrize(
    ("slide_count", "expected_status_code"), [(0, 422), (1, 200), (200, 200), (201, 422)]
)
async def test_slide_count_is_limited(
    admin_client, course, image_key, slide_count, expected_status_code
):
    body = build_lesson_body(course, [build_slide_body(image_key) for _ in range(slide_count)])

    response = await admin_client.put(f"/admin/lessons/{uuid4()}", json=body)

    assert response.status_code == expected_status_code


async def test_audio_file_as_image_returns_422(admin_client, course, narration_key):
    body = build_lesson_body(course, [build_slide_body(narration_key)])

    response = await admin_client.put(f"/admin/lessons/{uuid4()}", json=body)

    assert response.status_code == 422


async def test_duplicate_slide_id_returns_422(admin_client, course, image_key):
    body = build_lesson_body(course, [build_slide_body(image_key)] * 2)

    response = await admin_client.put(f"/admin/lessons/{uuid4()}", json=body)

    assert response.status_code == 422


async def test_slide_id_of_another_lesson_returns_409(admin_client, course, lesson, image_key):
    body = build_lesson_body(course, [build_slide_body(image_key, id=str(get_slide_id(lesson, 0)))])

    response = await admin_client.put(f"/admin/lessons/{uuid4()}", json=body)

    assert response.status_code == 409
