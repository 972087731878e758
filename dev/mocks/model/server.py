"""The routes of the OpenAI-compatible protocol that Chiron calls."""

from fastapi import FastAPI
from fastapi.responses import JSONResponse, StreamingResponse
from pydantic import BaseModel, Field

from dev.mocks.model.chat.answers import compose_answer
from dev.mocks.model.chat.prompt import ChatMessage, parse_prompt
from dev.mocks.model.embeddings import embed_text
from dev.mocks.model.streaming import Pace, stream_events

MODEL_NAME = "stand-in"
# Gives the same answers without delays.
UNPACED_MODEL_NAME = "stand-in-unpaced"

app = FastAPI(title="Model stand-in")
app.state.pace = Pace()


class EmbeddingRequest(BaseModel):
    model: str = MODEL_NAME
    input: str | list[str]


class ChatRequest(BaseModel):
    model: str = MODEL_NAME
    messages: list[ChatMessage] = Field(min_length=1)
    max_tokens: int | None = Field(default=None, ge=1)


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


@app.post("/v1/chat/completions")
async def stream_chat_completion(request: ChatRequest) -> StreamingResponse:
    events = stream_events(
        compose_answer(parse_prompt(request.messages)),
        max_word_count=request.max_tokens,
        pace=Pace(0, 0) if request.model == UNPACED_MODEL_NAME else app.state.pace,
    )
    return StreamingResponse(events, media_type="text/event-stream")
