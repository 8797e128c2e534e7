"""Routes with which end-to-end tests set the server's clock and its accounts."""

from fastapi import APIRouter
from pydantic import AwareDatetime

from cumulo.auth.schemas import SignInResponse
from cumulo.auth.sessions import create_session
from cumulo.dependencies import Database, Now
from cumulo.schemas import ApiModel
from dev.accounts import AccountSeed, delete_all_accounts, seed_account
from dev.demo_data import seed_ranking
from dev.stand_ins import AdjustableClock


class ClockUpdate(ApiModel):
    now: AwareDatetime | None


def create_dev_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockUpdate) -> None:
        clock.set_time(body.now)

    @router.post("/accounts")
    async def create_or_update_account(body: AccountSeed, db: Database, now: Now) -> SignInResponse:
        return await create_session(db, await seed_account(db, body, now), now)

    @router.delete("/accounts", status_code=204)
    async def delete_accounts(db: Database) -> None:
        await delete_all_accounts(db)

    @router.post("/ranking", status_code=204)
    async def fill_ranking(db: Database, now: Now) -> None:
        await seed_ranking(db, now)

    return router
