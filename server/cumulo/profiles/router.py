from fastapi import APIRouter

from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser
from cumulo.dependencies import Database
from cumulo.errors import UnknownCertificationError, document_errors
from cumulo.profiles import service
from cumulo.profiles.schemas import Profile, ProfileUpdate

router = APIRouter(tags=["profile"], responses=SESSION_ERRORS)


@router.get("/profile")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("/profile", responses=document_errors(UnknownCertificationError))
async def update_profile(body: ProfileUpdate, user: CurrentUser, db: Database) -> Profile:
    return Profile.model_validate(await service.update_profile(db, user.id, body))


@router.delete("/account", status_code=204)
async def delete_account(user: CurrentUser, db: Database) -> None:
    await service.delete_account(db, user.email)
