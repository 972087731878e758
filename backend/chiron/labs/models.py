from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, PrimaryKey, map_parent_key

# "withdrawn" is a published lab that the provider's feed no longer holds. A hidden lab stays
# "hidden", so each returns to its former status when the provider offers it again.
LabStatus = Literal["published", "hidden", "withdrawn"]


class LabProvider(Base):
    __tablename__ = "lab_providers"

    institution_id: Mapped[UUID] = map_parent_key("institutions", primary_key=True)
    feed_url: Mapped[str]
    api_key: Mapped[str | None]
    next_sync_at: Mapped[datetime]
    # Set while a sync runs. It expires, so that a killed worker does not block later syncs.
    sync_lease_expires_at: Mapped[datetime | None]
    last_sync_result: Mapped[dict[str, Any] | None]


class CatalogueLab(Base):
    """The copy of one lab in the provider's feed."""

    __tablename__ = "catalogue_labs"
    __table_args__ = (UniqueConstraint("institution_id", "external_id"),)

    id: Mapped[PrimaryKey]
    institution_id: Mapped[UUID] = map_parent_key("institutions")
    external_id: Mapped[str]
    title: Mapped[str]
    # Incremented when the briefing changes, so that the app refetches only changed briefings.
    briefing_version: Mapped[int] = mapped_column(default=0, server_default="0")
    withdrawn_at: Mapped[datetime | None]


class CatalogueImage(Base):
    """A stored image of the provider, with the URL and ETag under which it was last served."""

    __tablename__ = "catalogue_images"
    __table_args__ = (UniqueConstraint("institution_id", "sha256"),)

    media_key: Mapped[str] = mapped_column(
        ForeignKey("media_files.key", ondelete="CASCADE"), primary_key=True
    )
    institution_id: Mapped[UUID] = map_parent_key("institutions")
    sha256: Mapped[str]
    url: Mapped[str]
    etag: Mapped[str | None]


class BriefingItem(Base):
    __tablename__ = "briefing_items"

    id: Mapped[PrimaryKey]
    catalogue_lab_id: Mapped[UUID] = map_parent_key("catalogue_labs", index=True)
    index: Mapped[int]
    heading: Mapped[str]
    body: Mapped[str]
    image_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key"), index=True)


class Lab(Base):
    """A catalogue lab that the institution included in a course."""

    __tablename__ = "labs"
    __table_args__ = (UniqueConstraint("course_id", "catalogue_lab_id"),)

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = map_parent_key("courses")
    catalogue_lab_id: Mapped[UUID] = map_parent_key("catalogue_labs", index=True)
    title: Mapped[str]
    normalized_title: Mapped[str]
    due_at: Mapped[datetime | None]
    status: Mapped[LabStatus]


class LabCompletion(Base):
    __tablename__ = "lab_completions"

    user_id: Mapped[UUID] = map_parent_key("users", primary_key=True)
    lab_id: Mapped[UUID] = map_parent_key("labs", primary_key=True)
    briefing_viewed_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    # When the student last completed the lab or undid that. Older writes are ignored.
    completion_changed_at: Mapped[datetime | None]
