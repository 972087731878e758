"""Assessments, questions, answer keys and attempts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.policies import (
    ADMIN,
    OWN_USER,
    STUDENT,
    VISIBLE_COURSE,
    build_parent_condition,
    grant_rows,
)

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("time_limit_min", sa.Integer()),
        sa.Column("max_attempts", sa.Integer(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True)),
        sa.Column("closes_at", sa.DateTime(timezone=True)),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("max_score", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_assessments_course_id", "assessments", ["course_id"])
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("stem", sa.Text(), nullable=False),
        sa.Column("options", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["assessment_id"], ["assessments.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_questions_assessment_id", "questions", ["assessment_id"])
    op.create_table(
        "answer_keys",
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("correct_index", sa.Integer(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["assessment_id"], ["assessments.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["question_id"], ["questions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("question_id"),
    )
    op.create_index("ix_answer_keys_assessment_id", "answer_keys", ["assessment_id"])
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True)),
        sa.Column("submitted_at", sa.DateTime(timezone=True)),
        sa.Column("is_closed_by_server", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("score", sa.Integer()),
        sa.Column("max_score", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["assessment_id"], ["assessments.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_attempts_assessment_id", "attempts", ["assessment_id"])
    op.create_index("ix_attempts_user_id", "attempts", ["user_id"])
    op.create_index(
        "uq_attempts_in_progress",
        "attempts",
        ["user_id", "assessment_id"],
        unique=True,
        postgresql_where=sa.text("state = 'in_progress'"),
    )
    op.create_index(
        "ix_attempts_deadline_at",
        "attempts",
        ["deadline_at"],
        postgresql_where=sa.text("state = 'in_progress'"),
    )
    op.create_table(
        "attempt_answers",
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("chosen_index", sa.Integer()),
        sa.Column("flagged", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["attempt_id"], ["attempts.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["question_id"], ["questions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("attempt_id", "question_id"),
    )
    op.create_index("ix_attempt_answers_question_id", "attempt_answers", ["question_id"])


def create_policies() -> None:
    visible_assessment = build_parent_condition("assessments", "assessment_id")
    visible_attempt = build_parent_condition("attempts", "attempt_id")
    started = "assessment_id = ANY(ARRAY(SELECT assessment_id FROM attempts))"
    in_progress = (
        "assessment_id = ANY(ARRAY(SELECT assessment_id FROM attempts WHERE state = 'in_progress'))"
    )
    grant_rows(STUDENT, "SELECT", "assessments", f"{VISIBLE_COURSE} AND status = 'published'")
    grant_rows(
        STUDENT, "SELECT, INSERT, UPDATE", "attempts", OWN_USER, write_condition=visible_assessment
    )
    grant_rows(STUDENT, "SELECT, INSERT, UPDATE", "attempt_answers", visible_attempt)
    grant_rows(STUDENT, "SELECT", "questions", f"{visible_assessment} AND {started}")
    grant_rows(
        STUDENT,
        "SELECT",
        "answer_keys",
        f"{visible_assessment} AND {started} AND NOT {in_progress}",
    )
    grant_rows(ADMIN, "SELECT, INSERT, UPDATE", "assessments", VISIBLE_COURSE)
    grant_rows(ADMIN, "SELECT, INSERT, UPDATE, DELETE", "questions", visible_assessment)
    grant_rows(ADMIN, "SELECT, INSERT, UPDATE, DELETE", "answer_keys", visible_assessment)
    grant_rows(ADMIN, "SELECT, UPDATE", "attempts", visible_assessment)
    grant_rows(ADMIN, "SELECT", "attempt_answers", visible_attempt)
