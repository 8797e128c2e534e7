import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../test/clock';
import { buildAnswers } from '../../../test/factories';
import { renderApp, renderScenario } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import { openTab, pressButton, pressControl } from '../../../test/userActions';

const NEW_USER = { profile: { certificationId: null } };

describe('Certification Picker', () => {
  it('shows both certifications with their question counts', async () => {
    await renderScenario(NEW_USER);

    expect(screen.getAllByRole('radio', { name: /120 questions/ })).toHaveLength(2);
  });

  it('needs a choice to continue', async () => {
    await renderScenario(NEW_USER);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('saves the choice and opens Home', async () => {
    const { user } = await renderScenario(NEW_USER);
    await pressControl('radio', /Solutions Architect/);

    await pressButton('Continue');

    expect(user.profile.certificationId).toBe('saa-c03');
    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('keeps the choice when saving fails', async () => {
    const { server } = await renderScenario(NEW_USER);
    await pressControl('radio', /Solutions Architect/);
    server.setMode({ type: 'offline' });

    await pressButton('Continue');

    expect(screen.getByText(/^We couldn't reach Cumulo/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Solutions Architect/ })).toBeChecked();
  });

  it('shows a skeleton while loading', async () => {
    const { device, server } = createScenario(NEW_USER);
    server.setMode({ type: 'delay', delayMs: SECOND_MS });

    await renderApp(device);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a failed load with Retry', async () => {
    const { device, server } = createScenario(NEW_USER);
    server.setMode({ type: 'error', status: 500 });
    await renderApp(device);
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('changing the certification', () => {
  async function switchAfterAttempt() {
    await renderScenario({
      attempts: [{ answers: buildAnswers({ correctCount: 7, wrongCount: 3 }) }],
    });
    await openTab('Profile');
    await pressButton(/^Certification/);
    await pressControl('radio', /Solutions Architect/);
    await pressButton('Save');
  }

  it('keeps XP, and hides the attempts and mistakes of the other certification', async () => {
    await switchAfterAttempt();

    await openTab('Home');

    expect(screen.getByText('96 XP')).toBeOnTheScreen();
    expect(screen.getByText('Review mistakes (0)')).toBeOnTheScreen();
    expect(screen.getByText('No attempts yet.')).toBeOnTheScreen();
  });

  it('hides the statistics of the other certification', async () => {
    await switchAfterAttempt();

    await openTab('Progress');

    expect(screen.getByText(/^Answer 40 more new questions/)).toBeOnTheScreen();
  });
});
