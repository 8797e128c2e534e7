from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cumulo.dependencies import Database
from cumulo.errors import DatabaseUnavailableError, document_errors
from cumulo.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=document_errors(DatabaseUnavailableError))
async def get_health(db: Database) -> Health:
    await db.execute(select(1))
    return Health(status="ok")
