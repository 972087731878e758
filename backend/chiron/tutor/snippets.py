"""Chooses the sentence of a source that the viewer shows under the cited page."""

import re

from chiron.core.text import normalize_text
from chiron.documents.sentences import split_sentences
from chiron.tutor.markers import format_marker, remove_markers

# Words under four letters are mostly articles and prepositions, in both languages.
TERM_PATTERN = re.compile(r"\d+|[^\W\d_]{4,}")
# Comparing prefixes matches inflected forms without a stemmer.
TERM_PREFIX_LENGTH = 5


def select_snippet(source_text: str, *, answer_text: str, marker_number: int) -> str:
    """Return the source sentence that shares the most terms with a sentence that cites it."""
    claims = [_extract_terms(text) for text in _find_citing_sentences(answer_text, marker_number)]

    def score_sentence(sentence: str) -> tuple[int, int]:
        terms = _extract_terms(sentence)
        # On a tie, the term count prefers a full sentence to its heading.
        return max((len(terms & claim) for claim in claims), default=0), len(terms)

    return max(split_sentences(source_text), key=score_sentence)


def _find_citing_sentences(answer_text: str, marker_number: int) -> list[str]:
    *preceding_texts, _ = answer_text.split(format_marker(marker_number))
    return [
        sentence
        for text in preceding_texts
        for sentence in split_sentences(remove_markers(text))[-1:]
    ]


def _extract_terms(text: str) -> set[str]:
    return {term[:TERM_PREFIX_LENGTH] for term in TERM_PATTERN.findall(normalize_text(text))}
