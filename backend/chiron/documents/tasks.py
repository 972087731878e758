import asyncio
from datetime import timedelta
from uuid import UUID

from chiron.core.database import open_system_transaction
from chiron.core.tasks import enqueue_task, register_task
from chiron.documents import ingestion

# A bulk upload must leave worker threads free for mail and assessment deadlines.
MAX_CONCURRENT_INGESTIONS = 3
ingestion_semaphore = asyncio.Semaphore(MAX_CONCURRENT_INGESTIONS)


@register_task()
async def ingest_document(document_id: str) -> None:
    if ingestion_semaphore.locked():
        # The document stays pending, and is enqueued again when a running ingestion finishes.
        return
    async with ingestion_semaphore:
        is_finished = await ingestion.process_document(UUID(document_id))
    if is_finished:
        await enqueue_pending_documents()


@register_task(interval=timedelta(seconds=20))
async def enqueue_pending_documents() -> None:
    """Recover the documents that a broker outage, a model outage or a killed worker left."""
    async with open_system_transaction() as session:
        document_ids = await ingestion.list_pending_document_ids(
            session, limit=MAX_CONCURRENT_INGESTIONS
        )
    for document_id in document_ids:
        await enqueue_task(ingest_document, str(document_id))
