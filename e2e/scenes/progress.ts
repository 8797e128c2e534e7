import type { AccountSeed } from '../support/DevServer';
import type { Verdict } from '../support/answers';
import { createScrolledScene, type Scene, type Scenes } from './scene';
import { FREE_LEARNER, LONGEST_VALUES, PREMIUM_LEARNER } from './seeds';

function createProgressScene(seed?: AccountSeed): Scene {
  return async ({ app, setup, t }) => {
    await setup.openHome(seed);
    await app.openTab('Progress');
    return app.getByText(t('readiness.title'));
  };
}

function createReadinessScene(verdict: Verdict, level: 'ready' | 'keepPracticing'): Scene {
  return async ({ app, setup, t }) => {
    await setup.openHomeAfterAttempt({
      isPremium: true,
      verdict,
      // The bank is ordered by domain, and readiness needs answers in each.
      selectQuestions: bank => bank.filter((_, index) => index % Math.ceil(bank.length / 65) === 0),
    });
    await app.openTab('Progress');
    return app.getByRole('heading', t(`readiness.levels.${level}`));
  };
}

export const progressScenes: Scenes = {
  'progress-no-attempts': createProgressScene(),
  'progress-no-attempts-end': createScrolledScene(createProgressScene()),
  'progress-one-attempt': createProgressScene({ attemptCount: 1 }),
  'progress-one-attempt-end': createScrolledScene(async ({ app, setup, t }) => {
    await setup.openHomeAfterAttempt();
    await app.openTab('Progress');
    return app.getByText(t('progress.noAnswers')).first();
  }),
  'progress-many-attempts': createProgressScene(FREE_LEARNER),
  'progress-many-attempts-end': createScrolledScene(createProgressScene(PREMIUM_LEARNER)),
  'progress-longest': createProgressScene({ ...PREMIUM_LEARNER, ...LONGEST_VALUES }),
  'progress-ready': createReadinessScene('correct', 'ready'),
  'progress-keep-practicing': createReadinessScene('wrong', 'keepPracticing'),
  'progress-offline': async ({ app, setup, t }) => {
    await setup.openHome(FREE_LEARNER);
    await app.openTab('Progress');
    await app.network.goOffline();
    return app.getAlert(t('sync.offline'));
  },
  'progress-loading': async ({ app, server }) => {
    await server.seedAccount();
    await app.network.suspendRequests('/progress');
    await app.signIn();
    await app.openTab('Progress');
    return app.getByRole('progressbar');
  },
  'progress-error': async ({ app, server, t }) => {
    await server.seedAccount();
    await app.network.failRequests('/progress');
    await app.signIn();
    await app.openTab('Progress');
    return app.getByRole('heading', t('states.errorTitle'));
  },
};
