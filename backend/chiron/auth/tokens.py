"""Access tokens, and the secrets that are stored hashed: codes, refresh tokens and API keys."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from chiron.accounts.models import User
from chiron.core.clock import get_current_time
from chiron.core.errors import UnauthorizedError
from chiron.core.settings import get_settings

ALGORITHM = "HS256"
AUDIENCE = "chiron"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    expires_at: datetime


def encode_access_token(user: User) -> str:
    settings = get_settings()
    expires_at = get_current_time() + timedelta(seconds=settings.access_token_ttl_seconds)
    claims = {"sub": str(user.id), "aud": AUDIENCE, "exp": expires_at, "locale": user.locale}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            get_settings().secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The access token is invalid or expired.") from error
    return AccessClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> str:
    """Hash a value of `generate_secret`, whose entropy makes a salt or a slow hash needless."""
    return hashlib.sha256(secret.encode()).hexdigest()
