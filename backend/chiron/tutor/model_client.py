"""The client of the institution's chat model server (OpenAI-compatible protocol)."""

from collections.abc import Callable
from functools import cache
from typing import Literal, TypedDict

import httpx
from pydantic import BaseModel, JsonValue, ValidationError

from chiron.core.errors import ModelUnavailableError
from chiron.core.settings import get_settings
from chiron.documents.embedding import CONNECT_TIMEOUT_SECONDS
from chiron.tutor.models import FinishReason

MAX_OUTPUT_TOKEN_COUNT = 800
FINISH_REASONS: dict[str, FinishReason] = {"stop": "complete", "length": "truncated"}


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class Delta(BaseModel):
    """Omits `reasoning` and `reasoning_content`, so those fields are never read."""

    content: str | None = None


class Choice(BaseModel):
    delta: Delta = Delta()
    finish_reason: str | None = None


class CompletionChunk(BaseModel):
    choices: list[Choice] = []
    error: JsonValue = None


@cache
def get_chat_client() -> httpx.AsyncClient:
    # llama.cpp's server fails streams on a reused connection.
    return httpx.AsyncClient(limits=httpx.Limits(max_connections=None, max_keepalive_connections=0))


async def stream_completion(
    messages: list[ChatMessage], *, handle_text: Callable[[str], None]
) -> FinishReason:
    """Pass each piece of the model's output to `handle_text`, and return why the output ended."""
    settings = get_settings()
    api_key = settings.chat_model_api_key
    try:
        async with get_chat_client().stream(
            "POST",
            f"{settings.chat_model_url.rstrip('/')}/chat/completions",
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else None,
            json={
                "model": settings.chat_model_name,
                "messages": messages,
                "max_tokens": MAX_OUTPUT_TOKEN_COUNT,
                "stream": True,
            },
            # The caller limits the whole answer, and a read timeout would set a timer per token.
            timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
        ) as response:
            return await _read_events(response, handle_text)
    except httpx.RequestError as error:
        message = f"The chat server did not respond ({type(error).__name__})."
        raise ModelUnavailableError(message) from error


async def _read_events(
    response: httpx.Response, handle_text: Callable[[str], None]
) -> FinishReason:
    if not response.is_success:
        raise ModelUnavailableError(f"The chat server returned HTTP {response.status_code}.")
    async for line in response.aiter_lines():
        field_name, _, data = line.partition(":")
        if field_name != "data" or data.strip() == "[DONE]":
            continue
        for choice in _parse_chunk(data).choices:
            if choice.delta.content:
                # PostgreSQL cannot store NUL.
                handle_text(choice.delta.content.replace("\0", ""))
            if choice.finish_reason in FINISH_REASONS:
                return FINISH_REASONS[choice.finish_reason]
    raise ModelUnavailableError("The chat stream ended without finish_reason 'stop' or 'length'.")


def _parse_chunk(data: str) -> CompletionChunk:
    try:
        chunk = CompletionChunk.model_validate_json(data)
    except ValidationError as error:
        raise ModelUnavailableError("The chat server sent a malformed event.") from error
    if chunk.error is not None:
        raise ModelUnavailableError("The chat server reported an error in mid-stream.")
    return chunk
