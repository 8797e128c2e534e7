from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from cumulo.enums import Store


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of the subscription. It must stay the same across renewals.
    transaction_id: str
    product_id: str
    expires_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, store: Store, receipt: str) -> VerifiedPurchase | None:
        """Return None if `store` refuses `receipt`.

        Raise BillingUnavailableError if `store` cannot be reached.
        """
