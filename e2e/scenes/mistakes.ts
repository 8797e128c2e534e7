import { createScrolledScene, type Scene, type SceneContext, type Scenes } from './scene';
import { PREMIUM_LEARNER } from './seeds';

const showMistakes: Scene = async ({ app, setup, t }) => {
  await setup.openHome(PREMIUM_LEARNER);
  await app.tapRow(t('home.reviewMistakesHint'));
  return app.getByRole('button', t('mistakes.redo'));
};

async function openMistakesOfNewAccount({ app, server, t }: SceneContext): Promise<void> {
  await server.seedAccount();
  await app.signIn();
  await app.tapRow(t('home.reviewMistakesHint'));
}

export const mistakesScenes: Scenes = {
  mistakes: showMistakes,
  'mistakes-end': createScrolledScene(showMistakes),
  'mistakes-half-cleared': async ({ app, server, clock, setup, t }) => {
    const account = await server.seedAccount();
    const questions = await account.listQuestions();
    await account.uploadAttempt(questions.slice(0, 2), 'wrong');
    await clock.advanceTime({ hours: 1 });
    await account.uploadAttempt(questions.slice(0, 1), 'correct');
    await setup.openHome();
    await app.tapRow(t('home.reviewMistakesHint'));
    return app.getByText('1/2');
  },
  'mistakes-empty': async context => {
    await openMistakesOfNewAccount(context);
    return context.app.getByRole('heading', context.t('mistakes.emptyTitle'));
  },
  'mistakes-loading': async context => {
    await context.app.network.suspendRequests('/questions');
    await openMistakesOfNewAccount(context);
    return context.app.getByRole('progressbar');
  },
  'mistakes-error': async context => {
    await context.app.network.failRequests('/questions');
    await openMistakesOfNewAccount(context);
    return context.app.getByRole('heading', context.t('states.errorTitle'));
  },
  'mistakes-offline': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.network.goOffline();
    await app.restartApp();
    await app.tapRow(t('home.reviewMistakesHint'));
    return app.getByRole('heading', t('states.offlineTitle'));
  },
  'mistakes-toast-not-synced': async ({ app, setup, t }) => {
    await app.network.stubResponse('/attempts', { attempts: [], cursor: 0, hasMore: false });
    await setup.openHomeAfterAttempt();
    await app.tapRow(t('home.reviewMistakesHint'));
    await app.getByText('0/2').first().click();
    return app.getAlert(t('mistakes.notSynced'));
  },
};
