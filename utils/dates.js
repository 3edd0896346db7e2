import dayjs from 'dayjs';

import { getAdapters } from '../adapters/registry';

// dayjs parses a calendar date ("2026-08-28") as local midnight, so it shows the same day in every
// time zone. Each function here also accepts an RFC 3339 instant, a Date or epoch milliseconds.

function getNow() {
  return dayjs(getAdapters().clock.now());
}

/** Returns the local calendar date of `value` as YYYY-MM-DD. */
export function formatIsoDate(value) {
  return dayjs(value).format('YYYY-MM-DD');
}

/** Returns today's local date on the injected clock as YYYY-MM-DD. */
export function getToday() {
  return formatIsoDate(getNow());
}

/** "9 Jan 2027" */
export function formatDate(value) {
  return dayjs(value).format('D MMM YYYY');
}

/** "9 Jan" in the current year, otherwise "9 Jan 2026". */
export function formatShortDate(value) {
  return dayjs(value).isSame(getNow(), 'year') ? dayjs(value).format('D MMM') : formatDate(value);
}

/** "Thu 14 Jan" in the current year, otherwise "Thu 14 Jan 2026". */
export function formatWeekdayDate(value) {
  return `${dayjs(value).format('ddd')} ${formatShortDate(value)}`;
}

/** "Nov 2028" */
export function formatMonthYear(value) {
  return dayjs(value).format('MMM YYYY');
}

/** "9:41 am" */
function formatTime(value) {
  return dayjs(value).format('h:mm a');
}

/** "Sat 9 Jan, 8:20 am" */
export function formatDateTime(value) {
  return `${formatWeekdayDate(value)}, ${formatTime(value)}`;
}

/** "9:41 am" for today, "yesterday, 9:41 am", otherwise "7 Jan, 9:41 am". */
export function formatRecentTime(value) {
  const now = getNow();
  if (now.isSame(value, 'day')) return formatTime(value);
  if (now.subtract(1, 'day').isSame(value, 'day')) return `yesterday, ${formatTime(value)}`;
  return `${formatShortDate(value)}, ${formatTime(value)}`;
}
