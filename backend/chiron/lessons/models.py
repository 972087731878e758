from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, PrimaryKey, map_parent_key

LessonStatus = Literal["draft", "published"]


class Lesson(Base):
    __tablename__ = "lessons"

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = map_parent_key("courses", index=True)
    title: Mapped[str]
    status: Mapped[LessonStatus]
    order: Mapped[int]


class Slide(Base):
    __tablename__ = "slides"

    id: Mapped[PrimaryKey]
    lesson_id: Mapped[UUID] = map_parent_key("lessons", index=True)
    index: Mapped[int]
    image_key: Mapped[str] = mapped_column(ForeignKey("media_files.key"), index=True)
    narration_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    captions: Mapped[str]
    duration_sec: Mapped[int]


class LessonProgress(Base):
    __tablename__ = "lesson_progress"

    user_id: Mapped[UUID] = map_parent_key("users", primary_key=True)
    lesson_id: Mapped[UUID] = map_parent_key("lessons", primary_key=True)
    last_slide_index: Mapped[int]
    updated_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
