import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, getTimestamp, MINUTE_MS, SECOND_MS, setTime } from '../../../test/clock';
import { buildQuestion } from '../../../test/factories';
import {
  flushUpdates,
  killApp,
  renderApp,
  renderScenario,
  runTimers,
  skipTime,
} from '../../../test/renderApp';
import type { ScenarioOptions } from '../../../test/scenario';
import {
  openTab,
  pressButton,
  selectAnswers,
  startQuickPractice,
  startSimulation,
} from '../../../test/userActions';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useDoubleTapGuard';

const EXPIRY_MESSAGE = /^Time ran out/;

async function answerFirstQuestion(options?: ScenarioOptions) {
  const scenario = await renderScenario(options);
  await startSimulation();
  await selectAnswers({ correctCount: 1 });
  return scenario;
}

async function submitFromGrid() {
  await pressButton('All questions');
  await pressButton('Submit');
}

describe('Submit', () => {
  it('scores 7 correct and 3 wrong answers as 70%, a pass and 96 XP', async () => {
    await renderScenario();
    await startSimulation();
    await selectAnswers({ correctCount: 7, wrongCount: 3 });

    await pressButton('Submit');

    expect(screen.getByRole('img', { name: '70%, 7 of 10' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Passed' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '+96 XP' })).toBeOnTheScreen();
  });

  it('asks for confirmation when questions are unanswered', async () => {
    await answerFirstQuestion();

    await submitFromGrid();

    expect(screen.getByText('Submit with 9 unanswered?')).toBeOnTheScreen();
  });

  it('can return to the first unanswered question', async () => {
    await answerFirstQuestion();
    await submitFromGrid();

    await pressButton('Go to first unanswered');

    expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  });

  it('counts unanswered questions as wrong once confirmed', async () => {
    await answerFirstQuestion();
    await submitFromGrid();

    await pressButton('Submit anyway');

    expect(screen.getByRole('img', { name: '10%, 1 of 10' })).toBeOnTheScreen();
  });

  it("does not confirm on a double tap of the grid's Submit", async () => {
    await answerFirstQuestion();
    await pressButton('All questions');
    await pressButton('Submit');

    await fireEvent.press(screen.getByRole('button', { name: 'Submit anyway' }));

    expect(screen.getByText('Submit with 9 unanswered?')).toBeOnTheScreen();
  });

  it('does not submit on a double tap of Next before the last question', async () => {
    await answerFirstQuestion({
      questions: [buildQuestion({ id: 'first' }), buildQuestion({ id: 'second' })],
    });
    await pressButton('Next');

    await fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

    expect(screen.queryByText(/^Submit with/)).not.toBeOnTheScreen();
  });

  it('creates one attempt on a double tap', async () => {
    const { user } = await answerFirstQuestion({ questions: [buildQuestion()] });
    await runTimers(DOUBLE_TAP_INTERVAL_MS);
    const submitButton = screen.getByRole('button', { name: 'Submit' });

    // One `act` delivers both taps before the runner can re-render.
    await act(async () => {
      await fireEvent.press(submitButton);
      expect(submitButton).toBeOnTheScreen();
      await fireEvent.press(submitButton);
    });
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
    expect(user.attempts).toHaveLength(1);
  });

  it('creates one expired attempt when it is tapped just after the deadline', async () => {
    const { user } = await answerFirstQuestion();
    await submitFromGrid();
    setTime(getTimestamp(15 * MINUTE_MS));

    await pressButton('Submit anyway');
    await runTimers(SECOND_MS);

    expect(user.attempts).toMatchObject([{ state: 'expired' }]);
  });
});

describe('the timer', () => {
  it('is all that re-renders on a tick', async () => {
    await answerFirstQuestion();
    // The navigator renders once more when its opening transition ends.
    await runTimers(SECOND_MS);
    const timerElements = screen
      .getAllByRole('timer', { includeHiddenElements: true })
      .flatMap(timer => [timer, ...timer.queryAll(() => true)]);
    // React gives a host element a new props object whenever its parent renders it again.
    const propsBeforeTick = new Map(
      screen.container.queryAll(() => true).map(element => [element, element.props]),
    );

    await runTimers(SECOND_MS);

    const renderedElements = screen.container.queryAll(
      element => element.props !== propsBeforeTick.get(element),
    );
    expect(renderedElements).toContain(screen.getByRole('timer'));
    expect(
      renderedElements.filter(element => !timerElements.includes(element)).map(({ type }) => type),
    ).toEqual([]);
  });

  it('keeps counting in the background', async () => {
    const { device } = await answerFirstQuestion();
    await flushUpdates(() => device.enterBackground());

    await skipTime(5 * MINUTE_MS);
    await flushUpdates(() => device.enterForeground());

    expect(screen.getByRole('timer')).toHaveTextContent('9:50');
  });

  it('submits the given answers when it runs out', async () => {
    await answerFirstQuestion();

    await skipTime(15 * MINUTE_MS);

    expect(screen.getByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '10%, 1 of 10' })).toBeOnTheScreen();
  });

  it('closes an open confirmation when it runs out', async () => {
    await answerFirstQuestion();
    await submitFromGrid();

    await skipTime(15 * MINUTE_MS);

    expect(screen.queryByText('Submit anyway')).not.toBeOnTheScreen();
  });

  it('submits while the user is on another screen', async () => {
    await answerFirstQuestion();
    await pressButton('Leave attempt');
    await pressButton('Leave for now');
    await openTab('Progress');

    await skipTime(15 * MINUTE_MS);

    expect(screen.getByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
  });

  it("closes Home's prompt to resume when it runs out", async () => {
    await answerFirstQuestion();
    await pressButton('Leave attempt');
    await pressButton('Leave for now');
    await startQuickPractice();

    await skipTime(15 * MINUTE_MS);

    expect(screen.queryByText('Resume', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it.each([true, false])(
    'shows Results at launch when it ran out while the app was closed, isOnline=%s',
    async isOnline => {
      const { device } = await answerFirstQuestion();
      await killApp(device);
      setTime(getTimestamp(DAY_MS));
      device.network.setOnline(isOnline);

      await renderApp(device);

      expect(screen.getByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText(/Time used 15 min/)).toBeOnTheScreen();
    },
  );
});
