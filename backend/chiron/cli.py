"""The operator's commands: `python -m chiron.cli --help`."""

import json

import typer

from chiron.accounts.cli import commands as accounts_commands
from chiron.api import create_api
from chiron.auth.cli import commands as auth_commands
from chiron.documents.cli import commands as documents_commands
from chiron.labs.cli import commands as labs_commands

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for commands in (accounts_commands, auth_commands, documents_commands, labs_commands):
    app.add_typer(commands)


@app.command()
def export_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))


if __name__ == "__main__":
    app()
