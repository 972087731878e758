from fastapi import APIRouter

from chiron.accounts import service
from chiron.accounts.schemas import ProfileResponse, ProfileUpdate
from chiron.auth.dependencies import CurrentStudent

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_profile(student: CurrentStudent) -> ProfileResponse:
    return ProfileResponse.model_validate(student.user)


@router.patch("")
async def update_profile(changes: ProfileUpdate, student: CurrentStudent) -> ProfileResponse:
    service.update_profile(user=student.user, changes=changes)
    return ProfileResponse.model_validate(student.user)
