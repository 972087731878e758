import httpx
import pytest

from chiron.core.database import get_engine
from chiron.labs.models import Lab
from tests.factories import create_course, create_institution, list_records
from tests.labs.factories import create_lab
from tests.labs.provider_server import API_KEY, build_item, build_lab

COMPLETION = {"isCompleted": True, "changedAt": "2026-01-10T09:00:00Z"}


async def test_sync_copies_the_briefing_in_order(provider, run_sync, include_lab, client):
    provider.labs = [build_lab(items=[build_item("Seat", "Rest."), build_item("Fit", "2–3 cm")])]

    await run_sync()

    items = (await client.get(f"/labs/{await include_lab()}/briefing")).json()["items"]
    assert [(item["heading"], item["body"]) for item in items] == [
        ("Seat", "Rest."),
        ("Fit", "2–3 cm"),
    ]


async def test_synced_lab_is_invisible_until_it_is_included(run_sync, client):
    await run_sync()

    assert (await client.get("/labs")).json() == []


async def test_sync_follows_paging(provider, run_sync, list_offered_ids):
    provider.labs = [build_lab(lab_id) for lab_id in "abcde"]

    await run_sync()

    assert await list_offered_ids() == list("abcde")


async def test_sync_sends_the_api_key(provider, run_sync):
    await run_sync()

    assert provider.requests[0].headers["Authorization"] == f"Bearer {API_KEY}"


async def test_sync_ignores_unknown_fields(provider, run_sync):
    provider.labs = [build_lab() | {"difficulty": "easy"}]

    assert (await run_sync())["addedCount"] == 1


async def test_result_counts_each_outcome(provider, run_sync):
    provider.labs = [build_lab(lab_id) for lab_id in "abcdef"]
    await run_sync()
    provider.labs = [build_lab("a", "Edited"), *(build_lab(lab_id) for lab_id in "bcwxyz")]

    result = await run_sync()

    count_names = ["updatedCount", "unchangedCount", "withdrawnCount", "addedCount"]
    assert [result[name] for name in count_names] == [1, 2, 3, 4]


async def test_repeated_sync_leaves_the_briefing_identical(synced_lab_id, run_sync, client):
    expected_briefing = (await client.get(f"/labs/{synced_lab_id}/briefing")).json()

    await run_sync()

    assert (await client.get(f"/labs/{synced_lab_id}/briefing")).json() == expected_briefing


async def test_edited_briefing_reaches_the_student(synced_lab_id, provider, run_sync, client):
    provider.labs = [build_lab(items=[build_item(body="Corrected.")])]

    await run_sync()

    items = (await client.get(f"/labs/{synced_lab_id}/briefing")).json()["items"]
    assert [item["body"] for item in items] == ["Corrected."]


async def test_edited_briefing_increments_its_version(synced_lab_id, provider, run_sync, client):
    provider.labs = [build_lab(items=[build_item(body="Corrected.")])]

    await run_sync()

    assert (await client.get("/labs")).json()[0]["briefingVersion"] == 2


async def test_renamed_lab_is_renamed_in_its_courses(synced_lab_id, provider, run_sync):
    provider.labs = [build_lab(title="Αρτηριακή πίεση")]

    await run_sync()

    [lab] = await list_records(Lab)
    assert (lab.title, lab.normalized_title) == ("Αρτηριακή πίεση", "αρτηριακη πιεση")


async def test_completion_survives_an_edit(synced_lab_id, provider, run_sync, client):
    await client.put(f"/labs/{synced_lab_id}/completion", json=COMPLETION)
    provider.labs = [build_lab(title="Edited", items=[])]

    await run_sync()

    assert (await client.get("/labs")).json()[0]["completedAt"] == COMPLETION["changedAt"]


async def test_withdrawn_lab_is_invisible(synced_lab_id, provider, run_sync, client):
    provider.labs = []

    await run_sync()

    assert (await client.get("/labs")).json() == []


async def test_withdrawn_lab_returns_as_it_was(synced_lab_id, provider, run_sync, client):
    await client.put(f"/labs/{synced_lab_id}/completion", json=COMPLETION)
    [expected_lab] = (await client.get("/labs")).json()
    provider.labs = []
    await run_sync()

    provider.labs = [build_lab()]
    await run_sync()

    assert (await client.get("/labs")).json() == [expected_lab]


async def test_hidden_lab_returns_hidden(synced_lab_id, provider, run_sync, include_lab):
    await include_lab(status="hidden")
    provider.labs = []
    await run_sync()

    provider.labs = [build_lab()]
    await run_sync()

    assert [lab.status for lab in await list_records(Lab)] == ["hidden"]


async def test_sync_withdraws_nothing_of_another_institution(run_sync):
    await create_lab(await create_course(await create_institution()))

    await run_sync()

    assert [lab.status for lab in await list_records(Lab)] == ["published"]


async def test_sync_holds_no_connection_during_a_request(provider, run_sync):
    provider.labs = [
        build_lab(lab_id, items=[build_item(image_url="/cuff.png")]) for lab_id in "abc"
    ]
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(get_engine().pool.checkedout())

    provider.request_hook = record_connection_count

    await run_sync()

    assert connection_counts == [0, 0, 0]


@pytest.mark.parametrize(
    ("labs", "expected_event_count"),
    [
        pytest.param([build_lab(title="Edited"), build_lab("new")], 1, id="edited"),
        pytest.param([], 1, id="withdrawn"),
        pytest.param([build_lab()], 0, id="unchanged"),
    ],
)
async def test_sync_announces_its_changes_once(
    synced_lab_id, institution_events, provider, run_sync, labs, expected_event_count
):
    provider.labs = labs

    await run_sync()

    assert institution_events == [{"type": "labs.changed"}] * expected_event_count


async def test_partial_sync_announces_what_arrived(
    synced_lab_id, institution_events, provider, run_sync
):
    provider.labs = [build_lab(title="Edited"), build_lab("b"), build_lab("c")]
    provider.override_responses("/feed/2", httpx.Response(404))

    await run_sync()

    assert institution_events == [{"type": "labs.changed"}]
