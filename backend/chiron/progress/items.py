"""The one definition of a course item, and of when it is due and completed."""

from sqlalchemy import DateTime, cast, func, literal, null, select, union_all

from chiron.assessments.models import Assessment, Attempt
from chiron.assessments.timing import EFFECTIVE_SUBMITTED_AT
from chiron.labs.models import Lab, LabCompletion
from chiron.lessons.models import Lesson, LessonProgress

# For student transactions only: row policies restrict every table here to the student's rows.
course_items = union_all(
    select(
        literal("lesson").label("type"),
        Lesson.id,
        Lesson.course_id,
        Lesson.title,
        cast(null(), DateTime(timezone=True)).label("due_at"),
        LessonProgress.completed_at,
    ).outerjoin(LessonProgress, LessonProgress.lesson_id == Lesson.id),
    select(
        literal("lab"), Lab.id, Lab.course_id, Lab.title, Lab.due_at, LabCompletion.completed_at
    ).outerjoin(LabCompletion, LabCompletion.lab_id == Lab.id),
    select(
        literal("assessment"),
        Assessment.id,
        Assessment.course_id,
        Assessment.title,
        Assessment.closes_at,
        select(func.min(EFFECTIVE_SUBMITTED_AT))
        .where(Attempt.assessment_id == Assessment.id)
        .scalar_subquery(),
    ),
).subquery("course_items")
