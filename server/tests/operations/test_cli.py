from pathlib import Path

import pytest
import yaml
from typer.testing import CliRunner

from cumulo.cli import app as cli
from cumulo.integrations.clock import SystemClock
from dev.databases import get_database_name, replace_database_name
from tests.support.clients import EMAIL
from tests.support.questions import build_question_data

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def run_command(command):
    return CliRunner().invoke(cli, command, catch_exceptions=False)


def write_bank(*entries):
    Path("bank.yaml").write_text(yaml.safe_dump(list(entries)))


@pytest.fixture
def clock():
    """Commands read the system clock, so the app that checks their effect does too."""
    return SystemClock()


@pytest.fixture
def database(client, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)


def test_openapi_writes_the_committed_document_without_settings():
    run_command("openapi")

    assert Path("openapi.json").read_text() == OPENAPI_PATH.read_text()


def test_premium_grant_gives_manual_premium(database, learner):
    run_command("premium grant Learner@Example.com --days 7")

    entitlement = learner.get_json("/entitlement")
    assert (entitlement["isPremium"], entitlement["source"]) == (True, "manual")


def test_premium_can_be_granted_before_the_first_sign_in(database, sign_in):
    result = run_command(f"premium grant {EMAIL}")

    assert "Created an account" in result.stdout
    assert sign_in().get_json("/entitlement")["isPremium"]


def test_premium_revoke_ends_premium(database, learner):
    run_command(f"premium grant {EMAIL}")

    run_command(f"premium revoke {EMAIL}")

    assert not learner.get_json("/entitlement")["isPremium"]


def test_revoking_from_an_unknown_address_fails(database):
    result = run_command(f"premium revoke {EMAIL}")

    assert (result.exit_code, result.stderr) == (1, f"No account has the address {EMAIL}.\n")


def test_a_malformed_address_is_a_usage_error():
    assert run_command("editor grant learner").exit_code == 2


@pytest.mark.parametrize(("action", "expected"), [("grant", True), ("revoke", False)])
def test_the_editor_commands_set_the_role(database, sign_in, connection, action, expected):
    sign_in(is_editor=not expected)

    run_command(f"editor {action} {EMAIL}")

    assert connection.execute("SELECT is_editor FROM users").fetchall() == [(expected,)]


def test_content_import_says_what_it_added_and_changed(database):
    write_bank(build_question_data("clf-1.1-900"), build_question_data(topic="Edited"))

    assert run_command("content import bank.yaml").stdout == "Added 1, changed 1, unchanged 0.\n"


def test_content_import_saves_nothing_if_any_question_is_invalid(database, connection):
    write_bank(build_question_data("clf-1.1-900"), build_question_data(topic=""))

    assert run_command("content import bank.yaml").exit_code == 1
    assert connection.execute("SELECT 1 FROM questions WHERE id = 'clf-1.1-900'").rowcount == 0


def test_content_check_fails_on_a_fault_and_names_it():
    write_bank(build_question_data(keywords=["bucket", "queue"]))

    result = run_command("content check bank.yaml")

    assert result.exit_code == 1
    assert 'bank.yaml: clf-1.1-001: keywords: "queue" is not in the explanation' in result.stderr


def test_content_check_reports_a_missed_target_without_failing():
    write_bank(build_question_data())

    result = run_command("content check bank.yaml")

    assert result.exit_code == 0
    assert result.stdout.splitlines()[1].split() == ["Questions", "1", "520", "MISSED"]


@pytest.mark.parametrize("command", ["migrate", f"premium grant {EMAIL}"])
def test_an_unreachable_database_gives_one_line_that_names_the_setting(
    database_url, monkeypatch, command
):
    missing_name = f"{get_database_name(database_url)}_missing"
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, missing_name))

    result = run_command(command)

    [line] = result.stderr.splitlines()
    assert (result.exit_code, "DATABASE_URL" in line) == (1, True)
