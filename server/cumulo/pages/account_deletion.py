"""Account deletion by e-mail code, for people who no longer have the app.

The forms need no CSRF token: they use no cookie, and the code is the only authority.
"""

from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from cumulo.auth import email_codes
from cumulo.auth.dependencies import limit_client_requests
from cumulo.auth.schemas import EmailStartRequest, EmailVerifyRequest
from cumulo.dependencies import AppIntegrations, AppSettings, Database
from cumulo.enums import CodePurpose, Locale
from cumulo.errors import ApiError, InvalidCodeError, InvalidRequestError, SignInExpiredError
from cumulo.pages.locales import PageLocale
from cumulo.profiles import service as profiles
from cumulo.templating import render_page

router = APIRouter(prefix="/account/delete")

FormField = Annotated[str, Form()]


def render_form(
    locale: Locale, email: str, request_token: str | None, error_type: type[ApiError] | None = None
) -> HTMLResponse:
    """Render the code form if there is a `request_token`, and the address form otherwise."""
    return render_page(
        "pages/deletion_code.html" if request_token else "pages/deletion_email.html",
        locale,
        status_code=error_type.status_code if error_type else 200,
        email=email,
        request_token=request_token,
        error_code=error_type.code if error_type else None,
    )


@router.get("")
async def show_deletion_form(locale: PageLocale) -> HTMLResponse:
    return render_form(locale, "", None)


@router.post("")
async def send_deletion_code(
    request: Request,
    locale: PageLocale,
    db: Database,
    settings: AppSettings,
    integrations: AppIntegrations,
    email: FormField = "",
) -> HTMLResponse:
    try:
        start = EmailStartRequest(email=email, locale=locale)
        await limit_client_requests(request, db, integrations)
        request_token = await email_codes.send_code(
            db, settings, integrations, start, CodePurpose.ACCOUNT_DELETION
        )
    except ValidationError:
        return render_form(locale, email, None, InvalidRequestError)
    except ApiError as error:
        return render_form(locale, email, None, type(error))
    return render_form(locale, start.email, request_token)


@router.post("/confirm")
async def confirm_deletion(
    locale: PageLocale,
    db: Database,
    integrations: AppIntegrations,
    email: FormField = "",
    request_token: FormField = "",
    code: FormField = "",
) -> HTMLResponse:
    """`email` is only shown again. The account to delete is the one that the code was sent to."""
    try:
        verification = EmailVerifyRequest(request_token=request_token, code=code)
        verified_request = await email_codes.verify_code(
            db, integrations, verification, CodePurpose.ACCOUNT_DELETION
        )
    except ValidationError:
        return render_form(locale, email, request_token, InvalidCodeError)
    except SignInExpiredError:
        return render_form(locale, email, None, SignInExpiredError)
    except ApiError as error:
        return render_form(locale, email, request_token, type(error))
    await profiles.delete_account(db, verified_request.email)
    return render_page("pages/deletion_done.html", locale)
