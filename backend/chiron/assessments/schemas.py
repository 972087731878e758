from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from chiron.assessments.models import AttemptState
from chiron.assessments.timing import Availability
from chiron.core.clock import get_current_time
from chiron.core.schemas import RequestSchema, ResponseSchema

MAX_QUESTION_COUNT = 200
MAX_REVISION = 1_000_000_000


class Answer(RequestSchema):
    question_id: UUID
    chosen_index: int | None = Field(ge=0)
    flagged: bool = False


class AnswerSet(RequestSchema):
    revision: int = Field(
        ge=0, le=MAX_REVISION, description="The set is ignored unless this exceeds the stored one."
    )
    answers: list[Answer] = Field(
        max_length=MAX_QUESTION_COUNT, description="An omitted question keeps its stored answer."
    )

    @field_validator("answers")
    @classmethod
    def reject_duplicate_questions(cls, answers: list[Answer]) -> list[Answer]:
        if len({answer.question_id for answer in answers}) < len(answers):
            raise ValueError("Each questionId may appear only once")
        return answers


class Submission(AnswerSet):
    is_automatic: bool = Field(
        default=False,
        description="The countdown reached zero. Before deadlineAt, the answers are only saved.",
    )


class AnswerResponse(ResponseSchema):
    question_id: UUID
    chosen_index: int | None
    flagged: bool


class SavedAnswersResponse(ResponseSchema):
    state: AttemptState
    deadline_at: datetime | None
    revision: int
    answers: list[AnswerResponse]
    server_time: datetime = Field(default_factory=get_current_time)


class AttemptSummary(ResponseSchema):
    id: UUID
    state: AttemptState
    started_at: datetime
    deadline_at: datetime | None
    submitted_at: datetime | None
    score: int | None
    max_score: int


class AnswerKeyResponse(ResponseSchema):
    correct_index: int
    explanation: str


class QuestionResponse(ResponseSchema):
    id: UUID
    stem: str
    options: list[str]
    points: int
    answer_key: AnswerKeyResponse | None = Field(
        description="Null while the student has an attempt of this assessment in progress."
    )


class AttemptResponse(SavedAnswersResponse, AttemptSummary):
    assessment_id: UUID
    course_id: UUID
    title: str
    is_timed: bool
    questions: list[QuestionResponse]


class AssessmentSummary(ResponseSchema):
    id: UUID
    course_id: UUID
    title: str
    question_count: int
    time_limit_min: int | None
    max_attempts: int
    opens_at: datetime | None
    closes_at: datetime | None


class AssessmentResponse(AssessmentSummary):
    course_title: str
    availability: Availability
    attempts: list[AttemptSummary] = Field(description="The student's own, oldest first.")
    server_time: datetime
