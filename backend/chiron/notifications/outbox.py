"""Pending email, stored in the transaction that causes it."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Row, Uuid, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from chiron.accounts.models import User
from chiron.core.clock import get_current_time
from chiron.notifications.models import Notification, NotificationKind

BATCH_SIZE = 20
RETRY_DELAY = timedelta(minutes=5)
RETENTION = timedelta(days=30)


async def queue_notifications(
    session: AsyncSession,
    *,
    kind: NotificationKind,
    user_ids: Sequence[UUID],
    local_date: date | None = None,
) -> None:
    now = get_current_time()
    rows = select(
        func.unnest(literal(user_ids, ARRAY(Uuid))),
        literal(kind),
        literal(local_date or now.date()),
        literal(now),
    )
    await session.execute(
        insert(Notification)
        .from_select(["user_id", "kind", "date", "next_attempt_at"], rows)
        .on_conflict_do_nothing()
    )


async def claim_notifications(session: AsyncSession) -> Sequence[Row[Notification, User]]:
    """Return a batch of due notifications, each due again after RETRY_DELAY unless finished."""
    now = get_current_time()
    result = await session.execute(
        select(Notification, User)
        .join(User)
        .options(joinedload(User.institution, innerjoin=True))
        .where(Notification.next_attempt_at <= now)
        .order_by(Notification.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    )
    rows = result.all()
    for notification, _ in rows:
        notification.next_attempt_at = now + RETRY_DELAY
    return rows


def finish_notification(session: AsyncSession, *, notification: Notification) -> None:
    session.add(notification)
    notification.next_attempt_at = None


async def delete_finished_notifications(session: AsyncSession) -> None:
    await session.execute(
        delete(Notification).where(
            Notification.next_attempt_at.is_(None),
            Notification.date < (get_current_time() - RETENTION).date(),
        )
    )
