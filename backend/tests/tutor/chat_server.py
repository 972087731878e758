"""An in-process chat server that streams a script."""

import asyncio
import json

import httpx

from chiron.tutor import model_client


def encode_event(data):
    return f"data: {json.dumps(data)}\n\n".encode()


def encode_delta(finish_reason=None, **delta):
    return encode_event({"choices": [{"delta": delta, "finish_reason": finish_reason}]})


class Pause:
    """A script step that holds the stream until the test resumes it."""

    def __init__(self):
        self.reached = asyncio.Event()
        self.resumed = asyncio.Event()


class ChatServer:
    def __init__(self, monkeypatch):
        self.requests = []
        # A response to return, or an exception to raise, in place of the script.
        self.override = None
        self.set_script("An answer. [1]")
        client = httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request))
        monkeypatch.setattr(model_client, "get_chat_client", lambda: client)

    def set_script(self, *steps, finish_reason="stop"):
        """Each step is a delta's text, the bytes of an event, or a Pause."""
        self.steps = steps
        self.finish_reason = finish_reason

    @property
    def last_body(self):
        return json.loads(self.requests[-1].content)

    @property
    def last_contents(self):
        return [message["content"] for message in self.last_body["messages"]]

    @property
    def last_system_prompt(self):
        return self.last_contents[0]

    @property
    def last_user_message(self):
        return json.loads(self.last_contents[-1])

    def handle_request(self, request):
        self.requests.append(request)
        if isinstance(self.override, Exception):
            raise self.override
        return self.override or httpx.Response(200, content=self.stream_script())

    async def stream_script(self):
        yield encode_delta(role="assistant", content=None)
        for step in self.steps:
            if isinstance(step, Pause):
                step.reached.set()
                await step.resumed.wait()
            else:
                yield step if isinstance(step, bytes) else encode_delta(content=step)
        yield encode_delta(self.finish_reason)
        yield encode_event({"choices": [], "usage": {}})
        yield b"data: [DONE]\n\n"
