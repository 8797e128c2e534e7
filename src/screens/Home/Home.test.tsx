import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, getTimestamp, SECOND_MS } from '../../../test/clock';
import { buildAnswers, buildQuestion } from '../../../test/factories';
import { listTexts } from '../../../test/queries';
import {
  flushUpdates,
  renderApp,
  renderScenario,
  runTimers,
  skipTime,
} from '../../../test/renderApp';
import { createScenario, PREMIUM_DURATION_MS } from '../../../test/scenario';
import { finishQuickPractice, pressButton, startQuickPractice } from '../../../test/userActions';

describe('Home', () => {
  it('shows Bronze, 0 XP and the empty message to a new user', async () => {
    await renderScenario();

    expect(screen.getByText('Bronze')).toBeOnTheScreen();
    expect(screen.getByText('0 XP')).toBeOnTheScreen();
    expect(screen.getByText('No attempts yet. Start your first practice.')).toBeOnTheScreen();
  });

  it('shows the XP that is missing for the next rank', async () => {
    const { device, user } = createScenario();
    user.addXp(1200);

    await renderApp(device);

    expect(screen.getByText('1,800 XP to Gold')).toBeOnTheScreen();
  });

  it('lists only the last three attempts, newest first', async () => {
    const { server, device, user } = createScenario();
    for (const wrongCount of [1, 2, 3, 4]) {
      const answers = buildAnswers({ correctCount: 10 - wrongCount, wrongCount });
      server.seedAttempt(user, { answers, submittedAt: getTimestamp(-wrongCount * DAY_MS) });
    }

    await renderApp(device);

    expect(listTexts(/^\d+%$/)).toEqual(['90%', '80%', '70%']);
  });

  it('counts a new mistake as soon as the attempt ends', async () => {
    await renderScenario({ questions: [buildQuestion()] });

    await finishQuickPractice({ wrongCount: 1 });

    expect(screen.getByText('Review mistakes (1)')).toBeOnTheScreen();
  });

  it('resets weekly XP on Monday and keeps total XP', async () => {
    const { device, user } = createScenario();
    user.addXp(300);
    await renderApp(device);
    expect(screen.getByText('300 XP this week')).toBeOnTheScreen();

    await skipTime(4.5 * DAY_MS);

    expect(screen.getByText('0 XP this week')).toBeOnTheScreen();
    expect(screen.getByText('300 XP')).toBeOnTheScreen();
  });

  it('synchronizes on pull to refresh', async () => {
    const { user } = await renderScenario();
    user.addXp(300);
    const [refreshControl] = screen.container.queryAll(({ type }) => type === 'RCTRefreshControl');

    await flushUpdates(() => fireEvent(refreshControl, 'refresh'));

    expect(screen.getByText('300 XP')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first synchronization ends', async () => {
    const { server, device } = createScenario();
    server.setMode({ type: 'delay', delayMs: SECOND_MS });
    await renderApp(device);
    expect(screen.getAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);

    await runTimers(5 * SECOND_MS);

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('recovers from a failed first synchronization with Retry', async () => {
    const { server, device } = createScenario();
    server.setMode({ type: 'error', status: 500 });
    await renderApp(device);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('loads on reconnect after an offline first launch', async () => {
    const { device } = createScenario();
    device.network.setOnline(false);
    await renderApp(device);
    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();

    await flushUpdates(() => device.network.setOnline(true));

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('shows the offline banner without a connection', async () => {
    const { device } = await renderScenario();

    await flushUpdates(() => device.network.setOnline(false));

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });

  it('asks an offline free user to connect before a practice', async () => {
    const { device } = await renderScenario();
    await flushUpdates(() => device.network.setOnline(false));

    await startQuickPractice();

    expect(screen.getByText('Connect to start a practice')).toBeOnTheScreen();
  });

  it('says when there is no question to draw', async () => {
    await renderScenario({ questions: [] });

    await startQuickPractice();

    expect(screen.getByText(/^There are no questions for this practice/)).toBeOnTheScreen();
  });
});

describe('ad on Home', () => {
  it('is shown to a free user', async () => {
    await renderScenario();

    expect(screen.getByText('Ad')).toBeOnTheScreen();
  });

  it('is hidden until the entitlement is known', async () => {
    const { server, device } = createScenario();
    server.setMode({ type: 'delay', delayMs: SECOND_MS }, 'GET /entitlement');

    await renderApp(device);

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });

  it('is hidden until premium lapses', async () => {
    await renderScenario({ isPremium: true });
    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();

    await skipTime(PREMIUM_DURATION_MS);

    expect(screen.getByText('Ad')).toBeOnTheScreen();
  });
});
