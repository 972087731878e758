"""What an operator does with the command line: institutions, identity providers and API keys."""

import asyncio
import os
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import Institution
from chiron.auth.api_keys import issue_api_key
from chiron.auth.identity import save_identity_provider
from chiron.auth.models import ApiKey, IdentityProvider
from chiron.auth.tokens import hash_secret
from chiron.core.database import open_system_transaction
from chiron.media.models import MediaFile
from chiron.metadata import metadata
from dev.seed.demo import DEMO_INSTITUTION_ID, INSTITUTIONS

API_KEY_PATH = Path(os.environ["SEED_API_KEY_PATH"])


async def delete_institution(session: AsyncSession, institution_id: UUID) -> None:
    # Media files cascade from the institution, but only once no slide or lab refers to them.
    for table in reversed(metadata.sorted_tables):
        if "institution_id" in table.columns and table.name != MediaFile.__tablename__:
            await session.execute(delete(table).filter_by(institution_id=institution_id))
    await session.execute(delete(Institution).where(Institution.id == institution_id))


async def recreate_institution(institution_key: str) -> str:
    """Replace a demo institution and all its records with an empty one, and return its API key."""
    definition = INSTITUTIONS[institution_key]
    institution = Institution(
        id=UUID(definition["id"]),
        name=definition["name"],
        default_locale=definition["defaultLocale"],
        time_zone="Europe/Athens",
    )
    async with open_system_transaction() as session:
        await delete_institution(session, institution.id)
        session.add(institution)
        await session.flush()
        return await issue_api_key(session, institution_id=institution.id)


def save_api_key(api_key: str) -> None:
    API_KEY_PATH.parent.mkdir(parents=True, exist_ok=True)
    API_KEY_PATH.write_text(api_key)


async def read_saved_api_key() -> str | None:
    """Return the saved key, or None if it is missing or is not this database's demo key."""
    try:
        api_key = await asyncio.to_thread(API_KEY_PATH.read_text)
    except FileNotFoundError:
        return None
    async with open_system_transaction() as session:
        record = await session.get(ApiKey, DEMO_INSTITUTION_ID)
    return api_key if record and record.key_hash == hash_secret(api_key) else None


async def set_identity_providers() -> None:
    async with open_system_transaction() as session:
        for client_id, definition in INSTITUTIONS.items():
            provider = IdentityProvider(
                institution_id=UUID(definition["id"]),
                issuer_url=os.environ["SEED_IDENTITY_PROVIDER_URL"],
                client_id=client_id,
                client_secret=definition["clientSecret"],
                email_claim="email",
            )
            await save_identity_provider(session, provider=provider)
