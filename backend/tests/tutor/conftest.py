import asyncio
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest

from chiron.tutor import drafting, generation
from tests.documents.embedding_server import EmbeddingServer
from tests.documents.factories import create_document
from tests.tutor.chat import start_chat
from tests.tutor.chat_server import ChatServer, Pause

TIMEOUT_SECONDS = 30


@pytest.fixture
def chat_server(monkeypatch):
    return ChatServer(monkeypatch)


@pytest.fixture
def embedding_server(monkeypatch, override_settings):
    """A chunk passes when it shares one word with the query."""
    override_settings(retrieval_min_similarity=0.05)
    return EmbeddingServer(monkeypatch)


@pytest.fixture
def events(monkeypatch):
    """A queue of the events that would have gone to Redis."""
    queue = asyncio.Queue()

    async def record_event(recipient_id, event_type, **fields):
        queue.put_nowait({"recipient_id": recipient_id, "type": event_type, **fields})

    monkeypatch.setattr(drafting, "publish_event", record_event)
    return queue


@pytest.fixture
def receive_event(events):
    return lambda: asyncio.wait_for(events.get(), TIMEOUT_SECONDS)


@pytest.fixture
async def chat(client, course, chat_server, embedding_server, events):
    return await start_chat(client, course)


@pytest.fixture
async def document(course):
    """Warfarin is on page 4. Heparin is on page 9, which is the closer match for "antidote"."""
    texts_by_page = {
        4: "Warfarin prevents blood clots. Antidote: vitamin K.",
        9: "Heparin treats thrombosis. Antidote: protamine.",
    }
    return await create_document(course, [texts_by_page.get(page) for page in range(1, 13)])


@dataclass
class PausedAnswer:
    question_id: UUID
    request: asyncio.Task
    pause: Pause

    async def finish_generation(self):
        self.pause.resumed.set()
        await asyncio.gather(self.request, *generation.generation_tasks, return_exceptions=True)


@pytest.fixture
async def start_paused_answer(chat, chat_server):
    """Post a question, and return once the model has written `first_text`."""
    paused_answers = []

    async def start_answer(first_text="First half. ", last_text="Second half.", **fields):
        question_id, pause = uuid4(), Pause()
        chat_server.set_script(first_text, pause, last_text)
        request = asyncio.create_task(chat.post_question(id=question_id, **fields))
        paused_answers.append(PausedAnswer(question_id, request, pause))
        await asyncio.wait_for(pause.reached.wait(), TIMEOUT_SECONDS)
        chat_server.set_script("A later answer.")
        return paused_answers[-1]

    yield start_answer
    for paused_answer in paused_answers:
        await paused_answer.finish_generation()
