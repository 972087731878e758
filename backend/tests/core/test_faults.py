import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import NullPool, create_engine, text

from chiron.core.database import get_database_url, open_system_transaction
from chiron.core.settings import get_settings

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
""")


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


async def test_refresh_without_the_database_is_not_refused(anonymous_client, unavailable_database):
    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": "token"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_first_request_after_a_database_restart_succeeds(client):
    with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
        connection.execute(TERMINATE_OTHER_CONNECTIONS)

    assert (await client.get("/me")).status_code == 200


@pytest.fixture
async def one_free_connection(database):
    async with AsyncExitStack() as transactions:
        for _ in range(get_settings().database_pool_size - 1):
            session = await transactions.enter_async_context(open_system_transaction())
            await session.connection()
        yield


async def test_transactions_get_a_connection_in_arrival_order(one_free_connection):
    served_numbers = []

    async def run_transaction(number):
        async with open_system_transaction() as session:
            await session.connection()
            served_numbers.append(number)

    async with asyncio.TaskGroup() as tasks:
        for number in range(200):
            tasks.create_task(run_transaction(number))
            await asyncio.sleep(0)

    assert served_numbers == list(range(200))
