from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, StrictBool

from chiron.core.schemas import RequestSchema, ResponseSchema, StoredSchema, Timestamp
from chiron.labs.models import LabStatus

SyncState = Literal["idle", "queued", "running"]


class LabResponse(ResponseSchema):
    id: UUID
    course_id: UUID
    course_title: str
    title: str
    due_at: datetime | None
    briefing_item_count: int
    briefing_version: int
    briefing_viewed_at: datetime | None
    completed_at: datetime | None


class BriefingItemResponse(ResponseSchema):
    id: UUID
    heading: str
    body: str
    image_key: str | None


class BriefingResponse(ResponseSchema):
    version: int
    items: list[BriefingItemResponse]


class BriefingView(RequestSchema):
    viewed_at: Timestamp


class CompletionChange(RequestSchema):
    is_completed: StrictBool
    changed_at: Timestamp


class LabDefinition(RequestSchema):
    course_id: UUID
    catalogue_lab_id: UUID
    due_at: Timestamp | None
    status: Literal["published", "hidden"]


class AdminLabResponse(ResponseSchema):
    id: UUID
    course_id: UUID
    catalogue_lab_id: UUID
    title: str
    due_at: datetime | None
    status: LabStatus


class CatalogueLabResponse(ResponseSchema):
    id: UUID
    external_id: str
    title: str
    briefing_item_count: int
    withdrawn_at: datetime | None


class SyncWarning(StoredSchema):
    """A fault in one lab, which did not stop the sync."""

    external_id: str | None
    message: str


class SyncResult(StoredSchema):
    started_at: datetime
    finished_at: datetime | None = None
    error: str | None = Field(None, description="Why the feed was not read to its end.")
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    withdrawn_count: int = 0
    warning_count: int = 0
    warnings: list[SyncWarning] = Field(default_factory=list)


class SyncStatusResponse(ResponseSchema):
    state: SyncState
    next_sync_at: datetime
    last_result: SyncResult | None
