"""The outbox of email."""

import sqlalchemy as sa
from alembic import op

from migrations.policies import ADMIN, OWN_USER, STUDENT, build_parent_condition, grant_rows

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "kind", "date"),
    )
    op.create_index("ix_notifications_next_attempt_at", "notifications", ["next_attempt_at"])
    grant_rows(STUDENT, "SELECT, INSERT", "notifications", OWN_USER)
    grant_rows(ADMIN, "INSERT", "notifications", build_parent_condition("users", "user_id"))
