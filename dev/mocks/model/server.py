"""The routes of the OpenAI-compatible protocol that Chiron calls."""

from fastapi import FastAPI
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from dev.mocks.model.embeddings import embed_text

MODEL_NAME = "stand-in"

app = FastAPI(title="Model stand-in")


class EmbeddingRequest(BaseModel):
    model: str = MODEL_NAME
    input: str | list[str]


@app.get("/v1/models")
async def list_models() -> JSONResponse:
    return JSONResponse({"object": "list", "data": [{"id": MODEL_NAME, "object": "model"}]})


@app.post("/v1/embeddings")
async def create_embeddings(request: EmbeddingRequest) -> JSONResponse:
    texts = [request.input] if isinstance(request.input, str) else request.input
    data = [
        {"object": "embedding", "index": index, "embedding": embed_text(text)}
        for index, text in enumerate(texts)
    ]
    return JSONResponse({"object": "list", "model": request.model, "data": data})
