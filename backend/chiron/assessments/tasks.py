from datetime import timedelta

from chiron.assessments.scoring import close_overdue_attempts
from chiron.core.database import open_system_transaction
from chiron.core.tasks import register_task


@register_task(interval=timedelta(minutes=1))
async def submit_overdue_attempts() -> None:
    async with open_system_transaction() as session:
        await close_overdue_attempts(session)
