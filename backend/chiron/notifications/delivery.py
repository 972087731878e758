import asyncio
import logging
import smtplib
from collections.abc import Sequence
from contextlib import closing
from email.message import EmailMessage

from sqlalchemy import Row

from chiron.accounts.models import User
from chiron.core.database import open_student_transaction, open_system_transaction
from chiron.core.mail import connect_to_smtp
from chiron.notifications import outbox
from chiron.notifications.models import Notification, NotificationKind
from chiron.notifications.reminders import list_due_items
from chiron.notifications.rendering import render_message

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_CODE = 500


async def deliver_pending_mail() -> None:
    """Send batches until none is due or the mail server fails."""
    while True:
        async with open_system_transaction() as session:
            batch = await outbox.claim_notifications(session)
        if not batch:
            return
        try:
            await deliver_batch(batch)
        except OSError as error:
            logger.warning("Mail server failed (%r); retrying in %s.", error, outbox.RETRY_DELAY)
            return


async def deliver_batch(batch: Sequence[Row[Notification, User]]) -> None:
    with closing(await asyncio.to_thread(connect_to_smtp)) as connection:
        for notification, user in batch:
            message = await compose_message(notification.kind, user)
            if message is None or await asyncio.to_thread(send_message, connection, message, user):
                async with open_system_transaction() as session:
                    outbox.finish_notification(session, notification=notification)


async def compose_message(kind: NotificationKind, user: User) -> EmailMessage | None:
    """Return None when the notification no longer applies."""
    if kind == "deletion":
        return render_message(kind, user)
    if user.deletion_requested_at is not None:
        return None
    if kind == "invitation":
        return render_message(kind, user)
    async with open_student_transaction(user.id) as session:
        due_items = await list_due_items(session)
    return render_message(kind, user, due_items) if due_items and user.reminders_enabled else None


def send_message(connection: smtplib.SMTP, message: EmailMessage, user: User) -> bool:
    """Return False if the server asks for a later attempt at this recipient."""
    try:
        connection.send_message(message, to_addrs=[user.email])
    except smtplib.SMTPRecipientsRefused as error:
        smtp_code, _ = error.recipients[user.email]
        logger.warning("Mail server refused the address of user %s with %d.", user.id, smtp_code)
        return smtp_code >= MIN_PERMANENT_SMTP_CODE
    except smtplib.SMTPDataError as error:
        logger.warning("Mail server refused mail to user %s with %d.", user.id, error.smtp_code)
        return error.smtp_code >= MIN_PERMANENT_SMTP_CODE
    except smtplib.SMTPNotSupportedError:
        logger.warning("Mail server lacks SMTPUTF8, which the address of user %s needs.", user.id)
    return True
