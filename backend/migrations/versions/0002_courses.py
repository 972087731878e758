"""Courses, enrolments, media files and activity days."""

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
    grant_rows,
)

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("normalized_title", sa.Text(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_courses_institution_id", "courses", ["institution_id"])
    op.create_table(
        "enrolments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("enrolled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "course_id"),
    )
    op.create_index("ix_enrolments_course_id", "enrolments", ["course_id"])
    op.create_table(
        "media_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_index("ix_media_files_institution_id", "media_files", ["institution_id"])
    op.create_table(
        "activity_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "items",
            sa.Integer(),
            sa.Computed("cardinality(item_ids)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "date"),
    )


def create_policies() -> None:
    grant_rows(STUDENT, "SELECT", "enrolments", OWN_USER)
    grant_rows(
        STUDENT,
        "SELECT",
        "courses",
        "id = ANY(ARRAY(SELECT course_id FROM enrolments)) AND published_at <= now()",
    )
    grant_rows(STUDENT, "SELECT, INSERT, UPDATE", "activity_days", OWN_USER)
    # Each table that refers to a file adds a policy with grant_media_files.
    grant_rows(STUDENT, "SELECT", "media_files", "false")
    grant_rows(ADMIN, "SELECT, INSERT, UPDATE", "courses", OWN_INSTITUTION)
    grant_rows(
        ADMIN,
        "SELECT, INSERT, DELETE",
        "enrolments",
        VISIBLE_COURSE,
        write_condition=build_parent_condition("users", "user_id"),
    )
    grant_rows(ADMIN, "SELECT, INSERT, DELETE", "media_files", OWN_INSTITUTION)
