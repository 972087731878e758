import logging

import pytest
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, InvalidRequestError

from chiron.core.body_limit import MAX_BODY_BYTES
from chiron.core.database import (
    open_student_transaction,
    open_system_transaction,
    run_after_commit,
)
from chiron.core.logs import LogFormatter
from chiron.core.settings import Settings
from tests import factories


async def test_health_is_ok_with_both_services(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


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
