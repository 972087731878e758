"""Roles, institutions, users and sign-in."""

import sqlalchemy as sa
from alembic import op

from migrations.policies import (
    ADMIN,
    OWN_INSTITUTION,
    OWN_USER,
    STUDENT,
    grant_rows,
)

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_roles()
    create_tables()
    create_policies()


def create_roles() -> None:
    # Roles belong to the cluster: an administrator or another database may have created them.
    for role in (STUDENT, ADMIN):
        op.execute(f"""
            DO $$ BEGIN
                IF to_regrole('{role}') IS NULL THEN
                    CREATE ROLE {role} NOLOGIN;
                    GRANT {role} TO CURRENT_USER;
                ELSIF NOT pg_has_role('{role}', 'MEMBER') THEN
                    GRANT {role} TO CURRENT_USER;
                END IF;
            END $$
        """)
    for setting in ("user_id", "institution_id"):
        op.execute(f"""
            CREATE FUNCTION current_{setting}() RETURNS uuid LANGUAGE sql STABLE
            RETURN nullif(current_setting('app.{setting}', true), '')::uuid
        """)


def create_tables() -> None:
    op.create_table(
        "institutions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("default_locale", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text()),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text()),
        sa.Column("device_locale", sa.Text()),
        sa.Column("explain_style", sa.Text(), nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    for column in ("auth_subject", "email"):
        op.create_index(
            f"ix_users_institution_id_{column}",
            "users",
            ["institution_id", column],
            unique=True,
            postgresql_where=sa.text("deletion_requested_at IS NULL"),
        )
    op.create_table(
        "deleted_accounts",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("institution_id", "email_hash"),
    )
    op.create_table(
        "identity_providers",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_url", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_secret", sa.Text(), nullable=False),
        sa.Column("email_claim", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("institution_id"),
    )
    op.create_table(
        "api_keys",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["institution_id"], ["institutions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("institution_id"),
        sa.UniqueConstraint("key_hash"),
    )
    op.create_table(
        "login_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("code_hash"),
    )
    op.create_index("ix_login_codes_user_id", "login_codes", ["user_id"])
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_sign_ins_user_id", "sign_ins", ["user_id"])
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("sign_in_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["sign_in_id"], ["sign_ins.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_hash"),
    )
    op.create_index("ix_refresh_tokens_sign_in_id", "refresh_tokens", ["sign_in_id"])


def create_policies() -> None:
    grant_rows(
        STUDENT,
        "SELECT, UPDATE (locale, explain_style, reminders_enabled, deletion_requested_at)",
        "users",
        "id = current_user_id()",
    )
    grant_rows(STUDENT, "SELECT", "institutions", "id = (SELECT institution_id FROM users)")
    grant_rows(STUDENT, "SELECT, DELETE", "sign_ins", OWN_USER)
    grant_rows(
        STUDENT, "INSERT", "deleted_accounts", "institution_id = (SELECT id FROM institutions)"
    )
    grant_rows(ADMIN, "SELECT, DELETE", "deleted_accounts", OWN_INSTITUTION)
    grant_rows(ADMIN, "SELECT, INSERT, UPDATE (display_name)", "users", OWN_INSTITUTION)
    grant_rows(ADMIN, "SELECT", "institutions", "id = current_institution_id()")
    grant_rows(ADMIN, "SELECT, UPDATE (key_hash)", "api_keys", OWN_INSTITUTION)
