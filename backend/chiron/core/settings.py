from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and institution commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "chiron"

    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://.*[^/]$")
    allowed_redirect_uris: list[str] = ["chiron://sign-in"]
    cors_origins: list[str] = []
    access_token_ttl_seconds: int = Field(default=900, ge=1)

    media_root: Path

    chat_model_url: str
    chat_model_name: str
    chat_model_api_key: SecretStr | None = None
    embedding_model_url: str
    embedding_model_name: str
    embedding_model_api_key: SecretStr | None = None
    embedding_query_prefix: str = ""
    embedding_passage_prefix: str = ""
    model_timeout_seconds: float = Field(default=90, gt=0)

    retrieval_chunk_count: int = Field(default=6, ge=1)
    retrieval_min_similarity: float = Field(default=0.75, ge=0, le=1)
    questions_per_hour: int = Field(default=30, ge=1)

    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: str


@cache
def get_database_settings() -> DatabaseSettings:
    return DatabaseSettings()


@cache
def get_settings() -> Settings:
    return Settings()
