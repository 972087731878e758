"""Repairs the characters whose plain extraction would change a clinical value."""

import re
import unicodedata

from chiron.documents.pdf.glyphs import Glyph, GlyphReader

SUPERSCRIPTS = dict(zip("0123456789+-−–", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻", strict=True))
SIGNED_NUMBER_PATTERN = re.compile(r"[-+−–]?[0-9][-+−–0-9]*")

# Adobe's Symbol encoding. A PDF reports its codes as Latin-1, or offset into the private use area.
SYMBOLS_BY_LATIN_CODE = str.maketrans(
    "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ£³´¸¹»¬®\xad¯«¥°±·<>=+-",
    "αβχδεφγηιϕκλμνοπθρστυϖωξψζΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ≤≥×÷≠≈←→↑↓↔∞°±•<>=+−",
)
SYMBOLS_BY_PRIVATE_CODE = {
    0xF000 + code: SYMBOLS_BY_LATIN_CODE.get(code, code)
    for code in [*SYMBOLS_BY_LATIN_CODE, *b" %(),./0123456789:[]~"]
}
SYMBOLS_BY_CODE = SYMBOLS_BY_LATIN_CODE | SYMBOLS_BY_PRIVATE_CODE
SYMBOL_FONT_PATTERN = re.compile(rb"([A-Z]{6}\+)?(Open|Standard)?Symbol")
# An "m" that starts a unit, a letter outside a lowercase word, or a code above ASCII.
SYMBOL_CANDIDATE_PATTERN = re.compile(r"(?<![a-z])(?:m|[A-Za-z](?![a-z]))|[\xa1-\xbb\uf020-\uf0bb]")

# PDFium reports a line-end hyphen as U+FFFE or U+0002.
SOFT_HYPHEN = "\xad"
LINE_END_HYPHENS = "\ufffe\x02"
PRIVATE_BULLET_PATTERN = re.compile(r"^[\ue000-\uf8ff](?=\s)")
UNMAPPED_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ue000-\uf8ff]")
CANONICAL_CHARACTERS = SYMBOLS_BY_PRIVATE_CODE | str.maketrans(
    f"\u00b5\u2206{LINE_END_HYPHENS}", f"μΔ{SOFT_HYPHEN * 2}", "\u200b\ufeff"
)


def restore_characters(text: str, reader: GlyphReader) -> list[str]:
    """Return one string for each index of `text`, with symbols and exponents restored."""
    characters = list(text)
    for match in SYMBOL_CANDIDATE_PATTERN.finditer(text):
        if SYMBOL_FONT_PATTERN.match(reader.get_font_name(match.start())):
            characters[match.start()] = match[0].translate(SYMBOLS_BY_CODE)
    for match in SIGNED_NUMBER_PATTERN.finditer(text):
        _restore_exponent(characters, range(*match.span()), reader)
    return characters


def normalize_line(text: str) -> str:
    """Return `text` in NFC with single spaces. NFKC would turn "10⁹/L" into "109/L"."""
    text = text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")
    text = PRIVATE_BULLET_PATTERN.sub("•", text).translate(CANONICAL_CHARACTERS)
    # An unmapped character stays visible as U+FFFD: dropping a μ would turn "50 μg" into "50 g".
    text = UNMAPPED_PATTERN.sub("\ufffd", text)
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _restore_exponent(characters: list[str], indexes: range, reader: GlyphReader) -> None:
    base_index = max(indexes.start - 1, 0)
    # PDFium can insert a space or a line break where the baseline shifts.
    while base_index > 0 and characters[base_index].isspace():
        base_index -= 1
    base, previous_index = reader.get_glyph(base_index), base_index
    for index in indexes:
        glyph = reader.get_glyph(index)
        is_adjacent = abs(glyph.left - reader.get_glyph(previous_index).right) < 0.4 * base.size
        if is_adjacent and _is_superscript(glyph, base):
            characters[previous_index + 1 : index] = [""] * (index - previous_index - 1)
            characters[index] = SUPERSCRIPTS[characters[index]]
        else:
            base = glyph
        previous_index = index


def _is_superscript(glyph: Glyph, base: Glyph) -> bool:
    rise = glyph.baseline - base.baseline
    return glyph.size < 0.9 * base.size and 0.2 * base.size <= rise <= 0.7 * base.size
