"""Hides tutor turns that may quote an answer key while its assessment is being retaken."""

from alembic import op

from migrations.policies import STUDENT

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    in_progress = "ARRAY(SELECT assessment_id FROM attempts WHERE state = 'in_progress')"
    op.execute(
        f"CREATE POLICY retake ON messages AS RESTRICTIVE FOR SELECT TO {STUDENT} "
        f"USING (NOT assessment_ids && {in_progress})"
    )
