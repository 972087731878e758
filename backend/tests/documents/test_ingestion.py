import asyncio
from datetime import timedelta

import httpx
import pytest
import time_machine

from chiron.core.clock import get_current_time
from chiron.core.database import get_engine
from chiron.documents.embedding import BATCH_SIZE
from chiron.documents.ingestion import INTERRUPTED_MESSAGE, MAX_ATTEMPT_COUNT
from chiron.documents.models import Document, DocumentChunk
from chiron.documents.pdf.extraction import RejectionReason
from chiron.documents.tasks import (
    MAX_CONCURRENT_INGESTIONS,
    enqueue_pending_documents,
    ingest_document,
)
from tests.documents.pdf_factory import FOOTER_Y, Text, build_pdf
from tests.factories import list_records

TEXT = "Warfarin prevents clots in atrial fibrillation."
PAGE_COUNT = BATCH_SIZE + 1
TWO_BATCH_PDF = build_pdf(*[TEXT] * PAGE_COUNT)


class WorkerKilledError(Exception):
    """Ends a run without any cleanup, as a killed process does."""


@pytest.fixture
def get_status(admin_client):
    async def fetch_document(document_id):
        return (await admin_client.get(f"/admin/documents/{document_id}")).json()

    return fetch_document


@pytest.fixture
def ingest_pdf(upload_pdf, run_enqueued_tasks, get_status):
    async def upload_and_process(content):
        response = await upload_pdf(content)
        await run_enqueued_tasks()
        return await get_status(response.json()["id"])

    return upload_and_process


@pytest.fixture
async def pending_id(upload_pdf, enqueued_tasks):
    """The id of an uploaded TWO_BATCH_PDF whose task has not been delivered."""
    response = await upload_pdf(TWO_BATCH_PDF)
    enqueued_tasks.clear()
    return response.json()["id"]


@pytest.fixture
def run_schedule(run_enqueued_tasks):
    async def run_recovery(after_minutes=0):
        with time_machine.travel(get_current_time() + timedelta(minutes=after_minutes)):
            await enqueue_pending_documents()
            await run_enqueued_tasks()

    return run_recovery


async def test_ready_document_reports_its_pages_without_text(ingest_pdf):
    document = await ingest_pdf(build_pdf("", TEXT, ""))

    expected = {"status": "ready", "pageCount": 3, "unindexedPages": [1, 3], "error": None}
    assert {name: document[name] for name in expected} == expected


@pytest.mark.parametrize("expected_page", [1, 150, 200])
async def test_chunk_has_its_physical_page(ingest_pdf, search_chunks, expected_page):
    def build_page(page):
        body = TEXT if page == expected_page else "Other teaching text."
        printed_label = Text(str(page + 16), y=FOOTER_Y)
        return [] if page in (2, 3, 100, 149) else [Text(body), printed_label]

    await ingest_pdf(build_pdf(*map(build_page, range(1, 201))))

    assert [(chunk.page, chunk.text) for chunk in await search_chunks(TEXT)] == [
        (expected_page, TEXT)
    ]


async def test_chunk_never_crosses_a_page(ingest_pdf):
    await ingest_pdf(build_pdf("The sentence starts here and", "ends on the next page."))

    chunks = {(chunk.page, chunk.text) for chunk in await list_records(DocumentChunk)}
    assert chunks == {(1, "The sentence starts here and"), (2, "ends on the next page.")}


@pytest.mark.parametrize(
    ("content", "reason"),
    [
        pytest.param(build_pdf(TEXT, password="secret"), RejectionReason.ENCRYPTED, id="encrypted"),
        pytest.param(b"Not a PDF", RejectionReason.DAMAGED, id="damaged"),
        pytest.param(build_pdf(""), RejectionReason.NO_TEXT, id="no-text"),
    ],
)
async def test_rejected_document_fails_with_its_reason(ingest_pdf, content, reason):
    document = await ingest_pdf(content)

    assert (document["status"], document["error"]) == ("failed", reason)


async def test_model_outage_is_reported_while_processing(ingest_pdf, embedding_server):
    embedding_server.overrides[0] = httpx.Response(503)

    document = await ingest_pdf(TWO_BATCH_PDF)

    assert document["status"] == "processing"
    assert "HTTP 503" in document["error"]


async def test_partly_embedded_document_is_not_retrieved(
    ingest_pdf, embedding_server, search_chunks
):
    embedding_server.overrides[1] = httpx.Response(503)

    await ingest_pdf(TWO_BATCH_PDF)

    assert len(await list_records(DocumentChunk)) == BATCH_SIZE
    assert await search_chunks(TEXT) == []


async def test_long_model_outage_never_fails_the_document(
    pending_id, embedding_server, run_schedule, get_status
):
    outage_count = MAX_ATTEMPT_COUNT + 1
    embedding_server.overrides = dict.fromkeys(range(outage_count), httpx.Response(503))

    for _ in range(outage_count + 1):
        await run_schedule()

    document = await get_status(pending_id)
    assert (document["status"], document["error"]) == ("ready", None)


async def test_retry_embeds_only_the_missing_chunks(ingest_pdf, embedding_server, run_schedule):
    embedding_server.overrides[1] = httpx.Response(503)
    await ingest_pdf(TWO_BATCH_PDF)

    await run_schedule()

    assert [len(texts) for texts in embedding_server.inputs] == [BATCH_SIZE, 1, 1]


async def test_retry_with_a_new_model_replaces_the_earlier_chunks(
    ingest_pdf, embedding_server, run_schedule, override_settings
):
    embedding_server.overrides[1] = httpx.Response(503)
    await ingest_pdf(TWO_BATCH_PDF)
    override_settings(embedding_model_name="new-model")

    await run_schedule()

    models = [chunk.embedding_model for chunk in await list_records(DocumentChunk)]
    assert models == ["new-model"] * PAGE_COUNT


async def test_repeated_deliveries_embed_each_chunk_once(pending_id, embedding_server):
    await asyncio.gather(ingest_document(pending_id), ingest_document(pending_id))
    await ingest_document(pending_id)

    assert [len(texts) for texts in embedding_server.inputs] == [BATCH_SIZE, 1]


@pytest.mark.parametrize(("after_minutes", "expected_status"), [(1, "processing"), (4, "ready")])
async def test_killed_run_resumes_once_its_lease_expires(
    pending_id, embedding_server, run_schedule, get_status, after_minutes, expected_status
):
    embedding_server.overrides[1] = WorkerKilledError()
    with pytest.raises(WorkerKilledError):
        await ingest_document(pending_id)

    await run_schedule(after_minutes)

    assert (await get_status(pending_id))["status"] == expected_status


async def test_run_that_outlives_its_lease_stores_no_duplicates(
    pending_id, embedding_server, run_schedule
):
    embedding_server.overrides[1] = run_schedule(after_minutes=4)

    await ingest_document(pending_id)

    assert len(await list_records(DocumentChunk)) == PAGE_COUNT


async def test_document_that_kills_every_run_fails(
    pending_id, embedding_server, run_schedule, get_status
):
    for attempt_index in range(MAX_ATTEMPT_COUNT):
        embedding_server.overrides[attempt_index] = WorkerKilledError()
        with pytest.raises(WorkerKilledError):
            await run_schedule(after_minutes=4 * attempt_index)

    await run_schedule(after_minutes=4 * MAX_ATTEMPT_COUNT)

    document = await get_status(pending_id)
    assert (document["status"], document["error"]) == ("failed", INTERRUPTED_MESSAGE)


async def test_deletion_during_ingestion_leaves_no_chunks(
    pending_id, embedding_server, admin_client
):
    embedding_server.overrides[1] = admin_client.delete(f"/admin/documents/{pending_id}")

    await ingest_document(pending_id)

    assert await list_records(DocumentChunk) == []


async def test_no_connection_is_held_during_a_model_call(pending_id, embedding_server):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(get_engine().pool.checkedout())

    embedding_server.overrides = {0: record_connection_count(), 1: record_connection_count()}

    await ingest_document(pending_id)

    assert connection_counts == [0, 0]


async def test_document_over_the_concurrency_limit_runs_after_the_others(
    upload_pdf, enqueued_tasks, run_enqueued_tasks
):
    document_count = MAX_CONCURRENT_INGESTIONS + 1
    uploads = [await upload_pdf(build_pdf(TEXT)) for _ in range(document_count)]
    enqueued_tasks.clear()

    await asyncio.gather(*(ingest_document(upload.json()["id"]) for upload in uploads))
    first_statuses = [document.status for document in await list_records(Document)]
    await run_enqueued_tasks()

    assert first_statuses.count("processing") == 1
    assert {document.status for document in await list_records(Document)} == {"ready"}
