from uuid import uuid4

import pytest

from chiron.core.clock import get_current_time
from chiron.labs.models import Lab
from tests.factories import create_course, create_institution, list_records, update_record
from tests.labs.factories import create_catalogue_lab, create_completion, create_lab


def build_definition(course_id, catalogue_lab_id, **fields):
    ids = {"courseId": str(course_id), "catalogueLabId": str(catalogue_lab_id)}
    return ids | {"dueAt": None, "status": "published"} | fields


@pytest.fixture
async def catalogue_lab(institution):
    items = [("Seat", "Rest."), ("Fit", "Wrap.")]
    return await create_catalogue_lab(institution.id, items=items, external_id="blood-pressure")


async def test_catalogue_lists_the_providers_labs(catalogue_lab, admin_client):
    response = await admin_client.get("/admin/lab-catalogue")

    assert response.json() == [
        {
            "id": str(catalogue_lab.id),
            "externalId": "blood-pressure",
            "title": "Manual blood pressure",
            "briefingItemCount": 2,
            "withdrawnAt": None,
        }
    ]


async def test_repeated_put_replaces_the_due_date(catalogue_lab, include_lab, client):
    await include_lab(dueAt="2027-01-14T10:00:00Z")

    await include_lab(dueAt="2027-02-01T12:00:00+02:00")

    assert [lab["dueAt"] for lab in (await client.get("/labs")).json()] == ["2027-02-01T10:00:00Z"]


async def test_hidden_lab_is_invisible_to_students(catalogue_lab, include_lab, client):
    await include_lab()

    await include_lab(status="hidden")

    assert (await client.get("/labs")).json() == []


async def test_course_lists_its_hidden_labs_to_the_institution(course, admin_client):
    lab = await create_lab(course, status="hidden")

    [listed_lab] = (await admin_client.get(f"/admin/courses/{course.id}/labs")).json()

    assert (listed_lab["id"], listed_lab["status"]) == (str(lab.id), "hidden")


async def test_completion_survives_hiding(course, user, admin_client, client):
    lab = await create_lab(course)
    await create_completion(user, lab, completed_at=get_current_time())
    definition = build_definition(course.id, lab.catalogue_lab_id)

    await admin_client.put(f"/admin/labs/{lab.id}", json=definition | {"status": "hidden"})
    await admin_client.put(f"/admin/labs/{lab.id}", json=definition)

    assert (await client.get("/labs")).json()[0]["completedAt"] is not None


async def test_publishing_does_not_undo_a_withdrawal(catalogue_lab, include_lab):
    await update_record(catalogue_lab, withdrawn_at=get_current_time())

    await include_lab(status="published")

    assert [lab.status for lab in await list_records(Lab)] == ["withdrawn"]


async def test_put_announces_the_change(catalogue_lab, include_lab, institution_events):
    await include_lab()

    assert institution_events == [{"type": "labs.changed"}]


async def test_second_inclusion_in_one_course_returns_409(course, admin_client):
    lab = await create_lab(course)
    definition = build_definition(course.id, lab.catalogue_lab_id)

    response = await admin_client.put(f"/admin/labs/{uuid4()}", json=definition)

    assert response.status_code == 409


async def test_changing_the_catalogue_lab_returns_409(course, catalogue_lab, admin_client):
    lab = await create_lab(course)
    definition = build_definition(course.id, catalogue_lab.id)

    response = await admin_client.put(f"/admin/labs/{lab.id}", json=definition)

    assert response.status_code == 409


@pytest.mark.parametrize(
    "fields", [{"status": "withdrawn"}, {"dueAt": "2027-01-14T10:00:00"}, {"title": "Renamed"}]
)
async def test_invalid_definition_returns_422(course, catalogue_lab, admin_client, fields):
    definition = build_definition(course.id, catalogue_lab.id, **fields)

    response = await admin_client.put(f"/admin/labs/{uuid4()}", json=definition)

    assert response.status_code == 422


class TestOtherInstitution:
    @pytest.fixture
    async def other_institution(self, database):
        return await create_institution(name="Other School")

    @pytest.fixture
    async def other_admin_client(self, create_admin_client, other_institution):
        return await create_admin_client(other_institution)

    async def test_catalogue_is_empty(self, catalogue_lab, other_admin_client):
        assert (await other_admin_client.get("/admin/lab-catalogue")).json() == []

    async def test_course_labs_are_not_found(self, course, other_admin_client):
        await create_lab(course)

        response = await other_admin_client.get(f"/admin/courses/{course.id}/labs")

        assert response.status_code == 404

    @pytest.mark.parametrize("method", ["GET", "POST"])
    async def test_sync_routes_find_no_provider(self, lab_provider, other_admin_client, method):
        response = await other_admin_client.request(method, "/admin/lab-sync")

        assert (response.status_code, response.json()["code"]) == (409, "lab_provider_not_set")

    async def test_catalogue_lab_cannot_be_included(
        self, catalogue_lab, other_institution, other_admin_client
    ):
        other_course = await create_course(other_institution)
        definition = build_definition(other_course.id, catalogue_lab.id)

        response = await other_admin_client.put(f"/admin/labs/{uuid4()}", json=definition)

        assert response.status_code == 404

    async def test_course_cannot_receive_a_lab(self, course, other_institution, other_admin_client):
        other_catalogue_lab = await create_catalogue_lab(other_institution.id)
        definition = build_definition(course.id, other_catalogue_lab.id)

        response = await other_admin_client.put(f"/admin/labs/{uuid4()}", json=definition)

        assert response.status_code == 404

    async def test_lab_cannot_be_replaced(self, course, other_institution, other_admin_client):
        lab = await create_lab(course)
        other_course = await create_course(other_institution)
        other_catalogue_lab = await create_catalogue_lab(other_institution.id)
        definition = build_definition(other_course.id, other_catalogue_lab.id, status="hidden")

        response = await other_admin_client.put(f"/admin/labs/{lab.id}", json=definition)

        assert response.status_code == 409
        assert [stored_lab.status for stored_lab in await list_records(Lab)] == ["published"]
