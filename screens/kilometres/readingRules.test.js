import { installAdapters } from '../../adapters/registry';
import {
  findReadingWarning,
  mergeReadings,
  validateKilometres,
  validateReadingDate,
} from './readingRules';

const MARCH_READING = { id: 'march', date: '2026-03-01', reading_km: 20000 };
const MAY_READING = { id: 'may', date: '2026-05-01', reading_km: 23000 };
const READINGS = [MAY_READING, MARCH_READING];

beforeAll(() => installAdapters({ clock: { now: () => new Date(2026, 5, 1, 12).getTime() } }));

describe('validateKilometres', () => {
  test.each([
    ['between its neighbours', '21,500', '2026-04-01'],
    ['equal to the previous one', '23 000', '2026-05-02'],
    ['exactly 5,000 km a day', '33000', '2026-05-03'],
    ['lower than the reading that it replaces', '22000', '2026-05-01'],
    ['before every other', '12', '2025-11-10'],
  ])('accepts a reading %s', (_description, text, date) => {
    expect(validateKilometres(text, date, READINGS)).toBeUndefined();
  });

  test.each([
    ['19500', '2026-04-01', 'lower than your previous reading, 20,000 km on 1 Mar'],
    ['24000', '2026-04-01', 'higher than a later reading, 23,000 km on 1 May'],
    ['19999', '2026-05-01', 'lower than your previous reading, 20,000 km on 1 Mar'],
    ['33001', '2026-05-03', 'more than 5,000 km a day'],
    ['20150.5', '2026-04-01', 'Enter the whole kilometres'],
    ['10000000', '2026-06-01', 'Enter the whole kilometres'],
  ])('refuses %s on %s', (text, date, expectedMessage) => {
    expect(validateKilometres(text, date, READINGS)).toContain(expectedMessage);
  });
});

describe('validateReadingDate', () => {
  const startReading = { id: 'start', date: '2025-11-10', reading_km: 12, is_start: true };

  test.each([
    ['2026-06-02', "can't be in the future"],
    ['2025-11-09', 'Your lease starts on 10 Nov 2025'],
    ['2025-11-10', 'Your provider recorded the reading for this date'],
  ])('refuses %s', (date, expectedMessage) => {
    expect(validateReadingDate(date, '2025-11-10', [startReading])).toContain(expectedMessage);
  });

  test('accepts the start date when the provider recorded no reading', () => {
    expect(validateReadingDate('2025-11-10', '2025-11-10', READINGS)).toBeUndefined();
  });
});

describe('findReadingWarning', () => {
  test('asks about a pace over 1,000 km a day', () => {
    expect(findReadingWarning({ date: '2026-03-31', reading_km: 120000 }, [MARCH_READING])).toEqual(
      {
        title: 'Is 120,000 km right?',
        message: "That's 3,333 km a day since 20,000 km on 1 Mar.",
      },
    );
  });

  test('does not ask about exactly 1,000 km a day', () => {
    expect(
      findReadingWarning({ date: '2026-03-31', reading_km: 50000 }, [MARCH_READING]),
    ).toBeNull();
  });

  test('asks before replacing a reading with a lower one', () => {
    expect(findReadingWarning({ date: '2026-05-01', reading_km: 22000 }, READINGS).message).toBe(
      "It's lower than 23,000 km on 1 May, which it replaces.",
    );
  });
});

describe('mergeReadings', () => {
  const createItem = (overrides) => ({
    id: 'queued',
    body: { date: '2026-05-01', reading_km: 23500 },
    refusalCode: null,
    ...overrides,
  });

  test('a queued reading replaces the one on its date', () => {
    expect(mergeReadings(READINGS, [createItem()])).toEqual([
      { id: 'queued', date: '2026-05-01', reading_km: 23500 },
      MARCH_READING,
    ]);
  });

  test('a refused reading does not count', () => {
    expect(mergeReadings(READINGS, [createItem({ refusalCode: 'reading_claimed' })])).toEqual(
      READINGS,
    );
  });

  test('the reading being edited is left out', () => {
    expect(mergeReadings(READINGS, [], 'may')).toEqual([MARCH_READING]);
  });
});
