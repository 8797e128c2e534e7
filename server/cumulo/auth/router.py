from fastapi import APIRouter, Depends

from cumulo.auth import email_codes, sessions
from cumulo.auth.dependencies import (
    SESSION_ERRORS,
    SessionToken,
    get_current_user,
    limit_client_requests,
)
from cumulo.auth.schemas import (
    EmailStartRequest,
    EmailStartResponse,
    EmailVerifyRequest,
    SignInResponse,
)
from cumulo.dependencies import AppIntegrations, AppSettings, Database, Now
from cumulo.enums import CodePurpose
from cumulo.errors import (
    InvalidCodeError,
    MailFailedError,
    RateLimitedError,
    SignInExpiredError,
    document_errors,
)
from cumulo.profiles import service as profiles

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/email/start",
    dependencies=[Depends(limit_client_requests)],
    responses=document_errors(RateLimitedError, MailFailedError),
)
async def start_email_sign_in(
    body: EmailStartRequest, db: Database, settings: AppSettings, integrations: AppIntegrations
) -> EmailStartResponse:
    request_token = await email_codes.send_code(
        db, settings, integrations, body, CodePurpose.SIGN_IN
    )
    return EmailStartResponse(request_token=request_token)


@router.post(
    "/email/verify",
    responses=document_errors(InvalidCodeError, SignInExpiredError, RateLimitedError),
)
async def verify_email_sign_in(
    body: EmailVerifyRequest, db: Database, integrations: AppIntegrations, now: Now
) -> SignInResponse:
    request = await email_codes.verify_code(db, integrations, body, CodePurpose.SIGN_IN)
    user = await profiles.get_or_create_user(db, request.email, request.locale, now)
    return await sessions.create_session(db, user, now)


@router.post(
    "/signout", status_code=204, dependencies=[Depends(get_current_user)], responses=SESSION_ERRORS
)
async def sign_out(session_token: SessionToken, db: Database) -> None:
    await sessions.delete_session(db, session_token)
