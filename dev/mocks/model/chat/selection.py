"""Chooses the sentences that answer a question."""

import re
from typing import Any

from dev.mocks.model.chat.passages import Passage, Sentence, remove_bold, split_sections

MAX_SUMMARY_SENTENCE_COUNT = 10
MAX_INTRODUCTION_SENTENCE_COUNT = 3
# Such a sentence cannot be understood without the one before it.
PRONOUN_START_PATTERN = re.compile(r"(?:Its?|They|Their|This|These|Αυτ[άέήοό]\w*|Εκεί)\b")


def score_sentences(sentences: list[Sentence], question_stems: set[str]) -> list[int]:
    return [len(question_stems & sentence.stems) for sentence in sentences]


def select_passage(passages: list[Passage], *, question_stems: set[str]) -> Passage | None:
    """Return the passage with the best sentence, or None if no passage is relevant."""
    relevant_passages = [
        passage
        for passage in passages
        if len(question_stems & passage.stems) > len(question_stems) / 2
    ]
    # max() returns the earlier item on a tie.
    return max(
        relevant_passages,
        key=lambda passage: max(score_sentences(passage.sentences, question_stems)),
        default=None,
    )


def select_matches(passage: Passage, *, question_stems: set[str], count: int) -> list[Sentence]:
    """Return up to `count` sentences: the matching ones, then those that follow the best one."""
    scores = score_sentences(passage.sentences, question_stems)
    best_index = scores.index(max(scores))
    ranked_indexes = sorted(
        (index for index, score in enumerate(scores) if score > 0 or index >= best_index),
        key=lambda index: (-scores[index], index < best_index, abs(index - best_index)),
    )
    return quote_with_antecedents(passage.sentences, ranked_indexes[:count])


def select_steps(passage: Passage, *, question_stems: set[str], count: int) -> list[Sentence]:
    """Return the best sentence with the numbered list, or else the sentences, that follow it."""
    scores = score_sentences(passage.sentences, question_stems)
    best_sentence, *later_sentences = passage.sentences[scores.index(max(scores)) :]
    if any(sentence.is_step for sentence in later_sentences[:MAX_INTRODUCTION_SENTENCE_COUNT]):
        return [
            sentence
            for sentence in passage.sentences
            if sentence.is_step or sentence is best_sentence
        ]
    if len(later_sentences) >= count - 1:
        return [best_sentence, *later_sentences[: count - 1]]
    return select_matches(passage, question_stems=question_stems, count=count)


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
