import type { Duration } from 'date-fns';

import { buildVerdicts, type Verdict } from '../support/answers';
import { failStorageWrites } from '../support/deviceStorage';
import { createScrolledScene, type Scene, type SceneContext, type Scenes } from './scene';
import { LONGEST_QUESTION, MULTI_SELECT_QUESTIONS } from './seeds';

/** Ends on the fourth question, with four answers and one flag. */
async function answerFirstQuestions({ app, setup }: SceneContext, length: number): Promise<void> {
  await setup.openHome(length === 65 ? { isPremium: true, certificationId: 'saa-c03' } : {});
  await app.runner.startSimulation({ length });
  await app.runner.getFlag().check();
  await app.runner.answerQuestions(buildVerdicts(4, 0));
}

function createQuestionScene(length: number): Scene {
  return async context => {
    await answerFirstQuestions(context, length);
    await context.app.runner.showNextQuestion();
    return context.app.getByRole('timer');
  };
}

function createGridScene(length: number): Scene {
  return async context => {
    const { app, t } = context;
    await answerFirstQuestions(context, length);
    await app.tapButton(t('runner.allQuestions'));
    return app.getByRole('heading', t('runner.allQuestions'));
  };
}

function createTimerScene(elapsed: Duration, expectedTime: string): Scene {
  return async ({ app, clock, setup, t }) => {
    await setup.openHome();
    await app.runner.startSimulation({ length: 10 });
    await clock.advanceTime(elapsed);
    return app.getByRole('timer', t('runner.timeLeft', { time: expectedTime }));
  };
}

function createCheckedScene(verdict: Verdict): Scene {
  return async ({ app, setup, t }) => {
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.runner.answerQuestion(verdict);
    await app.tapButton(t('runner.check'));
    await app.getAlert(t(`runner.checked.${verdict}`)).waitFor();
    // Keeps the scroll position that the user has after the tap.
    return app.topLayer;
  };
}

const showLongestQuestion: Scene = async ({ app, setup }) => {
  await setup.openHomeAfterAttempt(LONGEST_QUESTION);
  await app.runner.startRedo();
  return app.runner.getFlag();
};

const showMultiSelect: Scene = async ({ app, setup, t }) => {
  await setup.openHomeAfterAttempt(MULTI_SELECT_QUESTIONS);
  await app.runner.startRedo();
  await app.getByRole('checkbox').first().check();
  return app.getByText(t('runner.choose', { requiredCount: 2 }));
};

export const runnerScenes: Scenes = {
  runner: createQuestionScene(20),
  'runner-65': createQuestionScene(65),
  'runner-selected-flagged': async context => {
    await answerFirstQuestions(context, 10);
    const flag = context.app.runner.getFlag();
    await flag.check();
    return flag;
  },
  'runner-multi-select': showMultiSelect,
  'runner-multi-select-blocked': async context => {
    const { app, t } = context;
    await showMultiSelect(context);
    await app.getByRole('checkbox').nth(1).check();
    await app.getByRole('checkbox').nth(2).click();
    return app.getAlert(t('runner.selectExactly', { requiredCount: 2 }));
  },
  'runner-longest': showLongestQuestion,
  'runner-longest-end': createScrolledScene(showLongestQuestion),
  'runner-timer-amber': createTimerScene({ minutes: 10, seconds: 28 }, '4:32'),
  'runner-timer-red': createTimerScene({ minutes: 14, seconds: 18 }, '0:42'),
  'runner-check-answer': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.runner.startQuickPractice();
    await app.runner.answerQuestion('correct');
    return app.getByRole('button', t('runner.check'));
  },
  'runner-checked-correct': createCheckedScene('correct'),
  'runner-checked-wrong': createCheckedScene('wrong'),
  'runner-checked-wrong-end': createScrolledScene(createCheckedScene('wrong')),
  'runner-write-failed': async ({ app, setup, t }) => {
    await setup.openHome();
    await failStorageWrites(app.page);
    await app.runner.startQuickPractice();
    return app.getAlert(t('sync.writeFailed'));
  },
  'runner-toast-small-pool': async ({ app, setup, t }) => {
    await setup.openHomeWithBank(bank => bank.slice(0, 7));
    await app.runner.startQuickPractice();
    return app.getAlert(t('setup.smallPool', { count: 7 }));
  },
  'runner-grid': createGridScene(20),
  'runner-grid-65': createGridScene(65),
  'runner-grid-65-end': createScrolledScene(createGridScene(65)),
  'runner-submit-sheet': async context => {
    const { app, t } = context;
    await answerFirstQuestions(context, 20);
    await app.runner.submitAttempt();
    return app.getByRole('heading', t('runner.submitTitle', { count: 16 }));
  },
  'runner-submit-sheet-partial': async context => {
    const { app, t } = context;
    await showMultiSelect(context);
    await app.runner.submitAttempt();
    return app.topLayer.getByText(t('runner.partial', { count: 1 }));
  },
  'runner-leave-sheet-timed': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.runner.startSimulation();
    await app.tapButton(t('runner.close'));
    return app.getByText(t('runner.leaveTimed'));
  },
  'runner-leave-sheet-untimed': async ({ app, setup, t }) => {
    await setup.openHome();
    await app.runner.startSimulation({ isTimed: false });
    await app.tapButton(t('runner.close'));
    return app.getByText(t('runner.leaveUntimed'));
  },
};
