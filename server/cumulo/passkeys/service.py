from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import options_to_json_dict, structs

from cumulo.errors import InvalidPasskeyError, NotFoundError
from cumulo.models import PasskeyChallengeRow, PasskeyRow, UserRow
from cumulo.passkeys import credentials
from cumulo.passkeys.schemas import PasskeyChallenge, PasskeyVerification
from cumulo.settings import Settings

CHALLENGE_LIFETIME = timedelta(minutes=5)
PROMPT_TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


async def create_registration_challenge(
    db: AsyncSession, settings: Settings, user: UserRow, now: datetime
) -> PasskeyChallenge:
    options = webauthn.generate_registration_options(
        rp_id=settings.passkey_rp_id,
        rp_name="Cumulo",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        timeout=PROMPT_TIMEOUT_MS,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in await list_passkeys(db, user.id)
        ],
    )
    return await store_challenge(db, options, user.id, now)


async def create_sign_in_challenge(
    db: AsyncSession, settings: Settings, now: datetime
) -> PasskeyChallenge:
    options = webauthn.generate_authentication_options(
        rp_id=settings.passkey_rp_id,
        timeout=PROMPT_TIMEOUT_MS,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return await store_challenge(db, options, None, now)


async def store_challenge(
    db: AsyncSession,
    options: structs.PublicKeyCredentialCreationOptions | structs.PublicKeyCredentialRequestOptions,
    user_id: UUID | None,
    now: datetime,
) -> PasskeyChallenge:
    row = PasskeyChallengeRow(
        user_id=user_id, challenge=options.challenge, expires_at=now + CHALLENGE_LIFETIME
    )
    db.add(row)
    await db.flush()
    return PasskeyChallenge(challenge_id=row.id, options=options_to_json_dict(options))


async def consume_challenge(
    db: AsyncSession, challenge_id: UUID, user_id: UUID | None, now: datetime
) -> bytes:
    challenge = await db.scalar(
        delete(PasskeyChallengeRow)
        .where(
            PasskeyChallengeRow.id == challenge_id,
            PasskeyChallengeRow.user_id == user_id,
            PasskeyChallengeRow.expires_at > now,
        )
        .returning(PasskeyChallengeRow.challenge)
    )
    if challenge is None:
        raise InvalidPasskeyError("challengeId: unknown, used or expired")
    # A challenge is single-use even if the verification then fails.
    await db.commit()
    return challenge


async def register_passkey(
    db: AsyncSession,
    settings: Settings,
    user: UserRow,
    verification: PasskeyVerification,
    now: datetime,
) -> PasskeyRow:
    challenge = await consume_challenge(db, verification.challenge_id, user.id, now)
    registration = credentials.verify_registration(settings, verification.credential, challenge)
    passkey = await db.scalar(
        insert(PasskeyRow)
        .values(
            user_id=user.id,
            credential_id=registration.credential_id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(PasskeyRow)
    )
    if passkey is None:
        raise InvalidPasskeyError("credential: already registered")
    return passkey


async def authenticate_passkey(
    db: AsyncSession, settings: Settings, verification: PasskeyVerification, now: datetime
) -> UserRow:
    challenge = await consume_challenge(db, verification.challenge_id, None, now)
    assertion = credentials.parse_assertion(verification.credential)
    passkey = await db.scalar(
        select(PasskeyRow).where(PasskeyRow.credential_id == assertion.raw_id).with_for_update()
    )
    if passkey is None:
        raise InvalidPasskeyError("credential: not registered")
    passkey.sign_count = credentials.verify_assertion(settings, assertion, challenge, passkey)
    passkey.last_used_at = now
    return await db.get_one(UserRow, passkey.user_id)


async def list_passkeys(db: AsyncSession, user_id: UUID) -> Sequence[PasskeyRow]:
    passkeys = await db.scalars(
        select(PasskeyRow).where(PasskeyRow.user_id == user_id).order_by(PasskeyRow.created_at)
    )
    return passkeys.all()


async def delete_passkey(db: AsyncSession, user_id: UUID, passkey_id: UUID) -> None:
    deleted_id = await db.scalar(
        delete(PasskeyRow)
        .where(PasskeyRow.id == passkey_id, PasskeyRow.user_id == user_id)
        .returning(PasskeyRow.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"id: passkey {passkey_id} does not exist")
