import { formatPeriod } from './formatPeriod';

test.each([
  ['2026-12-01', '2026-12-31', 'December 2026', 'December'],
  ['2028-02-01', '2028-02-29', 'February 2028', 'February'],
  ['2026-10-01', '2026-12-31', 'Oct to Dec 2026', 'Oct to Dec'],
  ['2026-11-15', '2026-12-14', '15 Nov to 14 Dec 2026', '15 Nov to 14 Dec'],
  ['2025-04-01', '2026-03-31', 'Apr 2025 to Mar 2026', 'Apr 2025 to Mar 2026'],
])('%s to %s is "%s"', (start, end, expectedName, expectedShortName) => {
  const statement = { period_start: start, period_end: end };

  expect(formatPeriod(statement)).toBe(expectedName);
  expect(formatPeriod(statement, { isShort: true })).toBe(expectedShortName);
});
