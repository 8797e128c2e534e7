import pytest

from tests.support.clients import EMAIL, OTHER_EMAIL, get_error, start_sign_in


def post_start(client, email=EMAIL, **options):
    return client.post("/auth/email/start", json={"email": email}, **options)


def test_the_html_mail_has_the_same_code_and_link_as_the_text(client, mail_sender):
    start_sign_in(client)

    html = mail_sender.mails[0].html
    assert mail_sender.get_last_code() in html
    assert f"/auth/link?token={mail_sender.get_last_link_token()}" in html


def test_the_link_ignores_the_host_header(client, mail_sender):
    post_start(client, headers={"Host": "other.example.com"})

    assert "https://api.example.com/auth/link?token=" in mail_sender.mails[0].text


@pytest.mark.parametrize(
    ("fields", "expected_subject"),
    [
        ({}, "Sign in to Cumulo"),
        ({"locale": "pt-BR"}, "Entre no Cumulo"),
        ({"locale": "es"}, "Inicia sesión en Cumulo"),
    ],
)
def test_the_mail_uses_the_requested_locale(client, mail_sender, fields, expected_subject):
    start_sign_in(client, **fields)

    assert mail_sender.mails[0].subject == expected_subject


def test_the_address_is_trimmed_and_lowercased(client, mail_sender):
    start_sign_in(client, "  Learner@Example.COM ")

    assert mail_sender.mails[0].recipient == EMAIL


@pytest.mark.parametrize("email", [EMAIL, OTHER_EMAIL], ids=["known", "unknown"])
def test_the_response_does_not_reveal_whether_an_account_exists(client, learner, email):
    response = post_start(client, email)

    assert (response.status_code, list(response.json())) == (200, ["requestToken"])


@pytest.mark.parametrize(
    "email",
    [
        "",
        "learner",
        "a@b",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "=?utf-8?q?b?=@example.com",
    ],
)
def test_a_malformed_address_is_refused_by_field_name(client, mail_sender, email):
    response = post_start(client, email)

    assert get_error(response) == (422, "validation_error")
    assert response.json()["message"].startswith("email: ")
    assert mail_sender.mails == []


def test_a_sixth_mail_to_one_address_is_rate_limited(client, clock):
    for _ in range(5):
        start_sign_in(client)
    clock.advance(minutes=5)

    response = post_start(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_the_rate_limit_ends_with_its_window(client, clock):
    for _ in range(5):
        start_sign_in(client)
    clock.advance(minutes=15)

    assert post_start(client).status_code == 200


def test_one_client_cannot_mail_more_than_60_addresses(client):
    for number in range(60):
        start_sign_in(client, f"learner{number}@example.com")

    assert get_error(post_start(client)) == (429, "rate_limited")


def test_a_failed_delivery_is_reported(client, mail_sender):
    mail_sender.is_failing = True

    assert get_error(post_start(client)) == (502, "mail_failed")


def test_failed_deliveries_do_not_use_up_the_address_limit(client, mail_sender):
    mail_sender.is_failing = True
    for _ in range(5):
        post_start(client)
    mail_sender.is_failing = False

    assert post_start(client).status_code == 200
