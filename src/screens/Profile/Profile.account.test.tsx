import { screen } from '@testing-library/react-native';

import { buildAnswers, buildQuestion } from '../../../test/factories';
import { renderScenario } from '../../../test/renderApp';
import {
  finishQuickPractice,
  openTab,
  pressButton,
  pressControl,
  signInByCode,
  signOut,
} from '../../../test/userActions';

describe('Sign out', () => {
  it('returns to Welcome', async () => {
    await renderScenario();

    await signOut();

    expect(screen.getByRole('button', { name: 'E-mail me a sign-in link' })).toBeOnTheScreen();
  });

  it('mentions an attempt that has not synced', async () => {
    const { server } = await renderScenario({ questions: [buildQuestion()] });
    server.setMode({ type: 'offline' });
    await finishQuickPractice({ correctCount: 1 });
    await openTab('Profile');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 attempt hasn't synced yet/)).toBeOnTheScreen();
  });

  it('waits while an attempt is neither synced nor saved', async () => {
    const { server, device } = await renderScenario({ questions: [buildQuestion()] });
    server.setMode({ type: 'offline' });
    device.storage.isFull = true;
    await finishQuickPractice({ correctCount: 1 });
    await openTab('Profile');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign out', disabled: true })).toBeOnTheScreen();
  });

  it("shows the next account none of the previous account's data", async () => {
    const { server } = await renderScenario({
      attempts: [{ answers: buildAnswers({ correctCount: 5 }) }],
    });
    await signOut();

    await signInByCode(server.database.createUser().profile.email);

    expect(screen.getByText('0 XP')).toBeOnTheScreen();
    expect(screen.getByText('No attempts yet.')).toBeOnTheScreen();
  });
});

describe('Delete my account and data', () => {
  async function openConfirmation() {
    const scenario = await renderScenario({
      attempts: [{ answers: buildAnswers({ wrongCount: 5 }) }],
    });
    await openTab('Profile');
    await pressButton('Delete my account and data');
    return scenario;
  }

  it('says that the subscription is cancelled separately', async () => {
    await openConfirmation();

    expect(screen.getByText(/Cancel it separately in your app store/)).toBeOnTheScreen();
  });

  it('deletes nothing without confirmation', async () => {
    const { user } = await openConfirmation();

    await pressButton('Keep my account');

    expect(user.isDeleted).toBe(false);
  });

  it('signs out and empties the storage', async () => {
    const { device } = await openConfirmation();

    await pressButton('Delete everything');

    expect(screen.getByText('Your account and its data were deleted.')).toBeOnTheScreen();
    expect(await device.storage.getAllKeys()).toEqual([]);
  });

  it('gives the same address an empty profile afterwards', async () => {
    const { user } = await openConfirmation();
    await pressButton('Delete everything');

    await signInByCode(user.profile.email);
    await pressControl('radio', /Cloud Practitioner/);
    await pressButton('Continue');

    expect(screen.getByText('No attempts yet.')).toBeOnTheScreen();
  });

  it('shows a failure and stays signed in', async () => {
    const { server } = await openConfirmation();
    server.setMode({ type: 'offline' });

    await pressButton('Delete everything');

    expect(screen.getByText(/^We couldn't reach Cumulo/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  });
});
