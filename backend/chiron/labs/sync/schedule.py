"""When an institution's provider is read, and the lease that allows one sync at a time."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, HttpUrl
from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import Institution
from chiron.core.clock import get_current_time
from chiron.core.database import get_record
from chiron.core.errors import ConflictError
from chiron.core.schemas import RequestSchema
from chiron.labs.models import LabProvider
from chiron.labs.schemas import SyncResult, SyncState, SyncStatusResponse

SYNC_INTERVAL = timedelta(minutes=15)
SYNC_TIMEOUT = timedelta(minutes=10)
LEASE_DURATION = SYNC_TIMEOUT + timedelta(minutes=1)


class LabProviderNotSetError(ConflictError):
    code = "lab_provider_not_set"


class ProviderDefinition(RequestSchema):
    model_config = ConfigDict(hide_input_in_errors=True)

    feed_url: HttpUrl
    # Printable ASCII, because it is sent in a header.
    api_key: Annotated[str, Field(pattern=r"^[!-~]+$")] | None = None


async def save_lab_provider(
    session: AsyncSession, *, institution_id: UUID, definition: ProviderDefinition
) -> None:
    await get_record(session, Institution, institution_id)
    await session.merge(
        LabProvider(
            institution_id=institution_id,
            feed_url=str(definition.feed_url),
            api_key=definition.api_key,
            next_sync_at=get_current_time(),
        )
    )


async def get_lab_provider(session: AsyncSession, *, institution_id: UUID) -> LabProvider:
    provider = await session.get(LabProvider, institution_id)
    if provider is None:
        raise LabProviderNotSetError("The operator has not run set-lab-provider.")
    return provider


async def schedule_sync(
    session: AsyncSession, *, institution_id: UUID, delay: timedelta = timedelta()
) -> None:
    provider = await get_lab_provider(session, institution_id=institution_id)
    provider.next_sync_at = get_current_time() + delay


def get_sync_state(provider: LabProvider) -> SyncState:
    now = get_current_time()
    if provider.sync_lease_expires_at is not None and provider.sync_lease_expires_at > now:
        return "running"
    return "queued" if provider.next_sync_at <= now else "idle"


async def get_sync_status(session: AsyncSession, *, institution_id: UUID) -> SyncStatusResponse:
    provider = await get_lab_provider(session, institution_id=institution_id)
    return SyncStatusResponse(
        state=get_sync_state(provider),
        next_sync_at=provider.next_sync_at,
        last_result=provider.last_sync_result,
    )


def build_due_condition() -> ColumnElement[bool]:
    now = get_current_time()
    return (
        (LabProvider.next_sync_at <= now)
        & (LabProvider.sync_lease_expires_at.is_(None) | (LabProvider.sync_lease_expires_at <= now))
        & LabProvider.institution_id.in_(select(Institution.id).where(Institution.is_active))
    )


async def list_due_institution_ids(session: AsyncSession) -> list[UUID]:
    statement = select(LabProvider.institution_id).where(build_due_condition())
    return list(await session.scalars(statement))


async def acquire_lease(session: AsyncSession, *, institution_id: UUID) -> LabProvider | None:
    """Return the provider, or None if no sync is due or another worker holds the lease."""
    now = get_current_time()
    return await session.scalar(
        update(LabProvider)
        .where(LabProvider.institution_id == institution_id, build_due_condition())
        .values(sync_lease_expires_at=now + LEASE_DURATION, next_sync_at=now + SYNC_INTERVAL)
        .returning(LabProvider)
    )


async def release_lease(
    session: AsyncSession, *, provider: LabProvider, result: SyncResult
) -> None:
    """Store `result`, unless the lease of `provider` expired and another worker acquired one."""
    await session.execute(
        update(LabProvider)
        .where(
            LabProvider.institution_id == provider.institution_id,
            LabProvider.sync_lease_expires_at == provider.sync_lease_expires_at,
        )
        .values(sync_lease_expires_at=None, last_sync_result=result.model_dump(mode="json"))
    )
