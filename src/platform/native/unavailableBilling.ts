import { type Billing, BillingError } from '../billing';

async function rejectRequest(): Promise<never> {
  throw new BillingError('unavailable');
}

/** The Billing of a build that links no store library. */
export const unavailableBilling: Billing = {
  getProducts: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  getEntitlement: rejectRequest,
};
