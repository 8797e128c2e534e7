import type { Locator } from '@playwright/test';

import type { AccountSeed } from '../support/DevServer';
import { createScrolledScene, type Scene, type SceneContext, type Scenes } from './scene';
import { LONGEST_VALUES } from './seeds';

const RANKED_LEARNER: AccountSeed = { totalXp: 3400, weeklyXp: 2050 };

async function openRanking({ app, setup, t }: SceneContext, seed?: AccountSeed): Promise<Locator> {
  await setup.openHome(seed);
  await app.openTab('Ranking');
  return app.getRow(`, ${t('ranking.you')},`, 'group');
}

function createFullRankingScene(seed?: AccountSeed): Scene {
  return async context => {
    await context.server.fillRanking();
    return openRanking(context, seed);
  };
}

async function openRankingWithoutSocket(context: SceneContext): Promise<void> {
  await context.app.page.routeWebSocket('**/ranking/live', () => {});
  await openRanking(context);
}

export const rankingScenes: Scenes = {
  ranking: createFullRankingScene(RANKED_LEARNER),
  'ranking-unranked-end': createScrolledScene(createFullRankingScene()),
  'ranking-longest': async context => {
    const listedLearner = { ...LONGEST_VALUES, email: 'other@example.com', weeklyXp: 2500 };
    await context.server.seedAccount(listedLearner);
    await context.server.fillRanking();
    return openRanking(context, LONGEST_VALUES);
  },
  'ranking-one-entry': context => openRanking(context, RANKED_LEARNER),
  'ranking-two-entries': async context => {
    await context.server.seedAccount(LONGEST_VALUES);
    return openRanking(context, RANKED_LEARNER);
  },
  'ranking-empty': async context => {
    await openRanking(context);
    return context.app.getByRole('heading', context.t('ranking.emptyTitle'));
  },
  'ranking-loading': async context => {
    await context.app.network.suspendRequests('/ranking/weekly');
    await openRankingWithoutSocket(context);
    return context.app.getByRole('progressbar').first();
  },
  'ranking-error': async context => {
    await context.app.network.failRequests('/ranking/weekly');
    await openRankingWithoutSocket(context);
    return context.app.getByRole('heading', context.t('states.errorTitle'));
  },
  'ranking-offline': async context => {
    await openRanking(context);
    await context.app.network.goOffline();
    return context.app.getByRole('heading', context.t('ranking.offlineTitle'));
  },
};
