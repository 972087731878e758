import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from chiron.core.clock import get_current_time
from chiron.tutor.models import QuestionUsage
from chiron.tutor.tasks import purge_question_usages
from tests.factories import list_records
from tests.tutor.chat import start_chat


@pytest.fixture
def limit_of_one(override_settings, time_machine):
    override_settings(questions_per_hour=1)
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)


async def test_31st_parallel_question_is_refused(client, chat):
    chats = [await start_chat(client) for _ in range(31)]

    responses = await asyncio.gather(*(chat.post_question() for chat in chats))

    assert Counter(response.status_code for response in responses) == {200: 30, 429: 1}


@pytest.mark.parametrize(("elapsed_seconds", "expected_minutes"), [(0, 60), (2910, 12), (3599, 1)])
async def test_refusal_gives_the_minutes_left(
    chat, limit_of_one, time_machine, elapsed_seconds, expected_minutes
):
    await chat.ask_question()
    time_machine.shift(elapsed_seconds)

    error = (await chat.post_question()).json()

    assert (error["code"], error["retryAfterMin"]) == ("rate_limited", expected_minutes)


async def test_question_stops_counting_after_an_hour(chat, limit_of_one, time_machine):
    await chat.ask_question()
    time_machine.shift(timedelta(hours=1))

    assert (await chat.post_question()).status_code == 200


async def test_refused_question_is_not_stored(chat, limit_of_one):
    await chat.ask_question()

    await chat.post_question()

    assert len(await chat.list_messages()) == 2


async def test_stored_answer_is_returned_at_the_limit(chat, limit_of_one):
    answer = await chat.ask_question()

    assert await chat.ask_question(id=answer["replyToId"]) == answer


async def test_failed_answer_is_not_counted(chat, chat_server, limit_of_one):
    chat_server.set_script("")
    await chat.post_question()
    chat_server.set_script("An answer.")

    assert (await chat.post_question()).status_code == 200


async def test_deleted_conversation_still_counts(client, chat, limit_of_one):
    await chat.ask_question()
    await client.delete(chat.path)

    assert (await (await start_chat(client)).post_question()).status_code == 429


async def test_conversation_deleted_in_mid_answer_still_counts(
    client, chat, limit_of_one, start_paused_answer, time_machine
):
    paused_answer = await start_paused_answer()
    await client.delete(chat.path)
    await paused_answer.request
    time_machine.shift(timedelta(minutes=30))

    assert (await (await start_chat(client)).post_question()).status_code == 429


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (61, 0)])
async def test_purge_keeps_only_the_last_hours_usages(
    chat, time_machine, elapsed_minutes, expected_count
):
    await chat.ask_question()
    time_machine.move_to(get_current_time() + timedelta(minutes=elapsed_minutes))

    await purge_question_usages()

    assert len(await list_records(QuestionUsage)) == expected_count
