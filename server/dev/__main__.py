import typer
import uvicorn
from pydantic import HttpUrl

from cumulo.cli.execution import report_setup_errors
from cumulo.logs import configure_logging
from cumulo.settings import load_settings
from dev.app import create_dev_app
from dev.database_setup import set_up_database
from dev.server import DevServer
from dev.settings import DEFAULT_PORT, DevSettings


def run_dev_server(port: int = DEFAULT_PORT) -> None:
    """Create, migrate and populate the database, and serve the API on loopback."""
    with report_setup_errors():
        settings = load_settings(DevSettings)
        set_up_database(settings.database_url)
    if "public_url" not in settings.model_fields_set:
        settings.public_url = HttpUrl(f"http://localhost:{port}")
    configure_logging()
    DevServer(uvicorn.Config(create_dev_app(settings), host="127.0.0.1", port=port)).run()


if __name__ == "__main__":
    typer.run(run_dev_server)
