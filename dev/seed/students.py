import csv
import io
from typing import Any
from uuid import UUID

import httpx
from sqlalchemy import update

from chiron.accounts.models import User
from chiron.core.database import open_system_transaction
from dev.seed.demo import LOGINS

Login = dict[str, Any]


def list_invited_logins(institution_key: str, *, has_courses: bool) -> list[Login]:
    return [
        login
        for login in LOGINS
        if login["institution"] == institution_key
        and login["isInvited"]
        and login["hasCourses"] == has_courses
    ]


async def upload_roster(
    admin_client: httpx.AsyncClient, course_id: UUID, logins: list[Login]
) -> None:
    roster = io.StringIO()
    writer = csv.DictWriter(roster, ["email", "name"], extrasaction="ignore")
    writer.writeheader()
    writer.writerows(logins)
    files = {"file": ("roster.csv", roster.getvalue().encode())}
    await admin_client.post(f"/admin/courses/{course_id}/roster", files=files)


async def save_locales(institution_id: UUID, logins: list[Login]) -> dict[str, UUID]:
    """Save each login's language, and return the students' ids by email."""
    student_ids = {}
    async with open_system_transaction() as session:
        for login in logins:
            student_ids[login["email"]] = await session.scalar(
                update(User)
                .where(User.institution_id == institution_id, User.email == login["email"])
                .values(locale=login["locale"])
                .returning(User.id)
            )
    return student_ids
