from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from cumulo.app import create_app
from cumulo.integrations import Integrations
from cumulo.integrations.ai import create_explanation_client
from dev import stand_ins
from dev.routes import create_dev_router
from dev.settings import LOOPBACK_ORIGIN_PATTERN, DevSettings


def create_dev_app(settings: DevSettings) -> FastAPI:
    clock = stand_ins.AdjustableClock()
    integrations = Integrations(
        clock=clock,
        mail_sender=stand_ins.ConsoleMailSender(),
        generate_email_code=lambda: stand_ins.SIGN_IN_CODE,
        rate_limits=stand_ins.RELAXED_RATE_LIMITS,
        explanation_client=create_explanation_client(settings) or stand_ins.FakeExplanationClient(),
        purchase_verifier=stand_ins.FakePurchaseVerifier(),
    )
    app = create_app(settings, integrations)
    app.include_router(create_dev_router(clock))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
