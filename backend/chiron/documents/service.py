from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.database import get_record, run_after_commit
from chiron.core.tasks import enqueue_task
from chiron.courses.models import Course
from chiron.documents.models import Document
from chiron.documents.tasks import ingest_document
from chiron.media.service import delete_media_file, store_media_file


async def list_documents(session: AsyncSession, *, course_id: UUID) -> Sequence[Document]:
    await get_record(session, Course, course_id)
    statement = select(Document).filter_by(course_id=course_id)
    return (await session.scalars(statement.order_by(Document.created_at, Document.id))).all()


async def create_document(
    session: AsyncSession, *, course_id: UUID, title: str, source: BinaryIO
) -> Document:
    course = await get_record(session, Course, course_id)
    media_file = await store_media_file(
        session, institution_id=course.institution_id, source=source, extension=".pdf"
    )
    document = Document(course_id=course_id, title=title, storage_key=media_file.key)
    session.add(document)
    await session.flush()
    run_after_commit(session, enqueue_task, ingest_document, str(document.id))
    return document


async def delete_document(session: AsyncSession, *, document_id: UUID) -> None:
    document = await get_record(session, Document, document_id)
    await session.delete(document)
    await session.flush()
    await delete_media_file(session, key=document.storage_key)
