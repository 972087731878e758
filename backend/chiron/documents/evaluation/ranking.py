"""Runs a question set through the chunker, the embedding model and the retrieval query."""

from collections import defaultdict
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import Institution
from chiron.core.database import open_system_transaction
from chiron.core.models import Base
from chiron.courses.models import Course
from chiron.documents.embedding import embed_query, split_into_batches
from chiron.documents.evaluation.metrics import Match, Ranking
from chiron.documents.evaluation.question_set import Page, Question, QuestionSet
from chiron.documents.indexing import embed_chunks, insert_chunks, split_pages
from chiron.documents.models import Document
from chiron.documents.retrieval import find_nearest_chunks
from chiron.media.models import MediaFile


async def rank_questions(question_set: QuestionSet, *, count: int) -> list[Ranking]:
    """Return each question's `count` nearest chunks. The temporary course is never committed."""
    async with open_system_transaction() as session:
        course_id = await _create_course(session, question_set.pages)
        rankings = [
            await _rank_question(session, question, course_id=course_id, count=count)
            for question in question_set.questions
        ]
        await session.rollback()
    return rankings


async def _create_course(session: AsyncSession, pages: list[Page]) -> UUID:
    institution = Institution(id=uuid4(), name="Evaluation", default_locale="en", time_zone="UTC")
    course = Course(institution_id=institution.id, title="", normalized_title="", term="")
    await _insert_in_order(session, institution, course)

    pages_by_title = defaultdict(list)
    for page in pages:
        pages_by_title[page.document].append((page.page, page.text))
    for title, numbered_pages in pages_by_title.items():
        file = MediaFile(key=uuid4().hex, institution_id=institution.id, content_type="text/plain")
        document = Document(course_id=course.id, title=title, storage_key=file.key, status="ready")
        await _insert_in_order(session, file, document)
        for batch in split_into_batches(split_pages(numbered_pages)):
            embeddings = await embed_chunks(document, batch)
            await insert_chunks(session, document=document, chunks=batch, embeddings=embeddings)
    return course.id


async def _insert_in_order(session: AsyncSession, *records: Base) -> None:
    for record in records:
        session.add(record)
        await session.flush()


async def _rank_question(
    session: AsyncSession, question: Question, *, course_id: UUID, count: int
) -> Ranking:
    chunks = await find_nearest_chunks(
        session, embedding=await embed_query(question.question), course_id=course_id, count=count
    )
    expected_page = (question.document, question.page)
    return Ranking(
        is_answerable=question.page is not None,
        matches=[
            Match(chunk.similarity, (chunk.document_title, chunk.page) == expected_page)
            for chunk in chunks
        ],
    )
