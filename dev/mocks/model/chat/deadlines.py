"""Answers questions about dates from the prompt's schedule."""

import re
from datetime import datetime
from typing import Any

from dev.mocks.model.chat.phrases import MONTH_NAMES, PHRASES, WEEKDAY_NAMES
from dev.mocks.model.chat.prompt import Prompt
from dev.mocks.model.terms import extract_stems, fold_text

MAX_LATER_ENTRY_COUNT = 3
# Matched against text without case or accents.
DEADLINE_QUESTION_PATTERN = re.compile(
    r"\b(?:due(?! to)|overdue|deadlines?|time limit|many attempts)\b|προθεσμ|εκπροθεσμ|οριο χρονου"
    r"|\b(?:when (?:is|are|does)|next|upcoming|ποτε|επομεν).*"
    r"\b(?:labs?\b|assessment|quiz|exams?\b|εργαστηρι|αξιολογησ|κουιζ|τεστ)"
)

Entry = dict[str, Any]


def is_deadline_question(question: str) -> bool:
    return DEADLINE_QUESTION_PATTERN.search(fold_text(question)) is not None


def describe_deadlines(prompt: Prompt) -> str:
    """List the entries that the question names, or else everything that is still to do."""
    entries = [*prompt.schedule["labs"], *prompt.schedule["assessments"]]
    question_stems = extract_stems(prompt.question)
    named_entries = [entry for entry in entries if extract_stems(entry["title"]) <= question_stems]
    if named_entries:
        return format_entries(named_entries, prompt)

    phrases = PHRASES[prompt.locale]
    groups = group_entries(entries, now=parse_time(prompt.schedule["current_time"]))
    paragraphs = [] if groups["this_week"] else [phrases["nothing_this_week"]]
    for group_name, group in groups.items():
        if group:
            paragraphs += [phrases[group_name], format_entries(group, prompt)]
    return "\n\n".join(paragraphs)


def group_entries(entries: list[Entry], *, now: datetime) -> dict[str, list[Entry]]:
    this_week, overdue, later = [], [], []
    for entry in sorted(filter(get_deadline, entries), key=get_deadline):
        deadline = get_deadline(entry)
        is_closed_assessment = "closes_at" in entry and deadline < now
        if is_closed_assessment or entry.get("attempts_used"):
            continue
        if deadline < now:
            overdue.append(entry)
        elif deadline.isocalendar()[:2] == now.isocalendar()[:2]:
            this_week.append(entry)
        else:
            later.append(entry)
    return {"this_week": this_week, "overdue": overdue, "later": later[:MAX_LATER_ENTRY_COUNT]}


def parse_time(text: str) -> datetime:
    _weekday, local_time = text.split(maxsplit=1)
    return datetime.fromisoformat(local_time)


def get_deadline(entry: Entry) -> datetime | None:
    text = entry.get("due_at") or entry.get("closes_at")
    return parse_time(text) if text else None


def format_entries(entries: list[Entry], prompt: Prompt) -> str:
    lines = []
    for number, entry in enumerate(entries, start=1):
        list_marker = f"{number}." if prompt.style == "steps" else "-"
        lines.append(f"{list_marker} **{entry['title']}**: {format_details(entry, prompt.locale)}")
    return "\n".join(lines)


def format_details(entry: Entry, locale: str) -> str:
    phrases = PHRASES[locale]
    deadline = get_deadline(entry)
    details = [format_time(deadline, locale) if deadline else phrases["no_deadline"]]
    if entry.get("time_limit_min"):
        details.append(phrases["time_limit"].format(minutes=entry["time_limit_min"]))
    if "max_attempts" in entry:
        details.append(
            phrases["attempts"].format(used=entry["attempts_used"], maximum=entry["max_attempts"])
        )
    return " · ".join(details)


def format_time(time: datetime, locale: str) -> str:
    weekday_name = WEEKDAY_NAMES[locale][time.weekday()]
    return f"{weekday_name} {time.day} {MONTH_NAMES[locale][time.month - 1]}, {time:%H:%M}"
