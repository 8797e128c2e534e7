"""The dev server as the end-to-end tests start it."""

import typer
import uvicorn
from pydantic import HttpUrl

from cumulo.cli.execution import report_setup_errors
from cumulo.settings import load_settings
from dev.app import create_dev_app
from dev.database_setup import set_up_database
from dev.databases import drop_database, get_database_name, replace_database_name
from dev.settings import DevSettings


def build_settings(port: int) -> DevSettings:
    base_url = load_settings(DevSettings).database_url
    return DevSettings(
        database_url=replace_database_name(base_url, f"{get_database_name(base_url)}_e2e_{port}"),
        public_url=HttpUrl(f"http://localhost:{port}"),
        # Tests must not call a model that the environment configures.
        ai_base_url=None,
        ai_api_key=None,
        ai_model=None,
    )


def run_test_server(port: int) -> None:
    """Serve the API on loopback from a new database, and drop that database on SIGINT."""
    with report_setup_errors():
        settings = build_settings(port)
        drop_database(settings.database_url)
        try:
            set_up_database(settings.database_url)
            uvicorn.run(create_dev_app(settings), host="127.0.0.1", port=port, log_level="warning")
        finally:
            drop_database(settings.database_url)


if __name__ == "__main__":
    typer.run(run_test_server)
