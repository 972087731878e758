"""Keyset pagination, newest first. Rows added between requests do not shift later pages."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from chiron.core.errors import InvalidRequestError
from chiron.core.schemas import Timestamp

SORT_KEY_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


def format_cursor(timestamp: datetime, record_id: UUID) -> str:
    return "_".join(SORT_KEY_ADAPTER.dump_python((timestamp, record_id), mode="json"))


def parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return SORT_KEY_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        raise InvalidRequestError("cursor must be the nextCursor of an earlier page.") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    cursor: str | None,
    limit: int,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return up to `limit` rows after `cursor`, and the next page's cursor if there is one."""
    if cursor is not None:
        statement = statement.where(tuple_(*sort_columns) < parse_cursor(cursor))
    time_column, id_column = sort_columns
    result = await session.execute(
        statement.add_columns(time_column.label("sort_time"), id_column.label("sort_id"))
        .order_by(time_column.desc(), id_column.desc())
        .limit(limit + 1)
    )
    # A joined eager load repeats a row for each of its children.
    rows = result.unique().all()
    if len(rows) <= limit:
        return rows, None
    last_row = rows[limit - 1]
    return rows[:limit], format_cursor(last_row.sort_time, last_row.sort_id)
