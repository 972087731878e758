from datetime import datetime
from uuid import UUID

from chiron.core.schemas import RequestSchema, ResponseSchema, Timestamp, Title


class CourseResponse(ResponseSchema):
    id: UUID
    title: str
    term: str
    completed_item_count: int
    total_item_count: int


class CourseDefinition(RequestSchema):
    title: Title
    term: Title
    published_at: Timestamp | None


class AdminCourseResponse(ResponseSchema):
    id: UUID
    title: str
    term: str
    published_at: datetime | None
