from datetime import timedelta

import pytest

from chiron.assessments.models import AttemptAnswer
from chiron.core.clock import get_current_time
from chiron.tutor.models import Message
from tests.factories import insert_record, list_visible_records, update_record
from tests.tutor.factories import create_attempt, create_question, create_slides

EXPLANATION = "Higher doses cause bleeding."


@pytest.fixture
async def question(course):
    return await create_question(course)


@pytest.fixture
async def explained_answer(chat, chat_server, user, question):
    """An "Ask the tutor why" answer that quotes the explanation."""
    await create_attempt(user, question, "submitted")
    chat_server.set_script(EXPLANATION)
    return await chat.ask_question("Why?", questionId=question.id)


@pytest.mark.parametrize(
    ("time_limit_min", "state", "seconds_past_deadline", "expected_code"),
    [
        (2, "in_progress", -60, "attempt_in_progress"),
        (2, "in_progress", 29, "attempt_in_progress"),
        (2, "in_progress", 31, None),
        (2, "submitted", -60, None),
        (None, "in_progress", -60, None),
    ],
)
async def test_tutor_is_refused_only_during_a_timed_attempt(
    chat, course, user, time_machine, time_limit_min, state, seconds_past_deadline, expected_code
):
    deadline = get_current_time()
    question = await create_question(course, time_limit_min=time_limit_min)
    await create_attempt(user, question, state, deadline_at=deadline)
    time_machine.move_to(deadline + timedelta(seconds=seconds_past_deadline), tick=False)

    assert (await chat.post_question()).json().get("code") == expected_code


async def test_question_without_an_attempt_returns_404(chat, chat_server, question):
    response = await chat.post_question(questionId=question.id)

    assert (response.status_code, chat_server.requests) == (404, [])


@pytest.mark.parametrize("states", [["in_progress"], ["submitted", "in_progress"]])
async def test_question_is_refused_during_its_attempt(chat, chat_server, user, question, states):
    for state in states:
        await create_attempt(user, question, state)

    response = await chat.post_question(questionId=question.id)

    assert (response.json()["code"], chat_server.requests) == ("attempt_in_progress", [])


async def test_submitted_question_brings_its_answer_key(chat, chat_server, user, question):
    attempt = await create_attempt(user, question, "submitted")
    await insert_record(
        AttemptAnswer, attempt_id=attempt.id, question_id=question.id, chosen_index=0, flagged=False
    )

    await chat.ask_question(questionId=question.id)

    attachment = chat_server.last_user_message["attachment"]
    assert (attachment["student_answer"], attachment["correct_answer"]) == ("50 mg", "5 mg")
    assert attachment["explanation"] == EXPLANATION


async def test_question_context_refers_to_the_latest_attempt(chat, user, question):
    await create_attempt(user, question, "submitted")
    latest_attempt = await create_attempt(user, question, "submitted")

    answer = await chat.ask_question(questionId=question.id)

    assert answer["context"]["parentId"] == str(latest_attempt.id)


async def test_incorrect_option_does_not_verify_a_dose(chat, chat_server, user, question):
    await create_attempt(user, question, "submitted")
    chat_server.set_script("Give 5 mg, then 50 mg.")

    assert (await chat.ask_question(questionId=question.id))["unverifiedValues"] == ["50 mg"]


async def test_retake_withholds_the_turn_from_the_thread(chat, user, question, explained_answer):
    await create_attempt(user, question, "in_progress")

    assert await chat.list_messages() == []


async def test_retake_withholds_the_turn_from_sql(user, question, explained_answer):
    await create_attempt(user, question, "in_progress")

    assert await list_visible_records(Message, user) == []


async def test_retake_withholds_the_turn_from_the_export(client, user, question, explained_answer):
    await create_attempt(user, question, "in_progress")

    assert EXPLANATION not in (await client.get("/me/export")).raise_for_status().text


async def test_retake_withholds_the_turn_from_a_resend(chat, user, question, explained_answer):
    await create_attempt(user, question, "in_progress")

    assert (await chat.post_question(id=explained_answer["replyToId"])).status_code == 409


async def test_retake_withholds_the_turn_from_the_prompt(
    chat, chat_server, user, question, explained_answer
):
    await create_attempt(user, question, "in_progress")

    await chat.ask_question("Repeat that")

    assert EXPLANATION not in "".join(chat_server.last_contents)


async def test_retake_withholds_a_later_turn_that_saw_the_key_in_its_history(
    chat, course, user, question, explained_answer
):
    [slide] = await create_slides(course)
    await chat.ask_question("Repeat that", slideId=slide.id)

    await create_attempt(user, question, "in_progress")

    assert await chat.list_messages() == []


async def test_retake_begun_in_mid_answer_withholds_the_events_and_the_response(
    user, question, start_paused_answer, events
):
    await create_attempt(user, question, "submitted")
    paused_answer = await start_paused_answer("", EXPLANATION, questionId=question.id)
    await create_attempt(user, question, "in_progress")

    await paused_answer.finish_generation()

    assert events.empty()
    assert (await paused_answer.request).status_code == 404


async def test_turn_returns_when_the_retake_is_submitted(chat, user, question, explained_answer):
    retake = await create_attempt(user, question, "in_progress")

    await update_record(retake, state="submitted")

    assert explained_answer in await chat.list_messages()


async def test_attempt_at_another_assessment_withholds_nothing(
    chat, course, user, explained_answer
):
    await create_attempt(user, await create_question(course), "in_progress")

    assert explained_answer in await chat.list_messages()
