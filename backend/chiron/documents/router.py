from uuid import UUID

from fastapi import APIRouter

from chiron.auth.dependencies import StudentSession
from chiron.core.database import get_record
from chiron.documents import service
from chiron.documents.models import Document
from chiron.documents.schemas import DocumentResponse

router = APIRouter(tags=["documents"])


@router.get("/courses/{course_id}/documents")
async def list_documents(course_id: UUID, session: StudentSession) -> list[DocumentResponse]:
    documents = await service.list_documents(session, course_id=course_id)
    return [DocumentResponse.model_validate(document) for document in documents]


@router.get("/documents/{document_id}")
async def get_document(document_id: UUID, session: StudentSession) -> DocumentResponse:
    return DocumentResponse.model_validate(await get_record(session, Document, document_id))
