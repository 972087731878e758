from uuid import UUID

from chiron.accounts.models import ExplainStyle
from chiron.core.schemas import RequestSchema, ResponseSchema
from chiron.core.text import Locale


class InstitutionResponse(ResponseSchema):
    id: UUID
    name: str
    default_locale: Locale


class ProfileResponse(ResponseSchema):
    id: UUID
    display_name: str
    email: str
    locale: Locale | None
    explain_style: ExplainStyle
    reminders_enabled: bool
    institution: InstitutionResponse


class ProfileUpdate(RequestSchema):
    locale: Locale | None = None
    explain_style: ExplainStyle | None = None
    reminders_enabled: bool | None = None
