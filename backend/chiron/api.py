import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from chiron.accounts.router import router as accounts_router
from chiron.assessments.admin_router import router as assessments_admin_router
from chiron.assessments.router import router as assessments_router
from chiron.auth.admin_router import router as auth_admin_router
from chiron.auth.router import router as auth_router
from chiron.core.database import get_engine
from chiron.core.error_handlers import add_error_handlers
from chiron.core.health import router as health_router
from chiron.core.schemas import ErrorResponse
from chiron.courses.admin_router import router as courses_admin_router
from chiron.courses.router import router as courses_router
from chiron.documents.admin_router import router as documents_admin_router
from chiron.documents.router import router as documents_router
from chiron.labs.admin_router import router as labs_admin_router
from chiron.labs.router import router as labs_router
from chiron.lessons.admin_router import router as lessons_admin_router
from chiron.lessons.router import router as lessons_router
from chiron.media.admin_router import router as media_admin_router
from chiron.media.router import router as media_router
from chiron.progress.router import router as progress_router
from chiron.realtime.events import relay_events
from chiron.realtime.router import router as realtime_router
from chiron.rosters.admin_router import router as rosters_admin_router
from chiron.search.router import router as search_router
from chiron.tutor.router import router as tutor_router

ROUTERS = [
    accounts_router,
    assessments_router,
    auth_router,
    courses_router,
    documents_router,
    health_router,
    labs_router,
    lessons_router,
    media_router,
    progress_router,
    realtime_router,
    search_router,
    tutor_router,
]
ADMIN_ROUTERS = [
    assessments_admin_router,
    auth_admin_router,
    courses_admin_router,
    documents_admin_router,
    labs_admin_router,
    lessons_admin_router,
    media_admin_router,
    rosters_admin_router,
]


@asynccontextmanager
async def lifespan(_: FastAPI) -> AsyncIterator[None]:
    relay_task = asyncio.create_task(relay_events())
    yield
    relay_task.cancel()
    await get_engine().dispose()


def create_api() -> FastAPI:
    """Assemble the routes. This reads no settings, so the OpenAPI file can be built anywhere."""
    api = FastAPI(
        title="Chiron",
        version="1.0.0",
        lifespan=lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: f"{route.tags[0]}_{route.name}",
        # The built-in documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    for router in ADMIN_ROUTERS:
        api.include_router(router, prefix="/admin", tags=["admin"])
    return api
