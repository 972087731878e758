from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Integer, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, CreationTime, PrimaryKey, map_parent_key
from chiron.core.vector import Vector

EMBEDDING_DIMENSION_COUNT = 1024

DocumentStatus = Literal["processing", "ready", "failed"]


class Document(Base):
    __tablename__ = "documents"

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = map_parent_key("courses", index=True)
    title: Mapped[str]
    storage_key: Mapped[str] = mapped_column(ForeignKey("media_files.key"), index=True)
    status: Mapped[DocumentStatus] = mapped_column(default="processing")
    page_count: Mapped[int] = mapped_column(default=0)
    unindexed_pages: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    error: Mapped[str | None]
    # A worker owns a processing document until this time.
    lease_expires_at: Mapped[datetime | None]
    # Consecutive ingestion runs that ended unexpectedly without storing a chunk.
    attempt_count: Mapped[int] = mapped_column(default=0, server_default="0")
    created_at: Mapped[CreationTime]


class DocumentChunk(Base):
    __tablename__ = "document_chunks"
    __table_args__ = (UniqueConstraint("document_id", "page", "index"),)

    id: Mapped[PrimaryKey]
    document_id: Mapped[UUID] = map_parent_key("documents")
    # Repeats the document's course, so that the row policy and retrieval use one index.
    course_id: Mapped[UUID] = map_parent_key("courses", index=True)
    # The 1-based physical page.
    page: Mapped[int]
    # The chunk's position on its page.
    index: Mapped[int]
    text: Mapped[str]
    embedding: Mapped[list[float]] = mapped_column(Vector(EMBEDDING_DIMENSION_COUNT), deferred=True)
    embedding_model: Mapped[str]
