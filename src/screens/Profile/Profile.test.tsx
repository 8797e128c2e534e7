import { screen } from '@testing-library/react-native';

import { DAY_MS, getTimestamp, SECOND_MS } from '../../../test/clock';
import { flushUpdates, killApp, renderApp, renderScenario } from '../../../test/renderApp';
import type { ScenarioOptions } from '../../../test/scenario';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  startSimulation,
} from '../../../test/userActions';

async function renderProfile(options?: ScenarioOptions) {
  const scenario = await renderScenario(options);
  await openTab('Profile');
  return scenario;
}

describe('the display name', () => {
  async function saveDisplayName(displayName: string) {
    await pressButton('Edit display name');
    await enterText('Display name', displayName);
    await pressButton('Save');
  }

  it('keeps accents, emoji and markup as text', async () => {
    const { user } = await renderProfile();

    await saveDisplayName(' <b>Café</b> 🚀 ');

    expect(screen.getByText('<b>Café</b> 🚀')).toBeOnTheScreen();
    expect(user.profile.displayName).toBe('<b>Café</b> 🚀');
  });

  it.each([
    ['ab', 'Use at least 3 characters.'],
    ['a'.repeat(21), 'Use at most 20 characters.'],
    ['with\ttab', 'Remove hidden or control characters.'],
  ])('is refused inline as %j', async (displayName, message) => {
    await renderProfile();

    await saveDisplayName(displayName);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('keeps the draft when saving fails', async () => {
    const { server } = await renderProfile();
    server.setMode({ type: 'offline' });

    await saveDisplayName('Cloud fan');

    expect(screen.getByText(/^We couldn't reach Cumulo/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Cloud fan')).toBeOnTheScreen();
  });
});

describe('the offline download', () => {
  function toggleDownload() {
    return pressControl('switch', /^Offline download/);
  }

  it('opens the Paywall for a free user', async () => {
    await renderProfile();

    await toggleDownload();

    expect(screen.getByText('Offline study')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    const { server } = await renderProfile({ isPremium: true });
    server.setMode({ type: 'delay', delayMs: SECOND_MS });

    await toggleDownload();

    expect(screen.getByText('Downloading… 0%')).toBeOnTheScreen();
  });

  it('shows its question count and last update', async () => {
    await renderProfile({ isPremium: true });

    await toggleDownload();

    expect(screen.getByText('120 questions · updated today')).toBeOnTheScreen();
  });

  it('completes on foreground after a failed write', async () => {
    const { device } = await renderProfile({ isPremium: true });
    device.storage.isFull = true;
    await toggleDownload();
    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
    device.storage.isFull = false;

    await flushUpdates(() => device.enterForeground());

    expect(screen.getByText('120 questions · updated today')).toBeOnTheScreen();
  });

  it('lets a simulation start after a cold start in airplane mode', async () => {
    const { device } = await renderProfile({ isPremium: true });
    await toggleDownload();
    await killApp(device);
    device.network.setOnline(false);
    await renderApp(device);

    await startSimulation();

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });
});

describe('Manage subscription', () => {
  async function renderSubscription(source: 'apple' | 'google' | 'manual') {
    const { device, user } = await renderProfile();
    user.grantPremium(getTimestamp(DAY_MS), source);
    await flushUpdates(() => device.enterForeground());
    return device;
  }

  it.each([
    ['apple', 'https://apps.apple.com/account/subscriptions'],
    ['google', 'https://play.google.com/store/account/subscriptions'],
  ] as const)("opens the %s store's page", async (source, url) => {
    const device = await renderSubscription(source);

    await pressButton(/^Manage subscription/);

    expect(device.links.openedUrls).toEqual([url]);
  });

  it('explains premium that an operator granted', async () => {
    await renderSubscription('manual');

    await pressButton(/^Manage subscription/);

    expect(screen.getByText(/^Cumulo granted your Premium/)).toBeOnTheScreen();
  });
});
