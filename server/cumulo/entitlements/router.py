from fastapi import APIRouter

from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser
from cumulo.dependencies import AppIntegrations, Database, Now
from cumulo.entitlements import service
from cumulo.entitlements.schemas import Entitlement, PurchaseVerification
from cumulo.errors import (
    BillingUnavailableError,
    InvalidReceiptError,
    RateLimitedError,
    document_errors,
)

router = APIRouter(prefix="/entitlement", tags=["entitlement"], responses=SESSION_ERRORS)


@router.get("")
async def get_entitlement(user: CurrentUser, db: Database, now: Now) -> Entitlement:
    return await service.get_entitlement(db, user.id, now)


@router.post(
    "/verify",
    responses=document_errors(InvalidReceiptError, RateLimitedError, BillingUnavailableError),
)
async def verify_purchase(
    body: PurchaseVerification, user: CurrentUser, db: Database, integrations: AppIntegrations
) -> Entitlement:
    return await service.verify_purchase(db, integrations, user.id, body)
