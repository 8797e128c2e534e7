import asyncio

import typer
import uvicorn
from pydantic import HttpUrl

from cumulo.cli.execution import report_setup_errors
from cumulo.content.question_files import parse_question_files, read_shipped_files
from cumulo.content.service import import_shipped_banks
from cumulo.database import migrate_database, open_standalone_transaction
from cumulo.integrations.clock import SystemClock
from cumulo.logs import configure_logging
from cumulo.settings import load_settings
from dev.app import create_dev_app
from dev.databases import create_database_if_missing
from dev.demo_data import build_test_logins, seed_demo_data
from dev.settings import DEFAULT_PORT, DevSettings
from dev.stand_ins import SIGN_IN_CODE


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


def run_dev_server(port: int = DEFAULT_PORT) -> None:
    """Create, migrate and populate the database, and serve the API on loopback."""
    with report_setup_errors():
        settings = load_settings(DevSettings)
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
        asyncio.run(populate_database(settings.database_url))
    if "public_url" not in settings.model_fields_set:
        settings.public_url = HttpUrl(f"http://localhost:{port}")
    configure_logging()
    uvicorn.run(create_dev_app(settings), host="127.0.0.1", port=port)


if __name__ == "__main__":
    typer.run(run_dev_server)
