"""Reads numbers as Greek or English text writes them."""

import re
from decimal import Decimal

from chiron.core.text import Locale

EXPONENT = r"⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+"
NUMBER = rf"""(?:
    (?: [1-9]\d{{0,2}}(?:[\u00a0\u2009\u202f]\d{{3}}|[ ]000)+(?!\d)  # 5 000
      | \d{{1,12}}(?:[.,]\d{{1,12}}){{0,4}}                          # 5, 0.5, 1.250,5
      | (?<![\w.])\.\d{{1,12}}                                       # .5
    ) (?:(?:[ ]?[×x][ ]?10)?{EXPONENT})?                             # 10¹¹, 4 × 10⁹
  | \d?[¼½¾]
)"""

GROUPED_NUMBER_PATTERNS: dict[Locale, re.Pattern[str]] = {
    "el": re.compile(r"[1-9]\d{0,2}(?:(\.)\d{3})+(?:,\d+)?"),
    "en": re.compile(r"[1-9]\d{0,2}(?:(,)\d{3})+(?:\.\d+)?"),
}
DECIMAL_PATTERN = re.compile(r"\d*\.?\d+")
GREEK_WORD_PATTERN = re.compile(r"[Ά-ώ]{3,}")
LATIN_WORD_PATTERN = re.compile(r"[A-Za-z]{4,}")
# Greek clinical text names drugs and tests in Latin letters, so a minority of Greek words decides.
MIN_GREEK_WORD_SHARE = 0.3


def detect_locale(text: str, *, default: Locale) -> Locale:
    """Return the language of `text`, or `default` if it has no words."""
    greek_word_count = len(GREEK_WORD_PATTERN.findall(text))
    word_count = greek_word_count + len(LATIN_WORD_PATTERN.findall(text))
    if word_count == 0:
        return default
    return "el" if greek_word_count / word_count >= MIN_GREEK_WORD_SHARE else "en"


def normalize_number(text: str, locale: Locale) -> str:
    """Return the canonical form of a NUMBER. Fractions and powers stay as written.

    A separator is decimal unless it groups thousands as `locale` does, so "0.125" always is.
    """
    number = "".join(text.split())
    if grouped_number := GROUPED_NUMBER_PATTERNS[locale].fullmatch(number):
        number = number.replace(grouped_number[1], "")
    number = number.replace(",", ".")
    return f"{Decimal(number).normalize():f}" if DECIMAL_PATTERN.fullmatch(number) else number
