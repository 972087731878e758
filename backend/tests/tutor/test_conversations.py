from uuid import uuid4

import pytest

from chiron.progress.models import ActivityDay
from chiron.tutor.models import Conversation, Message
from tests.factories import create_course, list_records
from tests.tutor.chat import start_chat


async def test_repeated_id_returns_the_same_conversation(client, course):
    body = {"id": str(uuid4()), "courseId": str(course.id)}

    first_response = await client.post("/conversations", json=body)
    second_response = await client.post("/conversations", json=body)

    assert first_response.json()["courseTitle"] == course.title
    assert second_response.json() == first_response.json()


async def test_conversation_in_an_unenrolled_course_returns_404(client, institution):
    course = await create_course(institution)

    response = await client.post("/conversations", json={"courseId": str(course.id)})

    assert response.status_code == 404


async def test_list_omits_a_conversation_without_a_question(client, chat):
    assert (await client.get("/conversations")).json() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    ("question_text", "expected_title"),
    [("What is\n warfarin?", "What is warfarin?"), ("dose " * 50, "dose " * 15 + "dose…")],
)
async def test_title_comes_from_the_first_question(client, chat, question_text, expected_title):
    await chat.ask_question(question_text)
    await chat.ask_question("Tell me more")

    assert (await client.get(chat.path)).json()["title"] == expected_title


async def test_title_and_messages_are_normalized_for_search(chat, chat_server):
    chat_server.set_script("Πρωτεΐνη")

    await chat.ask_question("ΠΊΕΣΗΣ")

    [conversation] = await list_records(Conversation)
    message_texts = {message.normalized_text for message in await list_records(Message)}
    assert conversation.normalized_title == "πιεσησ"
    assert message_texts == {"πιεσησ", "πρωτεινη"}


async def test_conversations_are_paged_by_latest_question(client, chat):
    other_chat = await start_chat(client)
    await other_chat.ask_question()
    await chat.ask_question()

    first_page = (await client.get("/conversations", params={"limit": 1})).json()
    response = await client.get("/conversations", params={"cursor": first_page["nextCursor"]})

    assert [item["id"] for item in first_page["items"]] == [chat.id]
    assert [item["id"] for item in response.json()["items"]] == [other_chat.id]
    assert response.json()["nextCursor"] is None


async def test_list_filters_by_course(client, chat, course):
    await (await start_chat(client)).ask_question()
    await chat.ask_question()

    response = await client.get("/conversations", params={"courseId": str(course.id)})

    assert [item["id"] for item in response.json()["items"]] == [chat.id]


async def test_new_question_does_not_shift_the_next_message_page(client, chat):
    path = f"{chat.path}/messages"
    await chat.ask_question("First")
    await chat.ask_question("Second")
    cursor = (await client.get(path, params={"limit": 2})).json()["nextCursor"]
    await chat.ask_question("Third")

    response = await client.get(path, params={"cursor": cursor})

    assert [message["text"] for message in response.json()["items"]] == ["An answer.", "First"]


async def test_thread_keeps_its_order_when_the_clock_moves_back(chat, time_machine):
    await chat.ask_question("First")
    time_machine.move_to("2025-01-01T00:00:00+00:00")
    await chat.ask_question("Second")

    texts = [message["text"] for message in await chat.list_messages()]

    assert texts == ["An answer.", "Second", "An answer.", "First"]


@pytest.mark.parametrize("cursor", ["", "x", "1_2", f"0001-01-01T00:00:00+23:00_{'0' * 32}", "\0"])
async def test_malformed_cursor_returns_422(client, cursor):
    assert (await client.get("/conversations", params={"cursor": cursor})).status_code == 422


async def test_delete_removes_the_conversation_and_its_messages(client, chat, document):
    await chat.ask_question()

    await client.delete(chat.path)

    assert (await client.get(chat.path)).status_code == 404
    assert await list_records(Message) == []


@pytest.mark.parametrize("helpful", [True, False, None])
async def test_feedback_can_be_changed_or_cleared(client, chat, helpful):
    path = f"/messages/{(await chat.ask_question())['id']}/feedback"
    await client.post(path, json={"helpful": not helpful})

    await client.post(path, json={"helpful": helpful})

    answer, _ = await chat.list_messages()
    assert answer["helpful"] is helpful


async def test_feedback_on_a_question_returns_404(client, chat):
    path = f"/messages/{(await chat.ask_question())['replyToId']}/feedback"

    assert (await client.post(path, json={"helpful": True})).status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"text": "α" * 4000}, 200),
        ({"text": "α" * 4001}, 422),
        ({"text": "  "}, 422),
        ({"text": "a\0"}, 422),
        ({"style": "poem"}, 422),
        ({"slideId": uuid4(), "labId": uuid4()}, 422),
    ],
)
async def test_question_is_validated(chat, fields, expected_status):
    assert (await chat.post_question(**fields)).status_code == expected_status


async def test_question_counts_as_activity(chat):
    question_id = uuid4()

    await chat.ask_question(id=question_id)

    [activity_day] = await list_records(ActivityDay)
    assert activity_day.item_ids == [question_id]
