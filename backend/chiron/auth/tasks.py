from datetime import timedelta

from chiron.auth import service
from chiron.core.database import open_system_transaction
from chiron.core.tasks import register_task


@register_task(interval=timedelta(hours=1))
async def delete_expired_credentials() -> None:
    async with open_system_transaction() as session:
        await service.delete_expired_credentials(session)
