from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from cumulo.api import render_openapi_document
from cumulo.cli.execution import report_setup_errors
from cumulo.database import migrate_database
from cumulo.settings import DatabaseSettings, ProductionSettings, load_settings

# Clients send one message, which holds a session token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# A worker answers no health check while it imports the app. On a busy host that takes longer than
# Uvicorn's default of 5 s, and every replacement worker would be killed in turn.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60

app = typer.Typer()


@app.command("serve")
def run_server(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Run the production server. It speaks plain HTTP, so put a TLS proxy in front of it."""
    with report_setup_errors():
        settings = load_settings(ProductionSettings)
    uvicorn.run(
        "cumulo.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    with report_setup_errors():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@app.command("openapi")
def write_openapi_document(output: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI document. Needs no database or settings."""
    output.write_bytes(render_openapi_document().encode())
