"""Lessons, slides and progress through them."""

import sqlalchemy as sa
from alembic import op

from migrations.policies import (
    ADMIN,
    OWN_USER,
    STUDENT,
    VISIBLE_COURSE,
    build_parent_condition,
    grant_media_files,
    grant_rows,
)

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_lessons_course_id", "lessons", ["course_id"])
    op.create_table(
        "slides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("narration_key", sa.Text()),
        sa.Column("captions", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["image_key"], ["media_files.key"]),
        sa.ForeignKeyConstraint(["lesson_id"], ["lessons.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["narration_key"], ["media_files.key"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_slides_image_key", "slides", ["image_key"])
    op.create_index("ix_slides_lesson_id", "slides", ["lesson_id"])
    op.create_index("ix_slides_narration_key", "slides", ["narration_key"])
    op.create_table(
        "lesson_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("last_slide_index", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["lesson_id"], ["lessons.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "lesson_id"),
    )


def create_policies() -> None:
    visible_lesson = build_parent_condition("lessons", "lesson_id")
    grant_rows(STUDENT, "SELECT", "lessons", f"{VISIBLE_COURSE} AND status = 'published'")
    grant_rows(STUDENT, "SELECT", "slides", visible_lesson)
    grant_rows(
        STUDENT,
        "SELECT, INSERT, UPDATE",
        "lesson_progress",
        OWN_USER,
        write_condition=visible_lesson,
    )
    grant_media_files("slides", "image_key")
    grant_media_files("slides", "narration_key")
    grant_rows(ADMIN, "SELECT, INSERT, UPDATE", "lessons", VISIBLE_COURSE)
    grant_rows(ADMIN, "SELECT, INSERT, UPDATE, DELETE", "slides", visible_lesson)
    # Editing a lesson remaps saved positions. The API key cannot read whose they are.
    grant_rows(
        ADMIN,
        "SELECT (lesson_id, last_slide_index), UPDATE (last_slide_index)",
        "lesson_progress",
        visible_lesson,
    )
