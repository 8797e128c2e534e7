"""What the tests and the benchmarks need to run the production entry as a process."""

import os
import socket
import sys
from pathlib import Path

from cumulo.settings import ProductionSettings

# `poetry -C` gives the script a relative shebang, which fails in another working directory.
CUMULO_COMMAND = (sys.executable, str(Path(sys.executable).with_name("cumulo")))
PUBLIC_URL = "https://api.example.com"
REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql://cumulo:database-password@database.example.com/cumulo",
    "PUBLIC_URL": PUBLIC_URL,
    "SUPPORT_EMAIL": "support@example.com",
    "MAIL_FROM": "Cumulo <no-reply@example.com>",
    "SMTP_HOST": "smtp.example.com",
}


def build_environment(database_url: str) -> dict[str, str]:
    """Return this process's environment, with the developer's own settings replaced."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in ProductionSettings.model_fields
    }
    return inherited | REQUIRED_SETTINGS | {"DATABASE_URL": database_url}


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])
