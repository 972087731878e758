"""An in-process embedding server. Texts are similar to the extent that they share words."""

import json
import re
import zlib

import httpx

from chiron.documents import embedding
from chiron.documents.models import EMBEDDING_DIMENSION_COUNT


def embed_words(text):
    vector = [0.0] * EMBEDDING_DIMENSION_COUNT
    for word in re.findall(r"\w+", text.casefold()):
        vector[zlib.crc32(word.encode()) % EMBEDDING_DIMENSION_COUNT] = 1.0
    return vector


class EmbeddingServer:
    def __init__(self, monkeypatch):
        self.requests = []
        # By request index: a response to return, an exception to raise, or a coroutine to await.
        self.overrides = {}
        client = httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request))
        monkeypatch.setattr(embedding, "get_embedding_client", lambda: client)

    @property
    def inputs(self):
        return [json.loads(request.content)["input"] for request in self.requests]

    async def handle_request(self, request):
        override = self.overrides.get(len(self.requests))
        self.requests.append(request)
        if isinstance(override, httpx.Response):
            return override
        if isinstance(override, Exception):
            raise override
        if override:
            await override
        texts = json.loads(request.content)["input"]
        data = [
            {"index": index, "embedding": embed_words(text)} for index, text in enumerate(texts)
        ]
        return httpx.Response(200, json={"data": data})
