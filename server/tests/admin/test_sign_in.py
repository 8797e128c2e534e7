import pytest
from pydantic import HttpUrl

from cumulo.admin.access import COOKIE_NAME
from tests.admin.browser import EDITOR_EMAIL, Browser, extract_fields, extract_text
from tests.support.authenticator import PUBLIC_URL
from tests.support.clients import EMAIL, get_error, verify_sign_in


@pytest.fixture
def code_page(browser):
    return browser.post("/sign-in", {"email": EDITOR_EMAIL})


def test_signing_in_returns_to_the_requested_page(browser, mail_sender):
    next_path = extract_fields(browser.get("/questions", tier="free"))["next_path"]

    page = browser.sign_in(mail_sender, next_path=next_path)

    assert page.url == f"{PUBLIC_URL}/admin/questions?tier=free"


@pytest.mark.parametrize(
    "next_path", ["https://other.example.org/", "//other.example.org", "/terms"]
)
def test_signing_in_never_redirects_outside_the_back_office(browser, mail_sender, next_path):
    assert browser.sign_in(mail_sender, next_path=next_path).url == f"{PUBLIC_URL}/admin/"


def test_the_cookie_is_secure_and_limited_to_the_back_office(browser, mail_sender):
    [redirect] = browser.sign_in(mail_sender).history

    _, *attributes = redirect.headers["Set-Cookie"].split("; ")

    assert set(attributes) == {"HttpOnly", "Path=/admin", "SameSite=lax", "Secure"}


def test_the_cookie_works_over_http_on_localhost(browser, client, settings, mail_sender):
    settings.public_url = HttpUrl("http://localhost:8000")

    page = Browser(client, settings.public_origin).sign_in(mail_sender)

    assert page.url == "http://localhost:8000/admin/"


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_anyone_but_an_editor_gets_403_and_no_cookie(browser, client, learner, mail_sender, email):
    page = browser.sign_in(mail_sender, email)

    assert page.status_code == 403
    assert COOKIE_NAME not in client.cookies


def test_the_mail_names_the_back_office_and_has_no_app_link(code_page, mail_sender):
    [mail] = mail_sender.mails

    assert mail.subject == "Sign in to the Cumulo back office"
    assert "/auth/link" not in mail.text + mail.html


def test_the_code_cannot_sign_in_to_the_app(code_page, client, mail_sender):
    request_token = extract_fields(code_page)["request_token"]

    response = verify_sign_in(client, request_token, code=mail_sender.get_last_code())

    assert get_error(response) == (400, "sign_in_expired")


def test_a_wrong_code_is_refused(browser, code_page, mail_sender):
    page = browser.submit_code(code_page, mail_sender.get_wrong_code())

    assert page.status_code == 400
    assert "Check the six digits" in extract_text(page)


def test_a_malformed_code_can_be_corrected(browser, code_page, mail_sender):
    error_page = browser.submit_code(code_page, "12")

    assert browser.submit_code(error_page, mail_sender.get_last_code()).url.path == "/admin/"


def test_an_expired_code_returns_to_the_address_form(browser, code_page, mail_sender, clock):
    clock.advance(minutes=10)

    page = browser.submit_code(code_page, mail_sender.get_last_code())

    assert "Ask for a new one. E-mail me a code" in extract_text(page)


def test_a_malformed_address_is_kept_with_its_error(browser):
    page = browser.post("/sign-in", {"email": '"><b>'})

    assert "Enter a valid e-mail address." in extract_text(page)
    assert extract_fields(page)["email"] == '"><b>'


def test_code_requests_are_rate_limited(browser):
    pages = [browser.post("/sign-in", {"email": EDITOR_EMAIL}) for _ in range(6)]

    assert [page.status_code for page in pages] == [200] * 5 + [429]
