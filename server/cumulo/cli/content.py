from collections.abc import Iterable
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.cli.execution import exit_with_error, run_in_transaction
from cumulo.content.blueprints import load_blueprints
from cumulo.content.checks import check_question_files
from cumulo.content.figures import measure_bank
from cumulo.content.question_files import (
    Fault,
    QuestionFile,
    parse_question_files,
    read_shipped_files,
)
from cumulo.content.service import (
    Origin,
    SaveResult,
    import_shipped_banks,
    save_blueprints,
    save_questions,
)
from cumulo.integrations.clock import SystemClock

app = typer.Typer(help="Check and import question banks.", no_args_is_help=True)

Paths = Annotated[
    list[Path] | None,
    typer.Argument(exists=True, dir_okay=False, help="Question files. Default: the shipped banks."),
]


def read_files(paths: list[Path] | None) -> Iterable[QuestionFile]:
    if not paths:
        return read_shipped_files()
    return (QuestionFile(str(path), path.read_bytes()) for path in paths)


def exit_on_faults(faults: list[Fault]) -> None:
    if faults:
        exit_with_error("\n".join([*map(str, faults), f"Faults: {len(faults)}."]))


def format_table_row(name: str, value: str, target: str, status: str) -> str:
    return f"{name:<44}{value:>7}   {target:<14}{status}"


@app.command("check")
def check_content(paths: Paths = None) -> None:
    """Print each bank's figures, and fail on any fault. Needs no database."""
    result = check_question_files(read_files(paths))
    for blueprint in load_blueprints():
        typer.echo(format_table_row(blueprint.code, "Value", "Target", "Status"))
        for figure in measure_bank(blueprint, result.questions):
            status = "met" if figure.is_met else "MISSED"
            typer.echo(format_table_row(f"  {figure.name}", figure.value, figure.target, status))
        typer.echo()
    exit_on_faults(result.faults)
    typer.echo("No faults.")


@app.command("import")
def import_content(paths: Paths = None) -> None:
    """Import questions, all or none. Questions from PATHS count as an editor's edits."""
    parsed = parse_question_files(read_files(paths))
    exit_on_faults(parsed.faults)
    now = SystemClock().now()

    async def save_content(db: AsyncSession) -> SaveResult:
        if not paths:
            return await import_shipped_banks(db, parsed.questions, now)
        await save_blueprints(db)
        return await save_questions(db, parsed.questions, Origin.EDITOR, now)

    result = run_in_transaction(save_content)
    typer.echo(
        f"Added {len(result.added_ids)}, changed {len(result.changed_ids)}, "
        f"unchanged {len(result.unchanged_ids)}."
    )
    if result.skipped_ids:
        typer.echo(f"Kept an editor's version of: {', '.join(result.skipped_ids)}")
