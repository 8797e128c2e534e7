"""Converts every exception to an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from cumulo.cache_control import NO_STORE_HEADERS
from cumulo.database import CONNECTION_ERRORS
from cumulo.errors import (
    AccountDeletedError,
    ApiError,
    DatabaseUnavailableError,
    ErrorResponse,
    InvalidRequestError,
    describe_field_error,
)

MAX_REPORTED_FIELD_COUNT = 10

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.message, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = map(describe_field_error, error.errors()[:MAX_REPORTED_FIELD_COUNT])
    message = "; ".join(f"{field.removeprefix('body.')}: {text}" for field, text in field_errors)
    return await handle_api_error(request, InvalidRequestError(message))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI raises 400 only for a body that it cannot parse.
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return await handle_api_error(request, InvalidRequestError(f"body: {error.detail}"))
    code = HTTPStatus(error.status_code).name.lower()
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_connection_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database operation failed: %s", error)
    return await handle_api_error(request, DatabaseUnavailableError("The database is unavailable."))


async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
    """Answer a write whose account was deleted after the request was authenticated."""
    cause = error.orig
    if isinstance(cause, ForeignKeyViolation) and str(cause.diag.constraint_name).endswith(
        "_users"
    ):
        return await handle_api_error(request, AccountDeletedError())
    raise error


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    message = "The server failed to handle the request."
    # Starlette runs this handler outside all middleware.
    return build_error_response(500, "internal_error", message, NO_STORE_HEADERS)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(IntegrityError)(handle_integrity_error)
    for error_type in CONNECTION_ERRORS:
        app.exception_handler(error_type)(handle_connection_error)
    app.exception_handler(Exception)(handle_unexpected_error)
