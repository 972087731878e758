"""Splits Greek and English text into sentences."""

import re
from itertools import pairwise

ABBREVIATION_PATTERN = re.compile(
    r"""
    (?:[^\W\d_]{1,2}\.){2,}  # e.g., b.i.d., π.χ.
    | (?i:al|approx|cf|ch|dr|eq|figs?|mrs?|pp?|prof|ref|spp?|st|vol|vs
        |αρ|βλ|δηλ|δρ|εικ|κ|καθ|κεφ|περ|πίν|σελ|σχ)\.
    """,
    re.VERBOSE,
)
# A terminator, then closing punctuation or a footnote mark. ";" is the Greek question mark.
TERMINATOR_PATTERN = re.compile(r"([.!?…;\u037e])[\"'”’»)\]⁰¹²³⁴⁵⁶⁷⁸⁹]*$")
GREEK_LETTER_PATTERN = re.compile(r"[Ά-ώ]{2}")
# A list number or a caption's label belongs to the sentence that follows it.
LABEL_PATTERN = re.compile(r"(?:(?:Figure|Table|Step|Εικόνα|Σχήμα|Πίνακας|Βήμα) )?(?:[\d.]+|\w)\.")
TOKEN_PATTERN = re.compile(r"\S+")
OPENING_PUNCTUATION = "\"'“‘«(["


def split_sentences(text: str) -> list[str]:
    """Return the sentences of `text` verbatim and in order. A newline always ends a sentence."""
    return [sentence for line in split_lines(text) for sentence in _split_line(line)]


def split_lines(text: str) -> list[str]:
    """Return the stripped lines of `text` that are not blank."""
    return [line.strip() for line in text.splitlines() if line.strip()]


def _split_line(line: str) -> list[str]:
    is_greek = GREEK_LETTER_PATTERN.search(line) is not None
    sentences = []
    start = 0
    for token, next_token in pairwise(TOKEN_PATTERN.finditer(line)):
        if _is_boundary(token[0], next_token[0], is_greek=is_greek):
            sentence = line[start : token.end()]
            if not LABEL_PATTERN.fullmatch(sentence):
                sentences.append(sentence)
                start = next_token.start()
    return [*sentences, line[start:]]


def _is_boundary(token: str, next_token: str, *, is_greek: bool) -> bool:
    terminator = TERMINATOR_PATTERN.search(token)
    if not terminator or (terminator[1] == ";" and not is_greek):
        return False
    if ABBREVIATION_PATTERN.fullmatch(token.lstrip(OPENING_PUNCTUATION)):
        return False
    # "E. coli" continues, while "pH" and "5 mg" can start a sentence.
    return not next_token.islower()
