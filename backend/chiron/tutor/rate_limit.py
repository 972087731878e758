"""The hourly question limit. A question is reserved, then confirmed or released with its answer."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.clock import get_current_time
from chiron.core.errors import ApiError
from chiron.core.settings import get_settings
from chiron.tutor.models import QuestionUsage

WINDOW = timedelta(hours=1)

SELECT_RECENT_TIME = (
    select(QuestionUsage.asked_at)
    .where(
        QuestionUsage.user_id == bindparam("user_id"), QuestionUsage.expires_at > bindparam("now")
    )
    .order_by(QuestionUsage.asked_at.desc())
    .offset(bindparam("offset"))
    .limit(1)
)
INSERT_USAGE = insert(QuestionUsage)
UPSERT_USAGE = INSERT_USAGE.on_conflict_do_update(
    index_elements=[QuestionUsage.answer_id],
    set_={
        "asked_at": INSERT_USAGE.excluded.asked_at,
        "expires_at": INSERT_USAGE.excluded.expires_at,
    },
)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


async def reserve_question(
    session: AsyncSession, *, user_id: UUID, answer_id: UUID, lease_expires_at: datetime
) -> None:
    """Count a question until `lease_expires_at`. The caller must hold the user's row lock."""
    now = get_current_time()
    limit = get_settings().questions_per_hour
    oldest_time_at_limit = await session.scalar(
        SELECT_RECENT_TIME, {"user_id": user_id, "now": now, "offset": limit - 1}
    )
    if oldest_time_at_limit is not None:
        remaining_minutes = (oldest_time_at_limit + WINDOW - now) / timedelta(minutes=1)
        raise RateLimitedError(
            f"The limit of {limit} questions per hour is reached.",
            retry_after_min=max(1, math.ceil(remaining_minutes)),
        )
    await session.execute(
        UPSERT_USAGE,
        {
            "answer_id": answer_id,
            "user_id": user_id,
            "asked_at": now,
            "expires_at": lease_expires_at,
        },
    )


async def confirm_question(session: AsyncSession, *, answer_id: UUID) -> None:
    await session.execute(
        update(QuestionUsage)
        .where(QuestionUsage.answer_id == answer_id)
        .values(expires_at=QuestionUsage.asked_at + WINDOW)
    )


async def release_question(session: AsyncSession, *, answer_id: UUID) -> None:
    await session.execute(delete(QuestionUsage).where(QuestionUsage.answer_id == answer_id))


async def delete_expired_usages(session: AsyncSession) -> None:
    cutoff_time = get_current_time() - WINDOW
    await session.execute(delete(QuestionUsage).where(QuestionUsage.asked_at < cutoff_time))
