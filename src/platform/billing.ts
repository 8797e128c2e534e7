export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  price: number;
  /** ISO 4217 code. */
  currency: string;
  /** The price as the store displays it. */
  formattedPrice: string;
}

export interface Purchase {
  source: 'apple' | 'google';
  productId: string;
  /** Proof of purchase that only the server can verify. */
  receipt: string;
  expiresAt: string;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request ended with code=${code}`);
  }
}

/** The app store's subscriptions. Every method rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Purchase>;
  /** Queries the store account for a subscription, and can prompt for the store's sign-in. */
  restore(): Promise<Purchase | null>;
  /** Returns the subscription that the store holds on this device, without a prompt. */
  getEntitlement(): Promise<Purchase | null>;
}
