import re

import pytest

from cumulo.enums import Locale
from cumulo.templating import load_messages
from tests.support.clients import get_error

PAGE_PATHS = ["/terms", "/privacy", "/auth/link?token=abc", "/account/delete"]


def list_key_paths(value, path=""):
    if isinstance(value, str):
        return [path]
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return [leaf for key, child in children for leaf in list_key_paths(child, f"{path}/{key}")]


@pytest.mark.parametrize("locale", [Locale.BRAZILIAN_PORTUGUESE, Locale.SPANISH])
def test_a_translation_has_every_english_message(locale):
    assert list_key_paths(load_messages(locale)) == list_key_paths(load_messages(Locale.ENGLISH))


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_a_page_is_html(client, path):
    assert client.get(path).raise_for_status().headers["Content-Type"] == "text/html; charset=utf-8"


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_a_page_has_a_content_security_policy(client, path):
    response = client.get(path).raise_for_status()

    assert "default-src 'self'" in response.headers["Content-Security-Policy"]


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [
        ("pt-PT,pt;q=0.9,en;q=0.8", "Termos de Uso"),
        ("fr-FR, es;q=0.8", "Términos de uso"),
        ("de", "Terms of Use"),
    ],
)
def test_a_page_follows_the_browsers_language(client, accept_language, expected_title):
    response = client.get("/terms", headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_title}</h1>" in response.text


def test_every_linked_file_and_font_is_served(client):
    paths = re.findall(r'(?:href|src)="(/[^"]+)"', client.get("/terms").text)
    font_names = re.findall(r"url\('(.+)'\)", client.get("/static/tokens.css").text)
    paths += [f"/static/{font_name}" for font_name in font_names]

    assert {client.get(path).status_code for path in paths} == {200}


def test_the_privacy_policy_gives_the_support_address(client):
    assert 'href="mailto:support@example.com"' in client.get("/privacy").text


def test_the_link_page_offers_to_open_the_app(client):
    assert 'href="cumulo://auth/link?token=a-b_c"' in client.get("/auth/link?token=a-b_c").text


def test_the_link_page_encodes_markup_in_the_token(client):
    response = client.get("/auth/link", params={"token": '"><b>&'})

    assert 'href="cumulo://auth/link?token=%22%3E%3Cb%3E%26"' in response.text


def test_the_link_page_without_a_token_offers_only_the_code(client):
    html = client.get("/auth/link").text

    assert "cumulo://" not in html
    assert "type the six-digit code" in html


def test_the_apple_association_covers_the_link_and_passkeys(client):
    app_ids = ["ABCDE12345.app.cumulo"]

    assert client.get("/.well-known/apple-app-site-association").json() == {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/auth/link"}]}]},
        "webcredentials": {"apps": app_ids},
    }


def test_the_android_association_covers_links_and_passkeys(client):
    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["relation"] == [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
    ]
    assert statement["target"]["sha256_cert_fingerprints"] == [":".join(["FB"] * 32)]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_an_association_file_is_not_found_without_its_settings(client, settings, file_name):
    settings.apple_app_id = None
    settings.android_cert_fingerprints = ()

    assert get_error(client.get(f"/.well-known/{file_name}")) == (404, "not_found")
