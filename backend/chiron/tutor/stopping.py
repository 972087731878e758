"""Cancels the model call of an answer that was stopped or deleted, through any API process."""

import asyncio
from contextlib import suppress
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from chiron.core.database import TRANSIENT_DATABASE_ERRORS, open_system_transaction
from chiron.tutor.models import Message

POLL_INTERVAL_SECONDS = 0.25

SELECT_RUNNING_IDS = select(Message.id).where(
    Message.id == any_(bindparam("answer_ids", type_=ARRAY(Uuid))), ~Message.stop_requested
)

answer_ids_by_task: dict[asyncio.Task[None], UUID] = {}


async def wait_until_done_or_stopped(model_task: asyncio.Task[None], *, answer_id: UUID) -> None:
    """Wait for `model_task` and raise its exception. Stop cancels it, which raises nothing."""
    answer_ids_by_task[model_task] = answer_id
    try:
        while not model_task.done():
            await asyncio.wait([model_task], timeout=POLL_INTERVAL_SECONDS)
            # The oldest generation polls for all, so the query rate does not grow with their count.
            is_oldest = model_task is next(iter(answer_ids_by_task))
            if is_oldest and not model_task.done():
                with suppress(*TRANSIENT_DATABASE_ERRORS):
                    await _cancel_stopped_tasks()
    finally:
        del answer_ids_by_task[model_task]
    if not model_task.cancelled():
        await model_task


async def _cancel_stopped_tasks() -> None:
    # A generation that starts during the query must not be mistaken for a deleted one.
    polled_ids_by_task = answer_ids_by_task.copy()
    parameters = {"answer_ids": list(polled_ids_by_task.values())}
    async with open_system_transaction() as session:
        running_ids = set(await session.scalars(SELECT_RUNNING_IDS, parameters))
    for task, answer_id in polled_ids_by_task.items():
        if answer_id not in running_ids:
            task.cancel()
