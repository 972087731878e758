import asyncio
import json
import socket
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
import uvicorn
from websockets.asyncio.client import connect

from chiron.auth.tokens import encode_access_token
from chiron.core.redis_client import get_redis_client
from chiron.realtime.events import publish_event, subscribe_to_events
from tests import factories


async def wait_until_relay_is_subscribed():
    recipient_id = uuid4()
    with subscribe_to_events([recipient_id]) as queue:
        async with asyncio.timeout(30):
            while queue.empty():
                await publish_event(recipient_id, "probe")


@pytest.fixture(scope="module")
async def socket_url(app):
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    serving = asyncio.create_task(server.serve([listener]))
    await wait_until_relay_is_subscribed()
    yield f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"
    server.should_exit = True
    await serving


@pytest.fixture
def open_socket(socket_url):
    @asynccontextmanager
    async def connect_as_user(user):
        async with asyncio.timeout(30), connect(socket_url, proxy=None) as websocket:
            await websocket.send(json.dumps({"token": encode_access_token(user)}))
            assert json.loads(await websocket.recv()) == {"type": "ready"}
            yield websocket

    return connect_as_user


@pytest.mark.parametrize("recipient_column", ["id", "institution_id"])
async def test_event_reaches_its_recipient(open_socket, user, recipient_column):
    async with open_socket(user) as websocket:
        await publish_event(getattr(user, recipient_column), "labs.changed", lab_count=2)

        assert json.loads(await websocket.recv()) == {"type": "labs.changed", "labCount": 2}


async def test_event_for_another_student_is_not_delivered(open_socket, user, institution):
    other_user = await factories.create_user(institution)
    async with open_socket(user) as websocket:
        await publish_event(other_user.id, "private")
        await publish_event(user.id, "own")

        assert json.loads(await websocket.recv()) == {"type": "own"}


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "{}", "not JSON", b"\0"])
async def test_socket_without_a_valid_token_is_closed(socket_url, first_message):
    async with asyncio.timeout(30), connect(socket_url, proxy=None) as websocket:
        await websocket.send(first_message)
        await websocket.wait_closed()

    assert websocket.close_code == 4401


async def test_socket_is_closed_when_its_token_expires(
    open_socket, user, override_settings, time_machine
):
    time_machine.move_to("2027-01-11T10:00:00.95Z", tick=False)
    override_settings(access_token_ttl_seconds=1)

    async with open_socket(user) as websocket:
        await websocket.wait_closed()

    assert websocket.close_code == 4401


async def test_socket_is_closed_when_the_account_is_deleted(open_socket, client, user):
    async with open_socket(user) as websocket:
        await client.delete("/me")
        await websocket.wait_closed()

    assert websocket.close_code == 4401


async def test_socket_without_the_database_is_told_to_retry(socket_url, user, unavailable_database):
    async with asyncio.timeout(30), connect(socket_url, proxy=None) as websocket:
        await websocket.send(json.dumps({"token": encode_access_token(user)}))
        await websocket.wait_closed()

    assert websocket.close_code == 1013


async def test_open_socket_receives_events_after_redis_reconnects(open_socket, user):
    async with open_socket(user) as websocket:
        await get_redis_client().connection_pool.disconnect()
        await wait_until_relay_is_subscribed()

        await publish_event(user.id, "labs.changed")

        assert json.loads(await websocket.recv()) == {"type": "labs.changed"}
