import { describeKilometres, describeQueuedItems } from './tileSubtitles';

describe('describeQueuedItems', () => {
  const WAITING = { refusalCode: null };
  const REFUSED = { refusalCode: 'receipt_date_too_old' };

  test.each([
    [[WAITING, WAITING], '2 waiting to send'],
    [[WAITING, REFUSED], '1 needs attention'],
    [[REFUSED, REFUSED], '2 need attention'],
  ])('%j is "%s"', (queuedItems, expectedText) => {
    expect(describeQueuedItems(queuedItems).text).toBe(expectedText);
  });
});

test('describeKilometres claims no pace when the baseline is after the start', () => {
  const summary = { driven_km: 3000, projected_annual_km: 18000, pace_difference_km: null };

  expect(describeKilometres({ items: [{}, {}], summary }).text).toBe('3,000 km driven');
});
