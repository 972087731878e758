"""Builds assessments and attempts through the API, and returns them as JSON."""

from uuid import uuid4

OPTIONS = ["Falsely low", "Falsely high", "Unchanged", "Unreadable"]
CORRECT_INDEX = 1
INCORRECT_INDEX = 2
EXPLANATION = "A small cuff needs more pressure to close the artery."


def build_question(stem="What does a small cuff do to the reading?", **fields):
    defaults = {
        "id": str(uuid4()),
        "stem": stem,
        "options": OPTIONS,
        "correctIndex": CORRECT_INDEX,
        "explanation": EXPLANATION,
        "points": 1,
    }
    return defaults | fields


def build_definition(course, **fields):
    """By default: 2 minutes, 2 attempts, and questions worth 1, 2 and 4 points."""
    defaults = {
        "courseId": str(course.id),
        "title": "Vital signs check",
        "timeLimitMin": 2,
        "maxAttempts": 2,
        "opensAt": None,
        "closesAt": None,
        "status": "published",
        "questions": [
            build_question("First stem", points=1),
            build_question("Second stem", points=2),
            build_question("Third stem", points=4),
        ],
    }
    return defaults | fields


def build_answer_set(attempt, chosen_indexes, revision):
    """`chosen_indexes` are for the first questions of `attempt`, in order."""
    answers = [
        {"questionId": question["id"], "chosenIndex": chosen_index, "flagged": False}
        for question, chosen_index in zip(attempt["questions"], chosen_indexes, strict=False)
    ]
    return {"revision": revision, "answers": answers}


async def create_assessment(admin_client, course, **fields):
    definition = build_definition(course, **fields)
    response = await admin_client.put(f"/admin/assessments/{uuid4()}", json=definition)
    return response.raise_for_status().json()


async def replace_assessment(admin_client, assessment, **fields):
    read_only_fields = {"id", "questionCount", "maxScore"}
    definition = {name: value for name, value in assessment.items() if name not in read_only_fields}
    return await admin_client.put(
        f"/admin/assessments/{assessment['id']}", json=definition | fields
    )


async def request_start(client, assessment):
    return await client.post(f"/assessments/{assessment['id']}/attempts")


async def start_attempt(client, assessment):
    return (await request_start(client, assessment)).raise_for_status().json()


async def fetch_attempt(client, attempt):
    return (await client.get(f"/attempts/{attempt['id']}")).raise_for_status().json()


async def fetch_chosen_indexes(client, attempt):
    return [answer["chosenIndex"] for answer in (await fetch_attempt(client, attempt))["answers"]]


async def save_answers(client, attempt, chosen_indexes, revision=1):
    answer_set = build_answer_set(attempt, chosen_indexes, revision)
    return await client.put(f"/attempts/{attempt['id']}/answers", json=answer_set)


async def submit_answers(client, attempt, chosen_indexes=(), revision=1, is_automatic=False):
    submission = build_answer_set(attempt, chosen_indexes, revision) | {"isAutomatic": is_automatic}
    return await client.post(f"/attempts/{attempt['id']}/submit", json=submission)
