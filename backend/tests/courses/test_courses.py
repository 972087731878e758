from datetime import UTC, datetime
from uuid import uuid4

import pytest

from chiron.courses.models import Course
from tests import factories

DEFINITION = {"title": "Pharmacology", "term": "Spring", "publishedAt": "2026-09-01T00:00:00Z"}


async def test_list_courses_returns_only_enrolled_courses(client, institution, course):
    await factories.create_course(institution, "Not enrolled")

    response = await client.get("/courses")

    assert [item["id"] for item in response.json()] == [str(course.id)]


@pytest.mark.parametrize("published_at", [None, datetime(2199, 1, 1, tzinfo=UTC)])
async def test_list_courses_omits_an_unpublished_course(client, course, published_at):
    await factories.update_record(course, published_at=published_at)

    assert (await client.get("/courses")).json() == []


async def test_save_course_creates_it_under_the_given_id(admin_client):
    course_id = str(uuid4())

    await admin_client.put(f"/admin/courses/{course_id}", json=DEFINITION)

    assert (await admin_client.get("/admin/courses")).json() == [{"id": course_id, **DEFINITION}]


async def test_save_course_keeps_its_enrolments(admin_client, client, course):
    await admin_client.put(f"/admin/courses/{course.id}", json=DEFINITION)

    assert [item["title"] for item in (await client.get("/courses")).json()] == ["Pharmacology"]


async def test_another_institution_cannot_list_the_course(other_admin_client, course):
    assert (await other_admin_client.get("/admin/courses")).json() == []


async def test_another_institution_cannot_overwrite_the_course(other_admin_client, course):
    response = await other_admin_client.put(f"/admin/courses/{course.id}", json=DEFINITION)

    assert response.status_code == 409
    assert [record.title for record in await factories.list_records(Course)] == [course.title]
