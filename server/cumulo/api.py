"""The JSON API's routes, which are all that the OpenAPI document depends on."""

import json
from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from cumulo import health
from cumulo.attempts import router as attempts
from cumulo.auth import router as auth
from cumulo.entitlements import router as entitlements
from cumulo.explanations import router as explanations
from cumulo.passkeys import router as passkeys
from cumulo.profiles import router as profiles
from cumulo.progress import router as progress
from cumulo.questions import router as questions
from cumulo.ranking import router as ranking

MAX_BODY_BYTES = 1_000_000


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Cumulo API",
        version=version("cumulo"),
        openapi_url=None,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        lifespan=lifespan,
    )
    for router in (
        auth.router,
        passkeys.sign_in_router,
        passkeys.router,
        profiles.router,
        questions.router,
        attempts.router,
        progress.router,
        ranking.router,
        entitlements.router,
        explanations.router,
        health.router,
    ):
        api.include_router(router)
    return api


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"
