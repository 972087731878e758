from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import typer
from sqlalchemy import select

from chiron.accounts.models import Institution
from chiron.core.commands import run_async_command
from chiron.core.database import get_record, open_system_transaction
from chiron.core.errors import InvalidRequestError
from chiron.core.text import Locale

commands = typer.Typer()


@commands.command()
@run_async_command
async def create_institution(
    name: str,
    default_locale: Locale = "el",
    time_zone: Annotated[str, typer.Option(help="IANA zone of times in mail.")] = "Europe/Athens",
) -> None:
    """Create an institution and print its id."""
    if not name.strip():
        raise InvalidRequestError("NAME must not be empty.")
    if time_zone not in available_timezones():
        raise InvalidRequestError(f"--time-zone {time_zone!r} is not an IANA time zone.")
    institution = Institution(name=name.strip(), default_locale=default_locale, time_zone=time_zone)
    async with open_system_transaction() as session:
        session.add(institution)
    typer.echo(institution.id)


@commands.command()
@run_async_command
async def list_institutions() -> None:
    """Print each institution's id, status and name."""
    async with open_system_transaction() as session:
        for institution in await session.scalars(select(Institution).order_by(Institution.name)):
            status = "active" if institution.is_active else "deactivated"
            typer.echo(f"{institution.id}\t{status}\t{institution.name}")


async def set_institution_active(institution_id: UUID, *, is_active: bool) -> None:
    async with open_system_transaction() as session:
        institution = await get_record(session, Institution, institution_id)
        institution.is_active = is_active


@commands.command()
@run_async_command
async def deactivate_institution(institution_id: UUID) -> None:
    """Refuse the institution's students and API key. Its records are kept."""
    await set_institution_active(institution_id, is_active=False)


@commands.command()
@run_async_command
async def activate_institution(institution_id: UUID) -> None:
    """Undo deactivate-institution."""
    await set_institution_active(institution_id, is_active=True)
