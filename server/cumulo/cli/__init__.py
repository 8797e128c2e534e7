"""The `cumulo` command."""

import typer

from cumulo.cli import accounts, content, server

app = typer.Typer(
    help="Run and administer the Cumulo server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(server.app)
app.add_typer(content.app, name="content")
app.add_typer(accounts.premium_app, name="premium")
app.add_typer(accounts.editor_app, name="editor")
