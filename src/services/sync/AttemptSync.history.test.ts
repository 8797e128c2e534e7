import fc from 'fast-check';

import { completeAttempt, getShownProgress } from '../../../test/accountActions';
import { flushPromises, setTime, START_TIME } from '../../../test/clock';
import { buildBank, buildList } from '../../../test/factories';
import { HISTORY_PAGE_SIZE } from '../../../test/fakeServer/attemptRoutes';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { launchAccount, launchScenario } from '../../../test/launchAccount';
import { createScenario, createSignedInDevice } from '../../../test/scenario';

describe('a second phone', () => {
  it('restores history, mistakes, XP and streak', async () => {
    const { account, server, user } = await launchScenario();
    await completeAttempt(account, { correctCount: 7 });
    const secondDevice = createSignedInDevice(server, user);

    const secondAccount = await launchAccount(secondDevice);

    expect(secondAccount.store.state.attempts).toEqual(account.store.state.attempts);
    expect(getShownProgress(secondAccount, secondDevice)).toMatchObject({
      totalXp: 96,
      streakDays: 1,
      mistakes: { length: 3 },
    });
  });

  it('downloads every page of the history', async () => {
    const { server, user, device } = createScenario();
    const attempts = buildList(2 * HISTORY_PAGE_SIZE + 1, () => server.seedAttempt(user));

    const account = await launchAccount(device);

    expect(account.store.state.attempts).toHaveLength(attempts.length);
  });
});

describe('a late upload from another phone', () => {
  async function receiveLateUpload() {
    const scenario = await launchScenario();
    const { account, server, user } = scenario;
    const lateAccount = await launchAccount(createSignedInDevice(server, user));
    await completeAttempt(account, { correctCount: 1 });

    setTime('2027-01-07T12:00:00Z');
    server.setMode({ type: 'offline' });
    await completeAttempt(lateAccount, { correctCount: 2 });
    server.resetModes();

    setTime('2027-01-08T12:00:00Z');
    await completeAttempt(account, { correctCount: 3 });
    await lateAccount.syncAccount();
    await account.syncAccount();
    return scenario;
  }

  it('is sorted into the history by its submission time', async () => {
    const { account } = await receiveLateUpload();

    expect(account.store.state.attempts.map(({ scorePct }) => scorePct)).toEqual([10, 20, 30]);
  });

  it('closes the gap in the streak', async () => {
    const { account, device } = await receiveLateUpload();

    expect(getShownProgress(account, device).streakDays).toBe(3);
  });
});

describe('the streak', () => {
  it.each([
    { utcOffsetMinutes: -480, times: ['2027-01-06T18:00Z', '2027-01-07T06:00Z'], expected: 1 },
    { utcOffsetMinutes: -480, times: ['2027-01-07T07:00Z', '2027-01-07T09:00Z'], expected: 2 },
    { utcOffsetMinutes: 780, times: ['2027-01-06T23:00Z', '2027-01-07T01:00Z'], expected: 1 },
    { utcOffsetMinutes: 780, times: ['2027-01-07T10:00Z', '2027-01-07T12:00Z'], expected: 2 },
  ])(
    'is $expected before and after uploading $times at offset $utcOffsetMinutes',
    async ({ utcOffsetMinutes, times, expected }) => {
      const { account, device, server } = await launchScenario();
      device.utcOffsetMinutes = utcOffsetMinutes;
      server.setMode({ type: 'offline' });
      for (const time of times) {
        setTime(time);
        await completeAttempt(account);
      }
      expect(getShownProgress(account, device).streakDays).toBe(expected);

      server.resetModes();
      await account.syncAccount();

      expect(getShownProgress(account, device).streakDays).toBe(expected);
    },
  );
});

describe('convergence of two phones', () => {
  const NORMAL_MODE: ServerMode = { type: 'normal' };

  interface Step {
    deviceIndex: number;
    correctCount: number;
    mode: ServerMode;
  }

  async function runSteps(steps: Step[]) {
    setTime(START_TIME);
    // With one question, every phone draws the same attempt whatever history it has received.
    const { server, user, device } = createScenario({ questions: buildBank().slice(0, 1) });
    const accounts = [
      await launchAccount(device),
      await launchAccount(createSignedInDevice(server, user)),
    ];
    for (const { deviceIndex, correctCount, mode } of steps) {
      server.setMode(mode);
      await completeAttempt(accounts[deviceIndex], { correctCount, secondsPerQuestion: 50_000 });
    }
    server.resetModes();
    for (const account of [...accounts, accounts[0]]) {
      await account.syncAccount();
    }
    await flushPromises();
    return accounts.map(account => getShownProgress(account, device));
  }

  it('gives the same progress for any order and repetition of uploads', async () => {
    const stepArbitrary = fc.record({
      deviceIndex: fc.nat(1),
      correctCount: fc.nat(1),
      mode: fc.constantFrom<ServerMode>(NORMAL_MODE, { type: 'offline' }, { type: 'lostResponse' }),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2, maxLength: 8 }), async steps => {
        const [expected] = await runSteps(
          steps.map(step => ({ ...step, deviceIndex: 0, mode: NORMAL_MODE })),
        );

        expect(await runSteps(steps)).toEqual([expected, expected]);
      }),
      { numRuns: 25 },
    );
  });
});
