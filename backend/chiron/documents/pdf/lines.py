"""Reads a PDF page as lines of text with their positions."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

import pypdfium2 as pdfium

from chiron.documents.pdf.characters import LINE_END_HYPHENS, normalize_line, restore_characters
from chiron.documents.pdf.glyphs import GlyphReader

FRAGMENT_PATTERN = re.compile(rf"\S[^\r\n{LINE_END_HYPHENS}]*[{LINE_END_HYPHENS}]?")
TOKEN_PATTERN = re.compile(r"\S+")
WORD_PATTERN = re.compile(r"[^\W\d_]+")


@dataclass(frozen=True, slots=True)
class Line:
    """Lengths are in points; `baseline` is the height above the page's centre."""

    text: str
    left: float
    right: float
    baseline: float
    size: float
    font_names: tuple[bytes, ...]


@dataclass(frozen=True, slots=True)
class PageLayout:
    height: float
    lines: list[Line]


def is_same_size(first_size: float, second_size: float) -> bool:
    return math.isclose(first_size, second_size, rel_tol=0.06)


def read_page_layout(page: pdfium.PdfPage) -> PageLayout:
    reader = GlyphReader(page)
    text = reader.read_text()
    characters = restore_characters(text, reader)
    lines = [
        _build_line(text, characters, span, reader)
        for row_span in _join_fragments(text, characters, reader)
        for span in _split_at_margin_notes(text, row_span, reader)
    ]
    return PageLayout(page.get_height(), [line for line in lines if line.text])


def _join_fragments(text: str, characters: list[str], reader: GlyphReader) -> list[range]:
    """Return the span of each row, undoing the line breaks that PDFium puts after a superscript."""
    spans: list[range] = []
    for match in FRAGMENT_PATTERN.finditer(text):
        start, stop = match.start(), match.start() + len(match[0].rstrip())
        if spans:
            previous_stop = spans[-1].stop
            previous, glyph = reader.get_glyph(previous_stop - 1), reader.get_glyph(start)
            gap, size = glyph.left - previous.right, max(glyph.size, previous.size)
            if abs(gap) < 0.6 * size and abs(glyph.baseline - previous.baseline) < 0.7 * size:
                if gap < 0.15 * size:
                    characters[previous_stop:start] = [""] * (start - previous_stop)
                start = spans.pop().start
        spans.append(range(start, stop))
    return spans


def _split_at_margin_notes(text: str, span: range, reader: GlyphReader) -> Iterator[range]:
    """Split `span` where the font size changes across a horizontal jump."""
    start = span.start
    if not is_same_size(reader.get_glyph(span[0]).size, reader.get_glyph(span[-1]).size):
        for token, next_token in pairwise(TOKEN_PATTERN.finditer(text, span.start, span.stop)):
            before, after = reader.get_glyph(token.end() - 1), reader.get_glyph(next_token.start())
            is_jump = abs(after.left - before.right) > 1.5 * max(before.size, after.size)
            # A bullet or list number has no word before the jump, and stays with its text.
            has_word = WORD_PATTERN.search(text, start, token.end())
            if is_jump and has_word and not is_same_size(before.size, after.size):
                yield range(start, token.end())
                start = next_token.start()
    yield range(start, span.stop)


def _build_line(text: str, characters: list[str], span: range, reader: GlyphReader) -> Line:
    # The end of the longest word is unlikely to be a bullet, a superscript or a drop capital.
    words = WORD_PATTERN.findall(text, span.start, span.stop)
    longest_word = max(words, key=len, default=text[span.start])
    sample_index = text.index(longest_word, span.start) + len(longest_word) - 1
    sample = reader.get_glyph(sample_index)
    return Line(
        text=normalize_line("".join(characters[span.start : span.stop])),
        left=reader.get_glyph(span[0]).left,
        right=reader.get_glyph(span[-1]).right,
        baseline=sample.baseline,
        size=sample.size,
        font_names=tuple({reader.get_font_name(sample_index), reader.get_font_name(span[-1])}),
    )
