from datetime import datetime
from textwrap import shorten
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from chiron.assessments.models import AssessmentStatus
from chiron.assessments.schemas import MAX_QUESTION_COUNT, AssessmentSummary, AttemptSummary
from chiron.core.schemas import RequestSchema, ResponseSchema, Timestamp, Title

MIN_OPTION_COUNT = 2
# The app has a letter for each option.
MAX_OPTION_COUNT = 10
MAX_TIME_LIMIT_MIN = 24 * 60


def describe_question(index: int, stem: str) -> str:
    return f'Question {index + 1} ("{shorten(stem, 60, placeholder="…")}")'


class QuestionDefinition(RequestSchema):
    id: UUID
    stem: str = Field(min_length=1, max_length=4000)
    options: list[Annotated[str, Field(max_length=1000)]]
    correct_index: int
    explanation: str = Field(max_length=4000)
    points: int = Field(default=1, ge=1, le=1000)

    def find_option_error(self) -> str | None:
        option_count = len(self.options)
        if not MIN_OPTION_COUNT <= option_count <= MAX_OPTION_COUNT:
            return f"needs {MIN_OPTION_COUNT} to {MAX_OPTION_COUNT} options, not {option_count}"
        if not all(self.options) or len(set(self.options)) < option_count:
            return "has an empty or duplicate option"
        if not 0 <= self.correct_index < option_count:
            return f"needs a correctIndex from 0 to {option_count - 1}, not {self.correct_index}"
        return None


class AssessmentDefinition(RequestSchema):
    course_id: UUID
    title: Title
    time_limit_min: int | None = Field(default=None, ge=1, le=MAX_TIME_LIMIT_MIN)
    max_attempts: int = Field(ge=1, le=100)
    opens_at: Timestamp | None = None
    closes_at: Timestamp | None = None
    status: AssessmentStatus
    questions: list[QuestionDefinition] = Field(max_length=MAX_QUESTION_COUNT)

    @model_validator(mode="after")
    def validate_window(self) -> Self:
        if self.opens_at and self.closes_at and self.closes_at <= self.opens_at:
            raise ValueError("closesAt must be later than opensAt")
        return self

    @model_validator(mode="after")
    def validate_questions(self) -> Self:
        if self.status == "published" and not self.questions:
            raise ValueError("A published assessment needs at least one question")
        seen_ids = set()
        for index, question in enumerate(self.questions):
            error = (
                "has a duplicate id" if question.id in seen_ids else question.find_option_error()
            )
            if error:
                raise ValueError(f"{describe_question(index, question.stem)} {error}")
            seen_ids.add(question.id)
        return self


class AdminQuestionResponse(ResponseSchema):
    id: UUID
    stem: str
    options: list[str]
    correct_index: int
    explanation: str
    points: int


class AdminAssessmentSummary(AssessmentSummary):
    status: AssessmentStatus
    max_score: int


class AdminAssessmentResponse(AdminAssessmentSummary):
    questions: list[AdminQuestionResponse]


class StudentResultResponse(ResponseSchema):
    user_id: UUID
    name: str
    email: str
    deletion_requested_at: datetime | None
    best_score: int | None
    attempts: list[AttemptSummary]
