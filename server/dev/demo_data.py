from datetime import datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.profiles.service import find_user_by_email
from dev.accounts import AccountSeed, seed_account

RANKING_HANDLES = """
    coldstart multi_az ninenines spotfleet edgecase bucketlist leastprivilege warmpool
    bluegreen readreplica deadletter fanout glacierpace hotpartition pilotlight slash24
    stateless idempotent backoff canary jitter quorum sidecar burstable cachemiss
    failover ttl_zero shardkey rightsized tagpolicy keyrotation healthcheck runbook
    snapshot lifecycle throughput peering egress bastion presigned multipart rollback
    drift_check autoscaler longpoll geoproximity checksum heartbeat subnetter zonal
    ephemeral eventbus datalake cronjob uptime
"""
TOP_WEEKLY_XP = 2840
WEEKLY_XP_RATIO = 0.93


def build_test_logins(now: datetime) -> list[AccountSeed]:
    return [
        AccountSeed(
            email="free@example.com",
            display_name="freetier",
            certification_id="clf-c02",
            attempt_count=8,
        ),
        AccountSeed(
            email="premium@example.com",
            display_name="wellarchitected",
            certification_id="saa-c03",
            premium_until=now + timedelta(days=365),
            attempt_count=16,
        ),
        AccountSeed(
            email="editor@example.com",
            display_name="proofreader",
            certification_id="clf-c02",
            is_editor=True,
        ),
    ]


def build_ranking_seed(index: int, handle: str) -> AccountSeed:
    weekly_xp = round(TOP_WEEKLY_XP * WEEKLY_XP_RATIO**index)
    return AccountSeed(
        email=f"{handle}@ranking.example.com",
        display_name=handle,
        weekly_xp=weekly_xp,
        total_xp=weekly_xp * Random(handle).randint(1, 9),
    )


async def seed_demo_data(db: AsyncSession, now: datetime) -> None:
    """Create the test logins that are missing, and fill the current week's ranking."""
    for seed in build_test_logins(now):
        if await find_user_by_email(db, seed.email) is None:
            await seed_account(db, seed, now)
    await seed_ranking(db, now)


async def seed_ranking(db: AsyncSession, now: datetime) -> None:
    for index, handle in enumerate(RANKING_HANDLES.split()):
        await seed_account(db, build_ranking_seed(index, handle), now)
