import type { Attempt, Profile, Question } from '../src/domain/models';
import { DAY_MS, getTimestamp } from './clock';
import { FakeDevice } from './fakeDevice/FakeDevice';
import { FakeServer } from './fakeServer/FakeServer';
import type { FakeUser } from './fakeServer/FakeUser';

export const PREMIUM_DURATION_MS = 30 * DAY_MS;

export interface Scenario {
  server: FakeServer;
  user: FakeUser;
  device: FakeDevice;
}

export interface ScenarioOptions {
  isPremium?: boolean;
  isSignedIn?: boolean;
  profile?: Partial<Profile>;
  /** Replaces the server's default banks. */
  questions?: Question[];
  /** The user's history on the server. */
  attempts?: Partial<Attempt>[];
}

/** Creates a server with one user, and that user's phone before its first synchronization. */
export function createScenario({
  isPremium = false,
  isSignedIn = true,
  profile,
  questions,
  attempts = [],
}: ScenarioOptions = {}): Scenario {
  const server = new FakeServer(questions);
  const user = server.database.createUser(profile);
  attempts.forEach(attempt => server.seedAttempt(user, attempt));
  if (isPremium) {
    user.grantPremium(getTimestamp(PREMIUM_DURATION_MS));
  }
  const device = isSignedIn ? createSignedInDevice(server, user) : new FakeDevice(server);
  return { server, user, device };
}

export function createSignedInDevice(server: FakeServer, user: FakeUser): FakeDevice {
  const device = new FakeDevice(server);
  const { sessionToken, profile } = server.database.createSession(user);
  device.tokenStorage.credentials = { userId: profile.id, sessionToken };
  device.storage.entries.set(getRecordKey(user, 'profile'), JSON.stringify(profile));
  return device;
}

export function getRecordKey(user: FakeUser, recordName: string): string {
  return `v1/users/${user.profile.id}/${recordName}`;
}
