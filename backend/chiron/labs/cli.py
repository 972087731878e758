from typing import Annotated
from uuid import UUID

import typer

from chiron.core.commands import run_async_command
from chiron.core.database import open_system_transaction
from chiron.labs.sync.schedule import ProviderDefinition, save_lab_provider

commands = typer.Typer()


# No admin route does this: an API key must not choose which address the server calls.
@commands.command()
@run_async_command
async def set_lab_provider(
    institution_id: UUID,
    feed_url: Annotated[str, typer.Option(help="The first page of the provider's feed.")],
    api_key: Annotated[
        str | None,
        typer.Option(envvar="LAB_PROVIDER_API_KEY", help="Sent to the provider as a Bearer token."),
    ] = None,
) -> None:
    """Set where the institution's labs come from. A sync starts within a minute."""
    definition = ProviderDefinition(feed_url=feed_url, api_key=api_key)
    async with open_system_transaction() as session:
        await save_lab_provider(session, institution_id=institution_id, definition=definition)
