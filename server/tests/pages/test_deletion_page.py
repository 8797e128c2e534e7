import re

import pytest

from tests.support.clients import EMAIL, OTHER_EMAIL, get_error, start_sign_in, verify_sign_in


def post_address(client, email=EMAIL):
    return client.post("/account/delete", data={"email": email})


def extract_request_token(response):
    return re.search(r'name="request_token" value="(.+?)"', response.text)[1]


def post_code(client, request_token, code, email=EMAIL):
    form = {"email": email, "request_token": request_token, "code": code}
    return client.post("/account/delete/confirm", data=form)


@pytest.fixture
def request_token(client):
    return extract_request_token(post_address(client))


def test_the_mailed_code_deletes_the_account(client, learner, request_token, mail_sender):
    response = post_code(client, request_token, mail_sender.get_last_code())

    assert "Your account is deleted" in response.text
    assert get_error(learner.get("/profile")) == (401, "account_deleted")


def test_the_subject_names_the_deletion(request_token, mail_sender):
    assert mail_sender.mails[0].subject == "Confirm the deletion of your Cumulo account"


def test_the_mail_has_no_sign_in_link(request_token, mail_sender):
    [mail] = mail_sender.mails

    assert "/auth/link" not in mail.text + mail.html


def test_a_wrong_code_deletes_nothing(client, learner, request_token, mail_sender):
    response = post_code(client, request_token, mail_sender.get_wrong_code())

    assert "Check the six digits" in response.text
    assert learner.get("/profile").status_code == 200


def test_a_malformed_code_can_be_corrected(client, request_token):
    response = post_code(client, request_token, "12")

    assert (response.status_code, extract_request_token(response)) == (400, request_token)


def test_an_expired_code_returns_to_the_address_form(client, request_token, mail_sender, clock):
    clock.advance(minutes=10)

    response = post_code(client, request_token, mail_sender.get_last_code())

    assert "Ask for a new one" in response.text
    assert 'action="/account/delete"' in response.text


def test_the_form_cannot_redirect_a_code_to_another_account(
    client, other_learner, request_token, mail_sender
):
    post_code(client, request_token, mail_sender.get_last_code(), OTHER_EMAIL).raise_for_status()

    assert other_learner.get("/profile").status_code == 200


def test_a_sign_in_code_cannot_delete(client, learner, mail_sender):
    post_code(client, start_sign_in(client), mail_sender.get_last_code())

    assert learner.get("/profile").status_code == 200


def test_a_deletion_code_cannot_sign_in(client, request_token, mail_sender):
    response = verify_sign_in(client, request_token, code=mail_sender.get_last_code())

    assert get_error(response) == (400, "sign_in_expired")


def test_a_malformed_address_is_shown_again_as_text(client):
    response = post_address(client, '"><b>')

    assert "Enter a valid e-mail address." in response.text
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


def test_a_rate_limit_is_shown_on_the_page(client):
    for _ in range(5):
        post_address(client)

    response = post_address(client)

    assert response.status_code == 429
    assert "Too many tries." in response.text


def test_a_failed_delivery_is_shown_on_the_page(client, mail_sender):
    mail_sender.is_failing = True

    assert "send the e-mail. Please try again." in post_address(client).text
