import asyncio
import json

import httpx
import pytest
from typer.testing import CliRunner

from chiron import cli
from chiron.accounts.models import Institution
from chiron.documents.embedding import BATCH_SIZE
from tests.documents.embedding_server import embed_words
from tests.documents.factories import create_chunk, create_document
from tests.factories import list_records

pytestmark = pytest.mark.usefixtures("database", "embedding_server")

TEXT = "Warfarin prevents clots."
PAGES = [
    {"document": "Drugs", "page": 1, "text": "Warfarin prevents clots."},
    {"document": "Drugs", "page": 2, "text": "Insulin lowers glucose."},
]
# Their nearest chunks have similarities of 0.87, 0.71, 0.58 (the wrong page), 0.35 and 0.
QUESTIONS = [
    {"question": "Warfarin prevents clots?", "document": "Drugs", "page": 1},
    {"question": "Insulin lowers?", "document": "Drugs", "page": 2},
    {"question": "Warfarin prevents glucose?", "document": "Drugs", "page": 2},
    {"question": "Warfarin price?", "document": None, "page": None},
    {"question": "Football results?", "document": None, "page": None},
]


async def run_command(*arguments):
    # A command starts its own event loop, so it needs its own thread.
    return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments)


@pytest.fixture
def evaluate_set(tmp_path):
    async def write_and_evaluate(pages=PAGES, questions=QUESTIONS):
        for name, records in (("pages.jsonl", pages), ("questions.jsonl", questions)):
            if records is not None:
                (tmp_path / name).write_text("\n".join(map(json.dumps, records)))
        return await run_command("evaluate-retrieval", str(tmp_path))

    return write_and_evaluate


async def test_reembed_makes_an_outdated_chunk_retrievable(course, search_chunks):
    document = await create_document(course, pages=[])
    chunk = await create_chunk(document, TEXT, embedding=embed_words("old"), embedding_model="old")

    await run_command("reembed-documents")

    assert [match.id for match in await search_chunks(TEXT)] == [chunk.id]


@pytest.mark.parametrize(("options", "request_count"), [([], 0), (["--all"], 1)])
async def test_reembed_includes_current_chunks_only_on_request(
    course, embedding_server, options, request_count
):
    await create_document(course)

    await run_command("reembed-documents", *options)

    assert len(embedding_server.requests) == request_count


async def test_interrupted_reembed_resumes(course, embedding_server, override_settings):
    await create_document(course, [TEXT] * (BATCH_SIZE + 1))
    override_settings(embedding_model_name="new-model")
    embedding_server.overrides[1] = httpx.Response(503)
    await run_command("reembed-documents")

    result = await run_command("reembed-documents")

    assert result.output.endswith("Chunks re-embedded with new-model: 1\n")


async def test_evaluation_prints_its_metrics(evaluate_set):
    result = await evaluate_set()

    assert result.output.splitlines() == [
        "questions: 3 answerable, 2 not",
        "hit@1: 66.7%",
        "hit@6: 100.0%",
        "threshold: 0.750",
        "  page_accuracy: 33.3%",
        "  true_negative_rate: 100.0%",
        "best_threshold: 0.530",
        "  page_accuracy: 66.7%",
        "  true_negative_rate: 100.0%",
    ]


async def test_evaluation_leaves_no_rows(evaluate_set):
    result = await evaluate_set()

    assert result.exit_code == 0
    assert await list_records(Institution) == []


@pytest.mark.parametrize(
    ("files", "expected_message"),
    [
        ({"pages": None}, "pages.jsonl was not found"),
        ({"pages": [*PAGES, {"document": "Drugs"}]}, "pages.jsonl, line 3"),
        ({"pages": PAGES * 2}, "more than once"),
        ({"pages": PAGES[:1]}, "expects a page not in pages.jsonl"),
        ({"questions": QUESTIONS[:1]}, "both with and without a page"),
    ],
)
async def test_invalid_question_set_exits_with_its_reason(evaluate_set, files, expected_message):
    result = await evaluate_set(**files)

    assert result.exit_code == 1
    assert expected_message in result.output
