"""Streams a text word by word, in the events that llama.cpp's server sends."""

import asyncio
import json
import re
from collections.abc import AsyncIterator
from dataclasses import dataclass

WORD_PATTERN = re.compile(r"\s*\S+")


@dataclass(frozen=True)
class Pace:
    start_delay_seconds: float = 0.3
    word_delay_seconds: float = 0.035


async def stream_events(text: str, *, max_word_count: int | None, pace: Pace) -> AsyncIterator[str]:
    words = WORD_PATTERN.findall(text)
    sent_words = words[:max_word_count]
    yield format_delta({"role": "assistant", "content": None})
    await asyncio.sleep(pace.start_delay_seconds)
    for word in sent_words:
        yield format_delta({"content": word})
        await asyncio.sleep(pace.word_delay_seconds)
    yield format_delta({}, finish_reason="stop" if sent_words == words else "length")
    yield format_chunk(choices=[], usage={"completion_tokens": len(sent_words)})
    yield "data: [DONE]\n\n"


def format_delta(delta: dict[str, str | None], finish_reason: str | None = None) -> str:
    return format_chunk(choices=[{"index": 0, "delta": delta, "finish_reason": finish_reason}])


def format_chunk(**fields: object) -> str:
    return f"data: {json.dumps({'object': 'chat.completion.chunk', **fields})}\n\n"
