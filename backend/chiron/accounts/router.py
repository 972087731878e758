from fastapi import APIRouter

from chiron.accounts import service
from chiron.accounts.deletion import request_deletion
from chiron.accounts.export import export_personal_data
from chiron.accounts.schemas import DataExportResponse, ProfileResponse, ProfileUpdate
from chiron.auth.dependencies import CurrentStudent, StudentSession
from chiron.core.database import run_after_commit
from chiron.core.tasks import enqueue_task
from chiron.notifications.tasks import send_pending_mail

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_profile(student: CurrentStudent) -> ProfileResponse:
    return ProfileResponse.model_validate(student.user)


@router.patch("")
async def update_profile(changes: ProfileUpdate, student: CurrentStudent) -> ProfileResponse:
    service.update_profile(user=student.user, changes=changes)
    return ProfileResponse.model_validate(student.user)


@router.delete("", status_code=204)
async def delete_account(student: CurrentStudent, session: StudentSession) -> None:
    await request_deletion(session, user=student.user)
    run_after_commit(session, enqueue_task, send_pending_mail)


@router.get("/export")
async def export_data(student: CurrentStudent, session: StudentSession) -> DataExportResponse:
    return await export_personal_data(session, user=student.user)
