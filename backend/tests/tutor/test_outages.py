import asyncio

from sqlalchemy.exc import OperationalError

from chiron.realtime.events import publish_event
from chiron.tutor import drafting, stopping


async def test_question_is_answered_without_redis(chat, monkeypatch, redis_outage):
    monkeypatch.setattr(drafting, "publish_event", publish_event)

    assert (await chat.ask_question())["status"] == "done"


async def test_answer_survives_a_database_outage_in_mid_stream(start_paused_answer, monkeypatch):
    poll_failed = asyncio.Event()

    def refuse_transaction():
        poll_failed.set()
        raise OperationalError(None, None, ConnectionRefusedError())

    monkeypatch.setattr(stopping, "open_system_transaction", refuse_transaction)
    paused_answer = await start_paused_answer()
    await asyncio.wait_for(poll_failed.wait(), 30)

    await paused_answer.finish_generation()

    assert paused_answer.request.result().json()["text"] == "First half. Second half."
