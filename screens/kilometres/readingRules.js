import dayjs from 'dayjs';

import { getErrorMessage } from '../../services/errorMessages';
import { formatDate, formatShortDate, getToday } from '../../utils/dates';
import { formatKilometres, parseKilometres } from '../../utils/numbers';

// The server enforces the same limits. They are repeated here so that the form works offline.
const MAX_READING_KM = 9_999_999;
const MAX_DAILY_KM = 5000;
const UNUSUAL_DAILY_KM = 1000;

/**
 * Returns the readings that the server will hold once `queueItems` are sent, newest first, without
 * the one whose ID is `excludedId`.
 */
export function mergeReadings(readings, queueItems, excludedId) {
  const queuedReadings = queueItems
    .filter((item) => !item.refusalCode)
    .map(({ id, body }) => ({ id, ...body }));
  const readingsByDate = new Map(
    [...readings, ...queuedReadings]
      .filter(({ id }) => id !== excludedId)
      .map((reading) => [reading.date, reading]),
  );
  return [...readingsByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** Finds the readings before, on and after `date` in `readings`, which are newest first. */
export function findNeighbours(date, readings) {
  return {
    previous: readings.find((reading) => reading.date < date),
    replaced: readings.find((reading) => reading.date === date),
    next: readings.filter((reading) => reading.date > date).pop(),
  };
}

function calculateDailyKm(earlier, later) {
  return (later.reading_km - earlier.reading_km) / dayjs(later.date).diff(earlier.date, 'day');
}

function describeReading(reading) {
  return `${formatKilometres(reading.reading_km)} on ${formatShortDate(reading.date)}`;
}

/** Returns the message for the typed kilometres on `date`, or undefined when they are valid. */
export function validateKilometres(text, date, readings) {
  const readingKm = parseKilometres(text);
  if (readingKm === null || readingKm > MAX_READING_KM) {
    return 'Enter the whole kilometres on your odometer, like 20,150.';
  }
  const { previous, next } = findNeighbours(date, readings);
  if (previous && readingKm < previous.reading_km) {
    return `This is lower than your previous reading, ${describeReading(previous)}. Check the odometer.`;
  }
  if (next && readingKm > next.reading_km) {
    return `This is higher than a later reading, ${describeReading(next)}. Check the number and the date.`;
  }
  if (previous && calculateDailyKm(previous, { reading_km: readingKm, date }) > MAX_DAILY_KM) {
    return getErrorMessage({ code: 'reading_exceeds_daily_limit' });
  }
  return undefined;
}

/** Returns the message for the date of a reading, or undefined when it is valid. */
export function validateReadingDate(date, leaseStartDate, readings) {
  if (date > getToday()) return getErrorMessage({ code: 'reading_date_in_future' });
  if (date < leaseStartDate) return `Your lease starts on ${formatDate(leaseStartDate)}.`;
  if (findNeighbours(date, readings).replaced?.is_start) {
    return getErrorMessage({ code: 'start_reading_fixed' });
  }
  return undefined;
}

/** Returns the {title, message} to confirm a valid `reading` that looks like a typo, or null. */
export function findReadingWarning(reading, readings) {
  const { previous, replaced } = findNeighbours(reading.date, readings);
  const title = `Is ${formatKilometres(reading.reading_km)} right?`;

  const dailyKm = previous ? calculateDailyKm(previous, reading) : 0;
  if (dailyKm > UNUSUAL_DAILY_KM) {
    const pace = formatKilometres(dailyKm);
    return { title, message: `That's ${pace} a day since ${describeReading(previous)}.` };
  }
  if (replaced && reading.reading_km < replaced.reading_km) {
    return { title, message: `It's lower than ${describeReading(replaced)}, which it replaces.` };
  }
  return null;
}
