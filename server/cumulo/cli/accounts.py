from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial
from typing import Annotated
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.cli.execution import exit_with_error, run_in_transaction
from cumulo.entitlements import service as entitlements
from cumulo.enums import Locale
from cumulo.integrations.clock import SystemClock
from cumulo.profiles import service as profiles
from cumulo.schemas import EmailAddress

premium_app = typer.Typer(help="Grant and revoke premium.", no_args_is_help=True)
editor_app = typer.Typer(help="Grant and revoke the content editor role.", no_args_is_help=True)


def parse_email(value: str) -> str:
    try:
        return TypeAdapter(EmailAddress).validate_python(value)
    except ValidationError:
        raise typer.BadParameter(f"{value} is not a valid e-mail address") from None


Email = Annotated[str, typer.Argument(callback=parse_email)]


def change_account(
    email: str, change: Callable[[AsyncSession, UUID], Awaitable[None]], *, create_if_missing: bool
) -> None:
    async def apply_change(db: AsyncSession) -> None:
        user = await profiles.find_user_by_email(db, email)
        if user is None:
            if not create_if_missing:
                exit_with_error(f"No account has the address {email}.")
            user = await profiles.get_or_create_user(db, email, Locale.ENGLISH, SystemClock().now())
            typer.echo(f"Created an account for {email}, which had none.")
        await change(db, user.id)

    run_in_transaction(apply_change)


@premium_app.command("grant")
def grant_premium(email: Email, days: Annotated[int, typer.Option(min=1, max=36_500)] = 30) -> None:
    """Give the account premium for a number of days from now."""
    now = SystemClock().now()
    expires_at = now + timedelta(days=days)
    grant = partial(entitlements.grant_premium, expires_at=expires_at, now=now)
    change_account(email, grant, create_if_missing=True)
    typer.echo(f"Granted {email} premium until {expires_at:%Y-%m-%d %H:%M} UTC.")


@premium_app.command("revoke")
def revoke_premium(email: Email) -> None:
    """End the account's premium now. A valid store receipt restores it."""
    revoke = partial(entitlements.revoke_premium, now=SystemClock().now())
    change_account(email, revoke, create_if_missing=False)
    typer.echo(f"Revoked premium from {email}.")


@editor_app.command("grant")
def grant_editor_role(email: Email) -> None:
    """Let the account use the back office."""
    change_account(email, partial(profiles.set_editor_role, is_editor=True), create_if_missing=True)
    typer.echo(f"Granted {email} the editor role.")


@editor_app.command("revoke")
def revoke_editor_role(email: Email) -> None:
    """Stop the account from using the back office."""
    revoke = partial(profiles.set_editor_role, is_editor=False)
    change_account(email, revoke, create_if_missing=False)
    typer.echo(f"Revoked the editor role from {email}.")
