"""SMTP. `connect_to_smtp` and the methods of its result are blocking."""

import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import make_msgid
from urllib.parse import unquote

from chiron.core.clock import get_current_time
from chiron.core.settings import get_settings

TIMEOUT_SECONDS = 10


def connect_to_smtp() -> smtplib.SMTP:
    url = get_settings().smtp_url
    host, port = url.host or "", url.port or 0
    tls_context = ssl.create_default_context()
    connection: smtplib.SMTP
    if url.scheme == "smtps":
        connection = smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=tls_context)
    else:
        connection = smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
        # A password is never sent unencrypted.
        if url.username:
            connection.starttls(context=tls_context)
    if url.username:
        connection.login(unquote(url.username), unquote(url.password or ""))
    return connection


def sanitize_header_text(text: str) -> str:
    """Keep `text` on one line, and keep "=?…?=" in it from being decoded as an encoded word."""
    return " ".join(text.split()).replace("=?", "= ?")


def build_message(
    *, recipient_name: str, recipient_email: str, subject: str, text: str, html: str
) -> EmailMessage:
    username, domain = recipient_email.rsplit("@", 1)
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    message["From"] = get_settings().mail_from
    message["To"] = Address(sanitize_header_text(recipient_name), username, domain)
    message["Subject"] = sanitize_header_text(subject)
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text)
    message.add_alternative(html, subtype="html")
    return message
