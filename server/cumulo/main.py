"""The production entry, which `cumulo serve` runs in each worker."""

import gc

from fastapi import FastAPI

from cumulo.app import create_app
from cumulo.integrations import Integrations
from cumulo.integrations.ai import create_explanation_client
from cumulo.integrations.clock import SystemClock
from cumulo.integrations.mail import SmtpMailSender
from cumulo.logs import configure_logging
from cumulo.rate_limits import RateLimits
from cumulo.settings import ProductionSettings, load_settings
from cumulo.tokens import generate_email_code


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_logging()
    integrations = Integrations(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        generate_email_code=generate_email_code,
        rate_limits=RateLimits(),
        explanation_client=create_explanation_client(settings),
        # There is no store adapter, so receipts get 503 and premium is granted from the CLI.
        purchase_verifier=None,
    )
    app = create_app(settings, integrations)
    # Otherwise every full collection scans the objects of all imported modules again.
    gc.freeze()
    return app
