from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from cumulo.admin.access import CrossOriginError
from cumulo.admin.responses import SIGN_IN_PATH, build_redirect, render_admin_page
from cumulo.errors import UnauthorizedError

ERROR_NAME_BY_STATUS_CODE = {403: "forbidden", 404: "not_found", 405: "not_found", 413: "too_large"}


def render_error(error_name: str, status_code: int) -> Response:
    return render_admin_page("error.html", status_code, error_name=error_name)


async def handle_missing_session(request: Request, error: UnauthorizedError) -> Response:
    if request.method != "GET":
        # A redirect would discard the submitted form. Reloading this page submits it again.
        return render_error("signed_out", 401)
    next_path = f"{request.url.path}?{request.url.query}".removesuffix("?")
    return build_redirect(SIGN_IN_PATH, next_path=next_path)


async def handle_cross_origin_error(request: Request, error: CrossOriginError) -> Response:
    return render_error("cross_origin", 403)


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    error_name = ERROR_NAME_BY_STATUS_CODE.get(error.status_code, "invalid_request")
    return render_error(error_name, error.status_code)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    return render_error("invalid_request", 422)


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    return render_error("internal_error", 500)


def register_error_pages(app: FastAPI) -> None:
    app.exception_handler(UnauthorizedError)(handle_missing_session)
    app.exception_handler(CrossOriginError)(handle_cross_origin_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(Exception)(handle_unexpected_error)
