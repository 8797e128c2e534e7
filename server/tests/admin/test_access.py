import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from starlette.datastructures import State

from cumulo.admin.access import COOKIE_NAME
from cumulo.admin.app import create_admin_app
from tests.admin.browser import EDITOR_EMAIL, extract_text
from tests.support.clients import SessionClient, get_error
from tests.support.questions import FREE_ID

ROUTES = {
    (method, re.sub(r"\{.+?\}", str(uuid4()), route.path))
    for route in iter_route_contexts(create_admin_app(State()).routes)
    for method in route.methods
}
PUBLIC_ROUTES = {
    ("GET", "/sign-in"),
    ("POST", "/sign-in"),
    ("POST", "/sign-in/verify"),
    ("POST", "/sign-out"),
}


def request_route(browser, method, path):
    return browser.get(path) if method == "GET" else browser.post(path)


def requires_sign_in(response):
    is_redirected = response.url.path == "/admin/sign-in" and "next_path" in response.url.params
    return is_redirected or response.status_code == 401


def test_every_route_requires_a_session_unless_listed_as_public(browser):
    open_routes = {
        route for route in ROUTES if not requires_sign_in(request_route(browser, *route))
    }

    assert open_routes == PUBLIC_ROUTES


def test_revoking_the_role_forbids_every_route_at_once(editor, sign_in):
    sign_in(EDITOR_EMAIL, is_editor=False)

    assert {request_route(editor, *route).status_code for route in ROUTES - PUBLIC_ROUTES} == {403}


@pytest.mark.parametrize(
    "headers",
    [
        {},
        {"Origin": "null"},
        {"Origin": "https://other.example.org", "Sec-Fetch-Site": "cross-site"},
        {"Origin": "https://other.example.com", "Sec-Fetch-Site": "same-site"},
    ],
)
def test_every_change_from_another_origin_is_refused(editor, headers):
    paths = [path for method, path in ROUTES if method != "GET"]

    assert {editor.post(path, headers=headers).status_code for path in paths} == {403}


def test_a_same_origin_change_is_accepted_under_another_host_name(editor, get_stored):
    headers = {"Origin": "https://alias.example.com", "Sec-Fetch-Site": "same-origin"}

    editor.post(f"/questions/{FREE_ID}/retire", headers=headers)

    assert get_stored().retired


def test_the_cookie_is_not_an_api_token(editor, client):
    response = SessionClient(client, client.cookies[COOKIE_NAME]).get("/profile")

    assert get_error(response) == (401, "unauthorized")


def test_an_editors_api_token_is_not_a_cookie(browser, client, sign_in):
    client.cookies[COOKIE_NAME] = sign_in(EDITOR_EMAIL).session_token

    assert requires_sign_in(browser.get("/"))


def test_a_copy_of_the_cookie_is_refused_after_signing_out(editor, client):
    session_token = client.cookies[COOKIE_NAME]

    editor.post("/sign-out")

    client.cookies[COOKIE_NAME] = session_token
    assert requires_sign_in(editor.get("/"))


def test_a_form_sent_after_the_session_expired_can_be_sent_again(editor, clock):
    page = editor.open_question(FREE_ID)
    clock.advance(days=30)

    response = editor.submit_form(page, {"topic": "Edited"})

    assert (response.status_code, response.url) == (401, page.url)
    assert "reload this page" in extract_text(response)


@pytest.mark.parametrize(
    ("path", "expected_status_code", "expected_heading"),
    [
        ("/unknown", 404, "Page not found"),
        ("/questions/clf-1.1-999", 404, "Page not found"),
        ("/questions/%00", 422, "That didn't work"),
        ("/questions?search=%00", 422, "That didn't work"),
        ("/questions?page=0", 422, "That didn't work"),
    ],
)
def test_a_bad_url_gets_an_error_page(editor, path, expected_status_code, expected_heading):
    page = editor.get(path)

    assert page.status_code == expected_status_code
    assert expected_heading in extract_text(page)
