import asyncio
from typing import Any

from dev.seed.context import SeedContext, derive_id


async def upload_slide(
    context: SeedContext, lesson_slug: str, slide: dict[str, Any]
) -> dict[str, Any]:
    """Upload the files of `slide`, and return its definition for the admin API."""
    return {
        "id": str(derive_id("slide", lesson_slug, slide["slug"])),
        "imageKey": await context.upload_media(slide["image"]),
        "narrationKey": await context.upload_media(slide["narration"]),
        "captions": slide["captions"],
        "durationSec": slide["durationSec"],
    }


async def seed_lessons(context: SeedContext) -> None:
    """Publish each course's lessons.json through the admin API."""
    for course in context.courses:
        for order, lesson in enumerate(course.read_content("lessons.json")):
            uploads = [upload_slide(context, lesson["slug"], slide) for slide in lesson["slides"]]
            body = {
                "courseId": str(course.id),
                "title": lesson["title"],
                "status": lesson["status"],
                "order": order,
                "slides": await asyncio.gather(*uploads),
            }
            lesson_id = derive_id("lesson", lesson["slug"])
            await context.admin_client.put(f"/admin/lessons/{lesson_id}", json=body)
