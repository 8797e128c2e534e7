import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../test/clock';
import { buildAnswer, NO_ANSWER, WRONG_ANSWER } from '../../../test/factories';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { listTexts } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import { enterText, openReview, pressButton, pressControl } from '../../../test/userActions';
import type { Question } from '../../domain/models';

const ANSWERS = [
  buildAnswer({ questionId: 'clf-1-0', optionOrder: ['C', 'A', 'D', 'B'], ...WRONG_ANSWER }),
  buildAnswer({ questionId: 'clf-1-1', ...NO_ANSWER }),
];

async function renderReview({ edit, mode }: { edit?: Partial<Question>; mode?: ServerMode } = {}) {
  const scenario = createScenario({ attempts: [{ answers: ANSWERS }] });
  if (edit) {
    scenario.server.database.content.editQuestion('clf-1-0', edit);
  }
  if (mode) {
    scenario.server.setMode(mode, 'GET /attempts/{id}/questions');
  }
  await renderApp(scenario.device);
  await openReview();
  return scenario;
}

describe('Question Review', () => {
  it('marks the selected and the correct option, in the order that was shown', async () => {
    await renderReview();

    expect(listTexts(/^Option|answer · /)).toEqual([
      'Option C',
      'Correct answer · not selected',
      'Option A',
      'Option D',
      'Your answer · wrong',
      'Option B',
    ]);
  });

  it('highlights the keywords of the explanation', async () => {
    await renderReview();

    expect(screen.getByText('Amazon S3')).toHaveStyle({ backgroundColor: expect.any(String) });
  });

  it('opens the documentation link', async () => {
    const { device } = await renderReview();

    await pressControl('link', 'S3 user guide');

    expect(device.links.openedUrls).toEqual(['https://docs.example.com/s3']);
  });

  it("shows the next question's verdict after Next", async () => {
    await renderReview();

    await pressButton('Next');

    expect(screen.getByText('Stem clf-1-1')).toBeOnTheScreen();
    expect(screen.getByText('Unanswered')).toBeOnTheScreen();
  });

  it('shows the current text of an edited question, with a notice', async () => {
    await renderReview({ edit: { stem: 'Corrected stem' } });

    expect(screen.getByText('Corrected stem')).toBeOnTheScreen();
    expect(screen.getByText(/^This question was updated/)).toBeOnTheScreen();
  });
});

describe('a retired question', () => {
  const edit = { retired: true };

  it('is loaded from the server', async () => {
    await renderReview({ edit });

    expect(screen.getByText('Stem clf-1-0')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderReview({ edit, mode: { type: 'delay', delayMs: SECOND_MS } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await renderReview({ edit, mode: { type: 'offline' } });

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('recovers from a server error with Retry', async () => {
    const { server } = await renderReview({ edit, mode: { type: 'error', status: 500 } });
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('Stem clf-1-0')).toBeOnTheScreen();
  });
});

describe('Report a problem', () => {
  async function fillReport() {
    const scenario = await renderReview();
    await pressButton('Report a problem with this question');
    await pressControl('radio', "There's a typo");
    await enterText('Add a comment (optional)', 'Second sentence');
    return scenario;
  }

  it('sends the reason, the comment and the question version', async () => {
    const { server } = await fillReport();

    await pressButton('Send report');

    expect(server.database.reports).toEqual([
      { questionId: 'clf-1-0', questionVersion: 1, reason: 'typo', comment: 'Second sentence' },
    ]);
    expect(screen.getByText(/^Thank you/)).toBeOnTheScreen();
  });

  it('keeps the comment when sending fails', async () => {
    const { server } = await fillReport();
    server.setMode({ type: 'offline' });

    await pressButton('Send report');

    expect(screen.getByText(/^We couldn't reach Cumulo/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Second sentence')).toBeOnTheScreen();
  });
});
