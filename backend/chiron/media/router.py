from fastapi import APIRouter
from fastapi.responses import FileResponse

from chiron.auth.dependencies import StudentSession
from chiron.core.database import get_record
from chiron.core.errors import NotFoundError
from chiron.core.storage import get_file_path
from chiron.media.models import MediaFile

router = APIRouter(tags=["media"])


@router.get("/media/{key}", response_class=FileResponse)
async def download_media(key: str, session: StudentSession) -> FileResponse:
    """Supports Range requests."""
    media_file = await get_record(session, MediaFile, key)
    path = get_file_path(media_file.key)
    if not path.is_file():
        raise NotFoundError(f"The file of MediaFile {key} is missing from storage.")
    return FileResponse(path, media_type=media_file.content_type)
