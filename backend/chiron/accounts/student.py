from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from chiron.accounts.models import User
from chiron.core.errors import ApiError, UnauthorizedError
from chiron.core.text import Locale

# Built once, because every student request runs it.
SELECT_USER = (
    select(User)
    .options(joinedload(User.institution, innerjoin=True))
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
)


class InstitutionUnknownError(ApiError):
    status_code = 403
    code = "institution_unknown"


@dataclass(frozen=True)
class Student:
    """An active user, with the time zone and language of the device that made the request."""

    user: User
    time_zone: ZoneInfo
    device_locale: Locale | None = None

    @property
    def id(self) -> UUID:
        return self.user.id

    @property
    def locale(self) -> Locale:
        return self.user.locale or self.device_locale or self.user.institution.default_locale


async def load_student(
    session: AsyncSession,
    *,
    user_id: UUID,
    time_zone: ZoneInfo | None = None,
    device_locale: Locale | None = None,
) -> Student:
    """Return the student, unless the account is deleted or its institution is deactivated."""
    user = await session.scalar(SELECT_USER, {"user_id": user_id})
    if user is None:
        raise UnauthorizedError("The account is unavailable.")
    if not user.institution.is_active:
        raise InstitutionUnknownError("The account's institution is unknown or deactivated.")
    return Student(user, time_zone or ZoneInfo(user.institution.time_zone), device_locale)
