import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/email/start",
    "POST /auth/email/verify",
    "POST /auth/passkey/challenge",
    "POST /auth/passkey/verify",
    "GET /auth/link",
    "GET /terms",
    "GET /privacy",
    "GET /account/delete",
    "POST /account/delete",
    "POST /account/delete/confirm",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
}


def requires_session(client, method, path_template):
    path = re.sub(r"\{.+?\}", str(uuid4()), path_template)
    return client.request(method, path, follow_redirects=False).status_code == 401


def test_every_route_requires_a_session_unless_listed_as_public(app, client):
    open_routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
        if not requires_session(client, method, route.path)
    }

    assert open_routes == PUBLIC_ROUTES


def test_only_the_mounts_and_the_ranking_socket_are_outside_the_walk(app):
    """The back office has its own walk, in tests/admin/test_access.py."""
    names = {route.name for route in iter_route_contexts(app.routes) if not route.methods}

    assert names == {"admin", "static", "stream_ranking"}
