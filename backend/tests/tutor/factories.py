from chiron.assessments.models import AnswerKey, Assessment, Attempt, Question
from chiron.core.clock import get_current_time
from chiron.lessons.models import Slide
from tests.factories import create_media_file, insert_record
from tests.lessons.factories import create_lesson


async def create_slides(course, captions=("Rest first.",), **lesson_columns):
    """Commit a lesson with one slide for each text in `captions`, and return the slides."""
    lesson = await create_lesson(course, slide_count=0, **lesson_columns)
    image = await create_media_file(course.institution_id)
    columns = {"lesson_id": lesson.id, "image_key": image.key, "duration_sec": 10}
    return [
        await insert_record(Slide, index=index, captions=text, **columns)
        for index, text in enumerate(captions)
    ]


async def create_question(course, **assessment_columns):
    """Commit an assessment with one question, and return the question."""
    defaults = {"course_id": course.id, "title": "Doses", "max_attempts": 3, "status": "published"}
    assessment = await insert_record(Assessment, **defaults | assessment_columns)
    question = await insert_record(
        Question,
        assessment_id=assessment.id,
        index=0,
        stem="Which dose starts treatment?",
        options=["50 mg", "5 mg"],
        points=1,
    )
    await insert_record(
        AnswerKey,
        question_id=question.id,
        assessment_id=assessment.id,
        correct_index=1,
        explanation="Higher doses cause bleeding.",
    )
    return question


async def create_attempt(user, question, state, **columns):
    return await insert_record(
        Attempt,
        user_id=user.id,
        assessment_id=question.assessment_id,
        state=state,
        started_at=get_current_time(),
        max_score=1,
        **columns,
    )
