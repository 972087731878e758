"""Builds the chat messages. Budgets are in characters, because tokenizers differ between models.

Student and course text travels only inside JSON strings, so it cannot add a source or a field.
"""

import json
import re
from typing import Any

from chiron.tutor.attachments import Attachment
from chiron.tutor.budget import take_within_budget, truncate_text
from chiron.tutor.history import Exchange
from chiron.tutor.instructions import build_system_prompt
from chiron.tutor.markers import ATTACHMENT_NUMBER, format_marker, remove_markers
from chiron.tutor.model_client import ChatMessage
from chiron.tutor.schedule import Schedule, ScheduleEntry
from chiron.tutor.sources import Retrieval
from chiron.tutor.turns import Turn

ATTACHMENT_BUDGET = 6000
HISTORY_BUDGET = 6000
MAX_HISTORY_MESSAGE_LENGTH = 2000
SCHEDULE_LIST_BUDGET = 2000

# Model servers parse a chat template's control tokens inside message text too:
# <|im_start|>, <start_of_turn>, </s>, [INST].
CONTROL_TOKEN_START_PATTERN = re.compile(r"<(?=[|｜]|/?[A-Za-z_]+>)|\[(?=/?[A-Z_]{4,}\])")
# A document's own bibliography reference would read as a source marker.
REFERENCE_PATTERN = re.compile(r"\[(\d[\d,;–\- ]*)\]")


def build_prompt(turn: Turn, *, retrieval: Retrieval) -> list[ChatMessage]:
    system_prompt = build_system_prompt(
        style=turn.question.style, locale=turn.student.locale, has_match=retrieval.has_match
    )
    sources = [
        {
            "marker": format_marker(number),
            "document": _escape_references(source.document_title),
            "page": source.page,
            "text": _escape_references(source.text),
        }
        for number, source in enumerate(retrieval.sources, start=1)
    ]
    return [
        {"role": "system", "content": system_prompt},
        *_build_history_messages(turn.history.exchanges),
        _build_user_message(
            turn.question.text,
            schedule=_describe_schedule(turn.schedule),
            sources=sources,
            attachment=_describe_attachment(turn.attachment) if turn.attachment else None,
        ),
    ]


def _build_user_message(question_text: str, **material: object) -> ChatMessage:
    content = _encode_json({**material, "question": question_text})
    return {"role": "user", "content": _escape_control_tokens(content)}


def _build_history_messages(exchanges: list[Exchange]) -> list[ChatMessage]:
    message_pairs = take_within_budget(
        map(_build_message_pair, exchanges),
        budget=HISTORY_BUDGET,
        get_length=lambda pair: sum(len(message["content"]) for message in pair),
    )
    return [message for pair in reversed(message_pairs) for message in pair]


def _build_message_pair(exchange: Exchange) -> list[ChatMessage]:
    # An earlier answer's markers refer to that turn's sources.
    answer_text = truncate_text(remove_markers(exchange.answer_text), MAX_HISTORY_MESSAGE_LENGTH)
    return [
        _build_user_message(truncate_text(exchange.question_text, MAX_HISTORY_MESSAGE_LENGTH)),
        {"role": "assistant", "content": _escape_control_tokens(answer_text)},
    ]


def _describe_attachment(attachment: Attachment) -> dict[str, Any]:
    field_budget = ATTACHMENT_BUDGET // len(attachment.prompt_fields)
    return {
        "marker": format_marker(ATTACHMENT_NUMBER),
        **attachment.context.model_dump(include={"type", "title", "number"}),
        **{
            name: _escape_references(truncate_text(text, field_budget))
            for name, text in attachment.prompt_fields.items()
        },
    }


def _describe_schedule(schedule: Schedule) -> dict[str, Any]:
    def limit_entries(entries: list[ScheduleEntry]) -> list[ScheduleEntry]:
        return take_within_budget(
            entries, budget=SCHEDULE_LIST_BUDGET, get_length=lambda entry: len(_encode_json(entry))
        )

    return {
        "current_time": schedule.current_time,
        "labs": limit_entries(schedule.labs),
        "assessments": limit_entries(schedule.assessments),
    }


def _encode_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False)


def _escape_control_tokens(text: str) -> str:
    return CONTROL_TOKEN_START_PATTERN.sub(r"\g<0> ", text)


def _escape_references(text: str) -> str:
    return REFERENCE_PATTERN.sub(r"(\1)", text)
