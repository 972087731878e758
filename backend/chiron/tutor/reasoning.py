"""Removes the reasoning that some models write before their answer."""

import re

REASONING_BLOCK_PATTERN = re.compile(r"<think>.*?(?:</think>|\Z)", re.DOTALL)
PARTIAL_TAG_PATTERN = re.compile(r"</?(?:t|th|thi|thin|think)?\Z")


def remove_reasoning(output: str) -> str:
    """Return the answer in `output`, which may end in the middle of a block or a tag."""
    text = REASONING_BLOCK_PATTERN.sub("", output)
    # Some chat templates put the opening tag in the prompt, so only the closing one arrives.
    _, _, answer = text.rpartition("</think>")
    return PARTIAL_TAG_PATTERN.sub("", answer)
