"""Route parameters that authenticate the caller and open the request's transaction.

`scope="function"` commits before the response is sent, so a failed commit is never a 200.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import Institution
from chiron.accounts.student import Student, load_student
from chiron.auth.api_keys import authenticate_api_key
from chiron.auth.tokens import decode_access_token
from chiron.core.database import (
    open_admin_transaction,
    open_student_transaction,
    open_system_transaction,
)
from chiron.core.errors import UnauthorizedError
from chiron.core.text import Locale, parse_locale

TIME_ZONE_NAMES = available_timezones()

access_token_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)
api_key_scheme = HTTPBearer(scheme_name="ApiKey", auto_error=False)


def require_bearer_token(header: HTTPAuthorizationCredentials | None) -> str:
    if header is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token.")
    return header.credentials


@dataclass(frozen=True)
class Caller:
    """The bearer of a valid access token, before any database access."""

    user_id: UUID
    time_zone: ZoneInfo | None = None
    device_locale: Locale | None = None

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[tuple[AsyncSession, Student]]:
        """Open a student transaction, and check that the account is still active."""
        async with open_student_transaction(self.user_id) as session:
            student = await load_student(
                session,
                user_id=self.user_id,
                time_zone=self.time_zone,
                device_locale=self.device_locale,
            )
            yield session, student


async def identify_caller(
    request: Request,
    header: Annotated[HTTPAuthorizationCredentials | None, Depends(access_token_scheme)],
) -> Caller:
    # A zone that is newer than the server's tzdata must not lock the student out.
    zone_name = request.headers.get("X-Time-Zone", "")
    return Caller(
        user_id=decode_access_token(require_bearer_token(header)).user_id,
        time_zone=ZoneInfo(zone_name) if zone_name in TIME_ZONE_NAMES else None,
        device_locale=parse_locale(request.headers.get("Accept-Language", "")),
    )


CurrentCaller = Annotated[Caller, Depends(identify_caller)]


async def open_student_request(
    caller: CurrentCaller,
) -> AsyncIterator[tuple[AsyncSession, Student]]:
    async with caller.open_transaction() as session_and_student:
        yield session_and_student


StudentRequest = Annotated[
    tuple[AsyncSession, Student], Depends(open_student_request, scope="function")
]


async def get_student_session(student_request: StudentRequest) -> AsyncSession:
    session, _ = student_request
    return session


async def get_current_student(student_request: StudentRequest) -> Student:
    _, student = student_request
    return student


StudentSession = Annotated[AsyncSession, Depends(get_student_session)]
CurrentStudent = Annotated[Student, Depends(get_current_student)]


async def get_current_institution(
    header: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
) -> Institution:
    async with open_system_transaction() as session:
        return await authenticate_api_key(session, api_key=require_bearer_token(header))


CurrentInstitution = Annotated[Institution, Depends(get_current_institution)]


async def open_admin_request(institution: CurrentInstitution) -> AsyncIterator[AsyncSession]:
    async with open_admin_transaction(institution.id) as session:
        yield session


AdminSession = Annotated[AsyncSession, Depends(open_admin_request, scope="function")]
