import asyncio
import os
import pkgutil
import socket
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.ext.asyncio import create_async_engine

from chiron.auth.api_keys import issue_api_key
from chiron.auth.tokens import encode_access_token
from chiron.core import database as database_module
from chiron.core.clock import get_current_time
from chiron.core.database import get_database_url, get_engine, open_system_transaction
from chiron.core.redis_client import get_redis_client
from chiron.core.settings import Settings, get_settings
from chiron.core.tasks import celery_app
from chiron.main import create_app
from chiron.metadata import metadata
from tests import factories

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/chiron"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """A database of this run's own, on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(
        drivername="postgresql+psycopg", database="postgres"
    )
    database_name = f"chiron_test_{uuid4().hex[:12]}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture(scope="session", autouse=True)
def environment(database_url, tmp_path_factory):
    variables = {
        "DATABASE_URL": database_url,
        "REDIS_URL": os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        "REDIS_KEY_PREFIX": make_url(database_url).database,
        "SECRET_KEY": uuid4().hex,
        "PUBLIC_URL": "http://chiron.test",
        "MEDIA_ROOT": str(tmp_path_factory.mktemp("media")),
        # Tests replace the transports, so nothing connects to these.
        "CHAT_MODEL_URL": "http://model.invalid/v1",
        "CHAT_MODEL_NAME": "test-chat",
        "EMBEDDING_MODEL_URL": "http://model.invalid/v1",
        "EMBEDDING_MODEL_NAME": "test-embedding",
        "SMTP_URL": "smtp://mail.invalid",
        "MAIL_FROM": "Chiron <chiron@example.edu>",
    }
    with pytest.MonkeyPatch.context() as patch:
        for setting_name in Settings.model_fields:
            patch.delenv(setting_name.upper(), raising=False)
        for name, value in variables.items():
            patch.setenv(name, value)
        yield


@pytest.fixture(scope="session")
def alembic_config():
    return Config(Path(__file__).parents[1] / "alembic.ini")


@pytest.fixture(scope="session")
async def app(environment, alembic_config):
    command.upgrade(alembic_config, "head")
    yield create_app()
    await get_engine().dispose()


@pytest.fixture
async def database(app):
    """The migrated schema, emptied after the test."""
    yield
    statements = [f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables)]
    async with open_system_transaction() as session:
        await session.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))


@pytest.fixture
def override_settings(monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return set_values


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(get_current_time() + duration)


@pytest.fixture
def enqueued_tasks(monkeypatch):
    """The (task name, arguments) pairs that would have gone to the broker."""
    messages = []
    monkeypatch.setattr(celery_app, "send_task", lambda name, args: messages.append((name, args)))
    return messages


@pytest.fixture
def run_enqueued_tasks(enqueued_tasks):
    async def run_tasks():
        while enqueued_tasks:
            task_name, args = enqueued_tasks.pop(0)
            await pkgutil.resolve_name(task_name)(*args)

    return run_tasks


@pytest.fixture
def create_client(app, database, enqueued_tasks):
    def create_http_client(bearer_token=None):
        headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
        return AsyncClient(
            transport=ASGITransport(app), base_url=get_settings().public_url, headers=headers
        )

    return create_http_client


@pytest.fixture
def create_student_client(create_client):
    def create_client_for_user(user):
        # A token per request stays valid when a test moves the clock.
        def authorize_request(request):
            request.headers["Authorization"] = f"Bearer {encode_access_token(user)}"
            return request

        client = create_client()
        client.auth = authorize_request
        return client

    return create_client_for_user


@pytest.fixture
def create_admin_client(create_client):
    async def create_client_for_institution(institution):
        async with open_system_transaction() as session:
            return create_client(await issue_api_key(session, institution_id=institution.id))

    return create_client_for_institution


@pytest.fixture
async def institution(database):
    return await factories.create_institution()


@pytest.fixture
async def course(institution):
    return await factories.create_course(institution)


@pytest.fixture
async def user(institution, course):
    """A student who is enrolled in `course`."""
    return await factories.create_user(institution, courses=[course])


@pytest.fixture
def client(create_student_client, user):
    return create_student_client(user)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def admin_client(create_admin_client, institution):
    return await create_admin_client(institution)


@pytest.fixture
async def other_admin_client(create_admin_client):
    """The API key of an institution other than `institution`."""
    return await create_admin_client(await factories.create_institution(name="Other School"))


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


@pytest.fixture
def exhausted_pool(client):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(database_module, "get_pool_semaphore", lambda: asyncio.Semaphore(0))
        patch.setattr(database_module, "POOL_TIMEOUT_SECONDS", 0)
        yield


@pytest.fixture(params=["database_outage", "exhausted_pool"])
def unavailable_database(request, client):
    request.getfixturevalue(request.param)
