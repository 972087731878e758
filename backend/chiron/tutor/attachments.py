"""Loads the slide, lesson, lab or assessment question that a student asks about."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.assessments.models import AnswerKey, Assessment, Attempt, AttemptAnswer, Question
from chiron.core.database import get_record
from chiron.core.errors import NotFoundError
from chiron.labs.models import BriefingItem, Lab
from chiron.lessons.models import Lesson, Slide
from chiron.tutor.attempt_guard import AttemptInProgressError
from chiron.tutor.schemas import ContextType, MessageContext


@dataclass(frozen=True)
class Attachment:
    context: MessageContext
    course_id: UUID
    prompt_fields: dict[str, str]
    # For retrieval and the dose check. It omits a question's incorrect options.
    reference_text: str
    # Set when the attachment holds an answer key.
    assessment_id: UUID | None = None


async def load_attachment(
    session: AsyncSession, *, context_type: ContextType, item_id: UUID, course_id: UUID | None
) -> Attachment:
    """Return the item, which must belong to `course_id` unless that is None."""
    loaders = {
        "slide": _load_slide,
        "lesson": _load_lesson,
        "lab": _load_lab,
        "question": _load_question,
    }
    attachment = await loaders[context_type](session, item_id)
    if course_id not in (None, attachment.course_id):
        raise NotFoundError(f"The {context_type} {item_id} was not found in course {course_id}.")
    return attachment


async def _load_slide(session: AsyncSession, item_id: UUID) -> Attachment:
    slide = await get_record(session, Slide, item_id)
    lesson = await get_record(session, Lesson, slide.lesson_id)
    context = MessageContext(
        type="slide",
        id=slide.id,
        title=lesson.title,
        parent_id=lesson.id,
        number=slide.index + 1,
        image_key=slide.image_key,
    )
    return Attachment(context, lesson.course_id, {"captions": slide.captions}, slide.captions)


async def _load_lesson(session: AsyncSession, item_id: UUID) -> Attachment:
    lesson = await get_record(session, Lesson, item_id)
    statement = select(Slide).where(Slide.lesson_id == lesson.id).order_by(Slide.index)
    slides = (await session.scalars(statement)).all()
    image_key = slides[0].image_key if slides else None
    context = MessageContext(type="lesson", id=lesson.id, title=lesson.title, image_key=image_key)
    captions = "\n\n".join(slide.captions for slide in slides)
    return Attachment(context, lesson.course_id, {"captions": captions}, captions)


async def _load_lab(session: AsyncSession, item_id: UUID) -> Attachment:
    lab = await get_record(session, Lab, item_id)
    items = await session.scalars(
        select(BriefingItem)
        .where(BriefingItem.catalogue_lab_id == lab.catalogue_lab_id)
        .order_by(BriefingItem.index)
    )
    context = MessageContext(type="lab", id=lab.id, title=lab.title)
    briefing = "\n\n".join(f"# {item.heading}\n{item.body}" for item in items)
    return Attachment(context, lab.course_id, {"briefing": briefing}, briefing)


async def _load_question(session: AsyncSession, item_id: UUID) -> Attachment:
    question = await get_record(session, Question, item_id)
    # Row policies show a question from the first attempt on, and hide its key during any attempt.
    answer_key = await session.get(AnswerKey, question.id)
    if answer_key is None:
        raise AttemptInProgressError("Submit the attempt before asking about its questions.")
    assessment = await get_record(session, Assessment, question.assessment_id)
    attempt_id, chosen_index = await _load_latest_choice(session, question)
    context = MessageContext(
        type="question",
        id=question.id,
        title=assessment.title,
        parent_id=attempt_id,
        number=question.index + 1,
    )
    correct_answer = question.options[answer_key.correct_index]
    prompt_fields = {
        "stem": question.stem,
        "options": "\n".join(question.options),
        "student_answer": "" if chosen_index is None else question.options[chosen_index],
        "correct_answer": correct_answer,
        "explanation": answer_key.explanation,
    }
    reference_text = "\n".join([question.stem, correct_answer, answer_key.explanation])
    return Attachment(context, assessment.course_id, prompt_fields, reference_text, assessment.id)


async def _load_latest_choice(session: AsyncSession, question: Question) -> tuple[UUID, int | None]:
    """Return the id of the student's latest attempt, and the option chosen in it."""
    result = await session.execute(
        select(Attempt.id, AttemptAnswer.chosen_index)
        .outerjoin(
            AttemptAnswer,
            (AttemptAnswer.attempt_id == Attempt.id) & (AttemptAnswer.question_id == question.id),
        )
        .where(Attempt.assessment_id == question.assessment_id)
        .order_by(Attempt.started_at.desc())
        .limit(1)
    )
    attempt_id, chosen_index = result.one()
    return attempt_id, chosen_index
