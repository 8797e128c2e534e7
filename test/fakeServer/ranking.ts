import { getWeekStart } from '../../src/domain/calendar';
import type { Ranking, RankingEntry } from '../../src/domain/models';
import { DAY_MS } from '../clock';
import type { Database } from './Database';
import type { FakeUser } from './FakeUser';

const MAX_ENTRY_COUNT = 50;

export function buildRanking(database: Database, currentUser: FakeUser): Ranking {
  const rankedUsers = database
    .listUsers()
    .filter(user => user.getProgress().weeklyXp > 0)
    .sort((first, second) => second.getProgress().weeklyXp - first.getProgress().weeklyXp);
  const buildEntry = (user: FakeUser): RankingEntry => {
    const { rankId, weeklyXp } = user.getProgress();
    const position = rankedUsers.includes(user) ? rankedUsers.indexOf(user) + 1 : null;
    return { position, displayName: user.profile.displayName, rankId, xp: weeklyXp };
  };
  return {
    entries: rankedUsers.slice(0, MAX_ENTRY_COUNT).map(buildEntry),
    currentUser: buildEntry(currentUser),
    resetsAt: new Date(Date.parse(getWeekStart(new Date())) + 7 * DAY_MS).toISOString(),
  };
}
