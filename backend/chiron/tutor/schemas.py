from datetime import datetime
from typing import Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from chiron.accounts.models import ExplainStyle
from chiron.core.schemas import RequestSchema, ResponseSchema, StoredSchema
from chiron.tutor.models import FinishReason, MessageRole, MessageStatus

MAX_QUESTION_LENGTH = 4000

ContextType = Literal["slide", "lesson", "lab", "question"]


class ConversationRequest(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    course_id: UUID | None = None


class ConversationResponse(ResponseSchema):
    id: UUID
    course_id: UUID | None
    course_title: str | None
    title: str
    updated_at: datetime


class ConversationPage(ResponseSchema):
    items: list[ConversationResponse]
    next_cursor: str | None


class MessageRequest(RequestSchema):
    id: UUID = Field(default_factory=uuid4, description="The question's id. A retry repeats it.")
    text: str = Field(min_length=1, max_length=MAX_QUESTION_LENGTH)
    style: ExplainStyle | None = Field(default=None, description="Defaults to the profile's.")
    slide_id: UUID | None = None
    lesson_id: UUID | None = None
    lab_id: UUID | None = None
    question_id: UUID | None = Field(default=None, description="An assessment's question.")

    def list_context_keys(self) -> list[tuple[ContextType, UUID]]:
        item_ids: dict[ContextType, UUID | None] = {
            "slide": self.slide_id,
            "lesson": self.lesson_id,
            "lab": self.lab_id,
            "question": self.question_id,
        }
        return [(context_type, item_id) for context_type, item_id in item_ids.items() if item_id]

    @model_validator(mode="after")
    def require_single_context(self) -> Self:
        if len(self.list_context_keys()) > 1:
            raise ValueError("Give at most one of slideId, lessonId, labId and questionId")
        return self


class MessageContext(StoredSchema):
    type: ContextType
    id: UUID
    title: str = Field(description="The title of the lesson, lab or assessment.")
    parent_id: UUID | None = Field(
        default=None, description="A slide's lesson, or a question's latest attempt."
    )
    number: int | None = Field(default=None, description="The 1-based slide or question number.")
    image_key: str | None = None


class CitationResponse(ResponseSchema):
    document_id: UUID
    document_title: str
    page: int
    snippet: str


class MessageResponse(ResponseSchema):
    id: UUID
    conversation_id: UUID
    role: MessageRole
    reply_to_id: UUID | None
    status: MessageStatus = Field(validation_alias="effective_status")
    text: str
    style: ExplainStyle
    context: MessageContext | None
    grounded: bool
    citations: list[CitationResponse] = Field(description="Marker [n] refers to item n - 1.")
    unverified_values: list[str]
    finish_reason: FinishReason | None
    helpful: bool | None
    created_at: datetime


class MessagePage(ResponseSchema):
    items: list[MessageResponse]
    next_cursor: str | None


class FeedbackRequest(RequestSchema):
    helpful: bool | None


class SuggestionResponse(ResponseSchema):
    type: Literal["lab", "lesson", "deadlines"]
    context: MessageContext | None = None
