import json
from uuid import uuid4

import httpx
import pytest

from chiron.core.clock import get_current_time
from chiron.core.redis_client import get_redis_client
from chiron.labs.models import LabProvider
from chiron.labs.sync.client import retry_policy
from chiron.realtime.events import get_channel_name
from tests.factories import insert_record
from tests.labs.provider_server import API_KEY, FEED_URL, ProviderServer


@pytest.fixture
def retry_delays(monkeypatch):
    """The seconds that the sync would have slept before each retry."""
    delays = []

    async def record_delay(seconds):
        delays.append(seconds)

    monkeypatch.setattr(retry_policy, "sleep", record_delay)
    return delays


@pytest.fixture
async def lab_provider(institution):
    return await insert_record(
        LabProvider,
        institution_id=institution.id,
        feed_url=FEED_URL,
        api_key=API_KEY,
        next_sync_at=get_current_time(),
    )


@pytest.fixture
def provider(monkeypatch, lab_provider, retry_delays):
    server = ProviderServer()
    monkeypatch.setattr(httpx.AsyncHTTPTransport, "handle_async_request", server.handle_request)
    return server


@pytest.fixture
def run_sync(provider, admin_client, run_enqueued_tasks):
    async def run_sync_and_get_result():
        await admin_client.post("/admin/lab-sync")
        await run_enqueued_tasks()
        return (await admin_client.get("/admin/lab-sync")).json()["lastResult"]

    return run_sync_and_get_result


@pytest.fixture
def list_offered_ids(admin_client):
    async def list_external_ids():
        catalogue = (await admin_client.get("/admin/lab-catalogue")).json()
        return sorted(lab["externalId"] for lab in catalogue if lab["withdrawnAt"] is None)

    return list_external_ids


@pytest.fixture
def include_lab(admin_client, course):
    """Include the first lab of the catalogue in `course`, and return the lab's id."""
    lab_id = str(uuid4())

    async def put_lab(**fields):
        catalogue = (await admin_client.get("/admin/lab-catalogue")).json()
        defaults = {
            "courseId": str(course.id),
            "catalogueLabId": catalogue[0]["id"],
            "dueAt": "2027-01-14T10:00:00Z",
            "status": "published",
        }
        response = await admin_client.put(f"/admin/labs/{lab_id}", json=defaults | fields)
        return response.raise_for_status().json()["id"]

    return put_lab


@pytest.fixture
async def synced_lab_id(run_sync, include_lab):
    """The provider's "blood-pressure" lab, synced and included in `course`."""
    await run_sync()
    return await include_lab()


@pytest.fixture
def institution_events(monkeypatch, institution):
    """The events that would have reached every student of `institution`."""
    events = []

    async def record_event(channel_name, payload):
        if channel_name == get_channel_name(institution.id):
            events.append(json.loads(payload))

    monkeypatch.setattr(get_redis_client(), "publish", record_event)
    return events
