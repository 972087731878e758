import httpx
import pytest
from pydantic import SecretStr

from chiron.core.errors import ModelUnavailableError
from chiron.documents.chunking import MAX_CHUNK_LENGTH
from chiron.documents.embedding import BATCH_SIZE, embed_passages, embed_query
from tests.documents.embedding_server import embed_words


def build_response(*indexed_vectors):
    data = [{"index": index, "embedding": vector} for index, vector in indexed_vectors]
    return httpx.Response(200, json={"data": data})


async def test_query_is_sent_with_its_prefix(embedding_server, override_settings):
    override_settings(embedding_query_prefix="query: ")

    await embed_query("normal pulse")

    assert embedding_server.inputs == [["query: normal pulse"]]


async def test_long_query_is_truncated(embedding_server):
    await embed_query("x" * 4000)

    assert embedding_server.inputs == [["x" * MAX_CHUNK_LENGTH]]


async def test_passage_is_sent_with_its_prefix_and_title(embedding_server, override_settings):
    override_settings(embedding_passage_prefix="passage: ")

    await embed_passages([("Vital Signs", "Count the pulse.")])

    assert embedding_server.inputs == [["passage: Vital Signs\nCount the pulse."]]


@pytest.mark.parametrize(("count", "expected_sizes"), [(0, []), (BATCH_SIZE + 1, [BATCH_SIZE, 1])])
async def test_passages_are_sent_in_non_empty_batches(embedding_server, count, expected_sizes):
    await embed_passages([("Title", "Text")] * count)

    assert [len(texts) for texts in embedding_server.inputs] == expected_sizes


@pytest.mark.parametrize(("api_key", "expected"), [(None, None), (SecretStr("key"), "Bearer key")])
async def test_api_key_is_sent_when_set(embedding_server, override_settings, api_key, expected):
    override_settings(embedding_model_api_key=api_key)

    await embed_query("pulse")

    assert embedding_server.requests[0].headers.get("Authorization") == expected


async def test_vectors_are_returned_in_input_order(embedding_server):
    first, second = embed_words("first"), embed_words("second")
    embedding_server.overrides[0] = build_response((1, second), (0, first))

    assert await embed_passages([("", "first"), ("", "second")]) == [first, second]


async def test_request_on_a_closed_connection_is_retried(embedding_server):
    embedding_server.overrides[0] = httpx.RemoteProtocolError("Server disconnected")

    assert await embed_query("pulse") == embed_words("pulse")


@pytest.mark.parametrize(
    ("fault", "expected_message"),
    [
        (httpx.ConnectError("Refused"), "ConnectError"),
        (httpx.ReadTimeout("Timed out"), "ReadTimeout"),
        (httpx.Response(503), "HTTP 503"),
        (httpx.Response(200, text="<html>"), "malformed"),
        (build_response((0, [None] * 1024)), "malformed"),
        (build_response(), "one vector per input"),
        (build_response((0, [0.1] * 768)), "768 dimensions"),
    ],
)
async def test_server_fault_raises_model_unavailable(embedding_server, fault, expected_message):
    embedding_server.overrides[0] = fault

    with pytest.raises(ModelUnavailableError, match=expected_message):
        await embed_query("pulse")
