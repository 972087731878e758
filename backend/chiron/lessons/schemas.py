from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from chiron.core.schemas import RequestSchema, ResponseSchema, Timestamp, Title
from chiron.lessons.models import LessonStatus

MAX_SLIDE_COUNT = 200
MAX_CAPTIONS_LENGTH = 4000
MAX_SLIDE_DURATION_SEC = 3600
MAX_ORDER = 100_000

MediaKey = Annotated[str, Field(min_length=1, max_length=100)]


class SlideDefinition(RequestSchema):
    id: UUID
    image_key: MediaKey
    narration_key: MediaKey | None = None
    captions: str = Field(max_length=MAX_CAPTIONS_LENGTH)
    duration_sec: int = Field(ge=1, le=MAX_SLIDE_DURATION_SEC)


class LessonDefinition(RequestSchema):
    course_id: UUID
    title: Title
    status: LessonStatus
    order: int = Field(ge=0, le=MAX_ORDER)
    slides: list[SlideDefinition] = Field(min_length=1, max_length=MAX_SLIDE_COUNT)

    @field_validator("slides")
    @classmethod
    def reject_duplicate_ids(cls, slides: list[SlideDefinition]) -> list[SlideDefinition]:
        if len({slide.id for slide in slides}) < len(slides):
            raise ValueError("Slide ids must be unique")
        return slides


class SlideProgress(RequestSchema):
    slide_id: UUID
    is_finished: bool
    occurred_at: Timestamp


class SlideResponse(ResponseSchema):
    id: UUID
    index: int
    image_key: str
    narration_key: str | None
    captions: str
    duration_sec: int


class LessonFields(ResponseSchema):
    id: UUID
    course_id: UUID
    title: str
    slide_count: int
    duration_sec: int


class LessonSummaryResponse(LessonFields):
    last_slide_index: int | None
    completed_at: datetime | None


class LessonResponse(LessonSummaryResponse):
    slides: list[SlideResponse]


class AdminLessonSummaryResponse(LessonFields):
    status: LessonStatus
    order: int


class AdminLessonResponse(AdminLessonSummaryResponse):
    slides: list[SlideResponse]
