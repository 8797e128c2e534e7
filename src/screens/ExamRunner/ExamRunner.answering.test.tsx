import { screen } from '@testing-library/react-native';

import { buildMultiSelectQuestion } from '../../../test/factories';
import { renderScenario } from '../../../test/renderApp';
import {
  pressButton,
  pressControl,
  selectAnswers,
  startQuickPractice,
  startSimulation,
} from '../../../test/userActions';

describe('a simulation', () => {
  beforeEach(async () => {
    await renderScenario();
    await startSimulation();
  });

  it('keeps one radio button selected', async () => {
    await pressControl('radio', 'Option A');

    await pressControl('radio', 'Option C');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Option C');
  });

  it('updates the counts of answered and flagged questions', async () => {
    await selectAnswers({ correctCount: 2 });

    await pressControl('switch', 'Flag question');

    expect(screen.getByText('2 answered · 1 flagged · 8 left')).toBeOnTheScreen();
  });

  it('disables Previous on the first question', () => {
    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });

  it('shows the earlier selection after Previous', async () => {
    await pressControl('radio', 'Option C');
    await pressButton('Next');

    await pressButton('Previous');

    expect(screen.getByRole('radio', { name: 'Option C' })).toBeChecked();
  });

  it("names each question's state in the grid", async () => {
    await pressControl('radio', 'Option C');
    await pressControl('switch', 'Flag question');

    await pressButton('All questions');

    expect(
      screen.getByRole('button', { name: 'Question 1, answered, flagged, current' }),
    ).toBeOnTheScreen();
  });

  it('jumps to a question from the grid', async () => {
    await pressButton('All questions');

    await pressButton('Question 7, unanswered');

    expect(screen.getByRole('heading', { name: 'Question 7 of 10' })).toBeOnTheScreen();
  });

  it('never offers Check answer', async () => {
    await pressControl('radio', 'Option A');

    expect(screen.queryByText('Check answer')).not.toBeOnTheScreen();
  });

  it('shows no ad to a free user', () => {
    expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
  });
});

describe('a multi-select question', () => {
  beforeEach(async () => {
    await renderScenario({ questions: [buildMultiSelectQuestion()] });
    await startQuickPractice();
    await pressControl('checkbox', 'Option B');
  });

  it('says how many options to choose', () => {
    expect(screen.getByText('Choose 2')).toBeOnTheScreen();
  });

  it('blocks a third option', async () => {
    await pressControl('checkbox', 'Option C');

    await pressControl('checkbox', 'Option D');

    expect(screen.getByText('Select exactly 2')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Option D' })).not.toBeChecked();
  });

  it('offers Check answer only for a complete selection', async () => {
    expect(screen.queryByText('Check answer')).not.toBeOnTheScreen();

    await pressControl('checkbox', 'Option C');

    expect(screen.getByText('Check answer')).toBeOnTheScreen();
  });

  it('counts a partial selection in the submit confirmation', async () => {
    await pressButton('Submit');

    expect(screen.getByText(/That includes 1 with too few options selected/)).toBeOnTheScreen();
  });

  it('gives no partial credit', async () => {
    await pressControl('checkbox', 'Option C');

    await pressButton('Submit');

    expect(screen.getByRole('img', { name: '0%, 0 of 1' })).toBeOnTheScreen();
  });
});

describe('Check answer', () => {
  beforeEach(async () => {
    await renderScenario();
    await startQuickPractice();
  });

  it('confirms a correct answer', async () => {
    await selectAnswers({ correctCount: 1 });

    await pressButton('Check answer');

    expect(screen.getByText('Correct. Well done.')).toBeOnTheScreen();
  });

  it('shows the rationales and the explanation for a wrong answer', async () => {
    await selectAnswers({ wrongCount: 1 });

    await pressButton('Check answer');

    expect(screen.getByText("Not quite. Here's why.")).toBeOnTheScreen();
    expect(screen.getAllByText(/^Rationale/)).toHaveLength(4);
    expect(screen.getByText('Amazon S3 stores objects.')).toBeOnTheScreen();
  });

  it('keeps the answer locked on return to the question', async () => {
    await selectAnswers({ wrongCount: 1 });
    await pressButton('Check answer');
    await pressButton('Next');

    await pressButton('Previous');

    expect(screen.getByText('Your answer · wrong')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});

describe('a failed storage write', () => {
  const FAILURE_MESSAGE = /^We couldn't save on this phone/;

  async function answerWithFullStorage() {
    const { device } = await renderScenario();
    await startQuickPractice();
    device.storage.isFull = true;
    await pressControl('radio', 'Option C');
    return device;
  }

  it('is shown, and the selection stays', async () => {
    await answerWithFullStorage();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Option C' })).toBeChecked();
  });

  it('is dismissed by a successful Retry', async () => {
    const device = await answerWithFullStorage();
    device.storage.isFull = false;

    await pressButton('Retry');

    expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });
});
