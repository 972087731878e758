import asyncio
from datetime import timedelta

import jwt
import pytest

from chiron.auth.models import RefreshToken, SignIn
from chiron.auth.service import SIGN_IN_TTL
from chiron.auth.tasks import delete_expired_credentials
from chiron.auth.tokens import encode_access_token, hash_secret
from chiron.core.settings import get_settings
from tests import factories
from tests.auth.factories import create_refresh_token


@pytest.fixture
async def refresh_token(user):
    return await create_refresh_token(user)


@pytest.fixture
def post_refresh(anonymous_client):
    return lambda token: anonymous_client.post("/auth/refresh", json={"refreshToken": token})


@pytest.fixture
def rotate_token(post_refresh):
    async def get_successor(token):
        return (await post_refresh(token)).json()["refresh_token"]

    return get_successor


async def test_refresh_token_is_stored_hashed(refresh_token):
    [record] = await factories.list_records(RefreshToken)

    assert record.token_hash == hash_secret(refresh_token) != refresh_token


async def test_refresh_token_survives_a_lost_response(post_refresh, refresh_token):
    await post_refresh(refresh_token)

    assert (await post_refresh(refresh_token)).status_code == 200


async def test_parallel_refreshes_all_succeed(post_refresh, refresh_token):
    responses = await asyncio.gather(*(post_refresh(refresh_token) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_using_a_successor_revokes_its_predecessor(post_refresh, rotate_token, refresh_token):
    await post_refresh(await rotate_token(refresh_token))

    assert (await post_refresh(refresh_token)).status_code == 401


async def test_using_a_successor_revokes_its_siblings(post_refresh, rotate_token, refresh_token):
    lost_successor = await rotate_token(refresh_token)

    await post_refresh(await rotate_token(refresh_token))

    assert (await post_refresh(lost_successor)).status_code == 401


async def test_sign_out_revokes_successors_too(
    anonymous_client, post_refresh, rotate_token, refresh_token
):
    successor = await rotate_token(refresh_token)

    await anonymous_client.post("/auth/sign-out", json={"refreshToken": refresh_token})

    assert (await post_refresh(successor)).status_code == 401


async def test_sign_out_keeps_another_device_signed_in(
    anonymous_client, post_refresh, refresh_token, user
):
    other_device_token = await create_refresh_token(user)

    await anonymous_client.post("/auth/sign-out", json={"refreshToken": refresh_token})

    assert (await post_refresh(other_device_token)).status_code == 200


async def test_unused_sign_in_expires(post_refresh, refresh_token, advance_clock):
    advance_clock(SIGN_IN_TTL)

    assert (await post_refresh(refresh_token)).status_code == 401


async def test_cleanup_deletes_only_expired_sign_ins(refresh_token, user, advance_clock):
    advance_clock(SIGN_IN_TTL)
    await create_refresh_token(user)

    await delete_expired_credentials()

    assert len(await factories.list_records(SignIn)) == 1


async def test_refresh_for_a_deactivated_institution_returns_403(
    post_refresh, refresh_token, institution
):
    await factories.update_record(institution, is_active=False)

    assert (await post_refresh(refresh_token)).status_code == 403


async def test_expired_access_token_returns_401(create_client, user, advance_clock):
    client = create_client(encode_access_token(user))
    advance_clock(timedelta(seconds=get_settings().access_token_ttl_seconds))

    assert (await client.get("/me")).status_code == 401


async def test_access_token_signed_with_another_key_returns_401(create_client, user):
    claims = jwt.decode(encode_access_token(user), options={"verify_signature": False})

    assert (await create_client(jwt.encode(claims, "k" * 32)).get("/me")).status_code == 401


async def test_access_token_is_not_an_api_key(client):
    assert (await client.get("/admin/courses")).status_code == 401


async def test_api_key_is_not_an_access_token(admin_client):
    assert (await admin_client.get("/me")).status_code == 401


async def test_replacing_an_api_key_moves_access_to_the_new_key(admin_client, create_client):
    api_key = (await admin_client.post("/admin/api-key")).json()["apiKey"]

    assert (await admin_client.get("/admin/courses")).status_code == 401
    assert (await create_client(api_key).get("/admin/courses")).status_code == 200


async def test_replacing_an_api_key_leaves_other_institutions(admin_client, other_admin_client):
    await other_admin_client.post("/admin/api-key")

    assert (await admin_client.get("/admin/courses")).status_code == 200
