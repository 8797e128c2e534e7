"""Verification of the WebAuthn credentials that authenticators return."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import webauthn
from webauthn.helpers import (
    parse_authentication_credential_json,
    parse_client_data_json,
    parse_registration_credential_json,
)
from webauthn.helpers.structs import AuthenticationCredential
from webauthn.registration.verify_registration_response import VerifiedRegistration

from cumulo.errors import InvalidPasskeyError
from cumulo.models import PasskeyRow
from cumulo.settings import Settings

# The WebAuthn specification's limit, which py_webauthn does not enforce.
MAX_CREDENTIAL_ID_BYTES = 1023


@contextmanager
def convert_webauthn_errors() -> Iterator[None]:
    # For malformed input py_webauthn also raises built-in errors, such as KeyError and TypeError.
    try:
        yield
    except Exception as error:
        raise InvalidPasskeyError("credential: malformed, or failed verification") from error


def get_allowed_origin(settings: Settings, client_data_json: bytes) -> str:
    with convert_webauthn_errors():
        origin = str(parse_client_data_json(client_data_json).origin)
    if not settings.is_passkey_origin(origin):
        raise InvalidPasskeyError("credential: the origin is not one of this server's apps")
    return origin


def verify_registration(
    settings: Settings, credential_json: dict[str, Any], challenge: bytes
) -> VerifiedRegistration:
    with convert_webauthn_errors():
        credential = parse_registration_credential_json(credential_json)
    origin = get_allowed_origin(settings, credential.response.client_data_json)
    with convert_webauthn_errors():
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.passkey_rp_id,
            expected_origin=origin,
            require_user_verification=True,
        )
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidPasskeyError(f"credential: the id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    return registration


def parse_assertion(credential_json: dict[str, Any]) -> AuthenticationCredential:
    with convert_webauthn_errors():
        return parse_authentication_credential_json(credential_json)


def verify_assertion(
    settings: Settings, assertion: AuthenticationCredential, challenge: bytes, passkey: PasskeyRow
) -> int:
    """Return the authenticator's new signature count."""
    if assertion.response.user_handle and assertion.response.user_handle != passkey.user_id.bytes:
        raise InvalidPasskeyError("credential: userHandle is not the owner of this passkey")
    origin = get_allowed_origin(settings, assertion.response.client_data_json)
    with convert_webauthn_errors():
        authentication = webauthn.verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge,
            expected_rp_id=settings.passkey_rp_id,
            expected_origin=origin,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    return authentication.new_sign_count
