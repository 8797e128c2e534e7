import re

import pytest

from tests.support.clients import (
    EMAIL,
    SessionClient,
    get_error,
    run_concurrently,
    start_sign_in,
    verify_sign_in,
)


@pytest.fixture
def request_token(client):
    return start_sign_in(client)


@pytest.fixture
def submit_code(client, mail_sender):
    return lambda token: verify_sign_in(client, token, code=mail_sender.get_last_code())


@pytest.fixture
def submit_wrong_code(client, mail_sender):
    return lambda token: verify_sign_in(client, token, code=mail_sender.get_wrong_code())


@pytest.fixture
def submit_link(client, mail_sender):
    return lambda token: verify_sign_in(client, token, linkToken=mail_sender.get_last_link_token())


@pytest.fixture
def token_after_20_wrong_codes(client, submit_wrong_code):
    for _ in range(4):
        run_concurrently(submit_wrong_code, [start_sign_in(client)] * 5)
    return start_sign_in(client)


def test_the_code_gives_a_working_session(client, request_token, submit_code):
    session_token = submit_code(request_token).json()["sessionToken"]

    assert SessionClient(client, session_token).get_json("/profile")["email"] == EMAIL


def test_the_link_token_signs_in(request_token, submit_link):
    assert submit_link(request_token).json()["profile"]["email"] == EMAIL


def test_a_new_profile_has_a_generated_name(request_token, submit_code):
    profile = submit_code(request_token).json()["profile"]

    assert re.fullmatch(r"Learner \d{4}", profile["displayName"])


def test_a_new_profile_has_no_certification(request_token, submit_code):
    assert submit_code(request_token).json()["profile"]["certificationId"] is None


def test_a_new_profile_takes_the_locale_of_the_request(client, submit_code):
    response = submit_code(start_sign_in(client, locale="es"))

    assert response.json()["profile"]["locale"] == "es"


def test_a_returning_user_keeps_their_profile(client, learner, submit_code):
    expected_profile = learner.get_json("/profile")

    response = submit_code(start_sign_in(client, locale="es"))

    assert response.json()["profile"] == expected_profile


def test_a_wrong_code_is_refused(request_token, submit_wrong_code):
    assert get_error(submit_wrong_code(request_token)) == (400, "invalid_code")


def test_the_link_of_another_request_is_refused(client, request_token, submit_link):
    start_sign_in(client)

    assert get_error(submit_link(request_token)) == (400, "invalid_code")


def test_an_unknown_request_is_refused(request_token, submit_code):
    assert get_error(submit_code("unknown")) == (400, "sign_in_expired")


def test_a_request_expires_after_10_minutes(request_token, submit_code, clock):
    clock.advance(minutes=10)

    assert get_error(submit_code(request_token)) == (400, "sign_in_expired")


def test_only_one_of_simultaneous_uses_of_a_code_succeeds(request_token, submit_code):
    responses = run_concurrently(submit_code, [request_token] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


def test_the_code_still_works_after_4_wrong_ones(request_token, submit_code, submit_wrong_code):
    run_concurrently(submit_wrong_code, [request_token] * 4)

    assert submit_code(request_token).status_code == 200


def test_5_wrong_codes_exhaust_the_request(request_token, submit_code, submit_wrong_code):
    run_concurrently(submit_wrong_code, [request_token] * 5)

    assert get_error(submit_code(request_token)) == (400, "sign_in_expired")


def test_20_wrong_codes_block_codes_for_the_address(token_after_20_wrong_codes, submit_code):
    assert get_error(submit_code(token_after_20_wrong_codes)) == (429, "rate_limited")


def test_the_link_still_works_after_20_wrong_codes(token_after_20_wrong_codes, submit_link):
    assert submit_link(token_after_20_wrong_codes).status_code == 200


def test_correct_codes_do_not_count_as_wrong_ones(client, submit_code, clock):
    for _ in range(20):
        submit_code(start_sign_in(client))
        clock.advance(minutes=15)

    assert submit_code(start_sign_in(client)).status_code == 200


def test_opening_the_link_page_leaves_the_link_usable(
    client, request_token, mail_sender, submit_link
):
    client.get("/auth/link", params={"token": mail_sender.get_last_link_token()})

    assert submit_link(request_token).status_code == 200


@pytest.mark.parametrize("secret", [{}, {"code": "123456", "linkToken": "a"}, {"code": "12345"}])
def test_exactly_one_well_formed_secret_is_required(client, request_token, secret):
    assert get_error(verify_sign_in(client, request_token, **secret)) == (422, "validation_error")
