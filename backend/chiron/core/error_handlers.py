"""Turns every exception into a `{code, message}` response."""

import logging

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg import errors as postgres_errors
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from chiron.core.errors import (
    ApiError,
    ConflictError,
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 10
CODES_BY_STATUS = {404: NotFoundError.code, 413: PayloadTooLargeError.code}


def build_error_response(error: ApiError) -> JSONResponse:
    fields = {to_camel(name): jsonable_encoder(value) for name, value in error.fields.items()}
    return JSONResponse({"code": error.code, "message": str(error), **fields}, error.status_code)


def describe_validation_error(error: RequestValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg'].removeprefix('Value error, ')}"
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )


def translate_database_error(error: DBAPIError) -> ApiError:
    match error.orig:
        case postgres_errors.UniqueViolation():
            return ConflictError("A record with this id or unique value already exists.")
        case postgres_errors.ForeignKeyViolation():
            return ConflictError("A related record was changed by another request.")
        case postgres_errors.DataError():
            return InvalidRequestError("A value is out of range or holds a NUL character.")
        case postgres_errors.OperationalError():
            logger.warning("Database operation failed: %s", type(error.orig).__name__)
            return ServiceUnavailableError("The database is unavailable. Retry the request.")
    raise error


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidRequestError(describe_validation_error(error)))

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_: Request, error: DBAPIError) -> JSONResponse:
        return build_error_response(translate_database_error(error))

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_: Request, __: PoolTimeoutError) -> JSONResponse:
        return build_error_response(ServiceUnavailableError("The connection pool is exhausted."))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, InvalidRequestError.code)
        body = {"code": code, "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return JSONResponse({"code": "internal_error", "message": "Internal server error."}, 500)
