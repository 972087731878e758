from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from chiron.core.schemas import RequestSchema, ResponseSchema, Title


class RosterEntry(RequestSchema):
    email: Annotated[EmailStr, AfterValidator(str.lower)]
    name: Annotated[Title, AfterValidator(lambda name: " ".join(name.split()))]


class RosterImportResponse(ResponseSchema):
    student_count: int
    invited_count: int
    enrolled_count: int
    skipped_deleted_emails: list[str]


class EnrolledStudentResponse(ResponseSchema):
    id: UUID
    name: str
    email: str
    enrolled_at: datetime
    has_signed_in: bool
