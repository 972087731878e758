from uuid import UUID

from fastapi import APIRouter

from chiron.auth.dependencies import CurrentStudent, StudentSession
from chiron.labs import service
from chiron.labs.schemas import BriefingResponse, BriefingView, CompletionChange, LabResponse

router = APIRouter(tags=["labs"])


@router.get("/labs")
async def list_labs(session: StudentSession) -> list[LabResponse]:
    """Ordered by due date, with undated labs last."""
    return await service.list_labs(session)


@router.get("/courses/{course_id}/labs")
async def list_course_labs(course_id: UUID, session: StudentSession) -> list[LabResponse]:
    return await service.list_labs(session, course_id=course_id)


@router.get("/labs/{lab_id}/briefing")
async def get_briefing(lab_id: UUID, session: StudentSession) -> BriefingResponse:
    """Records no view, because the app prefetches briefings."""
    return await service.get_briefing(session, lab_id=lab_id)


@router.put("/labs/{lab_id}/briefing-view", status_code=204)
async def record_briefing_view(
    lab_id: UUID, view: BriefingView, session: StudentSession, student: CurrentStudent
) -> None:
    await service.record_briefing_view(
        session, student=student, lab_id=lab_id, viewed_at=view.viewed_at
    )


@router.put("/labs/{lab_id}/completion", status_code=204)
async def save_completion(
    lab_id: UUID, change: CompletionChange, session: StudentSession, student: CurrentStudent
) -> None:
    """A change that is older than the stored one is accepted and ignored."""
    await service.save_completion(
        session,
        student=student,
        lab_id=lab_id,
        is_completed=change.is_completed,
        changed_at=change.changed_at,
    )
