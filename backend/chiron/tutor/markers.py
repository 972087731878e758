"""Validates and renumbers the [n] markers with which the model cites its sources."""

import re
from collections.abc import Collection
from dataclasses import dataclass

ATTACHMENT_NUMBER = 0

# "[2]", "[1, 3]" or "[2-4]". Longer numbers, as in "[135-145]" or "[12-20]", are clinical text.
MARKER_ITEM = r"(?:\d[-–]\d|\d{1,2})"
MARKER = rf"\[{MARKER_ITEM}(?:[,;] ?{MARKER_ITEM})*\]"
MARKER_RUN_PATTERN = re.compile(rf"( ?)({MARKER}(?:,? ?{MARKER})*)")
NUMBER_RANGE_PATTERN = re.compile(r"(\d+)(?:[-–](\d+))?")
PARTIAL_MARKER_PATTERN = re.compile(r"\[[\d,;–\- ]*\Z")


@dataclass(frozen=True)
class CitedText:
    text: str
    # The prompt's number of each cited source: marker [n] in `text` refers to item n - 1.
    source_numbers: list[int]
    cites_attachment: bool


def format_marker(number: int) -> str:
    return f"[{number}]"


def renumber_markers(text: str, *, valid_numbers: Collection[int]) -> CitedText:
    """Number the markers in `valid_numbers` by first appearance, and remove all others.

    A prefix of `text` gets the same numbers, so they do not change while an answer streams.
    """
    new_numbers: dict[int, int] = {}
    seen_numbers: set[int] = set()

    def replace_run(match: re.Match[str]) -> str:
        leading_space, run = match.groups()
        numbers = _parse_numbers(run)
        seen_numbers.update(numbers)
        markers = [
            format_marker(new_numbers.setdefault(number, len(new_numbers) + 1))
            for number in numbers
            if number in valid_numbers
        ]
        return leading_space + "".join(markers) if markers else ""

    renumbered_text = MARKER_RUN_PATTERN.sub(replace_run, PARTIAL_MARKER_PATTERN.sub("", text))
    return CitedText(renumbered_text.strip(), list(new_numbers), ATTACHMENT_NUMBER in seen_numbers)


def remove_markers(text: str) -> str:
    return MARKER_RUN_PATTERN.sub("", text)


def _parse_numbers(run: str) -> list[int]:
    """Return the distinct numbers of adjacent markers, with ranges expanded."""
    numbers = (
        number
        for first, last in NUMBER_RANGE_PATTERN.findall(run)
        for number in range(int(first), int(last or first) + 1)
    )
    return list(dict.fromkeys(numbers))
