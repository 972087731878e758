from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chiron.core.models import Base, CreationTime, PrimaryKey, map_parent_key
from chiron.core.text import Locale

ExplainStyle = Literal["concise", "steps", "detailed"]

NOT_DELETED = text("deletion_requested_at IS NULL")


class Institution(Base):
    __tablename__ = "institutions"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    default_locale: Mapped[Locale]
    # The IANA zone of times in mail. Requests use the device's zone.
    time_zone: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)


class User(Base):
    __tablename__ = "users"
    # An account that awaits its purge does not block a new invitation of the same person.
    __table_args__ = (
        Index(None, "institution_id", "email", unique=True, postgresql_where=NOT_DELETED),
        Index(None, "institution_id", "auth_subject", unique=True, postgresql_where=NOT_DELETED),
    )

    id: Mapped[PrimaryKey]
    institution_id: Mapped[UUID] = map_parent_key("institutions")
    # None until the first sign-in.
    auth_subject: Mapped[str | None]
    display_name: Mapped[str]
    email: Mapped[str]
    # None until the student chooses a language.
    locale: Mapped[Locale | None]
    # The app's language at the last sign-in, for mail to a student who has not chosen one.
    device_locale: Mapped[Locale | None]
    explain_style: Mapped[ExplainStyle] = mapped_column(default="concise")
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]

    institution: Mapped[Institution] = relationship(lazy="raise")


class DeletedAccount(Base):
    """Keeps a roster import from reviving an account. It outlives the purge."""

    __tablename__ = "deleted_accounts"

    institution_id: Mapped[UUID] = map_parent_key("institutions", primary_key=True)
    email_hash: Mapped[str] = mapped_column(primary_key=True)
