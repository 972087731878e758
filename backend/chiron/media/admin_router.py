from pathlib import PurePath

from fastapi import APIRouter, UploadFile

from chiron.auth.dependencies import AdminSession, CurrentInstitution
from chiron.core.body_limit import MEGABYTE
from chiron.core.errors import InvalidRequestError, PayloadTooLargeError
from chiron.media import service
from chiron.media.schemas import MediaFileResponse

router = APIRouter()

MAX_FILE_MEGABYTES = 20
UPLOAD_EXTENSIONS = [*service.IMAGE_TYPES_BY_EXTENSION, *service.AUDIO_TYPES_BY_EXTENSION]


@router.post("/media", status_code=201)
async def upload_media(
    file: UploadFile, session: AdminSession, institution: CurrentInstitution
) -> MediaFileResponse:
    """Stores a slide's image or narration. A file that no lesson uses is deleted after a week."""
    extension = PurePath(file.filename or "").suffix.lower()
    if extension not in UPLOAD_EXTENSIONS:
        raise InvalidRequestError(f"The file name must end in {', '.join(UPLOAD_EXTENSIONS)}.")
    if not file.size:
        raise InvalidRequestError("The file is empty.")
    if file.size > MAX_FILE_MEGABYTES * MEGABYTE:
        raise PayloadTooLargeError(f"The file exceeds {MAX_FILE_MEGABYTES} MB.")
    media_file = await service.store_media_file(
        session, institution_id=institution.id, source=file.file, extension=extension
    )
    return MediaFileResponse.model_validate(media_file)
