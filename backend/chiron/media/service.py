import asyncio
from collections.abc import Iterable
from datetime import timedelta
from typing import BinaryIO, Literal
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core import storage
from chiron.core.clock import get_current_time
from chiron.core.database import run_after_commit
from chiron.core.errors import InvalidRequestError
from chiron.media.models import MediaFile
from chiron.metadata import metadata

# Formats that both iOS and Android display or play.
IMAGE_TYPES_BY_EXTENSION = {
    ".png": "image/png",
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
    ".webp": "image/webp",
}
AUDIO_TYPES_BY_EXTENSION = {".mp3": "audio/mpeg", ".m4a": "audio/mp4"}
CONTENT_TYPES_BY_EXTENSION = {
    **IMAGE_TYPES_BY_EXTENSION,
    **AUDIO_TYPES_BY_EXTENSION,
    ".pdf": "application/pdf",
}
# How long an upload may wait for the lesson that will refer to it.
UNREFERENCED_FILE_TTL = timedelta(days=7)


async def store_media_file(
    session: AsyncSession, *, institution_id: UUID, source: BinaryIO, extension: str
) -> MediaFile:
    """Store `source` under a new key. `extension` is a key of CONTENT_TYPES_BY_EXTENSION."""
    media_file = MediaFile(
        key=f"{uuid4().hex}{extension}",
        institution_id=institution_id,
        content_type=CONTENT_TYPES_BY_EXTENSION[extension],
    )
    await asyncio.to_thread(storage.write_file, media_file.key, source)
    session.add(media_file)
    await session.flush()
    return media_file


async def require_media_files(
    session: AsyncSession, *, keys: Iterable[str], media_type: Literal["image", "audio"]
) -> None:
    """Reject any of `keys` that is not a `media_type` file of the session's institution."""
    expected_keys = set(keys)
    stored_keys = await session.scalars(
        select(MediaFile.key).where(
            MediaFile.key.in_(expected_keys), MediaFile.content_type.startswith(media_type)
        )
    )
    if missing_keys := sorted(expected_keys.difference(stored_keys)):
        raise InvalidRequestError(f"No uploaded {media_type} has the key {missing_keys[0]!r}.")


async def delete_media_file(session: AsyncSession, *, key: str) -> None:
    await session.execute(delete(MediaFile).where(MediaFile.key == key))
    run_after_commit(session, asyncio.to_thread, storage.delete_file, key)


async def delete_unreferenced_files(session: AsyncSession) -> None:
    referring_columns = [
        foreign_key.parent
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is MediaFile.__table__
    ]
    keys = await session.scalars(
        select(MediaFile.key).where(
            MediaFile.created_at < get_current_time() - UNREFERENCED_FILE_TTL,
            *(~exists().where(column == MediaFile.key) for column in referring_columns),
        )
    )
    for key in keys.all():
        await delete_media_file(session, key=key)
