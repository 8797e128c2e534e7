import type { Profile, Question, QuestionReport } from '../../src/domain/models';
import { getTimestamp } from '../clock';
import { ContentStore } from './ContentStore';
import { FakeUser } from './FakeUser';
import { HttpError } from './HttpError';

export class Database {
  readonly content: ContentStore;
  readonly usersBySessionToken = new Map<string, FakeUser>();
  readonly signInRequests = new Map<string, Pick<Profile, 'email' | 'locale'>>();
  readonly reports: (QuestionReport & { questionId: string })[] = [];
  private readonly users: FakeUser[] = [];
  private lastId = 0;

  constructor(questions: Question[]) {
    this.content = new ContentStore(questions);
  }

  createId(prefix: string): string {
    this.lastId += 1;
    return `${prefix}-${this.lastId}`;
  }

  createUser(overrides: Partial<Profile> = {}): FakeUser {
    const id = this.createId('user');
    const user = new FakeUser({
      id,
      email: `${id}@example.com`,
      displayName: 'Learner 4821',
      certificationId: 'clf-c02',
      reminderTime: null,
      locale: 'en',
      createdAt: getTimestamp(),
      ...overrides,
    });
    this.users.push(user);
    return user;
  }

  listUsers(): FakeUser[] {
    return this.users.filter(user => !user.isDeleted);
  }

  createSession(user: FakeUser): { sessionToken: string; profile: Profile } {
    const sessionToken = this.createId('session');
    this.usersBySessionToken.set(sessionToken, user);
    return { sessionToken, profile: user.profile };
  }

  expireSessions(): void {
    this.usersBySessionToken.clear();
  }

  authenticateUser(sessionToken: string): FakeUser {
    const user = this.usersBySessionToken.get(sessionToken);
    if (!user || user.isDeleted) {
      throw new HttpError(401, user ? 'account_deleted' : 'unauthorized');
    }
    return user;
  }
}
