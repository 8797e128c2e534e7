import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../../test/clock';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { flushUpdates, renderScenario, runTimers } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

/** Creates one rival, named "Rival 1" and so on, for each of `rivalXps`. */
async function renderRanking(rivalXps: number[]) {
  const scenario = await renderScenario();
  rivalXps.forEach((xp, index) =>
    scenario.server.database.createUser({ displayName: `Rival ${index + 1}` }).addXp(xp),
  );
  await openTab('Ranking');
  return scenario;
}

async function renderWithoutSocket(mode: ServerMode) {
  const { server } = await renderScenario();
  server.setMode(mode);
  await openTab('Ranking');
  return server;
}

describe('Ranking', () => {
  it('shows position, name, rank and weekly XP on the podium and below it', async () => {
    await renderRanking([1200, 300, 200, 100]);

    expect(screen.getByLabelText('Position 1, Rival 1, Silver, 1,200 XP')).toBeOnTheScreen();
    expect(screen.getByLabelText('Position 4, Rival 4, Bronze, 100 XP')).toBeOnTheScreen();
  });

  it("pins the user's row before they have XP", async () => {
    await renderRanking([100]);

    expect(screen.getByLabelText('Not ranked yet, You, Bronze, 0 XP')).toBeOnTheScreen();
  });

  it('counts down to Monday 00:00 UTC', async () => {
    await renderRanking([100]);

    expect(screen.getByText('Resets in 4d 12h')).toBeOnTheScreen();
  });

  it('has a state for an empty week', async () => {
    await renderRanking([]);

    expect(screen.getByText('A new week has begun')).toBeOnTheScreen();
  });

  it('has a state for two entries', async () => {
    await renderRanking([200, 100]);

    expect(screen.getByText('The week is wide open')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderWithoutSocket({ type: 'delay', delayMs: SECOND_MS });

    expect(screen.getAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);
  });

  it('recovers from a server error with Retry', async () => {
    const server = await renderWithoutSocket({ type: 'error', status: 500 });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('A new week has begun')).toBeOnTheScreen();
  });

  it('needs a connection when the server is unreachable', async () => {
    await renderWithoutSocket({ type: 'offline' });

    expect(screen.getByText('Ranking needs a connection')).toBeOnTheScreen();
  });

  it('needs a connection when the device goes offline', async () => {
    const { device } = await renderRanking([100]);

    await flushUpdates(() => device.network.setOnline(false));

    expect(screen.getByText('Ranking needs a connection')).toBeOnTheScreen();
  });
});

describe('the live ranking', () => {
  const LEADING_ROW = 'Position 1, You, Bronze, 150 XP';

  it('connects over TLS, without the token in the URL', async () => {
    const { server } = await renderRanking([100]);

    expect(server.sockets.requestedUrls).toEqual(['wss://cumulo.test/ranking/live']);
  });

  it('applies an update from the server', async () => {
    const { server, user } = await renderRanking([100]);
    user.addXp(150);

    await flushUpdates(() => server.sockets.broadcastRanking());

    expect(screen.getByLabelText(LEADING_ROW)).toBeOnTheScreen();
  });

  it('keeps reconnecting after a drop until the server is back', async () => {
    const { server, user } = await renderRanking([100]);
    server.setMode({ type: 'offline' });
    server.sockets.dropConnections();
    await runTimers(2 * SECOND_MS);
    user.addXp(150);
    server.resetModes();

    await runTimers(4 * SECOND_MS);

    expect(screen.getByLabelText(LEADING_ROW)).toBeOnTheScreen();
  });

  it('resumes when the device reconnects', async () => {
    const { device, server, user } = await renderRanking([100]);
    await flushUpdates(() => device.network.setOnline(false));
    await flushUpdates(() => device.network.setOnline(true));
    user.addXp(150);

    await flushUpdates(() => server.sockets.broadcastRanking());

    expect(screen.getByLabelText(LEADING_ROW)).toBeOnTheScreen();
  });

  it('stays disconnected while another tab is open', async () => {
    const { server } = await renderRanking([100]);

    await openTab('Home');
    await runTimers(MINUTE_MS);

    expect(server.sockets.subscriberCount).toBe(0);
  });
});
