import { createScrolledScene, type Scene, type SceneContext, type Scenes } from './scene';

const VERIFY_PATH = '/entitlement/verify';

async function openPaywall({ app, setup, t }: SceneContext, outcome = 'success'): Promise<void> {
  await setup.openHome({}, `/?billing=${outcome}`);
  await app.tapRow(t('ads.home'));
}

async function buyMonthlyPlan(context: SceneContext, outcome?: string): Promise<void> {
  const { app, t } = context;
  await openPaywall(context, outcome);
  await app.tapRow(t('paywall.monthly.name'), 'radio');
  await app.tapButton(t('paywall.monthly.buy', { price: '$9.99' }));
}

const showPaywall: Scene = async context => {
  const { app, t } = context;
  await openPaywall(context);
  await app.getByRole('radiogroup').waitFor();
  return app.getByRole('heading', t('paywall.headline'));
};

export const paywallScenes: Scenes = {
  paywall: showPaywall,
  'paywall-end': createScrolledScene(showPaywall),
  'paywall-prices-loading': async ({ app, setup, t }) => {
    await setup.openHome({}, '/?prices=pending');
    await app.tapRow(t('ads.home'));
    return app.getByRole('progressbar');
  },
  'paywall-prices-failed': async ({ app, setup, t }) => {
    await setup.openHome({}, '/?prices=failed');
    await app.tapRow(t('ads.home'));
    return app.getByRole('heading', t('paywall.pricesFailed'));
  },
  'paywall-buying': async context => {
    await context.app.network.suspendRequests(VERIFY_PATH);
    await buyMonthlyPlan(context);
    return context.app.getByRole('progressbar');
  },
  'paywall-cancelled': async context => {
    await buyMonthlyPlan(context, 'cancelled');
    return context.app.getAlert(context.t('paywall.errors.cancelled'));
  },
  'paywall-failed': async context => {
    await buyMonthlyPlan(context, 'failed');
    return context.app.getAlert(context.t('paywall.errors.failed'));
  },
  'paywall-invalid-receipt': async context => {
    await context.app.network.failRequests(VERIFY_PATH, 400, 'invalid_receipt');
    await buyMonthlyPlan(context);
    return context.app.getAlert(context.t('paywall.errors.invalidReceipt'));
  },
  'paywall-unverified': async context => {
    await context.app.network.abortRequests(VERIFY_PATH);
    await buyMonthlyPlan(context);
    return context.app.getAlert(context.t('paywall.errors.unverified'));
  },
  'paywall-nothing-to-restore': async context => {
    const { app, t } = context;
    await openPaywall(context);
    await app.tapButton(t('paywall.restore'));
    return app.getAlert(t('paywall.nothingToRestore'));
  },
  'paywall-unavailable': async context => {
    await openPaywall(context, 'unavailable');
    return context.app.getByText(context.t('paywall.unavailableMessage'));
  },
  'paywall-unavailable-restore': async context => {
    const { app, t } = context;
    await openPaywall(context, 'unavailable');
    await app.tapButton(t('paywall.restore'));
    return app.getAlert(t('paywall.errors.unavailable'));
  },
  'paywall-toast-success': async context => {
    await buyMonthlyPlan(context);
    return context.app.getAlert(context.t('paywall.success'));
  },
};
