"""Transactions. Each one runs as a student, as an institution's API key, or as the system."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import cache, partial
from typing import ParamSpec, TypeVar
from uuid import UUID

from sqlalchemy import URL, make_url, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from chiron.core.errors import NotFoundError
from chiron.core.models import Base
from chiron.core.settings import get_database_settings

Parameters = ParamSpec("Parameters")
Record = TypeVar("Record", bound=Base)

# Under the app's 15 s timeout, so that an overloaded server skips requests that nobody awaits.
POOL_TIMEOUT_SECONDS = 14
# PostgreSQL is unreachable or overloaded, and a later transaction may succeed.
TRANSIENT_DATABASE_ERRORS = (OperationalError, PoolTimeoutError)

# set_config('role', …, true) is SET LOCAL ROLE, in the same round trip as the identity.
SET_STUDENT_IDENTITY = text(
    "SELECT set_config('role', 'chiron_student', true), set_config('app.user_id', :id, true)"
)
SET_ADMIN_IDENTITY = text(
    "SELECT set_config('role', 'chiron_admin', true), set_config('app.institution_id', :id, true)"
)


def get_database_url() -> URL:
    return make_url(get_database_settings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> AsyncEngine:
    return create_async_engine(
        get_database_url(),
        pool_size=get_database_settings().database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # The last connection used is the likeliest to have a statement prepared and planned.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )


@cache
def get_pool_semaphore() -> asyncio.Semaphore:
    return asyncio.Semaphore(get_database_settings().database_pool_size)


@asynccontextmanager
async def reserve_connection() -> AsyncIterator[None]:
    """Admit callers in arrival order. The pool itself lets a new caller overtake waiting ones."""
    semaphore = get_pool_semaphore()
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise PoolTimeoutError(f"No connection was free for {POOL_TIMEOUT_SECONDS} s.") from error
    try:
        yield
    finally:
        semaphore.release()


@asynccontextmanager
async def open_system_transaction() -> AsyncIterator[AsyncSession]:
    """Open a transaction that bypasses row policies, and commit it on a clean exit.

    The session refuses statements after a commit, so none can run without the caller's identity.
    """
    async with (
        reserve_connection(),
        AsyncSession(get_engine(), expire_on_commit=False, autobegin=False) as session,
    ):
        session.info["commit_callbacks"] = []
        async with session.begin():
            yield session
    for callback in session.info["commit_callbacks"]:
        await callback()


@asynccontextmanager
async def open_student_transaction(user_id: UUID) -> AsyncIterator[AsyncSession]:
    async with open_system_transaction() as session:
        await session.execute(SET_STUDENT_IDENTITY, {"id": str(user_id)})
        yield session


@asynccontextmanager
async def open_admin_transaction(institution_id: UUID) -> AsyncIterator[AsyncSession]:
    async with open_system_transaction() as session:
        await session.execute(SET_ADMIN_IDENTITY, {"id": str(institution_id)})
        yield session


def run_after_commit(
    session: AsyncSession,
    callback: Callable[Parameters, Awaitable[None]],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> None:
    """Await `callback(*args, **kwargs)` once `session` commits. A rollback discards the call."""
    session.info["commit_callbacks"].append(partial(callback, *args, **kwargs))


async def get_record(session: AsyncSession, model: type[Record], key: UUID | str) -> Record:
    """Return the row of `model` with primary key `key`. A row hidden by a policy is not found."""
    record = await session.get(model, key)
    if record is None:
        raise NotFoundError(f"{model.__name__} {key} was not found.")
    return record
