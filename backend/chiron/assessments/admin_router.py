from uuid import UUID

from fastapi import APIRouter

from chiron.assessments import authoring, results
from chiron.assessments.admin_schemas import (
    AdminAssessmentResponse,
    AdminAssessmentSummary,
    AssessmentDefinition,
    StudentResultResponse,
)
from chiron.auth.dependencies import AdminSession

router = APIRouter()


@router.get("/courses/{course_id}/assessments")
async def list_assessments(course_id: UUID, session: AdminSession) -> list[AdminAssessmentSummary]:
    return await authoring.list_assessments(session, course_id=course_id)


@router.get("/assessments/{assessment_id}")
async def get_assessment(assessment_id: UUID, session: AdminSession) -> AdminAssessmentResponse:
    return await authoring.get_assessment(session, assessment_id=assessment_id)


@router.put("/assessments/{assessment_id}")
async def save_assessment(
    assessment_id: UUID, definition: AssessmentDefinition, session: AdminSession
) -> AdminAssessmentResponse:
    """Rescores the submitted attempts. 409: `assessment_has_attempts`."""
    await authoring.save_assessment(session, assessment_id=assessment_id, definition=definition)
    return await authoring.get_assessment(session, assessment_id=assessment_id)


@router.get("/assessments/{assessment_id}/results")
async def list_assessment_results(
    assessment_id: UUID, session: AdminSession
) -> list[StudentResultResponse]:
    return await results.list_results(session, assessment_id=assessment_id)
