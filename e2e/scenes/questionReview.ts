import type { Locator } from '@playwright/test';

import { createScrolledScene, type SceneContext, type Scenes } from './scene';
import { LONGEST_QUESTION, MULTI_SELECT_QUESTIONS, type PastAttemptOptions } from './seeds';

const ATTEMPT_QUESTIONS_PATH = '/attempts/*/questions';

async function openReview(
  { app, setup, t }: SceneContext,
  options?: PastAttemptOptions,
): Promise<Locator> {
  await setup.openHomeAfterAttempt(options);
  await app.openLatestReview();
  return app.getByRole('button', t('common.previous'));
}

/** With an empty bank, the review depends on the server for the question's text. */
async function openReviewWithoutBank({ app, setup }: SceneContext): Promise<void> {
  await setup.openHomeWithBank(() => [], { attemptCount: 1 });
  await app.openLatestReview();
}

async function requestExplanation(
  context: SceneContext,
  options?: PastAttemptOptions,
): Promise<void> {
  await openReview(context, options);
  await context.app.tapButton(context.t('ai.explain'));
}

async function sendReport(context: SceneContext): Promise<void> {
  const { app, t } = context;
  await openReview(context);
  await app.tapButton(t('report.open'));
  await app.tapRow(t('report.reasons.outdated'), 'radio');
  await app.getByRole('textbox').fill('The linked page now describes a different limit.');
  await app.tapButton(t('report.send'));
}

export const questionReviewScenes: Scenes = {
  'review-wrong': openReview,
  'review-correct': context => openReview(context, { verdict: 'correct' }),
  'review-multi-select': context => openReview(context, MULTI_SELECT_QUESTIONS),
  'review-longest': context => openReview(context, LONGEST_QUESTION),
  'review-longest-explanation': async context => {
    const { app, t } = context;
    await openReview(context, LONGEST_QUESTION);
    const heading = app.getByRole('heading', t('review.explanation'));
    await heading.evaluate(element => element.scrollIntoView());
    return heading;
  },
  'review-unanswered-flagged': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.runner.getFlag().check();
    await app.runner.submitIncompleteAttempt();
    await app.tapButton(t('results.reviewAnswers'));
    return app.getByText(t('verdicts.unanswered'));
  },
  'review-updated-question': async ({ app, setup, t }) => {
    await setup.openHomeWithBank(
      bank => bank.map(question => ({ ...question, version: question.version + 1 })),
      { attemptCount: 1 },
    );
    await app.openLatestReview();
    return app.getAlert(t('review.updated'));
  },
  'review-loading': async context => {
    await context.app.network.suspendRequests(ATTEMPT_QUESTIONS_PATH);
    await openReviewWithoutBank(context);
    return context.app.getByRole('progressbar');
  },
  'review-error': async context => {
    await context.app.network.failRequests(ATTEMPT_QUESTIONS_PATH);
    await openReviewWithoutBank(context);
    return context.app.getByRole('heading', context.t('states.errorTitle'));
  },
  'review-offline': async context => {
    await context.app.network.abortRequests(ATTEMPT_QUESTIONS_PATH);
    await openReviewWithoutBank(context);
    return context.app.getByRole('heading', context.t('states.offlineTitle'));
  },
  'ai-free': createScrolledScene(openReview),
  'ai-premium': createScrolledScene(context => openReview(context, { isPremium: true })),
  'ai-loading': createScrolledScene(async context => {
    await context.app.network.suspendRequests('/ai/explain');
    await requestExplanation(context);
    return context.app.getByRole('progressbar');
  }),
  'ai-explained': createScrolledScene(async context => {
    await requestExplanation(context);
    return context.app.getByText(context.t('ai.disclaimer'));
  }),
  'ai-failed': createScrolledScene(async context => {
    await context.app.network.failRequests('/ai/explain', 502, 'ai_failed');
    await requestExplanation(context);
    return context.app.getAlert(context.t('errors.aiFailed'));
  }),
  'ai-unavailable': createScrolledScene(async context => {
    await context.app.network.failRequests('/ai/explain', 503, 'ai_unavailable');
    await requestExplanation(context);
    return context.app.getAlert(context.t('errors.aiUnavailable'));
  }),
  'ai-limit': createScrolledScene(async context => {
    await requestExplanation(context, { aiUsageCount: 3 });
    return context.app.getAlert(context.t('ai.limitTitle'));
  }),
  'ai-offline': createScrolledScene(async context => {
    await openReview(context);
    await context.app.network.goOffline();
    return context.app.getByText(context.t('ai.offline'));
  }),
  'report-sheet': async context => {
    const { app, t } = context;
    await openReview(context);
    await app.tapButton(t('report.open'));
    return app.getByRole('heading', t('report.title'));
  },
  'report-sheet-error': async context => {
    await context.app.network.abortRequests('/questions/*/reports');
    await sendReport(context);
    return context.app.getAlert(context.t('errors.unreachable'));
  },
  'report-sent': createScrolledScene(async context => {
    await sendReport(context);
    return context.app.getAlert(context.t('report.sent'));
  }),
};
