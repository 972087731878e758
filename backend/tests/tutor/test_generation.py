import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import httpx
import pytest
from pydantic import SecretStr

from chiron.core.clock import get_current_time
from chiron.core.database import get_engine
from chiron.realtime.events import publish_event
from chiron.tutor import drafting, generation, stopping
from chiron.tutor.models import QuestionUsage
from tests.factories import list_records
from tests.tutor.chat import list_cited_pages, start_chat
from tests.tutor.chat_server import Pause, encode_delta, encode_event

# Longer than MODEL_TIMEOUT_SECONDS.
LEASE_EXPIRY_DELAY = timedelta(seconds=91)


@pytest.fixture
async def killed_answer(start_paused_answer, time_machine):
    """An answer whose generation ended without storing anything, and whose lease has expired."""
    paused_answer = await start_paused_answer()
    [task] = generation.generation_tasks
    task.cancel()
    await asyncio.wait([task])
    time_machine.move_to(get_current_time() + LEASE_EXPIRY_DELAY)
    return paused_answer


@pytest.mark.parametrize(
    "steps",
    [
        ["<th", "ink>Hidden.</th", "ink>", "Visible."],
        ["Hidden.", "</think>\n\n", "Visible."],
        [encode_delta(reasoning_content="Hidden."), encode_delta(reasoning="Hidden."), "Visible."],
    ],
)
async def test_reasoning_is_not_stored(chat, chat_server, steps):
    chat_server.set_script(*steps)

    await chat.ask_question()

    answer, _ = await chat.list_messages()
    assert answer["text"] == "Visible."


@pytest.mark.parametrize(("reason", "expected"), [("stop", "complete"), ("length", "truncated")])
async def test_answer_reports_whether_it_was_cut_at_the_cap(chat, chat_server, reason, expected):
    chat_server.set_script("Text", finish_reason=reason)

    assert (await chat.ask_question())["finishReason"] == expected


async def test_output_is_capped_at_800_tokens(chat, chat_server):
    await chat.ask_question()

    assert chat_server.last_body["max_tokens"] == 800


async def test_api_key_is_sent_to_the_chat_server(chat, chat_server, override_settings):
    override_settings(chat_model_api_key=SecretStr("test-key"))

    await chat.ask_question()

    assert chat_server.requests[-1].headers["Authorization"] == "Bearer test-key"


@pytest.mark.parametrize(
    ("steps", "finish_reason"),
    [
        ([" "], "stop"),
        (["[1]"], "stop"),
        (["<think>Only reasoning"], "length"),
        (["Half an answer"], None),
        (["Half an answer", encode_event({"error": {"code": 500}})], "stop"),
        ([b"data: {malformed\n\n"], "stop"),
    ],
)
async def test_empty_or_broken_stream_fails(chat, chat_server, document, steps, finish_reason):
    chat_server.set_script(*steps, finish_reason=finish_reason)

    response = await chat.post_question()

    answer, _ = await chat.list_messages()
    assert (response.status_code, response.json()["code"]) == (503, "model_unavailable")
    assert (answer["status"], answer["text"]) == ("failed", "")


@pytest.mark.parametrize("override", [httpx.Response(400), httpx.ConnectError("Refused")])
async def test_chat_server_failure_returns_503(chat, chat_server, override):
    chat_server.override = override

    assert (await chat.post_question()).status_code == 503


async def test_embedding_server_failure_returns_503(chat, embedding_server):
    embedding_server.overrides[0] = httpx.Response(500)

    assert (await chat.post_question()).status_code == 503


async def test_model_timeout_returns_503(chat, chat_server, override_settings):
    override_settings(model_timeout_seconds=0)
    chat_server.set_script(Pause())

    assert (await chat.post_question()).status_code == 503


async def test_retry_replaces_the_failed_answer(chat, chat_server):
    question_id = uuid4()
    chat_server.set_script("")
    await chat.post_question(id=question_id)
    chat_server.set_script("Second try.")

    await chat.ask_question(id=question_id)

    answer, _ = await chat.list_messages()
    assert (answer["status"], answer["text"]) == ("done", "Second try.")


async def test_repeated_id_returns_202_while_pending(chat, start_paused_answer):
    paused_answer = await start_paused_answer()

    response = await chat.post_question(id=paused_answer.question_id)

    assert (response.status_code, response.json()["status"]) == (202, "sending")


async def test_parallel_requests_with_one_id_generate_once(chat, chat_server):
    question_id = uuid4()

    await asyncio.gather(*(chat.ask_question(id=question_id) for _ in range(5)))

    assert len(chat_server.requests) == 1


async def test_question_id_of_another_conversation_returns_409(client, chat):
    answer = await chat.ask_question()
    other_chat = await start_chat(client)

    assert (await other_chat.post_question(id=answer["replyToId"])).status_code == 409


async def test_resend_after_a_disconnect_gets_the_one_whole_answer(chat, start_paused_answer):
    paused_answer = await start_paused_answer()
    paused_answer.request.cancel()
    await paused_answer.finish_generation()

    answer = await chat.ask_question(id=paused_answer.question_id)

    assert answer["text"] == "First half. Second half."
    assert len(await chat.list_messages()) == 2
    assert len(await list_records(QuestionUsage)) == 1


async def test_killed_generation_reads_as_failed(chat, killed_answer):
    answer, _ = await chat.list_messages()

    assert answer["status"] == "failed"


async def test_killed_generation_can_be_retried(chat, killed_answer):
    assert (await chat.ask_question(id=killed_answer.question_id))["text"] == "A later answer."


async def test_killed_generation_is_not_counted(chat, killed_answer, override_settings):
    override_settings(questions_per_hour=1)

    assert (await chat.post_question()).status_code == 200


async def test_expired_generation_does_not_overwrite_its_retry(
    chat, start_paused_answer, time_machine
):
    paused_answer = await start_paused_answer()
    time_machine.move_to(get_current_time() + LEASE_EXPIRY_DELAY)
    await chat.ask_question(id=paused_answer.question_id)

    await paused_answer.finish_generation()

    answer, _ = await chat.list_messages()
    assert answer["text"] == "A later answer."


async def test_no_connection_is_held_during_the_model_call(start_paused_answer, monkeypatch):
    monkeypatch.setattr(stopping, "POLL_INTERVAL_SECONDS", None)

    await start_paused_answer()

    assert get_engine().pool.checkedout() == 0


async def test_progress_event_holds_the_cleaned_text_so_far(
    chat, user, document, start_paused_answer, receive_event
):
    paused_answer = await start_paused_answer(
        "<think>Hidden.</think>Vitamin K [2]. Then [", text="Which antidote?"
    )

    assert await receive_event() == {
        "recipient_id": user.id,
        "type": "answer.progress",
        "conversation_id": UUID(chat.id),
        "question_id": paused_answer.question_id,
        "text": "Vitamin K [1]. Then",
    }


async def test_stop_keeps_what_was_written(client, document, start_paused_answer):
    paused_answer = await start_paused_answer("It prevents clots [1]. It")

    await client.post(f"/messages/{paused_answer.question_id}/stop")

    answer = (await paused_answer.request).json()
    assert (answer["status"], answer["finishReason"]) == ("done", "stopped")
    assert (answer["text"], list_cited_pages(answer)) == ("It prevents clots [1]. It", [4])


async def test_stop_before_any_text_leaves_a_failed_answer(client, start_paused_answer):
    paused_answer = await start_paused_answer("<think>Hidden")

    await client.post(f"/messages/{paused_answer.question_id}/stop")

    answer = (await paused_answer.request).json()
    assert (answer["status"], answer["finishReason"], answer["text"]) == ("failed", "stopped", "")


async def test_stop_leaves_other_generations_running(client, start_paused_answer):
    running_answer = await start_paused_answer()
    stopped_answer = await start_paused_answer()

    await client.post(f"/messages/{stopped_answer.question_id}/stop")
    await stopped_answer.request
    await running_answer.finish_generation()

    assert (await running_answer.request).json()["finishReason"] == "complete"


async def test_event_in_flight_is_not_cancelled_when_the_answer_ends(
    start_paused_answer, monkeypatch
):
    published_texts = []

    async def publish_after_the_model_ends(*args, **fields):
        await asyncio.wait(stopping.answer_ids_by_task)
        await publish_event(*args, **fields)
        published_texts.append(fields["text"])

    monkeypatch.setattr(drafting, "publish_event", publish_after_the_model_ends)
    paused_answer = await start_paused_answer()

    await paused_answer.finish_generation()

    assert published_texts == ["First half."]
