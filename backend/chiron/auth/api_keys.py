from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import Institution
from chiron.accounts.student import InstitutionUnknownError
from chiron.auth.models import ApiKey
from chiron.auth.tokens import generate_secret, hash_secret
from chiron.core.errors import UnauthorizedError


async def issue_api_key(session: AsyncSession, *, institution_id: UUID) -> str:
    """Return a new key, which replaces the institution's previous one."""
    api_key = f"chiron_{generate_secret()}"
    await session.merge(ApiKey(institution_id=institution_id, key_hash=hash_secret(api_key)))
    return api_key


async def authenticate_api_key(session: AsyncSession, *, api_key: str) -> Institution:
    institution = await session.scalar(
        select(Institution).join(ApiKey).where(ApiKey.key_hash == hash_secret(api_key))
    )
    if institution is None:
        raise UnauthorizedError("The API key is invalid.")
    if not institution.is_active:
        raise InstitutionUnknownError("The API key's institution is deactivated.")
    return institution
