from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

from fastapi.encoders import jsonable_encoder

from chiron.assessments.answers import submit_attempt
from chiron.assessments.attempts import start_attempt
from chiron.assessments.schemas import Answer, Submission
from chiron.auth.dependencies import Caller
from dev.seed.context import SeedContext, derive_id

ATTEMPT_DURATION = timedelta(minutes=7)


class DemoAttempt(NamedTuple):
    day_offset: int
    # The questions that the student answers incorrectly. The first of them is also flagged.
    incorrect_indexes: list[int]


DEMO_ATTEMPTS_BY_SLUG = {
    "infection-prevention-quiz": [DemoAttempt(-16, [1, 3]), DemoAttempt(-9, [3])],
    "dose-calculation-practice": [DemoAttempt(-4, [2, 4])],
}


def build_definition(
    context: SeedContext, course_id: UUID, content: dict[str, Any]
) -> dict[str, Any]:
    questions = [
        {"id": derive_id("question", content["slug"], question["slug"])}
        | {name: value for name, value in question.items() if name != "slug"}
        for question in content["questions"]
    ]
    return {
        "courseId": course_id,
        "title": content["title"],
        "timeLimitMin": content["timeLimitMin"],
        "maxAttempts": content["maxAttempts"],
        "opensAt": context.resolve_date(content["opensAt"]),
        "closesAt": context.resolve_date(content["closesAt"]),
        "status": content["status"],
        "questions": questions,
    }


def build_submission(questions: list[dict[str, Any]], incorrect_indexes: list[int]) -> Submission:
    answers = []
    for index, question in enumerate(questions):
        chosen_index = question["correctIndex"]
        if index in incorrect_indexes:
            chosen_index = (chosen_index + 1) % len(question["options"])
        flagged = index == incorrect_indexes[0]
        answers.append(
            Answer(question_id=question["id"], chosen_index=chosen_index, flagged=flagged)
        )
    return Submission(revision=1, answers=answers)


async def save_demo_attempts(
    context: SeedContext, assessment_id: UUID, submission: Submission, day_offset: int
) -> None:
    started_at = context.resolve_date({"dayOffset": day_offset, "time": "18:20"})
    for student_id in context.student_ids.values():
        async with Caller(student_id).open_transaction() as (session, student):
            attempt = await start_attempt(
                session, user_id=student_id, assessment_id=assessment_id, arrived_at=started_at
            )
            await submit_attempt(
                session,
                student=student,
                attempt_id=attempt.id,
                submission=submission,
                arrived_at=attempt.started_at + ATTEMPT_DURATION,
            )


async def seed_assessments(context: SeedContext) -> None:
    """Publish each course's assessments.json, and give the demo students some earlier attempts."""
    for course in context.courses:
        for content in course.read_content("assessments.json"):
            assessment_id = derive_id("assessment", content["slug"])
            definition = build_definition(context, course.id, content)
            await context.admin_client.put(
                f"/admin/assessments/{assessment_id}", json=jsonable_encoder(definition)
            )
            for day_offset, incorrect_indexes in DEMO_ATTEMPTS_BY_SLUG.get(content["slug"], []):
                submission = build_submission(definition["questions"], incorrect_indexes)
                await save_demo_attempts(context, assessment_id, submission, day_offset)
