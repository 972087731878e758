from datetime import UTC, datetime
from typing import Annotated

from pydantic import AliasGenerator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

Title = Annotated[str, Field(min_length=1, max_length=200)]
# The bounds keep time zone conversion and date arithmetic from overflowing.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        # A validation alias would cost a failed attribute lookup for each field of each row.
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class StoredSchema(ResponseSchema):
    """Part of a response that is also stored as JSON, and so is read back from camelCase."""

    model_config = ConfigDict(alias_generator=to_camel)


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", str_strip_whitespace=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError("Text must not hold a NUL character")
        return value


class ErrorResponse(ResponseSchema):
    model_config = ConfigDict(extra="allow")

    code: str
    message: str
