import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError
from starlette.status import WS_1013_TRY_AGAIN_LATER

from chiron.auth.dependencies import Caller
from chiron.auth.tokens import AccessClaims, decode_access_token
from chiron.core.clock import get_current_time
from chiron.core.database import TRANSIENT_DATABASE_ERRORS
from chiron.core.errors import ApiError
from chiron.realtime.events import ACCESS_REVOKED, EventQueue, subscribe_to_events

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
WS_4401_UNAUTHORIZED = 4401


class AuthenticationMessage(BaseModel):
    token: str


async def receive_claims(websocket: WebSocket) -> AccessClaims:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    authentication = AuthenticationMessage.model_validate_json(message.get("text") or "")
    return decode_access_token(authentication.token)


async def list_recipient_ids(user_id: UUID) -> list[UUID]:
    async with Caller(user_id).open_transaction() as (_, student):
        return [student.id, student.user.institution_id]


async def forward_events(websocket: WebSocket, queue: EventQueue, claims: AccessClaims) -> None:
    """Send events until the token expires or access is revoked, then close the socket."""
    with suppress(TimeoutError):
        async with asyncio.timeout((claims.expires_at - get_current_time()).total_seconds()):
            await websocket.send_json({"type": "ready"})
            while (event := await queue.get())["type"] != ACCESS_REVOKED:
                await websocket.send_json(event)
    await websocket.close(WS_4401_UNAUTHORIZED)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue


async def serve_connection(websocket: WebSocket) -> None:
    try:
        claims = await receive_claims(websocket)
        recipient_ids = await list_recipient_ids(claims.user_id)
    except (TimeoutError, ValidationError, ApiError):
        await websocket.close(WS_4401_UNAUTHORIZED)
        return
    except TRANSIENT_DATABASE_ERRORS:
        await websocket.close(WS_1013_TRY_AGAIN_LATER)
        return

    with subscribe_to_events(recipient_ids) as queue:
        async with asyncio.TaskGroup() as tasks:
            forwarding = tasks.create_task(forward_events(websocket, queue, claims))
            await wait_for_disconnect(websocket)
            forwarding.cancel()


@router.websocket("/ws")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await serve_connection(websocket)
    except* WebSocketDisconnect:
        pass
