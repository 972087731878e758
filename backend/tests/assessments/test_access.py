from uuid import uuid4

import pytest

from chiron.assessments.models import AnswerKey, Question
from tests.assessments.factories import (
    CORRECT_INDEX,
    EXPLANATION,
    create_assessment,
    fetch_attempt,
    replace_assessment,
    request_start,
    save_answers,
    start_attempt,
    submit_answers,
)
from tests.factories import create_course, create_user, list_visible_records


@pytest.fixture
async def classmate(institution, course):
    return await create_user(institution, courses=[course])


@pytest.fixture
async def other_course_id(other_admin_client):
    definition = {"title": "Anatomy", "term": "Winter 2027", "publishedAt": None}
    response = await other_admin_client.put(f"/admin/courses/{uuid4()}", json=definition)
    return response.json()["id"]


async def fetch_all_response_text(client, assessment, attempt):
    """Concatenate every response that the student can get without ending the current attempt."""
    current_attempt = await start_attempt(client, assessment)
    responses = [
        await request_start(client, assessment),
        await save_answers(client, current_attempt, [CORRECT_INDEX]),
        await submit_answers(client, current_attempt, is_automatic=True),
        await client.get(f"/courses/{assessment['courseId']}/assessments"),
        await client.get(f"/assessments/{assessment['id']}"),
        await client.get(f"/attempts/{attempt['id']}"),
        await client.get("/me/export"),
    ]
    return "".join(response.raise_for_status().text for response in responses)


async def test_no_response_holds_an_answer_key_before_submission(client, assessment, attempt):
    response_text = await fetch_all_response_text(client, assessment, attempt)

    assert "correctIndex" not in response_text
    assert EXPLANATION not in response_text


async def test_no_response_holds_an_answer_key_during_a_retake(client, assessment, attempt):
    await submit_answers(client, attempt)
    await start_attempt(client, assessment)

    response_text = await fetch_all_response_text(client, assessment, attempt)
    response_text += (await submit_answers(client, attempt)).text

    assert "correctIndex" not in response_text
    assert EXPLANATION not in response_text


async def test_submission_reveals_the_answer_keys(client, attempt):
    result = (await submit_answers(client, attempt)).json()

    expected_key = {"correctIndex": CORRECT_INDEX, "explanation": EXPLANATION}
    assert [question["answerKey"] for question in result["questions"]] == [expected_key] * 3


async def test_earlier_score_is_kept_during_a_retake(client, assessment, attempt):
    await submit_answers(client, attempt, [CORRECT_INDEX])
    await start_attempt(client, assessment)

    await submit_answers(client, attempt, [CORRECT_INDEX])

    assert (await fetch_attempt(client, attempt))["score"] == 1


@pytest.mark.parametrize("model", [Question, AnswerKey])
async def test_row_policy_hides_content_from_a_student_without_an_attempt(
    client, attempt, classmate, model
):
    await submit_answers(client, attempt)

    assert await list_visible_records(model, classmate) == []


async def test_student_cannot_reach_the_attempt_of_another(
    create_student_client, classmate, attempt
):
    other_client = create_student_client(classmate)

    responses = [
        await other_client.get(f"/attempts/{attempt['id']}"),
        await save_answers(other_client, attempt, [0]),
        await submit_answers(other_client, attempt),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_draft_cannot_be_started(admin_client, client, course):
    draft = await create_assessment(admin_client, course, status="draft")

    assert (await request_start(client, draft)).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/courses/{courseId}/assessments"),
        ("GET", "/assessments/{id}"),
        ("POST", "/assessments/{id}/attempts"),
    ],
)
async def test_assessment_needs_an_enrolment(admin_client, client, institution, method, path):
    assessment = await create_assessment(admin_client, await create_course(institution))

    response = await client.request(method, path.format(**assessment))

    assert response.status_code == 404


@pytest.mark.parametrize(
    "path",
    [
        "/admin/courses/{courseId}/assessments",
        "/admin/assessments/{id}",
        "/admin/assessments/{id}/results",
    ],
)
async def test_other_institution_cannot_read(other_admin_client, assessment, path):
    response = await other_admin_client.get(path.format(**assessment))

    assert response.status_code == 404


async def test_other_institution_cannot_write_to_the_course(other_admin_client, assessment):
    response = await replace_assessment(other_admin_client, assessment | {"id": uuid4()})

    assert response.status_code == 404


@pytest.mark.parametrize("new_fields", [{}, {"id": uuid4()}], ids=["assessment id", "question ids"])
async def test_other_institution_cannot_reuse_ids(
    admin_client, other_admin_client, other_course_id, assessment, new_fields
):
    response = await replace_assessment(
        other_admin_client, assessment | new_fields, courseId=other_course_id
    )

    assert response.status_code == 409
    assert (await admin_client.get(f"/admin/assessments/{assessment['id']}")).json() == assessment
