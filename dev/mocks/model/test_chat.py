import json

import pytest
from httpx import ASGITransport, AsyncClient

from chiron.tutor.instructions import build_system_prompt
from dev.mocks.model.chat.answers import compose_answer
from dev.mocks.model.chat.phrases import PHRASES
from dev.mocks.model.chat.prompt import ChatMessage, parse_prompt
from dev.mocks.model.server import UNPACED_MODEL_NAME, app

WARFARIN = "Warfarin\nWarfarin prevents clots. The antidote is vitamin K. Check the INR."
HEPARIN = "Heparin\nThe antidote is protamine. Give this antidote slowly."
SLIDE = {"marker": "[0]", "type": "slide", "title": "Cuffs", "number": 3, "captions": "Wrap it."}
SCHEDULE = {
    "current_time": "Friday 2027-01-08 10:00",
    "labs": [{"title": "Injections", "due_at": "Sunday 2027-01-10 23:59"}],
    "assessments": [],
}


def ask_question(question, *texts, style="concise", locale="en", earlier_answer="", **material):
    sources = [
        {"marker": f"[{number}]", "document": "Drugs", "text": text}
        for number, text in enumerate(texts, start=1)
    ]
    contents_by_role = {
        "system": build_system_prompt(style=style, locale=locale, has_match=True),
        "assistant": earlier_answer,
        "user": json.dumps({"question": question, "sources": sources, **material}),
    }
    messages = [ChatMessage(role=role, content=text) for role, text in contents_by_role.items()]
    return compose_answer(parse_prompt(messages))


def test_steps_style_numbers_whole_sentences_of_the_matching_source():
    assert ask_question("What is warfarin?", HEPARIN, WARFARIN, style="steps").splitlines() == [
        "1. Warfarin prevents clots. [2]",
        "2. The antidote is vitamin K. [2]",
        "3. Check the INR. [2]",
    ]


def test_steps_style_quotes_every_step_of_a_procedure():
    source = "To inject heparin, use the abdomen.\n1. Pinch the skin.\n2. Wait.\nHeparin stings."

    assert ask_question("How do I inject heparin?", source, style="steps").splitlines() == [
        "1. To inject heparin, use the abdomen. [1]",
        "2. Pinch the skin. [1]",
        "3. Wait. [1]",
    ]


def test_steps_style_quotes_consecutive_sentences():
    source = "Find the radial pulse. Press. Count. Record. A radial pulse may be weak."

    assert ask_question("Radial pulse", source, style="steps").endswith("4. Record. [1]")


def test_answer_does_not_open_with_an_unrelated_sentence():
    assert ask_question("INR", WARFARIN) == "Check the INR. [1]"


@pytest.mark.parametrize("texts", [(WARFARIN, HEPARIN), (HEPARIN, WARFARIN)])
def test_carried_source_wins_a_tie(texts):
    answer = ask_question("And its antidote?", *texts, earlier_answer="An anticoagulant.")

    assert ("[1]" in answer, "[2]" in answer) == (True, False)


def test_tell_me_more_continues_in_the_carried_source():
    answer = ask_question("Tell me more", WARFARIN, earlier_answer="Warfarin prevents clots.")

    assert answer == "The antidote is vitamin K. [1] Check the INR. [1]"


@pytest.mark.parametrize("locale", ["el", "en"])
def test_unrelated_question_gets_the_stand_in_notice(locale):
    answer = ask_question("Capital of France?", WARFARIN, attachment=SLIDE, locale=locale)

    assert answer == PHRASES[locale]["no_match"]


@pytest.mark.parametrize(
    ("locale", "question", "expected_start"),
    [("en", "Explain this", "Slide 3"), ("el", "Εξήγησέ το", "Η διαφάνεια 3")],
)
def test_explain_this_references_the_slide(locale, question, expected_start):
    answer = ask_question(question, attachment=SLIDE, locale=locale)

    assert answer.startswith(expected_start)
    assert answer.endswith("Wrap it. [0]")


@pytest.mark.parametrize(
    ("locale", "question", "expected_date"),
    [
        ("en", "What is due this week?", "Sunday 10 Jan, 23:59"),
        ("el", "Τι προθεσμίες έχω αυτή την εβδομάδα;", "Κυριακή 10 Ιαν, 23:59"),
    ],
)
def test_deadline_question_is_answered_from_the_schedule(locale, question, expected_date):
    answer = ask_question(question, schedule=SCHEDULE, locale=locale)

    assert answer == f"{PHRASES[locale]['this_week']}\n\n- **Injections**: {expected_date}"


@pytest.mark.parametrize(("max_tokens", "expected_reason"), [(800, "stop"), (3, "length")])
async def test_stream_ends_with_its_finish_reason(max_tokens, expected_reason):
    messages = [{"role": "user", "content": "Hello"}]
    body = {"model": UNPACED_MODEL_NAME, "messages": messages, "max_tokens": max_tokens}

    async with AsyncClient(transport=ASGITransport(app), base_url="http://model.test") as client:
        response = await client.post("/v1/chat/completions", json=body)

    assert f'"finish_reason": "{expected_reason}"' in response.text
    assert response.text.endswith("data: [DONE]\n\n")
