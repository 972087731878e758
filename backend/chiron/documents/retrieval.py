"""Reads the chunks that ground an answer. Row policies limit them to the student's courses."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.settings import get_settings
from chiron.documents.models import Document, DocumentChunk


@dataclass(frozen=True)
class SourceChunk:
    id: UUID
    document_id: UUID
    document_title: str
    page: int
    # The chunk's position on its page.
    index: int
    text: str


@dataclass(frozen=True)
class SimilarChunk(SourceChunk):
    similarity: float


SELECT_SOURCE_CHUNKS = select(
    DocumentChunk.id,
    DocumentChunk.document_id,
    Document.title.label("document_title"),
    DocumentChunk.page,
    DocumentChunk.index,
    DocumentChunk.text,
).join_from(DocumentChunk, Document)


async def find_similar_chunks(
    session: AsyncSession, *, embedding: list[float], course_id: UUID | None
) -> list[SimilarChunk]:
    """Return the nearest chunks that reach RETRIEVAL_MIN_SIMILARITY, the most similar first."""
    settings = get_settings()
    chunks = await find_nearest_chunks(
        session, embedding=embedding, course_id=course_id, count=settings.retrieval_chunk_count
    )
    return [chunk for chunk in chunks if chunk.similarity >= settings.retrieval_min_similarity]


async def find_nearest_chunks(
    session: AsyncSession, *, embedding: list[float], course_id: UUID | None, count: int
) -> list[SimilarChunk]:
    """Scan the chunks of `course_id`, or of every visible course if it is None.

    The scan is exact: under row policies, an approximate index misses too many matches.
    """
    distance = DocumentChunk.embedding.cosine_distance(embedding).label("distance")
    candidates = select(DocumentChunk.id, distance).where(
        DocumentChunk.embedding_model == get_settings().embedding_model_name
    )
    if course_id is not None:
        candidates = candidates.where(DocumentChunk.course_id == course_id)
    nearest = candidates.order_by(distance, DocumentChunk.page).limit(count).subquery()
    rows = await session.execute(
        SELECT_SOURCE_CHUNKS.add_columns((1 - nearest.c.distance).label("similarity"))
        .join(nearest, nearest.c.id == DocumentChunk.id)
        .order_by(nearest.c.distance, DocumentChunk.page)
    )
    return [SimilarChunk(**row) for row in rows.mappings()]


async def load_chunks(session: AsyncSession, *, chunk_ids: Collection[UUID]) -> list[SourceChunk]:
    """Return the chunks that are still visible, in the order of `chunk_ids`."""
    rows = await session.execute(SELECT_SOURCE_CHUNKS.where(DocumentChunk.id.in_(chunk_ids)))
    chunks = {row["id"]: SourceChunk(**row) for row in rows.mappings()}
    return [chunks[chunk_id] for chunk_id in chunk_ids if chunk_id in chunks]
