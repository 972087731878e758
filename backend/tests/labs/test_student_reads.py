from datetime import UTC, datetime

import pytest

from chiron.labs.models import BriefingItem, CatalogueLab, Lab
from tests.factories import create_course, create_media_file, create_user, list_visible_records
from tests.labs.factories import create_completion, create_lab
from tests.queries import count_queries

TIME = datetime(2027, 1, 14, 10, tzinfo=UTC)
ITEMS = [("Seat", "Rest."), ("Fit", "Wrap.")]


async def test_list_describes_each_lab(client, course, user):
    lab = await create_lab(course, items=ITEMS, due_at=TIME)
    await create_completion(user, lab, briefing_viewed_at=TIME.replace(day=13))

    response = await client.get("/labs")

    assert response.json() == [
        {
            "id": str(lab.id),
            "courseId": str(course.id),
            "courseTitle": "Fundamentals of Nursing",
            "title": "Manual blood pressure",
            "dueAt": "2027-01-14T10:00:00Z",
            "briefingItemCount": 2,
            "briefingVersion": 0,
            "briefingViewedAt": "2027-01-13T10:00:00Z",
            "completedAt": None,
        }
    ]


async def test_list_is_ordered_by_due_date_with_undated_labs_last(client, course):
    await create_lab(course, "A")
    await create_lab(course, "B", due_at=TIME.replace(day=20))
    await create_lab(course, "C", due_at=TIME)

    assert [lab["title"] for lab in (await client.get("/labs")).json()] == ["C", "B", "A"]


async def test_list_omits_another_students_completion(client, institution, course):
    classmate = await create_user(institution, courses=[course])
    await create_completion(classmate, await create_lab(course), completed_at=TIME)

    assert [lab["completedAt"] for lab in (await client.get("/labs")).json()] == [None]


async def test_course_list_holds_only_that_course(create_student_client, institution, course):
    second_course = await create_course(institution, "Clinical Pharmacology")
    client = create_student_client(await create_user(institution, [course, second_course]))
    await create_lab(course, "Pulse")
    await create_lab(second_course, "Doses")

    response = await client.get(f"/courses/{second_course.id}/labs")

    assert [lab["title"] for lab in response.json()] == ["Doses"]


async def test_course_list_without_enrolment_returns_404(client, institution):
    other_course = await create_course(institution)

    assert (await client.get(f"/courses/{other_course.id}/labs")).status_code == 404


async def test_briefing_without_items_is_empty(client, course):
    lab = await create_lab(course)

    assert (await client.get(f"/labs/{lab.id}/briefing")).json()["items"] == []


async def test_fetching_a_briefing_records_no_view(client, course):
    lab = await create_lab(course, items=ITEMS)

    await client.get(f"/labs/{lab.id}/briefing")

    assert (await client.get("/labs")).json()[0]["briefingViewedAt"] is None


@pytest.mark.parametrize(
    "path_template", ["/labs", "/courses/{lab.course_id}/labs", "/labs/{lab.id}/briefing"]
)
async def test_query_count_does_not_grow_with_rows(client, course, user, path_template):
    lab = await create_lab(course, items=ITEMS)
    expected_count = await count_queries(client, path_template.format(lab=lab))
    for _ in range(3):
        lab = await create_lab(course, items=ITEMS * 3)
        await create_completion(user, lab, completed_at=TIME)

    assert await count_queries(client, path_template.format(lab=lab)) == expected_count


class TestInaccessibleLab:
    @pytest.fixture
    async def image(self, institution):
        return await create_media_file(institution.id)

    @pytest.fixture(params=["hidden", "withdrawn", "not enrolled"])
    async def lab(self, request, institution, course, image):
        items = [("Fit", "Wrap.", image.key)]
        if request.param == "not enrolled":
            return await create_lab(await create_course(institution), items=items)
        return await create_lab(course, items=items, status=request.param)

    async def test_row_policies_hide_its_rows(self, lab, user):
        models = [Lab, CatalogueLab, BriefingItem]

        assert [await list_visible_records(model, user) for model in models] == [[], [], []]

    async def test_briefing_returns_404(self, lab, client):
        assert (await client.get(f"/labs/{lab.id}/briefing")).status_code == 404

    async def test_image_returns_404(self, lab, image, client):
        assert (await client.get(f"/media/{image.key}")).status_code == 404

    @pytest.mark.parametrize(
        ("resource", "body"),
        [
            ("completion", {"isCompleted": True, "changedAt": TIME.isoformat()}),
            ("briefing-view", {"viewedAt": TIME.isoformat()}),
        ],
    )
    async def test_write_returns_404(self, lab, client, resource, body):
        assert (await client.put(f"/labs/{lab.id}/{resource}", json=body)).status_code == 404
