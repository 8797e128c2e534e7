from fastapi import APIRouter

from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser
from cumulo.dependencies import Database, Now
from cumulo.progress import service
from cumulo.progress.schemas import Progress

router = APIRouter(tags=["progress"], responses=SESSION_ERRORS)


@router.get("/progress")
async def get_progress(user: CurrentUser, db: Database, now: Now) -> Progress:
    return await service.get_progress(db, user, now)
