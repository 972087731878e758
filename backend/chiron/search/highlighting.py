"""Locates the matches of a normalized query in the original text."""

import re
from bisect import bisect_right
from functools import lru_cache
from itertools import accumulate

from chiron.core.text import normalize_text
from chiron.search.schemas import TextSegment

ELLIPSIS = "…"
# The leading context is short, so that the match is in the first line of a narrow row.
LEADING_CONTEXT_LENGTH = 20
TRAILING_CONTEXT_LENGTH = 80

_normalize_character = lru_cache(maxsize=1024)(normalize_text)


def find_match_spans(text: str, query: str) -> list[tuple[int, int]]:
    """Return the ordered, disjoint (start, end) offsets in `text` of the normalized `query`."""
    # A character normalizes to none (a combining accent), one, or several ("ß" to "ss").
    normalized_characters = list(map(_normalize_character, text))
    end_offsets = list(accumulate(map(len, normalized_characters)))

    spans: list[tuple[int, int]] = []
    for match in re.finditer(re.escape(query), "".join(normalized_characters)):
        start = bisect_right(end_offsets, match.start())
        last_index = bisect_right(end_offsets, match.end() - 1)
        # Includes the combining accents that follow the last character.
        end = bisect_right(end_offsets, end_offsets[last_index])
        if spans and start <= spans[-1][1]:
            start, _ = spans.pop()
        spans.append((start, end))
    return spans


def split_into_segments(text: str, query: str) -> list[TextSegment]:
    segments = []
    offset = 0
    for start, end in find_match_spans(text, query):
        if start > offset:
            segments.append(TextSegment(text=text[offset:start], is_match=False))
        segments.append(TextSegment(text=text[start:end], is_match=True))
        offset = end
    if offset < len(text):
        segments.append(TextSegment(text=text[offset:], is_match=False))
    return segments


def extract_snippet(text: str, query: str) -> str:
    """Return the words around the first match of `query`, or the first words if there is none."""
    start, end = next(iter(find_match_spans(text, query)), (0, 0))
    prefix, suffix = text[:start], text[end:]
    if len(prefix) > LEADING_CONTEXT_LENGTH:
        prefix = ELLIPSIS + prefix[-LEADING_CONTEXT_LENGTH:].split(" ", 1)[-1]
    if len(suffix) > TRAILING_CONTEXT_LENGTH:
        suffix = suffix[:TRAILING_CONTEXT_LENGTH].rsplit(" ", 1)[0] + ELLIPSIS
    return prefix + text[start:end] + suffix
