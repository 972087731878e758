import time

import httpx2
import pytest
from httpx import URL
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from chiron.auth import oidc
from tests.auth.factories import AUTHORIZATION, ISSUER_URL, create_identity_provider

SIGNING_KEY = RSAKey.generate_key(2048, auto_kid=True)


class FakeIdentityProvider:
    def __init__(self):
        self.claims = {}
        self.nonce = None
        self.is_reachable = True

    def handle_request(self, request):
        if not self.is_reachable:
            raise httpx2.ConnectError("Connection refused")
        build_body = {
            "/.well-known/openid-configuration": self.build_metadata,
            "/jwks": lambda: KeySet([SIGNING_KEY]).as_dict(private=False),
            "/token": self.build_tokens,
            "/userinfo": lambda: self.claims,
        }[request.url.path]
        return httpx2.Response(200, json=build_body())

    def build_metadata(self):
        return {
            "issuer": ISSUER_URL,
            "authorization_endpoint": f"{ISSUER_URL}/authorize",
            "token_endpoint": f"{ISSUER_URL}/token",
            "userinfo_endpoint": f"{ISSUER_URL}/userinfo",
            "jwks_uri": f"{ISSUER_URL}/jwks",
        }

    def build_tokens(self):
        now = int(time.time())
        claims = {"iss": ISSUER_URL, "aud": "chiron", "iat": now, "exp": now + 60}
        claims |= {"sub": self.claims["sub"], "nonce": self.nonce}
        id_token = jwt.encode({"alg": "RS256", "kid": SIGNING_KEY.kid}, claims, SIGNING_KEY)
        return {"access_token": "provider-token", "token_type": "Bearer", "id_token": id_token}


@pytest.fixture
async def identity_provider(institution, monkeypatch):
    provider = FakeIdentityProvider()
    transport = httpx2.MockTransport(provider.handle_request)
    monkeypatch.setitem(oidc.CLIENT_OPTIONS, "transport", transport)
    await create_identity_provider(institution)
    return provider


@pytest.fixture
def complete_login(anonymous_client, identity_provider):
    async def run_browser_flow(**claims):
        """Return the query parameters that the app receives."""
        redirect = await anonymous_client.get("/auth/authorize", params=AUTHORIZATION)
        provider_parameters = URL(redirect.headers["Location"]).params
        identity_provider.claims = {"sub": "subject-1"} | claims
        identity_provider.nonce = claims.get("nonce", provider_parameters["nonce"])
        response = await anonymous_client.get(
            "/auth/callback",
            params={"code": "provider-code", "state": provider_parameters["state"]},
        )
        return dict(URL(response.headers["Location"]).params)

    return run_browser_flow
