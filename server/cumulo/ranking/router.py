from fastapi import APIRouter, WebSocket

from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser
from cumulo.dependencies import AppIntegrations, AppSessionFactory, AppSettings, Database, Now
from cumulo.ranking import live, service
from cumulo.ranking.schemas import Ranking

router = APIRouter(prefix="/ranking", tags=["ranking"], responses=SESSION_ERRORS)


@router.get("/weekly")
async def get_weekly_ranking(user: CurrentUser, db: Database, now: Now) -> Ranking:
    return await service.get_ranking(db, user, now)


@router.websocket("/live")
async def stream_ranking(
    websocket: WebSocket,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    integrations: AppIntegrations,
) -> None:
    await live.stream_ranking(
        websocket, session_factory, integrations.clock, settings.ranking_poll_seconds
    )
