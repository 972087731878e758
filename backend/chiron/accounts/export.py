"""A student's personal records as nested JSON. Row policies restrict every query to their rows."""

from collections import defaultdict
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.elements import KeyedColumnElement

from chiron.accounts.models import User
from chiron.accounts.schemas import DataExportResponse, ExportedProfile
from chiron.assessments.models import Assessment, Attempt, AttemptAnswer, Question
from chiron.assessments.scoring import close_overdue_attempts
from chiron.core.clock import get_current_time
from chiron.core.models import Base
from chiron.courses.models import Course, Enrolment
from chiron.labs.models import Lab, LabCompletion
from chiron.lessons.models import Lesson, LessonProgress
from chiron.notifications.models import Notification
from chiron.progress.models import ActivityDay
from chiron.tutor.models import Citation, Conversation, Message, QuestionUsage

Record = dict[str, Any]

# Every other column is exported, so a new one is included without a change here.
REDUNDANT_COLUMNS = {"user_id", "normalized_title", "normalized_text", "chunk_ids"}


def list_columns(model: type[Base]) -> list[KeyedColumnElement[Any]]:
    return [column for column in model.__table__.columns if column.key not in REDUNDANT_COLUMNS]


ENROLMENTS = (
    select(Course.title.label("course_title"), *list_columns(Enrolment))
    .outerjoin_from(Enrolment, Course)
    .order_by(Enrolment.enrolled_at)
)
CONVERSATIONS = select(*list_columns(Conversation)).order_by(Conversation.updated_at)
MESSAGES = select(*list_columns(Message)).order_by(Message.created_at, Message.role.desc())
# Citations and attempt answers have no user_id. Without the join to their parent, PostgreSQL
# would test the row policy on the rows of every student.
CITATIONS = select(*list_columns(Citation)).join_from(Citation, Message).order_by(Citation.number)
QUESTION_USAGES = select(*list_columns(QuestionUsage)).order_by(QuestionUsage.asked_at)
ATTEMPTS = (
    select(Assessment.title.label("assessment_title"), *list_columns(Attempt))
    .outerjoin_from(Attempt, Assessment)
    .order_by(Attempt.started_at)
)
ATTEMPT_ANSWERS = (
    select(Question.stem, Question.options, *list_columns(AttemptAnswer))
    .join_from(AttemptAnswer, Attempt)
    .outerjoin_from(AttemptAnswer, Question)
    .order_by(Question.index)
)
LESSON_PROGRESS = (
    select(Lesson.title.label("lesson_title"), *list_columns(LessonProgress))
    .outerjoin_from(LessonProgress, Lesson)
    .order_by(LessonProgress.updated_at)
)
LAB_COMPLETIONS = (
    select(Lab.title.label("lab_title"), *list_columns(LabCompletion))
    .outerjoin_from(LabCompletion, Lab)
    .order_by(LabCompletion.completed_at)
)
ACTIVITY_DAYS = select(*list_columns(ActivityDay)).order_by(ActivityDay.date)
NOTIFICATIONS = select(Notification.kind, Notification.date).order_by(Notification.date)


async def fetch_records(session: AsyncSession, statement: Executable) -> list[Record]:
    result = await session.execute(statement)
    field_names = list(map(to_camel, result.keys()))
    return [dict(zip(field_names, row, strict=True)) for row in result]


def nest_records(
    parents: list[Record], children: list[Record], *, field_name: str, parent_key: str
) -> list[Record]:
    children_by_parent_id = defaultdict(list)
    for child in children:
        children_by_parent_id[child.pop(parent_key)].append(child)
    return [parent | {field_name: children_by_parent_id[parent["id"]]} for parent in parents]


async def export_personal_data(session: AsyncSession, *, user: User) -> DataExportResponse:
    await close_overdue_attempts(session)
    messages = nest_records(
        await fetch_records(session, MESSAGES),
        await fetch_records(session, CITATIONS),
        field_name="citations",
        parent_key="messageId",
    )
    return DataExportResponse(
        exported_at=get_current_time(),
        profile=ExportedProfile.model_validate(user),
        enrolments=await fetch_records(session, ENROLMENTS),
        conversations=nest_records(
            await fetch_records(session, CONVERSATIONS),
            messages,
            field_name="messages",
            parent_key="conversationId",
        ),
        attempts=nest_records(
            await fetch_records(session, ATTEMPTS),
            await fetch_records(session, ATTEMPT_ANSWERS),
            field_name="answers",
            parent_key="attemptId",
        ),
        lesson_progress=await fetch_records(session, LESSON_PROGRESS),
        lab_completions=await fetch_records(session, LAB_COMPLETIONS),
        activity_days=await fetch_records(session, ACTIVITY_DAYS),
        recent_questions=await fetch_records(session, QUESTION_USAGES),
        emails=await fetch_records(session, NOTIFICATIONS),
    )
