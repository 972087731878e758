"""Writes what a sync read to the catalogue. No lab is ever deleted, so completions survive."""

from collections.abc import Collection
from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.core.clock import get_current_time
from chiron.core.text import normalize_text
from chiron.labs.catalogue import lock_catalogue
from chiron.labs.models import BriefingItem, CatalogueLab, Lab

SaveOutcome = Literal["added", "updated", "unchanged"]


class ItemContent(NamedTuple):
    heading: str
    body: str
    image_key: str | None


async def replace_briefing(
    session: AsyncSession, catalogue_lab: CatalogueLab, items: list[ItemContent]
) -> bool:
    """Return whether `items` differed from the stored briefing."""
    is_own_item = BriefingItem.catalogue_lab_id == catalogue_lab.id
    rows = await session.execute(
        select(BriefingItem.heading, BriefingItem.body, BriefingItem.image_key)
        .where(is_own_item)
        .order_by(BriefingItem.index)
    )
    if [ItemContent(*row) for row in rows] == items:
        return False
    await session.execute(delete(BriefingItem).where(is_own_item))
    session.add_all(
        BriefingItem(catalogue_lab_id=catalogue_lab.id, index=index, **item._asdict())
        for index, item in enumerate(items)
    )
    catalogue_lab.briefing_version += 1
    return True


async def rename_lab(session: AsyncSession, catalogue_lab: CatalogueLab, title: str) -> None:
    catalogue_lab.title = title
    await session.execute(
        update(Lab)
        .where(Lab.catalogue_lab_id == catalogue_lab.id)
        .values(title=title, normalized_title=normalize_text(title))
    )


async def restore_lab(session: AsyncSession, catalogue_lab: CatalogueLab) -> None:
    catalogue_lab.withdrawn_at = None
    await session.execute(
        update(Lab)
        .where(Lab.catalogue_lab_id == catalogue_lab.id, Lab.status == "withdrawn")
        .values(status="published")
    )


async def save_catalogue_lab(
    session: AsyncSession,
    *,
    institution_id: UUID,
    external_id: str,
    title: str,
    items: list[ItemContent],
) -> SaveOutcome:
    await lock_catalogue(session, institution_id=institution_id)
    identity = {"institution_id": institution_id, "external_id": external_id}
    catalogue_lab = await session.scalar(select(CatalogueLab).filter_by(**identity))
    if catalogue_lab is None:
        catalogue_lab = CatalogueLab(**identity, title=title)
        session.add(catalogue_lab)
        await session.flush()
        await replace_briefing(session, catalogue_lab, items)
        return "added"

    is_changed = await replace_briefing(session, catalogue_lab, items)
    if catalogue_lab.title != title:
        await rename_lab(session, catalogue_lab, title)
        is_changed = True
    if catalogue_lab.withdrawn_at is not None:
        await restore_lab(session, catalogue_lab)
        is_changed = True
    return "updated" if is_changed else "unchanged"


async def withdraw_missing_labs(
    session: AsyncSession, *, institution_id: UUID, offered_ids: Collection[str]
) -> int:
    """Withdraw each lab whose external id is not in `offered_ids`, and return their count."""
    await lock_catalogue(session, institution_id=institution_id)
    result = await session.scalars(
        update(CatalogueLab)
        .where(
            CatalogueLab.institution_id == institution_id,
            CatalogueLab.withdrawn_at.is_(None),
            CatalogueLab.external_id.not_in(offered_ids),
        )
        .values(withdrawn_at=get_current_time())
        .returning(CatalogueLab.id)
    )
    withdrawn_ids = result.all()
    await session.execute(
        update(Lab)
        .where(Lab.catalogue_lab_id.in_(withdrawn_ids), Lab.status == "published")
        .values(status="withdrawn")
    )
    return len(withdrawn_ids)
