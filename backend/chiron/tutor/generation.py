"""Answers a question in two write transactions, holding no connection during a model call."""

import asyncio
import logging
from uuid import UUID

from chiron.auth.dependencies import Caller
from chiron.core.database import open_student_transaction
from chiron.core.errors import NotFoundError
from chiron.core.logs import describe_exception
from chiron.tutor.answers import store_answer, store_failure
from chiron.tutor.drafting import generate_draft
from chiron.tutor.models import Message
from chiron.tutor.schemas import MessageRequest
from chiron.tutor.turns import Turn, begin_turn

logger = logging.getLogger(__name__)

# The event loop keeps only weak references to tasks.
generation_tasks: set[asyncio.Task[Message]] = set()


async def answer_question(
    caller: Caller, *, conversation_id: UUID, request: MessageRequest
) -> Message:
    """Return the answer. It is still pending only if an earlier request is generating it."""
    async with caller.open_transaction() as (session, student):
        turn_or_answer = await begin_turn(
            session, student=student, conversation_id=conversation_id, request=request
        )
    if isinstance(turn_or_answer, Message):
        return turn_or_answer

    task = asyncio.create_task(_generate_answer(turn_or_answer))
    generation_tasks.add(task)
    task.add_done_callback(generation_tasks.discard)
    # The generation continues if the request is cancelled.
    return await asyncio.shield(task)


async def _generate_answer(turn: Turn) -> Message:
    try:
        draft = await generate_draft(turn)
        async with open_student_transaction(turn.student.id) as session:
            answer = await store_answer(session, turn=turn, draft=draft)
    except Exception as error:
        logger.warning("Answer %s failed: %s", turn.answer_id, describe_exception(error))
        async with open_student_transaction(turn.student.id) as session:
            await store_failure(session, turn=turn)
        raise
    if answer is None:
        raise NotFoundError(f"Answer {turn.answer_id} was deleted, withheld or retried.")
    return answer
