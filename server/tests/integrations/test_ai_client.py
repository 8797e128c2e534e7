import asyncio
import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from cumulo.integrations.ai import ChatCompletionsClient, GenerationError, Prompt


def build_completion(content):
    return json.dumps({"choices": [{"message": {"role": "assistant", "content": content}}]})


class ModelHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.path, self.headers["Authorization"], body))
        self.send_response(self.server.status_code)
        self.send_header("Content-Type", self.server.content_type)
        self.end_headers()
        with suppress(ConnectionError):
            while self.server.is_endless:
                self.wfile.write(b" ")
            self.wfile.write(self.server.body.encode())


@pytest.fixture
def model_server():
    with ThreadingHTTPServer(("127.0.0.1", 0), ModelHandler) as server:
        server.requests = []
        server.status_code = 200
        server.content_type = "application/json"
        server.body = build_completion(" Buckets hold objects.\n")
        server.is_endless = False
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.is_endless = False
        server.shutdown()


def generate_text(model_server, **options):
    base_url = f"http://127.0.0.1:{model_server.server_port}/v1"
    client = ChatCompletionsClient(base_url, "test-key", "test-model", **options)
    return asyncio.run(client.generate_text(Prompt("Be brief.", "What is a bucket?")))


def test_the_models_text_is_returned_trimmed(model_server):
    assert generate_text(model_server) == "Buckets hold objects."


def test_the_request_follows_the_chat_completions_protocol(model_server):
    generate_text(model_server)

    messages = [
        {"role": "system", "content": "Be brief."},
        {"role": "user", "content": "What is a bucket?"},
    ]
    assert model_server.requests == [
        ("/v1/chat/completions", "Bearer test-key", {"model": "test-model", "messages": messages})
    ]


def test_a_response_that_keeps_arriving_ends_at_the_deadline(model_server):
    model_server.is_endless = True

    with pytest.raises(GenerationError, match="TimeoutError"):
        generate_text(model_server, deadline_seconds=0.3)


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_an_error_status_fails_without_a_retry(model_server, status_code):
    model_server.status_code = status_code

    with pytest.raises(GenerationError):
        generate_text(model_server)

    assert len(model_server.requests) == 1


@pytest.mark.parametrize("content", ["", " \n", None, "nul\0", "\ud800"], ids=ascii)
def test_empty_or_unstorable_text_is_a_failure(model_server, content):
    model_server.body = build_completion(content)

    with pytest.raises(GenerationError):
        generate_text(model_server)


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("application/json", '{"choices": []}'),
        ("application/json", '{"error": "overloaded"}'),
        ("application/json", '{"choices": ['),
        ("text/html", "<h1>Gateway</h1>"),
    ],
)
def test_a_response_that_is_no_completion_is_a_failure(model_server, content_type, body):
    model_server.content_type, model_server.body = content_type, body

    with pytest.raises(GenerationError):
        generate_text(model_server)
