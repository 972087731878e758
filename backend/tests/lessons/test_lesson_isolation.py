"""One institution's API key reaches nothing of another's."""

from uuid import uuid4

import pytest

from chiron.lessons.models import Lesson, Slide
from tests.factories import create_course, create_institution, create_media_file, list_records
from tests.lessons.factories import build_lesson_body, build_slide_body, create_lesson, get_slide_id


@pytest.fixture
async def foreign_course(database):
    return await create_course(await create_institution(name="Other School"))


@pytest.fixture
async def foreign_lesson(foreign_course):
    return await create_lesson(foreign_course, status="draft", slide_count=1)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/admin/courses/{lesson.course_id}/lessons"),
        ("GET", "/admin/lessons/{lesson.id}"),
        ("POST", "/admin/lessons/{lesson.id}/publish"),
    ],
)
async def test_foreign_record_returns_404(admin_client, foreign_lesson, method, path):
    response = await admin_client.request(method, path.format(lesson=foreign_lesson))

    assert response.status_code == 404


async def test_lesson_in_a_foreign_course_returns_404(admin_client, foreign_course, image_key):
    body = build_lesson_body(foreign_course, [build_slide_body(image_key)])

    response = await admin_client.put(f"/admin/lessons/{uuid4()}", json=body)

    assert response.status_code == 404


async def test_foreign_lesson_is_not_replaced(admin_client, course, foreign_lesson, image_key):
    body = build_lesson_body(course, [build_slide_body(image_key)])

    response = await admin_client.put(f"/admin/lessons/{foreign_lesson.id}", json=body)

    assert response.status_code == 409
    assert [row.course_id for row in await list_records(Lesson)] == [foreign_lesson.course_id]


async def test_foreign_slide_is_not_replaced(admin_client, course, foreign_lesson, image_key):
    slide = build_slide_body(image_key, id=str(get_slide_id(foreign_lesson, 0)))

    response = await admin_client.put(
        f"/admin/lessons/{uuid4()}", json=build_lesson_body(course, [slide])
    )

    assert response.status_code == 409
    assert [row.lesson_id for row in await list_records(Slide)] == [foreign_lesson.id]


@pytest.mark.parametrize(("field", "extension"), [("imageKey", ".png"), ("narrationKey", ".m4a")])
async def test_foreign_media_key_returns_422(
    admin_client, course, foreign_course, image_key, field, extension
):
    foreign_file = await create_media_file(foreign_course.institution_id, extension=extension)
    body = build_lesson_body(course, [build_slide_body(image_key, **{field: foreign_file.key})])

    response = await admin_client.put(f"/admin/lessons/{uuid4()}", json=body)

    assert response.status_code == 422
