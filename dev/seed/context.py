"""What every seeding step receives."""

import json
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any, TypedDict
from uuid import UUID, uuid5

import httpx

from dev.seed.demo import ASSETS_DIRECTORY, CONTENT_DIRECTORY, DEMO_INSTITUTION_ID


class RelativeDate(TypedDict):
    """A date in the content files: days from today, and a local time such as "10:00"."""

    dayOffset: int
    time: str


def derive_id(kind: str, *slugs: str) -> UUID:
    """Return a stable id, so that one step can refer to a record that another step created."""
    return uuid5(DEMO_INSTITUTION_ID, "/".join([kind, *slugs]))


@dataclass(frozen=True)
class DemoCourse:
    id: UUID
    slug: str

    @property
    def content_directory(self) -> Path:
        return CONTENT_DIRECTORY / self.slug

    def read_content(self, file_name: str) -> Any:
        return json.loads((self.content_directory / file_name).read_bytes())


@dataclass(frozen=True)
class SeedContext:
    admin_client: httpx.AsyncClient
    institution_id: UUID
    courses: list[DemoCourse]
    # The students who are enrolled in `courses`, by email.
    student_ids: dict[str, UUID]
    lab_provider_url: str
    today: date

    def resolve_date(self, relative_date: RelativeDate | None) -> datetime | None:
        if relative_date is None:
            return None
        day = self.today + timedelta(days=relative_date["dayOffset"])
        return datetime.combine(day, time.fromisoformat(relative_date["time"])).astimezone()

    async def upload_media(self, asset_path: str) -> str:
        """Upload a file of dev/seed/assets and return its media key."""
        file_path = ASSETS_DIRECTORY / asset_path
        files = {"file": (file_path.name, file_path.read_bytes())}
        response = await self.admin_client.post("/admin/media", files=files)
        return response.json()["key"]
