"""Documents and their embedded chunks."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from chiron.core.vector import Vector
from migrations.policies import (
    ADMIN,
    STUDENT,
    VISIBLE_COURSE,
    grant_media_files,
    grant_rows,
)

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS vector")
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("unindexed_pages", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("error", sa.Text()),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True)),
        sa.Column("attempt_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["storage_key"], ["media_files.key"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_documents_course_id", "documents", ["course_id"])
    op.create_index("ix_documents_storage_key", "documents", ["storage_key"])
    op.create_table(
        "document_chunks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("page", sa.Integer(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("embedding", Vector(1024), nullable=False),
        sa.Column("embedding_model", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["document_id"], ["documents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("document_id", "page", "index"),
    )
    op.create_index("ix_document_chunks_course_id", "document_chunks", ["course_id"])
    # An exact scan is up to three times as fast when vectors are stored inline.
    op.execute("ALTER TABLE document_chunks ALTER COLUMN embedding SET STORAGE PLAIN")


def create_policies() -> None:
    grant_rows(STUDENT, "SELECT", "documents", f"{VISIBLE_COURSE} AND status = 'ready'")
    # Ingestion commits chunks in batches, and they stay hidden until their document is ready.
    visible_document = "document_id = ANY(ARRAY(SELECT id FROM documents))"
    grant_rows(STUDENT, "SELECT", "document_chunks", f"{VISIBLE_COURSE} AND {visible_document}")
    grant_media_files("documents", "storage_key")
    grant_rows(
        ADMIN,
        "SELECT, INSERT, UPDATE, DELETE",
        "documents",
        VISIBLE_COURSE,
        write_condition="EXISTS (SELECT FROM media_files WHERE key = storage_key)",
    )
