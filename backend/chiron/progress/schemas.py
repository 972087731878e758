from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from chiron.core.schemas import ResponseSchema
from chiron.courses.schemas import CourseResponse


class CourseItemResponse(ResponseSchema):
    type: Literal["lesson", "lab", "assessment"]
    id: UUID
    title: str
    course_title: str
    due_at: datetime | None
    completed_at: datetime | None


class UnfinishedLessonResponse(ResponseSchema):
    id: UUID
    title: str
    slide_index: int
    slide_count: int
    image_key: str


class WeekResponse(ResponseSchema):
    today: date
    start_date: date
    end_date: date
    labs_due: list[CourseItemResponse] = Field(description="Earliest first.")
    completed_items: list[CourseItemResponse] = Field(description="Latest first.")
    next_deadline: CourseItemResponse | None
    streak_day_count: int
    calendar_start_date: date = Field(description="The Monday at which `activityDates` starts.")
    activity_dates: list[date]
    unfinished_lesson: UnfinishedLessonResponse | None


class ProgressBucket(ResponseSchema):
    start_date: date
    completed_item_count: int = Field(description="Cumulative, at the end of the bucket.")


class CourseProgressResponse(CourseResponse):
    weeks: list[ProgressBucket]
    months: list[ProgressBucket]
