"""Joins wrapped lines, so that a newline ends a heading, list item, table row or paragraph."""

import re
from itertools import pairwise
from statistics import median

from chiron.documents.pdf.characters import SOFT_HYPHEN
from chiron.documents.pdf.lines import Line, is_same_size

# Multiples of the font size.
MAX_LINE_SPACING = 2.6
DEFAULT_LINE_SPACING = 1.4
MAX_PROSE_CHARACTER_WIDTH = 0.7
MIN_COLUMN_WIDTH = 16

WRAP_TOLERANCE_CHARACTER_COUNT = 4

LIST_MARKER_PATTERN = re.compile(r"[•◦▪■●○‣►➢✓]|(?:[-–*]|\(?(?:\d{1,2}|[a-zα-ω])[.)])\s")
WORD_BREAK_PATTERN = re.compile(rf"(?<=[^\W\d_]){SOFT_HYPHEN}(?=[a-zά-ώ])")
OPEN_COMPOUND_PATTERN = re.compile(rf"\S[-–/{SOFT_HYPHEN}]")


def join_lines(lines: list[Line]) -> str:
    text = "\n".join(_join_block(block) for block in _group_into_blocks(lines))
    # A hyphen next to a digit or before a capital is content: "5-10 mg", "IL-6", "anti-Xa".
    return WORD_BREAK_PATTERN.sub("", text).replace(SOFT_HYPHEN, "-")


def _group_into_blocks(lines: list[Line]) -> list[list[Line]]:
    """Group lines of one font size that follow each other down a column."""
    blocks: list[list[Line]] = []
    for line in lines:
        # Margin notes interrupt the body in mid-sentence, so an earlier block may continue.
        block = next((block for block in blocks[:-5:-1] if _is_below(line, block[-1])), None)
        if block:
            block.append(line)
        else:
            blocks.append([line])
    return blocks


def _is_below(line: Line, previous: Line) -> bool:
    spacing = previous.baseline - line.baseline
    return (
        is_same_size(line.size, previous.size)
        and -0.1 * line.size < spacing <= MAX_LINE_SPACING * line.size
        and line.left < previous.right + line.size
        and previous.left < line.right + 2 * line.size
    )


def _join_block(lines: list[Line]) -> str:
    column_right = max(line.right for line in lines)
    wrap_spacings = [
        line.baseline - next_line.baseline
        for line, next_line in pairwise(lines)
        if next_line.text[0].islower() and not _is_same_row(line, next_line)
    ]
    max_spacing = 1.1 * median(wrap_spacings or [DEFAULT_LINE_SPACING * lines[0].size])

    parts = [lines[0].text]
    for line, next_line in pairwise(lines):
        if not _is_wrapped(line, next_line, column_right, max_spacing):
            parts.append("\n")
        elif not OPEN_COMPOUND_PATTERN.match(line.text[-2:]):
            parts.append(" ")
        parts.append(next_line.text)
    return "".join(parts)


def _is_same_row(line: Line, next_line: Line) -> bool:
    return line.baseline - next_line.baseline < 0.5 * line.size


def _is_wrapped(line: Line, next_line: Line, column_right: float, max_spacing: float) -> bool:
    """Return whether `next_line` continues the paragraph of `line`."""
    if line.text.endswith(SOFT_HYPHEN) or _is_same_row(line, next_line):
        return True
    if LIST_MARKER_PATTERN.match(next_line.text):
        return False
    if line.baseline - next_line.baseline > max_spacing:
        return False

    next_words = next_line.text.split()
    if next_line.text[0].islower() and next_words[0].islower():
        # Two short, aligned lines are list items whose bullets are drawn as shapes.
        column_middle = (line.left + column_right) / 2
        is_aligned = abs(line.left - next_line.left) < 1
        is_list = is_aligned and max(line.right, next_line.right) < column_middle
        return not is_list and not line.text.endswith(":")

    # Before a capital or a digit, only a full line of prose in the same font has wrapped.
    # A number and its unit wrap together.
    wrapped_text = " ".join(next_words[: 2 if next_line.text[0].isdigit() else 1])
    width = line.right - line.left
    character_width = width / len(line.text)
    return (
        line.right + (len(wrapped_text) + WRAP_TOLERANCE_CHARACTER_COUNT) * character_width
        > column_right
        and width >= MIN_COLUMN_WIDTH * line.size
        and character_width <= MAX_PROSE_CHARACTER_WIDTH * line.size
        and not set(line.font_names).isdisjoint(next_line.font_names)
    )
