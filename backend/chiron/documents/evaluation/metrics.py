"""Scores the chunks that retrieval ranked for each question."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean, median_low

THRESHOLD_STEP_COUNT = 1000


@dataclass(frozen=True)
class Match:
    similarity: float
    is_expected_page: bool


@dataclass(frozen=True)
class Ranking:
    """One question's nearest chunks, the most similar first."""

    is_answerable: bool
    matches: Sequence[Match]


def compute_hit_rate(rankings: Sequence[Ranking], *, count: int, threshold: float = -1) -> float:
    """Return the share of answerable questions with a passing top-`count` chunk on their page."""
    return fmean(
        any(
            match.is_expected_page and match.similarity >= threshold
            for match in ranking.matches[:count]
        )
        for ranking in rankings
        if ranking.is_answerable
    )


def compute_true_negative_rate(rankings: Sequence[Ranking], *, threshold: float) -> float:
    """Return the share of unanswerable questions for which no chunk reaches `threshold`."""
    return fmean(
        all(match.similarity < threshold for match in ranking.matches)
        for ranking in rankings
        if not ranking.is_answerable
    )


def find_best_threshold(rankings: Sequence[Ranking], *, count: int) -> float:
    """Return the median of the thresholds that maximise page accuracy plus true negative rate."""
    thresholds = (step / THRESHOLD_STEP_COUNT for step in range(THRESHOLD_STEP_COUNT + 1))
    scores = {
        threshold: compute_hit_rate(rankings, count=count, threshold=threshold)
        + compute_true_negative_rate(rankings, threshold=threshold)
        for threshold in thresholds
    }
    best_score = max(scores.values())
    return median_low(threshold for threshold, score in scores.items() if score == best_score)


def format_report(rankings: Sequence[Ranking], *, count: int, threshold: float) -> str:
    """Report the metrics at the configured `count` and `threshold`, and at the best threshold."""
    answerable_count = sum(ranking.is_answerable for ranking in rankings)
    lines = [
        f"questions: {answerable_count} answerable, {len(rankings) - answerable_count} not",
        f"hit@1: {compute_hit_rate(rankings, count=1):.1%}",
        f"hit@{count}: {compute_hit_rate(rankings, count=count):.1%}",
    ]
    for prefix, value in (("", threshold), ("best_", find_best_threshold(rankings, count=count))):
        page_accuracy = compute_hit_rate(rankings, count=count, threshold=value)
        true_negative_rate = compute_true_negative_rate(rankings, threshold=value)
        lines += [
            f"{prefix}threshold: {value:.3f}",
            f"  page_accuracy: {page_accuracy:.1%}",
            f"  true_negative_rate: {true_negative_rate:.1%}",
        ]
    return "\n".join(lines)
