from functools import cache

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from chiron.core.settings import get_settings


@cache
def get_redis_client() -> Redis:
    """Return a client that fails fast: no request may wait long for Redis."""
    client: Redis = Redis.from_url(
        get_settings().redis_url,
        decode_responses=True,
        socket_connect_timeout=1,
        socket_timeout=1,
        # One immediate retry replaces a connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    return client
