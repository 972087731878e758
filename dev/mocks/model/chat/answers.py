"""Composes the answer to a prompt, in the style and language that it asks for."""

from chiron.tutor.dose_check.quantities import QUANTITY_PATTERN
from dev.mocks.model.chat.deadlines import describe_deadlines, is_deadline_question
from dev.mocks.model.chat.passages import Passage, Sentence, read_attachment, read_source
from dev.mocks.model.chat.phrases import PHRASES
from dev.mocks.model.chat.prompt import Prompt
from dev.mocks.model.chat.selection import (
    remove_quoted,
    select_matches,
    select_passage,
    select_steps,
    select_summary,
)
from dev.mocks.model.terms import extract_stems

SENTENCE_COUNTS = {"concise": 2, "steps": 4, "detailed": 5}
# Words that ask for an explanation without naming a subject.
REQUEST_STEMS = extract_stems("""
    answer briefing continue correct detail else example give go key lab lesson main point prepare
    question right simply slide summarise summarize summary wrong
    ακόμα άλλο απάντηση απλά βασικά διαφάνεια δώσε ενότητα ενότητας εργαστήριο ερώτηση κάτι λάθος
    οδηγίες παράδειγμα περίληψη προετοίμασε προετοιμαστώ σημεία συνέχισε σωστή
""")


def compose_answer(prompt: Prompt) -> str:
    if prompt.schedule and is_deadline_question(prompt.question):
        return describe_deadlines(prompt)
    title_stems = extract_stems(prompt.attachment["title"]) if prompt.attachment else set()
    if extract_stems(prompt.question) - REQUEST_STEMS - title_stems:
        answer = quote_matches(prompt)
    else:
        answer = summarize_attachment(prompt) or continue_answer(prompt)
    return answer or PHRASES[prompt.locale]["no_match"]


def quote_matches(prompt: Prompt) -> str:
    question_stems = extract_stems(prompt.question)
    passages = list_passages(prompt, source_count=len(prompt.sources))
    passage = select_passage(passages, question_stems=question_stems)
    if not passage:
        return ""
    select_sentences = select_steps if prompt.style == "steps" else select_matches
    sentences = select_sentences(
        passage, question_stems=question_stems, count=SENTENCE_COUNTS[prompt.style]
    )
    return format_sentences(sentences, prompt)


def summarize_attachment(prompt: Prompt) -> str:
    sentences = select_summary(prompt.attachment) if prompt.attachment else []
    if not remove_quoted(sentences, earlier_answers=prompt.earlier_answers):
        return ""
    attachment_type = prompt.attachment["type"]
    introduction = PHRASES[prompt.locale][attachment_type].format(**prompt.attachment)
    body = format_sentences(sentences, prompt, is_list=attachment_type in ("lesson", "lab"))
    return f"{introduction}\n\n{body}"


def continue_answer(prompt: Prompt) -> str:
    """Quote what earlier answers left out of the attachment and the carried source."""
    passages = list_passages(prompt, source_count=1)
    sentences = [sentence for passage in passages for sentence in passage.sentences]
    if not sentences:
        return ""
    new_sentences = remove_quoted(sentences, earlier_answers=prompt.earlier_answers)
    if not new_sentences:
        return f"{PHRASES[prompt.locale]['exhausted']} {sentences[-1].marker}"
    return format_sentences(new_sentences[: SENTENCE_COUNTS[prompt.style]], prompt)


def list_passages(prompt: Prompt, *, source_count: int) -> list[Passage]:
    passages = [read_attachment(prompt.attachment)] if prompt.attachment else []
    passages += map(read_source, prompt.sources[:source_count])
    return [passage for passage in passages if passage.sentences]


def format_sentences(sentences: list[Sentence], prompt: Prompt, *, is_list: bool = False) -> str:
    lines = [f"{emphasize_quantities(sentence.text)} {sentence.marker}" for sentence in sentences]
    if prompt.style == "steps":
        return "\n".join(f"{number}. {line}" for number, line in enumerate(lines, start=1))
    if is_list:
        return "\n".join(f"- {line}" for line in lines)
    if prompt.style == "detailed" and len(lines) > 1:
        example = PHRASES[prompt.locale]["example"].format(sentence=lines.pop())
        return f"{' '.join(lines)}\n\n{example}"
    return " ".join(lines)


def emphasize_quantities(text: str) -> str:
    return QUANTITY_PATTERN.sub(r"**\g<0>**", text)
