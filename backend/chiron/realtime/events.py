"""Carries events from any process to the API processes that hold WebSockets, over Redis pub/sub.

Delivery is best effort: the app is correct without events.
"""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any, NoReturn
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from redis import RedisError

from chiron.core.redis_client import get_redis_client
from chiron.core.settings import get_settings

logger = logging.getLogger(__name__)

# Closes the recipient's sockets instead of being forwarded.
ACCESS_REVOKED = "access.revoked"
MAX_QUEUED_EVENT_COUNT = 100
RECONNECT_DELAY_SECONDS = 1

EventQueue = asyncio.Queue[dict[str, Any]]
queues_by_channel: defaultdict[str, set[EventQueue]] = defaultdict(set)


def get_channel_name(recipient: UUID | str) -> str:
    return f"{get_settings().redis_key_prefix}:events:{recipient}"


async def publish_event(recipient_id: UUID, event_type: str, **fields: object) -> None:
    """Send `{type, **fields}` in camelCase to a user, or to every student of an institution."""
    event = {"type": event_type} | {to_camel(name): value for name, value in fields.items()}
    try:
        await get_redis_client().publish(get_channel_name(recipient_id), to_json(event))
    except RedisError:
        logger.warning("Redis unreachable; event %s was not published.", event_type)


@contextmanager
def subscribe_to_events(recipient_ids: Iterable[UUID]) -> Iterator[EventQueue]:
    queue: EventQueue = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
    channel_names = [get_channel_name(recipient_id) for recipient_id in recipient_ids]
    for channel_name in channel_names:
        queues_by_channel[channel_name].add(queue)
    try:
        yield queue
    finally:
        for channel_name in channel_names:
            queues_by_channel[channel_name].remove(queue)
            if not queues_by_channel[channel_name]:
                del queues_by_channel[channel_name]


def dispatch_event(channel_name: str, payload: str) -> None:
    for queue in queues_by_channel.get(channel_name, ()):
        # A slow reader loses its oldest event; later ones supersede it.
        if queue.full():
            queue.get_nowait()
        queue.put_nowait(json.loads(payload))


async def relay_events() -> NoReturn:
    """Feed this process's subscribers from one Redis connection, until cancelled."""
    while True:
        try:
            async with get_redis_client().pubsub(ignore_subscribe_messages=True) as subscription:
                await subscription.psubscribe(get_channel_name("*"))
                async for message in subscription.listen():
                    dispatch_event(message["channel"], message["data"])
        except RedisError:
            logger.warning("Redis unreachable; live events are paused.")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
