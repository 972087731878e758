from datetime import datetime
from typing import Any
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


class ExportedProfile(ProfileResponse):
    auth_subject: str | None
    created_at: datetime


class DataExportResponse(ResponseSchema):
    exported_at: datetime
    profile: ExportedProfile
    enrolments: list[dict[str, Any]]
    conversations: list[dict[str, Any]]
    attempts: list[dict[str, Any]]
    lesson_progress: list[dict[str, Any]]
    lab_completions: list[dict[str, Any]]
    activity_days: list[dict[str, Any]]
    recent_questions: list[dict[str, Any]]
    emails: list[dict[str, Any]]
