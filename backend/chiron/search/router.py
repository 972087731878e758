from typing import Annotated

from fastapi import APIRouter, Query

from chiron.auth.dependencies import StudentSession
from chiron.search import service
from chiron.search.schemas import SearchParameters, SearchResponse

router = APIRouter(tags=["search"])


@router.get("/search")
async def find_matches(
    parameters: Annotated[SearchParameters, Query()], session: StudentSession
) -> SearchResponse:
    """Matches `q` as a substring, ignoring case and accents."""
    return await service.find_matches(session, query=parameters.query)
