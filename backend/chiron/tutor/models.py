from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chiron.accounts.models import ExplainStyle
from chiron.core.clock import get_current_time
from chiron.core.models import Base, CreationTime, PrimaryKey, map_parent_key

MessageRole = Literal["user", "assistant"]
MessageStatus = Literal["sending", "done", "failed"]
FinishReason = Literal["complete", "truncated", "stopped"]


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "updated_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = map_parent_key("users")
    course_id: Mapped[UUID | None] = mapped_column(ForeignKey("courses.id", ondelete="SET NULL"))
    # Empty until the first question.
    title: Mapped[str] = mapped_column(default="")
    normalized_title: Mapped[str] = mapped_column(default="")
    updated_at: Mapped[CreationTime]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "conversation_id", "created_at"),)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = map_parent_key("conversations")
    user_id: Mapped[UUID] = map_parent_key("users", index=True)
    # An answer's question.
    reply_to_id: Mapped[UUID | None] = map_parent_key("messages", unique=True)
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus]
    text: Mapped[str]
    normalized_text: Mapped[str]
    style: Mapped[ExplainStyle]
    # A MessageContext: the item attached to a question, or the item that an answer is based on.
    context: Mapped[dict[str, Any] | None]
    # The assessments whose answer keys the turn may quote. A row policy hides it during a retake.
    assessment_ids: Mapped[list[UUID]] = mapped_column(default=list, server_default="{}")
    grounded: Mapped[bool] = mapped_column(default=False)
    unverified_values: Mapped[list[str]] = mapped_column(default=list)
    finish_reason: Mapped[FinishReason | None]
    stop_requested: Mapped[bool] = mapped_column(default=False)
    helpful: Mapped[bool | None]
    # A generation owns a pending answer until this time. A retry takes a new lease.
    lease_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    citations: Mapped[list["Citation"]] = relationship(lazy="raise", order_by="Citation.number")

    @property
    def effective_status(self) -> MessageStatus:
        """A pending answer whose lease has expired lost its process, and reads as failed."""
        is_leased = self.lease_expires_at is not None and self.lease_expires_at > get_current_time()
        return "failed" if self.status == "sending" and not is_leased else self.status


class Citation(Base):
    __tablename__ = "citations"

    message_id: Mapped[UUID] = map_parent_key("messages", primary_key=True)
    # The n of the answer's [n] markers.
    number: Mapped[int] = mapped_column(primary_key=True)
    # No foreign keys: a citation outlives its document.
    document_id: Mapped[UUID]
    chunk_ids: Mapped[list[UUID]]
    document_title: Mapped[str]
    page: Mapped[int]
    snippet: Mapped[str]


class QuestionUsage(Base):
    """One question counted against the hourly limit. It outlives a deleted conversation."""

    __tablename__ = "question_usages"
    __table_args__ = (Index(None, "user_id", "asked_at"),)

    answer_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = map_parent_key("users")
    asked_at: Mapped[datetime]
    # The answer's lease while it is pending, so that a killed generation stops counting.
    expires_at: Mapped[datetime]
