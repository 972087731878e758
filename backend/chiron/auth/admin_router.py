from fastapi import APIRouter

from chiron.auth.api_keys import issue_api_key
from chiron.auth.dependencies import AdminSession, CurrentInstitution
from chiron.auth.schemas import ApiKeyResponse

router = APIRouter()


@router.post("/api-key")
async def replace_api_key(session: AdminSession, institution: CurrentInstitution) -> ApiKeyResponse:
    """Returns a new key. The key of this request stops working."""
    return ApiKeyResponse(api_key=await issue_api_key(session, institution_id=institution.id))
