import { getRemainingSeconds, getTimeLimitSeconds, isPastDeadline } from './timer';

const DEADLINE = '2027-01-06T12:15:00.000Z';

describe('getTimeLimitSeconds', () => {
  it.each([
    { length: 10, timeLimitMin: 90, expectedMinutes: 15 },
    { length: 20, timeLimitMin: 90, expectedMinutes: 30 },
    { length: 65, timeLimitMin: 90, expectedMinutes: 90 },
    { length: 65, timeLimitMin: 130, expectedMinutes: 97.5 },
  ])(
    'gives $length questions $expectedMinutes minutes under a cap of $timeLimitMin',
    ({ length, timeLimitMin, expectedMinutes }) => {
      expect(getTimeLimitSeconds(length, timeLimitMin)).toBe(expectedMinutes * 60);
    },
  );
});

describe('getRemainingSeconds', () => {
  it('rounds a partial second up', () => {
    expect(getRemainingSeconds(DEADLINE, new Date('2027-01-06T12:14:58.900Z'))).toBe(2);
  });

  it('stays at 0 after the deadline', () => {
    expect(getRemainingSeconds(DEADLINE, new Date('2027-01-07T00:00:00Z'))).toBe(0);
  });
});

describe('isPastDeadline', () => {
  it('is false one millisecond before the deadline', () => {
    expect(isPastDeadline(DEADLINE, new Date('2027-01-06T12:14:59.999Z'))).toBe(false);
  });

  it('is true at the deadline', () => {
    expect(isPastDeadline(DEADLINE, new Date(DEADLINE))).toBe(true);
  });

  it('is false without a deadline', () => {
    expect(isPastDeadline(null, new Date(DEADLINE))).toBe(false);
  });
});
