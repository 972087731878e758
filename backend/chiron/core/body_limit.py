from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_BODY_BYTES = MEGABYTE
# The largest document, and its multipart envelope.
MAX_UPLOAD_BYTES = 201 * MEGABYTE


class BodyLimitMiddleware:
    """Stops reading a request body at its limit, with or without a Content-Length header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        headers = Headers(scope=scope)
        is_upload = (
            scope["method"] == "POST"
            and scope["path"].startswith("/admin/")
            and headers.get("content-type", "").startswith("multipart/form-data")
        )
        limit_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > limit_bytes:
                raise HTTPException(413, f"The request body exceeds {limit_bytes // MEGABYTE} MB.")
            return message

        return await self.app(scope, receive_within_limit, send)
