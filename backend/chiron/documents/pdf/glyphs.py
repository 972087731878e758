"""The position, size and font of the characters on a PDF page."""

import ctypes
import math
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw


class Glyph(NamedTuple):
    """Lengths are in points from the page's centre, along the text's own (rotated) axes."""

    left: float
    right: float
    baseline: float
    size: float


class GlyphReader:
    """Measures characters on demand, since measuring all of them is several times slower."""

    def __init__(self, page: pdfium.PdfPage) -> None:
        self._text_page = page.get_textpage()
        left, bottom, right, top = page.get_bbox()
        self._center = ((left + right) / 2, (bottom + top) / 2)
        self._glyphs: dict[int, Glyph] = {}

    def read_text(self) -> str:
        """Return the page's text, with each character at its PDFium character index."""
        text: str = self._text_page.get_text_range()
        character_count = self._text_page.count_chars()
        if len(text) == character_count:
            return text
        # The bulk call omits unmapped characters and merges surrogate pairs, shifting the indexes.
        return "".join(
            chr(pdfium_raw.FPDFText_GetUnicode(self._text_page.raw, index))
            for index in range(character_count)
        )

    def get_glyph(self, index: int) -> Glyph:
        if index not in self._glyphs:
            self._glyphs[index] = self._measure_glyph(index)
        return self._glyphs[index]

    def get_font_name(self, index: int) -> bytes:
        name = ctypes.create_string_buffer(128)
        pdfium_raw.FPDFText_GetFontInfo(self._text_page.raw, index, name, len(name), None)
        return name.value

    def _measure_glyph(self, index: int) -> Glyph:
        handle = self._text_page.raw
        matrix, box = pdfium_raw.FS_MATRIX(), pdfium_raw.FS_RECTF()
        origin_x, origin_y = ctypes.c_double(), ctypes.c_double()
        pdfium_raw.FPDFText_GetMatrix(handle, index, matrix)
        pdfium_raw.FPDFText_GetLooseCharBox(handle, index, box)
        pdfium_raw.FPDFText_GetCharOrigin(handle, index, origin_x, origin_y)

        angle = math.atan2(matrix.b, matrix.a)
        cosine, sine = math.cos(angle), math.sin(angle)
        x, y = origin_x.value - self._center[0], origin_y.value - self._center[1]
        left = x * cosine + y * sine
        width = abs((box.right - box.left) * cosine) + abs((box.top - box.bottom) * sine)
        # Many producers set the font size to 1 and scale the text with the matrix.
        size = pdfium_raw.FPDFText_GetFontSize(handle, index) * math.hypot(matrix.c, matrix.d)
        return Glyph(left, left + width, y * cosine - x * sine, abs(size))
