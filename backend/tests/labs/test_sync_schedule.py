import asyncio
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from pydantic import ValidationError

from chiron.core.database import open_system_transaction
from chiron.core.errors import NotFoundError
from chiron.labs import cli
from chiron.labs.sync.schedule import SYNC_INTERVAL, acquire_lease
from chiron.labs.tasks import enqueue_due_syncs, sync_labs
from tests.factories import update_record
from tests.labs.provider_server import FEED_URL

# The command's own coroutine: its wrapper starts a second event loop.
set_lab_provider = cli.set_lab_provider.__wrapped__


@pytest.fixture
def run_scheduler(run_enqueued_tasks):
    async def run_due_tasks():
        await enqueue_due_syncs()
        await run_enqueued_tasks()

    return run_due_tasks


@pytest.fixture
async def held_lease(provider, institution):
    async with open_system_transaction() as session:
        await acquire_lease(session, institution_id=institution.id)


@pytest.mark.parametrize(
    ("elapsed_time", "expected_sync_count"),
    [(SYNC_INTERVAL - timedelta(minutes=1), 1), (SYNC_INTERVAL, 2)],
)
async def test_scheduler_syncs_once_an_interval(
    provider, run_scheduler, advance_clock, elapsed_time, expected_sync_count
):
    await run_scheduler()
    advance_clock(elapsed_time)

    await run_scheduler()

    assert len(provider.requests) == expected_sync_count


async def test_scheduler_skips_a_deactivated_institution(provider, institution, run_scheduler):
    await update_record(institution, is_active=False)

    await run_scheduler()

    assert provider.requests == []


async def test_scheduler_runs_a_requested_sync_that_the_broker_lost(
    provider, admin_client, enqueued_tasks, run_scheduler
):
    await run_scheduler()
    await admin_client.post("/admin/lab-sync")
    enqueued_tasks.clear()

    await run_scheduler()

    assert len(provider.requests) == 2


async def test_concurrent_tasks_sync_once(provider, institution):
    await asyncio.gather(*(sync_labs(str(institution.id)) for _ in range(4)))

    assert len(provider.requests) == 1


async def test_requested_sync_does_not_start_beside_a_running_one(held_lease, provider, run_sync):
    await run_sync()

    assert provider.requests == []


async def test_sync_requested_during_another_follows_it(provider, institution, admin_client):
    async def request_sync_once():
        provider.request_hook = None
        await admin_client.post("/admin/lab-sync")

    provider.request_hook = request_sync_once

    await sync_labs(str(institution.id))

    assert len(provider.requests) == 2


async def test_lease_of_a_killed_worker_expires(held_lease, provider, run_scheduler, advance_clock):
    advance_clock(SYNC_INTERVAL)

    await run_scheduler()

    assert len(provider.requests) == 1


async def test_status_is_queued_after_a_request(run_sync, admin_client):
    await run_sync()

    response = await admin_client.post("/admin/lab-sync")

    assert (response.status_code, response.json()["state"]) == (202, "queued")


async def test_status_is_running_while_the_lease_is_held(held_lease, admin_client):
    assert (await admin_client.get("/admin/lab-sync")).json()["state"] == "running"


async def test_status_is_idle_after_a_failed_sync(provider, run_sync, admin_client):
    provider.override_responses("/feed/1", httpx.Response(403))

    await run_sync()

    assert (await admin_client.get("/admin/lab-sync")).json()["state"] == "idle"


async def test_set_lab_provider_makes_the_next_sync_use_it(provider, institution, run_scheduler):
    await run_scheduler()

    await set_lab_provider(institution.id, f"{FEED_URL}?version=2", "new-key")
    await run_scheduler()

    request = provider.requests[-1]
    assert (request.url.query, request.headers["Authorization"]) == (b"version=2", "Bearer new-key")


@pytest.mark.parametrize(
    ("feed_url", "api_key"),
    [("provider.test/feed", None), ("ftp://provider.test", None), (FEED_URL, "two\nlines")],
)
async def test_set_lab_provider_rejects_invalid_options(institution, feed_url, api_key):
    with pytest.raises(ValidationError):
        await set_lab_provider(institution.id, feed_url, api_key)


async def test_set_lab_provider_rejects_an_unknown_institution(database):
    with pytest.raises(NotFoundError):
        await set_lab_provider(uuid4(), FEED_URL)
