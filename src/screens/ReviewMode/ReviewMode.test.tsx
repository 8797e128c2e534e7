import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../test/clock';
import { buildAnswers } from '../../../test/factories';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { listTexts } from '../../../test/queries';
import { flushUpdates, renderApp } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import { pressButton, selectAnswers } from '../../../test/userActions';
import type { AttemptAnswer } from '../../domain/models';

const ONE_MISTAKE = buildAnswers({ domainId: 'clf-2', correctCount: 2, wrongCount: 1 });

async function renderReviewMode(
  answers: AttemptAnswer[],
  bankMode: ServerMode = { type: 'normal' },
) {
  const scenario = createScenario({ attempts: [{ answers }] });
  scenario.server.setMode(bankMode, 'GET /questions');
  await renderApp(scenario.device);
  await pressButton(/^Review mistakes/);
  return scenario;
}

async function redoMistakeCorrectly() {
  await pressButton('Redo mistakes');
  await selectAnswers({ correctCount: 1 });
  await pressButton('Submit');
  await pressButton('Done');
  await pressButton(/^Review mistakes/);
}

describe('Review Mode', () => {
  it('shows the empty state without mistakes', async () => {
    await renderReviewMode(buildAnswers({ correctCount: 5 }));

    expect(screen.getByText('No mistakes to review.')).toBeOnTheScreen();
  });

  it('groups mistakes by domain, the weak one first', async () => {
    await renderReviewMode([
      ...ONE_MISTAKE,
      ...buildAnswers({ domainId: 'clf-4', correctCount: 3, wrongCount: 2 }),
    ]);

    expect(listTexts(/accuracy$|^Weak$/)).toEqual([
      '2 mistakes · 60% accuracy',
      'Weak',
      '1 mistake · 67% accuracy',
    ]);
  });

  it('omits mistakes on premium questions for a free user', async () => {
    await renderReviewMode(buildAnswers({ wrongCount: 2, startIndex: 9 }));

    expect(listTexts(/^Topic/)).toEqual(['Topic clf-1-9']);
  });

  it('shows the rest of a long group on request', async () => {
    await renderReviewMode(buildAnswers({ wrongCount: 5 }));

    await pressButton('Show 2 more');

    expect(listTexts(/^Topic/)).toHaveLength(5);
  });

  it('opens the review of a listed mistake', async () => {
    await renderReviewMode(ONE_MISTAKE);

    await pressButton(/^Topic clf-2-2/);

    expect(screen.getByText('Stem clf-2-2')).toBeOnTheScreen();
    expect(screen.getByText('Your answer · wrong')).toBeOnTheScreen();
  });

  it('redoes only the mistakes', async () => {
    await renderReviewMode(ONE_MISTAKE);

    await pressButton('Redo mistakes');

    expect(screen.getByText('Question 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('Stem clf-2-2')).toBeOnTheScreen();
  });

  it('shows progress toward clearing after one correct redo', async () => {
    await renderReviewMode(ONE_MISTAKE);

    await redoMistakeCorrectly();

    expect(screen.getByRole('button', { name: /1 of 2 correct in a row/ })).toBeOnTheScreen();
  });

  it('clears a mistake after two correct redos', async () => {
    await renderReviewMode(ONE_MISTAKE);

    await redoMistakeCorrectly();
    await redoMistakeCorrectly();

    expect(screen.getByText('No mistakes to review.')).toBeOnTheScreen();
  });

  it("says on a redo's Results how many mistakes remain", async () => {
    await renderReviewMode(ONE_MISTAKE);
    await pressButton('Redo mistakes');
    await selectAnswers({ correctCount: 1 });

    await pressButton('Submit');

    expect(screen.getByText(/^1 mistake still needs/)).toBeOnTheScreen();
  });

  it('starts a practice of one domain', async () => {
    await renderReviewMode(ONE_MISTAKE);

    await pressButton('Practice this domain');

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
    expect(screen.getByText(/^Stem clf-2-/)).toBeOnTheScreen();
  });

  it('shows a skeleton while the bank loads', async () => {
    await renderReviewMode(ONE_MISTAKE, { type: 'delay', delayMs: SECOND_MS });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a failed load with Retry', async () => {
    const { server } = await renderReviewMode(ONE_MISTAKE, { type: 'error', status: 500 });
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('Topic clf-2-2')).toBeOnTheScreen();
  });

  it('needs a connection without a bank', async () => {
    const { device } = await renderReviewMode(ONE_MISTAKE, { type: 'offline' });

    await flushUpdates(() => device.network.setOnline(false));

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });
});
