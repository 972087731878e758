from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, PrimaryKey, map_parent_key

AssessmentStatus = Literal["draft", "published"]
AttemptState = Literal["in_progress", "submitted", "auto_submitted"]

IN_PROGRESS = text("state = 'in_progress'")


class Assessment(Base):
    __tablename__ = "assessments"

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = map_parent_key("courses", index=True)
    title: Mapped[str]
    time_limit_min: Mapped[int | None]
    max_attempts: Mapped[int]
    opens_at: Mapped[datetime | None]
    closes_at: Mapped[datetime | None]
    status: Mapped[AssessmentStatus]
    # Totals of the questions, which a student cannot read before starting an attempt.
    question_count: Mapped[int] = mapped_column(default=0)
    max_score: Mapped[int] = mapped_column(default=0)


class Question(Base):
    __tablename__ = "questions"

    id: Mapped[PrimaryKey]
    assessment_id: Mapped[UUID] = map_parent_key("assessments", index=True)
    index: Mapped[int]
    stem: Mapped[str]
    options: Mapped[list[str]]
    points: Mapped[int]


class AnswerKey(Base):
    """Apart from its question, so that a row policy can withhold it until submission."""

    __tablename__ = "answer_keys"

    question_id: Mapped[UUID] = map_parent_key("questions", primary_key=True)
    assessment_id: Mapped[UUID] = map_parent_key("assessments", index=True)
    correct_index: Mapped[int]
    explanation: Mapped[str]


class Attempt(Base):
    __tablename__ = "attempts"
    __table_args__ = (
        Index(
            "uq_attempts_in_progress",
            "user_id",
            "assessment_id",
            unique=True,
            postgresql_where=IN_PROGRESS,
        ),
        Index(None, "deadline_at", postgresql_where=IN_PROGRESS),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = map_parent_key("users", index=True)
    assessment_id: Mapped[UUID] = map_parent_key("assessments", index=True)
    state: Mapped[AttemptState]
    started_at: Mapped[datetime]
    deadline_at: Mapped[datetime | None]
    submitted_at: Mapped[datetime | None]
    # True when the grace period ended before any submission from the app was processed.
    is_closed_by_server: Mapped[bool] = mapped_column(default=False)
    # Of the answer set that was last saved.
    revision: Mapped[int] = mapped_column(default=0)
    score: Mapped[int | None]
    max_score: Mapped[int]


class AttemptAnswer(Base):
    __tablename__ = "attempt_answers"

    attempt_id: Mapped[UUID] = map_parent_key("attempts", primary_key=True)
    question_id: Mapped[UUID] = map_parent_key("questions", primary_key=True, index=True)
    chosen_index: Mapped[int | None]
    flagged: Mapped[bool]
