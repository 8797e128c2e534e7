import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../test/clock';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { renderScenario } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

async function openPasskeys() {
  await openTab('Profile');
  await pressButton(/^Passkeys/);
}

async function renderPasskeys(mode: ServerMode = { type: 'normal' }) {
  const scenario = await renderScenario();
  scenario.server.setMode(mode);
  await openPasskeys();
  return scenario;
}

describe('Passkeys', () => {
  it('lists a passkey once it is added', async () => {
    await renderPasskeys();

    await pressButton('Add a passkey');

    expect(screen.getByText('Added Jan 6')).toBeOnTheScreen();
  });

  it('updates the count in Profile', async () => {
    await renderPasskeys();
    await pressButton('Add a passkey');

    await pressButton('Back');

    expect(screen.getByText('1 passkey')).toBeOnTheScreen();
  });

  it('stays empty when the prompt is dismissed', async () => {
    const { device } = await renderPasskeys();
    device.passkeys.isPromptDismissed = true;

    await pressButton('Add a passkey');

    expect(screen.queryByText(/^We couldn't add a passkey/)).not.toBeOnTheScreen();
    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('reports a passkey that the server refuses', async () => {
    const { server } = await renderPasskeys();
    server.setMode({ type: 'error', status: 400, code: 'invalid_passkey' }, 'POST /passkeys');

    await pressButton('Add a passkey');

    expect(screen.getByText(/^We couldn't add a passkey/)).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    await renderPasskeys();
    await pressButton('Add a passkey');
    await pressButton('Remove the passkey added Jan 6');

    await pressButton('Remove passkey');

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('cannot add one on a phone without passkeys', async () => {
    const { device } = await renderScenario();
    device.passkeys.isAvailable = false;

    await openPasskeys();

    expect(screen.getByRole('button', { name: 'Add a passkey' })).toBeDisabled();
  });

  it('shows a skeleton while loading', async () => {
    await renderPasskeys({ type: 'delay', delayMs: SECOND_MS });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await renderPasskeys({ type: 'offline' });

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('recovers from a server error with Retry', async () => {
    const { server } = await renderPasskeys({ type: 'error', status: 500 });
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
  });
});
