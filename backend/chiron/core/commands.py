import asyncio
from collections.abc import Callable, Coroutine
from functools import wraps
from typing import Any, ParamSpec

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from chiron.core.database import get_engine
from chiron.core.errors import ApiError

Parameters = ParamSpec("Parameters")


def run_async_command(
    command: Callable[Parameters, Coroutine[Any, Any, None]],
) -> Callable[Parameters, None]:
    """Adapt an async function to Typer. An expected error exits with its message."""

    async def run_and_disconnect(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        engine = get_engine()
        try:
            await command(*args, **kwargs)
        finally:
            await engine.dispose()

    @wraps(command)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        try:
            asyncio.run(run_and_disconnect(*args, **kwargs))
        except (ApiError, ValidationError) as error:
            raise SystemExit(str(error)) from error
        except OperationalError as error:
            raise SystemExit(f"Cannot use DATABASE_URL: {error.orig}") from error

    return run_command
