import pytest
from webauthn.helpers import bytes_to_base64url

from tests.support.authenticator import SoftwareAuthenticator, register_passkey
from tests.support.clients import EMAIL, SessionClient, get_error

REFUSED = (400, "invalid_passkey")


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator()


@pytest.fixture
def passkey(learner, authenticator):
    return register_passkey(learner, authenticator).raise_for_status().json()


@pytest.fixture
def challenge(client):
    return client.post("/auth/passkey/challenge").json()


@pytest.fixture
def submit_assertion(client, authenticator, challenge):
    return lambda: client.post(
        "/auth/passkey/verify", json=authenticator.create_assertion(challenge)
    )


def test_registration_asks_for_a_discoverable_verified_passkey(learner):
    selection = learner.post_json("/passkeys/challenge")["options"]["authenticatorSelection"]

    assert (selection["residentKey"], selection["userVerification"]) == ("required", "required")


def test_a_registered_passkey_is_listed(learner, passkey):
    assert learner.get_json("/passkeys") == [
        {"id": passkey["id"], "createdAt": "2027-01-06T12:00:00.000Z", "lastUsedAt": None}
    ]


def test_registration_excludes_the_existing_passkeys(learner, authenticator, passkey):
    excluded = learner.post_json("/passkeys/challenge")["options"]["excludeCredentials"]

    assert [item["id"] for item in excluded] == [bytes_to_base64url(authenticator.credential_id)]


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example.com"),
        ("verifies_user", False),
        pytest.param("credential_id", bytes(1024), id="oversized credential_id"),
    ],
)
def test_an_invalid_registration_is_refused(learner, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_error(register_passkey(learner, authenticator)) == REFUSED


@pytest.mark.parametrize("value", ["", "AA", "gA", "e30", 5, None])
@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
def test_a_malformed_credential_is_refused(learner, authenticator, field, value):
    verification = authenticator.create_credential(learner.post_json("/passkeys/challenge"))
    verification["credential"]["response"][field] = value

    assert get_error(learner.post("/passkeys", json=verification)) == REFUSED


def test_a_credential_cannot_be_registered_to_a_second_account(
    other_learner, authenticator, passkey
):
    assert get_error(register_passkey(other_learner, authenticator)) == REFUSED


def test_a_registration_challenge_works_only_for_its_account(learner, other_learner, authenticator):
    verification = authenticator.create_credential(learner.post_json("/passkeys/challenge"))

    assert get_error(other_learner.post("/passkeys", json=verification)) == REFUSED


def test_a_passkey_signs_its_owner_in(client, passkey, submit_assertion):
    session_token = submit_assertion().json()["sessionToken"]

    assert SessionClient(client, session_token).get_json("/profile")["email"] == EMAIL


def test_signing_in_records_the_time_of_use(learner, passkey, submit_assertion, clock):
    clock.advance(minutes=1)

    submit_assertion()

    assert learner.get_json("/passkeys")[0]["lastUsedAt"] == "2027-01-06T12:01:00.000Z"


def test_the_android_app_origin_is_accepted(authenticator, passkey, submit_assertion):
    authenticator.origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"

    assert submit_assertion().status_code == 200


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example.com"),
        ("origin", "android:apk-key-hash:AAAA"),
        ("verifies_user", False),
        ("user_handle", "AAAA"),
        ("private_key", SoftwareAuthenticator().private_key),
    ],
)
def test_an_invalid_assertion_is_refused(
    authenticator, passkey, submit_assertion, attribute, value
):
    setattr(authenticator, attribute, value)

    assert get_error(submit_assertion()) == REFUSED


def test_a_replayed_challenge_is_refused(passkey, submit_assertion):
    submit_assertion().raise_for_status()

    assert get_error(submit_assertion()) == REFUSED


def test_an_assertion_for_another_challenge_is_refused(
    client, passkey, challenge, submit_assertion
):
    challenge["challengeId"] = client.post("/auth/passkey/challenge").json()["challengeId"]

    assert get_error(submit_assertion()) == REFUSED


def test_a_failed_verification_uses_up_the_challenge(authenticator, passkey, submit_assertion):
    authenticator.verifies_user = False
    submit_assertion()
    authenticator.verifies_user = True

    assert get_error(submit_assertion()) == REFUSED


def test_a_challenge_expires_after_5_minutes(passkey, submit_assertion, clock):
    clock.advance(minutes=5)

    assert get_error(submit_assertion()) == REFUSED


def test_a_removed_passkey_no_longer_signs_in(learner, passkey, submit_assertion):
    learner.delete(f"/passkeys/{passkey['id']}").raise_for_status()

    assert get_error(submit_assertion()) == REFUSED
