"""Verification of an e-mail address, by a code or a link sent to it."""

import logging
from datetime import timedelta
from hmac import compare_digest

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.auth.mails import build_code_mail
from cumulo.auth.schemas import EmailStartRequest, EmailVerifyRequest
from cumulo.enums import CodePurpose
from cumulo.errors import InvalidCodeError, MailFailedError, SignInExpiredError
from cumulo.integrations import Integrations
from cumulo.integrations.mail import MailDeliveryError
from cumulo.models import SignInRequestRow
from cumulo.rate_limits import consume_rate_limit, refund_rate_limit
from cumulo.settings import Settings
from cumulo.tokens import generate_token, hash_secret

REQUEST_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5

logger = logging.getLogger(__name__)


def hash_code(request_token: str, code: str) -> bytes:
    # A six-digit code alone could be recovered from its hash. The request token is never stored.
    return hash_secret(f"{request_token}:{code}")


async def send_code(
    db: AsyncSession,
    settings: Settings,
    integrations: Integrations,
    start: EmailStartRequest,
    purpose: CodePurpose,
) -> str:
    """Send a code to `start.email`, whether or not it has an account. Return the request token."""
    now = integrations.clock.now()
    email_limit = integrations.rate_limits.emails
    await consume_rate_limit(db, email_limit, start.email, now)

    request_token = generate_token()
    link_token = generate_token()
    code = integrations.generate_email_code()
    db.add(
        SignInRequestRow(
            request_token_hash=hash_secret(request_token),
            purpose=purpose,
            email=start.email,
            locale=start.locale,
            code_hash=hash_code(request_token, code),
            link_token_hash=hash_secret(link_token),
            expires_at=now + REQUEST_LIFETIME,
        )
    )
    # Committing releases the connection for the duration of the SMTP call.
    await db.commit()

    mail = build_code_mail(settings, start, purpose, code, link_token)
    try:
        await integrations.mail_sender.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("Mail delivery failed: %s", error)
        await refund_rate_limit(db, email_limit, start.email)
        await db.commit()
        raise MailFailedError("The e-mail could not be sent.") from None
    return request_token


async def verify_code(
    db: AsyncSession,
    integrations: Integrations,
    verification: EmailVerifyRequest,
    purpose: CodePurpose,
) -> SignInRequestRow:
    """Consume and return the request of `verification.request_token`, if the secret matches."""
    now = integrations.clock.now()
    request = await db.scalar(
        select(SignInRequestRow)
        .where(
            SignInRequestRow.request_token_hash == hash_secret(verification.request_token),
            SignInRequestRow.purpose == purpose,
            SignInRequestRow.expires_at > now,
            SignInRequestRow.failure_count < MAX_FAILURE_COUNT,
        )
        .with_for_update()
    )
    if request is None:
        raise SignInExpiredError("requestToken: unknown, used, expired or out of attempts")

    # A link token cannot be guessed, so it is exempt from the address's limit. Someone who uses
    # up that limit therefore cannot lock the owner out.
    wrong_code_limit = integrations.rate_limits.wrong_codes
    if verification.code is None:
        is_valid = compare_digest(
            request.link_token_hash, hash_secret(verification.link_token or "")
        )
    else:
        await consume_rate_limit(db, wrong_code_limit, request.email, now)
        is_valid = compare_digest(
            request.code_hash, hash_code(verification.request_token, verification.code)
        )
        if is_valid:
            await refund_rate_limit(db, wrong_code_limit, request.email)

    if not is_valid:
        request.failure_count += 1
        # The error below would otherwise roll both counts back.
        await db.commit()
        field = "linkToken" if verification.code is None else "code"
        raise InvalidCodeError(f"{field}: does not match this request")

    await db.delete(request)
    return request
