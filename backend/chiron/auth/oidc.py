"""The OpenID Connect exchange with an institution's identity provider."""

from collections.abc import Iterator
from contextlib import contextmanager
from json import JSONDecodeError
from typing import Any

import httpx2
from authlib.integrations.starlette_client import OAuth, OAuthError, StarletteOAuth2App
from joserfc.errors import JoseError
from starlette.requests import Request
from starlette.responses import Response

from chiron.auth.models import IdentityProvider
from chiron.core.errors import ApiError
from chiron.core.settings import get_settings
from chiron.core.text import Locale

CLIENT_OPTIONS = {"scope": "openid email profile", "code_challenge_method": "S256", "timeout": 10}


class LoginCancelledError(ApiError):
    status_code = 403
    code = "access_denied"


class IdentityProviderError(ApiError):
    status_code = 503
    code = "temporarily_unavailable"


def create_client(provider: IdentityProvider) -> StarletteOAuth2App:
    return OAuth().register(
        str(provider.institution_id),
        client_id=provider.client_id,
        client_secret=provider.client_secret,
        server_metadata_url=f"{provider.issuer_url}/.well-known/openid-configuration",
        client_kwargs=CLIENT_OPTIONS,
    )


@contextmanager
def translate_provider_errors(provider: IdentityProvider) -> Iterator[None]:
    try:
        yield
    except (OAuthError, JoseError, httpx2.HTTPError, JSONDecodeError) as error:
        if isinstance(error, OAuthError) and error.error == LoginCancelledError.code:
            raise LoginCancelledError("The identity provider returned access_denied.") from error
        raise IdentityProviderError(f"Issuer {provider.issuer_url} failed: {error!r}") from error


async def redirect_to_provider(
    request: Request, *, provider: IdentityProvider, locale: Locale
) -> Response:
    with translate_provider_errors(provider):
        response: Response = await create_client(provider).authorize_redirect(
            request,
            f"{get_settings().public_url}/auth/callback",
            # Without it, the next person on a shared phone gets the last one's account.
            prompt="login",
            ui_locales=locale,
        )
    return response


async def fetch_claims(request: Request, *, provider: IdentityProvider) -> dict[str, Any]:
    """Redeem the callback's code, and return the claims of the ID token and of userinfo."""
    client = create_client(provider)
    with translate_provider_errors(provider):
        token = await client.authorize_access_token(request)
        userinfo = await client.userinfo(token=token)
    id_token_claims = token.get("userinfo")
    if id_token_claims is None or id_token_claims["sub"] != userinfo.get("sub"):
        raise IdentityProviderError(f"Issuer {provider.issuer_url} sent no matching ID token.")
    return {**id_token_claims, **userinfo}
