import pytest

from chiron.lessons.models import Slide
from tests.factories import create_course, create_user, list_records, list_visible_records
from tests.lessons.factories import create_lesson, create_progress


async def test_list_describes_a_lesson_that_is_not_started(client, course, lesson):
    response = await client.get(f"/courses/{course.id}/lessons")

    assert response.json() == [
        {
            "id": str(lesson.id),
            "courseId": str(course.id),
            "title": "Vital signs",
            "slideCount": 3,
            "durationSec": 60,
            "lastSlideIndex": None,
            "completedAt": None,
        }
    ]


async def test_list_follows_the_instructors_order(client, course):
    await create_lesson(course, title="Asepsis", order=2)
    await create_lesson(course, title="Wounds", order=1)

    response = await client.get(f"/courses/{course.id}/lessons")

    assert [lesson["title"] for lesson in response.json()] == ["Wounds", "Asepsis"]


async def test_list_omits_another_students_progress(client, institution, course, lesson):
    classmate = await create_user(institution, courses=[course])
    await create_progress(classmate, lesson, last_slide_index=2)

    response = await client.get(f"/courses/{course.id}/lessons")

    assert [lesson["lastSlideIndex"] for lesson in response.json()] == [None]


async def test_list_omits_drafts(client, course):
    await create_lesson(course, status="draft")

    response = await client.get(f"/courses/{course.id}/lessons")

    assert response.json() == []


async def test_lesson_has_its_slides_in_order(client, lesson):
    response = await client.get(f"/lessons/{lesson.id}")

    captions = [slide["captions"] for slide in response.json()["slides"]]
    assert captions == ["Captions 1", "Captions 2", "Captions 3"]


async def test_draft_returns_404(client, course):
    draft = await create_lesson(course, status="draft")

    response = await client.get(f"/lessons/{draft.id}")

    assert response.status_code == 404


async def test_row_policy_hides_the_slides_of_a_draft(user, course):
    await create_lesson(course, status="draft")

    assert await list_visible_records(Slide, user) == []


@pytest.mark.parametrize("column", ["image_key", "narration_key"])
@pytest.mark.parametrize(("status", "expected_status_code"), [("published", 200), ("draft", 404)])
async def test_media_is_served_only_once_published(
    client, course, column, status, expected_status_code
):
    await create_lesson(course, status=status, slide_count=1)
    [slide] = await list_records(Slide)

    response = await client.get(f"/media/{getattr(slide, column)}")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("path", ["/courses/{lesson.course_id}/lessons", "/lessons/{lesson.id}"])
async def test_course_without_enrolment_returns_404(client, institution, path):
    lesson = await create_lesson(await create_course(institution))

    response = await client.get(path.format(lesson=lesson))

    assert response.status_code == 404
