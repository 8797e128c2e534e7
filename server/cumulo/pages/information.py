"""Public pages that change nothing."""

from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from cumulo.dependencies import AppSettings
from cumulo.pages.locales import PageLocale
from cumulo.templating import render_page

router = APIRouter()


@router.get("/terms")
async def show_terms(locale: PageLocale, settings: AppSettings) -> HTMLResponse:
    return render_page(
        "pages/legal.html", locale, document_name="terms", support_email=settings.support_email
    )


@router.get("/privacy")
async def show_privacy_policy(locale: PageLocale, settings: AppSettings) -> HTMLResponse:
    return render_page(
        "pages/legal.html", locale, document_name="privacy", support_email=settings.support_email
    )


@router.get("/auth/link")
async def show_sign_in_link(locale: PageLocale, token: str = "") -> HTMLResponse:
    """Mail scanners open links, so this page only hands `token` to the app."""
    app_url = f"cumulo://auth/link?{urlencode({'token': token})}" if token else None
    return render_page("pages/sign_in_link.html", locale, app_url=app_url)
