"""Selects a turn's chunks and groups them by page into numbered sources."""

import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.database import open_student_transaction
from chiron.core.settings import get_settings
from chiron.documents.embedding import embed_query
from chiron.documents.models import Document, DocumentChunk
from chiron.documents.retrieval import SourceChunk, find_similar_chunks, load_chunks
from chiron.tutor.budget import take_within_budget
from chiron.tutor.turns import Turn

SOURCE_BUDGET = 8000

# A document id and a page number.
PageKey = tuple[UUID, int]

requested_pages = (
    func.unnest(
        bindparam("document_ids", type_=ARRAY(Uuid)), bindparam("pages", type_=ARRAY(Integer))
    )
    .table_valued("document_id", "page")
    .render_derived()
)
# A subquery for each page, because a filter on several pages scans every chunk of the course.
SELECT_PAGE_TEXTS = select(
    requested_pages,
    select(
        func.string_agg(DocumentChunk.text, aggregate_order_by(literal("\n"), DocumentChunk.index))
    )
    .where(
        DocumentChunk.document_id == requested_pages.c.document_id,
        DocumentChunk.page == requested_pages.c.page,
    )
    .scalar_subquery(),
).where(
    Document.id == requested_pages.c.document_id,
    requested_pages.c.page.between(1, Document.page_count),
)


@dataclass(frozen=True)
class Source:
    """The selected chunks of one page. The model cites it by its 1-based position."""

    document_id: UUID
    document_title: str
    page: int
    chunk_ids: list[UUID]
    text: str

    @property
    def page_key(self) -> PageKey:
        return self.document_id, self.page


@dataclass(frozen=True)
class Retrieval:
    sources: list[Source] = field(default_factory=list)
    # False when every source only came along from earlier turns.
    has_match: bool = False


async def retrieve_sources(turn: Turn) -> Retrieval:
    # The attachment is a query of its own: appended to the question, it would outweigh it.
    attachment_text = turn.attachment.reference_text if turn.attachment else ""
    question_chunks, attachment_chunks, carried_chunks = await asyncio.gather(
        _search_chunks(turn, turn.question.text),
        _search_chunks(turn, attachment_text),
        _load_carried_chunks(turn),
    )
    matched_chunks = _remove_duplicates([*question_chunks, *attachment_chunks])
    chunks = take_within_budget(
        _remove_duplicates(
            [*matched_chunks[: get_settings().retrieval_chunk_count], *carried_chunks]
        ),
        budget=SOURCE_BUDGET,
        get_length=lambda chunk: len(chunk.document_title) + len(chunk.text),
    )
    return Retrieval(
        sources=_group_by_page(chunks, leading_chunks=carried_chunks),
        has_match=bool(question_chunks or (attachment_chunks and turn.has_own_attachment)),
    )


async def load_page_texts(
    session: AsyncSession, *, sources: Sequence[Source]
) -> dict[PageKey, str]:
    """Return the whole text of each source's page. A page that no longer exists is left out."""
    parameters = {
        "document_ids": [source.document_id for source in sources],
        "pages": [source.page for source in sources],
    }
    rows = await session.execute(SELECT_PAGE_TEXTS, parameters)
    return {(document_id, page): text for document_id, page, text in rows if text is not None}


async def _search_chunks(turn: Turn, query_text: str) -> Sequence[SourceChunk]:
    if not query_text.strip():
        return []
    embedding = await embed_query(query_text)
    async with open_student_transaction(turn.student.id) as session:
        return await find_similar_chunks(session, embedding=embedding, course_id=turn.course_id)


async def _load_carried_chunks(turn: Turn) -> list[SourceChunk]:
    if not turn.history.cited_chunk_ids:
        return []
    async with open_student_transaction(turn.student.id) as session:
        return await load_chunks(session, chunk_ids=turn.history.cited_chunk_ids)


def _remove_duplicates(chunks: Iterable[SourceChunk]) -> list[SourceChunk]:
    return list({chunk.id: chunk for chunk in chunks}.values())


def _group_by_page(chunks: list[SourceChunk], *, leading_chunks: list[SourceChunk]) -> list[Source]:
    """Group `chunks` in order of appearance, with the pages of `leading_chunks` first."""
    chunks_by_page: dict[PageKey, list[SourceChunk]] = {
        (chunk.document_id, chunk.page): [] for chunk in [*leading_chunks, *chunks]
    }
    for chunk in sorted(chunks, key=lambda chunk: chunk.index):
        chunks_by_page[chunk.document_id, chunk.page].append(chunk)
    return [
        Source(
            document_id=document_id,
            document_title=page_chunks[0].document_title,
            page=page,
            chunk_ids=[chunk.id for chunk in page_chunks],
            text="\n".join(chunk.text for chunk in page_chunks),
        )
        for (document_id, page), page_chunks in chunks_by_page.items()
        if page_chunks
    ]
