"""Removes the Markdown marks of an answer, so that search sees the text that the student read.

A CommonMark parser would corrupt clinical text such as "2*3*4" and ">5 mmol/L".
"""

import re

from chiron.tutor.markers import remove_markers

# A code fence, a horizontal rule, or the delimiter row of a table.
MARKUP_LINE_PATTERN = re.compile(r"\s*```.*|[\s|:*_=-]{3,}")
# The marks of headings, list items and quotes. "> 38 °C" is a comparison.
BLOCK_PREFIX_PATTERN = re.compile(r"^\s*(?:(?:#{1,6}|[-*+]|\d{1,3}[.)]|>(?! [-−.]?\d)) +)+")
# The last group of each pattern is the text to keep.
INLINE_PATTERNS = (
    re.compile(r"`([^`]+)`"),
    re.compile(r"\[([^\[\]]+)\]\(https?:[^()]*\)"),
    re.compile(r"(?<!\d)\*\*(?=\S)(.+?)(?<=\S)\*\*(?!\*)"),
    re.compile(r"(?<![\w)%*])(\*|__?)(?=[^\s*_])(.+?)(?<=\S)\1(?!\w)"),
)


def convert_to_plain_text(markdown: str) -> str:
    """Return `markdown` without marks and citation markers. Every line keeps its line number."""
    return "\n".join(_convert_line(line) for line in markdown.split("\n"))


def _convert_line(line: str) -> str:
    if MARKUP_LINE_PATTERN.fullmatch(line):
        return ""
    text = remove_markers(BLOCK_PREFIX_PATTERN.sub("", line)).strip()
    for pattern in INLINE_PATTERNS:
        text = pattern.sub(lambda match: match.groups()[-1], text)
    if text.startswith("|"):
        text = text.strip("|").replace("|", " · ")
    return " ".join(text.split())
