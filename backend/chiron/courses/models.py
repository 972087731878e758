from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, CreationTime, PrimaryKey, map_parent_key


class Course(Base):
    __tablename__ = "courses"

    id: Mapped[PrimaryKey]
    institution_id: Mapped[UUID] = map_parent_key("institutions", index=True)
    title: Mapped[str]
    normalized_title: Mapped[str]
    term: Mapped[str]
    published_at: Mapped[datetime | None]


class Enrolment(Base):
    __tablename__ = "enrolments"

    user_id: Mapped[UUID] = map_parent_key("users", primary_key=True)
    course_id: Mapped[UUID] = map_parent_key("courses", primary_key=True, index=True)
    role: Mapped[Literal["student"]] = mapped_column(default="student")
    enrolled_at: Mapped[CreationTime]
