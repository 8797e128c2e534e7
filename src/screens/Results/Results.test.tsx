import { screen } from '@testing-library/react-native';

import { buildAnswer, buildAnswers, buildQuestion } from '../../../test/factories';
import { flushUpdates, renderApp, renderScenario } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import {
  openResults,
  pressButton,
  pressControl,
  selectAnswers,
  startQuickPractice,
} from '../../../test/userActions';

describe('Results', () => {
  const MIXED_ANSWERS = [
    ...buildAnswers({ domainId: 'clf-1', correctCount: 1, wrongCount: 2 }),
    buildAnswer({ questionId: 'clf-2-0', flagged: true }),
  ];

  async function renderResults({ answers = MIXED_ANSWERS, isPremium = false } = {}) {
    await renderScenario({ isPremium, attempts: [{ answers }] });
    await openResults();
  }

  it('says how many more correct answers would have passed', async () => {
    await renderResults();

    expect(screen.getByRole('heading', { name: 'Not passed' })).toBeOnTheScreen();
    expect(screen.getByText(/^1 more correct answer would have passed/)).toBeOnTheScreen();
  });

  it('breaks the score down by domain', async () => {
    await renderResults();

    expect(screen.getByLabelText(/^Cloud concepts: 1 of 3 correct, 33%/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Security: 1 of 1 correct, 100%/)).toBeOnTheScreen();
  });

  it.each([
    ['All 4', 4],
    ['Wrong 2', 2],
    ['Flagged 1', 1],
  ])('filters the questions by "%s"', async (filterName, rowCount) => {
    await renderResults();

    await pressControl('radio', filterName);

    expect(screen.getAllByRole('button', { name: /^Topic/ })).toHaveLength(rowCount);
  });

  it('explains an empty filter', async () => {
    await renderResults({ answers: [buildAnswer()] });

    await pressControl('radio', 'Wrong 0');

    expect(screen.getByText('No wrong answers. Nicely done.')).toBeOnTheScreen();
  });

  it('opens the review of a tapped question', async () => {
    await renderResults();

    await pressButton(/Question 3, Cloud concepts, Wrong/);

    expect(screen.getByText('Stem clf-1-2')).toBeOnTheScreen();
  });

  it('reviews only the filtered questions', async () => {
    await renderResults();
    await pressControl('radio', 'Flagged 1');

    await pressButton('Review answers');

    expect(screen.getByText('Question 4 of 4')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });

  it('shows an ad to a free user', async () => {
    await renderResults();

    expect(screen.getByText('Ad')).toBeOnTheScreen();
  });

  it('shows no ad to a premium user', async () => {
    await renderResults({ isPremium: true });

    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });
});

describe('Results after a submit', () => {
  async function startOneQuestion({ totalXp = 0 } = {}) {
    const scenario = createScenario({ questions: [buildQuestion()] });
    scenario.user.addXp(totalXp);
    await renderApp(scenario.device);
    await startQuickPractice();
    return scenario;
  }

  async function submitCorrectAnswer() {
    await selectAnswers({ correctCount: 1 });
    await pressButton('Submit');
  }

  it('announces a new rank', async () => {
    await startOneQuestion({ totalXp: 990 });

    await submitCorrectAnswer();

    expect(screen.getByRole('heading', { name: 'You reached Silver' })).toBeOnTheScreen();
  });

  it('returns to a Home that has the new badge', async () => {
    await startOneQuestion({ totalXp: 990 });
    await submitCorrectAnswer();
    await pressButton('Continue');

    await pressButton('Done');

    expect(screen.getByLabelText('Silver badge')).toBeOnTheScreen();
  });

  it('says that a fast attempt does not count for XP', async () => {
    await startOneQuestion();
    await pressControl('radio', 'Option A');

    await pressButton('Submit');

    expect(screen.getByText(/^Too fast to count for XP/)).toBeOnTheScreen();
  });

  it('says that an offline attempt will sync later', async () => {
    const { device } = await startOneQuestion();
    await flushUpdates(() => device.network.setOnline(false));

    await submitCorrectAnswer();

    expect(screen.getByText("You're offline. 1 attempt will sync later.")).toBeOnTheScreen();
  });

  it('retries a delayed upload on request', async () => {
    const { server, user } = await startOneQuestion();
    server.setMode({ type: 'error', status: 500 });
    await submitCorrectAnswer();
    server.resetModes();

    await pressButton('Retry');

    expect(user.attempts).toHaveLength(1);
    expect(screen.queryByText(/will sync later/)).not.toBeOnTheScreen();
  });

  it('says that a refused attempt stays on the phone', async () => {
    const { server } = await startOneQuestion();
    server.setMode({ type: 'error', status: 422 }, 'POST /attempts');

    await submitCorrectAnswer();

    expect(screen.getByText(/^This attempt couldn't be uploaded/)).toBeOnTheScreen();
  });
});
