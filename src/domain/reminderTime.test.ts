import { formatReminderTime, getNextReminderDate } from './reminderTime';

describe('getNextReminderDate', () => {
  const noon = new Date(2027, 0, 6, 12, 0);

  it('returns today for a later time', () => {
    expect(getNextReminderDate('19:30', noon)).toEqual(new Date(2027, 0, 6, 19, 30));
  });

  it('returns tomorrow for an earlier time', () => {
    expect(getNextReminderDate('08:05', noon)).toEqual(new Date(2027, 0, 7, 8, 5));
  });

  it('returns tomorrow for the current time', () => {
    expect(getNextReminderDate('12:00', noon)).toEqual(new Date(2027, 0, 7, 12, 0));
  });
});

describe('formatReminderTime', () => {
  it('pads hours and minutes to two digits', () => {
    expect(formatReminderTime(new Date(2027, 0, 6, 8, 5))).toBe('08:05');
  });
});
