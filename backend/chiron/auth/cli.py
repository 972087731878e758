from typing import Annotated
from uuid import UUID

import typer

from chiron.accounts.models import Institution
from chiron.auth import api_keys
from chiron.auth.identity import save_identity_provider
from chiron.auth.models import IdentityProvider
from chiron.core.commands import run_async_command
from chiron.core.database import get_record, open_system_transaction
from chiron.core.errors import InvalidRequestError

commands = typer.Typer()


@commands.command()
@run_async_command
async def set_identity_provider(
    institution_id: UUID,
    issuer_url: Annotated[str, typer.Option(help="The OpenID Connect issuer.")],
    client_id: Annotated[str, typer.Option()],
    client_secret: Annotated[str, typer.Option(prompt=True, hide_input=True)],
    email_claim: Annotated[str, typer.Option(help="The claim matched to rosters.")] = "email",
) -> None:
    """Set where the institution's students sign in."""
    if not issuer_url.startswith(("https://", "http://")):
        raise InvalidRequestError(f"--issuer-url {issuer_url!r} is not an HTTP(S) URL.")
    async with open_system_transaction() as session:
        await get_record(session, Institution, institution_id)
        await save_identity_provider(
            session,
            provider=IdentityProvider(
                institution_id=institution_id,
                issuer_url=issuer_url.rstrip("/"),
                client_id=client_id,
                client_secret=client_secret,
                email_claim=email_claim,
            ),
        )


@commands.command()
@run_async_command
async def issue_api_key(institution_id: UUID) -> None:
    """Print a new admin API key. The previous key stops working."""
    async with open_system_transaction() as session:
        await get_record(session, Institution, institution_id)
        api_key = await api_keys.issue_api_key(session, institution_id=institution_id)
    typer.echo(api_key)
