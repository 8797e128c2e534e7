import type { AccountSeed } from '../support/DevServer';
import { failStorageWrites } from '../support/deviceStorage';
import { createScrolledScene, type Scene, type SceneContext, type Scenes } from './scene';
import { LONGEST_VALUES } from './seeds';

function createProfileScene(seed?: AccountSeed): Scene {
  return async ({ app, setup, t }) => {
    await setup.openProfile(seed);
    return app.getByRole('heading', t('tabs.Profile'));
  };
}

async function saveDisplayName({ app, setup, t }: SceneContext, name: string): Promise<void> {
  await setup.openProfile();
  await app.tapButton(t('displayName.edit'));
  await app.getByRole('textbox').fill(name);
  await app.tapButton(t('common.save'));
}

export const profileScenes: Scenes = {
  'profile-free': createProfileScene(),
  'profile-free-end': createScrolledScene(createProfileScene()),
  'profile-premium': createProfileScene({ isPremium: true }),
  'profile-longest': createProfileScene(LONGEST_VALUES),
  'profile-offline': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.network.goOffline();
    return app.getAlert(t('sync.offline'));
  },
  'profile-toast-manual-premium': async ({ app, setup, t }) => {
    await setup.openProfile({ isPremium: true });
    await app.tapRow(t('profile.manageSubscription'));
    return app.getAlert(t('profile.manualPremium'));
  },
  'download-in-progress': async ({ app, setup, t }) => {
    await setup.openProfile({ isPremium: true });
    await app.network.suspendRequests('/questions');
    await app.tapRow(t('download.title'), 'switch');
    return app.getByText(t('download.progress', { percent: 0 }));
  },
  'download-complete': async ({ app, setup, t }) => {
    await setup.openHome({ isPremium: true });
    await app.downloadBank();
    return app.getRow(t('download.title'), 'switch');
  },
  'download-toast-failed': async ({ app, setup, t }) => {
    await setup.openProfile({ isPremium: true });
    await failStorageWrites(app.page);
    await app.tapRow(t('download.title'), 'switch');
    return app.getAlert(t('download.failed'));
  },
  'reminder-sheet': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('profile.reminder'), 'switch');
    return app.getByRole('heading', t('profile.reminderTime'));
  },
  'reminder-on': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('profile.reminder'), 'switch');
    await app.tapButton(t('common.save'));
    return app.getByRole('button', t('profile.changeTime'));
  },
  'reminder-denied': async ({ app, setup, t }) => {
    await setup.openProfile({}, '/?notifications=denied');
    await app.tapRow(t('profile.reminder'), 'switch');
    return app.getByRole('button', t('profile.openSettings'));
  },
  'display-name-sheet': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapButton(t('displayName.edit'));
    return app.getByRole('textbox');
  },
  'display-name-sheet-invalid': async context => {
    await saveDisplayName(context, 'ab');
    return context.app.getAlert(context.t('displayName.tooShort', { min: 3 }));
  },
  'display-name-sheet-offline': async context => {
    await context.app.network.abortRequests('/profile');
    await saveDisplayName(context, 'multi_region');
    return context.app.getAlert(context.t('errors.unreachable'));
  },
  certification: async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('profile.certification'));
    return app.getByText(t('picker.changeHint'));
  },
  'certification-toast-offline': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('profile.certification'));
    await app.getByRole('radio').last().check();
    await app.network.goOffline();
    await app.tapButton(t('common.save'));
    return app.getAlert(t('errors.unreachable'));
  },
  language: async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('profile.language'));
    return app.getByRole('heading', t('profile.language'));
  },
  'sign-out-sheet': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('signOut.action'));
    return app.getByText(t('signOut.message'));
  },
  'sign-out-sheet-queued': async ({ app, setup, t }) => {
    await setup.openHomeWithQueuedAttempt();
    await app.openTab('Profile');
    await app.tapRow(t('signOut.action'));
    return app.getByText(t('signOut.queued', { count: 1 }));
  },
  'deletion-sheet': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.tapRow(t('deletion.action'));
    return app.getByRole('heading', t('deletion.title'));
  },
  'deletion-sheet-offline': async ({ app, setup, t }) => {
    await setup.openProfile();
    await app.network.goOffline();
    await app.tapRow(t('deletion.action'));
    await app.tapButton(t('deletion.confirm'));
    return app.getAlert(t('errors.unreachable'));
  },
};
