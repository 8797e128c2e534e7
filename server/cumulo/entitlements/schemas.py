from pydantic import Field

from cumulo.enums import EntitlementSource, Store
from cumulo.schemas import WITHOUT_NUL, ApiModel, Timestamp


class Entitlement(ApiModel):
    """`expiresAt` is null only for an account that never had premium."""

    is_premium: bool
    product_id: str | None
    expires_at: Timestamp | None
    source: EntitlementSource | None


class PurchaseVerification(ApiModel):
    source: Store
    receipt: str = Field(min_length=1, max_length=200_000, pattern=WITHOUT_NUL)
