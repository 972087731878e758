"""HTTP access to a provider: one origin, bounded responses, and retries."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from email.utils import parsedate_to_datetime

import httpx
import tenacity

from chiron.core.clock import get_current_time
from chiron.labs.models import LabProvider

REQUEST_TIMEOUT_SECONDS = 30.0
MAX_ATTEMPT_COUNT = 4
MAX_REDIRECT_COUNT = 5
# A longer Retry-After ends the sync and postpones the next one, instead of occupying a worker.
MAX_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_AFTER = timedelta(days=1)
RETRYABLE_CLIENT_STATUSES = {httpx.codes.REQUEST_TIMEOUT, httpx.codes.TOO_MANY_REQUESTS}

get_backoff_seconds = tenacity.wait_exponential()


class ProviderError(Exception):
    """The provider's response is unusable. The institution reads the message."""


class TransientProviderError(ProviderError):
    def __init__(self, message: str, *, retry_after: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class SyncPostponedError(Exception):
    """The provider sent a Retry-After above MAX_RETRY_DELAY, so no further request may be sent."""

    def __init__(self, message: str, *, retry_after: timedelta) -> None:
        super().__init__(f"{message} Retry-After is {retry_after.total_seconds():.0f} s.")
        self.retry_after = retry_after


@dataclass(frozen=True)
class Download:
    # The URL after redirects, against which relative links resolve.
    url: httpx.URL
    headers: httpx.Headers
    content: bytes
    is_modified: bool


def get_origin(url: httpx.URL) -> tuple[str, bytes, int | None]:
    return url.scheme, url.raw_host, url.port


def redact_url(url: httpx.URL) -> str:
    """Omit the parts of `url` that may hold the provider's credentials."""
    return str(url.copy_with(userinfo=b"", query=None, fragment=None))


def create_provider_client(provider: LabProvider) -> httpx.AsyncClient:
    provider_origin = get_origin(httpx.URL(provider.feed_url))

    # httpx calls this before every request, each redirect included.
    async def require_provider_origin(request: httpx.Request) -> None:
        if get_origin(request.url) != provider_origin:
            raise ProviderError(f"{redact_url(request.url)} is not on the provider's origin.")

    return httpx.AsyncClient(
        headers={"Authorization": f"Bearer {provider.api_key}"} if provider.api_key else {},
        event_hooks={"request": [require_provider_origin]},
        follow_redirects=True,
        max_redirects=MAX_REDIRECT_COUNT,
        # httpx times each read, so a slow stream would never time out. download_once sets a total.
        timeout=None,
    )


def parse_retry_after(header_value: str) -> timedelta:
    """Return the delay in a Retry-After header (seconds or a date), or zero if it is invalid."""
    try:
        if header_value.isdecimal():
            seconds = float(header_value)
        else:
            seconds = (parsedate_to_datetime(header_value) - get_current_time()).total_seconds()
    except (ValueError, TypeError, OverflowError):
        return timedelta()
    return timedelta(seconds=min(max(seconds, 0), MAX_RETRY_AFTER.total_seconds()))


def require_success(response: httpx.Response) -> None:
    if response.status_code in (httpx.codes.OK, httpx.codes.NOT_MODIFIED):
        return
    message = f"{redact_url(response.url)} returned status {response.status_code}."
    if not response.is_server_error and response.status_code not in RETRYABLE_CLIENT_STATUSES:
        raise ProviderError(message)
    retry_after = parse_retry_after(response.headers.get("Retry-After", ""))
    if retry_after > MAX_RETRY_DELAY:
        raise SyncPostponedError(message, retry_after=retry_after)
    raise TransientProviderError(message, retry_after=retry_after)


async def read_content(response: httpx.Response, max_byte_count: int) -> bytes:
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > max_byte_count:
            raise ProviderError(f"{redact_url(response.url)} exceeds {max_byte_count} bytes.")
    return bytes(content)


async def download_once(
    client: httpx.AsyncClient, url: httpx.URL, max_byte_count: int, headers: dict[str, str]
) -> Download:
    try:
        async with (
            asyncio.timeout(REQUEST_TIMEOUT_SECONDS),
            client.stream("GET", url, headers=headers) as response,
        ):
            require_success(response)
            content = await read_content(response, max_byte_count)
    except (TimeoutError, httpx.TransportError) as error:
        raise TransientProviderError(f"{redact_url(url)}: {type(error).__name__}.") from error
    # A redirect loop, a corrupt content encoding, or a link or Location that httpx cannot send.
    except (httpx.HTTPError, httpx.InvalidURL, ValueError) as error:
        raise ProviderError(f"{redact_url(url)}: {type(error).__name__}.") from error
    is_modified = response.status_code != httpx.codes.NOT_MODIFIED
    return Download(response.url, response.headers, content, is_modified)


def get_retry_delay_seconds(retry_state: tenacity.RetryCallState) -> float:
    error = retry_state.outcome and retry_state.outcome.exception()
    assert isinstance(error, TransientProviderError)
    return max(error.retry_after.total_seconds(), get_backoff_seconds(retry_state))


retry_policy = tenacity.AsyncRetrying(
    retry=tenacity.retry_if_exception_type(TransientProviderError),
    stop=tenacity.stop_after_attempt(MAX_ATTEMPT_COUNT),
    wait=get_retry_delay_seconds,
    reraise=True,
)


async def download_resource(
    client: httpx.AsyncClient, url: httpx.URL, *, max_byte_count: int, etag: str | None = None
) -> Download:
    """GET `url`, retrying transient failures. With `etag`, the result may be "not modified"."""
    headers = {"If-None-Match": etag} if etag and etag.isascii() else {}
    # A Retrying object holds the state of one call, and syncs share an event loop.
    return await retry_policy.copy()(download_once, client, url, max_byte_count, headers)
