from uuid import uuid4

import pytest

from chiron.courses.models import Enrolment
from chiron.tutor.instructions import GENERAL_KNOWLEDGE_INSTRUCTION
from tests.factories import create_course, insert_record, update_record
from tests.labs.factories import create_lab
from tests.tutor.chat import list_cited_pages, start_chat
from tests.tutor.factories import create_slides


@pytest.fixture
async def slide(course):
    *_, third_slide = await create_slides(course, ["One.", "Two.", "Give heparin 5,000 IU."])
    return third_slide


async def test_slide_is_the_context_of_the_question_and_its_answer(chat, slide):
    expected_context = {
        "type": "slide",
        "id": str(slide.id),
        "title": "Vital signs",
        "parentId": str(slide.lesson_id),
        "number": 3,
        "imageKey": slide.image_key,
    }

    await chat.ask_question("Explain this", slideId=slide.id)

    assert [message["context"] for message in await chat.list_messages()] == [expected_context] * 2


async def test_title_names_the_attached_item(client, chat, slide):
    await chat.ask_question("Explain this", slideId=slide.id)

    assert (await client.get(chat.path)).json()["title"] == "Explain this · Vital signs"


async def test_captions_join_the_retrieval(chat, slide, document):
    assert list_cited_pages(await chat.ask_question("Explain this", slideId=slide.id)) == [9]


async def test_captions_join_the_dose_check(chat, chat_server, slide):
    chat_server.set_script("Give 5000 units, not 500 units.")

    answer = await chat.ask_question("Explain this", slideId=slide.id)

    assert answer["unverifiedValues"] == ["500 units"]


async def test_slide_stays_in_the_prompt_of_a_follow_up(chat, chat_server, slide):
    await chat.ask_question("Explain this", slideId=slide.id)

    await chat.ask_question("Tell me more")

    assert chat_server.last_user_message["attachment"] == {
        "marker": "[0]",
        "type": "slide",
        "title": "Vital signs",
        "number": 3,
        "captions": slide.captions,
    }


@pytest.mark.parametrize(("output", "is_based_on_slide"), [("Yes [0].", True), ("Yes.", False)])
async def test_follow_up_is_based_on_the_slide_only_if_it_cites_it(
    chat, chat_server, slide, output, is_based_on_slide
):
    await chat.ask_question("Explain this", slideId=slide.id)
    chat_server.set_script(output)

    answer = await chat.ask_question("Really?")

    assert (answer["text"], answer["context"] is not None) == ("Yes.", is_based_on_slide)


async def test_inherited_slide_leaves_general_knowledge_available(
    chat, chat_server, slide, document
):
    await chat.ask_question("Explain this", slideId=slide.id)

    await chat.ask_question("What is the capital of France?")

    assert GENERAL_KNOWLEDGE_INSTRUCTION in chat_server.last_system_prompt


async def test_retry_keeps_the_stored_slide(chat, chat_server, slide):
    question_id = uuid4()
    chat_server.set_script("")
    await chat.post_question(id=question_id, slideId=slide.id)
    chat_server.set_script("Second try.")

    assert (await chat.ask_question(id=question_id))["context"]["id"] == str(slide.id)


async def test_slide_of_another_enrolled_course_returns_404(chat, institution, user):
    other_course = await create_course(institution)
    await insert_record(Enrolment, user_id=user.id, course_id=other_course.id)
    [slide] = await create_slides(other_course)

    assert (await chat.post_question(slideId=slide.id)).status_code == 404
    assert await chat.list_messages() == []


async def test_slide_of_an_unenrolled_course_returns_404(client, chat, institution):
    [slide] = await create_slides(await create_course(institution))
    all_courses_chat = await start_chat(client)

    assert (await all_courses_chat.post_question(slideId=slide.id)).status_code == 404


async def test_slide_of_a_draft_lesson_returns_404(chat, course):
    [slide] = await create_slides(course, status="draft")

    assert (await chat.post_question(slideId=slide.id)).status_code == 404


async def test_lesson_brings_the_captions_of_every_slide(chat, chat_server, slide):
    await chat.ask_question(lessonId=slide.lesson_id)

    attachment = chat_server.last_user_message["attachment"]
    assert attachment["captions"] == "One.\n\nTwo.\n\nGive heparin 5,000 IU."


async def test_lab_brings_its_briefing(chat, chat_server, course):
    lab = await create_lab(course, items=[("Prepare", "Rest."), ("Measure", "Inflate.")])

    await chat.ask_question(labId=lab.id)

    attachment = chat_server.last_user_message["attachment"]
    assert attachment["briefing"] == "# Prepare\nRest.\n\n# Measure\nInflate."


async def test_follow_up_omits_a_lab_that_was_hidden(chat, chat_server, course):
    lab = await create_lab(course)
    await chat.ask_question(labId=lab.id)
    await update_record(lab, status="hidden")

    await chat.ask_question("Tell me more")

    assert chat_server.last_user_message["attachment"] is None
