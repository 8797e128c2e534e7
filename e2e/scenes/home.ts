import { buildVerdicts } from '../support/answers';
import { failStorageWrites } from '../support/deviceStorage';
import type { AccountSeed } from '../support/DevServer';
import { createScrolledScene, type Scene, type Scenes } from './scene';
import { FREE_LEARNER, LONGEST_VALUES, PREMIUM_LEARNER } from './seeds';

function createHomeScene(seed?: AccountSeed): Scene {
  return async ({ app, setup }) => {
    await setup.openHome(seed);
    return app.getByRole('tablist');
  };
}

const showHistory: Scene = async ({ app, setup, t }) => {
  await setup.openHome({ ...PREMIUM_LEARNER, attemptCount: 24 });
  await app.tapButton(t('home.seeAll'));
  return app.getByRole('heading', t('history.title'));
};

export const homeScenes: Scenes = {
  'home-empty': createHomeScene(),
  'home-empty-end': createScrolledScene(createHomeScene()),
  'home-free': createHomeScene(FREE_LEARNER),
  'home-free-end': createScrolledScene(createHomeScene(FREE_LEARNER)),
  'home-premium': createHomeScene(PREMIUM_LEARNER),
  'home-longest': createHomeScene(LONGEST_VALUES),
  'home-loading': async ({ app, server }) => {
    await server.seedAccount();
    await app.network.suspendRequests('/progress');
    await app.signIn();
    return app.getByRole('tablist');
  },
  'home-error': async ({ app, server, t }) => {
    await server.seedAccount();
    await app.network.failRequests('/progress');
    await app.signIn();
    return app.getByRole('heading', t('states.errorTitle'));
  },
  'home-offline': async ({ app, setup, t }) => {
    await setup.openHome(FREE_LEARNER);
    await app.network.goOffline();
    return app.getAlert(t('sync.offline'));
  },
  'home-offline-queued': async ({ app, setup, t }) => {
    await setup.openHomeWithQueuedAttempt();
    return app.getAlert(t('sync.queued', { count: 1 }));
  },
  'home-toast-connect-to-start': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.network.goOffline();
    await app.tapRow(t('home.quickPracticeHint'));
    return app.getAlert(t('errors.connectToStart'));
  },
  'home-toast-empty-pool': async ({ app, setup, t }) => {
    await setup.openHomeWithBank(() => []);
    await app.tapRow(t('home.quickPracticeHint'));
    return app.getAlert(t('errors.emptyPool'));
  },
  'home-resume-timed': async ({ app, clock, setup, t }) => {
    await setup.openHome(FREE_LEARNER);
    await app.runner.startSimulation({ length: 20 });
    await app.runner.answerQuestions(buildVerdicts(3, 0));
    await clock.advanceTime({ seconds: 200 });
    await app.tapButton(t('runner.close'));
    await app.tapButton(t('runner.leave'));
    await app.getByRole('timer', t('runner.timeLeft', { time: '26:40' })).waitFor();
    return app.getByRole('button', t('resume.resume'));
  },
  'home-resume-paused': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.runner.answerQuestion('correct');
    await app.runner.pauseAttempt();
    return app.getByRole('button', t('resume.resume'));
  },
  'home-resume-sheet': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.runner.pauseAttempt();
    await app.tapRow(t('home.quickPracticeHint'));
    return app.getByRole('heading', t('resume.promptTitle'));
  },
  'home-write-failed': async ({ app, setup, t }) => {
    await setup.openHome();
    await failStorageWrites(app.page);
    await app.runner.startQuickPractice();
    await app.runner.pauseAttempt();
    return app.getAlert(t('sync.writeFailed'));
  },
  history: showHistory,
  'history-end': createScrolledScene(showHistory),
  'history-offline-queued': async ({ app, setup, t }) => {
    await setup.openHomeWithQueuedAttempt();
    await app.tapButton(t('home.seeAll'));
    return app.getByRole('heading', t('history.title'));
  },
};
