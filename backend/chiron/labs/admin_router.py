from uuid import UUID

from fastapi import APIRouter

from chiron.auth.dependencies import AdminSession, CurrentInstitution
from chiron.core.database import run_after_commit
from chiron.core.tasks import enqueue_task
from chiron.labs import catalogue
from chiron.labs.schemas import (
    AdminLabResponse,
    CatalogueLabResponse,
    LabDefinition,
    SyncStatusResponse,
)
from chiron.labs.sync import schedule
from chiron.labs.tasks import sync_labs

router = APIRouter()


@router.get("/lab-catalogue")
async def list_lab_catalogue(session: AdminSession) -> list[CatalogueLabResponse]:
    """Every lab that the provider has offered, withdrawn ones included."""
    return await catalogue.list_catalogue(session)


@router.get("/courses/{course_id}/labs")
async def list_included_labs(course_id: UUID, session: AdminSession) -> list[AdminLabResponse]:
    labs = await catalogue.list_included_labs(session, course_id=course_id)
    return [AdminLabResponse.model_validate(lab) for lab in labs]


@router.put("/labs/{lab_id}")
async def save_lab(
    lab_id: UUID, definition: LabDefinition, session: AdminSession, institution: CurrentInstitution
) -> AdminLabResponse:
    """Includes a catalogue lab in a course, changes its due date, or hides it."""
    lab = await catalogue.save_lab(
        session, institution_id=institution.id, lab_id=lab_id, definition=definition
    )
    return AdminLabResponse.model_validate(lab)


@router.post("/lab-sync", status_code=202)
async def start_lab_sync(
    session: AdminSession, institution: CurrentInstitution
) -> SyncStatusResponse:
    """Queues a sync. If one is running, another follows it."""
    await schedule.schedule_sync(session, institution_id=institution.id)
    run_after_commit(session, enqueue_task, sync_labs, str(institution.id))
    return await schedule.get_sync_status(session, institution_id=institution.id)


@router.get("/lab-sync")
async def get_lab_sync_status(
    session: AdminSession, institution: CurrentInstitution
) -> SyncStatusResponse:
    return await schedule.get_sync_status(session, institution_id=institution.id)
