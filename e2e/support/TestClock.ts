import { utc } from '@date-fns/utc';
import type { APIRequestContext, BrowserContext } from '@playwright/test';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { nextWednesday } from 'date-fns/nextWednesday';
import { startOfDay } from 'date-fns/startOfDay';

/** Midweek, and in the future, because premium must end after the questions were imported. */
const START_TIME = add(startOfDay(nextWednesday(Date.now(), { in: utc })), { hours: 12 });

/** The time of the server and of every device. A device's time changes only through this class. */
export class TestClock {
  now: Date = START_TIME;
  private readonly contexts: BrowserContext[] = [];

  constructor(private readonly api: APIRequestContext) {}

  async attachContext(context: BrowserContext): Promise<void> {
    this.contexts.push(context);
    await this.setTime(this.now);
  }

  async setTime(now: Date): Promise<void> {
    this.now = now;
    await this.api.put('/dev/clock', { data: { now } });
    await Promise.all(this.contexts.map(context => context.clock.setFixedTime(now.getTime())));
  }

  async advanceTime(duration: Duration): Promise<void> {
    await this.setTime(add(this.now, duration, { in: utc }));
  }
}
