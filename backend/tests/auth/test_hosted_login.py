import pytest
from httpx import URL

from chiron.auth.models import IdentityProvider
from chiron.auth.service import LOGIN_CODE_TTL
from tests import factories
from tests.auth.factories import AUTHORIZATION, CODE_VERIFIER, create_identity_provider


async def exchange_code(client, code, **overrides):
    form = {
        "grant_type": "authorization_code",
        "client_id": "chiron",
        "code": code,
        "code_verifier": CODE_VERIFIER,
        "redirect_uri": AUTHORIZATION["redirect_uri"],
    }
    return await client.post("/auth/token", data=form | overrides)


async def test_invited_student_gets_a_working_access_token(complete_login, create_client, user):
    result = await complete_login(email=user.email.upper())

    tokens = (await exchange_code(create_client(), result["code"])).json()

    profile = (await create_client(tokens["access_token"]).get("/me")).json()
    assert profile["id"] == str(user.id)


async def test_provider_is_asked_for_a_fresh_login(anonymous_client, identity_provider):
    response = await anonymous_client.get("/auth/authorize", params=AUTHORIZATION)

    assert URL(response.headers["Location"]).params["prompt"] == "login"


async def test_later_sign_in_matches_the_subject_after_an_email_change(complete_login, user):
    await complete_login(email=user.email)

    assert "code" in await complete_login(email="changed@example.edu")


async def test_email_is_read_from_the_configured_claim(complete_login, user):
    [provider] = await factories.list_records(IdentityProvider)
    await factories.update_record(provider, email_claim="upn")

    assert "code" in await complete_login(upn=user.email)


@pytest.mark.parametrize(
    "claims",
    [
        {"email": "uninvited@example.edu"},
        {"email": None},
        {"email_verified": False},
        {"email_verified": "false"},
    ],
)
async def test_unmatched_identity_is_unavailable(complete_login, user, claims):
    result = await complete_login(**{"email": user.email} | claims)

    assert result == {"error": "account_unavailable", "state": "app-state"}


async def test_second_subject_cannot_take_over_a_bound_account(complete_login, user):
    await complete_login(email=user.email)

    result = await complete_login(sub="subject-2", email=user.email)

    assert result["error"] == "account_unavailable"


async def test_student_of_another_institution_is_unavailable(complete_login):
    other_user = await factories.create_user(await factories.create_institution())

    assert (await complete_login(email=other_user.email))["error"] == "account_unavailable"


async def test_deleted_account_is_unavailable(complete_login, client, user):
    await complete_login(email=user.email)
    await client.delete("/me")

    assert (await complete_login(email=user.email))["error"] == "account_unavailable"


async def test_deactivated_institution_is_unknown(complete_login, institution, user):
    await factories.update_record(institution, is_active=False)

    assert (await complete_login(email=user.email))["error"] == "institution_unknown"


async def test_id_token_with_another_nonce_is_refused(complete_login, user):
    result = await complete_login(email=user.email, nonce="replayed")

    assert result["error"] == "temporarily_unavailable"


@pytest.mark.parametrize(
    ("parameters", "expected_error"),
    [
        ({"error": "access_denied"}, "access_denied"),
        ({"code": "provider-code", "state": "mismatched"}, "temporarily_unavailable"),
    ],
)
async def test_failed_callback_returns_to_the_app_with_an_error(
    anonymous_client, identity_provider, parameters, expected_error
):
    await anonymous_client.get("/auth/authorize", params=AUTHORIZATION)

    response = await anonymous_client.get("/auth/callback", params=parameters)

    expected_url = f"chiron://sign-in?state=app-state&error={expected_error}"
    assert response.headers["Location"] == expected_url


async def test_unreachable_provider_returns_to_the_app(anonymous_client, identity_provider):
    identity_provider.is_reachable = False

    response = await anonymous_client.get("/auth/authorize", params=AUTHORIZATION)

    assert URL(response.headers["Location"]).params["error"] == "temporarily_unavailable"


async def test_unlisted_redirect_uri_gets_an_error_page(anonymous_client, identity_provider):
    parameters = AUTHORIZATION | {"redirect_uri": "chiron://sign-in.other"}

    response = await anonymous_client.get("/auth/authorize", params=parameters)

    assert (response.status_code, response.headers.get("Location")) == (400, None)


@pytest.mark.parametrize(
    ("language", "expected_heading"),
    [("en", "This sign-in has expired"), ("el", "Η σύνδεση έληξε")],
)
async def test_callback_without_a_login_shows_the_expired_page(
    anonymous_client, language, expected_heading
):
    response = await anonymous_client.get("/auth/callback", headers={"Accept-Language": language})

    assert f"<h1>{expected_heading}</h1>" in response.text


async def test_several_institutions_are_listed_as_text(anonymous_client, identity_provider):
    await create_identity_provider(await factories.create_institution(name="<Other> School"))

    response = await anonymous_client.get("/auth/authorize", params=AUTHORIZATION)

    assert "School of Nursing" in response.text
    assert "&lt;Other&gt; School" in response.text


async def test_login_code_works_once(complete_login, anonymous_client, user):
    code = (await complete_login(email=user.email))["code"]
    await exchange_code(anonymous_client, code)

    assert (await exchange_code(anonymous_client, code)).status_code == 400


async def test_login_code_expires(complete_login, anonymous_client, user, advance_clock):
    code = (await complete_login(email=user.email))["code"]
    advance_clock(LOGIN_CODE_TTL)

    assert (await exchange_code(anonymous_client, code)).status_code == 400


@pytest.mark.parametrize("override", [{"code_verifier": "x" * 43}, {"redirect_uri": "other://"}])
async def test_login_code_is_bound_to_its_request(complete_login, anonymous_client, user, override):
    code = (await complete_login(email=user.email))["code"]

    assert (await exchange_code(anonymous_client, code, **override)).status_code == 400
