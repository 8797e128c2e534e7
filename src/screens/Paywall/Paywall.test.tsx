import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../test/clock';
import { MONTHLY_PRODUCT_ID, SERVER_URL } from '../../../test/fakeDevice/FakeDevice';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { renderScenario } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userActions';
import { BillingError } from '../../platform/billing';

const BUY_YEARLY = 'Buy yearly for $59.99';

function openFromAd() {
  return pressButton(/^Take the full-length exam/);
}

async function renderPaywall() {
  const scenario = await renderScenario();
  await openFromAd();
  return scenario;
}

describe('Paywall', () => {
  it("shows the store's prices and the yearly saving", async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: /Monthly.*\$9\.99/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Yearly.*Save 50%.*\$59\.99/ })).toBeChecked();
  });

  it('links to the terms', async () => {
    const { device } = await renderPaywall();

    await pressControl('link', 'Terms');

    expect(device.links.openedUrls).toEqual([`${SERVER_URL}/terms`]);
  });

  it('shows a skeleton while the prices load', async () => {
    const { device } = await renderScenario();
    jest.spyOn(device.billing, 'getProducts').mockReturnValue(new Promise(() => {}));

    await openFromAd();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from failed prices with Retry', async () => {
    const { device } = await renderScenario();
    jest.spyOn(device.billing, 'getProducts').mockRejectedValueOnce(new BillingError('failed'));
    await openFromAd();
    expect(screen.getByText("We couldn't load the prices")).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeOnTheScreen();
  });

  it('says when billing is unavailable', async () => {
    const { device } = await renderScenario();
    device.billingOutcome = 'unavailable';

    await openFromAd();

    expect(screen.getByText("Purchases aren't available")).toBeOnTheScreen();
  });

  it('treats a store without products as unavailable', async () => {
    const { device } = await renderScenario();
    jest.spyOn(device.billing, 'getProducts').mockResolvedValue([]);

    await openFromAd();

    expect(screen.getByText("Purchases aren't available")).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  it('buys the selected plan', async () => {
    const { user } = await renderPaywall();
    await pressControl('radio', /Monthly/);

    await pressButton('Buy monthly for $9.99');

    expect(user.getEntitlement()).toMatchObject({ isPremium: true, productId: MONTHLY_PRODUCT_ID });
  });

  it('returns to Home without its ad', async () => {
    await renderPaywall();

    await pressButton(BUY_YEARLY);

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });

  it('returns to Setup, with the 65-question length selected', async () => {
    await renderScenario();
    await pressButton(/^Start simulation/);
    await pressControl('radio', '65 questions, Premium');
    await pressButton(BUY_YEARLY);

    await pressButton('Start');

    expect(screen.getByText('Question 1 of 65')).toBeOnTheScreen();
  });

  it('is busy while the server verifies the purchase', async () => {
    const { server } = await renderPaywall();
    server.setMode({ type: 'delay', delayMs: SECOND_MS });

    await pressButton(BUY_YEARLY);

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeBusy();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The store couldn't complete that/],
    ['unavailable', /^The store isn't available/],
  ] as const)('stays with a message when the store reports %s', async (outcome, message) => {
    const { device } = await renderPaywall();
    device.billingOutcome = outcome;

    await pressButton(BUY_YEARLY);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each<[ServerMode, RegExp]>([
    [{ type: 'error', status: 400, code: 'invalid_receipt' }, /^We couldn't verify that purchase/],
    [{ type: 'error', status: 503 }, /^We couldn't confirm your purchase yet/],
    [{ type: 'offline' }, /^We couldn't confirm your purchase yet/],
  ])('stays with a message when verification ends in %j', async (mode, message) => {
    const { server } = await renderPaywall();
    server.setMode(mode);

    await pressButton(BUY_YEARLY);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it("activates the store account's subscription", async () => {
    const { device } = await renderPaywall();
    await device.billing.purchase(MONTHLY_PRODUCT_ID);

    await pressButton('Restore');

    expect(screen.getByText('Welcome to Cumulo Premium.')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText('We found no active subscription to restore.')).toBeOnTheScreen();
  });
});
