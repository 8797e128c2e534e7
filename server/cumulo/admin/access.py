from typing import Annotated

from fastapi import Cookie, Depends, HTTPException, Request, Response

from cumulo.auth.sessions import authenticate_session
from cumulo.dependencies import AppSettings, Database, Now
from cumulo.enums import SessionScope
from cumulo.models import UserRow
from cumulo.settings import Settings

COOKIE_NAME = "cumulo_editor"
COOKIE_PATH = "/admin"

CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME)]


class CrossOriginError(Exception):
    pass


async def refuse_cross_origin_change(request: Request, settings: AppSettings) -> None:
    """Prevent CSRF. A page can set neither header, and a request with neither is refused."""
    is_same_origin = (
        request.headers.get("Sec-Fetch-Site") == "same-origin"
        or request.headers.get("Origin") == settings.public_origin
    )
    if request.method != "GET" and not is_same_origin:
        raise CrossOriginError


def set_session_cookie(response: Response, session_token: str, settings: Settings) -> None:
    response.set_cookie(
        COOKIE_NAME,
        session_token,
        path=COOKIE_PATH,
        # Production requires https. Safari drops a Secure cookie from http://localhost.
        secure=settings.public_url.scheme == "https",
        httponly=True,
        samesite="lax",
    )


def require_editor(user: UserRow | None) -> UserRow:
    if user is None or not user.is_editor:
        raise HTTPException(403)
    return user


async def get_current_editor(db: Database, now: Now, session_token: CookieToken = "") -> UserRow:
    """The role is read on every request, so that revoking it takes effect at once."""
    user = await authenticate_session(db, session_token, now, SessionScope.BACK_OFFICE)
    return require_editor(user)


CurrentEditor = Annotated[UserRow, Depends(get_current_editor)]
