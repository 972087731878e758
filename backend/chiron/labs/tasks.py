from datetime import timedelta
from uuid import UUID

from chiron.core.database import open_system_transaction
from chiron.core.tasks import enqueue_task, register_task
from chiron.labs.sync import schedule
from chiron.labs.sync.runner import run_due_syncs


@register_task()
async def sync_labs(institution_id: str) -> None:
    await run_due_syncs(UUID(institution_id))


@register_task(interval=timedelta(minutes=1))
async def enqueue_due_syncs() -> None:
    async with open_system_transaction() as session:
        institution_ids = await schedule.list_due_institution_ids(session)
    for institution_id in institution_ids:
        await enqueue_task(sync_labs, str(institution_id))
