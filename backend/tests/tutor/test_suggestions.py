from datetime import timedelta

from chiron.core.clock import get_current_time
from tests.factories import create_course
from tests.labs.factories import create_completion, create_lab
from tests.lessons.factories import create_lesson, create_progress


async def create_lab_due_in(course, title, *, days, items=(("Prepare", "Rest."),)):
    return await create_lab(course, title, items, due_at=get_current_time() + timedelta(days=days))


async def list_suggestions(client, **params):
    response = await client.get("/conversations/suggestions", params=params)
    return [
        (item["type"], item["context"] and item["context"]["title"]) for item in response.json()
    ]


async def test_next_incomplete_lab_with_a_briefing_is_suggested(client, course, user):
    await create_lab_due_in(course, "Overdue", days=-1)
    await create_lab_due_in(course, "No briefing", days=1, items=[])
    completed_lab = await create_lab_due_in(course, "Completed", days=2)
    await create_completion(user, completed_lab, completed_at=get_current_time())
    await create_lab_due_in(course, "Next", days=3)
    await create_lab_due_in(course, "Later", days=4)

    assert await list_suggestions(client) == [("lab", "Next"), ("deadlines", None)]


async def test_first_lesson_is_suggested_to_a_new_student(client, course):
    await create_lesson(course, title="Advanced", order=1)
    await create_lesson(course, title="Basics", order=0)

    assert await list_suggestions(client) == [("lesson", "Basics")]


async def test_lesson_in_progress_is_preferred(client, course, user):
    await create_lesson(course, title="Basics", order=0)
    await create_progress(user, await create_lesson(course, title="Started", order=1))

    assert await list_suggestions(client) == [("lesson", "Started")]


async def test_course_filter_omits_other_courses(client, course, institution):
    await create_lab_due_in(course, "Next", days=1)
    await create_lesson(course)
    other_course = await create_course(institution)

    assert await list_suggestions(client, courseId=str(other_course.id)) == []
