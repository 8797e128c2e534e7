import type { RankId } from '../../src/domain/models';
import type { AccountSeed } from '../support/DevServer';
import { buildVerdicts } from '../support/answers';
import { createScrolledScene, type Scene, type SceneContext, type Scenes } from './scene';
import { FREE_LEARNER, PREMIUM_LEARNER } from './seeds';

/** Earns 22 XP, and fails. */
async function finishAttempt({ app, clock }: SceneContext): Promise<void> {
  await app.runner.answerQuestions(buildVerdicts(2, 1));
  await clock.advanceTime({ minutes: 6 });
  await app.runner.submitIncompleteAttempt();
}

function createResultsScene(seed: AccountSeed, verdict: 'passed' | 'notPassed'): Scene {
  return async ({ app, setup, t }) => {
    await setup.openHome(seed);
    await app.openLatestResults();
    return app.getByRole('heading', t(`results.${verdict}`));
  };
}

function createRankUpScene(totalXp: number, rankId: RankId): Scene {
  return async context => {
    const { app, setup, t } = context;
    await setup.openHome({ totalXp });
    await app.runner.startQuickPractice();
    await finishAttempt(context);
    return app.getByRole('heading', t('rankUp.title', { rank: t(`ranks.${rankId}`) }));
  };
}

const showPerfectScore: Scene = async ({ app, setup, t }) => {
  await setup.openHomeAfterAttempt({ verdict: 'correct' });
  await app.openLatestResults();
  return app.getByRole('heading', t('results.passed'));
};

function createEmptyFilterScene(filter: 'wrong' | 'flagged'): Scene {
  return async context => {
    const { app, t } = context;
    await showPerfectScore(context);
    await app.tapRow(t(`results.filters.${filter}`, { answerCount: 0 }), 'radio');
    return app.getByText(t(`results.emptyFilter.${filter}`));
  };
}

export const resultsScenes: Scenes = {
  'results-free': createResultsScene(FREE_LEARNER, 'passed'),
  'results-free-end': createScrolledScene(createResultsScene(FREE_LEARNER, 'passed')),
  'results-premium-65': createResultsScene(PREMIUM_LEARNER, 'passed'),
  'results-premium-65-end': createScrolledScene(createResultsScene(PREMIUM_LEARNER, 'passed')),
  'results-failed': createResultsScene({ attemptCount: 1 }, 'notPassed'),
  'results-perfect': showPerfectScore,
  'results-filter-wrong': createScrolledScene(async ({ app, setup }) => {
    await setup.openHome(FREE_LEARNER);
    await app.openLatestResults();
    const wrongFilter = app.getByRole('radio').nth(1);
    await wrongFilter.check();
    return wrongFilter;
  }),
  'results-filter-wrong-empty': createEmptyFilterScene('wrong'),
  'results-filter-flagged-empty': createEmptyFilterScene('flagged'),
  'results-expired': async ({ app, clock, setup, t }) => {
    await setup.openHome();
    await app.runner.startSimulation({ length: 10 });
    await app.runner.answerQuestions(buildVerdicts(4, 0));
    await clock.advanceTime({ minutes: 15 });
    return app.getAlert(t('results.expired'));
  },
  'results-rejected': async ({ app, clock, setup, t }) => {
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.runner.answerQuestions(buildVerdicts(7, 0));
    await clock.advanceTime({ seconds: 24 });
    await app.runner.submitIncompleteAttempt();
    return app.getAlert(t('results.rejected.too_fast', { seconds: 5 }));
  },
  'results-refused': async context => {
    const { app, setup, t } = context;
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.network.failRequests('/attempts', 422, 'unknown_question');
    await finishAttempt(context);
    return app.getAlert(t('results.uploadFailed'));
  },
  'results-upload-delayed': async context => {
    const { app, setup, t } = context;
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.network.failRequests('/attempts');
    await finishAttempt(context);
    return app.getAlert(t('sync.queued', { count: 1 }));
  },
  'results-offline': async context => {
    const { app, setup, t } = context;
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.network.goOffline();
    await finishAttempt(context);
    return app.getAlert(t('sync.offline'));
  },
  'results-rank-up': createRankUpScene(990, 'silver'),
  'results-rank-up-highest': createRankUpScene(14_990, 'diamond'),
};
