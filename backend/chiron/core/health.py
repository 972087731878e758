from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from chiron.core.database import open_system_transaction
from chiron.core.redis_client import get_redis_client
from chiron.core.schemas import ResponseSchema

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok", "degraded"]


@router.get("/live")
async def check_liveness() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("")
async def check_readiness() -> HealthResponse:
    """503 without PostgreSQL. Without Redis the API still serves students, and is `degraded`."""
    async with open_system_transaction() as session:
        await session.execute(select(1))
    try:
        await get_redis_client().ping()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
