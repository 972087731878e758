"""The client of the institution's embedding server (OpenAI-compatible protocol)."""

from collections.abc import Iterator, Sequence
from functools import cache
from typing import TypeVar

import httpx
from pydantic import BaseModel, FiniteFloat, ValidationError
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from chiron.core.errors import ModelUnavailableError
from chiron.core.settings import get_settings
from chiron.documents.chunking import MAX_CHUNK_LENGTH
from chiron.documents.models import EMBEDDING_DIMENSION_COUNT

BATCH_SIZE = 32
CONNECT_TIMEOUT_SECONDS = 5

Item = TypeVar("Item")


class EmbeddingItem(BaseModel):
    index: int
    embedding: list[FiniteFloat]


class EmbeddingList(BaseModel):
    data: list[EmbeddingItem]


@cache
def get_embedding_client() -> httpx.AsyncClient:
    return httpx.AsyncClient()


def split_into_batches(items: Sequence[Item]) -> Iterator[Sequence[Item]]:
    return (items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE))


async def embed_query(text: str) -> list[float]:
    """Embed a question, cut to the longest chunk's length so that it fits the model's context."""
    [embedding] = await _embed_batch(
        [get_settings().embedding_query_prefix + text[:MAX_CHUNK_LENGTH]]
    )
    return embedding


async def embed_passages(passages: Sequence[tuple[str, str]]) -> list[list[float]]:
    """Embed (document title, chunk text) pairs. The title supplies a chunk's unstated subject."""
    prefix = get_settings().embedding_passage_prefix
    embeddings = []
    for batch in split_into_batches(passages):
        embeddings += await _embed_batch([f"{prefix}{title}\n{text}" for title, text in batch])
    return embeddings


async def _embed_batch(texts: list[str]) -> list[list[float]]:
    try:
        response = await _post_texts(texts)
    except httpx.RequestError as error:
        message = f"The embedding server did not respond ({type(error).__name__})."
        raise ModelUnavailableError(message) from error
    if not response.is_success:
        raise ModelUnavailableError(f"The embedding server returned HTTP {response.status_code}.")
    return _parse_embeddings(response.content, expected_count=len(texts))


# A server may close a kept-alive connection just as it is reused.
@retry(
    retry=retry_if_exception_type((httpx.RemoteProtocolError, httpx.ReadError)),
    stop=stop_after_attempt(2),
    reraise=True,
)
async def _post_texts(texts: list[str]) -> httpx.Response:
    settings = get_settings()
    api_key = settings.embedding_model_api_key
    return await get_embedding_client().post(
        f"{settings.embedding_model_url.rstrip('/')}/embeddings",
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else None,
        json={"model": settings.embedding_model_name, "input": texts},
        timeout=httpx.Timeout(settings.model_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
    )


def _parse_embeddings(content: bytes, *, expected_count: int) -> list[list[float]]:
    try:
        items = sorted(EmbeddingList.model_validate_json(content).data, key=lambda item: item.index)
    except ValidationError as error:
        raise ModelUnavailableError("The embedding server's response is malformed.") from error
    if [item.index for item in items] != list(range(expected_count)):
        raise ModelUnavailableError("The embedding server did not return one vector per input.")
    for item in items:
        if len(item.embedding) != EMBEDDING_DIMENSION_COUNT:
            raise ModelUnavailableError(
                f"The embedding model returns {len(item.embedding)} dimensions; "
                f"EMBEDDING_MODEL_NAME must name a model with {EMBEDDING_DIMENSION_COUNT}."
            )
    return [item.embedding for item in items]
