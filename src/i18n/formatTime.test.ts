import { START_TIME } from '../../test/clock';
import { createI18n } from './createI18n';
import { formatCountdown, formatDuration, formatPastDay } from './formatTime';

const { t } = createI18n('en');
const now = new Date(START_TIME);

describe('formatCountdown', () => {
  it.each([
    [0, '0:00'],
    [59, '0:59'],
    [900, '15:00'],
    [3599, '59:59'],
    [3600, '1:00:00'],
    [5850, '1:37:30'],
  ])('formats %i seconds as %s', (totalSeconds, expected) => {
    expect(formatCountdown(totalSeconds)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 s'],
    [59, '59 s'],
    [60, '1 min'],
    [3599, '59 min'],
    [5040, '1 h 24 min'],
    [86_399, '23 h 59 min'],
    [86_400, '1d 0h'],
    [388_800, '4d 12h'],
  ])('formats %i seconds as %s', (totalSeconds, expected) => {
    expect(formatDuration(t, totalSeconds)).toBe(expected);
  });
});

describe('formatPastDay', () => {
  it.each([
    ['2027-01-07T00:00:00Z', 'Today'],
    ['2027-01-06T00:00:00Z', 'Today'],
    ['2027-01-05T23:59:59Z', 'Yesterday'],
    ['2026-12-31T12:00:00Z', 'Thursday'],
    ['2026-12-30T12:00:00Z', 'Dec 30, 2026'],
  ])('formats %s as %s on 2027-01-06', (instant, expected) => {
    expect(formatPastDay(t, instant, now)).toBe(expected);
  });

  it('omits the current year', () => {
    expect(formatPastDay(t, START_TIME, new Date('2027-03-01T00:00:00Z'))).toBe('Jan 6');
  });

  it.each([
    ['pt-BR', /^segunda-feira$/i],
    ['es', /^lunes$/i],
  ] as const)('names the weekday in %s', (locale, expected) => {
    expect(formatPastDay(createI18n(locale).t, '2027-01-04T12:00:00Z', now)).toMatch(expected);
  });
});
