from authlib.oauth2.rfc7636 import create_s256_code_challenge

from chiron.auth.models import IdentityProvider
from chiron.auth.service import start_sign_in
from chiron.core.database import open_system_transaction
from tests.factories import insert_record

ISSUER_URL = "https://identity.invalid"
CODE_VERIFIER = "v" * 43
AUTHORIZATION = {
    "response_type": "code",
    "client_id": "chiron",
    "redirect_uri": "chiron://sign-in",
    "state": "app-state",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
    "code_challenge_method": "S256",
}


async def create_identity_provider(institution):
    return await insert_record(
        IdentityProvider,
        institution_id=institution.id,
        issuer_url=ISSUER_URL,
        client_id="chiron",
        client_secret="client-secret",
        email_claim="email",
    )


async def create_refresh_token(user):
    async with open_system_transaction() as session:
        return (await start_sign_in(session, user_id=user.id)).refresh_token
