import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import uuid from 'react-native-uuid';

import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Product,
  type Purchase,
} from '../src/platform/billing';
import type { Clock } from '../src/platform/clock';
import type { KeyValueStorage } from '../src/platform/storage';

export type FakeBillingOutcome = 'success' | BillingErrorCode;
export type FakePricesOutcome = 'success' | 'pending' | 'failed';

interface FakeBillingOptions {
  storage: KeyValueStorage;
  clock: Clock;
  /** Decides how `purchase` and `restore` end. 'unavailable' fails the other methods too. */
  getOutcome?(): FakeBillingOutcome;
  /** Decides how `getProducts` ends. */
  pricesOutcome?: FakePricesOutcome;
}

const PURCHASE_KEY = 'dev/purchase';

const PERIOD_MONTHS: Record<Product['period'], number> = { monthly: 1, yearly: 12 };

const PRODUCTS: Product[] = [
  {
    id: 'cumulo.premium.monthly',
    period: 'monthly',
    price: 9.99,
    currency: 'USD',
    formattedPrice: '$9.99',
  },
  {
    id: 'cumulo.premium.yearly',
    period: 'yearly',
    price: 59.99,
    currency: 'USD',
    formattedPrice: '$59.99',
  },
];

/** The receipt has the format that the dev server's purchase verifier accepts. */
function createPurchase(product: Product, purchasedAt: Date): Purchase {
  const monthCount = PERIOD_MONTHS[product.period];
  const expiresAt = addMonths(purchasedAt, monthCount, { in: utc }).toISOString();
  const receipt = ['fake', uuid.v4(), product.id, expiresAt].join('|');
  return { source: 'apple', productId: product.id, receipt, expiresAt };
}

export function createFakeBilling({
  storage,
  clock,
  getOutcome = () => 'success',
  pricesOutcome = 'success',
}: FakeBillingOptions): Billing {
  function assertAvailable(): void {
    if (getOutcome() === 'unavailable') {
      throw new BillingError('unavailable');
    }
  }

  function assertSuccess(): void {
    const outcome = getOutcome();
    if (outcome !== 'success') {
      throw new BillingError(outcome);
    }
  }

  async function loadActivePurchase(): Promise<Purchase | null> {
    const { [PURCHASE_KEY]: json } = await storage.getMany([PURCHASE_KEY]);
    if (!json) {
      return null;
    }
    const purchase: Purchase = JSON.parse(json);
    return new Date(purchase.expiresAt) > clock.now() ? purchase : null;
  }

  return {
    async getProducts() {
      assertAvailable();
      if (pricesOutcome === 'failed') {
        throw new BillingError('failed');
      }
      return pricesOutcome === 'pending' ? new Promise<never>(() => {}) : PRODUCTS;
    },
    async purchase(productId) {
      assertSuccess();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) {
        throw new BillingError('failed');
      }
      const purchase = createPurchase(product, clock.now());
      await storage.setMany({ [PURCHASE_KEY]: JSON.stringify(purchase) });
      return purchase;
    },
    async restore() {
      assertSuccess();
      return loadActivePurchase();
    },
    async getEntitlement() {
      assertAvailable();
      return loadActivePurchase();
    },
  };
}
