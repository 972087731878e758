"""The messages that OAuth 2.0 defines keep its snake_case names."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from chiron.core.schemas import RequestSchema, ResponseSchema


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: Literal["chiron"]
    redirect_uri: str
    state: str = Field(max_length=256)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]
    ui_locales: str = Field(default="", max_length=64)
    institution_id: UUID | None = None


class CodeExchangeRequest(BaseModel):
    grant_type: Literal["authorization_code"]
    code: str
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    redirect_uri: str


class TokenResponse(BaseModel):
    access_token: str
    refresh_token: str
    token_type: Literal["Bearer"]
    expires_in: int


class RefreshTokenRequest(RequestSchema):
    refresh_token: str


class ApiKeyResponse(ResponseSchema):
    api_key: str
