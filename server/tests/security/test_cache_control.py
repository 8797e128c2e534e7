import pytest
from fastapi.testclient import TestClient


@pytest.mark.parametrize(
    "path", ["/profile", "/questions?cert=clf-c02", "/unknown", "/auth/link", "/admin/sign-in"]
)
def test_a_response_must_not_be_stored(learner, path):
    assert learner.get(path).headers["Cache-Control"] == "no-store"


def test_an_internal_error_must_not_be_stored(app):
    app.add_api_route("/failure", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.headers["Cache-Control"]) == (500, "no-store")


def test_a_static_file_may_be_stored(client):
    assert "Cache-Control" not in client.get("/static/tokens.css").raise_for_status().headers
