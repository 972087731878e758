"""Matches the person that an identity provider vouches for to an invited student."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.models import NOT_DELETED, Institution, User
from chiron.accounts.student import InstitutionUnknownError
from chiron.auth.models import IdentityProvider
from chiron.core.database import get_record
from chiron.core.errors import ApiError


class AccountUnavailableError(ApiError):
    status_code = 403
    code = "account_unavailable"


async def save_identity_provider(session: AsyncSession, *, provider: IdentityProvider) -> None:
    previous = await session.get(IdentityProvider, provider.institution_id)
    if previous is not None and previous.issuer_url != provider.issuer_url:
        # A subject is unique only within its issuer, so students bind again by email.
        await session.execute(
            update(User)
            .where(User.institution_id == provider.institution_id)
            .values(auth_subject=None)
        )
    await session.merge(provider)


async def list_login_institutions(session: AsyncSession) -> Sequence[Institution]:
    """Deactivated institutions are listed too, so that their students learn why sign-in fails."""
    statement = select(Institution).join(IdentityProvider)
    return (
        await session.scalars(statement.order_by(Institution.is_active.desc(), Institution.name))
    ).all()


async def identify_student(
    session: AsyncSession, *, provider: IdentityProvider, claims: Mapping[str, Any]
) -> User:
    institution = await get_record(session, Institution, provider.institution_id)
    if not institution.is_active:
        raise InstitutionUnknownError(f"Institution {institution.id} is deactivated.")
    user = await session.scalar(
        select(User)
        .filter_by(institution_id=institution.id, auth_subject=claims["sub"])
        .where(NOT_DELETED)
    )
    return user or await bind_invited_user(session, provider=provider, claims=claims)


async def bind_invited_user(
    session: AsyncSession, *, provider: IdentityProvider, claims: Mapping[str, Any]
) -> User:
    subject = claims["sub"]
    email = claims.get(provider.email_claim)
    if not isinstance(email, str):
        raise AccountUnavailableError(f"Subject {subject!r} has no {provider.email_claim} claim.")
    # Some providers send this claim as a string.
    if claims.get("email_verified") in (False, "false"):
        raise AccountUnavailableError(f"The email of subject {subject!r} is marked unverified.")
    user = await session.scalar(
        select(User)
        .filter_by(institution_id=provider.institution_id, email=email.strip().lower())
        .where(NOT_DELETED)
        .with_for_update()
    )
    if user is None:
        raise AccountUnavailableError(
            f"Subject {subject!r} is on no roster, or deleted their account."
        )
    if user.auth_subject not in (None, subject):
        raise AccountUnavailableError(
            f"User {user.id} is bound to a subject other than {subject!r}."
        )
    user.auth_subject = subject
    return user
