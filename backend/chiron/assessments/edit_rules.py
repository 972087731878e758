"""What may change once an attempt exists. Stored answers refer to options by index."""

from collections.abc import Iterator, Sequence

from chiron.assessments.admin_schemas import (
    AdminAssessmentResponse,
    AdminQuestionResponse,
    AssessmentDefinition,
    QuestionDefinition,
    describe_question,
)
from chiron.assessments.errors import AssessmentHasAttemptsError
from chiron.assessments.models import Attempt


def require_compatible_definition(
    *,
    stored: AdminAssessmentResponse,
    definition: AssessmentDefinition,
    attempts: Sequence[Attempt],
) -> None:
    if definition.course_id != stored.course_id:
        raise AssessmentHasAttemptsError("courseId cannot change once an attempt exists.")
    if definition.status == "draft" and any(attempt.state == "in_progress" for attempt in attempts):
        raise AssessmentHasAttemptsError("status cannot be draft while an attempt is in progress.")
    violation = next(_find_violations(stored.questions, definition.questions), None)
    if violation:
        raise AssessmentHasAttemptsError(f"{violation} once an attempt exists.")


def _find_violations(
    stored_questions: list[AdminQuestionResponse], questions: list[QuestionDefinition]
) -> Iterator[str]:
    stored_ids = {question.id for question in stored_questions}
    new_ids = {question.id for question in questions}
    for index, stored in enumerate(stored_questions):
        if stored.id not in new_ids:
            yield f"{describe_question(index, stored.stem)} cannot be removed"
    for index, question in enumerate(questions):
        if question.id not in stored_ids:
            yield f"{describe_question(index, question.stem)} cannot be added"
    for index, (stored, question) in enumerate(zip(stored_questions, questions, strict=False)):
        description = describe_question(index, stored.stem)
        if question.id != stored.id:
            yield f"{description} cannot be moved"
        elif not _is_reworded_in_place(stored.options, question.options):
            yield f"{description} cannot have options added, removed or reordered"


def _is_reworded_in_place(stored_options: list[str], options: list[str]) -> bool:
    """An option has no id, so it counts as moved when its text appears at another index."""
    return len(options) == len(stored_options) and all(
        option == stored_option or option not in stored_options
        for option, stored_option in zip(options, stored_options, strict=True)
    )
