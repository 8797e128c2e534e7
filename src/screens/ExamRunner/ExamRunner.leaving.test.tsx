import { screen } from '@testing-library/react-native';

import { installBackButton } from '../../../test/backButton';
import { getTimestamp, HOUR_MS, MINUTE_MS, setTime } from '../../../test/clock';
import { buildQuestion } from '../../../test/factories';
import {
  flushUpdates,
  killApp,
  renderApp,
  renderScenario,
  skipTime,
} from '../../../test/renderApp';
import {
  pressButton,
  pressControl,
  pressSheetButton,
  selectAnswers,
  startQuickPractice,
  startSimulation,
} from '../../../test/userActions';

describe("Android's Back", () => {
  beforeEach(async () => {
    const pressBack = installBackButton();
    await renderScenario();
    await startSimulation();
    await selectAnswers({ correctCount: 1 });
    await pressBack();
  });

  it('asks before leaving, and says that the timer keeps running', () => {
    expect(screen.getByRole('heading', { name: 'Leave this attempt?' })).toBeOnTheScreen();
    expect(screen.getByText(/the timer keeps running/)).toBeOnTheScreen();
  });

  it('returns to the question on Keep going', async () => {
    await pressButton('Keep going');

    expect(screen.queryByText('Leave this attempt?')).not.toBeOnTheScreen();
    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('shows the running attempt on Home after leaving', async () => {
    await pressButton('Leave for now');

    expect(screen.getByText(/1 of 10 answered/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('14:50');
  });

  it('leaves no attempt after discarding', async () => {
    await pressButton('Discard attempt');

    expect(screen.getByText('No attempts yet.')).toBeOnTheScreen();
    expect(screen.queryByText('Resume')).not.toBeOnTheScreen();
  });
});

describe('an untimed attempt', () => {
  async function answerInTenSeconds() {
    const scenario = await renderScenario({ questions: [buildQuestion()] });
    await startQuickPractice();
    await selectAnswers({ correctCount: 1 });
    return scenario;
  }

  it('is paused in the background', async () => {
    const { device } = await answerInTenSeconds();
    await flushUpdates(() => device.enterBackground());
    await skipTime(HOUR_MS);
    await flushUpdates(() => device.enterForeground());

    await pressButton('Submit');

    expect(screen.getByText(/Time used 10 s/)).toBeOnTheScreen();
  });

  it('is paused while the runner is closed', async () => {
    await answerInTenSeconds();
    await pressButton('Leave attempt');
    await pressButton('Pause and leave');
    await skipTime(HOUR_MS);
    await pressButton('Resume');

    await pressButton('Submit');

    expect(screen.getByText(/Time used 10 s/)).toBeOnTheScreen();
  });

  it('stays paused when the app is killed in the background', async () => {
    const { device } = await answerInTenSeconds();
    await flushUpdates(() => device.enterBackground());
    await killApp(device);
    setTime(getTimestamp(HOUR_MS));
    await renderApp(device);
    await pressButton('Resume');

    await pressButton('Submit');

    expect(screen.getByText(/Time used 10 s/)).toBeOnTheScreen();
  });
});

describe('Resume after a restart', () => {
  it('restores the question, its answer, its flag and the deadline', async () => {
    const { device } = await renderScenario();
    await startSimulation();
    await pressButton('Next');
    await pressControl('radio', 'Option C');
    await pressControl('switch', 'Flag question');
    await killApp(device);
    setTime(getTimestamp(5 * MINUTE_MS));
    await renderApp(device);

    await pressButton('Resume');

    expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Option C' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Flag question' })).toBeChecked();
    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });
});

describe('starting with an unfinished attempt', () => {
  beforeEach(async () => {
    await renderScenario();
    await startQuickPractice();
    await selectAnswers({ correctCount: 1 });
    await pressButton('Leave attempt');
    await pressButton('Pause and leave');
    await startQuickPractice();
  });

  it('can resume it', async () => {
    await pressSheetButton('Resume');

    expect(screen.getByText(/^1 answered/)).toBeOnTheScreen();
  });

  it('can replace it', async () => {
    await pressButton('Discard and start new');

    expect(screen.getByText(/^0 answered/)).toBeOnTheScreen();
  });
});
