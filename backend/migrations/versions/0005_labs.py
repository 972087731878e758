"""Lab providers, their catalogues, included labs and completions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.policies import (
    ADMIN,
    OWN_INSTITUTION,
    OWN_USER,
    STUDENT,
    VISIBLE_COURSE,
    build_parent_condition,
    grant_media_files,
    grant_rows,
)

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "lab_providers",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("feed_url", sa.Text(), nullable=False),
        sa.Column("api_key", sa.Text()),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_lease_expires_at", sa.DateTime(timezone=True)),
        sa.Column("last_sync_result", postgresql.JSONB()),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("institution_id"),
    )
    op.create_table(
        "catalogue_labs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("briefing_version", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("institution_id", "external_id"),
    )
    op.create_table(
        "catalogue_images",
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("etag", sa.Text()),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["media_key"], ["media_files.key"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("media_key"),
        sa.UniqueConstraint("institution_id", "sha256"),
    )
    op.create_table(
        "briefing_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("catalogue_lab_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("heading", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text()),
        sa.ForeignKeyConstraint(["catalogue_lab_id"], ["catalogue_labs.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["image_key"], ["media_files.key"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_briefing_items_catalogue_lab_id", "briefing_items", ["catalogue_lab_id"])
    op.create_index("ix_briefing_items_image_key", "briefing_items", ["image_key"])
    op.create_table(
        "labs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("catalogue_lab_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("normalized_title", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True)),
        sa.Column("status", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["catalogue_lab_id"], ["catalogue_labs.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("course_id", "catalogue_lab_id"),
    )
    op.create_index("ix_labs_catalogue_lab_id", "labs", ["catalogue_lab_id"])
    op.create_table(
        "lab_completions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lab_id", sa.Uuid(), nullable=False),
        sa.Column("briefing_viewed_at", sa.DateTime(timezone=True)),
        sa.Column("completed_at", sa.DateTime(timezone=True)),
        sa.Column("completion_changed_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["lab_id"], ["labs.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "lab_id"),
    )


def create_policies() -> None:
    grant_rows(STUDENT, "SELECT", "labs", f"{VISIBLE_COURSE} AND status = 'published'")
    grant_rows(
        STUDENT, "SELECT", "catalogue_labs", "id = ANY(ARRAY(SELECT catalogue_lab_id FROM labs))"
    )
    # Items are counted once for each lab, where ANY(ARRAY(…)) would take quadratic time.
    grant_rows(
        STUDENT,
        "SELECT",
        "briefing_items",
        "EXISTS (SELECT FROM labs WHERE labs.catalogue_lab_id = briefing_items.catalogue_lab_id)",
    )
    grant_rows(
        STUDENT,
        "SELECT, INSERT, UPDATE",
        "lab_completions",
        OWN_USER,
        write_condition=build_parent_condition("labs", "lab_id"),
    )
    grant_media_files("briefing_items", "image_key")
    grant_rows(ADMIN, "SELECT, UPDATE (next_sync_at)", "lab_providers", OWN_INSTITUTION)
    grant_rows(ADMIN, "SELECT", "catalogue_labs", OWN_INSTITUTION)
    grant_rows(
        ADMIN,
        "SELECT",
        "briefing_items",
        build_parent_condition("catalogue_labs", "catalogue_lab_id"),
    )
    grant_rows(
        ADMIN,
        "SELECT, INSERT, UPDATE",
        "labs",
        VISIBLE_COURSE,
        write_condition=build_parent_condition("catalogue_labs", "catalogue_lab_id"),
    )
