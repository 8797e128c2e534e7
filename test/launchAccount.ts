import type { Account } from '../src/services/account/Account';
import { Session } from '../src/services/session/Session';
import { flushPromises } from './clock';
import type { FakeDevice } from './fakeDevice/FakeDevice';
import { createScenario, type Scenario, type ScenarioOptions } from './scenario';

export interface AccountScenario extends Scenario {
  session: Session;
  account: Account;
}

/** Cold-starts the app's services without React, and lets the launch synchronization run. */
export async function launchSession(device: FakeDevice): Promise<Session> {
  const session = new Session(device.startProcess());
  await session.restoreSession();
  await flushPromises();
  return session;
}

function getAccount(session: Session): Account {
  const state = session.observable.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected status=signedIn, received status=${state.status}`);
  }
  return state.account;
}

export async function launchAccount(device: FakeDevice): Promise<Account> {
  return getAccount(await launchSession(device));
}

export function launchOffline(device: FakeDevice): Promise<Account> {
  device.network.setOnline(false);
  return launchAccount(device);
}

export async function signIn({
  session,
  server,
  user,
}: Pick<AccountScenario, 'session' | 'server' | 'user'>): Promise<Account> {
  await session.startSession(server.database.createSession(user));
  await flushPromises();
  return getAccount(session);
}

export async function launchScenario(options?: ScenarioOptions): Promise<AccountScenario> {
  const scenario = createScenario(options);
  const session = await launchSession(scenario.device);
  return { ...scenario, session, account: getAccount(session) };
}

/** Launches a premium account that has the offline download. */
export async function launchDownloadScenario(): Promise<AccountScenario> {
  const scenario = await launchScenario({ isPremium: true });
  await scenario.account.bankSync.setDownloadEnabled(true);
  return scenario;
}
