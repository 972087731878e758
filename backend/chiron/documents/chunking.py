"""Cuts the text of one page into sentence-aligned chunks."""

import textwrap
from collections.abc import Iterator

from chiron.documents.sentences import TERMINATOR_PATTERN, split_lines, split_sentences

TARGET_WORD_COUNT = 80
MIN_LAST_CHUNK_WORD_COUNT = 25
MAX_SHORT_LINE_WORD_COUNT = 12
# Bounds text without punctuation or spaces, which would overflow the embedding model's context.
MAX_SENTENCE_LENGTH = 800
MAX_PREFIX_LENGTH = 400
MAX_CHUNK_LENGTH = MAX_PREFIX_LENGTH + MAX_SENTENCE_LENGTH


def split_into_chunks(page_text: str) -> list[str]:
    """Return chunks of about TARGET_WORD_COUNT words that keep the page's text and newlines."""
    remaining_word_count = _count_words(page_text)
    chunks: list[str] = []
    for segment in _split_into_segments(page_text):
        if chunks and _should_append(chunks[-1], segment, remaining_word_count):
            chunks[-1] += segment
        else:
            chunks.append(segment)
        remaining_word_count -= _count_words(segment)
    return [chunk.strip() for chunk in chunks]


def _should_append(chunk: str, segment: str, remaining_word_count: int) -> bool:
    if len(chunk) + len(segment) > MAX_CHUNK_LENGTH:
        return False
    is_nearer_to_target = _count_words(chunk) + _count_words(segment) / 2 <= TARGET_WORD_COUNT
    return is_nearer_to_target or remaining_word_count < MIN_LAST_CHUNK_WORD_COUNT


def _split_into_segments(page_text: str) -> Iterator[str]:
    """Yield each sentence with its trailing separator, prefixed by the short lines before it.

    A heading thus stays with its first sentence, and a small table or list stays whole.
    """
    prefix = ""
    for line in split_lines(page_text):
        if _is_short_line(line):
            if len(prefix) + len(line) >= MAX_PREFIX_LENGTH:
                yield prefix
                prefix = ""
            prefix += f"{line}\n"
            continue
        sentences = [part for text in split_sentences(line) for part in _limit_length(text)]
        for count, sentence in enumerate(sentences, start=1):
            yield prefix + sentence + ("\n" if count == len(sentences) else " ")
            prefix = ""
    if prefix:
        yield prefix


def _is_short_line(line: str) -> bool:
    return (
        len(line) < MAX_PREFIX_LENGTH
        and _count_words(line) <= MAX_SHORT_LINE_WORD_COUNT
        and not TERMINATOR_PATTERN.search(line)
    )


def _limit_length(sentence: str) -> list[str]:
    if len(sentence) <= MAX_SENTENCE_LENGTH:
        return [sentence]
    return textwrap.wrap(sentence, MAX_SENTENCE_LENGTH, break_on_hyphens=False)


def _count_words(text: str) -> int:
    return len(text.split())
