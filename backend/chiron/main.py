"""The API process: `uvicorn --factory chiron.main:create_app`."""

import gc

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.sessions import SessionMiddleware

from chiron.api import create_api
from chiron.core.body_limit import BodyLimitMiddleware
from chiron.core.logs import RequestLogMiddleware, configure_logging
from chiron.core.response_headers import ResponseHeadersMiddleware
from chiron.core.settings import get_settings

LOGIN_COOKIE_TTL_SECONDS = 30 * 60


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging()
    app = create_api()
    # The cookie carries one hosted login from /auth/authorize to /auth/callback.
    app.add_middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie="chiron_login",
        max_age=LOGIN_COOKIE_TTL_SECONDS,
        https_only=settings.public_url.startswith("https://"),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    # Modules and schemas are never garbage, and scanning them stalls every request for 150 ms.
    gc.freeze()
    return app
