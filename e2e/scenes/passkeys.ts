import { attachVirtualAuthenticator } from '../support/virtualAuthenticator';
import type { Scene, SceneContext, Scenes } from './scene';

async function openPasskeys({ app, setup, t }: SceneContext): Promise<void> {
  await setup.openProfile();
  await app.tapRow(t('passkeys.title'));
}

const showPasskey: Scene = async ({ app, setup, t }) => {
  await attachVirtualAuthenticator(app.page);
  await setup.openProfile();
  await app.addPasskey();
  return app.getByText(t('passkeys.neverUsed'));
};

export const passkeysScenes: Scenes = {
  passkeys: showPasskey,
  'passkeys-remove-sheet': async context => {
    await (await showPasskey(context)).click();
    return context.app.getByRole('heading', context.t('passkeys.removeTitle'));
  },
  'passkeys-add-failed': async context => {
    const { app, t } = context;
    await showPasskey(context);
    await app.tapButton(t('passkeys.add'));
    return app.getAlert(t('passkeys.addFailed'));
  },
  'passkeys-empty': async context => {
    await openPasskeys(context);
    return context.app.getByRole('heading', context.t('passkeys.emptyTitle'));
  },
  'passkeys-unsupported': async context => {
    const { app, t } = context;
    await app.page.addInitScript(() => Reflect.deleteProperty(window, 'PublicKeyCredential'));
    await openPasskeys(context);
    await app.getByRole('heading', t('passkeys.emptyTitle')).waitFor();
    return app.getAlert(t('passkeys.unsupported'));
  },
  'passkeys-loading': async context => {
    await context.app.network.suspendRequests('/passkeys');
    await openPasskeys(context);
    return context.app.getByRole('progressbar');
  },
  'passkeys-error': async context => {
    await context.app.network.failRequests('/passkeys');
    await openPasskeys(context);
    return context.app.getByRole('heading', context.t('states.errorTitle'));
  },
  'passkeys-offline': async context => {
    await context.app.network.abortRequests('/passkeys');
    await openPasskeys(context);
    return context.app.getByRole('heading', context.t('states.offlineTitle'));
  },
};
