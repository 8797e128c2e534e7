export interface Clock {
  now(): Date;
  /** Returns the local time zone's current offset, positive east of UTC. */
  getUtcOffsetMinutes(): number;
}

export const systemClock: Clock = {
  now: () => new Date(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};
