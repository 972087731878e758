from typing import Annotated

from fastapi import APIRouter, Form

from chiron.auth import hosted_login, pages, service
from chiron.auth.schemas import CodeExchangeRequest, RefreshTokenRequest, TokenResponse
from chiron.core.database import open_system_transaction

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(hosted_login.router)
router.include_router(pages.router)


@router.post("/token")
async def exchange_code(exchange: Annotated[CodeExchangeRequest, Form()]) -> TokenResponse:
    async with open_system_transaction() as session:
        return await service.exchange_login_code(session, exchange=exchange)


@router.post("/refresh")
async def refresh_tokens(body: RefreshTokenRequest) -> TokenResponse:
    async with open_system_transaction() as session:
        return await service.rotate_refresh_token(session, refresh_token=body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest) -> None:
    async with open_system_transaction() as session:
        await service.end_sign_in(session, refresh_token=body.refresh_token)
