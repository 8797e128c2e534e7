import { screen } from '@testing-library/react-native';

import { DAY_MS, getTimestamp } from '../../../test/clock';
import { buildAnswers, buildQuestion } from '../../../test/factories';
import { listTexts } from '../../../test/queries';
import { renderScenario } from '../../../test/renderApp';
import { finishQuickPractice, pressButton } from '../../../test/userActions';

async function renderHistory() {
  await renderScenario({
    attempts: [3, 1, 5, 2, 4].map(wrongCount => ({
      answers: buildAnswers({ correctCount: 10 - wrongCount, wrongCount }),
      submittedAt: getTimestamp(-wrongCount * DAY_MS),
    })),
  });
  await pressButton('See all');
}

describe('History', () => {
  it('lists every attempt, newest first', async () => {
    await renderHistory();

    expect(listTexts(/^\d+%$/)).toEqual(['90%', '80%', '70%', '60%', '50%']);
  });

  it("opens an attempt's results", async () => {
    await renderHistory();

    await pressButton(/^50%/);

    expect(screen.getByRole('img', { name: '50%, 5 of 10' })).toBeOnTheScreen();
  });

  it.each([
    { status: 500, expected: 'Waiting to sync' },
    { status: 422, expected: 'Not uploaded' },
  ])('marks an attempt as "$expected" after status $status', async ({ status, expected }) => {
    const { server } = await renderScenario({ questions: [buildQuestion()] });
    server.setMode({ type: 'error', status }, 'POST /attempts');
    await finishQuickPractice({ correctCount: 1 });

    await pressButton('See all');

    expect(screen.getByText(`Passed · Today · ${expected}`)).toBeOnTheScreen();
  });

  it('shows no XP for an attempt that the server refused', async () => {
    const { server } = await renderScenario({ questions: [buildQuestion()] });
    server.setMode({ type: 'error', status: 422 }, 'POST /attempts');
    await finishQuickPractice({ correctCount: 1 });

    await pressButton('See all');

    expect(screen.getByText('+0 XP')).toBeOnTheScreen();
  });
});
