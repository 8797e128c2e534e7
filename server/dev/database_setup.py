import asyncio

import typer

from cumulo.content.question_files import parse_question_files, read_shipped_files
from cumulo.content.service import import_shipped_banks
from cumulo.database import migrate_database, open_standalone_transaction
from cumulo.integrations.clock import SystemClock
from dev.databases import create_database_if_missing
from dev.demo_data import build_test_logins, seed_demo_data
from dev.stand_ins import SIGN_IN_CODE


def set_up_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    migrate_database(database_url)
    asyncio.run(populate_database(database_url))


async def populate_database(database_url: str) -> None:
    parsed = parse_question_files(read_shipped_files())
    # A question that is being edited must not keep the server from starting.
    for fault in parsed.faults:
        typer.echo(f"Not imported: {fault}", err=True)
    now = SystemClock().now()
    async with open_standalone_transaction(database_url) as db:
        await import_shipped_banks(db, parsed.questions, now)
        await seed_demo_data(db, now)
    addresses = ", ".join(seed.email for seed in build_test_logins(now))
    typer.echo(f"Sign in with the code {SIGN_IN_CODE} as {addresses} or any new address.")
