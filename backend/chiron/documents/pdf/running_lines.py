"""Removes running headers, footers and page numbers.

A running line is small, lies in the top or bottom margin apart from the body, and either repeats
on nearby pages or counts the pages. A slide title is too large to qualify, and a repeated table
header is too near its rows.
"""

import re
from collections import Counter, defaultdict
from typing import NamedTuple

from chiron.documents.pdf.lines import Line, PageLayout

MARGIN_HEIGHT_RATIO = 0.12
MAX_SIZE_TO_PAGE_HEIGHT_RATIO = 0.025
MAX_SIZE_TO_BODY_SIZE_RATIO = 1.15
MIN_BODY_DISTANCE_TO_SIZE_RATIO = 2.0
MIN_PAGE_COUNT = 3
# Under one half, because left and right pages often have different headers.
MIN_PAGE_DENSITY = 0.4

PAGE_NUMBER_PATTERN = re.compile(r"^\W*(\d{1,4})\b|\b(\d{1,4})(?: ?(?:/|of|από) ?\d+)?\W*$")
CLINICAL_VALUE_PATTERN = re.compile(
    r"\d ?(?:%|°|(?:[mμnk]?g|mcg|[md]?l|[mμ]mol|meq|iu|units?|mmhg|bpm)\b)", re.IGNORECASE
)


class Signature(NamedTuple):
    """What running lines share: their text, or the offset of their number from the page index."""

    baseline: int
    text: str | None = None
    page_number_offset: int | None = None


def remove_running_lines(pages: list[PageLayout]) -> list[list[Line]]:
    """Return the remaining lines of each page."""
    body_size = _find_body_size(pages)
    margin_lines = [_find_margin_lines(page, body_size) for page in pages]

    page_indexes: defaultdict[Signature, set[int]] = defaultdict(set)
    for page_index, page in enumerate(pages):
        # A page without a body is no evidence that its only lines are running lines.
        if len(margin_lines[page_index]) < len(page.lines):
            for line in margin_lines[page_index]:
                for signature in _list_signatures(line, page_index):
                    page_indexes[signature].add(page_index)
    first_page_indexes = {
        signature: min(indexes)
        for signature, indexes in page_indexes.items()
        if _is_recurring(indexes)
    }

    def is_running(line: Line, page_index: int) -> bool:
        # A repeated sentence may be a warning, so its first occurrence stays.
        is_sentence = line.text.endswith((".", "!"))
        return any(
            not (is_sentence and (signature.text is None or first_index == page_index))
            for signature in _list_signatures(line, page_index)
            if (first_index := first_page_indexes.get(signature)) is not None
        )

    return [
        [
            line
            for line in page.lines
            if not (line in margin_lines[page_index] and is_running(line, page_index))
        ]
        for page_index, page in enumerate(pages)
    ]


def _find_body_size(pages: list[PageLayout]) -> float:
    character_counts: Counter[float] = Counter()
    for page in pages:
        for line in page.lines:
            character_counts[round(line.size, 1)] += len(line.text)
    return max(character_counts, key=lambda size: character_counts[size], default=0)


def _find_margin_lines(page: PageLayout, body_size: float) -> set[Line]:
    max_size = min(
        MAX_SIZE_TO_BODY_SIZE_RATIO * body_size, MAX_SIZE_TO_PAGE_HEIGHT_RATIO * page.height
    )
    margin_start = (0.5 - MARGIN_HEIGHT_RATIO) * page.height
    bottom_up = sorted(page.lines, key=lambda line: line.baseline)
    return {
        line
        for lines in (bottom_up, bottom_up[::-1])
        for line in _take_detached_lines(lines, margin_start)
        if line.size <= max_size and not CLINICAL_VALUE_PATTERN.search(line.text)
    }


def _take_detached_lines(lines: list[Line], margin_start: float) -> list[Line]:
    """Return the `lines` (ordered from a page edge inwards) before the first gap in the margin."""
    for count, line in enumerate(lines, start=1):
        if abs(line.baseline) < margin_start:
            break
        min_distance = MIN_BODY_DISTANCE_TO_SIZE_RATIO * line.size
        if count == len(lines) or abs(lines[count].baseline - line.baseline) >= min_distance:
            return lines[:count]
    return []


def _list_signatures(line: Line, page_index: int) -> list[Signature]:
    baseline = round(line.baseline)
    return [Signature(baseline, text=line.text)] + [
        Signature(baseline, page_number_offset=int(leading or trailing) - page_index)
        for leading, trailing in PAGE_NUMBER_PATTERN.findall(line.text)
    ]


def _is_recurring(page_indexes: set[int]) -> bool:
    page_span = max(page_indexes) - min(page_indexes) + 1
    return len(page_indexes) >= max(MIN_PAGE_COUNT, MIN_PAGE_DENSITY * page_span)
