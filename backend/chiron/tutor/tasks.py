from chiron.core.database import open_system_transaction
from chiron.core.tasks import register_task
from chiron.tutor.rate_limit import WINDOW, delete_expired_usages


@register_task(interval=WINDOW)
async def purge_question_usages() -> None:
    async with open_system_transaction() as session:
        await delete_expired_usages(session)
