"""Login codes and refresh tokens."""

from datetime import timedelta
from uuid import UUID

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from chiron.accounts.student import load_student
from chiron.auth.models import LoginCode, RefreshToken, SignIn
from chiron.auth.schemas import AuthorizationRequest, CodeExchangeRequest, TokenResponse
from chiron.auth.tokens import encode_access_token, generate_secret, hash_secret
from chiron.core.clock import get_current_time
from chiron.core.errors import ApiError, UnauthorizedError
from chiron.core.settings import get_settings

LOGIN_CODE_TTL = timedelta(minutes=2)
# Counted from the last refresh, and long enough to span a summer break.
SIGN_IN_TTL = timedelta(days=120)


class InvalidGrantError(ApiError):
    status_code = 400
    code = "invalid_grant"


def issue_login_code(
    session: AsyncSession, *, user_id: UUID, authorization: AuthorizationRequest
) -> str:
    code = generate_secret()
    session.add(
        LoginCode(
            code_hash=hash_secret(code),
            user_id=user_id,
            redirect_uri=authorization.redirect_uri,
            code_challenge=authorization.code_challenge,
            expires_at=get_current_time() + LOGIN_CODE_TTL,
        )
    )
    return code


async def exchange_login_code(
    session: AsyncSession, *, exchange: CodeExchangeRequest
) -> TokenResponse:
    user_id = await session.scalar(
        delete(LoginCode)
        .where(
            LoginCode.code_hash == hash_secret(exchange.code),
            LoginCode.redirect_uri == exchange.redirect_uri,
            LoginCode.code_challenge == create_s256_code_challenge(exchange.code_verifier),
            LoginCode.expires_at > get_current_time(),
        )
        .returning(LoginCode.user_id)
    )
    if user_id is None:
        raise InvalidGrantError(
            "The code is expired or used, or does not match code_verifier and redirect_uri."
        )
    return await start_sign_in(session, user_id=user_id)


async def start_sign_in(session: AsyncSession, *, user_id: UUID) -> TokenResponse:
    sign_in = SignIn(user_id=user_id, expires_at=get_current_time() + SIGN_IN_TTL)
    session.add(sign_in)
    await session.flush()
    return await issue_tokens(session, sign_in=sign_in, generation=0)


async def rotate_refresh_token(session: AsyncSession, *, refresh_token: str) -> TokenResponse:
    """Issue a successor of `refresh_token`, which itself stays valid until a successor is used."""
    token_hash = hash_secret(refresh_token)
    sign_in = await session.scalar(
        select(SignIn)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash, SignIn.expires_at > get_current_time())
        .with_for_update(of=SignIn)
    )
    # Read under the lock: a concurrent rotation may have revoked the token.
    token = await session.get(RefreshToken, token_hash)
    if sign_in is None or token is None:
        raise UnauthorizedError("The refresh token is invalid, expired or revoked.")
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.sign_in_id == sign_in.id,
            RefreshToken.generation <= token.generation,
            RefreshToken.token_hash != token_hash,
        )
    )
    sign_in.expires_at = get_current_time() + SIGN_IN_TTL
    return await issue_tokens(session, sign_in=sign_in, generation=token.generation + 1)


async def issue_tokens(session: AsyncSession, *, sign_in: SignIn, generation: int) -> TokenResponse:
    student = await load_student(session, user_id=sign_in.user_id)
    refresh_token = generate_secret()
    session.add(
        RefreshToken(
            token_hash=hash_secret(refresh_token), sign_in_id=sign_in.id, generation=generation
        )
    )
    return TokenResponse(
        access_token=encode_access_token(student.user),
        refresh_token=refresh_token,
        token_type="Bearer",
        expires_in=get_settings().access_token_ttl_seconds,
    )


async def end_sign_in(session: AsyncSession, *, refresh_token: str) -> None:
    await session.execute(
        delete(SignIn).where(
            SignIn.id == RefreshToken.sign_in_id,
            RefreshToken.token_hash == hash_secret(refresh_token),
        )
    )


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_current_time()
    await session.execute(delete(LoginCode).where(LoginCode.expires_at <= now))
    await session.execute(delete(SignIn).where(SignIn.expires_at <= now))
