"""Reads the prompt that chiron.tutor.prompt builds."""

from dataclasses import dataclass
from typing import Any

from pydantic import BaseModel, ValidationError

from chiron.tutor.instructions import LANGUAGE_INSTRUCTIONS, STYLE_INSTRUCTIONS


class ChatMessage(BaseModel):
    role: str
    content: str


class UserMessage(BaseModel):
    question: str
    sources: list[dict[str, Any]] = []
    attachment: dict[str, Any] | None = None
    schedule: dict[str, Any] | None = None


@dataclass(frozen=True)
class Prompt:
    question: str
    sources: list[dict[str, Any]]
    attachment: dict[str, Any] | None
    schedule: dict[str, Any] | None
    style: str
    locale: str
    earlier_answers: str


def parse_prompt(messages: list[ChatMessage]) -> Prompt:
    def join_contents(role: str) -> str:
        return "\n".join(message.content for message in messages if message.role == role)

    def find_instruction(instructions: dict[str, str], default: str) -> str:
        system_prompt = join_contents("system")
        return next((key for key, text in instructions.items() if text in system_prompt), default)

    return Prompt(
        **parse_user_message(messages[-1].content).model_dump(),
        style=find_instruction(STYLE_INSTRUCTIONS, "concise"),
        locale=find_instruction(LANGUAGE_INSTRUCTIONS, "en"),
        earlier_answers=join_contents("assistant"),
    )


def parse_user_message(content: str) -> UserMessage:
    """Read Chiron's JSON message. Plain text, as sent with curl, is a question without sources."""
    try:
        return UserMessage.model_validate_json(content)
    except ValidationError:
        return UserMessage(question=content)
