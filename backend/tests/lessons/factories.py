from uuid import uuid4, uuid5

from chiron.core.clock import get_current_time
from chiron.lessons.models import Lesson, LessonProgress, Slide
from tests.factories import create_media_file, insert_record


def get_slide_id(lesson, index):
    """Return the id that `create_lesson` gave to the slide at `index`."""
    return uuid5(lesson.id, str(index))


async def create_lesson(course, title="Vital signs", slide_count=3, **columns):
    defaults = {"course_id": course.id, "title": title, "status": "published", "order": 0}
    lesson = await insert_record(Lesson, **defaults | columns)
    image = await create_media_file(course.institution_id)
    narration = await create_media_file(course.institution_id, extension=".m4a")
    for index in range(slide_count):
        await insert_record(
            Slide,
            id=get_slide_id(lesson, index),
            lesson_id=lesson.id,
            index=index,
            image_key=image.key,
            narration_key=narration.key,
            captions=f"Captions {index + 1}",
            duration_sec=20,
        )
    return lesson


async def create_progress(user, lesson, **columns):
    defaults = {"last_slide_index": 0, "updated_at": get_current_time()}
    return await insert_record(
        LessonProgress, user_id=user.id, lesson_id=lesson.id, **defaults | columns
    )


def build_slide_body(image_key, **fields):
    defaults = {"id": str(uuid4()), "imageKey": image_key, "captions": "Text", "durationSec": 15}
    return defaults | fields


def build_lesson_body(course, slides, **fields):
    defaults = {"title": "Vital signs", "status": "published", "order": 0}
    return {"courseId": str(course.id), "slides": slides} | defaults | fields
