from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chiron.core.models import Base, CreationTime, PrimaryKey, map_parent_key
from chiron.core.text import Locale

ExplainStyle = Literal["concise", "steps", "detailed"]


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
    __table_args__ = (
        UniqueConstraint("institution_id", "email"),
        UniqueConstraint("institution_id", "auth_subject"),
    )

    id: Mapped[PrimaryKey]
    institution_id: Mapped[UUID] = map_parent_key("institutions")
    # None until the first sign-in.
    auth_subject: Mapped[str | None]
    display_name: Mapped[str]
    email: Mapped[str]
    # None until the student chooses a language.
    locale: Mapped[Locale | None]
    explain_style: Mapped[ExplainStyle] = mapped_column(default="concise")
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]

    institution: Mapped[Institution] = relationship(lazy="raise")
