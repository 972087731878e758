from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from chiron.auth.dependencies import AdminSession
from chiron.core.database import get_record
from chiron.core.errors import PayloadTooLargeError
from chiron.documents import service
from chiron.documents.models import Document
from chiron.documents.pdf.extraction import MAX_FILE_SIZE_BYTES, RejectionReason
from chiron.documents.schemas import AdminDocumentResponse, DocumentUploadRequest

router = APIRouter()


@router.post("/courses/{course_id}/documents", status_code=202)
async def upload_document(
    course_id: UUID, upload: Annotated[DocumentUploadRequest, File()], session: AdminSession
) -> AdminDocumentResponse:
    """Stores a PDF for a worker to index. Students see it once its status is `ready`."""
    if (upload.file.size or 0) > MAX_FILE_SIZE_BYTES:
        raise PayloadTooLargeError(RejectionReason.TOO_LARGE)
    document = await service.create_document(
        session, course_id=course_id, title=upload.title, source=upload.file.file
    )
    return AdminDocumentResponse.model_validate(document)


@router.get("/courses/{course_id}/documents")
async def list_documents(course_id: UUID, session: AdminSession) -> list[AdminDocumentResponse]:
    documents = await service.list_documents(session, course_id=course_id)
    return [AdminDocumentResponse.model_validate(document) for document in documents]


@router.get("/documents/{document_id}")
async def get_document(document_id: UUID, session: AdminSession) -> AdminDocumentResponse:
    return AdminDocumentResponse.model_validate(await get_record(session, Document, document_id))


@router.delete("/documents/{document_id}", status_code=204)
async def delete_document(document_id: UUID, session: AdminSession) -> None:
    """Removes the file and its chunks. Earlier answers keep their citations."""
    await service.delete_document(session, document_id=document_id)
