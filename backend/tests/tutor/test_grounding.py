import pytest

from chiron.tutor.instructions import GENERAL_KNOWLEDGE_INSTRUCTION, SOURCES_ONLY_INSTRUCTION
from tests.documents.factories import create_chunk, create_document
from tests.factories import create_course, create_user, update_record
from tests.tutor.chat import list_cited_pages, start_chat


async def test_citation_names_the_page_and_the_supporting_sentence(chat, chat_server, document):
    chat_server.set_script("Warfarin thins the blood. Vitamin K is its antidote. [1]")

    answer = await chat.ask_question()

    assert answer["grounded"] is True
    assert answer["citations"] == [
        {
            "documentId": str(document.id),
            "documentTitle": document.title,
            "page": 4,
            "snippet": "Antidote: vitamin K.",
        }
    ]


async def test_repeated_and_unknown_markers_leave_one_citation(chat, chat_server, course):
    await create_document(course, ["Warfarin prevents clots."] * 8)
    chat_server.set_script("One [2]. Two [2]. Three [9].")

    answer = await chat.ask_question()

    assert len(chat_server.last_user_message["sources"]) == 6
    assert answer["text"] == "One [1]. Two [1]. Three."
    assert list_cited_pages(answer) == [2]


@pytest.mark.parametrize("output", ["No marker.", "No marker [9]."])
async def test_answer_without_a_valid_marker_is_not_grounded(chat, chat_server, document, output):
    chat_server.set_script(output)

    answer = await chat.ask_question()

    assert (answer["text"], answer["grounded"], answer["citations"]) == ("No marker.", False, [])


async def test_page_beyond_the_document_is_not_cited(chat, document):
    await update_record(document, page_count=3)

    assert (await chat.ask_question())["citations"] == []


async def test_chunks_of_one_page_form_one_source_in_reading_order(chat, chat_server, course):
    document = await create_document(course, ["Warfarin prevents blood clots."])
    await create_chunk(document, "Monitor warfarin.", index=1)

    await chat.ask_question()

    [source] = chat_server.last_user_message["sources"]
    assert source["text"] == "Warfarin prevents blood clots.\nMonitor warfarin."


@pytest.mark.parametrize(("has_course", "expected_pages"), [(True, []), (False, [1])])
async def test_conversations_course_selects_the_documents(
    chat, create_student_client, institution, course, has_course, expected_pages
):
    other_course = await create_course(institution)
    await create_document(other_course)
    client = create_student_client(await create_user(institution, [course, other_course]))
    new_chat = await start_chat(client, course if has_course else None)

    assert list_cited_pages(await new_chat.ask_question()) == expected_pages


async def test_matching_chunk_restricts_the_model_to_the_sources(chat, chat_server, document):
    await chat.ask_question()

    assert SOURCES_ONLY_INSTRUCTION in chat_server.last_system_prompt


@pytest.mark.parametrize(
    ("earlier_drug", "latest_drug", "expected_page"),
    [("heparin", "warfarin", 4), ("warfarin", "heparin", 9)],
)
async def test_follow_up_gets_the_last_cited_page_as_its_first_source(
    chat, chat_server, document, earlier_drug, latest_drug, expected_page
):
    await chat.ask_question(f"What is {earlier_drug} for?")
    chat_server.set_script("From the new page, not the carried one. [2]")
    await chat.ask_question(f"What is {latest_drug} for?")
    chat_server.set_script("From the first source. [1]")

    answer = await chat.ask_question("And its antidote?")

    assert list_cited_pages(answer) == [expected_page]


async def test_tell_me_more_keeps_the_last_sources(chat, document):
    await chat.ask_question("What is heparin for?")

    assert list_cited_pages(await chat.ask_question("Tell me more")) == [9]


async def test_unrelated_follow_up_is_answered_from_general_knowledge(chat, chat_server, document):
    await chat.ask_question()
    chat_server.set_script("Paris.")

    answer = await chat.ask_question("What is the capital of France?")

    assert GENERAL_KNOWLEDGE_INSTRUCTION in chat_server.last_system_prompt
    assert (answer["grounded"], answer["citations"]) == (False, [])


async def test_answer_stays_readable_after_its_document_is_deleted(chat, admin_client, document):
    answer = await chat.ask_question()

    (await admin_client.delete(f"/admin/documents/{document.id}")).raise_for_status()

    assert answer in await chat.list_messages()


async def test_deleted_document_is_not_carried_to_a_follow_up(chat, admin_client, document):
    await chat.ask_question()
    await admin_client.delete(f"/admin/documents/{document.id}")

    assert (await chat.ask_question("Tell me more"))["citations"] == []


async def test_dose_check_reads_each_text_in_its_own_language(chat, chat_server, course):
    await create_document(course, ["Η δόση warfarin είναι 0,5 mg και της ηπαρίνης 5.000 IU."])
    chat_server.set_script("Give 0.5 mg and 5,000 IU, never 5 mg, 0.5 mcg or 5 IU. [1]")

    assert (await chat.ask_question())["unverifiedValues"] == ["5 mg", "0.5 mcg", "5 IU"]


async def test_dose_check_reads_the_whole_cited_page(chat, chat_server, document):
    await create_chunk(document, "Start with 5 mg.", page=4, index=1)
    chat_server.set_script("Give 5 mg. [1]")

    assert (await chat.ask_question())["unverifiedValues"] == []


async def test_dose_check_ignores_an_uncited_source(chat, chat_server, course):
    await create_document(course, ["Warfarin.", "Start warfarin with 5 mg."])
    chat_server.set_script("Give 5 mg. [1]")

    assert (await chat.ask_question())["unverifiedValues"] == ["5 mg"]


async def test_dose_check_ignores_the_students_question(chat, chat_server, document):
    chat_server.set_script("Yes, 50 mg. [1]")

    assert (await chat.ask_question("Is warfarin 50 mg?"))["unverifiedValues"] == ["50 mg"]


async def test_dose_check_skips_a_general_knowledge_answer(chat, chat_server):
    chat_server.set_script("Give 5 mg.")

    assert (await chat.ask_question())["unverifiedValues"] == []
