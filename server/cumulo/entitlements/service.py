from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.entitlements.schemas import Entitlement, PurchaseVerification
from cumulo.enums import EntitlementSource
from cumulo.errors import BillingUnavailableError, InvalidReceiptError
from cumulo.integrations import Integrations
from cumulo.integrations.purchases import VerifiedPurchase
from cumulo.models import EntitlementRow
from cumulo.rate_limits import consume_rate_limit

SELECT_LATEST_ENTITLEMENT = (
    select(EntitlementRow)
    .where(EntitlementRow.user_id == bindparam("user_id"))
    .order_by(EntitlementRow.expires_at.desc())
    .limit(1)
)


async def get_entitlement(db: AsyncSession, user_id: UUID, now: datetime) -> Entitlement:
    row = await db.scalar(SELECT_LATEST_ENTITLEMENT, {"user_id": user_id})
    if row is None:
        return Entitlement(is_premium=False, product_id=None, expires_at=None, source=None)
    return Entitlement(
        is_premium=row.expires_at > now,
        product_id=row.product_id,
        expires_at=row.expires_at,
        source=row.source,
    )


async def verify_purchase(
    db: AsyncSession, integrations: Integrations, user_id: UUID, verification: PurchaseVerification
) -> Entitlement:
    verifier = integrations.purchase_verifier
    if verifier is None:
        raise BillingUnavailableError("This server has no purchase verifier.")
    now = integrations.clock.now()
    await consume_rate_limit(db, integrations.rate_limits.purchase_verifications, user_id, now)
    # Committing releases the connection for the duration of the call to the store.
    await db.commit()

    purchase = await verifier.verify_receipt(verification.source, verification.receipt)
    if purchase is None:
        raise InvalidReceiptError("receipt: refused by the store")
    await assign_purchase(db, user_id, EntitlementSource(verification.source), purchase, now)
    return await get_entitlement(db, user_id, now)


async def assign_purchase(
    db: AsyncSession,
    user_id: UUID,
    source: EntitlementSource,
    purchase: VerifiedPurchase,
    now: datetime,
) -> None:
    """Give `purchase` to `user_id`, and end it for the account that held it before."""
    # A new purchase has no row to lock, and two accounts can present it at the same time.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(purchase.transaction_id))))
    await end_entitlements(
        db,
        now,
        EntitlementRow.source == source,
        EntitlementRow.transaction_id == purchase.transaction_id,
        EntitlementRow.user_id != user_id,
    )
    values = {
        "product_id": purchase.product_id,
        "expires_at": purchase.expires_at,
        "updated_at": now,
    }
    await db.execute(
        insert(EntitlementRow)
        .values(user_id=user_id, source=source, transaction_id=purchase.transaction_id, **values)
        .on_conflict_do_update(
            index_elements=[EntitlementRow.source, EntitlementRow.transaction_id],
            set_=values,
            # A device can still hold the receipt of an earlier period.
            where=EntitlementRow.expires_at <= purchase.expires_at,
        )
    )


async def grant_premium(
    db: AsyncSession, user_id: UUID, expires_at: datetime, now: datetime
) -> None:
    """Set the end of the user's manual grant. A store subscription is not affected."""
    identity = {"user_id": user_id, "source": EntitlementSource.MANUAL}
    grant = await db.scalar(select(EntitlementRow).filter_by(**identity))
    if grant is None:
        grant = EntitlementRow(**identity)
        db.add(grant)
    grant.expires_at = expires_at
    grant.updated_at = now


async def revoke_premium(db: AsyncSession, user_id: UUID, now: datetime) -> None:
    await end_entitlements(db, now, EntitlementRow.user_id == user_id)


async def end_entitlements(db: AsyncSession, now: datetime, *criteria: ColumnElement[bool]) -> None:
    # The rows stay: attempts that began during premium must still upload.
    await db.execute(
        update(EntitlementRow)
        .where(*criteria)
        .values(
            expires_at=func.least(EntitlementRow.expires_at, now),
            transaction_id=None,
            updated_at=now,
        )
    )
