import hmac
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import DeletedAccount, User
from chiron.auth.models import SignIn
from chiron.core.clock import get_current_time
from chiron.core.database import run_after_commit
from chiron.core.settings import get_settings
from chiron.notifications.outbox import queue_notifications
from chiron.realtime.events import ACCESS_REVOKED, publish_event

# Leaves the institution time to collect results, within the 30 days that students are promised.
PURGE_DELAY = timedelta(days=21)


def hash_email(email: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"deleted-account:{email}".encode(), "sha256").hex()


async def request_deletion(session: AsyncSession, *, user: User) -> None:
    user.deletion_requested_at = get_current_time()
    await session.execute(delete(SignIn).where(SignIn.user_id == user.id))
    await session.execute(
        insert(DeletedAccount)
        .values(institution_id=user.institution_id, email_hash=hash_email(user.email))
        .on_conflict_do_nothing()
    )
    await queue_notifications(session, kind="deletion", user_ids=[user.id])
    run_after_commit(session, publish_event, user.id, ACCESS_REVOKED)


async def purge_deleted_users(session: AsyncSession) -> None:
    """Delete the users whose delay has passed. Foreign keys cascade to their personal records."""
    await session.execute(
        delete(User).where(User.deletion_requested_at <= get_current_time() - PURGE_DELAY)
    )
