"""Loads the demo content into a running stack, unless it is loaded already.

The demo institution's API key is saved beside the media files as the last step. A load that was
interrupted, or whose files are gone, has no matching key there, so the next run starts over.
"""

import os
from datetime import datetime
from uuid import UUID

import httpx

from chiron.accounts.cli import set_institution_active
from chiron.core.commands import run_async_command
from dev.seed.admin_client import create_admin_client
from dev.seed.assessments import seed_assessments
from dev.seed.context import DemoCourse, SeedContext
from dev.seed.conversations import seed_conversations
from dev.seed.courses import (
    create_unpublished_course,
    publish_course,
    upload_documents,
    wait_until_indexed,
)
from dev.seed.demo import CLOSED_INSTITUTION_ID, COURSE_IDS, DEMO_INSTITUTION_ID
from dev.seed.history import seed_history
from dev.seed.institutions import (
    read_saved_api_key,
    recreate_institution,
    save_api_key,
    set_identity_providers,
)
from dev.seed.labs import seed_labs
from dev.seed.lessons import seed_lessons
from dev.seed.students import list_invited_logins, save_locales, upload_roster

SEED_STEPS = [seed_lessons, seed_labs, seed_assessments, seed_conversations, seed_history]


async def invite_without_courses(admin_client: httpx.AsyncClient, institution_key: str) -> None:
    # Only a roster invites, and a student cannot see an unpublished course.
    course_id = await create_unpublished_course(admin_client)
    logins = list_invited_logins(institution_key, has_courses=False)
    await upload_roster(admin_client, course_id, logins)


async def seed_closed_institution() -> None:
    async with create_admin_client(await recreate_institution("closed")) as admin_client:
        await invite_without_courses(admin_client, "closed")
    await set_institution_active(CLOSED_INSTITUTION_ID, is_active=False)


async def seed_demo_institution(admin_client: httpx.AsyncClient) -> None:
    courses = [DemoCourse(UUID(course_id), slug) for slug, course_id in COURSE_IDS.items()]
    logins = list_invited_logins("demo", has_courses=True)
    document_ids = []
    for course in courses:
        await publish_course(admin_client, course)
        document_ids += await upload_documents(admin_client, course)
        await upload_roster(admin_client, course.id, logins)
    await invite_without_courses(admin_client, "demo")

    context = SeedContext(
        admin_client=admin_client,
        institution_id=DEMO_INSTITUTION_ID,
        courses=courses,
        student_ids=await save_locales(DEMO_INSTITUTION_ID, logins),
        lab_provider_url=os.environ["SEED_LAB_PROVIDER_URL"],
        today=datetime.now().astimezone().date(),
    )
    for document_id in document_ids:
        await wait_until_indexed(admin_client, document_id)
    for seed_step in SEED_STEPS:
        await seed_step(context)


@run_async_command
async def main() -> None:
    if await read_saved_api_key() is None:
        await seed_closed_institution()
        api_key = await recreate_institution("demo")
        async with create_admin_client(api_key) as admin_client:
            await seed_demo_institution(admin_client)
        save_api_key(api_key)
        print("Loaded the demo content.")
    # The issuer's address follows DEV_HOST, which can change between runs.
    await set_identity_providers()


if __name__ == "__main__":
    main()
