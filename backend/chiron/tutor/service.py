"""Conversations and their stored messages. generation.py answers questions."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from chiron.core.database import get_record
from chiron.core.errors import NotFoundError
from chiron.courses.models import Course
from chiron.tutor.models import Conversation, Message
from chiron.tutor.pagination import fetch_page
from chiron.tutor.schemas import (
    ConversationPage,
    ConversationRequest,
    ConversationResponse,
    MessagePage,
    MessageResponse,
)

SELECT_CONVERSATIONS = select(
    Conversation.id,
    Conversation.course_id,
    Course.title.label("course_title"),
    Conversation.title,
    Conversation.updated_at,
).outerjoin_from(Conversation, Course)


async def start_conversation(
    session: AsyncSession, *, user_id: UUID, request: ConversationRequest
) -> ConversationResponse:
    """Create the conversation, or return the student's existing one with `request.id`."""
    if request.course_id is not None:
        await get_record(session, Course, request.course_id)
    await session.execute(
        insert(Conversation)
        .values(id=request.id, user_id=user_id, course_id=request.course_id)
        .on_conflict_do_nothing()
    )
    return await load_conversation(session, conversation_id=request.id)


async def load_conversation(
    session: AsyncSession, *, conversation_id: UUID
) -> ConversationResponse:
    result = await session.execute(SELECT_CONVERSATIONS.where(Conversation.id == conversation_id))
    row = result.first()
    if row is None:
        raise NotFoundError(f"Conversation {conversation_id} was not found.")
    return ConversationResponse.model_validate(row)


async def list_conversations(
    session: AsyncSession, *, course_id: UUID | None, cursor: str | None, limit: int
) -> ConversationPage:
    statement = SELECT_CONVERSATIONS.where(
        exists().where(Message.conversation_id == Conversation.id)
    )
    if course_id is not None:
        statement = statement.where(Conversation.course_id == course_id)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        sort_columns=(Conversation.updated_at, Conversation.id),
        cursor=cursor,
        limit=limit,
    )
    items = [ConversationResponse.model_validate(row) for row in rows]
    return ConversationPage(items=items, next_cursor=next_cursor)


async def delete_conversation(session: AsyncSession, *, conversation_id: UUID) -> None:
    await session.delete(await get_record(session, Conversation, conversation_id))


async def list_messages(
    session: AsyncSession, *, conversation_id: UUID, cursor: str | None, limit: int
) -> MessagePage:
    rows, next_cursor = await fetch_page(
        session,
        select(Message)
        .where(Message.conversation_id == conversation_id)
        .options(joinedload(Message.citations)),
        sort_columns=(Message.created_at, Message.id),
        cursor=cursor,
        limit=limit,
    )
    if not rows:
        # An empty conversation is 200, and a hidden one is 404.
        await get_record(session, Conversation, conversation_id)
    items = [MessageResponse.model_validate(row.Message) for row in rows]
    return MessagePage(items=items, next_cursor=next_cursor)


async def request_stop(session: AsyncSession, *, question_id: UUID) -> None:
    await _update_answer(session, Message.reply_to_id == question_id, stop_requested=True)


async def save_feedback(session: AsyncSession, *, answer_id: UUID, helpful: bool | None) -> None:
    await _update_answer(session, Message.id == answer_id, helpful=helpful)


async def _update_answer(
    session: AsyncSession, condition: ColumnElement[bool], **values: object
) -> None:
    answer_id = await session.scalar(
        update(Message)
        .where(Message.role == "assistant", condition)
        .values(**values)
        .returning(Message.id)
    )
    if answer_id is None:
        raise NotFoundError("The answer was not found.")
