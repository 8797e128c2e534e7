import re
from pathlib import Path

import pytest
from typer.testing import CliRunner

from cumulo.cli import app as cli
from cumulo.main import create_production_app
from cumulo.settings import ProductionSettings, SettingsError, load_settings
from dev.production import REQUIRED_SETTINGS

EXAMPLE_PATH = Path(__file__).parents[2] / ".env.example"


@pytest.fixture
def valid_environment(monkeypatch):
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


def test_serve_refuses_to_start_and_names_every_missing_setting():
    result = CliRunner().invoke(cli, ["serve"])

    assert result.exit_code == 1
    assert set(re.findall(r"(\w+): Field required", result.stderr)) == set(REQUIRED_SETTINGS)


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("DATABASE_URL", "sqlite:///cumulo.db", "DATABASE_URL"),
        ("DATABASE_URL", "", "DATABASE_URL"),
        ("PUBLIC_URL", "http://api.example.com", "PUBLIC_URL"),
        ("PUBLIC_URL", "https://example.com/api", "PUBLIC_URL"),
        ("SMTP_SECURITY", "none", "SMTP_SECURITY"),
        ("SMTP_USERNAME", "mailer", "SMTP_PASSWORD"),
        ("MAIL_FROM", "Cumulo", "MAIL_FROM"),
        ("AI_BASE_URL", "http://ai.example.com/v1", "AI_BASE_URL"),
        ("AI_BASE_URL", "https://ai.example.com/v1", "AI_API_KEY"),
        ("AI_MODEL", "tutor", "AI_MODEL"),
        ("APPLE_APP_ID", "app.cumulo", "APPLE_APP_ID"),
        ("ANDROID_CERT_FINGERPRINTS", "AB:CD", "ANDROID_CERT_FINGERPRINTS"),
        ("FORWARDED_ALLOW_IPS", "*", "FORWARDED_ALLOW_IPS"),
    ],
)
def test_an_unsafe_or_incomplete_setting_is_refused_by_name(
    valid_environment, monkeypatch, name, value, expected_name
):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=f"\n  {expected_name}"):
        create_production_app()


def test_a_settings_error_does_not_quote_a_value(valid_environment, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://cumulo:database-password@example.com/cumulo")

    with pytest.raises(SettingsError) as error:
        create_production_app()

    assert "database-password" not in str(error.value)


def test_fingerprints_are_split_at_commas_and_uppercased(valid_environment, monkeypatch):
    first, second = ":".join(["ab"] * 32), ":".join(["CD"] * 32)
    monkeypatch.setenv("ANDROID_CERT_FINGERPRINTS", f"{first}, {second}")

    assert load_settings(ProductionSettings).android_cert_fingerprints == (first.upper(), second)


def test_the_example_file_lists_every_setting():
    names = re.findall(r"^(\w+)=", EXAMPLE_PATH.read_text(), re.MULTILINE)

    assert sorted(names) == sorted(name.upper() for name in ProductionSettings.model_fields)


def test_the_example_file_shows_the_defaults(valid_environment):
    example_settings = ProductionSettings(_env_file=EXAMPLE_PATH)

    assert example_settings.model_dump() == ProductionSettings().model_dump()
