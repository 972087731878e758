import logging
import socket

import pytest
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, InvalidRequestError
from sqlalchemy.ext.asyncio import create_async_engine

from chiron.core import database as database_module
from chiron.core.body_limit import MAX_BODY_BYTES
from chiron.core.database import (
    get_database_url,
    open_student_transaction,
    open_system_transaction,
    run_after_commit,
)
from chiron.core.logs import LogFormatter
from chiron.core.redis_client import get_redis_client
from chiron.core.settings import Settings
from tests import factories


@pytest.fixture
def closed_port():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def redis_outage(override_settings, closed_port):
    override_settings(redis_url=f"redis://127.0.0.1:{closed_port}")
    get_redis_client.cache_clear()
    yield
    get_redis_client.cache_clear()


@pytest.fixture
def database_outage(client, closed_port):
    engine = create_async_engine(get_database_url().set(host="127.0.0.1", port=closed_port))
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(database_module, "get_engine", lambda: engine)
        yield


async def test_health_is_ok_with_both_services(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_health_is_degraded_without_redis(anonymous_client, redis_outage):
    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


async def test_request_that_publishes_an_event_succeeds_without_redis(client, redis_outage):
    assert (await client.delete("/me")).status_code == 204


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/health/live", 200), ("/health", 503), ("/me", 503)]
)
async def test_status_without_the_database(client, database_outage, path, expected_status):
    assert (await client.get(path)).status_code == expected_status


async def test_oversized_body_returns_413(client):
    response = await client.patch("/me", content=b" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_oversized_body_without_content_length_returns_413(client):
    async def stream_chunks():
        for _ in range(3):
            yield b" " * MAX_BODY_BYTES

    assert (await client.patch("/me", content=stream_chunks())).status_code == 413


async def test_responses_are_not_stored_by_http_caches(client):
    assert (await client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_request_is_logged_with_its_id_and_without_its_query(client, caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(LogFormatter())

    response = await client.get("/me", params={"q": "private words"})

    assert f"[{response.headers['X-Request-Id']}] chiron.request: GET '/me' 200" in caplog.text
    assert "private" not in caplog.text


async def test_logged_database_error_omits_the_row(database):
    name = "private words"
    with pytest.raises(IntegrityError) as raised:
        await factories.create_institution(name=name, default_locale=None)

    output = LogFormatter().formatException((raised.type, raised.value, raised.tb))

    assert "NotNullViolation" in output
    assert name not in output


def test_settings_require_the_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


async def test_student_session_refuses_statements_after_a_commit(user):
    async with open_student_transaction(user.id) as session:
        await session.commit()

        with pytest.raises(InvalidRequestError):
            await session.execute(text("SELECT 1"))


async def test_rollback_discards_after_commit_callbacks(database):
    calls = []

    async def record_call():
        calls.append("called")

    async def fail_transaction():
        async with open_system_transaction() as session:
            run_after_commit(session, record_call)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await fail_transaction()

    assert calls == []
