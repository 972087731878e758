"""Copies the provider's images into media storage, each distinct content once."""

from hashlib import sha256
from io import BytesIO
from uuid import UUID

import httpx
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.body_limit import MEGABYTE
from chiron.core.database import open_system_transaction
from chiron.labs.models import BriefingItem, CatalogueImage
from chiron.labs.sync.client import Download, ProviderError, download_resource, redact_url
from chiron.media.models import MediaFile
from chiron.media.service import IMAGE_TYPES_BY_EXTENSION, store_media_file

MAX_IMAGE_BYTES = 5 * MEGABYTE
EXTENSIONS_BY_IMAGE_TYPE = {
    content_type: extension for extension, content_type in IMAGE_TYPES_BY_EXTENSION.items()
}


def get_image_extension(download: Download) -> str:
    content_type = download.headers.get("Content-Type", "").partition(";")[0].strip().lower()
    if content_type not in EXTENSIONS_BY_IMAGE_TYPE or not download.content:
        raise ProviderError(f"{redact_url(download.url)} is not a PNG, JPEG or WebP image.")
    return EXTENSIONS_BY_IMAGE_TYPE[content_type]


async def load_images_by_url(
    session: AsyncSession, *, institution_id: UUID
) -> dict[httpx.URL, CatalogueImage]:
    """Return the newest stored image of each URL."""
    images = await session.scalars(
        select(CatalogueImage)
        .join(MediaFile, MediaFile.key == CatalogueImage.media_key)
        .where(CatalogueImage.institution_id == institution_id)
        .order_by(MediaFile.created_at)
    )
    return {httpx.URL(image.url): image for image in images}


async def save_image(
    session: AsyncSession, *, institution_id: UUID, url: httpx.URL, download: Download
) -> str:
    """Return the media key of `download`, storing it unless the same content is stored already."""
    extension = get_image_extension(download)
    digest = sha256(download.content).hexdigest()
    image = await session.scalar(
        select(CatalogueImage).filter_by(institution_id=institution_id, sha256=digest)
    )
    if image is None:
        media_file = await store_media_file(
            session,
            institution_id=institution_id,
            source=BytesIO(download.content),
            extension=extension,
        )
        image = CatalogueImage(
            media_key=media_file.key, institution_id=institution_id, sha256=digest
        )
        session.add(image)
    image.url = str(url)
    image.etag = download.headers.get("ETag")
    return image.media_key


async def copy_image(
    client: httpx.AsyncClient,
    *,
    institution_id: UUID,
    url: httpx.URL,
    stored_image: CatalogueImage | None,
) -> str:
    """Return the media key of the image at `url`. `stored_image` is its copy from a past sync."""
    etag = stored_image.etag if stored_image else None
    download = await download_resource(client, url, max_byte_count=MAX_IMAGE_BYTES, etag=etag)
    if stored_image and not download.is_modified:
        return stored_image.media_key
    async with open_system_transaction() as session:
        return await save_image(session, institution_id=institution_id, url=url, download=download)


async def delete_unused_images(session: AsyncSession, *, institution_id: UUID) -> None:
    """Drop the last reference to each unused file, so that the media cleanup deletes it."""
    await session.execute(
        delete(CatalogueImage).where(
            CatalogueImage.institution_id == institution_id,
            ~exists().where(BriefingItem.image_key == CatalogueImage.media_key),
        )
    )
