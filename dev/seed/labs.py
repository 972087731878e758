import asyncio
from typing import Any
from uuid import UUID

from chiron.auth.dependencies import Caller
from chiron.core.database import open_system_transaction
from chiron.labs.service import record_briefing_view, save_completion
from chiron.labs.sync.schedule import ProviderDefinition, save_lab_provider
from dev.seed.context import SeedContext, derive_id

SYNC_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


async def set_lab_provider(context: SeedContext) -> None:
    definition = ProviderDefinition(feed_url=f"{context.lab_provider_url}/feed")
    async with open_system_transaction() as session:
        await save_lab_provider(
            session, institution_id=context.institution_id, definition=definition
        )


async def sync_catalogue(context: SeedContext) -> dict[str, str]:
    """Have the worker read the provider, and return the catalogue's ids by slug."""
    status = (await context.admin_client.post("/admin/lab-sync")).json()
    async with asyncio.timeout(SYNC_TIMEOUT_SECONDS):
        while status["state"] != "idle":
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            status = (await context.admin_client.get("/admin/lab-sync")).json()
    result = status["lastResult"]
    if result["error"] or result["warnings"]:
        raise SystemExit(f"The lab sync failed: {result['error'] or result['warnings']}")
    catalogue = (await context.admin_client.get("/admin/lab-catalogue")).json()
    return {catalogue_lab["externalId"]: catalogue_lab["id"] for catalogue_lab in catalogue}


async def save_demo_progress(context: SeedContext, student_id: UUID, lab: dict[str, Any]) -> None:
    lab_id = derive_id("lab", lab["slug"])
    viewed_at = context.resolve_date(lab["demoProgress"]["briefingViewedAt"])
    completed_at = context.resolve_date(lab["demoProgress"]["completedAt"])
    async with Caller(student_id).open_transaction() as (session, student):
        if viewed_at:
            await record_briefing_view(session, student=student, lab_id=lab_id, viewed_at=viewed_at)
        if completed_at:
            await save_completion(
                session, student=student, lab_id=lab_id, is_completed=True, changed_at=completed_at
            )


async def seed_labs(context: SeedContext) -> None:
    """Connect the labs provider, and include the labs of each course's labs.json."""
    await set_lab_provider(context)
    catalogue_ids_by_slug = await sync_catalogue(context)
    for course in context.courses:
        for lab in course.read_content("labs.json"):
            due_at = context.resolve_date(lab["dueAt"])
            body = {
                "courseId": str(course.id),
                "catalogueLabId": catalogue_ids_by_slug[lab["slug"]],
                "dueAt": due_at and due_at.isoformat(),
                "status": lab["status"],
            }
            lab_id = derive_id("lab", lab["slug"])
            await context.admin_client.put(f"/admin/labs/{lab_id}", json=body)
            for student_id in context.student_ids.values():
                await save_demo_progress(context, student_id, lab)
