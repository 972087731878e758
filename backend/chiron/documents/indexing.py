"""Turns page text into stored, embedded chunks, and re-embeds them when the model changes."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.database import open_system_transaction
from chiron.core.settings import get_settings
from chiron.documents.chunking import split_into_chunks
from chiron.documents.embedding import embed_passages
from chiron.documents.models import Document, DocumentChunk
from chiron.documents.retrieval import load_chunks


@dataclass(frozen=True, slots=True)
class PageChunk:
    page: int
    index: int
    text: str


def split_pages(numbered_pages: Iterable[tuple[int, str]]) -> list[PageChunk]:
    return [
        PageChunk(page, index, text)
        for page, page_text in numbered_pages
        for index, text in enumerate(split_into_chunks(page_text))
    ]


async def embed_chunks(document: Document, chunks: Sequence[PageChunk]) -> list[list[float]]:
    return await embed_passages([(document.title, chunk.text) for chunk in chunks])


async def insert_chunks(
    session: AsyncSession,
    *,
    document: Document,
    chunks: Sequence[PageChunk],
    embeddings: Sequence[list[float]],
) -> None:
    """Store `chunks`, skipping any that a concurrent run has stored."""
    shared_values = {
        "document_id": document.id,
        "course_id": document.course_id,
        "embedding_model": get_settings().embedding_model_name,
    }
    await session.execute(
        insert(DocumentChunk).on_conflict_do_nothing(),
        [
            {**shared_values, **asdict(chunk), "embedding": embedding}
            for chunk, embedding in zip(chunks, embeddings, strict=True)
        ],
    )


async def list_chunk_ids(session: AsyncSession, *, only_outdated: bool) -> Sequence[UUID]:
    statement = select(DocumentChunk.id).order_by(
        DocumentChunk.course_id, DocumentChunk.document_id
    )
    if only_outdated:
        model_name = get_settings().embedding_model_name
        statement = statement.where(DocumentChunk.embedding_model != model_name)
    return (await session.scalars(statement)).all()


async def reembed_chunks(chunk_ids: Sequence[UUID]) -> None:
    """Replace the vectors in place, because citations refer to chunk ids."""
    async with open_system_transaction() as session:
        chunks = await load_chunks(session, chunk_ids=chunk_ids)
    embeddings = await embed_passages([(chunk.document_title, chunk.text) for chunk in chunks])
    async with open_system_transaction() as session:
        for chunk, embedding in zip(chunks, embeddings, strict=True):
            await session.execute(
                update(DocumentChunk)
                .where(DocumentChunk.id == chunk.id)
                .values(embedding=embedding, embedding_model=get_settings().embedding_model_name)
            )
