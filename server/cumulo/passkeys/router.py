from uuid import UUID

from fastapi import APIRouter, Depends

from cumulo.auth import sessions
from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser, limit_client_requests
from cumulo.auth.schemas import SignInResponse
from cumulo.dependencies import AppSettings, Database, Now
from cumulo.errors import InvalidPasskeyError, NotFoundError, RateLimitedError, document_errors
from cumulo.passkeys import service
from cumulo.passkeys.schemas import Passkey, PasskeyChallenge, PasskeyVerification

sign_in_router = APIRouter(prefix="/auth/passkey", tags=["auth"])
router = APIRouter(prefix="/passkeys", tags=["passkeys"], responses=SESSION_ERRORS)


@sign_in_router.post(
    "/challenge",
    dependencies=[Depends(limit_client_requests)],
    responses=document_errors(RateLimitedError),
)
async def create_sign_in_challenge(
    db: Database, settings: AppSettings, now: Now
) -> PasskeyChallenge:
    return await service.create_sign_in_challenge(db, settings, now)


@sign_in_router.post("/verify", responses=document_errors(InvalidPasskeyError))
async def verify_passkey_sign_in(
    body: PasskeyVerification, db: Database, settings: AppSettings, now: Now
) -> SignInResponse:
    user = await service.authenticate_passkey(db, settings, body, now)
    return await sessions.create_session(db, user, now)


@router.post(
    "/challenge",
    dependencies=[Depends(limit_client_requests)],
    responses=document_errors(RateLimitedError),
)
async def create_registration_challenge(
    user: CurrentUser, db: Database, settings: AppSettings, now: Now
) -> PasskeyChallenge:
    return await service.create_registration_challenge(db, settings, user, now)


@router.post("", responses=document_errors(InvalidPasskeyError))
async def register_passkey(
    body: PasskeyVerification, user: CurrentUser, db: Database, settings: AppSettings, now: Now
) -> Passkey:
    return Passkey.model_validate(await service.register_passkey(db, settings, user, body, now))


@router.get("")
async def list_passkeys(user: CurrentUser, db: Database) -> list[Passkey]:
    return [Passkey.model_validate(row) for row in await service.list_passkeys(db, user.id)]


@router.delete("/{id}", status_code=204, responses=document_errors(NotFoundError))
async def delete_passkey(id: UUID, user: CurrentUser, db: Database) -> None:
    await service.delete_passkey(db, user.id, id)
