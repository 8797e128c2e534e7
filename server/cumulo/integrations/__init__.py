from collections.abc import Callable
from dataclasses import dataclass

from cumulo.integrations.ai import ExplanationClient
from cumulo.integrations.clock import Clock
from cumulo.integrations.mail import MailSender
from cumulo.integrations.purchases import PurchaseVerifier
from cumulo.rate_limits import RateLimits


@dataclass(frozen=True, kw_only=True)
class Integrations:
    """What an entry hands to `create_app`. A feature whose integration is None answers 503."""

    clock: Clock
    mail_sender: MailSender
    generate_email_code: Callable[[], str]
    rate_limits: RateLimits
    explanation_client: ExplanationClient | None
    purchase_verifier: PurchaseVerifier | None
