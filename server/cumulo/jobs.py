from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select

from cumulo.database import SessionFactory
from cumulo.integrations.clock import Clock
from cumulo.models import PasskeyChallengeRow, RateLimitRow, SessionRow, SignInRequestRow

CLEANUP_INTERVAL_MINUTES = 10
CLEANUP_LOCK_ID = 1


async def delete_expired_rows(session_factory: SessionFactory, clock: Clock) -> None:
    async with session_factory.begin() as db:
        # Every worker schedules this job, and the lock lets one run it at a time.
        if not await db.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_ID))):
            return
        for model in (SignInRequestRow, SessionRow, PasskeyChallengeRow, RateLimitRow):
            await db.execute(delete(model).where(model.expires_at <= clock.now()))


def create_scheduler(session_factory: SessionFactory, clock: Clock) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_rows,
        "interval",
        args=(session_factory, clock),
        minutes=CLEANUP_INTERVAL_MINUTES,
        misfire_grace_time=None,
    )
    return scheduler
