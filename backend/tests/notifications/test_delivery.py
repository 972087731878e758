import smtplib

import pytest
from kombu.exceptions import OperationalError

from chiron.core.tasks import celery_app
from chiron.notifications.outbox import RETRY_DELAY
from chiron.notifications.tasks import send_pending_mail
from tests import factories

EMAIL = "eleni@example.edu"


@pytest.fixture
def invite_student(admin_client, course):
    async def post_invitation(name="Eleni Pappa"):
        return await admin_client.post(
            f"/admin/courses/{course.id}/invitations", json={"email": EMAIL, "name": name}
        )

    return post_invitation


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_invitation_has_a_part_that_names_the_account(
    invite_student, run_enqueued_tasks, mail_server, subtype
):
    await invite_student()

    await run_enqueued_tasks()

    [message] = mail_server.messages
    assert EMAIL in message.get_body([subtype]).get_content()


async def test_invitation_uses_the_institution_language(invite_student, institution, mail_server):
    await factories.update_record(institution, default_locale="el")
    await invite_student()

    await send_pending_mail()

    assert mail_server.messages[0]["Subject"] == "School of Nursing: πρόσκληση στο Chiron"


@pytest.mark.parametrize("column", ["locale", "device_locale"])
async def test_deletion_is_confirmed_in_the_student_language(
    client, user, run_enqueued_tasks, mail_server, column
):
    await factories.update_record(user, **{column: "el"})

    await client.delete("/me")
    await run_enqueued_tasks()

    assert mail_server.messages[0]["Subject"] == "Ο λογαριασμός σου στο Chiron διαγράφηκε"


@pytest.mark.parametrize(
    "name",
    [
        "Eleni\r\nBcc: other@example.edu",
        'Eleni" <other@example.edu>, "Pappa',
        "=?utf-8?q?Eleni=0ABcc:_other@example.edu?=",
        "Παπαδοπούλου-Κωνσταντινίδου, Ελένη-Αικατερίνη <other@example.edu>, του Χαραλάμπους",
    ],
)
async def test_a_name_adds_no_recipient(invite_student, mail_server, name):
    await invite_student(name)

    await send_pending_mail()

    [message] = mail_server.messages
    assert [address.addr_spec for address in message["To"].addresses] == [EMAIL]
    assert message["Bcc"] is None


async def test_a_name_stays_text_in_html(invite_student, mail_server):
    await invite_student("<b>Eleni</b> {email}")

    await send_pending_mail()

    html = mail_server.messages[0].get_body(["html"]).get_content()
    assert "&lt;b&gt;Eleni&lt;/b&gt; {email}" in html


async def test_mail_is_sent_once(invite_student, mail_server, advance_clock):
    await invite_student()
    await send_pending_mail()

    advance_clock(RETRY_DELAY)
    await send_pending_mail()

    assert len(mail_server.messages) == 1


async def test_mail_is_retried_after_a_mail_server_outage(
    invite_student, mail_server, advance_clock
):
    await invite_student()
    mail_server.connection_error = ConnectionRefusedError()
    await send_pending_mail()

    mail_server.connection_error = None
    advance_clock(RETRY_DELAY)
    await send_pending_mail()

    assert len(mail_server.messages) == 1


@pytest.mark.parametrize(("smtp_code", "expected_count"), [(450, 1), (550, 0)])
async def test_a_refused_recipient_is_retried_only_if_the_refusal_is_temporary(
    invite_student, mail_server, advance_clock, smtp_code, expected_count
):
    await invite_student()
    mail_server.send_error = smtplib.SMTPRecipientsRefused({EMAIL: (smtp_code, b"Refused")})
    await send_pending_mail()

    mail_server.send_error = None
    advance_clock(RETRY_DELAY)
    await send_pending_mail()

    assert len(mail_server.messages) == expected_count


async def test_scheduled_run_sends_mail_that_a_broker_outage_left(
    invite_student, mail_server, monkeypatch
):
    def refuse_task(name, args):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(celery_app, "send_task", refuse_task)
    response = await invite_student()

    await send_pending_mail()

    assert (response.status_code, len(mail_server.messages)) == (200, 1)
