from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from chiron.core.models import Base, PrimaryKey, map_parent_key


class IdentityProvider(Base):
    __tablename__ = "identity_providers"

    institution_id: Mapped[UUID] = map_parent_key("institutions", primary_key=True)
    issuer_url: Mapped[str]
    client_id: Mapped[str]
    client_secret: Mapped[str]
    email_claim: Mapped[str]


class ApiKey(Base):
    __tablename__ = "api_keys"

    institution_id: Mapped[UUID] = map_parent_key("institutions", primary_key=True)
    key_hash: Mapped[str] = mapped_column(unique=True)


class LoginCode(Base):
    __tablename__ = "login_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = map_parent_key("users", index=True)
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class SignIn(Base):
    """One device's sign-in, which lasts through the rotations of its refresh token."""

    __tablename__ = "sign_ins"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = map_parent_key("users", index=True)
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    sign_in_id: Mapped[UUID] = map_parent_key("sign_ins", index=True)
    # One more than the token that it was exchanged for.
    generation: Mapped[int]
