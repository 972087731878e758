"""Runs a sync. Its transactions are short, and none is open during a request to the provider."""

import asyncio
import logging
from uuid import UUID

import httpx

from chiron.core.clock import get_current_time
from chiron.core.database import open_system_transaction
from chiron.labs.catalogue import LABS_CHANGED
from chiron.labs.models import CatalogueImage, LabProvider
from chiron.labs.schemas import SyncResult, SyncWarning
from chiron.labs.sync import images, schedule, store
from chiron.labs.sync.client import (
    ProviderError,
    SyncPostponedError,
    TransientProviderError,
    create_provider_client,
)
from chiron.labs.sync.feed import FeedBriefingItem, FeedLab, MalformedLab, read_feed
from chiron.realtime.events import publish_event

logger = logging.getLogger(__name__)

MAX_STORED_WARNING_COUNT = 100


class FeedImporter:
    """One pass over a provider's feed. It records its progress in `result`."""

    def __init__(self, client: httpx.AsyncClient, institution_id: UUID, result: SyncResult) -> None:
        self.client = client
        self.institution_id = institution_id
        self.result = result
        self.stored_images_by_url: dict[httpx.URL, CatalogueImage] = {}
        # Labs share images, and each URL is requested once in a pass.
        self.image_keys_by_url: dict[httpx.URL, str] = {}

    async def import_feed(self, feed_url: str) -> None:
        async with open_system_transaction() as session:
            self.stored_images_by_url = await images.load_images_by_url(
                session, institution_id=self.institution_id
            )

        offered_ids: set[str] = set()
        has_unidentified_lab = False
        async for lab, page_url in read_feed(self.client, feed_url):
            if isinstance(lab, MalformedLab):
                self.add_warning(lab.id, f"The lab was skipped. {lab.message}")
            elif lab.id in offered_ids:
                self.add_warning(lab.id, "A second lab with this id was skipped.")
            else:
                await self.import_lab(lab, page_url)

            if lab.id is None:
                has_unidentified_lab = True
            else:
                offered_ids.add(lab.id)

        # An entry without an id may be any of the labs that seem to be missing.
        if not has_unidentified_lab:
            await self.withdraw_missing_labs(offered_ids)

    async def import_lab(self, lab: FeedLab, page_url: httpx.URL) -> None:
        try:
            items = [await self.import_item(lab, item, page_url) for item in lab.briefing_items]
        except TransientProviderError as error:
            self.add_warning(lab.id, f"The lab was skipped. {error}")
            return
        async with open_system_transaction() as session:
            outcome = await store.save_catalogue_lab(
                session,
                institution_id=self.institution_id,
                external_id=lab.id,
                title=lab.title,
                items=items,
            )
        match outcome:
            case "added":
                self.result.added_count += 1
            case "updated":
                self.result.updated_count += 1
            case "unchanged":
                self.result.unchanged_count += 1

    async def import_item(
        self, lab: FeedLab, item: FeedBriefingItem, page_url: httpx.URL
    ) -> store.ItemContent:
        image_key = None
        if item.image_url:
            image_key = await self.import_image(lab, page_url.join(item.image_url))
        return store.ItemContent(item.heading, item.body, image_key)

    async def import_image(self, lab: FeedLab, url: httpx.URL) -> str | None:
        """Return the image's media key. A rejected image keeps its stored copy, if it has one."""
        stored_image = self.stored_images_by_url.get(url)
        try:
            if url not in self.image_keys_by_url:
                self.image_keys_by_url[url] = await images.copy_image(
                    self.client,
                    institution_id=self.institution_id,
                    url=url,
                    stored_image=stored_image,
                )
        except TransientProviderError:
            raise
        except ProviderError as error:
            # Retrying cannot fix this image, and it must not block a correction to the text.
            self.add_warning(lab.id, f"An image was not copied. {error}")
            return stored_image.media_key if stored_image else None
        return self.image_keys_by_url[url]

    async def withdraw_missing_labs(self, offered_ids: set[str]) -> None:
        async with open_system_transaction() as session:
            self.result.withdrawn_count = await store.withdraw_missing_labs(
                session, institution_id=self.institution_id, offered_ids=offered_ids
            )
            await images.delete_unused_images(session, institution_id=self.institution_id)

    def add_warning(self, external_id: str | None, message: str) -> None:
        self.result.warning_count += 1
        if len(self.result.warnings) < MAX_STORED_WARNING_COUNT:
            self.result.warnings.append(SyncWarning(external_id=external_id, message=message))


async def run_sync(provider: LabProvider) -> SyncResult:
    institution_id = provider.institution_id
    result = SyncResult(started_at=get_current_time())
    timeout_seconds = schedule.SYNC_TIMEOUT.total_seconds()
    try:
        async with asyncio.timeout(timeout_seconds), create_provider_client(provider) as client:
            await FeedImporter(client, institution_id, result).import_feed(provider.feed_url)
    except ProviderError as error:
        result.error = str(error)
    except SyncPostponedError as error:
        result.error = str(error)
        async with open_system_transaction() as session:
            await schedule.schedule_sync(
                session, institution_id=institution_id, delay=error.retry_after
            )
    except TimeoutError:
        result.error = f"The sync exceeded its timeout of {timeout_seconds:.0f} s."
    except Exception:
        # The lease must still be released, and the institution must see that the sync failed.
        logger.exception("Lab sync of institution %s raised an exception.", institution_id)
        result.error = "Internal error. The worker's log has the details."
    result.finished_at = get_current_time()
    return result


async def run_due_syncs(institution_id: UUID) -> None:
    """Sync while one is due, which covers a sync that was requested during the previous one."""
    while True:
        async with open_system_transaction() as session:
            provider = await schedule.acquire_lease(session, institution_id=institution_id)
        if provider is None:
            return
        result = await run_sync(provider)
        async with open_system_transaction() as session:
            await schedule.release_lease(session, provider=provider, result=result)
        if result.error:
            logger.warning("Lab sync of institution %s failed: %s", institution_id, result.error)
        if result.added_count or result.updated_count or result.withdrawn_count:
            await publish_event(institution_id, LABS_CHANGED)
