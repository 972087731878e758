"""Logging. Every line carries a request id; none carries a token, a question or an answer."""

import logging
import time
import traceback
from contextvars import ContextVar
from typing import Any
from uuid import uuid4

import psycopg
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import StatementError
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("chiron.request")
request_id: ContextVar[str] = ContextVar("request_id", default="-")


def describe_exception(error: BaseException | None) -> str:
    """Describe `error` without the row or input that database and validation errors quote."""
    match error:
        case StatementError():
            return describe_exception(error.orig)
        case psycopg.Error():
            return f"{type(error).__name__}: {error.diag.message_primary or error}"
        case ValidationError() | ValidationException():
            locations = [(detail["loc"], detail["type"]) for detail in error.errors()]
            return f"{type(error).__name__}: {locations}"
    return f"{type(error).__name__}: {error}"


class LogFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = request_id.get()
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        _, error, stack = exc_info
        return "".join(traceback.format_tb(stack)) + describe_exception(error)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.getLogger("uvicorn").handlers = [handler]
    # These log whole URLs, whose query strings hold login codes and search terms.
    for logger_name in ("uvicorn.access", "httpx", "httpx2"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    # At INFO, each periodic task that finds nothing to do writes three lines.
    logging.getLogger("celery").setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Assigns the request id, returns it as X-Request-Id, and logs one line per request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id.set(uuid4().hex[:16])
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        started_at = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id.get())
            await send(message)

        try:
            return await self.app(scope, receive, send_with_request_id)
        finally:
            elapsed_ms = (time.perf_counter() - started_at) * 1000
            logger.info("%s %r %d %.0f ms", scope["method"], scope["path"], status_code, elapsed_ms)
