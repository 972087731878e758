from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from chiron.core.schemas import RequestSchema, ResponseSchema, Title
from chiron.documents.models import DocumentStatus


class DocumentUploadRequest(RequestSchema):
    file: UploadFile
    title: Title


class DocumentResponse(ResponseSchema):
    id: UUID
    course_id: UUID
    title: str
    storage_key: str
    page_count: int


class AdminDocumentResponse(DocumentResponse):
    status: DocumentStatus
    unindexed_pages: list[int] = Field(description="The 1-based physical pages without text.")
    error: str | None = Field(description="Why the document failed, or why it awaits a retry.")
