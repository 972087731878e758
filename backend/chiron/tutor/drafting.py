"""Runs the model for a turn, publishes its progress, and ends early on Stop."""

import asyncio
from dataclasses import dataclass, field

from chiron.core.database import open_student_transaction
from chiron.core.errors import ModelUnavailableError
from chiron.core.settings import get_settings
from chiron.realtime.events import publish_event
from chiron.tutor.markers import renumber_markers
from chiron.tutor.model_client import stream_completion
from chiron.tutor.models import FinishReason, Message
from chiron.tutor.prompt import build_prompt
from chiron.tutor.reasoning import remove_reasoning
from chiron.tutor.sources import Source, retrieve_sources
from chiron.tutor.stopping import wait_until_done_or_stopped
from chiron.tutor.turns import Turn

PROGRESS_INTERVAL_SECONDS = 0.15


@dataclass
class Draft:
    """The model's unprocessed output so far, and the sources that its markers refer to."""

    output: str = ""
    sources: list[Source] = field(default_factory=list)
    # Stays "stopped" unless the model reaches the end of its output.
    finish_reason: FinishReason = "stopped"
    output_changed: asyncio.Event = field(default_factory=asyncio.Event)

    def append_text(self, text: str) -> None:
        self.output += text
        self.output_changed.set()


async def generate_draft(turn: Turn) -> Draft:
    draft = Draft()
    model_task = asyncio.create_task(_run_model(turn, draft))
    progress_task = asyncio.create_task(_publish_progress(turn, draft, model_task))
    try:
        await wait_until_done_or_stopped(model_task, answer_id=turn.answer_id)
    finally:
        model_task.cancel()
        await asyncio.gather(model_task, progress_task, return_exceptions=True)
    return draft


async def _run_model(turn: Turn, draft: Draft) -> None:
    try:
        async with asyncio.timeout(get_settings().model_timeout_seconds):
            retrieval = await retrieve_sources(turn)
            draft.sources = retrieval.sources
            prompt = build_prompt(turn, retrieval=retrieval)
            draft.finish_reason = await stream_completion(prompt, handle_text=draft.append_text)
    except TimeoutError as error:
        raise ModelUnavailableError("The answer exceeded MODEL_TIMEOUT_SECONDS.") from error


async def _publish_progress(turn: Turn, draft: Draft, model_task: asyncio.Task[None]) -> None:
    """Publish until `model_task` ends. Do not cancel this: redis-py can swallow a cancellation."""
    model_task.add_done_callback(lambda _: draft.output_changed.set())
    published_text = ""
    while not model_task.done():
        await draft.output_changed.wait()
        draft.output_changed.clear()
        source_numbers = range(1, len(draft.sources) + 1)
        text = renumber_markers(remove_reasoning(draft.output), valid_numbers=source_numbers).text
        if text == published_text:
            continue
        if await _is_withheld(turn):
            return
        await publish_event(
            turn.student.id,
            "answer.progress",
            conversation_id=turn.question.conversation_id,
            question_id=turn.question.id,
            text=text,
        )
        published_text = text
        await asyncio.wait([model_task], timeout=PROGRESS_INTERVAL_SECONDS)


async def _is_withheld(turn: Turn) -> bool:
    """Return whether a retake that began during the generation hides the answer."""
    if not turn.question.assessment_ids:
        return False
    async with open_student_transaction(turn.student.id) as session:
        return await session.get(Message, turn.answer_id) is None
