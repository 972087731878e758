import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from pathlib import Path
from zoneinfo import ZoneInfo

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from chiron.accounts.models import User
from chiron.core.mail import build_message
from chiron.notifications.models import NotificationKind

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
TEXTS_BY_LOCALE = json.loads((TEMPLATE_DIRECTORY / "texts.json").read_bytes())

environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class DueItem:
    title: str
    course_title: str
    due_at: datetime


def render_message(
    kind: NotificationKind, user: User, due_items: Sequence[DueItem] = ()
) -> EmailMessage:
    locale = user.locale or user.device_locale or user.institution.default_locale
    texts = TEXTS_BY_LOCALE[locale]
    values = {"name": user.display_name, "email": user.email, "institution": user.institution.name}

    def format_due_time(due_at: datetime) -> str:
        local_time = due_at.astimezone(ZoneInfo(user.institution.time_zone))
        return f"{texts['weekdays'][local_time.weekday()]}, {local_time:%H:%M}"

    context = {
        "locale": locale,
        "subject": texts[kind]["subject"].format_map(values),
        "greeting": texts["greeting"].format_map(values),
        "body": texts[kind]["body"].format_map(values),
        "footer": texts[kind]["footer"].format_map(values),
        "due_items": due_items,
        "format_due_time": format_due_time,
    }
    return build_message(
        recipient_name=user.display_name,
        recipient_email=user.email,
        subject=context["subject"],
        text=environment.get_template("message.txt").render(context),
        html=environment.get_template("message.html").render(context),
    )
