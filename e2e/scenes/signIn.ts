import { failStorageReads } from '../support/deviceStorage';
import { attachVirtualAuthenticator } from '../support/virtualAuthenticator';
import { createScrolledScene, type Scene, type Scenes } from './scene';
import { LONGEST_VALUES } from './seeds';

const showWelcome: Scene = async ({ app, t }) => {
  await app.launchApp();
  return app.getByText(t('common.appName'));
};

const showPicker: Scene = async ({ app, t }) => {
  await app.signIn();
  await app.getByRole('radiogroup').waitFor();
  return app.getByRole('heading', t('picker.title'));
};

export const signInScenes: Scenes = {
  welcome: showWelcome,
  'welcome-end': createScrolledScene(showWelcome),
  'welcome-sending': async ({ app }) => {
    await app.network.suspendRequests('/auth/email/start');
    await app.launchApp();
    await app.requestCode();
    return app.getByRole('progressbar');
  },
  'welcome-invalid-email': async ({ app, t }) => {
    await app.launchApp();
    await app.requestCode('learner@');
    return app.getAlert(t('errors.invalidEmail'));
  },
  'welcome-offline': async ({ app, t }) => {
    await app.launchApp();
    await app.network.goOffline();
    await app.requestCode();
    return app.getAlert(t('errors.unreachable'));
  },
  'welcome-rate-limited': async ({ app, t }) => {
    await app.network.failRequests('/auth/email/start', 429, 'rate_limited');
    await app.launchApp();
    await app.requestCode();
    return app.getAlert(t('errors.rateLimited'));
  },
  'welcome-unknown-passkey': async ({ app, server, setup, t }) => {
    await attachVirtualAuthenticator(app.page);
    await setup.openProfile();
    await app.addPasskey();
    await app.tapButton(t('common.back'));
    await app.signOut();
    await server.deleteAccounts();
    await app.tapButton(t('welcome.passkey'));
    return app.getAlert(t('errors.invalidPasskey'));
  },
  'welcome-session-expired': async ({ app, clock, setup, t }) => {
    await setup.openHome();
    await app.terminateApp();
    await clock.advanceTime({ days: 31 });
    await app.launchApp();
    return app.getAlert(t('welcome.expired'));
  },
  'welcome-account-deleted': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('deletion.action'));
    await app.tapButton(t('deletion.confirm'));
    return app.getAlert(t('welcome.deleted'));
  },
  'welcome-toast-stale-link': async ({ app, t }) => {
    await app.launchApp('/#/auth/link?token=stale');
    return app.getAlert(t('errors.linkWithoutRequest'));
  },
  'welcome-toast-link-failed': async ({ app, t }) => {
    await app.launchApp();
    await app.page.evaluate(() => {
      window.open = () => {
        throw new Error('No browser is installed');
      };
    });
    await app.tapRow(t('common.terms'), 'link');
    return app.getAlert(t('errors.openLink'));
  },
  inbox: async ({ app, t }) => {
    await app.launchApp();
    await app.requestCode();
    return app.getByRole('heading', t('inbox.title'));
  },
  'inbox-longest-resend': async ({ app, clock, t }) => {
    await app.launchApp();
    await app.requestCode(LONGEST_VALUES.email);
    await app.enterCode('482');
    await clock.advanceTime({ minutes: 1 });
    return app.getByRole('button', t('inbox.resend'));
  },
  'inbox-verifying': async ({ app }) => {
    await app.network.suspendRequests('/auth/email/verify');
    await app.launchApp();
    await app.requestCode();
    await app.enterCode();
    return app.getByRole('progressbar');
  },
  'inbox-wrong-code': async ({ app, t }) => {
    await app.launchApp();
    await app.requestCode();
    await app.enterCode('482916');
    return app.getAlert(t('errors.invalidCode'));
  },
  'inbox-expired': async ({ app, t }) => {
    await app.network.failRequests('/auth/email/verify', 400, 'sign_in_expired');
    await app.launchApp();
    await app.requestCode();
    await app.enterCode();
    return app.getAlert(t('errors.signInExpired'));
  },
  'inbox-offline': async ({ app, t }) => {
    await app.network.abortRequests('/auth/email/verify');
    await app.launchApp();
    await app.requestCode();
    await app.enterCode();
    return app.getAlert(t('errors.unreachable'));
  },
  picker: showPicker,
  'picker-selected': async context => {
    await showPicker(context);
    const card = context.app.getByRole('radio').last();
    await card.check();
    return card;
  },
  'picker-loading': async ({ app }) => {
    await app.network.suspendRequests('/certifications');
    await app.signIn();
    return app.getByRole('progressbar');
  },
  'picker-error': async ({ app, t }) => {
    await app.network.failRequests('/certifications');
    await app.signIn();
    return app.getByRole('button', t('common.retry'));
  },
  'app-storage-failed': async ({ app, setup, t }) => {
    await setup.openHome();
    await failStorageReads(app.page);
    await app.restartApp();
    return app.getByText(t('states.storageMessage'));
  },
  'app-crashed': async ({ app, pageErrors, setup, t }) => {
    await app.network.stubResponse('/passkeys', [null]);
    await setup.openProfile();
    await app.tapRow(t('passkeys.count', { count: 1 }));
    const message = app.getByText(t('states.crashMessage'));
    await message.waitFor();
    // React logs the one error that this scene causes.
    pageErrors.pop();
    return message;
  },
};
