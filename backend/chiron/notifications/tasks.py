from datetime import timedelta

from chiron.core.database import open_system_transaction
from chiron.core.tasks import register_task
from chiron.notifications import delivery, outbox, reminders


@register_task(interval=timedelta(minutes=1))
async def send_pending_mail() -> None:
    await delivery.deliver_pending_mail()


@register_task(interval=timedelta(minutes=30))
async def queue_reminders() -> None:
    async with open_system_transaction() as session:
        await reminders.queue_reminders(session)


@register_task(interval=timedelta(hours=1))
async def delete_finished_notifications() -> None:
    async with open_system_transaction() as session:
        await outbox.delete_finished_notifications(session)
