"""Fits text into a number of characters."""

from collections.abc import Callable, Iterable
from typing import TypeVar

Item = TypeVar("Item")


def truncate_text(text: str, max_length: int) -> str:
    """Cut `text` to `max_length`, at a space if there is one, so that no number loses digits."""
    if len(text) <= max_length:
        return text
    whole_words, _, _ = text[:max_length].rpartition(" ")
    return f"{whole_words or text[: max_length - 1]}…"


def take_within_budget(
    items: Iterable[Item], *, budget: int, get_length: Callable[[Item], int]
) -> list[Item]:
    """Return the longest prefix of `items` whose total length is at most `budget`."""
    selected_items = []
    for item in items:
        budget -= get_length(item)
        if budget < 0:
            break
        selected_items.append(item)
    return selected_items
