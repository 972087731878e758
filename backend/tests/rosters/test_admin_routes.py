import asyncio

import pytest

from chiron.accounts.models import User
from chiron.notifications.models import Notification
from tests import factories

ROSTER = "email,name\neleni@example.edu,Ελένη Παππά\nnikos@example.edu,Nikos Dimas\n"


@pytest.fixture
def upload_roster(admin_client, course):
    async def post_file(text):
        return await admin_client.post(
            f"/admin/courses/{course.id}/roster", files={"file": text.encode()}
        )

    return post_file


async def list_student_names(admin_client, course):
    response = await admin_client.get(f"/admin/courses/{course.id}/students")
    return [student["name"] for student in response.json()]


async def test_import_enrols_every_student(upload_roster, admin_client, course):
    await upload_roster(ROSTER)

    assert await list_student_names(admin_client, course) == ["Ελένη Παππά", "Nikos Dimas"]


async def test_second_import_changes_nothing(upload_roster):
    await upload_roster(ROSTER)

    response = await upload_roster(ROSTER)

    assert response.json() == {
        "studentCount": 2,
        "invitedCount": 0,
        "enrolledCount": 0,
        "skippedDeletedEmails": [],
    }


async def test_parallel_imports_invite_each_student_once(upload_roster):
    await asyncio.gather(*(upload_roster(ROSTER) for _ in range(4)))

    assert len(await factories.list_records(Notification)) == 2


async def test_import_corrects_a_name(upload_roster, admin_client, course):
    await upload_roster(ROSTER)

    await upload_roster("email,name\nnikos@example.edu,Νίκος Δήμας")

    assert await list_student_names(admin_client, course) == ["Ελένη Παππά", "Νίκος Δήμας"]


async def test_import_with_a_bad_row_imports_nothing(upload_roster):
    response = await upload_roster(ROSTER + "maria,Maria\n")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_roster")
    assert await factories.list_records(User) == []


async def test_import_accepts_ten_thousand_rows(upload_roster):
    rows = "".join(f"student{index}@example.edu,Student {index}\n" for index in range(10_000))

    response = await upload_roster("email,name\n" + rows)

    assert response.json()["enrolledCount"] == 10_000


async def test_import_skips_and_reports_a_deleted_account(upload_roster, client, user):
    await client.delete("/me")

    result = (await upload_roster(f"email,name\n{user.email},Alex")).json()

    assert (result["invitedCount"], result["skippedDeletedEmails"]) == (0, [user.email])


async def test_invitation_gives_a_deleted_student_a_new_account(admin_client, client, course, user):
    await client.delete("/me")

    await admin_client.post(
        f"/admin/courses/{course.id}/invitations", json={"email": user.email, "name": "Alex"}
    )

    [student] = (await admin_client.get(f"/admin/courses/{course.id}/students")).json()
    assert student["email"] == user.email
    assert student["id"] != str(user.id)


async def test_removing_an_enrolment_ends_access_at_once(admin_client, client, course, user):
    await admin_client.delete(f"/admin/courses/{course.id}/students/{user.id}")

    assert (await client.get("/courses")).json() == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "roster", {"files": {"file": ROSTER.encode()}}),
        ("POST", "invitations", {"json": {"email": "maria@example.edu", "name": "Maria"}}),
        ("GET", "students", {}),
        ("DELETE", "students/{user.id}", {}),
    ],
)
async def test_another_institution_gets_404(other_admin_client, course, user, method, path, body):
    url = f"/admin/courses/{course.id}/{path.format(user=user)}"

    assert (await other_admin_client.request(method, url, **body)).status_code == 404
