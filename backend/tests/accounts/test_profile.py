import pytest

from chiron.accounts.student import load_student
from chiron.core.clock import get_current_time
from chiron.core.database import open_student_transaction
from tests import factories


async def test_get_profile_names_the_student_and_institution(client, user, institution):
    response = await client.get("/me")

    assert response.json() == {
        "id": str(user.id),
        "displayName": "Alex Morgan",
        "email": user.email,
        "locale": None,
        "explainStyle": "concise",
        "remindersEnabled": True,
        "institution": {"id": str(institution.id), "name": institution.name, "defaultLocale": "en"},
    }


@pytest.mark.parametrize(
    "changes", [{"locale": "el"}, {"explainStyle": "steps"}, {"remindersEnabled": False}]
)
async def test_update_profile_saves_only_the_given_field(client, changes):
    original_profile = (await client.get("/me")).json()

    await client.patch("/me", json=changes)

    assert (await client.get("/me")).json() == original_profile | changes


@pytest.mark.parametrize("changes", [{"locale": "fr"}, {"displayName": "Someone Else"}])
async def test_update_profile_with_invalid_field_returns_422(client, changes):
    response = await client.patch("/me", json=changes)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_get_profile_of_deactivated_institution_returns_403(client, institution):
    await factories.update_record(institution, is_active=False)

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (403, "institution_unknown")


async def test_get_profile_after_deletion_request_returns_401(client, user):
    await factories.update_record(user, deletion_requested_at=get_current_time())

    assert (await client.get("/me")).status_code == 401


@pytest.mark.parametrize(
    ("saved_locale", "device_locale", "expected"),
    [("el", "en", "el"), (None, "el", "el"), (None, None, "en")],
)
async def test_locale_prefers_saved_choice_then_device_then_institution(
    user, saved_locale, device_locale, expected
):
    await factories.update_record(user, locale=saved_locale)

    async with open_student_transaction(user.id) as session:
        student = await load_student(session, user_id=user.id, device_locale=device_locale)

    assert student.locale == expected
