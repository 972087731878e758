"""Reads a question set: `pages.jsonl` and `questions.jsonl` in one directory."""

from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import ConfigDict, Field, PositiveInt, ValidationError

from chiron.core.errors import InvalidRequestError
from chiron.core.schemas import RequestSchema, Title

Record = TypeVar("Record", bound=RequestSchema)


class Page(RequestSchema):
    model_config = ConfigDict(extra="ignore")

    document: Title
    page: PositiveInt
    text: str


class Question(RequestSchema):
    model_config = ConfigDict(extra="ignore")

    question: str = Field(min_length=1)
    # Both are None if no page answers the question.
    document: str | None
    page: int | None


@dataclass(frozen=True)
class QuestionSet:
    pages: list[Page]
    questions: list[Question]


def read_question_set(directory: Path) -> QuestionSet:
    pages = _read_records(directory / "pages.jsonl", Page)
    questions = _read_records(directory / "questions.jsonl", Question)

    page_keys = {(page.document, page.page) for page in pages}
    if len(page_keys) < len(pages):
        raise InvalidRequestError("pages.jsonl lists a document's page more than once.")
    for question in questions:
        page_key = (question.document, question.page)
        if page_key != (None, None) and page_key not in page_keys:
            raise InvalidRequestError(f"{question.question!r} expects a page not in pages.jsonl.")
    if {question.page is None for question in questions} != {True, False}:
        raise InvalidRequestError("questions.jsonl needs questions both with and without a page.")
    return QuestionSet(pages, questions)


def _read_records(path: Path, schema: type[Record]) -> list[Record]:
    if not path.is_file():
        raise InvalidRequestError(f"{path} was not found.")
    records = []
    for line_number, line in enumerate(path.read_bytes().rstrip().splitlines(), start=1):
        try:
            records.append(schema.model_validate_json(line))
        except ValidationError as error:
            raise InvalidRequestError(f"{path}, line {line_number}: {error}") from error
    return records
