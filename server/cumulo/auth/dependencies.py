from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from cumulo.auth import sessions
from cumulo.dependencies import AppIntegrations, Database, Now
from cumulo.errors import AccountDeletedError, UnauthorizedError, document_errors
from cumulo.models import UserRow
from cumulo.rate_limits import consume_rate_limit

SESSION_ERRORS = document_errors(UnauthorizedError, AccountDeletedError)

bearer_scheme = HTTPBearer(auto_error=False)


async def get_session_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer session token.")
    return credentials.credentials


SessionToken = Annotated[str, Depends(get_session_token)]


async def get_current_user(session_token: SessionToken, db: Database, now: Now) -> UserRow:
    return await sessions.authenticate_session(db, session_token, now)


CurrentUser = Annotated[UserRow, Depends(get_current_user)]


async def limit_client_requests(
    request: Request, db: Database, integrations: AppIntegrations
) -> None:
    """Limit, by IP address, the requests that send e-mail or store a challenge."""
    client_host = request.client.host if request.client else "unknown"
    await consume_rate_limit(
        db, integrations.rate_limits.client_requests, client_host, integrations.clock.now()
    )
