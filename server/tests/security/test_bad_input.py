import pytest

from tests.support.clients import get_error

OVERSIZED_BODY = b" " * 1_000_001


def post_body(learner, body, path="/attempts"):
    return learner.post(path, content=body, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize("path", ["/attempts", "/auth/email/start"])
def test_a_body_over_1_mb_is_refused(learner, path):
    assert post_body(learner, OVERSIZED_BODY, path).status_code == 413


def test_a_body_over_1_mb_with_no_declared_length_is_refused(learner):
    assert post_body(learner, iter([OVERSIZED_BODY])).status_code == 413


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"{", id="truncated"),
        pytest.param(b"[]", id="list"),
        pytest.param(b'{"xpEarned": NaN}', id="NaN"),
        pytest.param(b'{"startedAt": 1e400}', id="infinite date"),
        pytest.param(b'{"certificationId": "\\ud800"}', id="lone surrogate"),
        pytest.param(b"[" * 400_000 + b"]" * 400_000, id="deep nesting"),
        pytest.param(b"9" * 100_000, id="huge number"),
        pytest.param(b'{"id": "\xff"}', id="invalid UTF-8"),
    ],
)
def test_an_invalid_body_is_a_validation_error(learner, body):
    assert get_error(post_body(learner, body)) == (422, "validation_error")


def test_a_lone_surrogate_in_a_token_is_a_validation_error(learner):
    body = b'{"requestToken": "\\ud800", "code": "123456"}'

    assert get_error(post_body(learner, body, "/auth/email/verify")) == (422, "validation_error")


def test_a_validation_error_does_not_echo_the_input(client):
    response = client.post("/auth/email/verify", json={"requestToken": "secret-token"})

    assert response.status_code == 422
    assert "secret-token" not in response.text


def test_an_unknown_path_gets_the_apis_error_format(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}
