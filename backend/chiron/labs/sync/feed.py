"""The provider's feed, as docs/labs.md specifies it."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

import httpx
from pydantic import AfterValidator, ConfigDict, Field, JsonValue, ValidationError

from chiron.core.body_limit import MEGABYTE
from chiron.core.schemas import RequestSchema, Title
from chiron.labs.sync.client import ProviderError, download_resource

MAX_PAGE_BYTES = 10 * MEGABYTE
MAX_PAGE_COUNT = 1000
MAX_LAB_COUNT = 5000
MAX_BRIEFING_ITEM_COUNT = 50
MAX_BODY_LENGTH = 10_000


def validate_link(link: str) -> str:
    """Reject a link that cannot be resolved against a base URL. Any base shows that."""
    try:
        httpx.URL("https://provider.invalid/").join(link)
    except httpx.InvalidURL as error:
        raise ValueError(error) from error
    return link


Link = Annotated[str, Field(min_length=1, max_length=2000), AfterValidator(validate_link)]


class FeedSchema(RequestSchema):
    # A provider may add fields without breaking the sync.
    model_config = ConfigDict(extra="ignore")


class FeedBriefingItem(FeedSchema):
    heading: Title
    body: Annotated[str, Field(max_length=MAX_BODY_LENGTH)]
    image_url: Link | None = None


class FeedLabIdentity(FeedSchema):
    id: Title


class FeedLab(FeedLabIdentity):
    title: Title
    briefing_items: Annotated[list[FeedBriefingItem], Field(max_length=MAX_BRIEFING_ITEM_COUNT)]


class FeedPage(FeedSchema):
    # Each lab is validated separately, so that a malformed one does not reject its page.
    labs: list[JsonValue]
    # Required even on the last page: a missing link must not be read as the end of the feed.
    next: Link | None


@dataclass(frozen=True)
class MalformedLab:
    id: str | None
    message: str


def describe_first_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    location = ".".join(map(str, detail["loc"]))
    return f"{location}: {detail['msg']}." if location else f"{detail['msg']}."


def parse_lab_id(entry: JsonValue) -> str | None:
    try:
        return FeedLabIdentity.model_validate(entry).id
    except ValidationError:
        return None


def parse_lab(entry: JsonValue) -> FeedLab | MalformedLab:
    try:
        return FeedLab.model_validate(entry)
    except ValidationError as error:
        return MalformedLab(parse_lab_id(entry), describe_first_error(error))


def parse_page(content: bytes, page_number: int) -> FeedPage:
    try:
        return FeedPage.model_validate_json(content)
    except ValidationError as error:
        raise ProviderError(f"Page {page_number}: {describe_first_error(error)}") from error


async def read_feed(
    client: httpx.AsyncClient, feed_url: str
) -> AsyncIterator[tuple[FeedLab | MalformedLab, httpx.URL]]:
    """Yield each lab with the URL of its page. Raises unless the feed is read to its end."""
    url: httpx.URL | None = httpx.URL(feed_url)
    visited_urls: set[httpx.URL] = set()
    lab_count = 0
    while url is not None:
        if url in visited_urls:
            raise ProviderError(f"Page {len(visited_urls)} links to a page that was already read.")
        if len(visited_urls) == MAX_PAGE_COUNT:
            raise ProviderError(f"The feed exceeds {MAX_PAGE_COUNT} pages.")
        visited_urls.add(url)

        download = await download_resource(client, url, max_byte_count=MAX_PAGE_BYTES)
        page = parse_page(download.content, page_number=len(visited_urls))
        lab_count += len(page.labs)
        if lab_count > MAX_LAB_COUNT:
            raise ProviderError(f"The feed exceeds {MAX_LAB_COUNT} labs.")
        for entry in page.labs:
            yield parse_lab(entry), download.url
        url = download.url.join(page.next) if page.next else None
