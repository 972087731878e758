import pytest
from sqlalchemy import delete, insert, update
from sqlalchemy.exc import ProgrammingError

from chiron.core.database import open_student_transaction
from chiron.tutor.models import Citation, Conversation, Message, QuestionUsage
from tests.factories import create_user, list_visible_records
from tests.tutor.chat import start_chat


@pytest.fixture
async def answer(chat, document):
    return await chat.ask_question()


@pytest.fixture
async def other_user(institution, course):
    return await create_user(institution, courses=[course])


@pytest.fixture
def other_client(create_student_client, other_user):
    return create_student_client(other_user)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/conversations/{conversationId}", None),
        ("DELETE", "/conversations/{conversationId}", None),
        ("GET", "/conversations/{conversationId}/messages", None),
        ("POST", "/conversations/{conversationId}/messages", {"text": "Tell me more"}),
        ("POST", "/messages/{id}/feedback", {"helpful": True}),
        ("POST", "/messages/{replyToId}/stop", None),
    ],
)
async def test_other_students_conversation_returns_404(other_client, answer, method, path, body):
    response = await other_client.request(method, path.format(**answer), json=body)

    assert response.status_code == 404


async def test_list_omits_other_students_conversations(other_client, answer):
    assert (await other_client.get("/conversations")).json()["items"] == []


async def test_reusing_other_students_conversation_id_returns_404(other_client, chat):
    assert (await other_client.post("/conversations", json={"id": chat.id})).status_code == 404


async def test_reusing_other_students_question_id_returns_409(other_client, answer):
    other_chat = await start_chat(other_client)

    assert (await other_chat.post_question(id=answer["replyToId"])).status_code == 409


@pytest.mark.parametrize("model", [Conversation, Message, Citation, QuestionUsage])
async def test_sql_reads_only_the_students_own_rows(user, other_user, answer, model):
    assert await list_visible_records(model, user) != []
    assert await list_visible_records(model, other_user) == []


@pytest.mark.parametrize(
    "statement", [delete(Conversation), delete(QuestionUsage), update(Message).values(text="")]
)
async def test_sql_cannot_change_other_students_rows(other_user, answer, statement):
    async with open_student_transaction(other_user.id) as session:
        assert (await session.execute(statement)).rowcount == 0


async def test_sql_cannot_add_a_message_to_other_students_conversation(other_user, chat):
    statement = insert(Message).values(
        conversation_id=chat.id,
        user_id=other_user.id,
        role="user",
        status="done",
        text="",
        normalized_text="",
        style="concise",
    )

    with pytest.raises(ProgrammingError, match="row-level security"):
        async with open_student_transaction(other_user.id) as session:
            await session.execute(statement)
