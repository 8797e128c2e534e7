import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../test/clock';
import { buildBank } from '../../../test/factories';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { flushUpdates, renderApp, renderScenario, runTimers } from '../../../test/renderApp';
import { createScenario, type ScenarioOptions } from '../../../test/scenario';
import { pressButton, pressControl } from '../../../test/userActions';

async function renderSetup(options?: ScenarioOptions) {
  const scenario = await renderScenario(options);
  await pressButton(/^Start simulation/);
  return scenario;
}

async function renderSetupWithoutBank(mode: ServerMode) {
  const { device, server } = createScenario();
  server.setMode(mode, 'GET /questions');
  await renderApp(device);
  await pressButton(/^Start simulation/);
}

describe('Simulation Setup', () => {
  it('starts 20 questions in 30 minutes by default', async () => {
    await renderSetup();

    await pressButton('Start');

    expect(screen.getByText('Question 1 of 20')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('30:00');
  });

  it('starts without a timer when it is turned off', async () => {
    await renderSetup();
    await pressControl('switch', /^Timer/);

    await pressButton('Start');

    expect(screen.getByText('Question 1 of 20')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('opens the Paywall when a free user taps 65', async () => {
    await renderSetup();

    await pressControl('radio', '65 questions, Premium');

    expect(screen.getByText('Practice the whole exam, anywhere.')).toBeOnTheScreen();
  });

  it('caps 65 Cloud Practitioner questions at 90 minutes', async () => {
    await renderSetup({ isPremium: true });
    await pressControl('radio', '65 questions, 90 min');

    await pressButton('Start');

    expect(screen.getByText('Question 1 of 65')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('1:30:00');
  });

  it('says that the real Solutions Architect exam allows 130 minutes', async () => {
    await renderSetup({ isPremium: true, profile: { certificationId: 'saa-c03' } });

    await pressControl('radio', '65 questions, 97.5 min');

    expect(screen.getByText('The real exam allows 130 minutes.')).toBeOnTheScreen();
  });

  it('shows a notice when the pool is smaller than the length', async () => {
    await renderSetup({ questions: buildBank().slice(0, 7) });

    expect(screen.getByText(/^Only 7 questions are available/)).toBeOnTheScreen();
  });

  it('disables Start for an offline free user', async () => {
    const { device } = await renderSetup();

    await flushUpdates(() => device.network.setOnline(false));

    expect(screen.getByText('Connect to start a practice')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('is busy while the questions load', async () => {
    await renderSetupWithoutBank({ type: 'delay', delayMs: SECOND_MS });

    await pressButton('Start');

    expect(screen.getByRole('button', { name: 'Start' })).toBeBusy();
  });

  it('reports a failure to load the questions', async () => {
    await renderSetupWithoutBank({ type: 'error', status: 500 });

    await pressButton('Start');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('starts nothing after Back while the questions load', async () => {
    await renderSetupWithoutBank({ type: 'delay', delayMs: SECOND_MS });
    await pressButton('Start');
    await pressButton('Back');

    await runTimers(5 * SECOND_MS);

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });
});
