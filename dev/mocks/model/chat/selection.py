"""Chooses the sentences that answer a question."""

import re
from typing import Any

from dev.mocks.model.chat.passages import Passage, Sentence, remove_bold, split_sections

MAX_SUMMARY_SENTENCE_COUNT = 10
# Such a sentence cannot be understood without the one before it.
PRONOUN_START_PATTERN = re.compile(r"(?:Its?|They|Their|This|These|Αυτ[άέήοό]\w*|Εκεί)\b")


def select_matches(
    passages: list[Passage], *, question_stems: set[str], count: int
) -> list[Sentence]:
    """Return up to `count` sentences of the best passage, or none if no passage is relevant."""

    def score_sentence(sentence: Sentence) -> int:
        return len(question_stems & sentence.stems)

    relevant_passages = [
        passage
        for passage in passages
        if len(question_stems & passage.stems) > len(question_stems) / 2
    ]
    if not relevant_passages:
        return []
    # max() returns the earlier item on a tie.
    sentences = max(
        (passage.sentences for passage in relevant_passages),
        key=lambda sentences: max(map(score_sentence, sentences)),
    )
    scores = [score_sentence(sentence) for sentence in sentences]
    best_index = scores.index(max(scores))
    ranked_indexes = sorted(
        range(len(sentences)),
        key=lambda index: (-scores[index], index < best_index, abs(index - best_index)),
    )
    return quote_with_antecedents(sentences, ranked_indexes[:count])


def quote_with_antecedents(sentences: list[Sentence], indexes: list[int]) -> list[Sentence]:
    antecedent_indexes = [
        index - 1
        for index in indexes
        if index > 0 and PRONOUN_START_PATTERN.match(sentences[index].text)
    ]
    return [sentences[index] for index in sorted({*indexes, *antecedent_indexes})]


def select_summary(attachment: dict[str, Any]) -> list[Sentence]:
    """Return the opening sentences of each section of `attachment`."""
    sections = split_sections(attachment)[:MAX_SUMMARY_SENTENCE_COUNT]
    return [
        sentence
        for section in sections
        for sentence in section[: MAX_SUMMARY_SENTENCE_COUNT // len(sections)]
    ]


def remove_quoted(sentences: list[Sentence], *, earlier_answers: str) -> list[Sentence]:
    quoted_text = remove_bold(earlier_answers)
    return [sentence for sentence in sentences if sentence.text not in quoted_text]
