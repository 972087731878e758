"""The browser's part of sign-in: app → /auth/authorize → provider → /auth/callback → app."""

import logging
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from starlette.datastructures import URL

from chiron.auth import identity, oidc, service
from chiron.auth.models import IdentityProvider
from chiron.auth.pages import choose_page_locale, render_error_page, render_institution_list
from chiron.auth.schemas import AuthorizationRequest
from chiron.core.database import get_record, open_system_transaction
from chiron.core.errors import ApiError
from chiron.core.settings import get_settings
from chiron.core.text import parse_locale

logger = logging.getLogger(__name__)
router = APIRouter(default_response_class=HTMLResponse)


def redirect_to_app(authorization: AuthorizationRequest, **parameters: str) -> Response:
    url = URL(authorization.redirect_uri).include_query_params(
        state=authorization.state, **parameters
    )
    return RedirectResponse(url, status_code=302)


def refuse_login(authorization: AuthorizationRequest, error: ApiError) -> Response:
    logger.warning("Sign-in refused (%s): %s", error.code, error)
    return redirect_to_app(authorization, error=error.code)


@router.get("/authorize")
async def start_login(
    request: Request, authorization: Annotated[AuthorizationRequest, Query()]
) -> Response:
    if authorization.redirect_uri not in get_settings().allowed_redirect_uris:
        logger.warning("%r is not in ALLOWED_REDIRECT_URIS.", authorization.redirect_uri)
        return render_error_page(request, "invalid_link")

    async with open_system_transaction() as session:
        institutions = await identity.list_login_institutions(session)
        if not institutions:
            return render_error_page(request, "no_institutions")
        if len(institutions) == 1:
            authorization.institution_id = institutions[0].id
        if authorization.institution_id is None:
            return render_institution_list(request, institutions)
        provider = await get_record(session, IdentityProvider, authorization.institution_id)

    request.session.clear()
    request.session["authorization"] = authorization.model_dump(mode="json")
    try:
        return await oidc.redirect_to_provider(
            request, provider=provider, locale=choose_page_locale(request)
        )
    except ApiError as error:
        return refuse_login(authorization, error)


@router.get("/callback")
async def finish_login(request: Request) -> Response:
    stored_authorization = request.session.pop("authorization", None)
    if stored_authorization is None:
        return render_error_page(request, "expired")
    authorization = AuthorizationRequest.model_validate(stored_authorization)

    async with open_system_transaction() as session:
        provider = await session.get_one(IdentityProvider, authorization.institution_id)
    try:
        claims = await oidc.fetch_claims(request, provider=provider)
        async with open_system_transaction() as session:
            user = await identity.identify_student(session, provider=provider, claims=claims)
            user.device_locale = parse_locale(authorization.ui_locales)
            code = service.issue_login_code(session, user_id=user.id, authorization=authorization)
    except ApiError as error:
        return refuse_login(authorization, error)
    return redirect_to_app(authorization, code=code)
