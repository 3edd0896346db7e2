import dayjs from 'dayjs';

/**
 * Names the period of `statement`: "December 2026", "Oct to Dec 2026", "Apr 2025 to Mar 2026" or
 * "15 Nov to 14 Dec 2026". `isShort` leaves out a year that the whole period shares.
 */
export function formatPeriod(statement, { isShort = false } = {}) {
  const start = dayjs(statement.period_start);
  const end = dayjs(statement.period_end);
  const isWholeMonths = start.date() === 1 && end.date() === end.daysInMonth();
  const format = isWholeMonths ? 'MMM' : 'D MMM';

  if (!start.isSame(end, 'year')) {
    return `${start.format(`${format} YYYY`)} to ${end.format(`${format} YYYY`)}`;
  }
  const name =
    isWholeMonths && start.isSame(end, 'month')
      ? start.format('MMMM')
      : `${start.format(format)} to ${end.format(format)}`;
  return isShort ? name : `${name} ${end.year()}`;
}
