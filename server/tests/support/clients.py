from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod

from tests.support.attempts import build_attempt
from tests.support.questions import FREE_ID

EMAIL = "learner@example.com"
OTHER_EMAIL = "other@example.com"


class SessionClient:
    """Calls the API with one session's token."""

    def __init__(self, client, session_token):
        self.client = client
        self.session_token = session_token
        self.headers = {"Authorization": f"Bearer {session_token}"}

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_json(self, path, **params):
        return self.get(path, params=params).raise_for_status().json()

    def post_json(self, path, body=None):
        return self.post(path, json=body).raise_for_status().json()

    def upload_attempt(self, *args, **kwargs):
        return self.post_json("/attempts", build_attempt(*args, **kwargs))

    def request_explanation(self, question_id=FREE_ID, **fields):
        return self.post("/ai/explain", json={"questionId": question_id, **fields})


def start_sign_in(client, email=EMAIL, **fields):
    response = client.post("/auth/email/start", json={"email": email, **fields})
    return response.raise_for_status().json()["requestToken"]


def verify_sign_in(client, request_token, **secret):
    return client.post("/auth/email/verify", json={"requestToken": request_token, **secret})


def get_error(response):
    return response.status_code, response.json().get("code")


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
