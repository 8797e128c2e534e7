import { fireEvent, screen } from '@testing-library/react-native';

import { CLOUD_PRACTITIONER } from '../../../test/certifications';
import { DAY_MS, getTimestamp, MINUTE_MS, SECOND_MS } from '../../../test/clock';
import { buildAnswer, buildAnswers, buildList, NO_ANSWER } from '../../../test/factories';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { killApp, renderApp } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import { openTab, pressButton } from '../../../test/userActions';
import type { Attempt } from '../../domain/models';

const SEVEN_OF_TEN = { answers: buildAnswers({ correctCount: 7, wrongCount: 3 }) };

async function renderProgress(attempts: Partial<Attempt>[], mode: ServerMode = { type: 'normal' }) {
  const scenario = createScenario({ attempts });
  scenario.server.setMode(mode, 'GET /progress');
  await renderApp(scenario.device);
  await openTab('Progress');
  return scenario;
}

describe('Progress', () => {
  it('invites a new user to practice', async () => {
    await renderProgress([]);

    expect(screen.getByText('Your trend starts here')).toBeOnTheScreen();
  });

  it('leaves redos out of the score trend', async () => {
    const answers = buildAnswers({ correctCount: 1 });

    await renderProgress([{ answers }, { answers, mode: 'review' }]);

    expect(screen.getByText('Your first attempt')).toBeOnTheScreen();
  });

  it('starts a quick practice from the empty state', async () => {
    await renderProgress([]);

    await pressButton('Quick practice (10)');

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('shows rank, total XP and streak', async () => {
    await renderProgress([SEVEN_OF_TEN, { ...SEVEN_OF_TEN, submittedAt: getTimestamp(-DAY_MS) }]);

    expect(screen.getByLabelText('Rank: Bronze')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total XP: 192')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });

  it("leaves unanswered questions out of a domain's accuracy", async () => {
    await renderProgress([
      { answers: [buildAnswer(), buildAnswer({ questionId: 'clf-1-1', ...NO_ANSWER })] },
    ]);

    expect(screen.getByLabelText(/^Cloud concepts: 1 of 1 correct/)).toBeOnTheScreen();
  });

  it('says how many answers the readiness estimate still needs', async () => {
    await renderProgress([SEVEN_OF_TEN]);

    expect(screen.getByText(/^Answer 30 more new questions/)).toBeOnTheScreen();
  });

  it('estimates readiness from 40 answers', async () => {
    await renderProgress(
      CLOUD_PRACTITIONER.domains.map(({ id }) => ({
        answers: buildAnswers({ domainId: id, correctCount: 8, wrongCount: 2 }),
      })),
    );

    expect(screen.getByRole('heading', { name: 'Ready' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '80%' })).toBeOnTheScreen();
  });

  it.each([
    { attemptCount: 1, pointCount: 1 },
    { attemptCount: 1000, pointCount: 10 },
  ])(
    'draws $pointCount trend points for $attemptCount attempts',
    async ({ attemptCount, pointCount }) => {
      await renderProgress(
        buildList(attemptCount, index => ({ submittedAt: getTimestamp(-index * MINUTE_MS) })),
      );
      const chart = screen.getByRole('img', { name: /^Scores from oldest to newest/ });

      await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

      expect(chart.queryAll(element => element.type === 'RNSVGCircle')).toHaveLength(pointCount);
    },
  );

  it('works after an offline restart', async () => {
    const { device } = await renderProgress([SEVEN_OF_TEN]);
    await killApp(device);
    device.network.setOnline(false);
    await renderApp(device);

    await openTab('Progress');

    expect(screen.getByLabelText('Total XP: 96')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderProgress([], { type: 'delay', delayMs: SECOND_MS });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a failed load with Retry', async () => {
    const { server } = await renderProgress([], { type: 'error', status: 500 });
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByLabelText('Total XP: 0')).toBeOnTheScreen();
  });
});
