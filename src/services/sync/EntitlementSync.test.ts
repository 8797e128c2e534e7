import { CLOUD_PRACTITIONER } from '../../../test/certifications';
import { advanceTime, flushPromises, getTimestamp, SECOND_MS, setTime } from '../../../test/clock';
import { MONTHLY_PRODUCT_ID } from '../../../test/fakeDevice/FakeDevice';
import { launchAccount, launchDownloadScenario, launchScenario } from '../../../test/launchAccount';
import { createScenario, PREMIUM_DURATION_MS } from '../../../test/scenario';
import { isPremiumAt } from '../../domain/premium';

describe('a purchase', () => {
  it('makes the full bank available at once', async () => {
    const { account, device } = await launchScenario();

    await account.redeemPurchase(await device.billing.purchase(MONTHLY_PRODUCT_ID));

    expect(await account.bankSync.loadDrawableQuestions()).toHaveLength(
      CLOUD_PRACTITIONER.questionCount,
    );
  });

  it('grants nothing until the server has verified it', async () => {
    const { device, server } = createScenario();
    await device.billing.purchase(MONTHLY_PRODUCT_ID);
    server.setMode({ type: 'error', status: 503 }, 'POST /entitlement/verify');

    const account = await launchAccount(device);

    expect(isPremiumAt(account.store.state.entitlement, new Date())).toBe(false);
  });

  it('is not undone by an older response that arrives later', async () => {
    const { account, device, server } = await launchScenario();
    server.setMode({ type: 'delay', delayMs: SECOND_MS }, 'GET /entitlement');
    device.enterForeground();
    await flushPromises();
    await account.redeemPurchase(await device.billing.purchase(MONTHLY_PRODUCT_ID));
    device.network.setOnline(false);

    await advanceTime(SECOND_MS);

    expect(isPremiumAt(account.store.state.entitlement, new Date())).toBe(true);
  });

  it('is verified only once', async () => {
    const { account, device, server } = await launchScenario();
    await account.redeemPurchase(await device.billing.purchase(MONTHLY_PRODUCT_ID));

    await launchAccount(device);

    expect(server.countRequests('POST /entitlement/verify')).toBe(1);
  });
});

describe('a purchase whose verification was interrupted', () => {
  async function interruptPurchase() {
    const scenario = await launchScenario();
    const purchase = await scenario.device.billing.purchase(MONTHLY_PRODUCT_ID);
    scenario.server.setMode({ type: 'offline' });
    await expect(scenario.account.redeemPurchase(purchase)).rejects.toThrow('received no response');
    scenario.server.resetModes();
    return scenario;
  }

  it('takes effect at the next launch', async () => {
    const { device } = await interruptPurchase();

    const account = await launchAccount(device);

    expect(isPremiumAt(account.store.state.entitlement, new Date())).toBe(true);
  });

  it('takes effect at the next foreground', async () => {
    const { account, device } = await interruptPurchase();

    device.enterForeground();
    await flushPromises();

    expect(isPremiumAt(account.store.state.entitlement, new Date())).toBe(true);
  });
});

describe('a renewal that only the store knows', () => {
  async function renewInStore() {
    const { device } = await launchDownloadScenario();
    setTime(getTimestamp(PREMIUM_DURATION_MS));
    return { device, renewal: await device.billing.purchase(MONTHLY_PRODUCT_ID) };
  }

  it('extends premium at the next launch', async () => {
    const { device, renewal } = await renewInStore();

    const account = await launchAccount(device);

    expect(account.store.state.entitlement?.expiresAt).toBe(renewal.expiresAt);
  });

  it('keeps the offline download', async () => {
    const { device } = await renewInStore();
    const bankKeys = device.storage.listKeys('/bank/');

    await launchAccount(device);

    expect(device.storage.listKeys('/bank/')).toEqual(bankKeys);
  });
});

describe("the server's entitlement", () => {
  it('ends premium that an operator revoked', async () => {
    const { account, user } = await launchScenario({ isPremium: true });
    user.grantPremium(getTimestamp());

    await account.syncAccount();

    expect(isPremiumAt(account.store.state.entitlement, new Date())).toBe(false);
  });

  it('applies when billing is unavailable', async () => {
    const { device } = createScenario({ isPremium: true });
    device.billingOutcome = 'unavailable';

    const account = await launchAccount(device);

    expect(account.store.state).toMatchObject({
      syncState: 'succeeded',
      entitlement: { isPremium: true },
    });
  });
});
