from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from pydantic import BaseModel, ValidationError

from cumulo.admin import access
from cumulo.admin.responses import HOME_PATH, SIGN_IN_PATH, build_redirect, render_admin_page
from cumulo.auth import email_codes, sessions
from cumulo.auth.dependencies import limit_client_requests
from cumulo.auth.schemas import EmailStartRequest, EmailVerifyRequest
from cumulo.dependencies import AppIntegrations, AppSettings, Database, Now
from cumulo.enums import CodePurpose, SessionScope
from cumulo.errors import ApiError, InvalidCodeError, InvalidRequestError, SignInExpiredError
from cumulo.profiles import service as profiles

router = APIRouter()


class SignInFields(BaseModel):
    next_path: str = HOME_PATH
    email: str = ""
    request_token: str = ""
    code: str = ""


SubmittedFields = Annotated[SignInFields, Form()]


def render_form(fields: SignInFields, error_type: type[ApiError] | None = None) -> Response:
    if error_type is None:
        return render_admin_page("sign_in.html", fields=fields, error_code=None)
    return render_admin_page(
        "sign_in.html", error_type.status_code, fields=fields, error_code=error_type.code
    )


@router.get("/sign-in")
async def show_sign_in_form(next_path: str = HOME_PATH) -> Response:
    return render_form(SignInFields(next_path=next_path))


@router.post("/sign-in")
async def send_sign_in_code(
    fields: SubmittedFields,
    request: Request,
    db: Database,
    settings: AppSettings,
    integrations: AppIntegrations,
) -> Response:
    """Every address gets a code, so that the response does not reveal who is an editor."""
    try:
        start = EmailStartRequest(email=fields.email)
        await limit_client_requests(request, db, integrations)
        fields.request_token = await email_codes.send_code(
            db, settings, integrations, start, CodePurpose.BACK_OFFICE_SIGN_IN
        )
    except ValidationError:
        return render_form(fields, InvalidRequestError)
    except ApiError as error:
        return render_form(fields, type(error))
    return render_form(fields)


@router.post("/sign-in/verify")
async def verify_sign_in_code(
    fields: SubmittedFields,
    db: Database,
    settings: AppSettings,
    integrations: AppIntegrations,
    now: Now,
) -> Response:
    try:
        proof = EmailVerifyRequest(request_token=fields.request_token, code=fields.code)
        verified_request = await email_codes.verify_code(
            db, integrations, proof, CodePurpose.BACK_OFFICE_SIGN_IN
        )
    except ValidationError:
        return render_form(fields, InvalidCodeError)
    except SignInExpiredError:
        fields.request_token = ""
        return render_form(fields, SignInExpiredError)
    except ApiError as error:
        return render_form(fields, type(error))

    editor = access.require_editor(await profiles.find_user_by_email(db, verified_request.email))
    session = await sessions.create_session(db, editor, now, SessionScope.BACK_OFFICE)
    is_back_office_path = fields.next_path.startswith(HOME_PATH)
    response = build_redirect(fields.next_path if is_back_office_path else HOME_PATH)
    access.set_session_cookie(response, session.session_token, settings)
    return response


@router.post("/sign-out")
async def sign_out(db: Database, session_token: access.CookieToken = "") -> Response:
    await sessions.delete_session(db, session_token)
    response = build_redirect(SIGN_IN_PATH)
    response.delete_cookie(access.COOKIE_NAME, access.COOKIE_PATH)
    return response
