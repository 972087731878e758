"""What a question inherits from the earlier turns of its conversation."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from chiron.tutor.models import Message
from chiron.tutor.schemas import MessageContext

MAX_EXCHANGE_COUNT = 5

QuestionMessage = aliased(Message)


@dataclass(frozen=True)
class Exchange:
    question_text: str
    answer_text: str


@dataclass(frozen=True)
class History:
    # Answered questions, the latest first.
    exchanges: list[Exchange] = field(default_factory=list)
    # The chunks that the latest answer cited.
    cited_chunk_ids: list[UUID] = field(default_factory=list)
    # The item that the student attached last.
    context: MessageContext | None = None
    # The assessments whose answer keys `exchanges` may quote.
    assessment_ids: set[UUID] = field(default_factory=set)


async def load_history(session: AsyncSession, *, question: Message) -> History:
    is_earlier = (Message.conversation_id == question.conversation_id) & (
        Message.created_at < question.created_at
    )
    result = await session.execute(
        select(QuestionMessage.text, Message)
        .join_from(Message, QuestionMessage, QuestionMessage.id == Message.reply_to_id)
        .where(is_earlier, Message.status == "done")
        .options(joinedload(Message.citations))
        .order_by(Message.created_at.desc())
        .limit(MAX_EXCHANGE_COUNT)
    )
    rows = result.unique().all()
    answers = [answer for _, answer in rows]
    latest_citations = answers[0].citations if answers else []
    return History(
        exchanges=[Exchange(question_text, answer.text) for question_text, answer in rows],
        cited_chunk_ids=[
            chunk_id for citation in latest_citations for chunk_id in citation.chunk_ids
        ],
        context=await _find_latest_context(session, is_earlier),
        assessment_ids={
            assessment_id for answer in answers for assessment_id in answer.assessment_ids
        },
    )


async def _find_latest_context(
    session: AsyncSession, is_earlier: ColumnElement[bool]
) -> MessageContext | None:
    context = await session.scalar(
        select(Message.context)
        .where(is_earlier, Message.role == "user", Message.context.is_not(None))
        .order_by(Message.created_at.desc())
        .limit(1)
    )
    return MessageContext.model_validate(context) if context else None
