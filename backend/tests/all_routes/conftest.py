import json
from urllib.parse import quote

import pytest

from chiron.core.clock import get_current_time
from chiron.labs.models import LabProvider
from tests.assessments import factories as assessment_factories
from tests.auth.factories import AUTHORIZATION, CODE_VERIFIER, create_refresh_token
from tests.documents.embedding_server import EmbeddingServer
from tests.documents.factories import create_document
from tests.documents.pdf_factory import build_pdf
from tests.factories import create_media_file, insert_record
from tests.labs.factories import create_lab
from tests.lessons.factories import build_lesson_body, build_slide_body, create_lesson, get_slide_id
from tests.tutor.chat_server import ChatServer

TIMESTAMP = "2027-01-01T10:00:00Z"


@pytest.fixture
async def lab(course):
    await insert_record(
        LabProvider,
        institution_id=course.institution_id,
        feed_url="https://labs.invalid/feed",
        next_sync_at=get_current_time(),
    )
    return await create_lab(course, items=[("Fit the cuff", "Wrap it snugly.")])


@pytest.fixture
async def lesson(course):
    return await create_lesson(course)


@pytest.fixture
async def assessment(admin_client, course):
    return await assessment_factories.create_assessment(admin_client, course, timeLimitMin=None)


@pytest.fixture
async def attempt(client, assessment):
    return await assessment_factories.start_attempt(client, assessment)


@pytest.fixture
async def answer(client, monkeypatch):
    EmbeddingServer(monkeypatch)
    ChatServer(monkeypatch).set_script("An answer.")
    conversation = (await client.post("/conversations", json={})).json()
    path = f"/conversations/{conversation['id']}/messages"
    return (await client.post(path, json={"text": "A question?"})).json()


@pytest.fixture
async def path_values(user, course, lab, lesson, attempt, answer):
    document = await create_document(course, pages=["Text."])
    return {
        "answer_id": answer["id"],
        "assessment_id": attempt["assessmentId"],
        "attempt_id": attempt["id"],
        "conversation_id": answer["conversationId"],
        "course_id": str(course.id),
        "document_id": str(document.id),
        "key": document.storage_key,
        "lab_id": str(lab.id),
        "lesson_id": str(lesson.id),
        "question_id": answer["replyToId"],
        "user_id": str(user.id),
    }


@pytest.fixture
async def student_inputs(user, course, lesson, attempt):
    answer_set = assessment_factories.build_answer_set(attempt, [1], revision=1)
    refresh_body = {"refreshToken": await create_refresh_token(user)}
    slide_id = str(get_slide_id(lesson, 0))
    return {
        "PATCH /me": {"json": {"locale": "el", "explainStyle": "steps"}},
        "PUT /attempts/{attempt_id}/answers": {"json": answer_set},
        "POST /attempts/{attempt_id}/submit": {"json": answer_set | {"isAutomatic": False}},
        "GET /auth/authorize": {"params": AUTHORIZATION},
        "POST /auth/token": {
            "data": {
                "grant_type": "authorization_code",
                "code": "code",
                "code_verifier": CODE_VERIFIER,
                "redirect_uri": AUTHORIZATION["redirect_uri"],
            }
        },
        "POST /auth/refresh": {"json": refresh_body},
        "POST /auth/sign-out": {"json": refresh_body},
        "PUT /labs/{lab_id}/briefing-view": {"json": {"viewedAt": TIMESTAMP}},
        "PUT /labs/{lab_id}/completion": {"json": {"isCompleted": True, "changedAt": TIMESTAMP}},
        "POST /lessons/{lesson_id}/progress": {
            "json": {"slideId": slide_id, "isFinished": True, "occurredAt": TIMESTAMP}
        },
        "GET /search": {"params": {"q": "question"}},
        "POST /conversations": {"json": {"courseId": str(course.id)}},
        "POST /conversations/{conversation_id}/messages": {
            "json": {"text": "Why?", "style": "steps", "slideId": slide_id}
        },
        "POST /messages/{answer_id}/feedback": {"json": {"helpful": True}},
    }


@pytest.fixture
async def admin_inputs(course, lab, assessment):
    image = await create_media_file(course.institution_id)
    return {
        "PUT /admin/assessments/{assessment_id}": {
            "json": assessment_factories.build_definition(
                course, questions=assessment["questions"], timeLimitMin=None
            )
        },
        "PUT /admin/courses/{course_id}": {
            "json": {"title": "Anatomy", "term": "Spring", "publishedAt": TIMESTAMP}
        },
        "POST /admin/courses/{course_id}/documents": {
            "data": {"title": "Notes"},
            "files": {"file": ("notes.pdf", build_pdf("Text."))},
        },
        "PUT /admin/labs/{lab_id}": {
            "json": {
                "courseId": str(course.id),
                "catalogueLabId": str(lab.catalogue_lab_id),
                "dueAt": TIMESTAMP,
                "status": "published",
            }
        },
        "PUT /admin/lessons/{lesson_id}": {
            "json": build_lesson_body(course, [build_slide_body(image.key, narrationKey=None)])
        },
        "POST /admin/media": {"files": {"file": ("slide.png", b"image")}},
        "POST /admin/courses/{course_id}/roster": {
            "files": {"file": ("roster.csv", b"email,name\nmaria@example.edu,Maria")}
        },
        "POST /admin/courses/{course_id}/invitations": {
            "json": {"email": "maria@example.edu", "name": "Maria"}
        },
    }


@pytest.fixture
def valid_input(operation, path_values, student_inputs, admin_inputs):
    """A request of `operation` about records that exist, as `send_request` takes it."""
    used_values = {
        name: value for name, value in path_values.items() if f"{{{name}}}" in operation.path
    }
    return {"path": used_values} | (student_inputs | admin_inputs).get(str(operation), {})


@pytest.fixture
def send_request(operation):
    async def send_input(client, request_input):
        arguments = dict(request_input)
        path_values = {name: quote(value, safe="") for name, value in arguments.pop("path").items()}
        if "json" in arguments:
            # Unlike httpx's encoder, this one writes NaN and lone surrogates.
            arguments["content"] = json.dumps(arguments.pop("json"))
            arguments["headers"] = {"Content-Type": "application/json"} | arguments.get(
                "headers", {}
            )
        return await client.request(
            operation.method, operation.path.format(**path_values), **arguments
        )

    return send_input


@pytest.fixture
def owner_client(operation, client, admin_client):
    return admin_client if operation.is_admin else client
