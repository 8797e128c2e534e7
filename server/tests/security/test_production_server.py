"""Runs `cumulo serve` as a process, with real SMTP delivery to a loopback server."""

import subprocess
from uuid import uuid4

import httpx2
import pytest
from websockets.sync.client import connect

from dev.production import CUMULO_COMMAND, build_environment, find_free_port
from dev.stand_ins import SIGN_IN_CODE
from tests.support.clients import EMAIL, SessionClient, get_error, start_sign_in, verify_sign_in
from tests.support.fakes import extract_code, extract_link_token
from tests.support.smtp import run_smtp_server

# The `client` fixture resets the database, which the process shares.
pytestmark = pytest.mark.usefixtures("client")


def read_log_until(process, text):
    log = ""
    for line in process.stdout:
        log += line
        if text in line:
            return log
    raise AssertionError(f"The server exited before logging {text!r}:\n{log}")


@pytest.fixture(scope="module")
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="module")
def port():
    return find_free_port()


@pytest.fixture(scope="module")
def process(database_url, inbox, port, tmp_path_factory):
    environment = {
        **build_environment(database_url),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(inbox.port),
        "SMTP_SECURITY": "none",
    }
    with subprocess.Popen(
        [*CUMULO_COMMAND, "serve", "--port", str(port)],
        env=environment,
        cwd=tmp_path_factory.mktemp("production"),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            read_log_until(process, "Uvicorn running")
            yield process
        finally:
            process.terminate()


@pytest.fixture
def http_client(process, port):
    with httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client:
        yield client


@pytest.fixture
def sign_in(http_client, inbox):
    def sign_in_by_mail(email=EMAIL):
        request_token = start_sign_in(http_client, email)
        code = extract_code(inbox.get_last_body("plain"))
        response = verify_sign_in(http_client, request_token, code=code)
        return SessionClient(http_client, response.json()["sessionToken"])

    return sign_in_by_mail


def test_a_user_signs_in_by_mail_and_uploads_an_attempt(learner):
    assert learner.upload_attempt()["progress"]["totalXp"] == 96


def test_the_development_code_does_not_work(http_client):
    request_token = start_sign_in(http_client, "premium@example.com")

    response = verify_sign_in(http_client, request_token, code=SIGN_IN_CODE)

    assert get_error(response) == (400, "invalid_code")


def test_there_are_no_demo_accounts(sign_in):
    learner = sign_in("premium@example.com")

    assert not learner.get_json("/entitlement")["isPremium"]
    assert learner.get_json("/ranking/weekly")["entries"] == []


@pytest.mark.parametrize(("method", "path"), [("POST", "/dev/accounts"), ("PUT", "/dev/clock")])
def test_the_development_routes_do_not_exist(http_client, method, path):
    assert http_client.request(method, path).status_code == 404


def test_a_fake_receipt_grants_nothing(learner):
    body = {"source": "apple", "receipt": "fake|1001|monthly|2999-01-01T00:00:00Z"}

    assert get_error(learner.post("/entitlement/verify", json=body)) == (503, "billing_unavailable")
    assert not learner.get_json("/entitlement")["isPremium"]


def test_without_a_model_an_explanation_is_unavailable(learner):
    assert get_error(learner.request_explanation()) == (503, "ai_unavailable")


def test_without_a_model_a_request_is_not_counted(learner):
    learner.request_explanation()

    assert learner.get_json("/ai/usage")["count"] == 0


def test_the_log_holds_no_token_code_or_address(process, port, http_client, inbox, learner):
    mail_text = inbox.get_last_body("plain")
    link_token = extract_link_token(mail_text)
    http_client.get("/auth/link", params={"token": link_token})
    http_client.post("/auth/email/start", json={"email": "refused@example.com"})
    learner.get("/profile")
    with connect(f"ws://127.0.0.1:{port}/ranking/live?token={link_token}", proxy=None) as websocket:
        websocket.send(f'{{"sessionToken": "{learner.session_token}"}}')
        websocket.recv()
    end_marker = f"/{uuid4()}"
    http_client.get(end_marker)

    log = read_log_until(process, end_marker)

    expected_texts = ["GET /auth/link", "WebSocket /ranking/live", "Mail delivery failed"]
    secrets = [link_token, extract_code(mail_text), learner.session_token, "@", "127.0.0.1"]
    assert [text for text in expected_texts + secrets if text in log] == expected_texts
