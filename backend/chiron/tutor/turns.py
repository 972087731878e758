"""A question's first transaction, which stores it with a pending answer."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from chiron.accounts.models import User
from chiron.accounts.student import Student
from chiron.core.clock import get_current_time
from chiron.core.errors import ConflictError, NotFoundError
from chiron.core.settings import get_settings
from chiron.core.text import normalize_text
from chiron.progress.activity import record_activity
from chiron.tutor.attachments import Attachment, load_attachment
from chiron.tutor.attempt_guard import AttemptInProgressError, require_no_timed_attempt
from chiron.tutor.budget import truncate_text
from chiron.tutor.history import History, load_history
from chiron.tutor.models import Conversation, Message
from chiron.tutor.rate_limit import reserve_question
from chiron.tutor.schedule import Schedule, load_schedule
from chiron.tutor.schemas import MessageContext, MessageRequest

MAX_TITLE_LENGTH = 80

LOCK_CONVERSATION = (
    select(Conversation)
    .join(User)
    .where(Conversation.id == bindparam("conversation_id"))
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class Turn:
    """A question whose answer is pending, with what its generation needs."""

    student: Student
    course_id: UUID | None
    question: Message
    answer_id: UUID
    lease_expires_at: datetime
    history: History
    schedule: Schedule
    # The question's own attachment, or else the one that it inherits.
    attachment: Attachment | None

    @property
    def has_own_attachment(self) -> bool:
        return self.question.context is not None


async def begin_turn(
    session: AsyncSession, *, student: Student, conversation_id: UUID, request: MessageRequest
) -> Turn | Message:
    """Return a turn to generate, or the done or pending answer of a repeated `request.id`."""
    conversation = await _lock_conversation(session, conversation_id)
    stored_messages = await _find_messages(session, conversation, request.id)
    if stored_messages:
        question, answer = stored_messages
        if answer.effective_status != "failed":
            return answer
    else:
        question, answer = _build_messages(student, conversation, request)

    await require_no_timed_attempt(session)
    lease_expires_at = get_current_time() + timedelta(seconds=get_settings().model_timeout_seconds)
    await reserve_question(
        session, user_id=student.id, answer_id=answer.id, lease_expires_at=lease_expires_at
    )

    history = await load_history(session, question=question) if conversation.title else History()
    attachment: Attachment | None
    if request.list_context_keys() and not stored_messages:
        attachment = await _load_requested_attachment(session, conversation, request)
        question.context = attachment.context.model_dump(mode="json")
    else:
        attachment = await _reload_attachment(session, conversation, question, history)

    question.assessment_ids = answer.assessment_ids = _list_assessment_ids(history, attachment)
    answer.status = "sending"
    answer.lease_expires_at = lease_expires_at
    answer.stop_requested = False
    answer.finish_reason = None
    conversation.title = conversation.title or _build_title(question.text, attachment)
    conversation.normalized_title = normalize_text(conversation.title)
    conversation.updated_at = max(conversation.updated_at, answer.created_at)
    session.add_all([question, answer])
    await record_activity(session, student=student, item_id=question.id)
    schedule = await load_schedule(
        session, course_id=conversation.course_id, time_zone=student.time_zone
    )
    return Turn(
        student=student,
        course_id=conversation.course_id,
        question=question,
        answer_id=answer.id,
        lease_expires_at=lease_expires_at,
        history=history,
        schedule=schedule,
        attachment=attachment,
    )


async def _lock_conversation(session: AsyncSession, conversation_id: UUID) -> Conversation:
    """Lock the conversation and its user, which serializes a student's questions."""
    conversation = await session.scalar(LOCK_CONVERSATION, {"conversation_id": conversation_id})
    if conversation is None:
        raise NotFoundError(f"Conversation {conversation_id} was not found.")
    return conversation


async def _find_messages(
    session: AsyncSession, conversation: Conversation, question_id: UUID
) -> tuple[Message, Message] | None:
    question = await session.get(Message, question_id)
    if question is None:
        return None
    answer = await session.scalar(
        select(Message)
        .where(Message.reply_to_id == question_id, Message.conversation_id == conversation.id)
        .options(selectinload(Message.citations))
        .with_for_update()
    )
    if answer is None:
        raise ConflictError(f"id {question_id} is not a question of this conversation.")
    return question, answer


def _build_messages(
    student: Student, conversation: Conversation, request: MessageRequest
) -> tuple[Message, Message]:
    # created_at orders the thread, so it must increase even if two servers' clocks differ.
    asked_at = max(get_current_time(), conversation.updated_at + datetime.resolution)
    shared_columns = {
        "conversation_id": conversation.id,
        "user_id": student.id,
        "style": request.style or student.user.explain_style,
    }
    question = Message(
        id=request.id,
        role="user",
        status="done",
        text=request.text,
        normalized_text=normalize_text(request.text),
        created_at=asked_at,
        **shared_columns,
    )
    answer = Message(
        id=uuid4(),
        role="assistant",
        reply_to_id=question.id,
        text="",
        normalized_text="",
        created_at=asked_at + datetime.resolution,
        **shared_columns,
    )
    return question, answer


async def _load_requested_attachment(
    session: AsyncSession, conversation: Conversation, request: MessageRequest
) -> Attachment:
    [(context_type, item_id)] = request.list_context_keys()
    return await load_attachment(
        session, context_type=context_type, item_id=item_id, course_id=conversation.course_id
    )


async def _reload_attachment(
    session: AsyncSession, conversation: Conversation, question: Message, history: History
) -> Attachment | None:
    """Load the item that was attached earlier. One that is no longer available is left out."""
    context = MessageContext(**question.context) if question.context else history.context
    if context is None:
        return None
    try:
        return await load_attachment(
            session, context_type=context.type, item_id=context.id, course_id=conversation.course_id
        )
    except (NotFoundError, AttemptInProgressError):
        return None


def _list_assessment_ids(history: History, attachment: Attachment | None) -> list[UUID]:
    if attachment and attachment.assessment_id:
        return list(history.assessment_ids | {attachment.assessment_id})
    return list(history.assessment_ids)


def _build_title(question_text: str, attachment: Attachment | None) -> str:
    title = " ".join(question_text.split())
    # "Explain this" alone would not distinguish conversations in the list.
    if attachment and attachment.context.title not in title:
        title = f"{title} · {attachment.context.title}"
    return truncate_text(title, MAX_TITLE_LENGTH)
