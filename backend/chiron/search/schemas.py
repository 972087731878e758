from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from chiron.core.schemas import RequestSchema, ResponseSchema
from chiron.core.text import normalize_text

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100


class SearchParameters(RequestSchema):
    query: str = Field(alias="q", min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)

    @field_validator("query")
    @classmethod
    def normalize_query(cls, query: str) -> str:
        normalized_query = " ".join(normalize_text(query).split())
        if not normalized_query:
            raise ValueError("q must hold a character other than an accent or a space")
        return normalized_query


class TextSegment(ResponseSchema):
    """Part of a text. Unlike offsets, segments do not depend on the client's string encoding."""

    text: str
    is_match: bool


class CourseResult(ResponseSchema):
    id: UUID
    title_segments: list[TextSegment]
    term: str


class LabResult(ResponseSchema):
    id: UUID
    title_segments: list[TextSegment]
    course_title: str
    due_at: datetime | None


class ConversationResult(ResponseSchema):
    id: UUID
    title_segments: list[TextSegment]
    snippet_segments: list[TextSegment] = Field(description="Empty if only the title matches.")
    course_title: str | None
    updated_at: datetime


class SearchResponse(ResponseSchema):
    courses: list[CourseResult]
    labs: list[LabResult]
    conversations: list[ConversationResult]
    is_truncated: bool = Field(description="Whether a group has more matches than it lists.")
