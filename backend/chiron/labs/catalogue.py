"""The institution's copy of its provider's labs, and their inclusion in courses."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.database import get_record, run_after_commit
from chiron.core.errors import ConflictError
from chiron.core.text import normalize_text
from chiron.courses.models import Course
from chiron.labs.models import BriefingItem, CatalogueLab, Lab, LabProvider
from chiron.labs.schemas import CatalogueLabResponse, LabDefinition
from chiron.realtime.events import publish_event

LABS_CHANGED = "labs.changed"

briefing_item_count = (
    select(func.count())
    .where(BriefingItem.catalogue_lab_id == CatalogueLab.id)
    .correlate(CatalogueLab)
    .label("briefing_item_count")
)


async def lock_catalogue(session: AsyncSession, *, institution_id: UUID) -> None:
    """Serialise writers, because a Lab copies the title and the withdrawal of its CatalogueLab."""
    await session.get(LabProvider, institution_id, with_for_update=True)


async def list_catalogue(session: AsyncSession) -> list[CatalogueLabResponse]:
    rows = await session.execute(
        select(
            CatalogueLab.id,
            CatalogueLab.external_id,
            CatalogueLab.title,
            briefing_item_count,
            CatalogueLab.withdrawn_at,
        ).order_by(CatalogueLab.title, CatalogueLab.external_id)
    )
    return [CatalogueLabResponse.model_validate(row) for row in rows]


async def list_included_labs(session: AsyncSession, *, course_id: UUID) -> Sequence[Lab]:
    await get_record(session, Course, course_id)
    labs = await session.scalars(
        select(Lab).where(Lab.course_id == course_id).order_by(Lab.normalized_title, Lab.id)
    )
    return labs.all()


async def save_lab(
    session: AsyncSession, *, institution_id: UUID, lab_id: UUID, definition: LabDefinition
) -> Lab:
    """Create or replace the lab. An id that another institution uses is a unique violation."""
    await lock_catalogue(session, institution_id=institution_id)
    course = await get_record(session, Course, definition.course_id)
    catalogue_lab = await get_record(session, CatalogueLab, definition.catalogue_lab_id)

    lab = await session.get(Lab, lab_id)
    if lab is None:
        lab = Lab(id=lab_id, course_id=course.id, catalogue_lab_id=catalogue_lab.id)
        session.add(lab)
    elif (lab.course_id, lab.catalogue_lab_id) != (course.id, catalogue_lab.id):
        # Its completions would otherwise count for a lab that the students never did.
        raise ConflictError(f"The courseId and catalogueLabId of Lab {lab_id} cannot change.")

    lab.title = catalogue_lab.title
    lab.normalized_title = normalize_text(catalogue_lab.title)
    lab.due_at = definition.due_at
    is_withdrawn = definition.status == "published" and catalogue_lab.withdrawn_at is not None
    lab.status = "withdrawn" if is_withdrawn else definition.status
    run_after_commit(session, publish_event, institution_id, LABS_CHANGED)
    return lab
