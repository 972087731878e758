"""Takes an uploaded document from `processing` to `ready` or `failed`.

Chunks are committed batch by batch, so an interrupted run resumes. Row policies hide them until
the document is ready. A lease keeps a second delivery of the task from repeating the work.
"""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.clock import get_current_time
from chiron.core.database import open_system_transaction
from chiron.core.errors import ModelUnavailableError
from chiron.core.settings import get_settings
from chiron.core.storage import get_file_path
from chiron.documents.embedding import split_into_batches
from chiron.documents.indexing import PageChunk, embed_chunks, insert_chunks, split_pages
from chiron.documents.models import Document, DocumentChunk
from chiron.documents.pdf.extraction import PdfRejectedError, extract_pages

logger = logging.getLogger(__name__)

# Covers the extraction; one model timeout is added to it.
BASE_LEASE_DURATION = timedelta(minutes=2)
# Stops a file that crashes the worker from crashing it forever.
MAX_ATTEMPT_COUNT = 5
INTERRUPTED_MESSAGE = "Processing was interrupted repeatedly. Export the PDF again and upload it."


async def list_pending_document_ids(session: AsyncSession, *, limit: int) -> Sequence[UUID]:
    """Return the unclaimed documents, those tried least recently first."""
    document_ids = await session.scalars(
        select(Document.id)
        .where(_build_pending_condition())
        .order_by(Document.lease_expires_at.nulls_first(), Document.created_at)
        .limit(limit)
    )
    return document_ids.all()


async def process_document(document_id: UUID) -> bool:
    """Index the document if it is pending. Return whether this call finished with it."""
    document = await _claim_document(document_id)
    if document is None:
        return False
    if document.attempt_count > MAX_ATTEMPT_COUNT:
        await _fail_document(document_id, error=INTERRUPTED_MESSAGE)
        return True
    try:
        await _index_document(document)
    except PdfRejectedError as error:
        await _fail_document(document_id, error=str(error))
    except ModelUnavailableError as error:
        logger.warning("Document %s will be retried: %s", document_id, error)
        async with open_system_transaction() as session:
            await _update_document(
                session,
                document_id,
                error=str(error),
                attempt_count=0,
                lease_expires_at=get_current_time(),
            )
        return False
    return True


async def _index_document(document: Document) -> None:
    pages = await asyncio.to_thread(extract_pages, get_file_path(document.storage_key))
    chunks = await asyncio.to_thread(split_pages, enumerate(pages, start=1))

    for batch in split_into_batches(await _reconcile_stored_chunks(document.id, chunks)):
        embeddings = await embed_chunks(document, batch)
        async with open_system_transaction() as session:
            is_processing = await _update_document(
                session, document.id, error=None, attempt_count=0, lease_expires_at=_get_lease_end()
            )
            if not is_processing:
                return
            await insert_chunks(session, document=document, chunks=batch, embeddings=embeddings)

    async with open_system_transaction() as session:
        await _update_document(
            session,
            document.id,
            status="ready",
            error=None,
            page_count=len(pages),
            unindexed_pages=[page for page, text in enumerate(pages, start=1) if not text],
        )


async def _reconcile_stored_chunks(document_id: UUID, chunks: list[PageChunk]) -> list[PageChunk]:
    """Return the `chunks` left to embed. An earlier run's work is reused only if it all matches."""
    model_name = get_settings().embedding_model_name
    async with open_system_transaction() as session:
        rows = await session.execute(
            select(
                DocumentChunk.page,
                DocumentChunk.index,
                DocumentChunk.text,
                DocumentChunk.embedding_model,
            ).filter_by(document_id=document_id)
        )
        stored_models = {PageChunk(page, index, text): model for page, index, text, model in rows}
        if set(stored_models) <= set(chunks) and set(stored_models.values()) <= {model_name}:
            return [chunk for chunk in chunks if chunk not in stored_models]
        await session.execute(delete(DocumentChunk).filter_by(document_id=document_id))
        return chunks


async def _claim_document(document_id: UUID) -> Document | None:
    async with open_system_transaction() as session:
        return await session.scalar(
            update(Document)
            .where(Document.id == document_id, _build_pending_condition())
            .values(lease_expires_at=_get_lease_end(), attempt_count=Document.attempt_count + 1)
            .returning(Document)
        )


async def _fail_document(document_id: UUID, *, error: str) -> None:
    logger.info("Document %s failed: %s", document_id, error)
    async with open_system_transaction() as session:
        if await _update_document(session, document_id, status="failed", error=error):
            await session.execute(delete(DocumentChunk).filter_by(document_id=document_id))


async def _update_document(session: AsyncSession, document_id: UUID, **values: object) -> bool:
    """Set `values` and lock the row. Return False if the document was deleted or has finished."""
    statement = update(Document).filter_by(id=document_id, status="processing").values(**values)
    return await session.scalar(statement.returning(Document.id)) is not None


def _build_pending_condition() -> ColumnElement[bool]:
    return and_(
        Document.status == "processing",
        or_(Document.lease_expires_at.is_(None), Document.lease_expires_at <= get_current_time()),
    )


def _get_lease_end() -> datetime:
    model_timeout = timedelta(seconds=get_settings().model_timeout_seconds)
    return get_current_time() + BASE_LEASE_DURATION + model_timeout
