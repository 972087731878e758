"""Finds the numbers with a clinical unit in a text."""

import re
from dataclasses import dataclass

from chiron.core.text import Locale
from chiron.tutor.dose_check.numbers import NUMBER, normalize_number
from chiron.tutor.dose_check.units import UNIT, normalize_unit

FLAGS = re.IGNORECASE | re.VERBOSE
SPACE = r"[^\S\n]{0,3}"
RANGE_SEPARATOR = r"(?:[-‑–—−~/]|to|or|έως|ως|με|ή)"
RATE_WORD = r"(?:(?:once[ ])?an?|each|in|over|την?|το|σε)"
DAILY = r"(?:(?:once[ ])?daily|ημερησίως)"

QUANTITY_PATTERN = re.compile(
    rf"""
    (?<!(?-i:[\dA-Z]))  # not the digit of a name such as SpO2
    (?P<amounts>
        (?:(?<=between[ ])|(?<=μεταξύ[ ])) {NUMBER} [ ](?:and|και)[ ] {NUMBER}
      | {NUMBER} (?:{SPACE} {RANGE_SEPARATOR} {SPACE} {NUMBER}){{0,3}}
    )
    (?:-|{SPACE}) (?P<unit>{UNIT})
    (?P<denominators>(?:{SPACE} (?:/|per[ ]|ανά[ ]) {SPACE} (?:{NUMBER}{SPACE})? {UNIT}){{0,3}})
    # A lookahead, so that the "5 mL" of "250 mg in 5 mL" is also a quantity of its own.
    (?=(?P<rate>[ ]{RATE_WORD}[ ](?:{NUMBER}{SPACE})?{UNIT} | [ ]{DAILY} | ))
    """,
    FLAGS,
)
NUMBER_PATTERN = re.compile(NUMBER, FLAGS)
FRACTION_PATTERN = re.compile(rf"{NUMBER}(?:/{NUMBER})?", FLAGS)
DENOMINATOR_PATTERN = re.compile(
    rf"(?<=[/\s]) (?:{DAILY} | (?:(?P<amount>{NUMBER}){SPACE})? (?!/) (?P<unit>{UNIT}))", FLAGS
)
# An asterisk between digits is a multiplication sign.
EMPHASIS_PATTERN = re.compile(r"\*\*|[_`]|(?<!\d)\*|\*(?!\d)")


@dataclass(frozen=True)
class Quantity:
    # As written: "5–10 mg/kg a day".
    text: str
    # One number, or the ends of a range: "5", "10".
    amounts: list[str]
    # Without a rate in words: "mg/kg".
    base_unit: str
    # With it: "mg/kg/day".
    unit: str


def find_quantities(text: str, locale: Locale) -> list[Quantity]:
    matches = QUANTITY_PATTERN.finditer(EMPHASIS_PATTERN.sub("", text))
    return [_parse_quantity(match, locale) for match in matches]


def _parse_quantity(match: re.Match[str], locale: Locale) -> Quantity:
    base_unit = normalize_unit(match["unit"]) + _parse_denominators(match["denominators"], locale)
    # "120/80 mmHg" is two pressures, while "1/2 tablet" is one amount.
    amount_pattern = NUMBER_PATTERN if base_unit == "mmHg" else FRACTION_PATTERN
    return Quantity(
        text=match[0] + match["rate"],
        amounts=[
            normalize_number(amount, locale) for amount in amount_pattern.findall(match["amounts"])
        ],
        base_unit=base_unit,
        unit=base_unit + _parse_denominators(match["rate"], locale),
    )


def _parse_denominators(text: str, locale: Locale) -> str:
    """Return "/kg/day" for " per kg per 24 hours"."""
    denominators = ""
    for match in DENOMINATOR_PATTERN.finditer(text):
        amount = normalize_number(match["amount"] or "1", locale)
        unit = normalize_unit(match["unit"] or "day")
        denominators += f"/{unit}" if amount == "1" else f"/{amount}{unit}"
    return denominators.replace("/24h", "/day")
