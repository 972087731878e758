from datetime import timedelta

from chiron.accounts import deletion
from chiron.core.database import open_system_transaction
from chiron.core.tasks import register_task


@register_task(interval=timedelta(hours=1))
async def purge_deleted_users() -> None:
    async with open_system_transaction() as session:
        await deletion.purge_deleted_users(session)
