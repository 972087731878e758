"""Splits the prompt's sources and attachment into sentences that can be quoted."""

import re
from dataclasses import dataclass
from typing import Any

from chiron.documents.sentences import TERMINATOR_PATTERN, split_sentences
from dev.mocks.model.terms import extract_stems

CAPTION_PATTERN = re.compile(r"(?:Figure|Table|Εικόνα|Σχήμα|Πίνακας) \d")
LIST_MARKER_PATTERN = re.compile(r"^(?:\d+[.)]|[-*•>]) +")
STEP_NUMBER_PATTERN = re.compile(r"\d+[.)] ")
MARKDOWN_HEADING_PATTERN = re.compile(r"^#+ .*$", re.MULTILINE)


@dataclass(frozen=True)
class Sentence:
    text: str
    marker: str
    is_step: bool

    @property
    def stems(self) -> set[str]:
        return extract_stems(self.text)


@dataclass(frozen=True)
class Passage:
    sentences: list[Sentence]
    # Of all its text, with the title, headings and table rows.
    stems: set[str]


def read_source(source: dict[str, Any]) -> Passage:
    lines = extract_sentences(source["text"], source["marker"])
    sentences = [line for line in lines if is_prose(line.text)]
    return Passage(sentences or lines, extract_stems(f"{source['document']} {source['text']}"))


def read_attachment(attachment: dict[str, Any]) -> Passage:
    sentences = [sentence for section in split_sections(attachment) for sentence in section]
    return Passage(sentences, extract_stems(get_attachment_text(attachment)))


def split_sections(attachment: dict[str, Any]) -> list[list[Sentence]]:
    """Return the sentences of each briefing item, or of each slide."""
    text = get_attachment_text(attachment)
    texts = MARKDOWN_HEADING_PATTERN.split(text) if "briefing" in attachment else text.split("\n\n")
    return [extract_sentences(text, attachment["marker"]) for text in texts if text.strip()]


def get_attachment_text(attachment: dict[str, Any]) -> str:
    return "".join(attachment.get(name, "") for name in ("captions", "briefing", "explanation"))


def extract_sentences(text: str, marker: str) -> list[Sentence]:
    return [
        Sentence(
            text=LIST_MARKER_PATTERN.sub("", sentence),
            marker=marker,
            is_step=bool(STEP_NUMBER_PATTERN.match(sentence)),
        )
        for sentence in split_sentences(remove_bold(text))
    ]


def is_prose(text: str) -> bool:
    return bool(TERMINATOR_PATTERN.search(text)) and not CAPTION_PATTERN.match(text)


def remove_bold(text: str) -> str:
    return text.replace("**", "")
