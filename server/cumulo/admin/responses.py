from urllib.parse import urlencode

from fastapi.responses import HTMLResponse, RedirectResponse

from cumulo.enums import Locale
from cumulo.templating import render_page

HOME_PATH = "/admin/"
SIGN_IN_PATH = "/admin/sign-in"


def render_admin_page(name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    """The back office is in English, as the questions are."""
    return render_page(f"admin/{name}", Locale.ENGLISH, status_code=status_code, **context)


def build_redirect(path: str, **query: str) -> RedirectResponse:
    return RedirectResponse(f"{path}?{urlencode(query)}" if query else path, 303)
