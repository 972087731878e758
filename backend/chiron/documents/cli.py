from pathlib import Path
from typing import Annotated

import typer

from chiron.core.commands import run_async_command
from chiron.core.database import open_system_transaction
from chiron.core.settings import get_settings
from chiron.documents.embedding import split_into_batches
from chiron.documents.evaluation.metrics import format_report
from chiron.documents.evaluation.question_set import read_question_set
from chiron.documents.evaluation.ranking import rank_questions
from chiron.documents.indexing import list_chunk_ids, reembed_chunks

commands = typer.Typer()


@commands.command()
@run_async_command
async def reembed_documents(
    include_current: Annotated[
        bool, typer.Option("--all", help="Re-embed every chunk, as after changing a prefix.")
    ] = False,
) -> None:
    """Re-embed the chunks that a model other than EMBEDDING_MODEL_NAME embedded."""
    async with open_system_transaction() as session:
        chunk_ids = await list_chunk_ids(session, only_outdated=not include_current)
    with typer.progressbar(list(split_into_batches(chunk_ids)), label="Re-embedding") as batches:
        for batch in batches:
            await reembed_chunks(batch)
    typer.echo(f"Chunks re-embedded with {get_settings().embedding_model_name}: {len(chunk_ids)}")


@commands.command()
@run_async_command
async def evaluate_retrieval(
    set_directory: Annotated[Path, typer.Argument(help="Holds pages.jsonl and questions.jsonl.")],
) -> None:
    """Measure retrieval on a question set, and find the best RETRIEVAL_MIN_SIMILARITY."""
    settings = get_settings()
    count = settings.retrieval_chunk_count
    rankings = await rank_questions(read_question_set(set_directory), count=count)
    typer.echo(format_report(rankings, count=count, threshold=settings.retrieval_min_similarity))
