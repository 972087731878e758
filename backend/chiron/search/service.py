"""Substring search. Row policies restrict every statement here to what the student may see."""

from typing import Any

from sqlalchemy import ColumnElement, Row, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from chiron.courses.models import Course
from chiron.labs.models import Lab
from chiron.search.highlighting import extract_snippet, split_into_segments
from chiron.search.plain_text import convert_to_plain_text
from chiron.search.schemas import SearchResponse, TextSegment
from chiron.tutor.models import Conversation, Message

MAX_GROUP_SIZE = 20
# The extra row shows that a group is truncated.
ROW_LIMIT = MAX_GROUP_SIZE + 1

ResultRow = Row[*tuple[Any, ...]]


def _build_match_condition(column: InstrumentedAttribute[str]) -> ColumnElement[bool]:
    # Unlike LIKE, strpos has no wildcard or escape characters.
    return func.strpos(column, bindparam("query")) > 0


SELECT_COURSES = (
    select(Course.id, Course.title, Course.term)
    .where(_build_match_condition(Course.normalized_title))
    .order_by(Course.normalized_title)
    .limit(ROW_LIMIT)
)

SELECT_LABS = (
    select(Lab.id, Lab.title, Course.title.label("course_title"), Lab.due_at)
    .join(Course, Course.id == Lab.course_id)
    .where(_build_match_condition(Lab.normalized_title))
    .order_by(Lab.normalized_title, Lab.due_at)
    .limit(ROW_LIMIT)
)

latest_matching_message = (
    select(Message.role, Message.text, Message.normalized_text)
    .where(
        Message.conversation_id == Conversation.id,
        _build_match_condition(Message.normalized_text),
        # A short first question is the title, which the result already shows.
        Message.text != Conversation.title,
    )
    .order_by(Message.created_at.desc())
    .limit(1)
    .lateral()
)
SELECT_CONVERSATIONS = (
    select(
        Conversation.id,
        Conversation.title,
        Course.title.label("course_title"),
        Conversation.updated_at,
        latest_matching_message,
    )
    .select_from(Conversation)
    .outerjoin(latest_matching_message, true())
    .outerjoin(Course, Course.id == Conversation.course_id)
    .where(
        _build_match_condition(Conversation.normalized_title)
        | latest_matching_message.c.text.is_not(None)
    )
    .order_by(Conversation.updated_at.desc())
    .limit(ROW_LIMIT)
)


async def find_matches(session: AsyncSession, *, query: str) -> SearchResponse:
    """Return the records that contain `query`, which must be normalized and not empty."""
    courses, labs, conversations = groups = [
        (await session.execute(statement, {"query": query})).all()
        for statement in (SELECT_COURSES, SELECT_LABS, SELECT_CONVERSATIONS)
    ]
    return SearchResponse(
        courses=[_build_result(row, query) for row in courses[:MAX_GROUP_SIZE]],
        labs=[_build_result(row, query) for row in labs[:MAX_GROUP_SIZE]],
        conversations=[
            _build_result(row, query) | {"snippet_segments": _build_snippet(row, query)}
            for row in conversations[:MAX_GROUP_SIZE]
        ],
        is_truncated=any(len(rows) > MAX_GROUP_SIZE for rows in groups),
    )


def _build_result(row: ResultRow, query: str) -> dict[str, Any]:
    return row._asdict() | {"title_segments": split_into_segments(row.title, query)}


def _build_snippet(row: ResultRow, query: str) -> list[TextSegment]:
    if row.text is None:
        return []
    # Both texts have the same lines, so only the matching line needs to be converted.
    line_index = row.normalized_text.count("\n", 0, row.normalized_text.index(query))
    line = row.text.split("\n")[line_index]
    if row.role == "assistant":
        line = convert_to_plain_text(line)
    return split_into_segments(extract_snippet(line.strip(), query), query)
