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
    """Return the source sentence that shares the most terms with the first sentence citing it."""
    preceding_text, _, _ = answer_text.partition(format_marker(marker_number))
    preceding_sentences = split_sentences(remove_markers(preceding_text))
    claim_terms = _extract_terms(preceding_sentences[-1] if preceding_sentences else answer_text)

    def score_sentence(sentence: str) -> tuple[int, int]:
        terms = _extract_terms(sentence)
        # On a tie, the term count prefers a full sentence to its heading.
        return len(terms & claim_terms), len(terms)

    return max(split_sentences(source_text), key=score_sentence)


def _extract_terms(text: str) -> set[str]:
    return {term[:TERM_PREFIX_LENGTH] for term in TERM_PATTERN.findall(normalize_text(text))}
