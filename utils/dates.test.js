import { runInThisContext } from 'node:vm';

import { installAdapters } from '../adapters/registry';
import { formatDate, formatRecentTime, formatWeekdayDate, getToday } from './dates';

beforeAll(() => installAdapters({ clock: { now: () => new Date(2027, 0, 11, 7, 40).getTime() } }));

test('getToday is the local date on the injected clock', () => {
  expect(getToday()).toBe('2027-01-11');
});

describe.each(['Australia/Perth', 'America/Los_Angeles'])('in %s', (timeZone) => {
  // Jest gives a test a copy of `process`, and only the real one changes the time zone.
  const { env } = runInThisContext('process');
  const defaultTimeZone = env.TZ;

  beforeAll(() => {
    env.TZ = timeZone;
  });

  afterAll(() => {
    env.TZ = defaultTimeZone;
  });

  test('a calendar date keeps its day', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    expect(formatDate('2026-08-28')).toBe('28 Aug 2026');
  });
});

test.each([
  ['2027-01-14', 'Thu 14 Jan'],
  ['2026-12-27', 'Sun 27 Dec 2026'],
])('formatWeekdayDate names the year of %s only when it is not this year', (date, expected) => {
  expect(formatWeekdayDate(date)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 6, 5), '6:05 am'],
  [new Date(2027, 0, 10, 21, 41), 'yesterday, 9:41 pm'],
  [new Date(2027, 0, 7, 9, 41), '7 Jan, 9:41 am'],
])('formatRecentTime shows %s as "%s"', (instant, expected) => {
  expect(formatRecentTime(instant)).toBe(expected);
});
