from datetime import timedelta

from chiron.core.database import open_system_transaction
from chiron.core.tasks import register_task
from chiron.media import service


@register_task(interval=timedelta(hours=1))
async def delete_unreferenced_files() -> None:
    async with open_system_transaction() as session:
        await service.delete_unreferenced_files(session)
